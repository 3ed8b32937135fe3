import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import { sendMessage } from '@/tests/support/sockets';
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

async function getPushes(user: TestUser) {
    await server.waitForJobs();
    return server.pushGateway.sentPushes.filter(
        (push) => push.userId === user.id
    );
}

async function getPushBodies(user: TestUser) {
    return (await getPushes(user)).map((push) => push.body);
}

function muteBoard(user: TestUser, boardId: string) {
    return user.api
        .patch(`/boards/${boardId}/membership`)
        .send({ muted: true })
        .expect(204);
}

function addReaction(user: TestUser, target: object) {
    return user.api
        .post('/reactions')
        .send({ emoji: '🔥', ...target })
        .expect(200);
}

describe('a score', () => {
    it('notifies the other members and opens its day', async () => {
        const { maya, sam, board } = await createGroup();

        await postWordle(maya, 3);

        expect(await getPushes(sam)).toEqual([
            {
                userId: sam.id,
                title: 'Family',
                body: 'Maya played Wordle: 3/6',
                data: {
                    screen: 'leaderboard',
                    boardId: board.id,
                    puzzleDay: 2031,
                },
            },
        ]);
        expect(await getPushes(maya)).toEqual([]);
    });

    it('names an earlier day', async () => {
        const { maya, sam } = await createGroup();

        await postWordle(maya, 3, 2030);

        expect(await getPushBodies(sam)).toEqual([
            'Maya played Wordle for Jan 9: 3/6',
        ]);
    });

    it('acceptance check 10: a score on a muted board sends no notification', async () => {
        const { maya, sam, theo, board } = await createGroup();
        await muteBoard(sam, board.id);

        await postWordle(maya, 3);

        expect(await getPushes(sam)).toEqual([]);
        expect(await getPushes(theo)).toHaveLength(1);
    });

    it('sends one push for several shared boards, naming an unmuted one', async () => {
        const { maya, sam, board } = await createGroup();
        await createBoard(maya, { name: 'Office', members: [sam] });
        await createBoard(maya, { name: 'Cousins', members: [sam] });
        await muteBoard(sam, board.id);

        await postWordle(maya, 3);

        expect((await getPushes(sam)).map((push) => push.title)).toEqual([
            'Office',
        ]);
    });

    it('sends nothing with notifications switched off', async () => {
        const { maya, sam } = await createGroup();
        await sam.api.patch('/me').send({ notificationsOn: false }).expect(200);

        await postWordle(maya, 3);

        expect(await getPushes(sam)).toEqual([]);
    });
});

describe('a message', () => {
    it('is previewed only for members who may read it', async () => {
        const { maya, sam, theo, board } = await createGroup();
        await postWordle(maya, 3);
        await postWordle(theo, 4);
        await server.waitForJobs();

        await sendMessage(maya, board.id, '@Sam it was CRANE', {
            mentions: [{ userId: sam.id, start: 0, length: 4 }],
        });

        expect((await getPushBodies(sam)).at(-1)).toBe(
            'Maya: Hidden until you play'
        );
        expect((await getPushBodies(theo)).at(-1)).toBe(
            'Maya: @Sam it was CRANE'
        );
    });

    it('is replaced by a mention', async () => {
        const { maya, sam, board } = await createGroup();

        await sendMessage(maya, board.id, '@Sam hi', {
            mentions: [{ userId: sam.id, start: 0, length: 4 }],
        });

        expect(await getPushes(sam)).toMatchObject([
            {
                body: 'Maya mentioned you: @Sam hi',
                data: { screen: 'chat', boardId: board.id },
            },
        ]);
    });

    it('sends no mention on a muted board', async () => {
        const { maya, sam, board } = await createGroup();
        await muteBoard(sam, board.id);

        await sendMessage(maya, board.id, '@Sam hi', {
            mentions: [{ userId: sam.id, start: 0, length: 4 }],
        });

        expect(await getPushes(sam)).toEqual([]);
    });

    it('is shortened between characters', async () => {
        const { maya, sam, board } = await createGroup();

        await sendMessage(maya, board.id, '🔥'.repeat(2000));

        expect(await getPushBodies(sam)).toEqual([
            `Maya: ${'🔥'.repeat(180)}…`,
        ]);
    });

    it('sends nothing for an edit', async () => {
        const { maya, sam, board } = await createGroup();
        const message = await sendMessage(maya, board.id, 'Hello');
        await server.waitForJobs();

        await maya.api
            .patch(`/messages/${message.id}`)
            .send({ text: 'Hi', mentions: [] })
            .expect(200);

        expect(await getPushBodies(sam)).toEqual(['Maya: Hello']);
    });

    it('sends nothing to a member who blocked the author', async () => {
        const { maya, sam, board } = await createGroup();
        await sam.api.put(`/me/blocks/${maya.id}`).expect(204);

        await sendMessage(maya, board.id, 'Hello');

        expect(await getPushes(sam)).toEqual([]);
    });
});

