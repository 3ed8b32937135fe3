import { PROFILE_COLORS } from '@daymedal/domain';

import type { Queryable } from '@/database/database';
import type { Member } from '@/features/users/schemas';

export async function listSharedBoardIds(
    database: Queryable,
    userId: string,
    otherUserId: string
): Promise<string[]> {
    const rows = await database.query<{ boardId: string }>(
        `SELECT board_id AS "boardId"
        FROM memberships AS own JOIN memberships AS other USING (board_id)
        WHERE own.user_id = $1 AND other.user_id = $2`,
        [userId, otherUserId]
    );
    return rows.map((row) => row.boardId);
}

export async function listBlockedUserIds(
    database: Queryable,
    userId: string
): Promise<string[]> {
    const rows = await database.query<{ userId: string }>(
        'SELECT blocked_user_id AS "userId" FROM blocks WHERE user_id = $1',
        [userId]
    );
    return rows.map((row) => row.userId);
}

/**
 * Only co-members may see a profile, so anybody else is listed with the name
 * stored at blocking and without an icon.
 */
export function listBlockedMembers(
    database: Queryable,
    userId: string
): Promise<Member[]> {
    return database.query(
        `SELECT blocked_user_id AS "userId",
            coalesce(users.name, blocked_user_name) AS name,
            users.icon_id AS "iconId",
            coalesce(users.icon_color, $2) AS "iconColor",
            users.photo_url AS "photoUrl"
        FROM blocks
        LEFT JOIN users ON users.id = blocked_user_id AND EXISTS (
            SELECT FROM memberships AS own
            JOIN memberships AS other USING (board_id)
            WHERE own.user_id = $1 AND other.user_id = blocked_user_id
        )
        WHERE blocks.user_id = $1
        ORDER BY name, blocked_user_id`,
        [userId, PROFILE_COLORS[0]]
    );
}

/** Inserts nothing if either account is deleted concurrently. */
export async function insertBlock(
    database: Queryable,
    userId: string,
    blockedUserId: string
): Promise<void> {
    await database.query(
        `INSERT INTO blocks (user_id, blocked_user_id, blocked_user_name)
        SELECT blocker.id, blocked.id, blocked.name
        FROM users AS blocker, users AS blocked
        WHERE blocker.id = $1 AND blocked.id = $2
        FOR KEY SHARE
        ON CONFLICT DO NOTHING`,
        [userId, blockedUserId]
    );
}

export async function deleteBlock(
    database: Queryable,
    userId: string,
    blockedUserId: string
): Promise<void> {
    await database.query(
        'DELETE FROM blocks WHERE user_id = $1 AND blocked_user_id = $2',
        [userId, blockedUserId]
    );
}
