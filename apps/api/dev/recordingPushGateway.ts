import type { PushGateway, PushPayload, PushToken } from '@/push/pushGateway';

export interface RecordedPush extends PushPayload {
    userId: string;
}

export interface RecordingPushGateway extends PushGateway {
    registeredTokens: PushToken[];
    sentPushes: RecordedPush[];
}

/** Records every send, whether or not the user has registered a token. */
export function createRecordingPushGateway(
    onSend?: (push: RecordedPush) => void
): RecordingPushGateway {
    const registeredTokens: PushToken[] = [];
    const sentPushes: RecordedPush[] = [];
    return {
        registeredTokens,
        sentPushes,
        register(token) {
            registeredTokens.push(token);
            return Promise.resolve();
        },
        send(userId, payload) {
            const push = { userId, ...payload };
            sentPushes.push(push);
            onSend?.(push);
            return Promise.resolve();
        },
    };
}
