import type { GameId } from '@daymedal/domain';

import { getOnlyRow, type Queryable } from '@/database/database';
import type { MembershipChanges } from '@/features/boards/schemas';

export interface Membership {
    boardId: string;
    userId: string;
    gameId: GameId;
    isCreator: boolean;
    joinedPuzzleDay: number;
    activitySequence: number;
}

export async function findMembership(
    database: Queryable,
    boardId: string,
    userId: string
): Promise<Membership | undefined> {
    const [membership] = await database.query<Membership>(
        `SELECT boards.id AS "boardId", memberships.user_id AS "userId",
            boards.game_id AS "gameId",
            boards.creator_id = memberships.user_id AS "isCreator",
            memberships.joined_puzzle_day AS "joinedPuzzleDay",
            boards.activity_sequence AS "activitySequence"
        FROM memberships JOIN boards ON boards.id = memberships.board_id
        WHERE memberships.board_id = $1 AND memberships.user_id = $2`,
        [boardId, userId]
    );
    return membership;
}

export async function lockBoardRow(
    transaction: Queryable,
    boardId: string
): Promise<void> {
    await transaction.query(
        'SELECT 1 FROM boards WHERE id = $1 FOR NO KEY UPDATE',
        [boardId]
    );
}

/** Lists the longest-standing member first. */
export async function listMemberIds(
    database: Queryable,
    boardId: string
): Promise<string[]> {
    const rows = await database.query<{ userId: string }>(
        `SELECT user_id AS "userId" FROM memberships WHERE board_id = $1
        ORDER BY join_order`,
        [boardId]
    );
    return rows.map((row) => row.userId);
}

export async function countMemberships(
    database: Queryable,
    userId: string
): Promise<number> {
    const { count } = getOnlyRow(
        await database.query<{ count: number }>(
            'SELECT count(*) FROM memberships WHERE user_id = $1',
            [userId]
        )
    );
    return count;
}

/** Both read positions start at the end: earlier activity is never unread. */
export async function insertMembership(
    transaction: Queryable,
    membership: {
        boardId: string;
        userId: string;
        joinedAt: Date;
        joinedPuzzleDay: number;
    }
): Promise<void> {
    await transaction.query(
        `INSERT INTO memberships (
            board_id, user_id, joined_at, joined_puzzle_day,
            scores_read_sequence, messages_read_sequence
        )
        SELECT id, $2, $3, $4, activity_sequence, activity_sequence
        FROM boards WHERE id = $1`,
        [
            membership.boardId,
            membership.userId,
            membership.joinedAt,
            membership.joinedPuzzleDay,
        ]
    );
}

/** Returns whether the membership exists. */
export async function updateMembership(
    database: Queryable,
    boardId: string,
    userId: string,
    changes: MembershipChanges
): Promise<boolean> {
    const rows = await database.query(
        `UPDATE memberships SET
            muted = coalesce($3, muted),
            manual_unread = coalesce($4, manual_unread)
        WHERE board_id = $1 AND user_id = $2
        RETURNING 1`,
        [boardId, userId, changes.muted, changes.manualUnread]
    );
    return rows.length > 0;
}

export async function deleteMembership(
    transaction: Queryable,
    boardId: string,
    userId: string
): Promise<void> {
    await transaction.query(
        'DELETE FROM memberships WHERE board_id = $1 AND user_id = $2',
        [boardId, userId]
    );
}
