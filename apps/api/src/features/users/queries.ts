import { PROFILE_COLORS } from '@daymedal/domain';

import { getOnlyRow, type Queryable } from '@/database/database';
import type { User, UserChanges } from '@/features/users/schemas';

const PROFILE_COLUMNS = `users.name, users.icon_id AS "iconId",
    users.icon_color AS "iconColor", users.photo_url AS "photoUrl"`;

/** Selects a `Member` from the table `users`. */
export const MEMBER_COLUMNS = `users.id AS "userId", ${PROFILE_COLUMNS}`;

const USER_COLUMNS = `users.id, users.email, ${PROFILE_COLUMNS},
    users.notifications_on AS "notificationsOn",
    users.created_at AS "createdAt"`;

export async function upsertUser(
    database: Queryable,
    email: string,
    now: Date
): Promise<User> {
    return getOnlyRow(
        await database.query<User>(
            `INSERT INTO users (email, icon_color, created_at)
            VALUES ($1, $2, $3)
            ON CONFLICT (email) DO UPDATE SET name = users.name
            RETURNING ${USER_COLUMNS}`,
            [email, PROFILE_COLORS[0], now]
        )
    );
}

export async function findUser(
    database: Queryable,
    userId: string
): Promise<User | undefined> {
    const [user] = await database.query<User>(
        `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
        [userId]
    );
    return user;
}

/** Returns whether the user still exists. See `lockUser` for the lock order. */
export async function lockUserRow(
    transaction: Queryable,
    userId: string
): Promise<boolean> {
    const rows = await transaction.query(
        'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE',
        [userId]
    );
    return rows.length > 0;
}

export async function updateUser(
    database: Queryable,
    userId: string,
    changes: UserChanges
): Promise<void> {
    await database.query(
        `UPDATE users SET
            name = coalesce($2, name),
            icon_id = coalesce($3, icon_id),
            icon_color = coalesce($4, icon_color),
            notifications_on = coalesce($5, notifications_on)
        WHERE id = $1`,
        [
            userId,
            changes.name,
            changes.iconId,
            changes.iconColor,
            changes.notificationsOn,
        ]
    );
}

export async function updateUserTimeZone(
    database: Queryable,
    userId: string,
    timeZone: string
): Promise<void> {
    await database.query('UPDATE users SET time_zone = $2 WHERE id = $1', [
        userId,
        timeZone,
    ]);
}

export async function findUserId(
    database: Queryable,
    emailOrId: string
): Promise<string | undefined> {
    const [user] = await database.query<{ id: string }>(
        'SELECT id FROM users WHERE $1 IN (email, id::text)',
        [emailOrId]
    );
    return user?.id;
}

/** Lists each of the user's boards with all of its members. */
export function listUserBoards(
    database: Queryable,
    userId: string
): Promise<{ boardId: string; memberIds: string[] }[]> {
    return database.query(
        `SELECT board_id AS "boardId", array_agg(members.user_id) AS "memberIds"
        FROM memberships JOIN memberships AS members USING (board_id)
        WHERE memberships.user_id = $1
        GROUP BY board_id`,
        [userId]
    );
}

export async function lockUserBoards(
    transaction: Queryable,
    userId: string
): Promise<void> {
    await transaction.query(
        `SELECT FROM boards
        WHERE id IN (SELECT board_id FROM memberships WHERE user_id = $1)
        ORDER BY id FOR NO KEY UPDATE`,
        [userId]
    );
}

/** Every row that references the user cascades. Returns the user's address. */
export async function deleteUser(
    transaction: Queryable,
    userId: string
): Promise<string> {
    const rows = await transaction.query<{ email: string }>(
        'DELETE FROM users WHERE id = $1 RETURNING email',
        [userId]
    );
    return getOnlyRow(rows).email;
}
