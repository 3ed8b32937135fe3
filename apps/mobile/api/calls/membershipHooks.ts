import {
    type QueryClient,
    useMutation,
    type UseMutationResult,
} from '@tanstack/react-query';

import {
    findCachedBoardSummary,
    findCachedLeaderboard,
    invalidateHomeAndStandings,
    updateCachedBoardSummary,
    updateCachedLeaderboards,
} from '@/api/boardCache';
import { reportBoardRemoval } from '@/api/boardRemovals';
import { getErrorMessage } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { MembershipChanges } from '@/api/types';
import { useUserStore } from '@/stores/sessionStore';
import { showErrorToast } from '@/toast';

export interface MembershipUpdate extends MembershipChanges {
    boardId: string;
}

export interface MemberRemoval {
    boardId: string;
    userId: string;
}

function applyUpdate(
    queryClient: QueryClient,
    { boardId, muted, manualUnread }: MembershipUpdate
): void {
    if (muted !== undefined) {
        updateCachedBoardSummary(queryClient, boardId, { muted });
        updateCachedLeaderboards(queryClient, boardId, (leaderboard) => ({
            ...leaderboard,
            muted,
        }));
    }
    if (manualUnread !== undefined) {
        updateCachedBoardSummary(queryClient, boardId, {
            isUnread: manualUnread,
        });
    }
}

/** Returns the update that restores the fields which `update` changes. */
function createRollback(
    queryClient: QueryClient,
    { boardId, muted, manualUnread }: MembershipUpdate
): MembershipUpdate {
    const summary = findCachedBoardSummary(queryClient, boardId);
    const board = summary ?? findCachedLeaderboard(queryClient, boardId);
    return {
        boardId,
        muted: muted === undefined ? undefined : board?.muted,
        manualUnread:
            manualUnread === undefined ? undefined : summary?.isUnread,
    };
}

function getFailureMessage({ muted }: MembershipUpdate): string {
    if (muted === undefined) {
        return 'Couldn’t mark the leaderboard unread.';
    }
    return `Couldn’t ${muted ? 'mute' : 'unmute'} the leaderboard.`;
}

/** Shows the change at once, and rolls it back with a toast on failure. */
export function useUpdateMembership(): UseMutationResult<
    unknown,
    Error,
    MembershipUpdate
> {
    const { api, queryClient } = useServices();
    return useMutation({
        // Requests run in order, so the last tap decides.
        scope: { id: 'membership' },
        mutationFn: ({ boardId, ...changes }: MembershipUpdate) =>
            api.updateMembership({ id: boardId }, changes),
        async onMutate(update) {
            // A response in flight would overwrite the optimistic value.
            await Promise.all(
                [queryKeys.home(), queryKeys.leaderboards(update.boardId)].map(
                    (queryKey) => queryClient.cancelQueries({ queryKey })
                )
            );
            const rollback = createRollback(queryClient, update);
            applyUpdate(queryClient, update);
            return rollback;
        },
        onError(error, update, rollback) {
            if (rollback) {
                applyUpdate(queryClient, rollback);
            }
            showErrorToast(getFailureMessage(update), {
                description: getErrorMessage(error),
            });
        },
        onSettled(_result, _error, { boardId }) {
            invalidateHomeAndStandings(queryClient, boardId);
        },
    });
}

/** Leaves the board when `userId` is the user's own; a failure shows a toast. */
export function useRemoveMember(): UseMutationResult<
    unknown,
    Error,
    MemberRemoval
> {
    const { api, queryClient } = useServices();
    const ownUserId = useUserStore((state) => state.user?.id);
    return useMutation({
        mutationFn: ({ boardId, userId }: MemberRemoval) =>
            api.removeMember({ id: boardId, userId }),
        async onSuccess(_result, { boardId, userId }) {
            if (userId === ownUserId) {
                reportBoardRemoval({ boardId, reason: 'left' });
            } else {
                await queryClient.invalidateQueries({
                    queryKey: queryKeys.board(boardId),
                });
            }
        },
        onError: (error, { userId }) =>
            showErrorToast(
                userId === ownUserId
                    ? 'Couldn’t leave the leaderboard.'
                    : 'Couldn’t remove the member.',
                { description: getErrorMessage(error) }
            ),
    });
}
