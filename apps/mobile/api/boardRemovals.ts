import type { QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import type { Services } from '@/api/services';
import type { Home } from '@/api/types';

export interface BoardRemoval {
    boardId: string;
    /** 'unknown' when the `board:removed` event was missed. */
    reason: 'left' | 'removed' | 'unknown';
}

const listeners = new Set<(removal: BoardRemoval) => void>();

export function reportBoardRemoval(removal: BoardRemoval): void {
    listeners.forEach((listener) => listener(removal));
}

function getBoardId(queryKey: readonly unknown[]): string | undefined {
    const [prefix, boardId] = queryKey;
    return prefix === queryKeys.boards()[0] && typeof boardId === 'string'
        ? boardId
        : undefined;
}

/**
 * A Home response can predate joining a board, so an open board is refetched
 * and only its own 404 closes it.
 */
function reconcileWithHome(queryClient: QueryClient): void {
    const home = queryClient.getQueryData<Home>(queryKeys.home());
    const missingBoards = {
        queryKey: queryKeys.boards(),
        predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
            !home?.boards.some((board) => board.id === getBoardId(queryKey)),
    };
    queryClient.removeQueries({ ...missingBoards, type: 'inactive' });
    void queryClient.invalidateQueries(missingBoards, { cancelRefetch: false });
}

function detectMissedRemoval(
    queryClient: QueryClient,
    event: QueryCacheNotifyEvent
): void {
    if (event.type !== 'updated') {
        return;
    }
    const { action } = event;
    const queryKey = event.query.queryKey as readonly unknown[];
    const boardId = getBoardId(queryKey);
    if (action.type === 'error') {
        if (boardId && hasErrorCode(action.error, 'boardNotFound')) {
            reportBoardRemoval({ boardId, reason: 'unknown' });
        }
    } else if (action.type === 'success' && !action.manual) {
        if (queryKey[0] === queryKeys.home()[0]) {
            reconcileWithHome(queryClient);
        }
    }
}

/** `onRemoval` can be called more than once for the same board. */
export function subscribeToBoardRemovals(
    { realtime, queryClient }: Services,
    onRemoval: (removal: BoardRemoval) => void
): () => void {
    listeners.add(onRemoval);
    const unsubscribers = [
        () => void listeners.delete(onRemoval),
        realtime.subscribe('board:removed', onRemoval),
        queryClient
            .getQueryCache()
            .subscribe((event) => detectMissedRemoval(queryClient, event)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
