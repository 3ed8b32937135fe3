import type { UseQueryResult } from '@tanstack/react-query';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import type { Leaderboard, Member } from '@/api/types';

export interface BoardMember {
    boardQuery: UseQueryResult<Leaderboard>;
    member: Member | undefined;
    hasLeft: boolean;
}

export function useBoardMember(boardId: string, userId: string): BoardMember {
    const boardQuery = useLeaderboardQuery(boardId);
    const member = boardQuery.data?.members.find(
        (item) => item.userId === userId
    );
    // A cached list can predate a join, so only a refetched one proves absence.
    const isListCurrent =
        boardQuery.isSuccess && boardQuery.fetchStatus === 'idle';
    return { boardQuery, member, hasLeft: isListCurrent && !member };
}
