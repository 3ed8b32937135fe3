import type { GameId } from '@daymedal/domain';

import type { Queryable } from '@/database/database';
import { buildHiddenCondition } from '@/features/messages/visibility';

export interface Recipient {
    userId: string;
    timeZone: string;
    blockedUserIds: string[];
}

/** Lists the members of the board who have not blocked `authorId`. */
export function listRecipients(
    database: Queryable,
    boardId: string,
    authorId: string
): Promise<Recipient[]> {
    return database.query(
        `SELECT users.id AS "userId", users.time_zone AS "timeZone",
            blocked.user_ids AS "blockedUserIds"
        FROM memberships JOIN users ON users.id = memberships.user_id,
        LATERAL (
            SELECT coalesce(array_agg(blocked_user_id), '{}') AS user_ids
            FROM blocks WHERE blocks.user_id = users.id
        ) AS blocked
        WHERE memberships.board_id = $1 AND $2 <> ALL(blocked.user_ids)`,
        [boardId, authorId]
    );
}

const LIST_HIDDEN_VIEWERS_SQL = `
    SELECT viewer.user_id AS "userId"
    FROM messages JOIN memberships AS viewer USING (board_id)
    WHERE messages.id = $1 AND ${buildHiddenCondition({
        message: 'messages',
        viewer: 'viewer',
        gameId: '$2',
        viewerDay: '($3::jsonb ->> viewer.user_id::text)::integer',
    })}`;

/** Returns the ids of the members from whom the message is hidden. */
export async function listHiddenViewerIds(
    database: Queryable,
    messageId: string,
    gameId: GameId,
    puzzleDayByUserId: Record<string, number>
): Promise<Set<string>> {
    const rows = await database.query<{ userId: string }>(
        LIST_HIDDEN_VIEWERS_SQL,
        [messageId, gameId, puzzleDayByUserId]
    );
    return new Set(rows.map((row) => row.userId));
}
