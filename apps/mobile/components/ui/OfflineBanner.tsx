import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, spacing } from '@/theme';

export function OfflineBanner(): ReactNode {
    const styles = useStyles();
    if (useIsOnline()) {
        return null;
    }
    return (
        <View role="alert" style={styles.banner}>
            <Icon name="cloud-off-outline" size={16} color="background" />
            <Text
                variant="captionStrong"
                color="background"
                style={styles.label}
            >
                Offline – showing saved data.
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.text,
    },
    label: { flexShrink: 1 },
}));
