import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { type SheetControls, useSheet } from '@/hooks/useSheet';

export interface DiscardGuard {
    sheet: SheetControls;
    /** Completes the navigation that the guard intercepted. */
    discardChanges: () => void;
}

/** Opens a `DiscardSheet` when the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
    const navigation = useNavigation();
    const sheet = useSheet<NavigationAction>();

    usePreventRemove(hasChanges, ({ data: { action } }) => {
        // The app resets the stack when a board is created or gone, or when a
        // link opens.
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        } else {
            Keyboard.dismiss();
            sheet.open(action);
        }
    });

    return {
        sheet,
        discardChanges() {
            if (sheet.subject) {
                navigation.dispatch(sheet.subject);
            }
        },
    };
}
