import { useEffect } from 'react';

import {
    addCachedMessage,
    applyCachedEdit,
    canScoreHideMessages,
    refetchMessages,
    removeCachedMessage,
} from '@/api/messageCache';
import { useBoardRoom } from '@/api/realtime/useBoardRoom';
import { useServices } from '@/api/services';

/** Keeps the cached history of a board current while its chat is open. */
export function useMessageEvents(boardId: string): void {
    const { realtime, queryClient } = useServices();
    // Only a fetch that starts after the join leaves no gap before the events.
    useBoardRoom(boardId, () => void refetchMessages(queryClient, boardId));

    useEffect(() => {
        const unsubscribers = [
            realtime.subscribe('message:new', (message) =>
                addCachedMessage(queryClient, message)
            ),
            realtime.subscribe('message:edited', (message) =>
                applyCachedEdit(queryClient, message)
            ),
            realtime.subscribe('message:deleted', (message) =>
                removeCachedMessage(queryClient, message)
            ),
            // A score hides what its author wrote earlier that day from those
            // who have not played, which only the server can decide.
            realtime.subscribe('score:new', (score) => {
                if (canScoreHideMessages(queryClient, boardId, score)) {
                    void refetchMessages(queryClient, boardId);
                }
            }),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [realtime, queryClient, boardId]);
}
