import type { Caller, ServiceContext } from '@/context';
import {
    lockMembership,
    requireMembership,
} from '@/features/memberships/service';
import { redactMessage } from '@/features/messages/audience';
import {
    insertPeek,
    listMessages,
    MESSAGE_PAGE_SIZE,
} from '@/features/messages/queries';
import type { MessagePage } from '@/features/messages/schemas';
import { getCurrentPuzzle } from '@/timeZones';

export async function getMessagePage(
    context: ServiceContext,
    caller: Caller,
    boardId: string,
    cursor: string | undefined
): Promise<MessagePage> {
    const { database, clock } = context;
    const viewer = await requireMembership(database, boardId, caller.userId);
    const { activitySequence, gameId } = viewer;
    const rows = await listMessages(database, {
        viewer,
        viewerDay: getCurrentPuzzle(gameId, caller.timeZone, clock.getNow())
            .puzzleDay,
        beforeSequence: cursor ? Number(cursor) : activitySequence + 1,
    });
    const messages = rows
        .slice(0, MESSAGE_PAGE_SIZE)
        .map(({ blockedUserIds, ...message }) =>
            redactMessage(message, {
                isHidden: message.isHidden,
                blockedUserIds,
            })
        );
    return {
        messages,
        nextCursor:
            rows.length > MESSAGE_PAGE_SIZE
                ? String(messages.at(-1)?.sequence)
                : null,
        activitySequence,
    };
}

export async function createPeek(
    context: ServiceContext,
    caller: Caller,
    boardId: string,
    puzzleDay: number
): Promise<void> {
    await context.database.runTransaction(async (transaction) => {
        const viewer = await lockMembership(
            transaction,
            boardId,
            caller.userId
        );
        await insertPeek(transaction, viewer, puzzleDay);
    });
    context.realtime.publishToUsers([caller.userId], 'board:changed', {
        boardId,
        change: 'visibility',
    });
}
