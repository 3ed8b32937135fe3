import { getPuzzleDate, getWeekStartDay } from '@daymedal/domain';
import dayjs from 'dayjs';

import type { Leaderboard, Member, WinCount } from '@/api/types';
import { formatWeekRange, selectMembers } from '@/lib/standings';

export type WinPeriod = 'week' | 'month' | 'allTime';

export interface WinEntry extends WinCount {
    member: Member;
}

export function listWinEntries(
    winCounts: WinCount[],
    members: Member[]
): WinEntry[] {
    return winCounts.flatMap((winCount) =>
        selectMembers(members, [winCount.userId]).map((member) => ({
            ...winCount,
            member,
        }))
    );
}

/** Names the dates of the `period` that contains `puzzleDay`. */
export function formatPeriodRange(
    { gameId, firstPuzzleDay }: Pick<Leaderboard, 'gameId' | 'firstPuzzleDay'>,
    period: WinPeriod,
    puzzleDay: number
): string {
    switch (period) {
        case 'week':
            return formatWeekRange(
                getPuzzleDate(gameId, getWeekStartDay(gameId, puzzleDay))
            );
        case 'month':
            return dayjs(getPuzzleDate(gameId, puzzleDay)).format('MMMM YYYY');
        case 'allTime':
            return `Since ${dayjs(getPuzzleDate(gameId, firstPuzzleDay)).format('MMM D, YYYY')}`;
    }
}
