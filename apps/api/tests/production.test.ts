import { afterEach, describe, expect, it, vi } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import { startGorushMock } from '@/tests/support/gorushMock';
import { setUpProductionServer } from '@/tests/support/productionServer';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { createClient, createEmail, signUp } from '@/tests/support/testUser';

const production = setUpProductionServer();
const { runScript, startProcess } = production;

afterEach(() => production.stopProcesses());

describe('the built server', () => {
    it('signs a user in through SMTP', async () => {
        const { url } = await startProcess();

        const user = await signUp(url, production.smtp, { name: 'Maya' });

        expect((await user.api.get('/me')).body).toMatchObject({
            name: 'Maya',
            email: user.email,
        });
    });

    it('pushes a score through the relay', async () => {
        const { url } = await startProcess();
        const [maya, sam] = await Promise.all([
            signUp(url, production.smtp),
            signUp(url, production.smtp),
        ]);
        await createBoard(maya, { members: [sam] });
        await sam.api
            .put('/me/push-token')
            .send({ token: 'abc123', platform: 'ios' })
            .expect(204);

        await postWordle(maya, 3, 1234);

        await expect
            .poll(() => production.relay.notifications)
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
        vi.spyOn(production.smtp.hooks, 'beforeReply').mockImplementationOnce(
            async () => {
                child.kill('SIGTERM');
                await waitForOutput(/Draining/);
            }
        );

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
            const user = await signUp(
                (await startProcess()).url,
                production.smtp
            );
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
        const user = await signUp((await startProcess()).url, production.smtp);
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
