import type { UserEvents } from '@daymedal/domain';
import type { QueryClient } from '@tanstack/react-query';

import { refetchMessages } from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import type { SocketClient } from '@/api/realtime/socketClient';

type BoardChange = UserEvents['board:changed'];

/**
 * One score, read mark or block announces a change of every board that it
 * affects. Without a batch, each of those events would refetch Home.
 */
const BATCH_DURATION_MS = 50;

function invalidateBoard(
    queryClient: QueryClient,
    boardId: string,
    changes: BoardChange[]
): void {
    const affectsHistory = changes.some(
        (event) =>
            event.boardId === boardId &&
            (event.change === 'members' || event.change === 'visibility')
    );
    void queryClient.invalidateQueries({
        queryKey: queryKeys.standings(boardId),
    });
    // An open chat merges ordinary activity from its own events.
    if (affectsHistory) {
        void refetchMessages(queryClient, boardId);
    }
}

function applyChanges(queryClient: QueryClient, changes: BoardChange[]): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.home() });
    for (const boardId of new Set(changes.map((event) => event.boardId))) {
        invalidateBoard(queryClient, boardId, changes);
    }
    // A block made on the user's other phone arrives as a visibility change.
    if (changes.some((event) => event.change === 'visibility')) {
        void queryClient.invalidateQueries({
            queryKey: queryKeys.blockedUsers(),
        });
    }
}

/** Invalidates what `board:changed` events affect; returns the unsubscriber. */
export function subscribeToBoardChanges(
    realtime: SocketClient,
    queryClient: QueryClient
): () => void {
    const batch: BoardChange[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = realtime.subscribe('board:changed', (event) => {
        batch.push(event);
        if (batch.length === 1) {
            timer = setTimeout(
                () => applyChanges(queryClient, batch.splice(0)),
                BATCH_DURATION_MS
            );
        }
    });
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}
