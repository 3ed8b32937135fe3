import type { Reaction, ReactionInput } from '@daymedal/domain';
import { randomUUID } from 'node:crypto';

import type { Caller, ServiceContext } from '@/context';
import { getOnlyRow, type Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import {
    advanceReadPositions,
    insertActivity,
} from '@/features/activities/queries';
import type { Membership } from '@/features/memberships/queries';
import { lockMembership } from '@/features/memberships/service';
import {
    listMessageViewers,
    publishBoardEvent,
} from '@/features/messages/audience';
import {
    listRecipients,
    type Recipient,
} from '@/features/messages/audienceQueries';
import { requireMessage } from '@/features/messages/service';
import { enqueueNotification } from '@/features/notifications/jobs';
import {
    deleteReaction,
    findOwnReaction,
    findReactionToTarget,
    findScoreAuthorId,
    insertReaction,
    type ReactionTarget,
} from '@/features/reactions/queries';

interface TargetAudience {
    authorId: string;
    /** The members who see the target and have not blocked the reacting user. */
    recipients: Recipient[];
}

async function requireTargetAudience(
    transaction: Queryable,
    { userId, gameId }: Membership,
    { boardId, targetType, targetId }: ReactionTarget,
    now: Date
): Promise<TargetAudience> {
    if (targetType === 'score') {
        const authorId = await findScoreAuthorId(
            transaction,
            boardId,
            targetId
        );
        if (!authorId) {
            throw new ApiError('reactionScoreNotFound');
        }
        return {
            authorId,
            recipients: await listRecipients(transaction, boardId, userId),
        };
    }
    const message = await requireMessage(transaction, targetId);
    if (message.boardId !== boardId) {
        throw new ApiError('messageNotFound');
    }
    const viewers = await listMessageViewers(transaction, message, gameId, now);
    return {
        authorId: message.userId,
        recipients: viewers.filter(
            (viewer) =>
                !viewer.isHidden && !viewer.blockedUserIds.includes(userId)
        ),
    };
}

async function storeReaction(
    transaction: Queryable,
    reaction: Omit<Reaction, 'sequence'>,
    targetUserId: string,
    now: Date
): Promise<Reaction> {
    const { id: reactionId, boardId, userId, targetType } = reaction;
    const { sequence } = getOnlyRow(
        await insertActivity(transaction, [boardId], {
            kind: 'reaction',
            channel: targetType === 'score' ? 'scores' : 'messages',
            userId,
            reactionId,
            targetUserId,
            createdAt: now,
        })
    );
    await insertReaction(transaction, { ...reaction, sequence }, now);
    await advanceReadPositions(transaction, userId, [boardId]);
    await enqueueNotification(transaction, { type: 'reaction', reactionId });
    return { ...reaction, sequence };
}

/**
 * Another emoji replaces the caller's reaction and keeps its id. The same emoji
 * changes nothing, so that a retry causes no second push.
 */
export async function setReaction(
    context: ServiceContext,
    { userId }: Caller,
    input: ReactionInput
): Promise<Reaction> {
    const now = context.clock.getNow();
    const result = await context.database.runTransaction(
        async (transaction) => {
            const member = await lockMembership(
                transaction,
                input.boardId,
                userId
            );
            const { authorId, recipients } = await requireTargetAudience(
                transaction,
                member,
                input,
                now
            );
            if (!recipients.some((recipient) => recipient.userId === userId)) {
                throw new ApiError('messageHidden');
            }
            const previous = await findReactionToTarget(
                transaction,
                input,
                userId
            );
            if (previous?.emoji === input.emoji) {
                return { reaction: previous, recipients: [] };
            }
            if (previous) {
                await deleteReaction(transaction, previous.id);
            }
            const reaction = await storeReaction(
                transaction,
                { ...input, id: previous?.id ?? randomUUID(), userId },
                authorId,
                now
            );
            return { reaction, recipients };
        }
    );
    publishBoardEvent(
        context,
        'reaction:new',
        result.reaction,
        result.recipients
    );
    return result.reaction;
}

export async function removeReaction(
    context: ServiceContext,
    { userId }: Caller,
    reactionId: string
): Promise<void> {
    const reaction = await findOwnReaction(
        context.database,
        reactionId,
        userId
    );
    if (!reaction) {
        throw new ApiError('reactionNotFound');
    }
    const { boardId, targetType, targetId } = reaction;
    const { recipients } = await context.database.runTransaction(
        async (transaction) => {
            const member = await lockMembership(transaction, boardId, userId);
            if (!(await deleteReaction(transaction, reactionId))) {
                throw new ApiError('reactionNotFound');
            }
            return requireTargetAudience(
                transaction,
                member,
                reaction,
                context.clock.getNow()
            );
        }
    );
    publishBoardEvent(
        context,
        'reaction:removed',
        { id: reactionId, boardId, userId, targetType, targetId },
        recipients
    );
}
