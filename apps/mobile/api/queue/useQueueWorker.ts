import {
    focusManager,
    onlineManager,
    type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { deliverMessage } from '@/api/calls/messageHooks';
import { queryKeys } from '@/api/queryKeys';
import { startQueueWorker } from '@/api/queue/queueWorker';
import { findScoreWatcher } from '@/api/queue/scoreWatchers';
import { useServices } from '@/api/services';
import type { Home, PostedScore } from '@/api/types';
import type { ScoreOutcome } from '@/lib/scoreStatus';
import type { PendingScore } from '@/stores/pendingPostsStore';
import { useTokenStore } from '@/stores/sessionStore';

function applyPostedScore(queryClient: QueryClient, score: PostedScore): void {
    // Otherwise the game returns to "Not played today" until Home is refetched.
    queryClient.setQueryData<Home>(
        queryKeys.home(),
        (home) =>
            home && {
                ...home,
                games: home.games.map((game) =>
                    game.gameId === score.gameId &&
                    game.puzzleDay === score.puzzleDay
                        ? { ...game, hasPlayed: true }
                        : game
                ),
            }
    );
    for (const { boardId } of score.placements) {
        void queryClient.invalidateQueries({
            queryKey: queryKeys.board(boardId),
        });
    }
}

/** Sends the pending posts while a user is signed in. */
export function useQueueWorker(
    onUnwatchedOutcome: (post: PendingScore, outcome: ScoreOutcome) => void
): void {
    const services = useServices();

    const handleScoreOutcome = useEffectEvent(
        (post: PendingScore, outcome: ScoreOutcome) => {
            const { queryClient } = services;
            const watcher = findScoreWatcher(post.id);
            if (watcher) {
                watcher(outcome);
            } else if (outcome.kind !== 'waiting') {
                onUnwatchedOutcome(post, outcome);
            }
            if (outcome.kind === 'posted') {
                applyPostedScore(queryClient, outcome.score);
            }
            if (outcome.kind === 'posted' || outcome.kind === 'alreadyPosted') {
                void queryClient.invalidateQueries({
                    queryKey: queryKeys.home(),
                });
            }
        }
    );

    useEffect(() => {
        const { api, realtime } = services;
        const worker = startQueueWorker({
            sendScore: async ({ id, rawText, createdAt: sharedAt }) =>
                (await api.postScore(null, { id, rawText, sharedAt })).data,
            sendMessage: (post) => deliverMessage(services, post),
            onScoreOutcome: (post, outcome) =>
                handleScoreOutcome(post, outcome),
        });
        const retryIfAvailable = (isAvailable: boolean): void => {
            if (isAvailable) {
                worker.retryNow();
            }
        };
        const unsubscribers = [
            onlineManager.subscribe(retryIfAvailable),
            focusManager.subscribe(retryIfAvailable),
            realtime.subscribe('connect', worker.retryNow),
            // Stops with the session, without waiting for React to unmount.
            useTokenStore.subscribe(({ token }) => {
                if (token === null) {
                    worker.stop();
                }
            }),
            worker.stop,
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [services]);
}
