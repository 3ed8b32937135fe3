import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { MemberStats, WinTables } from '@/api/types';

export function useMemberStatsQuery(
    boardId: string,
    userId: string
): UseQueryResult<MemberStats> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.memberStats(boardId, userId),
        queryFn: async () =>
            (await api.getMemberStats({ id: boardId, userId })).data,
    });
}

/** The week and the month are those of `puzzleDay`, or of today. */
export function useWinTablesQuery(
    boardId: string,
    puzzleDay?: number
): UseQueryResult<WinTables> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.winTables(boardId, puzzleDay),
        queryFn: async () =>
            (await api.getWinTables({ id: boardId, puzzleDay })).data,
    });
}
