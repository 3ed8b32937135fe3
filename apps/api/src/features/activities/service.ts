import type { Caller, ServiceContext } from '@/context';
import {
    advanceReadPositions,
    insertReadMarks,
    updateReadPosition,
} from '@/features/activities/queries';
import type { ReadPosition } from '@/features/activities/schemas';
import { requireMembership } from '@/features/memberships/service';
import { lockUser } from '@/features/users/service';

/**
 * Only for a real change: an open screen refetches on this event and reports
 * what it has read again, which would otherwise loop.
 */
function publishReadStateChanged(
    context: ServiceContext,
    userId: string,
    boardId: string
): void {
    context.realtime.publishToUsers([userId], 'board:changed', {
        boardId,
        change: 'activity',
    });
}

/** Ignores a score that is gone or is on no board of the caller. */
export async function createReadMarks(
    context: ServiceContext,
    { userId }: Caller,
    scoreIds: string[]
): Promise<void> {
    const changedBoardIds = await context.database.runTransaction(
        async (transaction) => {
            await lockUser(transaction, userId);
            const boardIds = await insertReadMarks(
                transaction,
                userId,
                scoreIds,
                context.clock.getNow()
            );
            await advanceReadPositions(transaction, userId, boardIds);
            return boardIds;
        }
    );
    for (const boardId of changedBoardIds) {
        publishReadStateChanged(context, userId, boardId);
    }
}

export async function changeReadPosition(
    context: ServiceContext,
    { userId }: Caller,
    boardId: string,
    { channel, sequence }: ReadPosition
): Promise<void> {
    const { database } = context;
    const { activitySequence } = await requireMembership(
        database,
        boardId,
        userId
    );
    const hasChanged = await updateReadPosition(database, boardId, userId, {
        channel,
        // A position past the end would mark future activity as read.
        sequence: Math.min(sequence, activitySequence),
    });
    if (hasChanged) {
        await advanceReadPositions(database, userId, [boardId]);
        publishReadStateChanged(context, userId, boardId);
    }
}
