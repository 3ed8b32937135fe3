import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import {
    deleteBlock,
    insertBlock,
    listBlockedMembers,
    listSharedBoardIds,
} from '@/features/safety/blockQueries';
import type { BlockedUsers } from '@/features/safety/schemas';

/** Only the blocker is told: the blocked user must not learn of a block. */
function publishVisibilityChange(
    context: ServiceContext,
    userId: string,
    boardIds: string[]
): void {
    for (const boardId of boardIds) {
        context.realtime.publishToUsers([userId], 'board:changed', {
            boardId,
            change: 'visibility',
        });
    }
}

export async function getBlockedUsers(
    context: ServiceContext,
    caller: Caller
): Promise<BlockedUsers> {
    return { users: await listBlockedMembers(context.database, caller.userId) };
}

export async function blockUser(
    context: ServiceContext,
    { userId }: Caller,
    blockedUserId: string
): Promise<void> {
    if (blockedUserId === userId) {
        throw new ApiError('invalidRequest', 'You can’t block yourself.');
    }
    const { database } = context;
    const boardIds = await listSharedBoardIds(database, userId, blockedUserId);
    if (boardIds.length === 0) {
        throw new ApiError(
            'memberNotFound',
            'That person isn’t on any of your leaderboards.'
        );
    }
    await insertBlock(database, userId, blockedUserId);
    publishVisibilityChange(context, userId, boardIds);
}

export async function unblockUser(
    context: ServiceContext,
    { userId }: Caller,
    blockedUserId: string
): Promise<void> {
    const { database } = context;
    await deleteBlock(database, userId, blockedUserId);
    publishVisibilityChange(
        context,
        userId,
        await listSharedBoardIds(database, userId, blockedUserId)
    );
}
