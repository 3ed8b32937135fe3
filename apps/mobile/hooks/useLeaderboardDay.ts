import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
    findCachedBoardSummary,
    findCachedLeaderboard,
} from '@/api/boardCache';
import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Home, Leaderboard } from '@/api/types';
import { useRollover } from '@/hooks/useRollover';
import { getCurrentPuzzleDay } from '@/lib/dates';
import { getServerTime } from '@/stores/clockStore';

export interface DaySelection {
    /** Any loaded day, for the fields that all days share. */
    board: Leaderboard;
    puzzleDay: number;
    currentPuzzleDay: number;
}

export interface LeaderboardDay {
    query: UseQueryResult<Leaderboard>;
    /** The standings to draw: the previous day's while the selected one loads. */
    leaderboard: Leaderboard | undefined;
    /** Outlives a day that fails to load, so the date switcher stays usable. */
    selection: DaySelection | undefined;
}

function isTodayOnHome(
    queryClient: QueryClient,
    boardId: string,
    puzzleDay: number
): boolean {
    const gameId = findCachedBoardSummary(queryClient, boardId)?.gameId;
    const status = queryClient
        .getQueryData<Home>(queryKeys.home())
        ?.games.find((game) => game.gameId === gameId);
    return (
        status !== undefined &&
        getCurrentPuzzleDay(status, getServerTime()) === puzzleDay
    );
}

/**
 * Loads `requestedDay`, or today. When `requestedDay` is today, `clearDay` is
 * called, because only an undefined day moves on at rollover.
 */
export function useLeaderboardDay(
    boardId: string,
    requestedDay: number | undefined,
    clearDay: () => void
): LeaderboardDay {
    const { queryClient } = useServices();
    const queriedDay =
        requestedDay === undefined ||
        isTodayOnHome(queryClient, boardId, requestedDay)
            ? undefined
            : requestedDay;
    const query = useLeaderboardQuery(boardId, queriedDay);
    const board = query.data ?? findCachedLeaderboard(queryClient, boardId);
    const now = useRollover(board?.nextRolloverAt);
    const currentPuzzleDay =
        board &&
        getCurrentPuzzleDay(
            {
                puzzleDay: board.currentPuzzleDay,
                nextRolloverAt: board.nextRolloverAt,
            },
            now
        );

    const isTodayRequested =
        requestedDay !== undefined &&
        (queriedDay === undefined || requestedDay === currentPuzzleDay);
    useEffect(() => {
        if (isTodayRequested) {
            clearDay();
        }
    }, [isTodayRequested, clearDay]);

    if (!board || currentPuzzleDay === undefined) {
        return { query, leaderboard: undefined, selection: undefined };
    }
    // Offline past a rollover, the cached "today" is an earlier day.
    const loadedDay = query.isPlaceholderData
        ? undefined
        : query.data?.puzzleDay;
    return {
        query,
        leaderboard:
            query.isPlaceholderData && query.isPaused ? undefined : query.data,
        selection: {
            board,
            puzzleDay: loadedDay ?? queriedDay ?? currentPuzzleDay,
            currentPuzzleDay,
        },
    };
}
