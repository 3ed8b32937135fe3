import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';

import { socketHandlers } from '@/realtime/socketHandlers';
import { createChat, listMessageTexts } from '@/tests/support/chat';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const EVENT_NAMES = socketHandlers.map((handler) => handler.eventName);

const server = setUpTestServer();

describe('sessions', () => {
    it.each(['unknown', '\0', 42, { length: 1 }] as string[])(
        'refuses a handshake with the token %j',
        async (token) => {
            await expect(
                connectSocket({ url: server.url, token })
            ).rejects.toThrow('sessionRequired');
        }
    );

    it('closes the socket on sign-out', async () => {
        const user = await server.createUser();
        const { socket } = await connectSocket(user);

        await user.api.delete('/auth/session').expect(204);

        await expect.poll(() => socket.connected).toBe(false);
    });

    it('refuses the next event of an expired session and closes the socket', async () => {
        const { author, boardId } = await createChat(server);
        const connection = await connectSocket(author);
        server.setTime('2028-01-10T12:00:00Z');

        const result = await connection.request('message:send', {
            id: randomUUID(),
            boardId,
            text: 'Late',
        });

        expect(result.error).toMatchObject({
            status: 401,
            code: 'sessionRequired',
        });
        await expect.poll(() => connection.socket.connected).toBe(false);
    });

    it('lets a client retry a handshake that failed on the server', async () => {
        const user = await server.createUser();
        const { database, logger } = server.context;
        const logError = vi.spyOn(logger, 'error').mockReturnValueOnce();
        await server.waitForJobs();
        vi.spyOn(database, 'query').mockRejectedValueOnce(
            new Error('Connection terminated')
        );

        const { socket } = await connectSocket(user, { reconnection: true });

        expect(logError).toHaveBeenCalledOnce();
        expect(socket.connected).toBe(true);
    });
});

describe('rooms', () => {
    it('sends no board event after board:leave', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const receiver = await connectSocket(viewer);
        await Promise.all([
            receiver.joinBoard(boardId),
            receiver.request('board:leave', { boardId }),
        ]);

        await sendMessage(author, boardId, 'Hi');

        await receiver.flushEvents();
        expect(receiver.getEvents('message:new')).toEqual([]);
    });

    it('sends nothing to a removed member whose socket is still in the room', async () => {
        const { author, viewer, boardId } = await createChat(server);
        const receiver = await connectToBoard(viewer, boardId);
        await author.api
            .delete(`/boards/${boardId}/members/${viewer.id}`)
            .expect(204);

        await sendMessage(author, boardId, 'Private');

        await receiver.flushEvents();
        expect(receiver.events).toEqual([
            { name: 'board:removed', payload: { boardId, reason: 'removed' } },
        ]);
    });
});

describe('bad input', () => {
    it.each(EVENT_NAMES)(
        'refuses arbitrary payloads of %s with 400',
        async (eventName) => {
            const connection = await connectSocket(await server.createUser());
            const value = fc.oneof(fc.jsonValue(), fc.uint8Array());
            const payloads = fc.oneof(
                value,
                fc.record({
                    id: value,
                    boardId: value,
                    text: value,
                    mentions: value,
                    emoji: value,
                })
            );

            await fc.assert(
                fc.asyncProperty(payloads, async (payload) => {
                    const result = await connection.request(eventName, payload);
                    expect(result.error.status).toBe(400);
                }),
                { seed: 1, numRuns: 50 }
            );
        }
    );

    it('processes an event whose acknowledgement is missing or not a function', async () => {
        const { author, boardId } = await createChat(server);
        const connection = await connectSocket(author);

        connection.socket.emit('message:send');
        connection.socket.emit('message:send', {
            id: randomUUID(),
            boardId,
            text: 'One',
        });
        connection.socket.emit(
            'message:send',
            { id: randomUUID(), boardId, text: 'Two' },
            'callback'
        );

        await connection.flushEvents();
        expect(await listMessageTexts(author, boardId)).toEqual(['Two', 'One']);
    });

    it.each(['unknown', 'error', '__proto__'])(
        'answers the event "%s" with 404',
        async (eventName) => {
            const connection = await connectSocket(await server.createUser());

            expect((await connection.request(eventName, {})).error.status).toBe(
                404
            );
        }
    );

    it('closes only the socket that sends a frame over 100 kB', async () => {
        const { author, boardId } = await createChat(server);
        const connection = await connectSocket(author);

        const result = connection.request('message:send', {
            id: randomUUID(),
            boardId,
            text: 'a'.repeat(103_000),
        });

        await expect(result).rejects.toThrow('socket has been disconnected');
        expect(await sendMessage(author, boardId, 'Short')).toMatchObject({
            text: 'Short',
        });
    });

    it('refuses the events past its backlog limit and then recovers', async () => {
        const { author, boardId } = await createChat(server);
        const connection = await connectSocket(author);

        const results = await Promise.all(
            Array.from({ length: 400 }, () =>
                connection.request('board:join', { boardId })
            )
        );

        expect(results.map((result) => result.error?.code)).toContain(
            'tooManyEvents'
        );
        expect(await connection.request('board:join', { boardId })).toEqual({
            ok: true,
            data: null,
        });
    });
});
