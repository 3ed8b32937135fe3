import type { GameId, Message } from '@daymedal/domain';

import type { Queryable } from '@/database/database';
import { buildHiddenCondition } from '@/features/messages/visibility';
import { getCurrentPuzzle } from '@/timeZones';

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
    // A join with users would be planned as a scan of that whole table.
    return database.query(
        `SELECT user_id AS "userId",
            (SELECT time_zone FROM users WHERE id = user_id) AS "timeZone",
            array_remove(array_agg(blocked_user_id), NULL) AS "blockedUserIds"
        FROM memberships LEFT JOIN blocks USING (user_id)
        WHERE board_id = $1
        GROUP BY user_id
        HAVING bool_and(blocked_user_id IS DISTINCT FROM $2)`,
        [boardId, authorId]
    );
}

const LIST_READERS_SQL = `
    SELECT viewer.user_id AS "userId"
    FROM messages, memberships AS viewer
    WHERE messages.id = $1 AND viewer.board_id = $2
        AND NOT ${buildHiddenCondition({
            message: 'messages',
            viewer: 'viewer',
            gameId: '$3',
            viewerDay: '($4::jsonb ->> viewer.user_id::text)::integer',
        })}`;

/**
 * Returns the ids of the members who may read the message. A concurrent
 * deletion or removal therefore hides the text instead of revealing it.
 */
export async function listReaderIds(
    database: Queryable,
    message: Pick<Message, 'id' | 'boardId'> & { gameId: GameId },
    viewers: Pick<Recipient, 'userId' | 'timeZone'>[],
    now: Date
): Promise<Set<string>> {
    const puzzleDayByUserId = Object.fromEntries(
        viewers.map(({ userId, timeZone }) => [
            userId,
            getCurrentPuzzle(message.gameId, timeZone, now).puzzleDay,
        ])
    );
    const rows = await database.query<{ userId: string }>(LIST_READERS_SQL, [
        message.id,
        message.boardId,
        message.gameId,
        puzzleDayByUserId,
    ]);
    return new Set(rows.map((row) => row.userId));
}
