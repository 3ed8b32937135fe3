import { type GameId, getGame, getPuzzleDate } from '@daymedal/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { useChatActions } from '@/components/chat/chatActions';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetControls } from '@/hooks/useSheet';
import { formatPuzzleNumber } from '@/lib/dates';

interface HiddenDaySheetProps {
    sheet: SheetControls;
    gameId: GameId;
    puzzleDay: number;
}

export function HiddenDaySheet({
    sheet,
    gameId,
    puzzleDay,
}: HiddenDaySheetProps): ReactNode {
    const { peekDay } = useChatActions();
    const date = dayjs(getPuzzleDate(gameId, puzzleDay)).format('dddd, MMM D');
    const puzzleNumber = formatPuzzleNumber(gameId, puzzleDay);
    const puzzle = `${getGame(gameId).name} ${puzzleNumber ?? 'that day'}`;
    return (
        <ConfirmSheet
            sheet={sheet}
            title={date}
            description={`You didn’t play ${puzzle}, and these messages may give it away. Nobody is told if you peek.`}
            confirmLabel="Peek"
            cancelLabel="Keep hidden"
            onConfirm={() => peekDay(puzzleDay)}
        />
    );
}
