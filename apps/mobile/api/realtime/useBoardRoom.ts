import { useEffect, useEffectEvent } from 'react';

import type { SocketClient } from '@/api/realtime/socketClient';
import { useServices } from '@/api/services';

interface Room {
    /** One for each mounted caller of `useBoardRoom`. */
    joinListeners: Set<() => void>;
    unsubscribe: () => void;
}

const roomsByBoardId = new Map<string, Room>();

function sendRoomRequest(
    realtime: SocketClient,
    name: 'board:join' | 'board:leave',
    boardId: string,
    onAcknowledged?: () => void
): void {
    if (realtime.isConnected()) {
        // A dropped connection joins again on 'connect', and the board's own
        // queries report a lost membership.
        realtime.request(name, { boardId }).then(onAcknowledged, () => {});
    }
}

function joinRoom(realtime: SocketClient, boardId: string): Room {
    const joinListeners = new Set<() => void>();
    const sendJoin = (): void =>
        sendRoomRequest(realtime, 'board:join', boardId, () =>
            joinListeners.forEach((listener) => listener())
        );
    sendJoin();
    return {
        joinListeners,
        unsubscribe: realtime.subscribe('connect', sendJoin),
    };
}

/**
 * Receives the board's socket events while any caller is mounted. `onJoined`
 * runs when a join is acknowledged, which is when events start or resume. It
 * does not run for a join that was acknowledged before the caller mounted.
 */
export function useBoardRoom(boardId: string, onJoined?: () => void): void {
    const { realtime } = useServices();
    const handleJoined = useEffectEvent(() => onJoined?.());

    useEffect(() => {
        const room = roomsByBoardId.get(boardId) ?? joinRoom(realtime, boardId);
        const listener = (): void => handleJoined();
        roomsByBoardId.set(boardId, room);
        room.joinListeners.add(listener);

        return () => {
            room.joinListeners.delete(listener);
            if (room.joinListeners.size === 0) {
                roomsByBoardId.delete(boardId);
                room.unsubscribe();
                sendRoomRequest(realtime, 'board:leave', boardId);
            }
        };
    }, [realtime, boardId]);
}
