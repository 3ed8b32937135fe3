import type { Message, MessageContent } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import {
    advanceReadPositions,
    insertActivity,
} from '@/features/activities/queries';
import {
    findMembership,
    lockBoardRow,
    type Membership,
} from '@/features/memberships/queries';
import { lockMembership } from '@/features/memberships/service';
import {
    listMessageViewers,
    type MessageViewer,
    publishBoardEvent,
    publishMessage,
    redactMessage,
} from '@/features/messages/audience';
import { listRecipients } from '@/features/messages/audienceQueries';
import {
    deleteMentions,
    deleteMessage,
    findMessage,
    insertMentions,
    insertMessage,
    updateMessage,
} from '@/features/messages/queries';
import type { SendMessageInput } from '@/features/messages/schemas';
import { enqueueNotification } from '@/features/notifications/jobs';
import { listBlockedUserIds } from '@/features/safety/blockQueries';
import { getCurrentPuzzle } from '@/timeZones';

export async function requireMessage(
    database: Queryable,
    messageId: string
): Promise<Message> {
    const message = await findMessage(database, messageId);
    if (!message) {
        throw new ApiError('messageNotFound');
    }
    return message;
}

/** Locks the message's board and returns the author's membership. */
async function lockOwnMessage(
    transaction: Queryable,
    messageId: string,
    userId: string
): Promise<Membership> {
    const { boardId } = await requireMessage(transaction, messageId);
    await lockBoardRow(transaction, boardId);
    // Read again, because the previous lock holder may have deleted it.
    const message = await requireMessage(transaction, messageId);
    const author = await findMembership(transaction, boardId, userId);
    if (!author) {
        throw new ApiError('messageNotFound');
    }
    if (message.userId !== userId) {
        throw new ApiError('messageAuthorRequired');
    }
    return author;
}

async function redactOwnMessage(
    database: Queryable,
    message: Message
): Promise<Message> {
    return redactMessage(message, {
        isHidden: false,
        blockedUserIds: await listBlockedUserIds(database, message.userId),
    });
}

/** Returns undefined if a message with this id exists or was deleted. */
async function storeMessage(
    transaction: Queryable,
    { userId, timeZone }: Caller,
    input: SendMessageInput,
    now: Date
): Promise<{ message: Message; viewers: MessageViewer[] } | undefined> {
    const { id: messageId, boardId } = input;
    const { gameId, activitySequence } = await lockMembership(
        transaction,
        boardId,
        userId
    );
    const message = await insertMessage(transaction, {
        ...input,
        userId,
        // Under the board's lock, insertActivity assigns this number next.
        sequence: activitySequence + 1,
        puzzleDay: getCurrentPuzzle(gameId, timeZone, now).puzzleDay,
        createdAt: now,
    });
    if (!message) {
        return undefined;
    }
    const mentions = await insertMentions(transaction, boardId, input);
    await insertActivity(transaction, [boardId], {
        kind: 'message',
        channel: 'messages',
        userId,
        messageId,
        createdAt: now,
    });
    await advanceReadPositions(transaction, userId, [boardId]);
    await enqueueNotification(transaction, { type: 'message', messageId });
    return {
        message: { ...message, mentions },
        viewers: await listMessageViewers(transaction, message, gameId, now),
    };
}

/** A retry of `input.id` returns the stored message and publishes nothing. */
export async function sendMessage(
    context: ServiceContext,
    caller: Caller,
    input: SendMessageInput
): Promise<Message> {
    const { database, rateLimiters } = context;
    const { userId } = caller;
    try {
        await rateLimiters.consume(
            'messagesPerUser',
            userId,
            'tooManyMessages'
        );
    } catch (error) {
        // Refusing a retry would show a delivered message as failed.
        if (!(await findMessage(database, input.id))) {
            throw error;
        }
    }
    const stored = await database.runTransaction((transaction) =>
        storeMessage(transaction, caller, input, context.clock.getNow())
    );
    if (stored) {
        publishMessage(context, 'message:new', stored.message, stored.viewers);
        return stored.message;
    }
    const existing = await requireMessage(database, input.id);
    if (existing.userId !== userId || existing.boardId !== input.boardId) {
        throw new ApiError('messageIdConflict');
    }
    await rateLimiters.refund('messagesPerUser', userId);
    return redactOwnMessage(database, existing);
}

/**
 * The message moves to the author's current puzzle day, so that an edit cannot
 * put today's answer into a message that everybody may already read.
 */
export async function editMessage(
    context: ServiceContext,
    caller: Caller,
    content: MessageContent
): Promise<Message> {
    const now = context.clock.getNow();
    const { message, viewers } = await context.database.runTransaction(
        async (transaction) => {
            const { boardId, gameId } = await lockOwnMessage(
                transaction,
                content.id,
                caller.userId
            );
            await updateMessage(transaction, {
                ...content,
                puzzleDay: getCurrentPuzzle(gameId, caller.timeZone, now)
                    .puzzleDay,
                editedAt: now,
            });
            await deleteMentions(transaction, content.id);
            await insertMentions(transaction, boardId, content);
            const edited = await requireMessage(transaction, content.id);
            return {
                message: edited,
                viewers: await listMessageViewers(
                    transaction,
                    edited,
                    gameId,
                    now
                ),
            };
        }
    );
    publishMessage(context, 'message:edited', message, viewers);
    return redactOwnMessage(context.database, message);
}

export async function removeMessage(
    context: ServiceContext,
    { userId }: Pick<Caller, 'userId'>,
    messageId: string
): Promise<void> {
    const { boardId } = await context.database.runTransaction(
        async (transaction) => {
            const author = await lockOwnMessage(transaction, messageId, userId);
            await deleteMessage(transaction, messageId);
            return author;
        }
    );
    publishBoardEvent(
        context,
        'message:deleted',
        { id: messageId, boardId },
        await listRecipients(context.database, boardId, userId)
    );
}
