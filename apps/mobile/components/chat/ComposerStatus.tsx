import { formatNumber, MAX_MESSAGE_LENGTH } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

interface EditBannerProps {
    originalText: string;
    onCancel: () => void;
}

export function EditBanner({
    originalText,
    onCancel,
}: EditBannerProps): ReactNode {
    return (
        <View style={styles.banner}>
            <Icon name="pencil-outline" size={20} color="link" />
            <View accessible style={styles.labels}>
                <Text variant="captionStrong" color="link">
                    Editing message
                </Text>
                <Text variant="caption" color="secondaryText" numberOfLines={1}>
                    {originalText}
                </Text>
            </View>
            <IconButton
                icon="close"
                label="Cancel editing"
                color="secondaryText"
                onPress={onCancel}
            />
        </View>
    );
}

/** Appears only near the limit; `length` counts code points. */
export function LengthCounter({ length }: { length: number }): ReactNode {
    if (length < COUNTER_THRESHOLD) {
        return null;
    }
    const isTooLong = length > MAX_MESSAGE_LENGTH;
    const count = `${formatNumber(length)}/${formatNumber(MAX_MESSAGE_LENGTH)}`;
    return (
        <Text
            variant="caption"
            color={isTooLong ? 'danger' : 'secondaryText'}
            aria-live={isTooLong ? 'polite' : 'off'}
            isTabular
            style={styles.counter}
        >
            {isTooLong ? `Too long to send · ${count}` : count}
        </Text>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.md,
    },
    labels: { flex: 1 },
    counter: { textAlign: 'right', paddingHorizontal: spacing.xs },
});
