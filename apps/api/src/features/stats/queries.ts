import { getOnlyRow, type Queryable } from '@/database/database';
import type { MemberStats } from '@/features/stats/schemas';

export interface BoardMember {
    boardId: string;
    userId: string;
}

export interface ScoreTotals {
    playedCount: number;
    gold: number;
    silver: number;
    bronze: number;
    average: number | null;
    bestStreak: number;
}

export async function getScoreTotals(
    database: Queryable,
    { boardId, userId }: BoardMember
): Promise<ScoreTotals> {
    return getOnlyRow(
        await database.query<ScoreTotals>(
            `WITH streaks AS (
                -- Consecutive days have the same offset from their row number.
                SELECT count(*) AS length FROM (
                    SELECT puzzle_day - row_number() OVER (ORDER BY puzzle_day) AS day_offset
                    FROM wins WHERE board_id = $1 AND user_id = $2
                ) AS numbered_wins
                GROUP BY day_offset
            )
            SELECT count(*) AS "playedCount",
                count(*) FILTER (WHERE medal = 'gold') AS gold,
                count(*) FILTER (WHERE medal = 'silver') AS silver,
                count(*) FILTER (WHERE medal = 'bronze') AS bronze,
                avg(value::float8) FILTER (WHERE solved) AS average,
                (SELECT coalesce(max(length), 0) FROM streaks) AS "bestStreak"
            FROM board_scores
            WHERE board_id = $1 AND user_id = $2`,
            [boardId, userId]
        )
    );
}

/** Counts the member's scores per index of `maximumValues`, which ascend. */
export function countScoresByBucket(
    database: Queryable,
    { boardId, userId }: BoardMember,
    maximumValues: number[]
): Promise<{ bucketIndex: number; count: number }[]> {
    // width_bucket counts the elements at or below its first argument.
    return database.query(
        `SELECT width_bucket(value - 1, $3::integer[]) AS "bucketIndex", count(*)
        FROM board_scores
        WHERE board_id = $1 AND user_id = $2
        GROUP BY "bucketIndex"`,
        [boardId, userId, maximumValues]
    );
}

/** Lists the member's scores from `firstDay` to `lastDay`, oldest first. */
export function listMemberScores(
    database: Queryable,
    { boardId, userId }: BoardMember,
    firstDay: number,
    lastDay: number
): Promise<MemberStats['recentScores']> {
    return database.query(
        `SELECT puzzle_day AS "puzzleDay", value, solved, medal
        FROM board_scores
        WHERE board_id = $1 AND user_id = $2 AND puzzle_day BETWEEN $3 AND $4
        ORDER BY puzzle_day`,
        [boardId, userId, firstDay, lastDay]
    );
}

/**
 * Compares the member with the viewer on the days that both played. The planner
 * expects one row per member, and would run an inner join as a nested loop.
 */
export async function getHeadToHead(
    database: Queryable,
    { boardId, userId }: BoardMember,
    viewerId: string
): Promise<MemberStats['headToHead']> {
    return getOnlyRow(
        await database.query<MemberStats['headToHead']>(
            `SELECT count(*) FILTER (WHERE member_key < viewer_key) AS "memberWinCount",
                count(*) FILTER (WHERE member_key > viewer_key) AS "viewerWinCount",
                count(*) FILTER (WHERE member_key = viewer_key) AS "tieCount"
            FROM (
                SELECT puzzle_day, sort_key AS member_key
                FROM board_scores WHERE board_id = $1 AND user_id = $2
            ) AS member FULL JOIN (
                SELECT puzzle_day, sort_key AS viewer_key
                FROM board_scores WHERE board_id = $1 AND user_id = $3
            ) AS viewer USING (puzzle_day)`,
            [boardId, userId, viewerId]
        )
    );
}
