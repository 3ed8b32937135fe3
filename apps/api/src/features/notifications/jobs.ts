import type { ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { notificationJobSchema } from '@/features/notifications/schemas';
import { sendPushes } from '@/features/notifications/service';
import { insertJob } from '@/jobs/queries';

/** The last attempt starts after about half an hour. */
const MAX_ATTEMPT_COUNT = 8;

export type NotificationEvent =
    | { type: 'score'; scoreId: string }
    | { type: 'message'; messageId: string }
    | { type: 'reaction'; reactionId: string };

function getSourceId(event: NotificationEvent): string {
    switch (event.type) {
        case 'score':
            return event.scoreId;
        case 'message':
            return event.messageId;
        case 'reaction':
            return event.reactionId;
    }
}

/** Call inside the transaction that writes the score, message or reaction. */
export function enqueueNotification(
    transaction: Queryable,
    event: NotificationEvent
): Promise<void> {
    const sourceId = getSourceId(event);
    return insertJob(transaction, {
        taskName: 'sendNotification',
        payload: { type: event.type, sourceId },
        maxAttemptCount: MAX_ATTEMPT_COUNT,
        key: sourceId,
    });
}

export function runNotificationJob(
    context: ServiceContext,
    payload: unknown
): Promise<void> {
    return sendPushes(context, notificationJobSchema.parse(payload));
}
