import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/api/services';

/** Checks on mount and on foreground, without reading the clipboard. */
export function useHasClipboardText(): boolean {
    const { clipboard } = useServices().adapters;
    const [hasText, setHasText] = useState(true);

    useEffect(() => {
        const checkClipboard = (): void =>
            void clipboard.hasText().then(setHasText);
        checkClipboard();
        return focusManager.subscribe(checkClipboard);
    }, [clipboard]);

    return hasText;
}
