import { describe, expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import {
    createChat,
    createPeek,
    listMessages,
    listMessageTexts,
    reactToMessage,
} from '@/tests/support/chat';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const SPOILER = 'It is CRANE';
const NEXT_DAY = '2027-01-11T12:00:00Z';

const server = setUpTestServer();

/** `author` and `third` have played day 2031; `viewer` has not. */
async function createPlayedChat() {
    const chat = await createChat(server);
    await postWordle(chat.author, 3);
    await postWordle(chat.third, 4);
    return chat;
}

describe('hidden text is absent from', () => {
    it('history, as are mentions, reactions and the edit mark', async () => {
        const { author, viewer, third, boardId } = await createPlayedChat();
        const message = await sendMessage(author, boardId, 'Easy');
        await author.api
            .patch(`/messages/${message.id}`)
            .send({
                text: `@Ben ${SPOILER}`,
                mentions: [{ userId: viewer.id, start: 0, length: 4 }],
            })
            .expect(200);
        await reactToMessage(third, message).expect(200);

        expect(await listMessages(viewer, boardId)).toEqual([
            {
                id: message.id,
                boardId,
                userId: author.id,
                sequence: 6,
                puzzleDay: 2031,
                isHidden: true,
                text: null,
                mentions: [],
                reactions: [],
                createdAt: '2027-01-10T12:00:00.000Z',
                editedAt: null,
            },
        ]);
    });

    it('message:new, while a member who played reads it', async () => {
        const { author, viewer, third, boardId } = await createPlayedChat();
        const waiting = await connectToBoard(viewer, boardId);
        const played = await connectToBoard(third, boardId);

        await sendMessage(author, boardId, `@Ben ${SPOILER}`, {
            mentions: [{ userId: viewer.id, start: 0, length: 4 }],
        });

        await waiting.flushEvents();
        expect(waiting.getEvents('message:new')).toMatchObject([
            { isHidden: true, text: null, mentions: [] },
        ]);
        expect(JSON.stringify(waiting.events)).not.toContain('CRANE');
        expect(await played.waitForEvents('message:new')).toMatchObject([
            { isHidden: false, text: '@Ben It is CRANE' },
        ]);
    });

    it('message:edited, when yesterday’s message gets today’s answer', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const { id } = await sendMessage(author, boardId, 'Good night');
        server.setTime(NEXT_DAY);
        await postWordle(author, 3, 2032);
        const receiver = await connectToBoard(viewer, boardId);

        await author.api
            .patch(`/messages/${id}`)
            .send({ text: SPOILER })
            .expect(200);

        await receiver.flushEvents();
        expect(receiver.getEvents('message:edited')).toMatchObject([
            { puzzleDay: 2032, isHidden: true, text: null, editedAt: null },
        ]);
        expect(JSON.stringify(receiver.events)).not.toContain('CRANE');
        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);
    });

    it('Home’s latest line', async () => {
        const { author, viewer, third, boardId } = await createPlayedChat();

        await sendMessage(author, boardId, SPOILER);

        expect(
            (await viewer.api.get('/boards').expect(200)).text
        ).not.toContain('CRANE');
        expect((await third.api.get('/boards').expect(200)).text).toContain(
            'CRANE'
        );
    });

    it('reaction events, which do not reach the viewer', async () => {
        const { author, viewer, third, boardId } = await createPlayedChat();
        const message = await sendMessage(author, boardId, SPOILER);
        const waiting = await connectToBoard(viewer, boardId);
        const played = await connectToBoard(author, boardId);

        const { body } = await reactToMessage(third, message).expect(200);
        await third.api.delete(`/reactions/${body.id}`).expect(204);

        await waiting.flushEvents();
        expect(await played.waitForEvents('reaction:removed')).toHaveLength(1);
        expect(waiting.events).toEqual([]);
    });
});

