import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import { createStyles, radius, spacing, typography, useTheme } from '@/theme';

export function ToastHost(): ReactNode {
    const styles = useStyles();
    const { isDark } = useTheme();
    return (
        <Toaster
            theme={isDark ? 'dark' : 'light'}
            icons={{
                success: <Icon name="check-circle" color="link" />,
                error: <Icon name="alert-circle" color="danger" />,
                info: <Icon name="information" color="secondaryText" />,
            }}
            toastOptions={{
                style: styles.toast,
                titleStyle: styles.title,
                descriptionStyle: styles.description,
                actionButtonStyle: styles.action,
                actionButtonTextStyle: styles.actionLabel,
            }}
        />
    );
}

const useStyles = createStyles(({ colors, isDark }) => ({
    toast: {
        borderRadius: radius.card,
        backgroundColor: isDark ? colors.fill : colors.card,
    },
    title: { ...typography.calloutStrong, color: colors.text },
    description: { ...typography.callout, color: colors.secondaryText },
    action: {
        borderWidth: 0,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.primary,
    },
    actionLabel: { ...typography.calloutStrong, color: colors.onPrimary },
}));
