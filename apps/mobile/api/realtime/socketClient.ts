import type {
    Acknowledgement,
    ClientRequests,
    ServerEvents,
} from '@daymedal/domain';
import { onlineManager } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { ApiError, createUnreachableError, type ErrorCode } from '@/api/errors';
import type { Adapters } from '@/platform/adapters';
import { useTokenStore } from '@/stores/sessionStore';

const MAX_RECONNECTION_DELAY_MS = 15_000;

type Events = ServerEvents & { connect: undefined };

export interface SocketClient {
    /** Connects now, without waiting for the backoff; a no-op if connected. */
    connect(): void;
    disconnect(): void;
    isConnected(): boolean;
    /** Returns the unsubscriber. */
    subscribe<Name extends keyof Events>(
        name: Name,
        onEvent: (payload: Events[Name]) => void
    ): () => void;
    /** Emits an event and resolves to its acknowledged result. */
    request<Name extends keyof ClientRequests>(
        name: Name,
        payload: ClientRequests[Name]['payload']
    ): Promise<ClientRequests[Name]['result']>;
}

export function createSocketClient(
    adapters: Adapters,
    onSessionExpired: () => void
): SocketClient {
    const socket: Socket = adapters.createSocket(adapters.serverUrl, {
        autoConnect: false,
        // Long polling would need sticky sessions behind a load balancer.
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: (sendAuth) => sendAuth({ token: useTokenStore.getState().token }),
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function disconnect(): void {
        clearTimeout(retryTimer);
        socket.disconnect();
    }

    function connect(): void {
        if (!socket.connected) {
            disconnect();
            socket.connect();
        }
    }

    // Socket.IO reconnects by itself only after a transport failure.
    socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') {
            socket.connect();
        }
    });
    socket.on('connect_error', (error) => {
        if (error.message === 'sessionRequired') {
            onSessionExpired();
        } else if (!socket.active) {
            retryTimer = setTimeout(connect, MAX_RECONNECTION_DELAY_MS);
        }
    });

    return {
        connect,
        disconnect() {
            disconnect();
            // Buffered events must not be sent under the next session.
            socket.sendBuffer = [];
        },
        isConnected: () => socket.connected,
        subscribe(name: string, onEvent) {
            socket.on(name, onEvent);
            return () => socket.off(name, onEvent);
        },
        async request(name, payload) {
            if (!onlineManager.isOnline()) {
                throw createUnreachableError();
            }
            const answer = (await socket
                .timeout(REQUEST_TIMEOUT_MS)
                .emitWithAck(name, payload)
                .catch(() => {
                    throw createUnreachableError();
                })) as Acknowledgement<ClientRequests[typeof name]['result']>;
            if (!answer.ok) {
                const { status, code, message } = answer.error;
                throw new ApiError(status, code as ErrorCode, message);
            }
            return answer.data;
        },
    };
}
