import type { Caller, ServiceContext } from '@/context';
import { listReaderIds } from '@/features/messages/audienceQueries';
import {
    createMessagePayload,
    createReactionPayload,
    createScorePayload,
} from '@/features/notifications/payloads';
import {
    insertPushDeliveries,
    listMessageRecipients,
    listReactionRecipients,
    listScoreRecipients,
} from '@/features/notifications/queries';
import type { NotificationJob } from '@/features/notifications/schemas';
import type { PushPayload, PushToken } from '@/push/pushGateway';
import { getCurrentPuzzle } from '@/timeZones';

interface Push {
    userId: string;
    payload: PushPayload;
}

async function listScorePushes(
    context: ServiceContext,
    scoreId: string
): Promise<Push[]> {
    const recipients = await listScoreRecipients(context.database, scoreId);
    return recipients.map((recipient) => ({
        userId: recipient.userId,
        payload: createScorePayload(
            recipient,
            getCurrentPuzzle(
                recipient.gameId,
                recipient.timeZone,
                context.clock.getNow()
            ).puzzleDay
        ),
    }));
}

async function listMessagePushes(
    context: ServiceContext,
    messageId: string
): Promise<Push[]> {
    const recipients = await listMessageRecipients(context.database, messageId);
    const [firstRecipient] = recipients;
    if (!firstRecipient) {
        return [];
    }
    const { boardId, gameId } = firstRecipient;
    const readerIds = await listReaderIds(
        context.database,
        { id: messageId, boardId, gameId },
        recipients,
        context.clock.getNow()
    );
    return recipients.map((recipient) => ({
        userId: recipient.userId,
        payload: createMessagePayload(
            recipient,
            readerIds.has(recipient.userId)
        ),
    }));
}

async function listReactionPushes(
    context: ServiceContext,
    reactionId: string
): Promise<Push[]> {
    const recipients = await listReactionRecipients(
        context.database,
        reactionId
    );
    return recipients.map((recipient) => ({
        userId: recipient.userId,
        payload: createReactionPayload(recipient),
    }));
}

const PUSH_LISTERS = {
    score: listScorePushes,
    message: listMessagePushes,
    reaction: listReactionPushes,
};

/**
 * Sends to every recipient who has not had this push, and rejects if any send
 * failed. Each attempt reads the settings and the hidden state afresh.
 */
export async function sendPushes(
    context: ServiceContext,
    { type, sourceId }: NotificationJob
): Promise<void> {
    const { pushGateway } = context;
    if (!pushGateway) {
        return;
    }
    const pushes = await PUSH_LISTERS[type](context, sourceId);
    const results = await Promise.allSettled(
        pushes.map(async ({ userId, payload }) => {
            await pushGateway.send(userId, payload);
            return userId;
        })
    );
    await insertPushDeliveries(
        context.database,
        sourceId,
        results
            .filter((result) => result.status === 'fulfilled')
            .map((result) => result.value),
        context.clock.getNow()
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
        throw failure.reason;
    }
}

export async function registerPushToken(
    context: ServiceContext,
    caller: Caller,
    device: Omit<PushToken, 'sessionId'>
): Promise<void> {
    await context.pushGateway?.register({
        ...device,
        sessionId: caller.sessionId,
    });
}
