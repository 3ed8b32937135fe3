import { useEffect } from 'react';

import {
    addCachedMessage,
    applyCachedEdit,
    refetchMessages,
    removeCachedMessage,
} from '@/api/messageCache';
import { useBoardRoom } from '@/api/realtime/useBoardRoom';
import { useServices } from '@/api/services';

/** Keeps the cached history of a board current while its chat is open. */
export function useMessageEvents(boardId: string): void {
    const { realtime, queryClient } = useServices();
    useBoardRoom(boardId);

    useEffect(() => {
        // Events flow only once the join is acknowledged, so only a fetch that
        // starts after it leaves no gap. Joining a room again has no effect.
        function refetchAfterJoin(): void {
            realtime.request('board:join', { boardId }).then(
                () => refetchMessages(queryClient, boardId),
                // A dropped connection runs this again on 'connect'.
                () => {}
            );
        }

        const unsubscribers = [
            realtime.subscribe('connect', refetchAfterJoin),
            realtime.subscribe('message:new', (message) =>
                addCachedMessage(queryClient, message)
            ),
            realtime.subscribe('message:edited', (message) =>
                applyCachedEdit(queryClient, message)
            ),
            realtime.subscribe('message:deleted', (message) =>
                removeCachedMessage(queryClient, message)
            ),
        ];
        if (realtime.isConnected()) {
            refetchAfterJoin();
        }
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [realtime, queryClient, boardId]);
}
