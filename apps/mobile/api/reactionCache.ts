import type { QueryClient } from '@tanstack/react-query';

import { applyCacheUpdate } from '@/api/applyCacheUpdate';
import { updateCachedLeaderboards } from '@/api/boardCache';
import { updateCachedMessage } from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import type { Reaction } from '@/api/types';
import { type ReactionKey, replaceReaction } from '@/lib/reactions';

/** Sets a user's reaction to a score or message; undefined removes it. */
export function setCachedReaction(
    queryClient: QueryClient,
    key: ReactionKey,
    reaction: Reaction | undefined
): void {
    const { boardId, targetType, targetId } = key;

    function applyReaction<Target extends { reactions: Reaction[] }>(
        target: Target
    ): Target {
        return {
            ...target,
            reactions: replaceReaction(target.reactions, key, reaction),
        };
    }

    if (targetType === 'message') {
        updateCachedMessage(queryClient, boardId, targetId, applyReaction);
    } else {
        applyCacheUpdate(queryClient, queryKeys.leaderboards(boardId), () =>
            updateCachedLeaderboards(queryClient, boardId, (leaderboard) =>
                leaderboard.ranking.some((entry) => entry.scoreId === targetId)
                    ? applyReaction(leaderboard)
                    : undefined
            )
        );
    }
}

/**
 * Sets an unsaved reaction, and sets it again after every response, which
 * cannot include it yet. Returns the function that unsubscribes.
 */
export function setPendingReaction(
    queryClient: QueryClient,
    key: ReactionKey,
    reaction: Reaction | undefined
): () => void {
    setCachedReaction(queryClient, key, reaction);
    return queryClient.getQueryCache().subscribe((event) => {
        // `manual` marks setQueryData, including this function's own writes.
        if (
            event.type === 'updated' &&
            event.action.type === 'success' &&
            !event.action.manual
        ) {
            setCachedReaction(queryClient, key, reaction);
        }
    });
}
