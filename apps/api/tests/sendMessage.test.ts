import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
    createChat,
    listMessages,
    listMessageTexts,
} from '@/tests/support/chat';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer({
    rateLimits: { messagesPerUser: { count: 60, windowSeconds: 60 } },
});

async function requestSend(fields: object) {
    const { author, boardId } = await createChat(server);
    const connection = await connectSocket(author);
    return connection.request('message:send', {
        id: randomUUID(),
        boardId,
        mentions: [],
        ...fields,
    });
}

describe('sending', () => {
    it('delivers a message with the server’s time and day', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        const receiver = await connectToBoard(viewer, boardId);
        const id = randomUUID();

        const { data } = await sender.request('message:send', {
            id,
            boardId,
            text: 'Morning',
            mentions: [],
            puzzleDay: 1,
            createdAt: '2001-01-01T00:00:00Z',
        });

        expect(data).toEqual({
            id,
            boardId,
            userId: author.id,
            sequence: 4,
            puzzleDay: 2031,
            isHidden: false,
            text: 'Morning',
            mentions: [],
            reactions: [],
            createdAt: '2027-01-10T12:00:00.000Z',
            editedAt: null,
        });
        expect(await receiver.waitForEvents('message:new')).toEqual([data]);
        expect(await listMessages(viewer, boardId)).toEqual([data]);
    });

    it('tells a member outside the chat only that the board changed', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const receiver = await connectSocket(viewer);

        await sendMessage(author, boardId, 'Morning');

        await receiver.flushEvents();
        expect(receiver.events).toEqual([
            { name: 'board:changed', payload: { boardId, change: 'activity' } },
        ]);
    });

    it('stores and delivers concurrent retries of one id once', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const receiver = await connectToBoard(viewer, boardId);
        const senders = await Promise.all(
            [1, 2, 3, 4].map(() => connectSocket(author))
        );
        const id = randomUUID();

        const results = await Promise.all(
            senders.map((sender) => sender.sendMessage(boardId, 'Once', { id }))
        );

        await receiver.flushEvents();
        expect(results.map((message) => message.sequence)).toEqual([
            4, 4, 4, 4,
        ]);
        expect(receiver.getEvents('message:new')).toHaveLength(1);
        expect(await listMessageTexts(viewer, boardId)).toEqual(['Once']);
    });

    it('refuses the id of another user’s message without returning it', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const { id } = await sendMessage(author, boardId, 'Mine');
        const connection = await connectSocket(viewer);

        const result = await connection.request('message:send', {
            id,
            boardId,
            text: 'Yours',
        });

        expect(result).toMatchObject({
            ok: false,
            error: { status: 409, code: 'messageIdConflict' },
        });
    });

    it('keeps the order of messages sent without waiting', async () => {
        const { author, boardId } = await createChat(server);
        const sender = await connectSocket(author);

        await Promise.all(
            ['1', '2', '3', '4', '5'].map((text) =>
                sender.sendMessage(boardId, text)
            )
        );

        expect(await listMessageTexts(author, boardId)).toEqual([
            '5',
            '4',
            '3',
            '2',
            '1',
        ]);
    });

    it('accepts 2,000 emoji', async () => {
        expect(await requestSend({ text: '🟩'.repeat(2000) })).toMatchObject({
            ok: true,
        });
    });

    it.each([
        [
            '2,001 characters',
            'a'.repeat(2001),
            'A message can have up to 2,000 characters.',
        ],
        ['empty text', '', 'A message can’t be blank.'],
        ['invisible text', ' \n\u200B', 'A message can’t be blank.'],
        ['NUL', 'a\0', 'That text has a character that can’t be saved.'],
        [
            'a lone surrogate',
            'a\uD83D',
            'That text has a character that can’t be saved.',
        ],
    ])('refuses %s and names the cause', async (_title, text, message) => {
        expect(await requestSend({ text })).toEqual({
            ok: false,
            error: { status: 400, code: 'invalidRequest', message },
        });
    });

    it('does not recreate a deleted message on a retry of its id', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        const { id } = await sender.sendMessage(boardId, 'Oops');
        await author.api.delete(`/messages/${id}`).expect(204);

        const result = await sender.request('message:send', {
            id,
            boardId,
            text: 'Oops',
        });

        expect(result.error).toMatchObject({ code: 'messageNotFound' });
        expect(await listMessages(viewer, boardId)).toEqual([]);
    });

    it('acknowledges a retry of the 60th message of a minute', async () => {
        const { author, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        const messages = await Promise.all(
            Array.from({ length: 60 }, () =>
                sender.sendMessage(boardId, 'More')
            )
        );

        const retried = await sender.sendMessage(boardId, 'More', {
            id: messages[59].id,
        });

        expect(retried).toEqual(messages[59]);
    });

    it('refuses the 61st message of a minute and does not count retries', async () => {
        const { author, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        const { id } = await sender.sendMessage(boardId, 'First');
        await sender.sendMessage(boardId, 'First', { id });
        await Promise.all(
            Array.from({ length: 59 }, () =>
                sender.sendMessage(boardId, 'More')
            )
        );

        const result = await sender.request('message:send', {
            id: randomUUID(),
            boardId,
            text: 'Last',
        });

        expect(result.error).toMatchObject({
            status: 429,
            code: 'tooManyMessages',
        });
    });
});

describe('mentions', () => {
    it('stores ranges in text order, in UTF-16 code units', async () => {
        const { author, viewer, third, boardId } = await createChat(server);
        const first = { userId: viewer.id, start: 3, length: 4 };
        const second = { userId: third.id, start: 8, length: 5 };

        const message = await sendMessage(author, boardId, '🎉 @Ben @Cleo', {
            mentions: [second, first],
        });

        expect(message.mentions).toEqual([first, second]);
        expect(await listMessages(viewer, boardId)).toEqual([message]);
    });

    it('drops the mention of a member who left and keeps the message', async () => {
        const { author, viewer, boardId } = await createChat(server);
        await viewer.api
            .delete(`/boards/${boardId}/members/${viewer.id}`)
            .expect(204);

        const message = await sendMessage(author, boardId, '@Ben hi', {
            mentions: [{ userId: viewer.id, start: 0, length: 4 }],
        });

        expect(message).toMatchObject({ text: '@Ben hi', mentions: [] });
    });

    it.each([
        ['ends past the text', [{ start: 0, length: 9 }]],
        ['does not start at an @', [{ start: 1, length: 3 }]],
        [
            'overlaps another',
            [
                { start: 0, length: 6 },
                { start: 5, length: 3 },
            ],
        ],
        [
            'repeats',
            [
                { start: 0, length: 4 },
                { start: 0, length: 4 },
            ],
        ],
    ])('refuses a range that %s', async (_title, ranges) => {
        const mentions = ranges.map((range) => ({
            ...range,
            userId: randomUUID(),
        }));

        const result = await requestSend({ text: '@Ben @Al', mentions });

        expect(result.error.message).toBe(
            'A mention doesn’t match the message.'
        );
    });
});
