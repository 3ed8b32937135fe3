import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Services, useServices } from '@/api/services';
import type { PushToken } from '@/platform/notifications';

function startRegistration({ adapters, api }: Services): () => void {
    let isStopped = false;
    let sentToken: string | null = null;

    async function registerToken(changedToken?: PushToken): Promise<void> {
        try {
            const pushToken =
                changedToken ?? (await adapters.notifications.getPushToken());
            // Reading the token also reports it as a change.
            if (!isStopped && pushToken.token !== sentToken) {
                sentToken = pushToken.token;
                await api.registerPushToken(null, pushToken);
            }
        } catch {
            // The next foreground or reconnection tries again.
            sentToken = null;
        }
    }

    function registerIfNeeded(): void {
        if (sentToken === null && onlineManager.isOnline()) {
            void registerToken();
        }
    }

    const unsubscribers = [
        adapters.notifications.subscribeToPushToken(
            (pushToken) => void registerToken(pushToken)
        ),
        onlineManager.subscribe(registerIfNeeded),
        focusManager.subscribe(registerIfNeeded),
    ];
    registerIfNeeded();

    return () => {
        isStopped = true;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
}

/** Gives the device token to this session, at launch and when it changes. */
export function usePushTokenRegistration(): void {
    const services = useServices();
    useEffect(() => startRegistration(services), [services]);
}
