import type { Clock } from '@/context';
import type { Queryable } from '@/database/database';
import { postToRelay, type RelayOptions } from '@/push/gorush';
import type { PushGateway, PushPayload } from '@/push/pushGateway';
import {
    deletePushToken,
    type Device,
    listDevices,
    upsertPushToken,
} from '@/push/queries';

export function createRelayPushGateway(
    database: Queryable,
    clock: Clock,
    relay: RelayOptions
): PushGateway {
    /** Resolves to whether the relay accepted the push. */
    async function sendToDevice(
        device: Device,
        payload: PushPayload
    ): Promise<boolean> {
        const outcome = await postToRelay(relay, device, payload);
        if (outcome === 'deadToken') {
            await deletePushToken(database, device.token);
        }
        return outcome === 'accepted';
    }

    return {
        register: (token) => upsertPushToken(database, token),
        async send(userId, payload) {
            const devices = await listDevices(database, userId, clock.getNow());
            const results = await Promise.allSettled(
                devices.map((device) => sendToDevice(device, payload))
            );
            const isDelivered = results.some(
                (result) => result.status === 'fulfilled' && result.value
            );
            const failure = results.find(
                (result) => result.status === 'rejected'
            );
            // A retry would repeat the push on the devices that have it.
            if (failure && !isDelivered) {
                throw failure.reason;
            }
        },
    };
}
