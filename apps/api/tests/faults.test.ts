import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectClient } from '@/database/connect';
import { runOnServer } from '@/dev/databases';
import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import { setUpProductionServer } from '@/tests/support/productionServer';
import { connectSocket, sendMessage } from '@/tests/support/sockets';
import {
    createClient,
    createEmail,
    redirectUser,
    signUp,
    type TestUser,
} from '@/tests/support/testUser';

const ROUND_COUNT = 10;
const RETRY_OPTIONS = { timeout: 30_000, interval: 100 };

const production = setUpProductionServer();

afterEach(() => production.stopProcesses());

async function createGroup(url: string) {
    const [maya, sam] = await Promise.all([
        signUp(url, production.smtp, { name: 'Maya' }),
        signUp(url, production.smtp, { name: 'Sam' }),
    ]);
    const board = await createBoard(maya, { members: [sam] });
    await sam.api
        .put('/me/push-token')
        .send({ token: 'abc123', platform: 'ios' })
        .expect(204);
    return { maya, sam, board };
}

/**
 * Two users each post 10 scores and send 10 messages, in 4 concurrent streams.
 * As in the app, a write is repeated with its id until it is acknowledged.
 * `injectFault` runs when the number of acknowledgements is in `faultCounts`.
 */
async function streamWrites(
    getUrl: () => string,
    faultCounts: number[],
    injectFault: () => unknown
) {
    const { maya, sam, board } = await createGroup(getUrl());
    const acknowledgedIds: string[] = [];

    async function runStream(
        user: TestUser,
        write: (
            user: TestUser,
            id: string,
            index: number
        ) => PromiseLike<unknown>
    ) {
        for (let index = 0; index < ROUND_COUNT; index += 1) {
            const id = randomUUID();
            await vi.waitFor(
                async () => write(redirectUser(user, getUrl()), id, index),
                RETRY_OPTIONS
            );
            if (faultCounts.includes(acknowledgedIds.push(id))) {
                await injectFault();
            }
        }
    }

    await Promise.all(
        [maya, sam].flatMap((user) => [
            runStream(user, (phone, id, index) =>
                postScore(phone, `Wordle ${1000 + index} 3/6`, { id }).expect(
                    201
                )
            ),
            runStream(user, (phone, id) =>
                sendMessage(phone, board.id, 'Hello', { id })
            ),
        ])
    );
    return { boardId: board.id, acknowledgedIds };
}

/** Each write has exactly one row on the board and one activity. */
async function expectStoredOnce({
    boardId,
    acknowledgedIds,
}: Awaited<ReturnType<typeof streamWrites>>) {
    const expectedRows = acknowledgedIds.toSorted().map((id) => ({ id }));
    expect(expectedRows).toHaveLength(40);
    expect(
        await production.runSql(
            `SELECT score_id AS id FROM board_scores WHERE board_id = $1
            UNION ALL SELECT id FROM messages WHERE board_id = $1
            ORDER BY id`,
            [boardId]
        )
    ).toEqual(expectedRows);
    expect(
        await production.runSql(
            `SELECT coalesce(score_id, message_id) AS id FROM activities
            WHERE board_id = $1 AND channel IS NOT NULL
            ORDER BY id`,
            [boardId]
        )
    ).toEqual(expectedRows);
}

function listPushBodies() {
    return production.relay.notifications.map(({ message }) => message);
}

async function terminateConnections() {
    await runOnServer(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [production.databaseName]
    );
}

async function setDatabaseAvailable(isAvailable: boolean) {
    await runOnServer(
        `ALTER DATABASE ${production.databaseName} ALLOW_CONNECTIONS ${isAvailable}`
    );
}

