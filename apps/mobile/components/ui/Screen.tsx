import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { applyOpacity, createStyles, spacing, useTheme } from '@/theme';

const FADE_HEIGHT = spacing.lg;

/** Holds the main action above the safe area and the keyboard. */
function ScreenFooter({
    children,
    onHeightChange,
}: {
    children: ReactNode;
    onHeightChange: (height: number) => void;
}): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
    return (
        <KeyboardStickyView
            offset={{ opened: paddingBottom - spacing.md }}
            onLayout={(event) =>
                onHeightChange(event.nativeEvent.layout.height)
            }
            style={[styles.footer, { paddingBottom }]}
        >
            <LinearGradient
                colors={[applyOpacity(colors.background, 0), colors.background]}
                style={styles.fade}
            />
            {children}
        </KeyboardStickyView>
    );
}

interface ScreenProps extends ScrollViewProps {
    children: ReactNode;
    footer?: ReactNode;
    /** Set to false on a route without a navigation header. */
    hasHeader?: boolean;
    /** For screens that show cached data. */
    hasOfflineBanner?: boolean;
    /** The distance kept between the focused field and the keyboard. */
    bottomOffset?: number;
}

/** Scrolling content with gutters, clear of the safe areas and the keyboard. */
export function Screen({
    children,
    footer,
    hasHeader = true,
    hasOfflineBanner = false,
    contentContainerStyle,
    ...scrollViewProps
}: ScreenProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
            {hasOfflineBanner && <OfflineBanner />}
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + spacing.xxl}
                keyboardShouldPersistTaps="handled"
                {...scrollViewProps}
                contentContainerStyle={[
                    styles.content,
                    {
                        paddingBottom:
                            spacing.xl + (footer ? 0 : insets.bottom),
                    },
                    contentContainerStyle,
                ]}
            >
                {children}
            </KeyboardAwareScrollView>
            {footer && (
                <ScreenFooter onHeightChange={setFooterHeight}>
                    {footer}
                </ScreenFooter>
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: {
        flexGrow: 1,
        gap: spacing.lg,
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.background,
    },
    fade: {
        position: 'absolute',
        top: -FADE_HEIGHT,
        left: 0,
        right: 0,
        height: FADE_HEIGHT,
        pointerEvents: 'none',
    },
}));