describe('a message', () => {
    it('cannot be reacted to while hidden', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        const message = await sendMessage(author, boardId, SPOILER);

        const { body } = await reactToMessage(viewer, message).expect(403);

        expect(body.code).toBe('messageHidden');
    });

    it('is readable until its author posts', async () => {
        const { author, viewer, boardId } = await createChat(server);
        await sendMessage(author, boardId, 'Starting');
        expect(await listMessageTexts(viewer, boardId)).toEqual(['Starting']);

        await postWordle(author, 3);

        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);
    });

    it('is revealed when the viewer posts, even a loss', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        await sendMessage(author, boardId, SPOILER);

        await postWordle(viewer, 'X');

        expect(await listMessageTexts(viewer, boardId)).toEqual([SPOILER]);
    });

    it('stays hidden on later days', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        await sendMessage(author, boardId, SPOILER);
        server.setTime(NEXT_DAY);

        await postWordle(viewer, 4, 2032);

        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);
    });

    it('is hidden from a new member only from the day of joining', async () => {
        const { author, boardId, code } = await createPlayedChat();
        await sendMessage(author, boardId, 'Yesterday');
        server.setTime(NEXT_DAY);
        await postWordle(author, 3, 2032);
        await sendMessage(author, boardId, 'Today');
        const newcomer = await server.createUser();

        await newcomer.api.post('/boards/join').send({ code }).expect(200);

        expect(await listMessageTexts(newcomer, boardId)).toEqual([
            null,
            'Yesterday',
        ]);
    });
});

describe('a peek', () => {
    it('acceptance check 5: shows the text that was hidden', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        await sendMessage(author, boardId, SPOILER);
        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);

        await createPeek(viewer, boardId);

        expect(await listMessageTexts(viewer, boardId)).toEqual([SPOILER]);
    });

    it('covers one board and one day', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        const otherBoard = await createBoard(author, { members: [viewer] });
        await sendMessage(author, otherBoard.id, 'Elsewhere');
        await sendMessage(author, boardId, 'Sunday');
        server.setTime(NEXT_DAY);
        await postWordle(author, 3, 2032);
        await sendMessage(author, boardId, 'Monday');

        await createPeek(viewer, boardId, 2031);
        await createPeek(viewer, boardId, 2031);

        expect(await listMessageTexts(viewer, boardId)).toEqual([
            null,
            'Sunday',
        ]);
        expect(await listMessageTexts(viewer, otherBoard.id)).toEqual([null]);
    });

    it('is announced to the viewer’s phones only', async () => {
        const { author, viewer, boardId } = await createPlayedChat();
        const ownPhone = await connectSocket(viewer);
        const otherPhone = await connectToBoard(author, boardId);

        await createPeek(viewer, boardId);

        await otherPhone.flushEvents();
        expect(await ownPhone.waitForEvents('board:changed')).toEqual([
            { boardId, change: 'visibility' },
        ]);
        expect(otherPhone.events).toEqual([]);
    });
});

describe('Auckland, a day ahead of Los Angeles,', () => {
    /** At the default time it is day 2032 in Auckland and 2031 in Los Angeles. */
    async function createSpreadChat() {
        const author = await server.createUser({
            timeZone: 'Pacific/Auckland',
        });
        const viewer = await server.createUser({
            timeZone: 'America/Los_Angeles',
        });
        const board = await createBoard(author, { members: [viewer] });
        await postWordle(author, 3, 2031);
        return { author, viewer, boardId: board.id };
    }

    it('cannot spoil the day that Los Angeles has not played', async () => {
        const { author, viewer, boardId } = await createSpreadChat();
        const receiver = await connectToBoard(viewer, boardId);

        await sendMessage(author, boardId, SPOILER);

        expect(await receiver.waitForEvents('message:new')).toMatchObject([
            { puzzleDay: 2032, isHidden: true, text: null },
        ]);
        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);
        expect((await viewer.api.get('/boards')).text).not.toContain('CRANE');
    });

    it('is readable once Los Angeles has played its own day', async () => {
        const { author, viewer, boardId } = await createSpreadChat();
        await sendMessage(author, boardId, SPOILER);

        await postWordle(viewer, 4, 2031);

        expect(await listMessageTexts(viewer, boardId)).toEqual([SPOILER]);
    });

    it('cannot spoil the day that Los Angeles cannot play yet', async () => {
        const { author, viewer, boardId } = await createSpreadChat();
        await postWordle(viewer, 4, 2031);
        await postWordle(author, 2, 2032);

        await sendMessage(author, boardId, SPOILER);

        expect(await listMessageTexts(viewer, boardId)).toEqual([null]);
    });
});
