import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import type { BoardSummary, Home, Leaderboard } from '@/api/types';

export function findCachedBoardSummary(
    queryClient: QueryClient,
    boardId: string
): BoardSummary | undefined {
    return queryClient
        .getQueryData<Home>(queryKeys.home())
        ?.boards.find((board) => board.id === boardId);
}

/** Returns any loaded day, for the fields that all days share. */
export function findCachedLeaderboard(
    queryClient: QueryClient,
    boardId: string
): Leaderboard | undefined {
    return queryClient
        .getQueriesData<Leaderboard>({
            queryKey: queryKeys.leaderboards(boardId),
        })
        .find(([, leaderboard]) => leaderboard)?.[1];
}

export function updateCachedBoardSummary(
    queryClient: QueryClient,
    boardId: string,
    changes: Partial<BoardSummary>
): void {
    queryClient.setQueryData<Home>(
        queryKeys.home(),
        (home) =>
            home && {
                ...home,
                boards: home.boards.map((board) =>
                    board.id === boardId ? { ...board, ...changes } : board
                ),
            }
    );
}

/** Updates every loaded day, except those for which `update` returns undefined. */
export function updateCachedLeaderboards(
    queryClient: QueryClient,
    boardId: string,
    update: (leaderboard: Leaderboard) => Leaderboard | undefined
): void {
    queryClient.setQueriesData<Leaderboard>(
        { queryKey: queryKeys.leaderboards(boardId) },
        (leaderboard) => leaderboard && update(leaderboard)
    );
}

export function removeCachedBoard(
    queryClient: QueryClient,
    boardId: string
): void {
    queryClient.removeQueries({ queryKey: queryKeys.board(boardId) });
    queryClient.setQueryData<Home>(
        queryKeys.home(),
        (home) =>
            home && {
                ...home,
                boards: home.boards.filter((board) => board.id !== boardId),
            }
    );
}

export function invalidateHomeAndStandings(
    queryClient: QueryClient,
    boardId: string
): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.home() });
    void queryClient.invalidateQueries({
        queryKey: queryKeys.standings(boardId),
    });
}
