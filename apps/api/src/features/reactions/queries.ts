import type { Reaction, ReactionInput } from '@daymedal/domain';

import type { Queryable } from '@/database/database';

export type ReactionTarget = Omit<ReactionInput, 'emoji'>;

const REACTION_COLUMNS = `id, board_id AS "boardId", user_id AS "userId",
    CASE WHEN score_id IS NULL THEN 'message' ELSE 'score' END AS "targetType",
    coalesce(score_id, message_id) AS "targetId", emoji, sequence`;

/** Returns the values of the columns `score_id` and `message_id`. */
function getTargetIds(target: ReactionTarget): [string | null, string | null] {
    return target.targetType === 'score'
        ? [target.targetId, null]
        : [null, target.targetId];
}

export async function findOwnReaction(
    database: Queryable,
    reactionId: string,
    userId: string
): Promise<Reaction | undefined> {
    const [reaction] = await database.query<Reaction>(
        `SELECT ${REACTION_COLUMNS} FROM reactions
        WHERE id = $1 AND user_id = $2`,
        [reactionId, userId]
    );
    return reaction;
}

export async function findReactionToTarget(
    database: Queryable,
    target: ReactionTarget,
    userId: string
): Promise<Reaction | undefined> {
    // Each branch is one probe of a unique index; an OR would not be.
    const [reaction] = await database.query<Reaction>(
        `SELECT ${REACTION_COLUMNS} FROM reactions
        WHERE score_id = $3 AND board_id = $1 AND user_id = $2
        UNION ALL
        SELECT ${REACTION_COLUMNS} FROM reactions
        WHERE message_id = $4 AND user_id = $2`,
        [target.boardId, userId, ...getTargetIds(target)]
    );
    return reaction;
}

/** Returns undefined unless the score counts on the board. */
export async function findScoreAuthorId(
    database: Queryable,
    boardId: string,
    scoreId: string
): Promise<string | undefined> {
    const [score] = await database.query<{ userId: string }>(
        `SELECT user_id AS "userId" FROM board_scores
        WHERE score_id = $2 AND board_id = $1`,
        [boardId, scoreId]
    );
    return score?.userId;
}

export async function insertReaction(
    transaction: Queryable,
    reaction: Reaction,
    createdAt: Date
): Promise<void> {
    await transaction.query(
        `INSERT INTO reactions (
            id, board_id, user_id, sequence, emoji, created_at,
            score_id, message_id
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
        [
            reaction.id,
            reaction.boardId,
            reaction.userId,
            reaction.sequence,
            reaction.emoji,
            createdAt,
            ...getTargetIds(reaction),
        ]
    );
}

/** Also deletes the reaction's activity. Returns whether it existed. */
export async function deleteReaction(
    transaction: Queryable,
    reactionId: string
): Promise<boolean> {
    const rows = await transaction.query(
        'DELETE FROM reactions WHERE id = $1 RETURNING 1',
        [reactionId]
    );
    return rows.length > 0;
}
