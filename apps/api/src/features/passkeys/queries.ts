import type { Queryable } from '@/database/database';
import type { Passkey } from '@/features/passkeys/schemas';

export interface Credential {
    userId: string;
    credentialId: string;
    publicKey: Uint8Array<ArrayBuffer>;
    signatureCount: number;
}

export interface Challenge {
    challengeHash: Buffer;
    /** Null for a sign-in. */
    userId: string | null;
}

const PASSKEY_COLUMNS = `id, created_at AS "createdAt",
    last_used_at AS "lastUsedAt"`;

export async function insertChallenge(
    database: Queryable,
    challenge: Challenge,
    expiresAt: Date
): Promise<void> {
    await database.query(
        `INSERT INTO passkey_challenges (challenge_hash, user_id, expires_at)
        VALUES ($1, $2, $3)`,
        [challenge.challengeHash, challenge.userId, expiresAt]
    );
}

/** Checks and deletes in one statement, so that only one request succeeds. */
export async function deleteChallenge(
    database: Queryable,
    challenge: Challenge,
    now: Date
): Promise<boolean> {
    const rows = await database.query(
        `DELETE FROM passkey_challenges
        WHERE challenge_hash = $1 AND user_id IS NOT DISTINCT FROM $2
            AND expires_at > $3
        RETURNING 1`,
        [challenge.challengeHash, challenge.userId, now]
    );
    return rows.length > 0;
}

export async function deleteExpiredChallenges(
    database: Queryable,
    now: Date
): Promise<void> {
    await database.query(
        'DELETE FROM passkey_challenges WHERE expires_at <= $1',
        [now]
    );
}

/** Returns undefined if the credential is already registered. */
export async function insertPasskey(
    database: Queryable,
    credential: Credential,
    now: Date
): Promise<Passkey | undefined> {
    const [passkey] = await database.query<Passkey>(
        `INSERT INTO passkeys (
            user_id, credential_id, public_key, signature_count, created_at
        )
        VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (credential_id) DO NOTHING
        RETURNING ${PASSKEY_COLUMNS}`,
        [
            credential.userId,
            credential.credentialId,
            credential.publicKey,
            credential.signatureCount,
            now,
        ]
    );
    return passkey;
}

export async function findCredential(
    database: Queryable,
    credentialId: string
): Promise<Credential | undefined> {
    const [credential] = await database.query<Credential>(
        `SELECT user_id AS "userId", credential_id AS "credentialId",
            public_key AS "publicKey", signature_count AS "signatureCount"
        FROM passkeys WHERE credential_id = $1`,
        [credentialId]
    );
    return credential;
}

export function listCredentialIds(
    database: Queryable,
    userId: string
): Promise<{ id: string }[]> {
    return database.query(
        'SELECT credential_id AS id FROM passkeys WHERE user_id = $1',
        [userId]
    );
}

export function listPasskeys(
    database: Queryable,
    userId: string
): Promise<Passkey[]> {
    return database.query(
        `SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE user_id = $1
        ORDER BY created_at, id`,
        [userId]
    );
}

export async function updatePasskeyUsage(
    database: Queryable,
    credentialId: string,
    signatureCount: number,
    now: Date
): Promise<void> {
    await database.query(
        `UPDATE passkeys
        SET signature_count = greatest(signature_count, $2), last_used_at = $3
        WHERE credential_id = $1`,
        [credentialId, signatureCount, now]
    );
}

/** Returns whether the user had a passkey with this id. */
export async function deletePasskey(
    database: Queryable,
    userId: string,
    passkeyId: string
): Promise<boolean> {
    const rows = await database.query(
        'DELETE FROM passkeys WHERE id = $1 AND user_id = $2 RETURNING 1',
        [passkeyId, userId]
    );
    return rows.length > 0;
}
