import { type ReactNode, useState } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles, durations } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
    PressableProps,
    'style' | 'children'
> {
    /** Buttons and cards scale; rows inside a card are highlighted. */
    feedback?: 'scale' | 'highlight';
    /** Names `onLongPress` as an action for screen readers. */
    longPressLabel?: string;
    onLongPress?: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export function Touchable({
    feedback = 'scale',
    longPressLabel,
    onLongPress,
    onPressIn,
    onPressOut,
    style,
    ...props
}: TouchableProps): ReactNode {
    const styles = useStyles();
    const isMotionReduced = useReducedMotion();
    const [isPressed, setIsPressed] = useState(false);
    const isScaled = isPressed && feedback === 'scale' && !isMotionReduced;

    return (
        <AnimatedPressable
            role="button"
            accessibilityActions={
                onLongPress && [{ name: 'longpress', label: longPressLabel }]
            }
            onAccessibilityAction={onLongPress}
            onLongPress={onLongPress}
            onPressIn={(event) => {
                setIsPressed(true);
                onPressIn?.(event);
            }}
            onPressOut={(event) => {
                setIsPressed(false);
                onPressOut?.(event);
            }}
            style={[
                style,
                isPressed && styles[feedback],
                {
                    transform: [{ scale: isScaled ? 0.97 : 1 }],
                    transitionProperty: 'transform',
                    transitionDuration: durations.short,
                },
            ]}
            {...props}
        />
    );
}

const useStyles = createStyles(({ colors }) => ({
    scale: { opacity: 0.85 },
    highlight: { backgroundColor: colors.fill },
}));
