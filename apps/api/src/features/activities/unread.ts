import type { Channel } from '@/features/activities/schemas';

/** An SQL array of the users whom the user `$1` has blocked. */
export const BLOCKED_USER_IDS =
    'ARRAY(SELECT blocked_user_id FROM blocks WHERE blocks.user_id = $1)';

/**
 * Builds the SQL expression "sequence number of the first unread activity in
 * `channel`, or null". It reads the aliases `viewer` (a `memberships` row) and
 * `boards`, and the viewer's id as `$1`. `filter` is a further SQL condition
 * on the alias `activities`.
 *
 * The read mark is a scalar subquery because the planner may run an EXISTS by
 * hashing every read mark that the viewer ever wrote.
 */
export function buildFirstUnreadSequence(
    channel: Channel,
    filter = 'true'
): string {
    const isUnseen =
        channel === 'scores'
            ? `CASE WHEN kind = 'score'
                THEN (
                    SELECT true FROM read_marks
                    WHERE read_marks.user_id = $1
                        AND read_marks.score_id = activities.score_id
                ) IS NULL
                ELSE user_id <> ALL(${BLOCKED_USER_IDS})
            END`
            : `NOT ARRAY[user_id, target_user_id] && ${BLOCKED_USER_IDS}`;
    return `(
        SELECT sequence FROM activities
        WHERE viewer.${channel}_read_sequence < boards.activity_sequence
            AND board_id = viewer.board_id
            AND channel = '${channel}'
            AND sequence > viewer.${channel}_read_sequence
            AND user_id <> $1
            AND ${isUnseen}
            AND ${filter}
        ORDER BY sequence LIMIT 1
    )`;
}
