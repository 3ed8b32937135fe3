import { useEffect } from 'react';

import { setCachedReaction } from '@/api/reactionCache';
import { useServices } from '@/api/services';

/** Merges reactions into the cached leaderboards and messages. */
export function useReactionEvents(): void {
    const { realtime, queryClient } = useServices();

    useEffect(() => {
        const unsubscribers = [
            realtime.subscribe('reaction:new', (reaction) =>
                setCachedReaction(queryClient, reaction, reaction)
            ),
            realtime.subscribe('reaction:removed', (key) =>
                setCachedReaction(queryClient, key, undefined)
            ),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [realtime, queryClient]);
}
