import { type ReactNode, useEffect, useState } from 'react';
import {
    Keyboard,
    Platform,
    Pressable,
    ScrollView,
    useWindowDimensions,
    View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetControls } from '@/hooks/useSheet';
import { registerOpenSheet } from '@/stores/openSheetsStore';
import { createStyles, durations, radius, spacing } from '@/theme';

/** A finger that moves less than this still presses the button under it. */
const MIN_SWIPE_DISTANCE = 12;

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
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const isScrollable = contentHeight - viewportHeight > 1;
    const { isOpen, close, handleHidden } = sheet;
    // On iOS `onModalHide` fires while the native modal is still presented.
    const hiddenEventProps =
        Platform.OS === 'ios'
            ? { onDismiss: handleHidden }
            : { onModalHide: handleHidden };

    useEffect(
        () => (isOpen ? registerOpenSheet(close) : undefined),
        [isOpen, close]
    );

    function dismiss(): void {
        // Closing a second time would discard the action that was chosen.
        if (isOpen) {
            close();
        }
    }

    return (
        <Modal
            isVisible={isOpen}
            onBackButtonPress={dismiss}
            onSwipeComplete={dismiss}
            onAccessibilityEscape={dismiss}
            onModalWillShow={() => Keyboard.dismiss()}
            {...hiddenEventProps}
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
            propagateSwipe={isScrollable}
            panResponderThreshold={MIN_SWIPE_DISTANCE}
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
                    scrollEnabled={isScrollable}
                    keyboardShouldPersistTaps="handled"
                    onLayout={(event) =>
                        setViewportHeight(event.nativeEvent.layout.height)
                    }
                    onContentSizeChange={(_width, height) =>
                        setContentHeight(height)
                    }
                >
                    <View
                        // The modal's swipe responder takes every touch that
                        // no child takes, and that blocks native scrolling.
                        onStartShouldSetResponder={() => isScrollable}
                        style={[
                            styles.content,
                            {
                                paddingBottom: Math.max(
                                    insets.bottom,
                                    spacing.lg
                                ),
                            },
                        ]}
                    >
                        {children}
                    </View>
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
