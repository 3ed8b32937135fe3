import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme';

const STAGGER_MS = 40;

const flipIn = css.keyframes({
    from: { opacity: 0, transform: [{ scaleY: 0.2 }] },
    to: { opacity: 1, transform: [{ scaleY: 1 }] },
});

interface RevealProps {
    isAnimated: boolean;
    /** The position in the staggered sequence. */
    index: number;
    style: StyleProp<ViewStyle>;
}

/** A cell or bar of a drawn result, which can flip into view. */
export function Reveal({ isAnimated, index, style }: RevealProps): ReactNode {
    const isMotionReduced = useReducedMotion();
    if (!isAnimated || isMotionReduced) {
        return <View style={style} />;
    }
    return (
        <Animated.View
            style={[
                style,
                {
                    animationName: flipIn,
                    animationDuration: durations.medium,
                    animationDelay: index * STAGGER_MS,
                    animationFillMode: 'backwards',
                },
            ]}
        />
    );
}
