import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, type SharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/theme';

export const TIME_COLUMN_WIDTH = 68;
const ACTIVATION_DISTANCE = 12;

interface TimeSwipeProps {
    /** From 0 at rest to `-TIME_COLUMN_WIDTH` with the times in full view. */
    offset: SharedValue<number>;
    children: ReactNode;
}

/**
 * Tracks a swipe to the left on the UI thread. It fails on a move to the right
 * or a vertical one, which leaves those to the back gesture and the list.
 */
export function TimeSwipe({ offset, children }: TimeSwipeProps): ReactNode {
    const swipe = Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
            offset.set(clamp(translationX, -TIME_COLUMN_WIDTH, 0));
        })
        .onEnd(() => {
            offset.set(withTiming(0, { duration: durations.medium }));
        });

    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false} style={styles.area}>
                {children}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
