import { getMonthRange, getWeekStartDay } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import { requireMembership } from '@/features/memberships/service';
import type { WinCount, WinTables } from '@/features/standings/schemas';
import { rankWinCounts } from '@/features/standings/winCounts';
import { listMemberWinCounts } from '@/features/standings/winTableQueries';
import { getCurrentPuzzle } from '@/timeZones';

/** The week and the month are those of `requestedDay`, or of today. */
export async function getWinTables(
    { database, clock }: ServiceContext,
    caller: Caller,
    boardId: string,
    requestedDay?: number
): Promise<WinTables> {
    const { gameId } = await requireMembership(
        database,
        boardId,
        caller.userId
    );
    const puzzleDay =
        requestedDay ??
        getCurrentPuzzle(gameId, caller.timeZone, clock.getNow()).puzzleDay;
    const members = await listMemberWinCounts(
        database,
        boardId,
        getWeekStartDay(gameId, puzzleDay),
        getMonthRange(gameId, puzzleDay)
    );

    function buildTable(period: 'week' | 'month' | 'allTime'): WinCount[] {
        return rankWinCounts(
            members.map((member) => ({
                userId: member.userId,
                winCount: member[period],
            }))
        );
    }

    return {
        puzzleDay,
        week: buildTable('week'),
        month: buildTable('month'),
        allTime: buildTable('allTime'),
    };
}
