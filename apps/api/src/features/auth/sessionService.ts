import { createHash, randomBytes } from 'node:crypto';

import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import {
    deleteSession,
    findSession,
    insertSession,
    updateSessionExpiry,
} from '@/features/auth/queries';
import type { Session } from '@/features/auth/schemas';
import { updateUserTimeZone } from '@/features/users/queries';
import type { User } from '@/features/users/schemas';
import { isTimeZone } from '@/timeZones';

const DAY_MS = 86_400_000;
/** A session ends after this long without a request. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

function hashToken(token: string): Buffer {
    return createHash('sha256').update(token).digest();
}

function getExpiry(now: Date): Date {
    return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

export async function startSession(
    context: ServiceContext,
    user: User
): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    await insertSession(context.database, {
        userId: user.id,
        tokenHash: hashToken(token),
        expiresAt: getExpiry(context.clock.getNow()),
    });
    return { token, user };
}

/**
 * Resolves `token` to its caller and remembers `timeZone`. A zone that this
 * server does not know is ignored, so that it cannot lock a phone out.
 */
export async function authenticateSession(
    context: ServiceContext,
    token: string,
    timeZone?: string
): Promise<Caller> {
    const { database } = context;
    const now = context.clock.getNow();
    const session = await findSession(database, hashToken(token), now);
    if (!session) {
        throw new ApiError('sessionRequired');
    }
    const { expiresAt, ...caller } = session;
    const renewedExpiry = getExpiry(now);
    if (renewedExpiry.getTime() - Date.parse(expiresAt) > DAY_MS) {
        await updateSessionExpiry(database, caller.sessionId, renewedExpiry);
    }
    if (timeZone && timeZone !== caller.timeZone && isTimeZone(timeZone)) {
        await updateUserTimeZone(database, caller.userId, timeZone);
        return { ...caller, timeZone };
    }
    return caller;
}

export async function endSession(
    context: ServiceContext,
    caller: Caller
): Promise<void> {
    await deleteSession(context.database, caller.sessionId);
    context.realtime.disconnectSession(caller.sessionId);
}
