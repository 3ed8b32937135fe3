import { type GameId, getGame, RECENT_DAY_COUNT } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import { findMembership } from '@/features/memberships/queries';
import { requireMembership } from '@/features/memberships/service';
import {
    type BoardMember,
    countScoresByBucket,
    getHeadToHead,
    getScoreTotals,
    listMemberScores,
} from '@/features/stats/queries';
import type { MemberStats } from '@/features/stats/schemas';
import { getCurrentPuzzle } from '@/timeZones';

async function getDistribution(
    database: Queryable,
    member: BoardMember,
    gameId: GameId
): Promise<MemberStats['distribution']> {
    const buckets = getGame(gameId).distributionBuckets;
    const counts = await countScoresByBucket(
        database,
        member,
        buckets.map((bucket) => bucket.maximumValue)
    );
    return buckets.map(({ label }, index) => ({
        label,
        count: counts.find((row) => row.bucketIndex === index)?.count ?? 0,
    }));
}

export async function getMemberStats(
    { database, clock }: ServiceContext,
    caller: Caller,
    member: BoardMember
): Promise<MemberStats> {
    const { boardId, userId } = member;
    const { gameId } = await requireMembership(
        database,
        boardId,
        caller.userId
    );
    if (!(await findMembership(database, boardId, userId))) {
        throw new ApiError('memberNotFound');
    }
    const currentPuzzleDay = getCurrentPuzzle(
        gameId,
        caller.timeZone,
        clock.getNow()
    ).puzzleDay;
    const firstRecentDay = currentPuzzleDay - RECENT_DAY_COUNT + 1;

    const [totals, distribution, recentScores, headToHead] = await Promise.all([
        getScoreTotals(database, member),
        getDistribution(database, member, gameId),
        listMemberScores(database, member, firstRecentDay, currentPuzzleDay),
        userId === caller.userId
            ? null
            : getHeadToHead(database, member, caller.userId),
    ]);
    const { playedCount, gold, silver, bronze, bestStreak, average } = totals;
    return {
        currentPuzzleDay,
        playedCount,
        winCount: gold,
        medalCounts: { gold, silver, bronze },
        bestStreak,
        average,
        distribution,
        recentScores,
        headToHead,
    };
}
