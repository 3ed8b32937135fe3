import type { Queryable } from '@/database/database';
import type { Channel, ReadPosition } from '@/features/activities/schemas';
import { buildFirstUnreadSequence } from '@/features/activities/unread';

export interface Activity {
    kind: 'create' | 'join' | 'score' | 'message' | 'reaction';
    channel: Channel | null;
    userId: string;
    createdAt: Date;
    scoreId?: string;
    messageId?: string;
    reactionId?: string;
    targetUserId?: string;
}

/**
 * Appends `activity` to each board and returns its sequence number there. The
 * caller holds the boards' locks, so sequence order is commit order.
 */
export function insertActivity(
    transaction: Queryable,
    boardIds: string[],
    activity: Activity
): Promise<{ boardId: string; sequence: number }[]> {
    return transaction.query(
        `WITH board AS (
            UPDATE boards SET activity_sequence = activity_sequence + 1
            WHERE id = ANY($1)
            RETURNING id, activity_sequence
        )
        INSERT INTO activities (
            board_id, sequence, kind, channel, user_id, created_at,
            score_id, message_id, reaction_id, target_user_id
        )
        SELECT id, activity_sequence, $2, $3, $4, $5, $6, $7, $8, $9 FROM board
        RETURNING board_id AS "boardId", sequence`,
        [
            boardIds,
            activity.kind,
            activity.channel,
            activity.userId,
            activity.createdAt,
            activity.scoreId,
            activity.messageId,
            activity.reactionId,
            activity.targetUserId,
        ]
    );
}

const ADVANCE_READ_POSITIONS_SQL = `
    UPDATE memberships AS viewer SET
        scores_read_sequence = greatest(scores_read_sequence, coalesce(
            ${buildFirstUnreadSequence('scores')} - 1, boards.activity_sequence
        )),
        messages_read_sequence = greatest(messages_read_sequence, coalesce(
            ${buildFirstUnreadSequence('messages')} - 1, boards.activity_sequence
        ))
    FROM boards
    WHERE viewer.user_id = $1 AND viewer.board_id = ANY($2)
        AND boards.id = viewer.board_id`;

/**
 * Moves the user's read positions up to the first unread activity. What is
 * unread stays the same, but Home no longer scans the user's own activities
 * and the scores read elsewhere. For several boards, hold the user's lock.
 */
export async function advanceReadPositions(
    transaction: Queryable,
    userId: string,
    boardIds: string[]
): Promise<void> {
    await transaction.query(ADVANCE_READ_POSITIONS_SQL, [userId, boardIds]);
}

/** Also clears the manual unread mark. Returns whether anything changed. */
export async function updateReadPosition(
    database: Queryable,
    boardId: string,
    userId: string,
    { channel, sequence }: ReadPosition
): Promise<boolean> {
    const column = `${channel}_read_sequence`;
    const rows = await database.query(
        `UPDATE memberships
        SET ${column} = greatest(${column}, $3), manual_unread = false
        WHERE board_id = $1 AND user_id = $2
            AND (${column} < $3 OR manual_unread)
        RETURNING 1`,
        [boardId, userId, sequence]
    );
    return rows.length > 0;
}

/**
 * Marks those of `scoreIds` that are on a board of the user, and returns the
 * user's boards that show a newly marked score. SKIP LOCKED passes over a score
 * whose account is being deleted, which would violate the foreign key.
 */
export async function insertReadMarks(
    transaction: Queryable,
    userId: string,
    scoreIds: string[],
    readAt: Date
): Promise<string[]> {
    const rows = await transaction.query<{ boardId: string }>(
        `WITH shown AS (
            SELECT board_scores.score_id, board_scores.board_id
            FROM board_scores JOIN memberships USING (board_id)
            WHERE board_scores.score_id = ANY($2)
                AND board_scores.user_id <> $1
                AND memberships.user_id = $1
        ), inserted AS (
            INSERT INTO read_marks (user_id, score_id, read_at)
            SELECT $1, id, $3 FROM scores
            WHERE id IN (SELECT score_id FROM shown)
            FOR KEY SHARE SKIP LOCKED
            ON CONFLICT DO NOTHING
            RETURNING score_id
        )
        SELECT DISTINCT board_id AS "boardId"
        FROM shown JOIN inserted USING (score_id)`,
        [userId, scoreIds, readAt]
    );
    return rows.map((row) => row.boardId);
}
