import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The safe area under the composer, which the open keyboard covers. */
export function useKeyboardOffset(): number {
    return Math.max(useSafeAreaInsets().bottom - spacing.sm, 0);
}

/** Moves its children with the keyboard, by the same distance as the list. */
export function KeyboardDock(props: ViewProps): ReactNode {
    const opened = useKeyboardOffset();
    return <KeyboardStickyView offset={{ opened }} {...props} />;
}
