import { getWeekStartDay } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { getInviteUrl } from '@/features/invites/codes';
import {
    type DayStandings,
    findBoardOverview,
    getDayStandings,
    type Win,
} from '@/features/standings/leaderboardQueries';
import type { Leaderboard } from '@/features/standings/schemas';
import { rankWinCounts } from '@/features/standings/winCounts';
import { getCurrentPuzzle } from '@/timeZones';

const DAYS_PER_WEEK = 7;
const LOWEST_PODIUM_RANK = 3;

function addStreaks({
    ranking,
    streaks,
}: DayStandings): Leaderboard['ranking'] {
    const streaksByUserId = new Map(
        streaks.map((win) => [win.userId, win.streak])
    );
    return ranking.map((entry) => ({
        streak: streaksByUserId.get(entry.userId) ?? 0,
        ...entry,
    }));
}

function buildWeeklyPodium(
    weekWins: Win[],
    members: Leaderboard['members']
): Leaderboard['weeklyPodium'] {
    const winCounts = new Map<string, number>();
    for (const { userId } of weekWins) {
        winCounts.set(userId, (winCounts.get(userId) ?? 0) + 1);
    }
    const winners = members
        .map(({ userId }) => ({ userId, winCount: winCounts.get(userId) ?? 0 }))
        .filter((member) => member.winCount > 0);
    return rankWinCounts(winners).filter(
        (winner) => winner.rank <= LOWEST_PODIUM_RANK
    );
}

function listWeekWinners(
    weekWins: Win[],
    weekStartDay: number
): Leaderboard['weekWinners'] {
    return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => ({
        puzzleDay: weekStartDay + dayIndex,
        userIds: weekWins
            .filter((win) => win.puzzleDay === weekStartDay + dayIndex)
            .map((win) => win.userId),
    }));
}

/** Without `requestedDay`, returns the caller's current puzzle day. */
export async function getLeaderboard(
    context: ServiceContext,
    caller: Caller,
    boardId: string,
    requestedDay?: number
): Promise<Leaderboard> {
    const { database } = context;
    const board = await findBoardOverview(database, boardId, caller.userId);
    if (!board) {
        throw new ApiError('boardNotFound');
    }
    const { puzzleDay: currentPuzzleDay, nextRolloverAt } = getCurrentPuzzle(
        board.gameId,
        caller.timeZone,
        context.clock.getNow()
    );
    const puzzleDay = requestedDay ?? currentPuzzleDay;
    const weekStartDay = getWeekStartDay(board.gameId, puzzleDay);
    const standings = await getDayStandings(database, board, {
        viewerId: caller.userId,
        puzzleDay,
        weekStartDay,
        currentPuzzleDay,
    });

    return {
        inviteUrl: getInviteUrl(context.settings, board.code),
        memberCount: board.members.length,
        puzzleDay,
        currentPuzzleDay,
        nextRolloverAt: nextRolloverAt.toISOString(),
        firstPuzzleDay: Math.min(
            board.earliestScoreDay ?? currentPuzzleDay,
            currentPuzzleDay
        ),
        lastPuzzleDay: Math.max(
            board.latestScoreDay ?? currentPuzzleDay,
            currentPuzzleDay
        ),
        hasPlayedToday: standings.hasPlayedToday,
        ranking: addStreaks(standings),
        reactions: standings.reactions,
        // On a past day, a missing score has ended the streak.
        pendingStreaks:
            puzzleDay >= currentPuzzleDay
                ? standings.streaks.filter((win) => win.puzzleDay < puzzleDay)
                : [],
        weeklyPodium: buildWeeklyPodium(standings.weekWins, board.members),
        weekWinners: listWeekWinners(standings.weekWins, weekStartDay),
        // Last, because V8 adds each property after a spread on a slow path.
        ...board,
    };
}
