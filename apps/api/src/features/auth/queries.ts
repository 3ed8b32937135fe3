import type { Caller } from '@/context';
import type { Queryable } from '@/database/database';

export interface SignInCodeHashes {
    emailHash: Buffer;
    codeHash: Buffer;
}

export async function upsertSignInCode(
    database: Queryable,
    hashes: SignInCodeHashes,
    expiresAt: Date
): Promise<void> {
    await database.query(
        `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
        VALUES ($1, $2, $3)
        ON CONFLICT (email_hash) DO UPDATE
        SET code_hash = $2, expires_at = $3, attempt_count = 0`,
        [hashes.emailHash, hashes.codeHash, expiresAt]
    );
}

/** Counts and checks in one statement, so that concurrent attempts count. */
export async function countSignInAttempt(
    database: Queryable,
    emailHash: Buffer,
    maxAttemptCount: number,
    now: Date
): Promise<boolean> {
    const rows = await database.query(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
        WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > $3
        RETURNING 1`,
        [emailHash, maxAttemptCount, now]
    );
    return rows.length > 0;
}

/** Returns whether a code with these hashes existed. */
export async function deleteSignInCode(
    database: Queryable,
    hashes: SignInCodeHashes
): Promise<boolean> {
    const rows = await database.query(
        `DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2
        RETURNING 1`,
        [hashes.emailHash, hashes.codeHash]
    );
    return rows.length > 0;
}

export async function insertSession(
    database: Queryable,
    session: { userId: string; tokenHash: Buffer; expiresAt: Date }
): Promise<void> {
    await database.query(
        `INSERT INTO sessions (user_id, token_hash, expires_at)
        VALUES ($1, $2, $3)`,
        [session.userId, session.tokenHash, session.expiresAt]
    );
}

export async function findSession(
    database: Queryable,
    tokenHash: Buffer,
    now: Date
): Promise<(Caller & { expiresAt: string }) | undefined> {
    const [session] = await database.query<Caller & { expiresAt: string }>(
        `SELECT sessions.id AS "sessionId", sessions.user_id AS "userId",
            sessions.expires_at AS "expiresAt", users.time_zone AS "timeZone"
        FROM sessions JOIN users ON users.id = sessions.user_id
        WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
        [tokenHash, now]
    );
    return session;
}

export async function updateSessionExpiry(
    database: Queryable,
    sessionId: string,
    expiresAt: Date
): Promise<void> {
    await database.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
        sessionId,
        expiresAt,
    ]);
}

export async function deleteSession(
    database: Queryable,
    sessionId: string
): Promise<void> {
    await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSignInCodeByEmail(
    database: Queryable,
    emailHash: Buffer
): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [
        emailHash,
    ]);
}

export async function deleteExpiredCredentials(
    database: Queryable,
    now: Date
): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [
        now,
    ]);
    await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
