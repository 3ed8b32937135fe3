import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import {
    addReaction,
    getBoardSummary,
    setUpFamily,
} from '@/tests/support/home';
import { connectSocket, sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function isUnread(user: TestUser, boardId: string) {
    return (await getBoardSummary(user, boardId)).isUnread;
}

function readChannel(
    user: TestUser,
    boardId: string,
    channel: 'scores' | 'messages',
    sequence = 1000
) {
    return user.api
        .put(`/boards/${boardId}/read-position`)
        .send({ channel, sequence });
}

function markScoresRead(user: TestUser, scoreIds: string[]) {
    return user.api.post('/readmarks').send({ scoreIds }).expect(204);
}

describe('the unread dot', () => {
    it('shows for others’ activity and never for one’s own', async () => {
        const { alex, maya, board } = await setUpFamily(server);

        const score = await postWordle(maya, 2);
        await sendMessage(maya, board.id, 'Two!');
        await addReaction(maya, board.id, 'score', score.id);

        expect(await isUnread(alex, board.id)).toBe(true);
        expect(await isUnread(maya, board.id)).toBe(false);
    });

    it('ignores history and the score filled in at joining', async () => {
        const { alex, board } = await setUpFamily(server);
        const theo = await server.createUser();
        await postWordle(alex, 3);
        await sendMessage(alex, board.id, 'Three');
        await postWordle(theo, 4);

        await theo.api.post('/boards/join').send(board).expect(200);

        expect(await isUnread(alex, board.id)).toBe(false);
        expect(await isUnread(theo, board.id)).toBe(false);
    });

    it('stays when the user posts after an unread score', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await postWordle(maya, 2);

        await postWordle(alex, 3);

        expect(await isUnread(alex, board.id)).toBe(true);
    });

    it('stays until both scores and messages are read', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await postWordle(maya, 2);
        await sendMessage(maya, board.id, 'Two!');

        await readChannel(alex, board.id, 'scores');
        expect(await isUnread(alex, board.id)).toBe(true);
        await readChannel(alex, board.id, 'messages');
        expect(await isUnread(alex, board.id)).toBe(false);
    });

    it.each([
        ['score', 'scores', 'messages'],
        ['message', 'messages', 'scores'],
    ] as const)(
        'clears a reaction to a %s with the %s',
        async (targetType, channel, otherChannel) => {
            const { alex, maya, board } = await setUpFamily(server);
            const target =
                targetType === 'score'
                    ? await postWordle(alex, 3)
                    : await sendMessage(alex, board.id, 'Morning');
            await addReaction(maya, board.id, targetType, target.id);

            await readChannel(alex, board.id, otherChannel);
            expect(await isUnread(alex, board.id)).toBe(true);
            await readChannel(alex, board.id, channel);
            expect(await isUnread(alex, board.id)).toBe(false);
        }
    );

    it('ignores a reaction to a hidden message until the message is revealed', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await postWordle(maya, 2);
        const message = await sendMessage(maya, board.id, 'Two!');
        await readChannel(alex, board.id, 'scores');
        await readChannel(alex, board.id, 'messages');

        await addReaction(maya, board.id, 'message', message.id);

        expect(await isUnread(alex, board.id)).toBe(false);
        await postWordle(alex, 3);
        expect(await isUnread(alex, board.id)).toBe(true);
    });

    it('ignores what a block hides', async () => {
        const { alex, maya, sam, board } = await setUpFamily(server);
        await alex.api.put(`/me/blocks/${maya.id}`).expect(204);
        const message = await sendMessage(maya, board.id, 'Hello');
        await addReaction(sam, board.id, 'message', message.id);
        const score = await postWordle(alex, 3);

        await addReaction(maya, board.id, 'score', score.id);

        expect(await isUnread(alex, board.id)).toBe(false);
    });
});

describe('read positions', () => {
    it('clear the manual mark', async () => {
        const { alex, board } = await setUpFamily(server);
        await readChannel(alex, board.id, 'scores');
        await alex.api
            .patch(`/boards/${board.id}/membership`)
            .send({ manualUnread: true });
        expect(await isUnread(alex, board.id)).toBe(true);

        await readChannel(alex, board.id, 'scores');

        expect(await isUnread(alex, board.id)).toBe(false);
    });

    it('never move back', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await sendMessage(maya, board.id, 'Hello');
        await readChannel(alex, board.id, 'messages');

        await readChannel(alex, board.id, 'messages', 0).expect(204);

        expect(await isUnread(alex, board.id)).toBe(false);
    });

    it('do not cover activity that comes later', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await readChannel(alex, board.id, 'messages', 1000).expect(204);

        await sendMessage(maya, board.id, 'Hello');

        expect(await isUnread(alex, board.id)).toBe(true);
    });

    it('answer 404 to a non-member', async () => {
        const { board } = await setUpFamily(server);
        const stranger = await server.createUser();

        const response = await readChannel(stranger, board.id, 'scores');

        expect(response.status).toBe(404);
    });
});

describe('read marks', () => {
    it('clear a score on every board', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const otherBoard = await createBoard(alex, { members: [maya] });
        const score = await postWordle(maya, 2);

        await markScoresRead(alex, [score.id]);

        expect(await isUnread(alex, board.id)).toBe(false);
        expect(await isUnread(alex, otherBoard.id)).toBe(false);
    });

    it('clear the dot with the last unread score, in any order', async () => {
        const { alex, maya, sam, board } = await setUpFamily(server);
        const earlierScore = await postWordle(maya, 2);
        const laterScore = await postWordle(sam, 4);

        await markScoresRead(alex, [laterScore.id]);
        expect(await isUnread(alex, board.id)).toBe(true);
        await markScoresRead(alex, [earlierScore.id]);
        expect(await isUnread(alex, board.id)).toBe(false);
    });

    it('leave Home nothing to scan on a board that is never opened', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const scores = [
            await postWordle(maya, 4, 2030),
            await postWordle(maya, 2),
        ];

        await markScoresRead(
            alex,
            scores.map((score) => score.id)
        );

        const rows = await server.context.database.query(
            `SELECT activity_sequence - scores_read_sequence AS "scanCount"
            FROM memberships JOIN boards ON boards.id = board_id
            WHERE board_id = $1 AND user_id = $2`,
            [board.id, alex.id]
        );
        expect(rows).toEqual([{ scanCount: 0 }]);
    });

    it('accept unknown and repeated ids', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const score = await postWordle(maya, 2);

        await markScoresRead(alex, [randomUUID(), score.id, score.id]);

        expect(await isUnread(alex, board.id)).toBe(false);
    });
});

it('publishes a read to the reader only, and not again when repeated', async () => {
    const { alex, maya, board } = await setUpFamily(server);
    const score = await postWordle(maya, 2);
    const message = await sendMessage(maya, board.id, 'Two!');
    const alexSocket = await connectSocket(alex);
    const mayaSocket = await connectSocket(maya);

    for (let repetition = 0; repetition < 2; repetition += 1) {
        await markScoresRead(alex, [score.id]);
        await readChannel(alex, board.id, 'messages', message.sequence);
    }

    await alexSocket.flushEvents();
    await mayaSocket.flushEvents();
    expect(alexSocket.getEvents('board:changed')).toHaveLength(2);
    expect(mayaSocket.events).toEqual([]);
});
