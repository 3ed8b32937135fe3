import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { BoardSummary, MembershipChanges } from '@/api/types';
import { LeaveBoardSheet } from '@/components/boards/LeaveBoardSheet';
import { BoardMenuSheet } from '@/components/home/BoardMenuSheet';
import { type SheetControls, useSheet } from '@/hooks/useSheet';

interface BoardActionSheetsProps {
    menuSheet: SheetControls;
    board: BoardSummary;
    onChange: (changes: MembershipChanges) => void;
    onLeave: () => void;
}

/** The long-press menu of `board`, and the confirmation behind its Leave. */
export function BoardActionSheets({
    menuSheet,
    board,
    onChange,
    onLeave,
}: BoardActionSheetsProps): ReactNode {
    const leaveSheet = useSheet();

    // The menu of a removed board must not reappear if the user rejoins.
    const closeMenu = useEffectEvent(() => menuSheet.close());
    useEffect(() => () => closeMenu(), []);

    return (
        <>
            <BoardMenuSheet
                sheet={menuSheet}
                board={board}
                onChange={onChange}
                onLeave={leaveSheet.open}
            />
            <LeaveBoardSheet
                sheet={leaveSheet}
                boardName={board.name}
                onConfirm={onLeave}
            />
        </>
    );
}
