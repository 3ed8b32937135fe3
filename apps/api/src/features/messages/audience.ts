import type { BoardEvents, GameId, Message } from '@daymedal/domain';

import type { ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import {
    type Recipient,
    listReaderIds,
    listRecipients,
} from '@/features/messages/audienceQueries';

export interface MessageViewer extends Recipient {
    isHidden: boolean;
}

/** Lists the members who have not blocked the author of `message`. */
export async function listMessageViewers(
    database: Queryable,
    message: Message,
    gameId: GameId,
    now: Date
): Promise<MessageViewer[]> {
    const members = await listRecipients(
        database,
        message.boardId,
        message.userId
    );
    const readerIds = await listReaderIds(
        database,
        { ...message, gameId },
        members,
        now
    );
    return members.map((member) => ({
        ...member,
        isHidden: !readerIds.has(member.userId),
    }));
}

/** Reduces `message` to what one viewer may receive. */
export function redactMessage(
    message: Message,
    viewer: Pick<MessageViewer, 'isHidden' | 'blockedUserIds'>
): Message {
    if (viewer.isHidden) {
        return {
            ...message,
            isHidden: true,
            text: null,
            mentions: [],
            reactions: [],
            editedAt: null,
        };
    }
    return {
        ...message,
        reactions: message.reactions.filter(
            (reaction) => !viewer.blockedUserIds.includes(reaction.userId)
        ),
    };
}

function publishActivityChange(
    context: ServiceContext,
    boardId: string,
    recipients: Recipient[]
): void {
    context.realtime.publishToUsers(
        recipients.map((recipient) => recipient.userId),
        'board:changed',
        { boardId, change: 'activity' }
    );
}

/** Publishes an event that all `recipients` receive unredacted. */
export function publishBoardEvent<
    Name extends 'message:deleted' | 'reaction:new' | 'reaction:removed',
>(
    context: ServiceContext,
    name: Name,
    payload: BoardEvents[Name],
    recipients: Recipient[]
): void {
    const { boardId } = payload;
    context.realtime.publishToBoards(
        recipients.map(({ userId }) => ({ boardId, userId })),
        name,
        payload
    );
    publishActivityChange(context, boardId, recipients);
}

/** Emits once per distinct redaction: two emits, unless a block applies. */
export function publishMessage(
    context: ServiceContext,
    name: 'message:new' | 'message:edited',
    message: Message,
    viewers: MessageViewer[]
): void {
    const { boardId } = message;
    const groups = new Map<string, { payload: Message; userIds: string[] }>();
    for (const viewer of viewers) {
        const payload = redactMessage(message, viewer);
        const key = payload.isHidden
            ? 'hidden'
            : payload.reactions.map((reaction) => reaction.id).join();
        const group = groups.get(key) ?? { payload, userIds: [] };
        group.userIds.push(viewer.userId);
        groups.set(key, group);
    }
    for (const { payload, userIds } of groups.values()) {
        context.realtime.publishToBoards(
            userIds.map((userId) => ({ boardId, userId })),
            name,
            payload
        );
    }
    publishActivityChange(context, boardId, viewers);
}
