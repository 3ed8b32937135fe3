import {
    type QueryClient,
    useMutation,
    type UseMutationResult,
    useMutationState,
} from '@tanstack/react-query';

import {
    findCachedBoardSummary,
    findCachedLeaderboard,
    invalidateHomeAndStandings,
    updateCachedBoardSummary,
    updateCachedLeaderboards,
} from '@/api/boardCache';
import { reportBoardRemoval } from '@/api/boardRemovals';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Member, MembershipChanges } from '@/api/types';
import { createWriteTracker } from '@/api/writeSeries';
import { presentErrorToast, presentSuccessToast } from '@/toast';

export interface MembershipUpdate extends MembershipChanges {
    boardId: string;
}

const beginWrite = createWriteTracker<MembershipUpdate>();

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
            const series = beginWrite(
                queryClient,
                `${update.boardId}:${update.muted === undefined ? 'manualUnread' : 'muted'}`,
                createRollback(queryClient, update)
            );
            applyUpdate(queryClient, update);
            return series;
        },
        onSuccess(_result, update, series) {
            series.savedValue = update;
        },
        onError(error, update) {
            presentErrorToast(getFailureMessage(update), {
                description: getErrorMessage(error),
            });
        },
        onSettled(_result, _error, { boardId }, series) {
            if (series?.endWrite()) {
                applyUpdate(queryClient, series.savedValue);
                invalidateHomeAndStandings(queryClient, boardId);
            }
        },
    });
}

/** `mutate` takes the board's id; a failure shows a toast. */
export function useLeaveBoard(
    userId: string
): UseMutationResult<unknown, Error, string> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (boardId: string) =>
            api.removeMember({ id: boardId, userId }),
        onSuccess: (_result, boardId) =>
            reportBoardRemoval({ boardId, reason: 'left' }),
        onError(error, boardId) {
            if (hasErrorCode(error, 'boardNotFound')) {
                reportBoardRemoval({ boardId, reason: 'unknown' });
            } else {
                presentErrorToast('Couldn’t leave the leaderboard.', {
                    description: getErrorMessage(error),
                });
            }
        },
    });
}

export interface MemberRemovals {
    /** The members whose removal is in flight. */
    removingUserIds: string[];
    removeMember: (member: Member) => void;
}

export function useMemberRemovals(boardId: string): MemberRemovals {
    const { api, queryClient } = useServices();
    const mutationKey = ['removeMember', boardId];
    const { mutate } = useMutation({
        mutationKey,
        mutationFn: ({ userId }: Member) =>
            api.removeMember({ id: boardId, userId }),
        async onSuccess(_result, { name }) {
            await queryClient.invalidateQueries({
                queryKey: queryKeys.board(boardId),
            });
            presentSuccessToast(`Removed ${name}`);
        },
        onError: (error, { name }) =>
            presentErrorToast(`Couldn’t remove ${name}.`, {
                description: getErrorMessage(error),
            }),
    });
    const removingUserIds = useMutationState({
        filters: { mutationKey, status: 'pending' },
        select: ({ state }) => (state.variables as Member).userId,
    });
    return { removingUserIds, removeMember: mutate };
}
