import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetControls } from '@/hooks/useSheet';
import { registerOpenSheet } from '@/stores/openSheetsStore';
import { createStyles, durations, radius, spacing } from '@/theme';

interface SheetProps {
    sheet: SheetControls;
    children: ReactNode;
}

/** A bottom sheet; `useSheet` holds its state. */
export function Sheet({ sheet, children }: SheetProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const window = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    const dismiss = (): void => sheet.close();

    useEffect(
        () => (sheet.isOpen ? registerOpenSheet() : undefined),
        [sheet.isOpen]
    );

    return (
        <Modal
            isVisible={sheet.isOpen}
            onBackButtonPress={dismiss}
            onSwipeComplete={dismiss}
            onAccessibilityEscape={dismiss}
            onModalHide={sheet.handleHidden}
            customBackdrop={
                <Pressable
                    role="button"
                    aria-label="Dismiss"
                    onPress={dismiss}
                    style={styles.backdrop}
                />
            }
            backdropOpacity={0.5}
            // Any other value makes the backdrop flash as the sheet closes.
            backdropTransitionOutTiming={1}
            swipeDirection="down"
            propagateSwipe
            animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
            animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
            animationInTiming={durations.medium}
            animationOutTiming={durations.short}
            deviceWidth={window.width}
            deviceHeight={window.height}
            style={[styles.modal, { paddingTop: insets.top + spacing.xl }]}
        >
            <View style={styles.sheet}>
                <View style={styles.handle} />
                <ScrollView
                    bounces={false}
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
                    ]}
                >
                    {children}
                </ScrollView>
            </View>
        </Modal>
    );
}

const useStyles = createStyles(({ colors }) => ({
    modal: { justifyContent: 'flex-end', margin: 0 },
    backdrop: { flex: 1, backgroundColor: colors.black },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.card,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 5,
        marginTop: spacing.sm,
        marginBottom: spacing.md,
        borderRadius: radius.full,
        backgroundColor: colors.outline,
    },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
