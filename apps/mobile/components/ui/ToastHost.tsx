import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import {
    createStyles,
    MAX_FONT_SCALE,
    radius,
    spacing,
    typography,
    useTheme,
} from '@/theme';

/** Above native modals. By default it hides the screen from VoiceOver. */
function IosOverlay({ children }: { children: ReactNode }): ReactNode {
    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
            {children}
        </FullWindowOverlay>
    );
}

export function ToastHost(): ReactNode {
    const styles = useStyles();
    const { isDark } = useTheme();
    return (
        <Toaster
            theme={isDark ? 'dark' : 'light'}
            ToasterOverlayWrapper={
                Platform.OS === 'ios' ? IosOverlay : undefined
            }
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            icons={{
                success: <Icon name="check-circle" color="link" />,
                error: <Icon name="alert-circle" color="danger" />,
                info: <Icon name="information" color="secondaryText" />,
            }}
            toastOptions={{
                style: styles.toast,
                titleStyle: styles.title,
                descriptionStyle: styles.description,
                toastContentStyle: styles.content,
            }}
        />
    );
}

const useStyles = createStyles(({ colors, isDark }) => ({
    toast: {
        borderRadius: radius.card,
        backgroundColor: isDark ? colors.fill : colors.card,
    },
    content: { alignItems: 'center', gap: spacing.md },
    title: { ...typography.calloutStrong, color: colors.text },
    description: { ...typography.callout, color: colors.secondaryText },
}));
