import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { readConfig } from '@/config';
import { dropDatabase, ensureDatabase } from '@/dev/databases';
import { createRecordingMailer } from '@/dev/recordingMailer';
import { createRecordingPushGateway } from '@/dev/recordingPushGateway';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '@/rateLimits';
import { createServer, type Server, type ServerOptions } from '@/server';
import { createClient, signUp } from '@/tests/support/testUser';

/** A Sunday; Wordle's puzzle day is 2031 from Los Angeles to Moscow. */
export const DEFAULT_TIME = '2027-01-10T12:00:00Z';

export const TEST_ENVIRONMENT = {
    DATABASE_URL: 'postgres://localhost/unused',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Daymedal <hello@daymedal.example>',
    PUBLIC_URL: 'https://daymedal.example',
    AUTH_SECRET: 'test-secret-of-at-least-32-characters',
};

const RELAXED_RATE_LIMITS = Object.fromEntries(
    Object.keys(DEFAULT_RATE_LIMITS).map((name) => [
        name,
        { count: 100_000, windowSeconds: 60 },
    ])
) as RateLimits;

interface TestServerOptions extends Partial<Omit<ServerOptions, 'rateLimits'>> {
    rateLimits?: Partial<RateLimits>;
    environment?: Record<string, string>;
}

/** Runs a server with its own database for the enclosing file or block. */
export function setUpTestServer({
    rateLimits,
    environment,
    ...overrides
}: TestServerOptions = {}) {
    const databaseName = `daymedal_test_${randomUUID().slice(0, 8)}`;
    const mailer = createRecordingMailer();
    const pushGateway = createRecordingPushGateway();
    let databaseUrl: string;
    let now = new Date(DEFAULT_TIME);
    let server: Server;
    let url: string;

    beforeAll(async () => {
        databaseUrl = await ensureDatabase(databaseName);
        server = await createServer({
            databaseUrl,
            settings: readConfig({ ...TEST_ENVIRONMENT, ...environment })
                .settings,
            rateLimits: { ...RELAXED_RATE_LIMITS, ...rateLimits },
            clock: { getNow: () => now },
            logger: pino({ level: 'error' }),
            mailer,
            pushGateway,
            ...overrides,
        });
        url = `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`;
    });

    beforeEach(() => {
        now = new Date(DEFAULT_TIME);
    });

    afterAll(async () => {
        await server.close();
        await dropDatabase(databaseName);
    });

    return {
        mailer,
        pushGateway,
        get databaseUrl() {
            return databaseUrl;
        },
        get url() {
            return url;
        },
        get context() {
            return server.context;
        },
        /** A client without a session. */
        get anonymous() {
            return createClient(url);
        },
        setTime(time: string) {
            now = new Date(time);
        },
        /** Resolves when every job has succeeded, retries included. */
        async waitForJobs() {
            await expect
                .poll(() =>
                    server.context.database.query(
                        'SELECT id FROM graphile_worker.jobs'
                    )
                )
                .toEqual([]);
        },
        createUser: (profile?: Parameters<typeof signUp>[2]) =>
            signUp(url, mailer, profile),
    };
}

export type TestServer = ReturnType<typeof setUpTestServer>;
