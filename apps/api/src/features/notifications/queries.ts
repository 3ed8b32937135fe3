import type { GameId } from '@daymedal/domain';

import type { Queryable } from '@/database/database';

interface Recipient {
    userId: string;
    timeZone: string;
    boardId: string;
    boardName: string;
    gameId: GameId;
    actorName: string;
}

export interface ScoreRecipient extends Recipient {
    puzzleDay: number;
    value: number;
    solved: boolean;
}

export interface MessageRecipient extends Recipient {
    text: string;
    isMentioned: boolean;
}

export interface ReactionRecipient extends Recipient {
    emoji: string;
    /** The day of the score that is the target; null if a message is. */
    puzzleDay: number | null;
}

const RECIPIENT_COLUMNS = `recipient.id AS "userId",
    recipient.time_zone AS "timeZone", boards.id AS "boardId",
    boards.name AS "boardName", boards.game_id AS "gameId",
    actor.name AS "actorName"`;

/**
 * Joins a row `source`, which has `board_id` and `user_id`, to the members who
 * accept a push about the id in $1 and have not had one.
 */
const RECIPIENT_JOINS = `JOIN boards ON boards.id = source.board_id
    JOIN users AS actor ON actor.id = source.user_id
    JOIN memberships ON memberships.board_id = boards.id
        AND memberships.user_id <> actor.id
        AND NOT memberships.muted
    JOIN users AS recipient ON recipient.id = memberships.user_id
        AND recipient.notifications_on
        AND NOT EXISTS (
            SELECT FROM blocks
            WHERE user_id = recipient.id AND blocked_user_id = actor.id
        )
        AND recipient.id <> ALL(ARRAY(
            SELECT user_id FROM push_deliveries WHERE source_id = $1
        ))`;

/** Lists each user once, with the unmuted board that they joined first. */
export function listScoreRecipients(
    database: Queryable,
    scoreId: string
): Promise<ScoreRecipient[]> {
    return database.query(
        `SELECT DISTINCT ON (recipient.id) ${RECIPIENT_COLUMNS},
            scores.puzzle_day AS "puzzleDay", scores.value, scores.solved
        FROM board_scores AS source
        JOIN scores ON scores.id = source.score_id
        ${RECIPIENT_JOINS}
        WHERE source.score_id = $1
        ORDER BY recipient.id, memberships.join_order`,
        [scoreId]
    );
}

export function listMessageRecipients(
    database: Queryable,
    messageId: string
): Promise<MessageRecipient[]> {
    return database.query(
        `SELECT ${RECIPIENT_COLUMNS}, source.text,
            EXISTS (
                SELECT FROM mentions
                WHERE message_id = source.id AND user_id = recipient.id
            ) AS "isMentioned"
        FROM messages AS source
        ${RECIPIENT_JOINS}
        WHERE source.id = $1`,
        [messageId]
    );
}

export function listReactionRecipients(
    database: Queryable,
    reactionId: string
): Promise<ReactionRecipient[]> {
    return database.query(
        `SELECT ${RECIPIENT_COLUMNS}, source.emoji,
            scores.puzzle_day AS "puzzleDay"
        FROM reactions AS source
        LEFT JOIN scores ON scores.id = source.score_id
        LEFT JOIN messages ON messages.id = source.message_id
        ${RECIPIENT_JOINS}
        WHERE source.id = $1
            AND recipient.id = coalesce(scores.user_id, messages.user_id)`,
        [reactionId]
    );
}

/** Skips users who deleted their account while the push was being sent. */
export async function insertPushDeliveries(
    database: Queryable,
    sourceId: string,
    userIds: string[],
    now: Date
): Promise<void> {
    await database.query(
        `INSERT INTO push_deliveries (source_id, user_id, sent_at)
        SELECT $1, id, $3 FROM users WHERE id = ANY($2) FOR KEY SHARE
        ON CONFLICT DO NOTHING`,
        [sourceId, userIds, now]
    );
}

export async function deleteExpiredPushDeliveries(
    database: Queryable,
    now: Date
): Promise<void> {
    await database.query(
        `DELETE FROM push_deliveries
        WHERE sent_at < $1::timestamptz - interval '1 day'`,
        [now]
    );
}

/** Deletes the jobs about a user's scores, messages and reactions. */
export async function deleteNotificationJobs(
    transaction: Queryable,
    userId: string
): Promise<void> {
    await transaction.query(
        `SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
        WHERE key IN (
            SELECT id::text FROM scores WHERE user_id = $1
            UNION ALL SELECT id::text FROM messages WHERE user_id = $1
            UNION ALL SELECT id::text FROM reactions WHERE user_id = $1
        )`,
        [userId]
    );
}
