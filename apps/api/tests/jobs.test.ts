import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectClient } from '@/database/connect';
import { insertJob } from '@/jobs/queries';
import { createBoard, postWordle } from '@/tests/support/boards';
import { setUpTestServer } from '@/tests/support/testServer';
import { createEmail } from '@/tests/support/testUser';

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

    it('runs jobs again after losing its connection while saving an outcome', async () => {
        const [maya, sam] = await Promise.all([
            server.createUser(),
            server.createUser(),
        ]);
        await createBoard(maya, { members: [sam] });
        const client = await connectClient(server.databaseUrl);
        onTestFinished(() => client.end());
        // The lock holds the worker inside the statement that completes the job.
        vi.spyOn(server.pushGateway, 'send').mockImplementationOnce(
            async () => {
                await client.query('BEGIN; LOCK graphile_worker._private_jobs');
            }
        );
        await postWordle(maya, 3, 2030);
        await expect
            .poll(() =>
                server.context.database.query(
                    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ILIKE '%delete from%'`
                )
            )
            .toHaveLength(1);
        await client.query('ROLLBACK');

        await postWordle(maya, 4);

        await expect
            .poll(() => server.pushGateway.sentPushes)
            .toMatchObject([{ body: 'Tester played Wordle: 4/6' }]);
    });
});
