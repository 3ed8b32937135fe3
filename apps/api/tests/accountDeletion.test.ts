import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { upsertPushToken } from '@/push/queries';
import { addPasskey, addPhoto } from '@/tests/support/accounts';
import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import { connectSocket, sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function createGroup() {
    const [maya, sam, theo] = await Promise.all([
        server.createUser({ name: 'Maya' }),
        server.createUser({ name: 'Sam' }),
        server.createUser({ name: 'Theo' }),
    ]);
    return {
        maya,
        sam,
        theo,
        board: await createBoard(maya, { members: [sam, theo] }),
    };
}

/** Searches every row of every table in every schema. */
async function listTablesContaining(...values: string[]) {
    const { pool } = server.context.database;
    const tables = await pool.query(
        `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
        WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`
    );
    const names = [];
    for (const { name } of tables.rows) {
        const matches = await pool.query(
            `SELECT FROM ${name} AS record WHERE record::text LIKE ANY($1)`,
            [values.map((value) => `%${value}%`)]
        );
        if (matches.rowCount) {
            names.push(name);
        }
    }
    return names;
}

/** Makes `user` act on `other` in every way that a table records. */
async function interactWith(user: TestUser, other: TestUser, boardId: string) {
    const score = await postWordle(other, 3);
    const message = await sendMessage(other, boardId, `@${user.name}`, {
        mentions: [{ userId: user.id, start: 0, length: user.name.length + 1 }],
    });
    await user.api
        .post(`/boards/${boardId}/peeks`)
        .send({ puzzleDay: 2031 })
        .expect(204);
    await user.api
        .post('/readmarks')
        .send({ scoreIds: [score.id] })
        .expect(204);
    for (const [targetType, targetId] of [
        ['score', score.id],
        ['message', message.id],
    ]) {
        await user.api
            .post('/reactions')
            .send({ boardId, targetType, targetId, emoji: '🔥' })
            .expect(200);
    }
    await user.api
        .post('/reports')
        .send({
            boardId,
            userId: other.id,
            messageId: message.id,
            reason: 'spam',
        })
        .expect(204);
}

describe('deleting an account', () => {
    it('acceptance check 12: the scores disappear from all boards and sign-in starts fresh', async () => {
        const { maya, sam, board } = await createGroup();
        const otherBoard = await createBoard(sam, { members: [maya] });
        await postWordle(maya, 2);
        await postWordle(sam, 4);

        await maya.api.delete('/me').expect(204);

        for (const { id } of [board, otherBoard]) {
            expect(
                (await sam.api.get(`/boards/${id}`)).body.ranking
            ).toMatchObject([{ userId: sam.id, rank: 1 }]);
        }
        await server.anonymous.post('/auth/code').send({ email: maya.email });
        const { body } = await server.anonymous.post('/auth/verify').send({
            email: maya.email,
            code: server.mailer.findSignInCode(maya.email),
        });
        expect(body.user).toMatchObject({ name: '', iconId: null });
        expect(body.user.id).not.toBe(maya.id);
    });

    it('leaves the id and the address in no table', async () => {
        const { maya, sam, theo, board } = await createGroup();
        await interactWith(maya, sam, board.id);
        await interactWith(sam, maya, board.id);
        await maya.api.put(`/me/blocks/${theo.id}`).expect(204);
        await theo.api.put(`/me/blocks/${maya.id}`).expect(204);
        await addPhoto(maya);
        await addPasskey(maya);
        await maya.api.post('/auth/passkey/registration-options').expect(200);
        await maya.api
            .put('/me/push-token')
            .send({ token: 'device-of-maya', platform: 'ios' })
            .expect(204);
        await upsertPushToken(
            server.context.database,
            server.pushGateway.registeredTokens[0]
        );
        await server.waitForJobs();
        const traces = [maya.id, maya.email, 'device-of-maya'];
        expect(await listTablesContaining(...traces)).toEqual(
            expect.arrayContaining([
                'public.users',
                'public.push_tokens',
                'public.push_deliveries',
                'public.reports',
            ])
        );

        await maya.api.delete('/me').expect(204);

        expect(await listTablesContaining(...traces)).toEqual([]);
    });

    it('removes a push that waits for a retry', async () => {
        const { maya } = await createGroup();
        const send = vi
            .spyOn(server.pushGateway, 'send')
            .mockRejectedValue(new Error('Relay unavailable'));
        onTestFinished(() => send.mockRestore());
        const score = await postWordle(maya, 3);
        await expect
            .poll(() =>
                server.context.database.query(
                    'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL'
                )
            )
            .toHaveLength(1);

        await maya.api.delete('/me').expect(204);

        expect(await listTablesContaining(score.id)).toEqual([]);
    });

    it('ends a sign-in code that was already sent', async () => {
        const { email, api } = await server.createUser();
        await server.anonymous.post('/auth/code').send({ email }).expect(204);

        await api.delete('/me').expect(204);

        const { status } = await server.anonymous
            .post('/auth/verify')
            .send({ email, code: server.mailer.findSignInCode(email) });
        expect(status).toBe(401);
    });

    it('passes a board to the longest-standing member', async () => {
        const { maya, sam, theo, board } = await createGroup();

        await maya.api.delete('/me').expect(204);

        expect((await theo.api.get(`/boards/${board.id}`)).body.creatorId).toBe(
            sam.id
        );
    });

    it('deletes the board when all members delete their accounts at once', async () => {
        const { maya, sam, theo, board } = await createGroup();

        await Promise.all(
            [maya, sam, theo].map((user) => user.api.delete('/me').expect(204))
        );

        expect(await listTablesContaining(board.id)).toEqual([]);
    });

    it('closes the user’s sockets and tells the other members', async () => {
        const { maya, sam, board } = await createGroup();
        const [ownSocket, otherSocket] = await Promise.all([
            connectSocket(maya),
            connectSocket(sam),
        ]);

        await maya.api.delete('/me').expect(204);

        await expect.poll(() => ownSocket.socket.connected).toBe(false);
        expect(await otherSocket.waitForEvents('board:changed')).toEqual([
            { boardId: board.id, change: 'members' },
        ]);
    });

    it('leaves nothing of concurrent posts and messages, and fails none with a 500', async () => {
        const { maya, sam, board } = await createGroup();
        const logError = vi.spyOn(server.context.logger, 'error');
        const { socket } = await connectSocket(maya);
        const postDays = (user: TestUser, firstDay: number) =>
            Array.from({ length: 4 }, (_, index) =>
                postScore(user, `Wordle ${firstDay + index} 3/6`)
            );
        const sendMessages = () =>
            Promise.allSettled(
                Array.from({ length: 4 }, () =>
                    socket.timeout(5000).emitWithAck('message:send', {
                        id: randomUUID(),
                        boardId: board.id,
                        text: 'Hello',
                        mentions: [],
                    })
                )
            );

        await Promise.all([
            ...postDays(maya, 2000),
            sendMessages(),
            maya.api.delete('/me').expect(204),
            ...postDays(maya, 2010),
            ...postDays(sam, 2000).map((request) => request.expect(201)),
        ]);

        await server.waitForJobs();
        expect(await listTablesContaining(maya.id)).toEqual([]);
        expect(logError).not.toHaveBeenCalled();
    });
});