describe('a process that ends', () => {
    it.each([
        { signal: 'SIGKILL', expectedExit: [null, 'SIGKILL'] },
        { signal: 'SIGTERM', expectedExit: [0, null] },
    ] as const)(
        'loses and doubles no write on $signal',
        async ({ signal, expectedExit }) => {
            const [first, second] = await Promise.all([
                production.startProcess(),
                production.startProcess(),
            ]);
            let { url } = first;

            const stream = await streamWrites(
                () => url,
                [15],
                () => {
                    first.child.kill(signal);
                    url = second.url;
                }
            );

            await expectStoredOnce(stream);
            expect(await first.exit).toEqual(expectedExit);
            expect(first.getOutput()).not.toContain('Request failed');
        }
    );

    it('finishes the socket events that it received before SIGTERM', async () => {
        const { url, child, exit } = await production.startProcess();
        const { maya, board } = await createGroup(url);
        const { socket } = await connectSocket(maya);
        const client = await connectClient(production.databaseUrl);
        onTestFinished(() => client.end());
        // The board's lock holds the first event, and the second waits behind it.
        await client.query('BEGIN');
        await client.query('SELECT FROM boards WHERE id = $1 FOR UPDATE', [
            board.id,
        ]);
        for (const text of ['One', 'Two']) {
            socket.emit('message:send', {
                id: randomUUID(),
                boardId: board.id,
                text,
            });
        }
        await expect
            .poll(() =>
                production.runSql(
                    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
                )
            )
            .toHaveLength(1);

        child.kill('SIGTERM');
        await expect.poll(() => socket.connected).toBe(false);
        await client.query('ROLLBACK');

        expect(await exit).toEqual([0, null]);
        expect(
            await production.runSql(
                'SELECT text FROM messages WHERE board_id = $1 ORDER BY sequence',
                [board.id]
            )
        ).toEqual([{ text: 'One' }, { text: 'Two' }]);
    });

    it('leaves the push that it was sending to the next process', async () => {
        const { url } = await production.startProcess();
        const { maya, board } = await createGroup(url);
        production.relay.availability = 'unresponsive';
        const { id } = await sendMessage(maya, board.id, 'Interrupted');
        await expect
            .poll(() =>
                production.runSql(
                    'SELECT FROM graphile_worker.jobs WHERE key = $1 AND locked_at IS NOT NULL',
                    [id]
                )
            )
            .toHaveLength(1);
        await production.stopProcesses();
        production.relay.availability = 'available';
        await production.runSql(
            `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'`
        );

        await production.startProcess();

        await expect.poll(listPushBodies).toContain('Maya: Interrupted');
    });
});

describe('the database', () => {
    it('loses and doubles no write when its connections are dropped', async () => {
        const { url, child } = await production.startProcess();

        const stream = await streamWrites(
            () => url,
            [5, 15, 25],
            terminateConnections
        );

        await expectStoredOnce(stream);
        expect(child.exitCode).toBeNull();
    });

    it('serves requests and runs jobs again after an outage', async () => {
        const { url, waitForOutput } = await production.startProcess();
        const { maya, board } = await createGroup(url);
        await setDatabaseAvailable(false);
        await terminateConnections();
        await expect
            .poll(async () => (await createClient(url).get('/health')).status)
            .toBe(500);
        await maya.api.get('/me').expect(500);
        await waitForOutput(/is not currently accepting connections/);

        await setDatabaseAvailable(true);

        const id = randomUUID();
        await vi.waitFor(
            () => sendMessage(maya, board.id, 'Back', { id }),
            RETRY_OPTIONS
        );
        await expect.poll(listPushBodies).toContain('Maya: Back');
    });
});

describe('an outage of another service', () => {
    it('answers 503 while SMTP refuses mail, without using up the address’s codes', async () => {
        const { url } = await production.startProcess();
        const email = createEmail();
        const beforeReply = vi
            .spyOn(production.smtp.hooks, 'beforeReply')
            .mockRejectedValue(new Error('Unavailable'));
        for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
            await createClient(url)
                .post('/auth/code')
                .send({ email })
                .expect(503);
        }

        beforeReply.mockRestore();

        expect(await signUp(url, production.smtp, { email })).toMatchObject({
            email,
        });
    });

    it('accepts a score while the relay is down, and pushes it once afterwards', async () => {
        const { url, waitForOutput } = await production.startProcess();
        const { maya } = await createGroup(url);
        production.relay.availability = 'failing';
        const { id } = await postWordle(maya, 2, 1234);
        await waitForOutput(/HTTP 502/);

        production.relay.availability = 'available';

        await expect
            .poll(() =>
                production.runSql(
                    'SELECT FROM graphile_worker.jobs WHERE key = $1',
                    [id]
                )
            )
            .toEqual([]);
        expect(listPushBodies().filter((body) => body.endsWith('2/6'))).toEqual(
            ['Maya played Wordle for Nov 4: 2/6']
        );
    });
});
