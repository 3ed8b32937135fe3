import type { Message, MessageContent } from '@daymedal/domain';

import type { Queryable } from '@/database/database';
import type { Membership } from '@/features/memberships/queries';
import { buildHiddenCondition } from '@/features/messages/visibility';

/** Selects an unredacted `Message`, except `isHidden`, from `messages`. */
const MESSAGE_COLUMNS = `messages.id, messages.board_id AS "boardId",
    messages.user_id AS "userId", messages.sequence,
    messages.puzzle_day AS "puzzleDay", messages.text,
    messages.created_at AS "createdAt", messages.edited_at AS "editedAt",
    to_json(ARRAY(
        SELECT json_build_object(
            'userId', user_id, 'start', start, 'length', length
        )
        FROM mentions WHERE message_id = messages.id ORDER BY start
    )) AS mentions,
    to_json(ARRAY(
        SELECT json_build_object(
            'id', id, 'boardId', board_id, 'userId', user_id,
            'targetType', 'message', 'targetId', message_id,
            'emoji', emoji, 'sequence', sequence
        )
        FROM reactions WHERE message_id = messages.id ORDER BY sequence
    )) AS reactions`;

/** Returns the message as its author may read it. */
export async function findMessage(
    database: Queryable,
    messageId: string
): Promise<Message | undefined> {
    const [message] = await database.query<Message>(
        `SELECT ${MESSAGE_COLUMNS}, false AS "isHidden"
        FROM messages WHERE id = $1`,
        [messageId]
    );
    return message;
}

export const MESSAGE_PAGE_SIZE = 30;

export interface MessageRange {
    viewer: Membership;
    viewerDay: number;
    beforeSequence: number;
}

const LIST_MESSAGES_SQL = `
    SELECT ${MESSAGE_COLUMNS},
        ${buildHiddenCondition({
            message: 'messages',
            viewer: 'viewer',
            gameId: '$3',
            viewerDay: '$4',
        })} AS "isHidden",
        blocked.user_ids AS "blockedUserIds"
    FROM memberships AS viewer, (
        SELECT coalesce(array_agg(blocked_user_id), '{}') AS user_ids
        FROM blocks WHERE user_id = $2
    ) AS blocked, LATERAL (
        SELECT * FROM messages
        WHERE board_id = $1 AND sequence < $5
            AND user_id <> ALL(blocked.user_ids)
        ORDER BY sequence DESC LIMIT ${MESSAGE_PAGE_SIZE + 1}
    ) AS messages
    WHERE viewer.board_id = $1 AND viewer.user_id = $2
    ORDER BY messages.sequence DESC`;

/**
 * Lists unredacted messages, newest first, without those of blocked users. A
 * row past MESSAGE_PAGE_SIZE shows that another page follows.
 */
export function listMessages(
    database: Queryable,
    { viewer, viewerDay, beforeSequence }: MessageRange
): Promise<(Message & { blockedUserIds: string[] })[]> {
    return database.query(LIST_MESSAGES_SQL, [
        viewer.boardId,
        viewer.userId,
        viewer.gameId,
        viewerDay,
        beforeSequence,
    ]);
}

/** Returns undefined if a message with this id exists or was deleted. */
export async function insertMessage(
    transaction: Queryable,
    message: Pick<
        Message,
        'id' | 'boardId' | 'userId' | 'sequence' | 'puzzleDay' | 'text'
    > & { createdAt: Date }
): Promise<Message | undefined> {
    const [insertedMessage] = await transaction.query<Message>(
        `INSERT INTO messages (
            id, board_id, user_id, sequence, puzzle_day, text, created_at
        )
        SELECT $1, $2, $3, $4, $5, $6, $7
        WHERE NOT EXISTS (SELECT FROM deleted_messages WHERE id = $1)
        ON CONFLICT (id) DO NOTHING
        RETURNING ${MESSAGE_COLUMNS}, false AS "isHidden"`,
        [
            message.id,
            message.boardId,
            message.userId,
            message.sequence,
            message.puzzleDay,
            message.text,
            message.createdAt,
        ]
    );
    return insertedMessage;
}

export async function updateMessage(
    transaction: Queryable,
    changes: { id: string; text: string; puzzleDay: number; editedAt: Date }
): Promise<void> {
    await transaction.query(
        `UPDATE messages SET text = $2, puzzle_day = $3, edited_at = $4
        WHERE id = $1`,
        [changes.id, changes.text, changes.puzzleDay, changes.editedAt]
    );
}

export async function deleteMessage(
    transaction: Queryable,
    messageId: string
): Promise<void> {
    await transaction.query(
        `WITH deleted AS (DELETE FROM messages WHERE id = $1 RETURNING *)
        INSERT INTO deleted_messages (id, board_id, user_id)
        SELECT id, board_id, user_id FROM deleted`,
        [messageId]
    );
}

/**
 * Stores and returns the mentions of current members. The others are dropped,
 * since a member can leave while a message waits in a phone's queue.
 */
export async function insertMentions(
    transaction: Queryable,
    boardId: string,
    { id, mentions }: MessageContent
): Promise<Message['mentions']> {
    if (mentions.length === 0) {
        return [];
    }
    return transaction.query(
        `INSERT INTO mentions (message_id, user_id, start, length)
        SELECT $1, user_id, start, length
        FROM json_to_recordset($3)
            AS mention ("userId" uuid, start integer, length integer)
        JOIN memberships ON board_id = $2 AND user_id = "userId"
        ORDER BY start
        RETURNING user_id AS "userId", start, length`,
        [id, boardId, JSON.stringify(mentions)]
    );
}

export async function deleteMentions(
    transaction: Queryable,
    messageId: string
): Promise<void> {
    await transaction.query('DELETE FROM mentions WHERE message_id = $1', [
        messageId,
    ]);
}

export async function insertPeek(
    transaction: Queryable,
    { boardId, userId }: Membership,
    puzzleDay: number
): Promise<void> {
    await transaction.query(
        `INSERT INTO peeks (board_id, user_id, puzzle_day) VALUES ($1, $2, $3)
        ON CONFLICT DO NOTHING`,
        [boardId, userId, puzzleDay]
    );
}
