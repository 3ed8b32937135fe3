import { randomUUID } from 'node:crypto';
import pg from 'pg';
import pino from 'pino';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { readConfig } from '@/config';
import { dropDatabase, ensureDatabase } from '@/dev/databases';
import { createRecordingMailer } from '@/dev/recordingMailer';
import { DEFAULT_RATE_LIMITS } from '@/rateLimits';
import { createPostgresAdapter } from '@/realtime/postgresAdapter';
import { createServer, type Server } from '@/server';
import { createBoard, postWordle } from '@/tests/support/boards';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { DEFAULT_TIME, TEST_ENVIRONMENT } from '@/tests/support/testServer';
import { signUp } from '@/tests/support/testUser';

const LISTENERS = `pg_stat_activity WHERE datname = current_database()
    AND query LIKE 'LISTEN "socket.io%'`;

const databaseName = `daymedal_test_${randomUUID().slice(0, 8)}`;
const mailer = createRecordingMailer();
let first: { server: Server; url: string };
let second: typeof first;

async function startServer(databaseUrl: string) {
    const logger = pino({ level: 'error' });
    const server = await createServer({
        databaseUrl,
        logger,
        mailer,
        settings: readConfig(TEST_ENVIRONMENT).settings,
        rateLimits: DEFAULT_RATE_LIMITS,
        clock: { getNow: () => new Date(DEFAULT_TIME) },
        socketAdapter: createPostgresAdapter(databaseUrl, logger),
    });
    return {
        server,
        url: `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`,
    };
}

function waitForListeners() {
    return vi.waitFor(async () => {
        const { database } = first.server.context;
        expect(
            await database.query(`SELECT pid FROM ${LISTENERS}`)
        ).toHaveLength(2);
    }, 30_000);
}

/** `author` uses the first server and `viewer` the second. */
async function createSplitChat() {
    const author = await signUp(first.url, mailer);
    const viewer = await signUp(second.url, mailer);
    const board = await createBoard(author, { members: [viewer] });
    return { author, viewer, boardId: board.id };
}

beforeAll(async () => {
    const databaseUrl = await ensureDatabase(databaseName);
    first = await startServer(databaseUrl);
    second = await startServer(databaseUrl);
    await waitForListeners();
});

afterAll(async () => {
    await Promise.all([first.server.close(), second.server.close()]);
    await dropDatabase(databaseName);
});

it('delivers a redacted message to a socket on the other server', async () => {
    const { author, viewer, boardId } = await createSplitChat();
    await postWordle(author, 3);
    const receiver = await connectToBoard(viewer, boardId);

    await sendMessage(author, boardId, 'It is CRANE');

    expect(await receiver.waitForEvents('message:new')).toMatchObject([
        { isHidden: true, text: null },
    ]);
});

it('delivers payloads of every size around the limit of NOTIFY', async () => {
    const { viewer, boardId } = await createSplitChat();
    const receiver = await connectToBoard(viewer, boardId);

    // The adapter's envelope adds about 300 bytes.
    for (let length = 7500; length < 7900; length += 1) {
        first.server.context.realtime.publishToBoards(
            [{ boardId, userId: viewer.id }],
            'message:deleted',
            { id: 'a'.repeat(length), boardId }
        );
    }

    expect(await receiver.waitForEvents('message:deleted', 400)).toHaveLength(
        400
    );
});

it('makes clients reconnect after the LISTEN connection is lost, then delivers again', async () => {
    const { author, viewer, boardId } = await createSplitChat();
    const sender = await connectSocket(author, { reconnection: true });
    const receiver = await connectSocket(viewer, { reconnection: true });
    const reconnections = [sender, receiver].map(
        ({ socket }) =>
            new Promise<void>((resolve) => socket.once('connect', resolve))
    );

    await first.server.context.database.query(
        `SELECT pg_terminate_backend(pid) FROM ${LISTENERS}`
    );
    await Promise.all(reconnections);
    await receiver.joinBoard(boardId);
    await sender.sendMessage(boardId, 'Back');

    expect(await receiver.waitForEvents('message:new')).toMatchObject([
        { text: 'Back' },
    ]);
    await waitForListeners();
});

it('sends no second LISTEN, whose failure would double the connection', async () => {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());

    await first.server.context.database.query(
        `SELECT pg_terminate_backend(pid, 10000) FROM ${LISTENERS}`
    );
    await waitForListeners();

    expect(
        query.mock.calls.filter(([sql]) => sql === 'LISTEN "socket.io#/"')
    ).toHaveLength(2);
});
