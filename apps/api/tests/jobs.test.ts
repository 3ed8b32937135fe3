import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectClient } from '@/database/connect';
import { insertJob } from '@/jobs/queries';
import { createBoard, postWordle } from '@/tests/support/boards';
import { setUpTestServer } from '@/tests/support/testServer';
import { createEmail, type TestUser } from '@/tests/support/testUser';

describe('the hourly clean-up', () => {
    const server = setUpTestServer();

    async function createExpiringRows() {
        await server.createUser();
        await server.anonymous
            .post('/auth/code')
            .send({ email: createEmail() })
            .expect(204);
        await server.anonymous
            .post('/auth/passkey/sign-in-options')
            .expect(200);
    }

    it('deletes expired codes, challenges, sessions and rate limits only', async () => {
        const { database } = server.context;
        await createExpiringRows();
        await database.query('UPDATE rate_limits SET expire = 0');
        server.setTime('2028-01-10T12:00:00Z');
        await createExpiringRows();

        await insertJob(database, {
            taskName: 'deleteExpiredRows',
            payload: {},
            maxAttemptCount: 1,
        });

        await server.waitForJobs();
        expect(
            await database.query(
                `SELECT (SELECT count(*) FROM sign_in_codes) AS codes,
                    (SELECT count(*) FROM passkey_challenges) AS challenges,
                    (SELECT count(*) FROM sessions) AS sessions,
                    (SELECT count(*) FROM rate_limits) AS limits`
            )
        ).toEqual([{ codes: 1, challenges: 1, sessions: 1, limits: 4 }]);
    });
});

describe('the worker', () => {
    const server = setUpTestServer();

    /** Starts a job whose send lasts until it is resolved or rejected. */
    async function startPendingJob(user: TestUser, puzzleDay: number) {
        const send = new Promise<{
            resolve(): void;
            reject(error: Error): void;
        }>((onSend) => {
            vi.spyOn(server.pushGateway, 'send').mockImplementationOnce(
                () =>
                    new Promise((resolve, reject) =>
                        onSend({ resolve, reject })
                    )
            );
        });
        const score = await postWordle(user, 3, puzzleDay);
        return { ...(await send), key: score.id };
    }

    /** Resolves to a function that ends the connection waiting for the lock. */
    async function lockTable(tableName: string) {
        const client = await connectClient(server.databaseUrl);
        onTestFinished(() => client.end());
        await client.query(
            `BEGIN; LOCK graphile_worker.${tableName} IN SHARE MODE`
        );
        return async function dropWaitingConnection(queryPattern: string) {
            await expect
                .poll(() =>
                    server.context.database.query(
                        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                        WHERE datname = current_database()
                            AND wait_event_type = 'Lock' AND query ILIKE $1`,
                        [queryPattern]
                    )
                )
                .toHaveLength(1);
            await client.query('ROLLBACK');
        };
    }

    async function dropConnectionOnCompletion(job: { resolve(): void }) {
        const dropWaitingConnection = await lockTable('_private_jobs');
        job.resolve();
        await dropWaitingConnection('delete from%');
    }

    it('runs jobs again after losing its connection during a restart', async () => {
        const [maya, sam] = await Promise.all([
            server.createUser(),
            server.createUser(),
        ]);
        await createBoard(maya, { members: [sam] });
        const job = await startPendingJob(maya, 2030);
        const dropWaitingConnection = await lockTable('_private_tasks');
        await dropConnectionOnCompletion(job);
        await dropWaitingConnection('insert into%_private_tasks%');

        await postWordle(maya, 5);

        await expect
            .poll(() => server.pushGateway.sentPushes.map(({ body }) => body))
            .toContain('Tester played Wordle: 5/6');
    });

    it('runs jobs again after losing its connection while other jobs are in progress', async () => {
        const [maya, sam] = await Promise.all([
            server.createUser(),
            server.createUser(),
        ]);
        await createBoard(maya, { members: [sam] });
        const interrupted = await startPendingJob(maya, 2028);
        const succeeding = await startPendingJob(maya, 2029);
        const failing = await startPendingJob(maya, 2030);
        await dropConnectionOnCompletion(interrupted);
        succeeding.resolve();
        await expect
            .poll(() =>
                server.context.database.query(
                    'SELECT FROM graphile_worker.jobs WHERE key = $1',
                    [succeeding.key]
                )
            )
            .toEqual([]);
        failing.reject(new Error('Relay unavailable'));

        await postWordle(maya, 4);

        await expect
            .poll(() => server.pushGateway.sentPushes.map(({ body }) => body))
            .toContain('Tester played Wordle: 4/6');
    });
});
