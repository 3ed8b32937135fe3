import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type TouchTrackingProps = Pick<
    ScrollViewProps,
    | 'onTouchStart'
    | 'onTouchEnd'
    | 'onTouchCancel'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
>;

/**
 * Returns `value`, except that it does not change while a finger is on the
 * scroll view that takes `touchTrackingProps`, so no row moves under it.
 */
export function useValueBetweenTouches<Value>(value: Value): {
    value: Value;
    touchTrackingProps: TouchTrackingProps;
} {
    const [isTouching, setIsTouching] = useState(false);
    // A scroll view cancels the touch when it takes over the gesture.
    const [isDragging, setIsDragging] = useState(false);
    const [shownValue, setShownValue] = useState(value);

    if (!isTouching && !isDragging && shownValue !== value) {
        setShownValue(value);
    }

    return {
        value: shownValue,
        touchTrackingProps: {
            onTouchStart: () => setIsTouching(true),
            onTouchEnd: () => setIsTouching(false),
            onTouchCancel: () => setIsTouching(false),
            onScrollBeginDrag: () => setIsDragging(true),
            onScrollEndDrag: () => setIsDragging(false),
        },
    };
}
