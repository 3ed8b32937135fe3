import type { GameId } from '@daymedal/domain';

import type { Queryable } from '@/database/database';
import type { PuzzleResult } from '@/features/scores/puzzleResult';
import type { Placement, Score } from '@/features/scores/schemas';

const SCORE_COLUMNS = `id, user_id AS "userId", game_id AS "gameId",
    puzzle_day AS "puzzleDay", value, solved, raw_text AS "rawText",
    posted_at AS "postedAt", is_late AS "isLate"`;

const INSERT_BOARD_SCORES = `INSERT INTO board_scores (
        board_id, puzzle_day, user_id, score_id, value, solved, sort_key
    )
    SELECT memberships.board_id, scores.puzzle_day, scores.user_id, scores.id,
        scores.value, scores.solved, scores.sort_key
    FROM scores JOIN memberships USING (user_id)`;

export interface BoardPlacement extends Placement {
    memberIds: string[];
}

/** Returns undefined if the id, or the user's game and day, has a score. */
export async function insertScore(
    transaction: Queryable,
    score: PuzzleResult & { id: string; userId: string; postedAt: Date }
): Promise<Score | undefined> {
    const [insertedScore] = await transaction.query<Score>(
        `INSERT INTO scores (
            id, user_id, game_id, puzzle_day, value, solved, sort_key,
            raw_text, is_late, posted_at
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
        ON CONFLICT DO NOTHING
        RETURNING ${SCORE_COLUMNS}`,
        [
            score.id,
            score.userId,
            score.gameId,
            score.puzzleDay,
            score.value,
            score.solved,
            score.sortKey,
            score.rawText,
            score.isLate,
            score.postedAt,
        ]
    );
    return insertedScore;
}

export async function findScore(
    database: Queryable,
    scoreId: string
): Promise<Score | undefined> {
    const [score] = await database.query<Score>(
        `SELECT ${SCORE_COLUMNS} FROM scores WHERE id = $1`,
        [scoreId]
    );
    return score;
}

/** Locks the user's boards of one game in id order and returns their ids. */
export async function lockGameBoards(
    transaction: Queryable,
    userId: string,
    gameId: GameId
): Promise<string[]> {
    const boards = await transaction.query<{ id: string }>(
        `SELECT id FROM boards
        WHERE id = ANY(ARRAY(SELECT board_id FROM memberships WHERE user_id = $1))
            AND game_id = $2
        ORDER BY id
        FOR NO KEY UPDATE`,
        [userId, gameId]
    );
    return boards.map((board) => board.id);
}

/**
 * Returns the ids of the boards that received the score: the user can have been
 * removed from one of `boardIds` while waiting for its lock.
 */
export async function addScoreToBoards(
    transaction: Queryable,
    scoreId: string,
    boardIds: string[]
): Promise<string[]> {
    const rows = await transaction.query<{ boardId: string }>(
        `${INSERT_BOARD_SCORES}
        WHERE scores.id = $1 AND memberships.board_id = ANY($2)
        RETURNING board_id AS "boardId"`,
        [scoreId, boardIds]
    );
    return rows.map((row) => row.boardId);
}

/** The caller holds both locks and has inserted the membership. */
export async function addCurrentScoresToBoard(
    transaction: Queryable,
    member: {
        boardId: string;
        userId: string;
        gameId: GameId;
        fromPuzzleDay: number;
    }
): Promise<void> {
    await transaction.query(
        `${INSERT_BOARD_SCORES}
        WHERE memberships.board_id = $1 AND scores.user_id = $2
            AND scores.game_id = $3 AND scores.puzzle_day >= $4`,
        [member.boardId, member.userId, member.gameId, member.fromPuzzleDay]
    );
}

/** Lists the score's current rank on each board, by board name. */
export function listPlacements(
    database: Queryable,
    scoreId: string
): Promise<BoardPlacement[]> {
    return database.query(
        `SELECT boards.id AS "boardId", boards.name AS "boardName",
            ranked.rank, ranked.medal, ranked.player_count AS "playerCount",
            to_json(ARRAY(
                SELECT user_id FROM memberships WHERE board_id = boards.id
            )) AS "memberIds"
        FROM board_scores
        JOIN boards ON boards.id = board_scores.board_id
        JOIN LATERAL (
            SELECT score_id, rank, medal, count(*) OVER () AS player_count
            FROM rank_scores(board_scores.board_id, board_scores.puzzle_day)
        ) AS ranked USING (score_id)
        WHERE score_id = $1
        ORDER BY boards.name, boards.id`,
        [scoreId]
    );
}
