import type { Message, MessageContent, ServerEvents } from '@daymedal/domain';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import type { TestUser } from '@/tests/support/testUser';

/** Connects `user` until the current test ends, and records every event. */
export async function connectSocket(
    user: Pick<TestUser, 'url' | 'token'>,
    { url = user.url, reconnection = false } = {}
) {
    const socket = io(url, {
        auth: { token: user.token },
        transports: ['websocket'],
        forceNew: true,
        reconnection,
        reconnectionDelay: 10,
    });
    onTestFinished(() => void socket.disconnect());
    const events: { name: string; payload: unknown }[] = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise<void>((resolve, reject) => {
        socket.once('connect', resolve);
        socket.once('connect_error', reject);
        if (!reconnection) {
            socket.once('disconnect', (reason) => reject(new Error(reason)));
        }
    });

    /** Resolves to the acknowledgement, whether it accepts or refuses. */
    function request(name: string, payload: unknown) {
        return socket.emitWithAck(name, payload);
    }

    async function requestData(name: string, payload: unknown) {
        const acknowledgement = await request(name, payload);
        expect(acknowledgement).toMatchObject({ ok: true });
        return acknowledgement.data;
    }

    function getEvents<Name extends keyof ServerEvents>(name: Name) {
        return events
            .filter((event) => event.name === name)
            .map((event) => event.payload as ServerEvents[Name]);
    }

    return {
        socket,
        events,
        request,
        getEvents,
        joinBoard: (boardId: string) => requestData('board:join', { boardId }),
        sendMessage: (
            boardId: string,
            text: string,
            { id = randomUUID(), mentions = [] }: Partial<MessageContent> = {}
        ): Promise<Message> =>
            requestData('message:send', { id, boardId, text, mentions }),
        /** Resolves to all payloads of `name` once there are `count`. */
        async waitForEvents<Name extends keyof ServerEvents>(
            name: Name,
            count = 1
        ) {
            await expect
                .poll(() => getEvents(name).length, { interval: 5 })
                .toBeGreaterThanOrEqual(count);
            return getEvents(name);
        },
        /**
         * Resolves once everything that the in-memory adapter emitted so far
         * has arrived, so that a test can assert the absence of an event.
         */
        async flushEvents() {
            await request('board:leave', { boardId: randomUUID() });
        },
    };
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

export async function connectToBoard(
    user: TestUser,
    boardId: string,
    options?: Parameters<typeof connectSocket>[1]
) {
    const connection = await connectSocket(user, options);
    await connection.joinBoard(boardId);
    return connection;
}

/** Sends one message over a socket of its own. */
export async function sendMessage(
    user: TestUser,
    ...message: Parameters<TestSocket['sendMessage']>
) {
    const connection = await connectSocket(user);
    const sentMessage = await connection.sendMessage(...message);
    connection.socket.disconnect();
    return sentMessage;
}
