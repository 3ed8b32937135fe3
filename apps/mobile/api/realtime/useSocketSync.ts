import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToBoardChanges } from '@/api/realtime/boardChanges';
import { useServices } from '@/api/services';

/** Keeps the socket connected and the cache current while a user is signed in. */
export function useSocketSync(): void {
    const { realtime, queryClient } = useServices();

    useEffect(() => {
        function updateConnection(): void {
            if (!onlineManager.isOnline()) {
                // A socket whose network is gone counts as connected until its
                // ping times out, which would delay the reconnection.
                realtime.disconnect();
            } else if (focusManager.isFocused()) {
                realtime.connect();
            }
        }

        const unsubscribers = [
            // Events are lost while disconnected.
            realtime.subscribe(
                'connect',
                () =>
                    void queryClient.invalidateQueries(undefined, {
                        cancelRefetch: false,
                    })
            ),
            subscribeToBoardChanges(realtime, queryClient),
            onlineManager.subscribe(updateConnection),
            focusManager.subscribe(updateConnection),
        ];
        realtime.connect();

        return () => {
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            realtime.disconnect();
        };
    }, [realtime, queryClient]);
}
