import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import {
    invalidateHomeAndStandings,
    updateCachedBoardSummary,
    updateCachedLeaderboards,
} from '@/api/boardCache';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Board, Leaderboard } from '@/api/types';

/**
 * Without `puzzleDay`, loads today; that is also the source of the members.
 * While another day loads, the previous one stays as placeholder data.
 */
export function useLeaderboardQuery(
    boardId: string,
    puzzleDay?: number
): UseQueryResult<Leaderboard> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.leaderboard(boardId, puzzleDay),
        queryFn: async () =>
            (await api.getLeaderboard({ id: boardId, puzzleDay })).data,
        placeholderData: (previous) =>
            previous?.id === boardId ? previous : undefined,
    });
}

export function useRenameBoard(
    boardId: string
): UseMutationResult<Board, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: async (name: string) =>
            (await api.renameBoard({ id: boardId }, { name })).data,
        onSuccess({ name }) {
            updateCachedBoardSummary(queryClient, boardId, { name });
            updateCachedLeaderboards(queryClient, boardId, (leaderboard) => ({
                ...leaderboard,
                name,
            }));
            invalidateHomeAndStandings(queryClient, boardId);
        },
    });
}
