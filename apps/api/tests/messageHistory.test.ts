import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createBoard } from '@/tests/support/boards';
import {
    createChat,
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

const server = setUpTestServer();

describe('history', () => {
    it('pages by cursor without a gap or a repeat while messages arrive', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        await Promise.all(
            Array.from({ length: 32 }, (_, index) =>
                sender.sendMessage(boardId, String(index))
            )
        );
        const path = `/boards/${boardId}/messages`;

        const { body: firstPage } = await viewer.api.get(path).expect(200);
        await sender.sendMessage(boardId, 'Later');
        const { body: lastPage } = await viewer.api
            .get(path)
            .query({ cursor: firstPage.nextCursor })
            .expect(200);

        expect(firstPage.messages).toHaveLength(30);
        expect(firstPage.messages.at(-1).text).toBe('2');
        expect(firstPage.activitySequence).toBe(35);
        expect(lastPage).toMatchObject({
            messages: [{ text: '1' }, { text: '0' }],
            nextCursor: null,
        });
    });

    it.each(['abc', '-1', '99999999999'])(
        'refuses the cursor %s',
        async (cursor) => {
            const { viewer, boardId } = await createChat(server);

            const response = await viewer.api
                .get(`/boards/${boardId}/messages`)
                .query({ cursor });

            expect(response.status).toBe(400);
        }
    );

    it('omits the messages of a member who left', async () => {
        const { author, viewer, boardId } = await createChat(server);
        await sendMessage(viewer, boardId, 'Bye');

        await viewer.api
            .delete(`/boards/${boardId}/members/${viewer.id}`)
            .expect(204);

        expect(await listMessages(author, boardId)).toEqual([]);
    });
});

describe('editing and deleting', () => {
    it('acceptance check 9: others see the new text marked as edited', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const { id } = await sendMessage(author, boardId, 'Helo');
        const receiver = await connectToBoard(viewer, boardId);
        server.setTime('2027-01-10T12:05:00Z');

        const { body } = await author.api
            .patch(`/messages/${id}`)
            .send({ text: 'Hello', mentions: [] })
            .expect(200);

        expect(body).toMatchObject({
            text: 'Hello',
            createdAt: '2027-01-10T12:00:00.000Z',
            editedAt: '2027-01-10T12:05:00.000Z',
        });
        expect(await receiver.waitForEvents('message:edited')).toEqual([body]);
        expect(await listMessages(viewer, boardId)).toEqual([body]);
    });

    it('replaces the mentions and keeps the reactions over the socket', async () => {
        const { author, viewer, third, boardId } = await createChat(server);
        const sender = await connectSocket(author);
        const message = await sender.sendMessage(boardId, '@Ben', {
            mentions: [{ userId: viewer.id, start: 0, length: 4 }],
        });
        await reactToMessage(viewer, message).expect(200);
        const mentions = [{ userId: third.id, start: 0, length: 5 }];

        const { data } = await sender.request('message:edit', {
            id: message.id,
            text: '@Cleo',
            mentions,
        });

        expect(data).toMatchObject({ mentions, reactions: [{ emoji: '🔥' }] });
    });

    it('deletes a message live, together with Home’s line', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const message = await sendMessage(author, boardId, 'Oops');
        await reactToMessage(viewer, message).expect(200);
        const receiver = await connectToBoard(viewer, boardId);

        await author.api.delete(`/messages/${message.id}`).expect(204);

        expect(await receiver.waitForEvents('message:deleted')).toEqual([
            { id: message.id, boardId },
        ]);
        expect(await listMessages(viewer, boardId)).toEqual([]);
        expect((await viewer.api.get('/boards')).text).not.toContain('Oops');
    });

    it('lets only the author edit or delete', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const { id } = await sendMessage(viewer, boardId, 'Mine');

        await author.api
            .patch(`/messages/${id}`)
            .send({ text: 'No' })
            .expect(403);
        await author.api.delete(`/messages/${id}`).expect(403);

        expect(await listMessageTexts(viewer, boardId)).toEqual(['Mine']);
    });
});

it('answers a non-member with 404 on every route and event', async () => {
    const { author, boardId } = await createChat(server);
    const { id } = await sendMessage(author, boardId, 'Private');
    const outsider = await server.createUser();
    await createBoard(outsider);
    const connection = await connectSocket(outsider);

    const responses = await Promise.all([
        outsider.api.get(`/boards/${boardId}/messages`),
        outsider.api.post(`/boards/${boardId}/peeks`).send({ puzzleDay: 2031 }),
        outsider.api.patch(`/messages/${id}`).send({ text: 'Hi' }),
        outsider.api.delete(`/messages/${id}`),
    ]);
    const results = await Promise.all([
        connection.request('board:join', { boardId }),
        connection.request('message:send', {
            id: randomUUID(),
            boardId,
            text: 'Hi',
        }),
        connection.request('message:edit', { id, text: 'Hi' }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([
        404, 404, 404, 404,
    ]);
    expect(results.map((result) => result.error.status)).toEqual([
        404, 404, 404,
    ]);
});
