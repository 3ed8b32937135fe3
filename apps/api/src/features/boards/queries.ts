import type { GameId } from '@daymedal/domain';

import { getOnlyRow, type Queryable } from '@/database/database';
import type { Board } from '@/features/boards/schemas';

export type BoardRow = Omit<Board, 'inviteUrl'>;

const BOARD_COLUMNS = `boards.id, boards.game_id AS "gameId", boards.name,
    boards.creator_id AS "creatorId", boards.code,
    (SELECT count(*) FROM memberships WHERE board_id = boards.id)
        AS "memberCount"`;

export async function insertBoard(
    transaction: Queryable,
    board: {
        gameId: GameId;
        name: string;
        creatorId: string;
        code: string;
        createdAt: Date;
    }
): Promise<string> {
    const { id } = getOnlyRow(
        await transaction.query<{ id: string }>(
            `INSERT INTO boards (game_id, name, creator_id, code, created_at)
            VALUES ($1, $2, $3, $4, $5)
            RETURNING id`,
            [
                board.gameId,
                board.name,
                board.creatorId,
                board.code,
                board.createdAt,
            ]
        )
    );
    return id;
}

/** The caller holds the board's lock, so the row exists. */
export async function getBoardRow(
    transaction: Queryable,
    boardId: string
): Promise<BoardRow> {
    return getOnlyRow(
        await transaction.query<BoardRow>(
            `SELECT ${BOARD_COLUMNS} FROM boards WHERE id = $1`,
            [boardId]
        )
    );
}

export async function findBoardByCode(
    database: Queryable,
    code: string
): Promise<BoardRow | undefined> {
    const [board] = await database.query<BoardRow>(
        `SELECT ${BOARD_COLUMNS} FROM boards WHERE code = $1`,
        [code]
    );
    return board;
}

export async function updateBoard(
    transaction: Queryable,
    boardId: string,
    changes: { name?: string; code?: string; creatorId?: string }
): Promise<void> {
    await transaction.query(
        `UPDATE boards SET
            name = coalesce($2, name),
            code = coalesce($3, code),
            creator_id = coalesce($4, creator_id)
        WHERE id = $1`,
        [boardId, changes.name, changes.code, changes.creatorId]
    );
}

export async function deleteBoard(
    transaction: Queryable,
    boardId: string
): Promise<void> {
    await transaction.query('DELETE FROM boards WHERE id = $1', [boardId]);
}
