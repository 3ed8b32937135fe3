import { z } from 'zod';

import type { PushPayload } from '@/push/pushGateway';
import type { Device } from '@/push/queries';

export interface RelayOptions {
    /** The address of a Gorush server, without `/api/push`. */
    url: string;
    /** APNs needs it as the topic. */
    iosBundleId?: string;
    timeoutMs: number;
}

/** The reasons with which APNs and FCM refuse a token for good. */
const DEAD_TOKEN_PATTERN =
    /^Unregistered$|^ExpiredToken$|^BadDeviceToken$|NotRegistered|InvalidRegistration|Requested entity was not found|not a valid FCM registration token/;

/** Gorush lists failures only when it runs with `core.sync: true`. */
const responseSchema = z.object({
    logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

/** `code` reaches the log, which drops an error's message. */
class RelayError extends Error {
    readonly code: string;

    constructor(code: string) {
        super(`The push relay failed with ${code}`);
        this.code = code;
    }
}

function createNotification(
    relay: RelayOptions,
    device: Device,
    payload: PushPayload
): object {
    const common = {
        tokens: [device.token],
        title: payload.title,
        message: payload.body,
        sound: 'default',
        priority: 'high',
    };
    // expo-notifications reads `content.data` from the custom key `body`: an
    // object in an APNs payload, a JSON string in an FCM one.
    if (device.platform === 'ios') {
        return {
            ...common,
            platform: 1,
            topic: relay.iosBundleId,
            push_type: 'alert',
            'thread-id': payload.data.boardId,
            data: { body: payload.data },
        };
    }
    return {
        ...common,
        platform: 2,
        android: { notification: { channel_id: 'default' } },
        data: { body: JSON.stringify(payload.data) },
    };
}

/** One device a request, because Gorush masks the tokens in its response. */
export async function postToRelay(
    relay: RelayOptions,
    device: Device,
    payload: PushPayload
): Promise<'accepted' | 'deadToken'> {
    const response = await fetch(`${relay.url}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
            notifications: [createNotification(relay, device, payload)],
        }),
        signal: AbortSignal.timeout(relay.timeoutMs),
    });
    if (!response.ok) {
        await response.body?.cancel();
        throw new RelayError(`HTTP ${response.status}`);
    }
    const { logs } = responseSchema.parse(await response.json());
    const failure = logs?.find((entry) => entry.type === 'failed-push');
    if (!failure) {
        return 'accepted';
    }
    if (DEAD_TOKEN_PATTERN.test(failure.error)) {
        return 'deadToken';
    }
    throw new RelayError(failure.type);
}
