import { useCallback, useRef, useState } from 'react';

export interface SheetControls {
    isOpen: boolean;
    /**
     * `onHidden` runs once the sheet is gone: iOS cannot present another modal
     * while one is closing.
     */
    close: (onHidden?: () => void) => void;
    handleHidden: () => void;
}

export interface SheetState<Subject> extends SheetControls {
    /** What the sheet was opened for; stays set while it slides out. */
    subject: Subject | undefined;
    open: (subject: Subject) => void;
}

export function useSheet<Subject = void>(): SheetState<Subject> {
    const [isOpen, setIsOpen] = useState(false);
    const [subject, setSubject] = useState<Subject>();
    const onHiddenRef = useRef<() => void>(undefined);
    // Stable, so that memoized list rows can take it as a prop.
    const open = useCallback((nextSubject: Subject) => {
        setSubject(nextSubject);
        setIsOpen(true);
    }, []);

    return {
        isOpen,
        subject,
        open,
        close(onHidden) {
            onHiddenRef.current = onHidden;
            setIsOpen(false);
        },
        handleHidden() {
            const onHidden = onHiddenRef.current;
            onHiddenRef.current = undefined;
            onHidden?.();
        },
    };
}
