import type { GameId } from '@daymedal/domain';
import {
    skipToken,
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Board, InvitePreview, Leaderboard } from '@/api/types';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';

export function useInvitePreviewQuery(
    code: string | null
): UseQueryResult<InvitePreview> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.invite(code ?? ''),
        queryFn:
            code === null
                ? skipToken
                : async () => (await api.getInvite({ code })).data,
        // A preview depends on the session and the members, so none is reused.
        staleTime: 0,
        gcTime: 0,
        // Each failed lookup counts against the server's rate limit.
        refetchOnWindowFocus: (query) => !isRefusal(query.state.error),
    });
}

export function usePendingInvitePreview(): {
    code: string | null;
    previewQuery: UseQueryResult<InvitePreview>;
} {
    const code = usePendingInviteStore((state) => state.code);
    return { code, previewQuery: useInvitePreviewQuery(code) };
}

export function useCreateBoard(): UseMutationResult<
    Board,
    Error,
    { gameId: GameId; name: string }
> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: async (input) => (await api.createBoard(null, input)).data,
        onSuccess: () =>
            void queryClient.invalidateQueries({ queryKey: queryKeys.home() }),
    });
}

/** The mutation's variable is the invite code. */
export function useJoinBoard(): UseMutationResult<Board, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: async (code) => (await api.joinBoard(null, { code })).data,
        onSuccess(board) {
            void queryClient.invalidateQueries({ queryKey: queryKeys.home() });
            // A former member can still have the board in the cache.
            void queryClient.invalidateQueries({
                queryKey: queryKeys.board(board.id),
            });
        },
        async onError(error, code) {
            // The refreshed preview names the board to open.
            if (isRefusal(error) && error.code === 'alreadyMember') {
                await queryClient.invalidateQueries({
                    queryKey: queryKeys.invite(code),
                });
            }
        },
    });
}

export function useReplaceInviteCode(
    boardId: string
): UseMutationResult<Board, Error, void> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: async () =>
            (await api.replaceInviteCode({ id: boardId })).data,
        onSuccess: (board) =>
            queryClient.setQueriesData<Leaderboard>(
                { queryKey: queryKeys.leaderboards(boardId) },
                (leaderboard) => leaderboard && { ...leaderboard, ...board }
            ),
    });
}
