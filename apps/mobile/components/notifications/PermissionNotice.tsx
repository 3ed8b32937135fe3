import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface PermissionNoticeProps {
    message: string;
    actionLabel: string;
    onPress: () => void;
}

export function PermissionNotice({
    message,
    actionLabel,
    onPress,
}: PermissionNoticeProps): ReactNode {
    return (
        <View style={styles.notice}>
            <Text variant="callout" color="secondaryText">
                {message}
            </Text>
            <Button
                label={actionLabel}
                variant="tinted"
                size="small"
                onPress={onPress}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
});
