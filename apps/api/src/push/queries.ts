import type { Queryable } from '@/database/database';
import type { PushToken } from '@/push/pushGateway';

export type Device = Omit<PushToken, 'sessionId'>;

/** Takes the token from any other session, and replaces this session's own. */
export async function upsertPushToken(
    database: Queryable,
    { token, platform, sessionId }: PushToken
): Promise<void> {
    await database.query(
        `WITH replaced AS (
            DELETE FROM push_tokens WHERE session_id = $3 AND token <> $1
        )
        INSERT INTO push_tokens (token, platform, session_id)
        VALUES ($1, $2, $3)
        ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3`,
        [token, platform, sessionId]
    );
}

export function listDevices(
    database: Queryable,
    userId: string,
    now: Date
): Promise<Device[]> {
    return database.query(
        `SELECT token, platform
        FROM push_tokens JOIN sessions ON sessions.id = push_tokens.session_id
        WHERE sessions.user_id = $1 AND sessions.expires_at > $2`,
        [userId, now]
    );
}

export async function deletePushToken(
    database: Queryable,
    token: string
): Promise<void> {
    await database.query('DELETE FROM push_tokens WHERE token = $1', [token]);
}
