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
            <Icon name="cloud-off-outline" size={16} color="onPrimary" />
            <Text
                variant="captionStrong"
                color="onPrimary"
                style={styles.label}
            >
                Offline – showing saved data.
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors, isDark }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        backgroundColor: isDark ? colors.outline : colors.text,
    },
    label: { flexShrink: 1 },
}));