describe('a reaction', () => {
    it('notifies only the owner of a score', async () => {
        const { maya, sam, theo, board } = await createGroup();
        const score = await postWordle(maya, 3);

        await addReaction(sam, {
            boardId: board.id,
            targetType: 'score',
            targetId: score.id,
        });

        expect(await getPushes(maya)).toMatchObject([
            {
                body: 'Sam reacted 🔥 to your score',
                data: { screen: 'leaderboard', puzzleDay: 2031 },
            },
        ]);
        expect(await getPushBodies(theo)).toEqual(['Maya played Wordle: 3/6']);
    });

    it('notifies the author of a message, unless it is their own', async () => {
        const { maya, sam, board } = await createGroup();
        const message = await sendMessage(maya, board.id, 'Hello');
        const target = {
            boardId: board.id,
            targetType: 'message',
            targetId: message.id,
        };

        await addReaction(maya, target);
        await addReaction(sam, target);

        expect(await getPushes(maya)).toMatchObject([
            {
                body: 'Sam reacted 🔥 to your message',
                data: { screen: 'chat' },
            },
        ]);
    });
});

describe('a failing gateway', () => {
    function spyOnSend() {
        const spy = vi.spyOn(server.pushGateway, 'send');
        onTestFinished(() => spy.mockRestore());
        return spy;
    }

    it('is retried for the failed recipient only', async () => {
        const { maya, sam, theo } = await createGroup();
        spyOnSend().mockRejectedValueOnce(new Error('Relay unavailable'));

        await postWordle(maya, 3);

        expect(await getPushes(sam)).toHaveLength(1);
        expect(await getPushes(theo)).toHaveLength(1);
    });

    it('leaves no message text or address in the job row', async () => {
        const { maya, sam, board } = await createGroup();
        spyOnSend().mockRejectedValueOnce(
            new Error(`Refused "CRANE" for ${sam.email}`)
        );

        await sendMessage(maya, board.id, 'CRANE');

        const rows = await vi.waitUntil(
            async () => {
                const failed = await server.context.database.query(
                    'SELECT * FROM graphile_worker._private_jobs WHERE last_error IS NOT NULL'
                );
                return failed.length > 0 && failed;
            },
            { timeout: 10_000 }
        );
        expect(JSON.stringify(rows)).not.toMatch(/CRANE|@example/);
    });

    it('does not hold up a post while a send is pending', async () => {
        const { maya, sam } = await createGroup();
        let finishSend = () => {};
        const pendingSend = new Promise<void>(
            (resolve) => (finishSend = resolve)
        );
        const send = spyOnSend().mockReturnValue(pendingSend);
        onTestFinished(finishSend);
        await postWordle(maya, 3);
        await vi.waitUntil(() => send.mock.calls.length > 0, {
            timeout: 10_000,
        });

        expect(await postWordle(sam, 4)).toMatchObject({ value: 4 });
    });
});
