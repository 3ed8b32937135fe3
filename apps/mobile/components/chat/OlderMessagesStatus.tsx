import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { sizes, spacing, useTheme } from '@/theme';

interface OlderMessagesStatusProps {
    hasFailed: boolean;
    onRetry: () => void;
}

/** Heads the list while there are older messages than the loaded ones. */
export function OlderMessagesStatus({
    hasFailed,
    onRetry,
}: OlderMessagesStatusProps): ReactNode {
    const { colors } = useTheme();
    const isOnline = useIsOnline();

    if (isOnline && !hasFailed) {
        return (
            <ActivityIndicator
                aria-label="Loading earlier messages"
                color={colors.secondaryText}
                style={styles.status}
            />
        );
    }
    return (
        <View style={styles.status}>
            <Text variant="caption" color="secondaryText" style={styles.label}>
                {isOnline
                    ? 'Earlier messages didn’t load.'
                    : 'Earlier messages load when you’re back online.'}
            </Text>
            {isOnline && (
                <Button
                    label="Retry"
                    variant="plain"
                    size="small"
                    onPress={onRetry}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
