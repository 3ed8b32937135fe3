import type { UserEvents } from '@daymedal/domain';
import {
    focusManager,
    onlineManager,
    type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';

function invalidateBoard(
    queryClient: QueryClient,
    { boardId, change }: UserEvents['board:changed']
): void {
    const affectsHistory = change === 'members' || change === 'visibility';
    void queryClient.invalidateQueries({ queryKey: queryKeys.home() });
    void queryClient.invalidateQueries({
        queryKey: queryKeys.standings(boardId),
    });
    // An open chat merges ordinary activity from its own events.
    void queryClient.invalidateQueries({
        queryKey: queryKeys.messages(boardId),
        refetchType: affectsHistory ? 'active' : 'none',
    });
}

/** Keeps the socket connected and the cache current while a user is signed in. */
export function useRealtimeConnection(): void {
    const { realtime, queryClient } = useServices();

    useEffect(() => {
        function connectIfAvailable(): void {
            if (onlineManager.isOnline() && focusManager.isFocused()) {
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
            realtime.subscribe('board:changed', (event) =>
                invalidateBoard(queryClient, event)
            ),
            onlineManager.subscribe(connectIfAvailable),
            focusManager.subscribe(connectIfAvailable),
        ];
        realtime.connect();

        return () => {
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            realtime.disconnect();
        };
    }, [realtime, queryClient]);
}
