import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Leaderboard } from '@/api/types';

/** Without `puzzleDay`, loads today; that is also the source of the members. */
export function useLeaderboardQuery(
    boardId: string,
    puzzleDay?: number
): UseQueryResult<Leaderboard> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.leaderboard(boardId, puzzleDay),
        queryFn: async () =>
            (await api.getLeaderboard({ id: boardId, puzzleDay })).data,
    });
}
