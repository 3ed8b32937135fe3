import { z } from 'zod';

import { requireMembership } from '@/features/memberships/service';
import { messageSocketHandlers } from '@/features/messages/socketHandlers';
import { reactionSocketHandlers } from '@/features/reactions/socketHandlers';
import { getBoardRoom } from '@/realtime/publisher';
import {
    defineSocketHandler,
    type SocketHandler,
} from '@/realtime/socketHandler';
import { idSchema } from '@/validation';

const boardRoomSchema = z.object({ boardId: idSchema });

export const socketHandlers: SocketHandler[] = [
    defineSocketHandler(
        'board:join',
        boardRoomSchema,
        async (context, { userId }, { boardId }, socket) => {
            await requireMembership(context.database, boardId, userId);
            await socket.join(getBoardRoom({ boardId, userId }));
            return null;
        }
    ),
    defineSocketHandler(
        'board:leave',
        boardRoomSchema,
        async (_context, { userId }, { boardId }, socket) => {
            await socket.leave(getBoardRoom({ boardId, userId }));
            return null;
        }
    ),
    ...messageSocketHandlers,
    ...reactionSocketHandlers,
];
