import type { BoardEvents, UserEvents } from '@daymedal/domain';
import type { Server } from 'socket.io';

export interface BoardRecipient {
    boardId: string;
    userId: string;
}

/**
 * Services publish after their commit, to the members that the database lists.
 * Rooms are per board and user, so a removed member's socket receives nothing
 * even while it is still in its room.
 */
export interface Publisher {
    publishToBoards<Name extends keyof BoardEvents>(
        recipients: BoardRecipient[],
        name: Name,
        payload: BoardEvents[Name]
    ): void;
    publishToUsers<Name extends keyof UserEvents>(
        userIds: string[],
        name: Name,
        payload: UserEvents[Name]
    ): void;
    disconnectSession(sessionId: string): void;
    disconnectUser(userId: string): void;
}

export function getBoardRoom({ boardId, userId }: BoardRecipient): string {
    return `board:${boardId}:${userId}`;
}

export function getUserRoom(userId: string): string {
    return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
    return `session:${sessionId}`;
}

export function createPublisher(io: Server): Publisher {
    function emitToRooms(
        rooms: string[],
        name: string,
        payload: unknown
    ): void {
        // Socket.IO reads an empty room list as "every socket".
        if (rooms.length > 0) {
            io.to(rooms).emit(name, payload);
        }
    }

    return {
        publishToBoards: (recipients, name, payload) =>
            emitToRooms(recipients.map(getBoardRoom), name, payload),
        publishToUsers: (userIds, name, payload) =>
            emitToRooms(userIds.map(getUserRoom), name, payload),
        disconnectSession: (sessionId) =>
            io.in(getSessionRoom(sessionId)).disconnectSockets(true),
        disconnectUser: (userId) =>
            io.in(getUserRoom(userId)).disconnectSockets(true),
    };
}
