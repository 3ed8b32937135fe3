import type { Acknowledgement } from '@daymedal/domain';
import type { Server, Socket } from 'socket.io';

import type { ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { authenticateSession } from '@/features/auth/sessionService';
import { convertToApiError } from '@/http/errorHandler';
import { getSessionRoom, getUserRoom } from '@/realtime/publisher';
import { socketHandlers } from '@/realtime/socketHandlers';

/** The limit of a JSON body. A larger frame closes the connection. */
export const MAX_SOCKET_FRAME_BYTES = 100 * 1024;

/** Bounds the memory that one socket can hold. */
const MAX_PENDING_EVENTS = 200;

type Acknowledge = (acknowledgement: Acknowledgement<unknown>) => void;

function isAcknowledge(value: unknown): value is Acknowledge {
    return typeof value === 'function';
}

function getToken(socket: Socket): string {
    const token: unknown = socket.handshake.auth.token;
    return typeof token === 'string' ? token : '';
}

function createRefusal({
    status,
    code,
    message,
}: ApiError): Acknowledgement<never> {
    return { ok: false, error: { status, code, message } };
}

/** Never rejects. Authenticates again, so that a revoked session stops at once. */
async function processEvent(
    context: ServiceContext,
    socket: Socket,
    eventName: unknown,
    payload: unknown
): Promise<Acknowledgement<unknown>> {
    try {
        const caller = await authenticateSession(context, getToken(socket));
        const handler = socketHandlers.find(
            (candidate) => candidate.eventName === eventName
        );
        if (!handler) {
            throw new ApiError('routeNotFound');
        }
        const data = await handler.respond(context, caller, payload, socket);
        return { ok: true, data };
    } catch (error) {
        return createRefusal(convertToApiError(error, context.logger));
    }
}

/**
 * Processes a socket's events one after the other, so that messages keep their
 * order and `board:leave` cannot overtake `board:join`.
 */
function listenForEvents(
    context: ServiceContext,
    socket: Socket,
    trackTask: (task: Promise<void>) => void
): void {
    let previousEvent = Promise.resolve();
    let pendingCount = 0;

    socket.onAny((eventName: unknown, ...values: unknown[]) => {
        const acknowledge = values.find(isAcknowledge);
        if (pendingCount >= MAX_PENDING_EVENTS) {
            acknowledge?.(createRefusal(new ApiError('tooManyEvents')));
            return;
        }
        pendingCount += 1;
        previousEvent = previousEvent.then(async () => {
            const result = await processEvent(
                context,
                socket,
                eventName,
                values[0]
            );
            pendingCount -= 1;
            acknowledge?.(result);
            if (!result.ok && result.error.code === 'sessionRequired') {
                socket.disconnect();
            }
        });
        trackTask(previousEvent);
    });
}

async function authenticateHandshake(
    context: ServiceContext,
    socket: Socket,
    next: (error?: Error) => void
): Promise<void> {
    try {
        const caller = await authenticateSession(context, getToken(socket));
        await socket.join([
            getUserRoom(caller.userId),
            getSessionRoom(caller.sessionId),
        ]);
        next();
    } catch (error) {
        const { code } = convertToApiError(error, context.logger);
        if (code !== 'sessionRequired') {
            // A client retries a closed transport, but never a refusal.
            socket.conn.close();
        }
        next(new Error(code));
    }
}

export interface Connections {
    /** Resolves when the handshakes and events received so far are processed. */
    drain(): Promise<void>;
}

export function acceptConnections(
    io: Server,
    context: ServiceContext
): Connections {
    const pendingTasks = new Set<Promise<void>>();
    function trackTask(task: Promise<void>): void {
        pendingTasks.add(task);
        void task.finally(() => pendingTasks.delete(task));
    }

    io.use((socket, next) =>
        trackTask(authenticateHandshake(context, socket, next))
    );
    io.on('connection', (socket) =>
        listenForEvents(context, socket, trackTask)
    );
    return {
        async drain() {
            await Promise.all(pendingTasks);
        },
    };
}
