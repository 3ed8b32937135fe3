import type { ReactionInput } from '@daymedal/domain';
import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { setCachedReaction, setPendingReaction } from '@/api/reactionCache';
import { useServices } from '@/api/services';
import type { Reaction } from '@/api/types';
import { createWriteTracker, type WriteSeries } from '@/api/writeSeries';
import { playHaptic } from '@/haptics';
import { findUserReaction, type ReactionKey } from '@/lib/reactions';
import { useUserStore } from '@/stores/sessionStore';
import { presentErrorToast } from '@/toast';

export interface ReactionToggle extends Omit<ReactionInput, 'boardId'> {
    /** The target's reactions as they are on screen. */
    reactions: Reaction[];
}

interface ReactionChange {
    key: ReactionKey;
    /** Undefined removes the reaction. */
    reaction: Reaction | undefined;
    series: WriteSeries<Reaction | undefined>;
    unsubscribe: () => void;
}

const beginWrite = createWriteTracker<Reaction | undefined>();

/** Another emoji replaces the user's reaction, and the same one removes it. */
export function useToggleReaction(
    boardId: string
): (toggle: ReactionToggle) => void {
    const { api, queryClient, realtime } = useServices();
    const userId = useUserStore((state) => state.user?.id);

    const { mutate } = useMutation({
        // Requests run in order, so a removal knows the id of the reaction.
        scope: { id: `reactions:${boardId}` },
        async mutationFn({ reaction, series }: ReactionChange) {
            if (reaction) {
                const { targetType, targetId, emoji } = reaction;
                const input = { boardId, targetType, targetId, emoji };
                // Over the socket, it stays in order with the chat's other writes.
                series.savedValue =
                    targetType === 'message'
                        ? await realtime.request('reaction:add', input)
                        : (await api.setReaction(null, input)).data;
            } else if (series.savedValue) {
                await api
                    .deleteReaction({ id: series.savedValue.id })
                    .catch(ignoreMissingReaction);
                series.savedValue = undefined;
            }
        },
        onError: (error) =>
            presentErrorToast('Couldn’t save your reaction.', {
                description: getErrorMessage(error),
            }),
        onSettled(_result, _error, { key, series, unsubscribe }) {
            unsubscribe();
            if (series.endWrite()) {
                setCachedReaction(queryClient, key, series.savedValue);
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
        const series = beginWrite(
            queryClient,
            `${boardId}:${targetId}`,
            shownReaction
        );

        playHaptic('impact');
        const unsubscribe = setPendingReaction(queryClient, key, reaction);
        mutate({ key, reaction, series, unsubscribe });
    };
}

/** The user's other phone may have removed the reaction first. */
function ignoreMissingReaction(error: unknown): void {
    if (!hasErrorCode(error, 'reactionNotFound')) {
        throw error;
    }
}
