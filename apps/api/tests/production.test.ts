import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    it,
    onTestFinished,
    vi,
} from 'vitest';

import { dropDatabase, ensureDatabase } from '@/dev/databases';
import { createBoard, postWordle } from '@/tests/support/boards';
import { startGorushMock } from '@/tests/support/gorushMock';
import { startSmtpServer } from '@/tests/support/smtpServer';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { TEST_ENVIRONMENT } from '@/tests/support/testServer';
import { createClient, createEmail, signUp } from '@/tests/support/testUser';

const runFile = promisify(execFile);
const databaseName = `daymedal_test_${randomUUID().slice(0, 8)}`;
let directory: string;
let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
let relay: Awaited<ReturnType<typeof startGorushMock>>;
let environment: NodeJS.ProcessEnv;

beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'daymedal-'));
    await runFile('npm', [
        'run',
        'build',
        '--',
        `--outdir=${join(directory, 'dist')}`,
    ]);
    for (const name of ['package.json', 'migrations', 'public']) {
        await cp(name, join(directory, name), { recursive: true });
    }
    await symlink(resolve('node_modules'), join(directory, 'node_modules'));
    smtp = await startSmtpServer();
    relay = await startGorushMock();
    environment = {
        ...process.env,
        ...TEST_ENVIRONMENT,
        DATABASE_URL: await ensureDatabase(databaseName),
        SMTP_URL: smtp.url,
        PUSH_RELAY_URL: relay.url,
        APPLE_APP_ID: 'ABCDE12345.example.daymedal',
        PORT: '0',
    };
});

afterAll(async () => {
    relay.close();
    await smtp.close();
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
});

function runScript(args: string[], overrides = {}) {
    return runFile(process.execPath, args, {
        cwd: directory,
        env: { ...environment, ...overrides },
        timeout: 20_000,
    });
}

async function startProcess() {
    const child = spawn(process.execPath, ['dist/main.js'], {
        cwd: directory,
        env: environment,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    onTestFinished(async () => {
        child.kill();
        await exit;
    });
    let output = '';
    child.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));
    const waitForOutput = (pattern: RegExp) =>
        vi.waitUntil(() => pattern.exec(output), { timeout: 20_000 });
    const [, port] = await waitForOutput(/"port":(\d+)/);
    return { url: `http://127.0.0.1:${port}`, child, exit, waitForOutput };
}

describe('the built server', () => {
    it('migrates an empty database from two processes at once', async () => {
        const processes = await Promise.all([startProcess(), startProcess()]);

        const responses = await Promise.all(
            processes.map(({ url }) => createClient(url).get('/health'))
        );

        expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    });

    it('signs a user in through SMTP', async () => {
        const { url } = await startProcess();

        const user = await signUp(url, smtp, { name: 'Maya' });

        expect((await user.api.get('/me')).body).toMatchObject({
            name: 'Maya',
            email: user.email,
        });
    });

    it('pushes a score through the relay', async () => {
        const { url } = await startProcess();
        const [maya, sam] = await Promise.all([
            signUp(url, smtp),
            signUp(url, smtp),
        ]);
        await createBoard(maya, { members: [sam] });
        await sam.api
            .put('/me/push-token')
            .send({ token: 'abc123', platform: 'ios' })
            .expect(204);

        await postWordle(maya, 3, 1234);

        await expect
            .poll(() => relay.notifications)
            .toMatchObject([
                {
                    tokens: ['abc123'],
                    topic: 'example.daymedal',
                    title: 'Family',
                },
            ]);
    });

    it('finishes a request in progress after SIGTERM and exits with 0', async () => {
        const { url, child, exit, waitForOutput } = await startProcess();
        vi.spyOn(smtp.hooks, 'beforeReply').mockImplementationOnce(async () => {
            child.kill('SIGTERM');
            await waitForOutput(/Draining/);
        });

        const { status } = await createClient(url)
            .post('/auth/code')
            .send({ email: createEmail() });

        expect(status).toBe(204);
        expect(await exit).toEqual([0, null]);
    });

    it('names missing and invalid variables in one line', async () => {
        await expect(
            runScript(['dist/main.js'], {
                SMTP_URL: '',
                MAIL_FROM: '',
                PUBLIC_URL: 'daymedal',
            })
        ).rejects.toMatchObject({
            code: 1,
            stderr: 'Check the environment: SMTP_URL is missing; MAIL_FROM is missing; PUBLIC_URL is invalid (Invalid URL).\n',
        });
    });

    it('reports a database that it cannot connect to in one line', async () => {
        const closedServer = await startGorushMock();
        closedServer.close();
        const { host } = new URL(closedServer.url);

        await expect(
            runScript(['dist/main.js'], {
                DATABASE_URL: `postgres://daymedal:secret@${host}/daymedal`,
            })
        ).rejects.toMatchObject({
            code: 1,
            stderr: `Cannot connect to PostgreSQL at ${host} (connect ECONNREFUSED ${host}): start it, or correct DATABASE_URL.\n`,
        });
    });
});

describe('the operator command', () => {
    it.each(['email', 'id'] as const)(
        'deletes an account by %s and closes its sockets',
        async (field) => {
            const user = await signUp((await startProcess()).url, smtp);
            const { socket } = await connectSocket(user);

            await runScript([
                'dist/operator.js',
                'delete-account',
                user[field].toUpperCase(),
            ]);

            expect((await user.api.get('/me')).status).toBe(401);
            await expect.poll(() => socket.connected).toBe(false);
        }
    );

    it('deletes a message and tells the board', async () => {
        const user = await signUp((await startProcess()).url, smtp);
        const board = await createBoard(user);
        const message = await sendMessage(user, board.id, 'Spam');
        const connection = await connectToBoard(user, board.id);

        await runScript(['dist/operator.js', 'delete-message', message.id]);

        expect(await connection.waitForEvents('message:deleted')).toEqual([
            { id: message.id, boardId: board.id },
        ]);
    });

    it('exits with 1 for an unknown message', async () => {
        await expect(
            runScript(['dist/operator.js', 'delete-message', '42'])
        ).rejects.toMatchObject({
            code: 1,
            stderr: 'No message has the id 42.\n',
        });
    });
});
