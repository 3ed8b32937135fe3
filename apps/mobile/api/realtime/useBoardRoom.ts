import { useEffect } from 'react';

import type { RealtimeClient } from '@/api/realtime/realtimeClient';
import { useServices } from '@/api/services';

interface Room {
    referenceCount: number;
    unsubscribe: () => void;
}

const roomsByBoardId = new Map<string, Room>();

function sendRoomRequest(
    realtime: RealtimeClient,
    name: 'board:join' | 'board:leave',
    boardId: string
): void {
    if (realtime.isConnected()) {
        // A dropped connection joins again on 'connect', and the board's own
        // queries report a lost membership.
        realtime.request(name, { boardId }).catch(() => {});
    }
}

function joinRoom(realtime: RealtimeClient, boardId: string): Room {
    const sendJoin = (): void =>
        sendRoomRequest(realtime, 'board:join', boardId);
    sendJoin();
    return {
        referenceCount: 0,
        unsubscribe: realtime.subscribe('connect', sendJoin),
    };
}

/** Receives the board's socket events while any caller is mounted. */
export function useBoardRoom(boardId: string): void {
    const { realtime } = useServices();

    useEffect(() => {
        const room = roomsByBoardId.get(boardId) ?? joinRoom(realtime, boardId);
        roomsByBoardId.set(boardId, room);
        room.referenceCount += 1;

        return () => {
            room.referenceCount -= 1;
            if (room.referenceCount === 0) {
                roomsByBoardId.delete(boardId);
                room.unsubscribe();
                sendRoomRequest(realtime, 'board:leave', boardId);
            }
        };
    }, [realtime, boardId]);
}
