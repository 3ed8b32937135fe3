import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
    findCachedBoardSummary,
    findCachedLeaderboard,
    removeCachedBoard,
} from '@/api/boardCache';
import {
    type BoardRemoval,
    subscribeToBoardRemovals,
} from '@/api/boardRemovals';
import { useServices } from '@/api/services';
import { navigationRef } from '@/navigation/routes';
import { setDraft, setMessageEdit } from '@/stores/draftsStore';
import {
    removePendingPost,
    usePendingPostsStore,
} from '@/stores/pendingPostsStore';
import { presentInfoToast } from '@/toast';

const EXPLANATIONS = {
    left: 'You left',
    removed: 'You were removed from',
    unknown: 'You’re no longer a member of',
};

/** Returns whether any screen of the board was open. */
function closeBoardScreens(boardId: string): boolean {
    const state = navigationRef.getRootState();
    const routes = state?.routes.filter(
        ({ params }) =>
            !(params && 'boardId' in params && params.boardId === boardId)
    );
    if (!state || !routes || routes.length === state.routes.length) {
        return false;
    }
    navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
    return true;
}

function discardUnsentMessages(boardId: string): void {
    setDraft(boardId, undefined);
    setMessageEdit(boardId, undefined);
    for (const post of usePendingPostsStore.getState().posts) {
        if (post.kind === 'message' && post.boardId === boardId) {
            removePendingPost(post.id);
        }
    }
}

function handleRemoval(
    queryClient: QueryClient,
    { boardId, reason }: BoardRemoval
): void {
    const board =
        findCachedBoardSummary(queryClient, boardId) ??
        findCachedLeaderboard(queryClient, boardId);
    const wasOpen = closeBoardScreens(boardId);
    removeCachedBoard(queryClient, boardId);
    discardUnsentMessages(boardId);
    // A repeated report of the same removal finds neither, and stays silent.
    if (board || wasOpen) {
        const boardName = board ? `“${board.name}”` : 'that leaderboard';
        presentInfoToast(`${EXPLANATIONS[reason]} ${boardName}.`);
    }
}

/** Closes and forgets a board that the user left or was removed from. */
export function useBoardRemovals(): void {
    const services = useServices();
    useEffect(
        () =>
            subscribeToBoardRemovals(services, (removal) =>
                handleRemoval(services.queryClient, removal)
            ),
        [services]
    );
}
