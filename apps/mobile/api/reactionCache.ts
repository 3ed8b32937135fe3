import type { QueryClient } from '@tanstack/react-query';

import { updateCachedLeaderboards } from '@/api/boardCache';
import { updateCachedMessage } from '@/api/messageCache';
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
        updateCachedLeaderboards(queryClient, boardId, (leaderboard) =>
            leaderboard.ranking.some((entry) => entry.scoreId === targetId)
                ? applyReaction(leaderboard)
                : undefined
        );
    }
}
