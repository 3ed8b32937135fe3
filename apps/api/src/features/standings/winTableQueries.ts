import type { Queryable } from '@/database/database';

export interface MemberWinCounts {
    userId: string;
    week: number;
    month: number;
    allTime: number;
}

/** Lists every member, the longest-standing first. */
export function listMemberWinCounts(
    database: Queryable,
    boardId: string,
    weekStartDay: number,
    month: { firstDay: number; lastDay: number }
): Promise<MemberWinCounts[]> {
    return database.query(
        `SELECT memberships.user_id AS "userId", counts.*
        FROM memberships, LATERAL (
            SELECT count(*) FILTER (WHERE puzzle_day BETWEEN $2 AND $2 + 6) AS week,
                count(*) FILTER (WHERE puzzle_day BETWEEN $3 AND $4) AS month,
                count(*) AS "allTime"
            FROM wins
            WHERE wins.board_id = $1 AND wins.user_id = memberships.user_id
        ) AS counts
        WHERE memberships.board_id = $1
        ORDER BY memberships.join_order`,
        [boardId, weekStartDay, month.firstDay, month.lastDay]
    );
}
