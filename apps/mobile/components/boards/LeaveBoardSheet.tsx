import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetControls } from '@/hooks/useSheet';

interface LeaveBoardSheetProps {
    sheet: SheetControls;
    boardName: string;
    /** What else leaving changes, such as who inherits the board. */
    consequence?: string;
    onConfirm: () => void;
}

export function LeaveBoardSheet({
    sheet,
    boardName,
    consequence = 'You’ll need an invite to come back.',
    onConfirm,
}: LeaveBoardSheetProps): ReactNode {
    return (
        <ConfirmSheet
            sheet={sheet}
            title={`Leave “${boardName}”?`}
            description={`Your messages and reactions there will be deleted, and your scores will leave its standings. ${consequence}`}
            confirmLabel="Leave"
            isDestructive
            onConfirm={onConfirm}
        />
    );
}
