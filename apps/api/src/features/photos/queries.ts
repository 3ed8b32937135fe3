import type { Queryable } from '@/database/database';

/** A photo replaces the user's icon. */
export async function upsertPhoto(
    transaction: Queryable,
    userId: string,
    photo: { jpeg: Buffer; url: string }
): Promise<void> {
    await transaction.query(
        `INSERT INTO photos (user_id, jpeg) VALUES ($1, $2)
        ON CONFLICT (user_id) DO UPDATE SET jpeg = $2`,
        [userId, photo.jpeg]
    );
    await transaction.query(
        'UPDATE users SET photo_url = $2, icon_id = NULL WHERE id = $1',
        [userId, photo.url]
    );
}

export async function deletePhoto(
    transaction: Queryable,
    userId: string
): Promise<void> {
    await transaction.query('DELETE FROM photos WHERE user_id = $1', [userId]);
    await transaction.query('UPDATE users SET photo_url = NULL WHERE id = $1', [
        userId,
    ]);
}

/** Finds the photo of `userId` if `viewerId` is that user or a co-member. */
export async function findVisiblePhoto(
    database: Queryable,
    userId: string,
    viewerId: string
): Promise<Buffer | undefined> {
    const [photo] = await database.query<{ jpeg: Buffer }>(
        `SELECT jpeg FROM photos
        WHERE user_id = $1 AND (user_id = $2 OR EXISTS (
            SELECT FROM memberships AS owner
            JOIN memberships AS viewer USING (board_id)
            WHERE owner.user_id = $1 AND viewer.user_id = $2
        ))`,
        [userId, viewerId]
    );
    return photo?.jpeg;
}
