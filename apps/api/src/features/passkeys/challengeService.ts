import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import type { ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { deleteChallenge, insertChallenge } from '@/features/passkeys/queries';
import { hashWithSecret } from '@/hashing';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

function readChallenge(clientDataJson: string): string {
    try {
        return z.string().parse(decodeClientDataJSON(clientDataJson).challenge);
    } catch {
        throw new ApiError('passkeyInvalid');
    }
}

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
export async function issueChallenge(
    context: ServiceContext,
    userId: string | null,
    ipAddress: string
): Promise<Uint8Array<ArrayBuffer>> {
    await context.rateLimiters.consume(
        'passkeyChallengesPerIp',
        ipAddress,
        'tooManyPasskeyAttempts'
    );
    const challenge = randomBytes(32);
    const challengeHash = hashWithSecret(
        context.settings.authSecret,
        challenge.toString('base64url')
    );
    await insertChallenge(
        context.database,
        { challengeHash, userId },
        new Date(context.clock.getNow().getTime() + CHALLENGE_LIFETIME_MS)
    );
    return challenge;
}

/**
 * Deletes and returns the challenge in `clientDataJson`. Synced passkeys keep
 * their counter at 0, so nothing else stops a replayed response.
 */
export async function consumeChallenge(
    context: ServiceContext,
    userId: string | null,
    clientDataJson: string
): Promise<string> {
    const challenge = readChallenge(clientDataJson);
    const challengeHash = hashWithSecret(
        context.settings.authSecret,
        challenge
    );
    const wasIssued = await deleteChallenge(
        context.database,
        { challengeHash, userId },
        context.clock.getNow()
    );
    if (!wasIssued) {
        throw new ApiError('passkeyInvalid');
    }
    return challenge;
}
