import type { ReactionInput } from '@daymedal/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { setCachedReaction } from '@/api/reactionCache';
import { useServices } from '@/api/services';
import type { Reaction } from '@/api/types';
import { playHaptic } from '@/haptics';
import { findUserReaction, type ReactionKey } from '@/lib/reactions';
import { useUserStore } from '@/stores/sessionStore';
import { showErrorToast } from '@/toast';

export interface ReactionToggle extends Omit<ReactionInput, 'boardId'> {
    /** The target's reactions as they are on screen. */
    reactions: Reaction[];
}

/** Shared by the requests in flight for one target. */
interface TargetState {
    /** What the server last confirmed: the id to delete and the rollback value. */
    savedReaction: Reaction | undefined;
    requestCount: number;
}

interface ReactionChange {
    key: ReactionKey;
    /** Undefined removes the reaction. */
    reaction: Reaction | undefined;
    target: TargetState;
}

/** Another emoji replaces the user's reaction, and the same one removes it. */
export function useToggleReaction(
    boardId: string
): (toggle: ReactionToggle) => void {
    const { api, queryClient } = useServices();
    const userId = useUserStore((state) => state.user?.id);
    const targetsRef = useRef(new Map<string, TargetState>());

    const { mutate } = useMutation({
        // Requests run in order, so a removal knows the id of the reaction.
        scope: { id: `reactions:${boardId}` },
        async mutationFn({ reaction, target }: ReactionChange) {
            if (reaction) {
                const { targetType, targetId, emoji } = reaction;
                const input = { boardId, targetType, targetId, emoji };
                target.savedReaction = (
                    await api.setReaction(null, input)
                ).data;
            } else if (target.savedReaction) {
                await api
                    .deleteReaction({ id: target.savedReaction.id })
                    .catch(ignoreMissingReaction);
                target.savedReaction = undefined;
            }
        },
        onError: (error) =>
            showErrorToast('Couldn’t save your reaction.', {
                description: getErrorMessage(error),
            }),
        onSettled(_result, _error, { key, target }) {
            target.requestCount -= 1;
            if (target.requestCount === 0) {
                targetsRef.current.delete(key.targetId);
                setCachedReaction(queryClient, key, target.savedReaction);
            }
        },
    });

    return ({ targetType, targetId, emoji, reactions }) => {
        if (userId === undefined) {
            return;
        }
        const key = { boardId, targetType, targetId, userId };
        const shownReaction = findUserReaction(reactions, userId);
        const reaction =
            shownReaction?.emoji === emoji
                ? undefined
                : {
                      id: 'unsaved',
                      sequence: 0,
                      ...shownReaction,
                      ...key,
                      emoji,
                  };
        const target = targetsRef.current.get(targetId) ?? {
            savedReaction: shownReaction,
            requestCount: 0,
        };
        target.requestCount += 1;
        targetsRef.current.set(targetId, target);

        playHaptic('impact');
        setCachedReaction(queryClient, key, reaction);
        mutate({ key, reaction, target });
    };
}

/** The user's other phone may have removed the reaction first. */
function ignoreMissingReaction(error: unknown): void {
    if (!hasErrorCode(error, 'reactionNotFound')) {
        throw error;
    }
}
