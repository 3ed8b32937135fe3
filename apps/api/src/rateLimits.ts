import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError, type ErrorCode } from '@/errors';
import { hashWithSecret } from '@/hashing';

export interface RateLimit {
    count: number;
    windowSeconds: number;
}

export const DEFAULT_RATE_LIMITS = {
    signInCodesPerEmail: { count: 5, windowSeconds: 3600 },
    signInCodesPerIp: { count: 100, windowSeconds: 3600 },
    passkeyChallengesPerIp: { count: 100, windowSeconds: 600 },
    failedInviteLookupsPerIp: { count: 30, windowSeconds: 600 },
    messagesPerUser: { count: 60, windowSeconds: 60 },
    reportsPerUser: { count: 10, windowSeconds: 3600 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export type RateLimits = Record<RateLimitName, RateLimit>;

export interface RateLimiters {
    /** Counts one use for `subject`; throws `errorCode` past the limit. */
    consume(
        name: RateLimitName,
        subject: string,
        errorCode: ErrorCode
    ): Promise<void>;
    /** Throws `errorCode` if `subject` has no use left; counts nothing. */
    check(
        name: RateLimitName,
        subject: string,
        errorCode: ErrorCode
    ): Promise<void>;
    /** Takes back one use that turned out not to count. */
    refund(name: RateLimitName, subject: string): Promise<void>;
    deleteExpired(): Promise<void>;
}

export function createRateLimiters(
    pool: pg.Pool,
    rateLimits: RateLimits,
    secret: string
): RateLimiters {
    function createLimiter(name: RateLimitName): RateLimiterPostgres {
        return new RateLimiterPostgres({
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
            clearExpiredByTimeout: false,
            keyPrefix: name,
            points: rateLimits[name].count,
            duration: rateLimits[name].windowSeconds,
        });
    }

    function getKey(subject: string): string {
        return hashWithSecret(secret, subject).toString('base64url');
    }

    return {
        async consume(name, subject, errorCode) {
            try {
                await createLimiter(name).consume(getKey(subject));
            } catch (error) {
                throw error instanceof RateLimiterRes
                    ? new ApiError(errorCode)
                    : error;
            }
        },
        async check(name, subject, errorCode) {
            const usage = await createLimiter(name).get(getKey(subject));
            if (usage?.remainingPoints === 0) {
                throw new ApiError(errorCode);
            }
        },
        async refund(name, subject) {
            await createLimiter(name).reward(getKey(subject));
        },
        async deleteExpired() {
            // The library writes `expire` from the system clock.
            await pool.query('DELETE FROM rate_limits WHERE expire < $1', [
                Date.now(),
            ]);
        },
    };
}
