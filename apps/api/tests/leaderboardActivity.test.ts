import { describe, expect, it } from 'vitest';

import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { getLeaderboard } from '@/tests/support/standings';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function createPair() {
    const viewer = await server.createUser();
    const member = await server.createUser();
    const board = await createBoard(viewer, { members: [member] });
    return { viewer, member, board };
}

async function reactToScore(user: TestUser, boardId: string, targetId: string) {
    const { body } = await user.api
        .post('/reactions')
        .send({ boardId, targetType: 'score', targetId, emoji: '🔥' })
        .expect(200);
    return body;
}

describe('events of a posted score', () => {
    it('tells an open board of the score and Home of the change', async () => {
        const { viewer, member, board } = await createPair();
        const connection = await connectToBoard(viewer, board.id);

        const { id } = await postWordle(member, 3);
        await connection.flushEvents();

        expect(connection.events).toEqual([
            {
                name: 'score:new',
                payload: {
                    id,
                    userId: member.id,
                    gameId: 'wordle',
                    puzzleDay: 2031,
                },
            },
            {
                name: 'board:changed',
                payload: { boardId: board.id, change: 'activity' },
            },
        ]);
    });

    it('tells the author’s other phones that messages are revealed', async () => {
        const { member, board } = await createPair();
        const connection = await connectSocket(member);

        await postWordle(member, 3);
        await connection.flushEvents();

        expect(connection.getEvents('board:changed')).toContainEqual({
            boardId: board.id,
            change: 'visibility',
        });
    });

    it('sends nothing for a retry', async () => {
        const { viewer, member, board } = await createPair();
        const { id, rawText } = await postWordle(member, 3);
        const connection = await connectToBoard(viewer, board.id);

        await postScore(member, rawText, { id }).expect(201);
        await connection.flushEvents();

        expect(connection.events).toEqual([]);
    });
});

describe('reactions on a leaderboard', () => {
    it('lists only those of this board and this day', async () => {
        const { viewer, member, board } = await createPair();
        const otherBoard = await createBoard(viewer, { members: [member] });
        const yesterdayScore = await postWordle(viewer, 3, 2030);
        const todayScore = await postWordle(viewer, 3);
        await reactToScore(member, board.id, yesterdayScore.id);
        await reactToScore(member, otherBoard.id, todayScore.id);

        const reaction = await reactToScore(member, board.id, todayScore.id);

        expect((await getLeaderboard(viewer, board)).reactions).toEqual([
            reaction,
        ]);
    });

    it('drops a blocked member’s reactions and unread messages but keeps their score', async () => {
        const { viewer, member, board } = await createPair();
        await postWordle(member, 2);
        await reactToScore(member, board.id, (await postWordle(viewer, 3)).id);
        await sendMessage(member, board.id, 'Hello');

        await viewer.api.put(`/me/blocks/${member.id}`).expect(204);

        expect(await getLeaderboard(viewer, board)).toMatchObject({
            ranking: [{ userId: member.id }, { userId: viewer.id }],
            reactions: [],
            unreadMessageCount: 0,
        });
    });
});

describe('the unread message count', () => {
    it('counts other members’ messages after the read position', async () => {
        const { viewer, member, board } = await createPair();
        const { sequence } = await sendMessage(member, board.id, 'Read');
        await viewer.api
            .put(`/boards/${board.id}/read-position`)
            .send({ channel: 'messages', sequence })
            .expect(204);
        await sendMessage(member, board.id, 'Unread');
        await sendMessage(viewer, board.id, 'Own');

        expect((await getLeaderboard(viewer, board)).unreadMessageCount).toBe(
            1
        );
    });

    it('stops at 100', async () => {
        const { viewer, member, board } = await createPair();
        const connection = await connectSocket(member);
        for (let index = 0; index < 101; index += 1) {
            await connection.sendMessage(board.id, `Message ${index}`);
        }

        expect((await getLeaderboard(viewer, board)).unreadMessageCount).toBe(
            100
        );
    });
});
