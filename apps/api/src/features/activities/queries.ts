import type { Queryable } from '@/database/database';

export type Channel = 'scores' | 'messages';

export interface Activity {
    kind: 'join' | 'score' | 'message' | 'reaction';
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
