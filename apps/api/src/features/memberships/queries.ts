import type { GameId } from '@daymedal/domain';

import type { Queryable } from '@/database/database';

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

export async function listMemberIds(
    database: Queryable,
    boardId: string
): Promise<string[]> {
    const rows = await database.query<{ userId: string }>(
        'SELECT user_id AS "userId" FROM memberships WHERE board_id = $1',
        [boardId]
    );
    return rows.map((row) => row.userId);
}
