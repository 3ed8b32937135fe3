import { useEffect, useEffectEvent } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import { watchScore } from '@/api/queue/scoreWatchers';
import { useQueueWorker } from '@/api/queue/useQueueWorker';
import { useServices } from '@/api/services';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScoreOutcome } from '@/lib/scoreStatus';
import { showScoreToast } from '@/navigation/scoreToasts';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';
import { addPendingPosts, type PendingScore } from '@/stores/pendingPostsStore';
import {
    removeSharedScores,
    useSharedScoresStore,
} from '@/stores/sharedScoresStore';
import { presentStorageErrorToast } from '@/toast';

/** Runs the queue, feeds it the shared scores, and reports results in toasts. */
export function usePostQueue(): void {
    const { queryClient } = useServices();
    const sharedScores = useSharedScoresStore((state) => state.scores);
    const hasPendingInvite = usePendingInviteStore(({ code }) => code !== null);
    // A score shared before sign-in belongs on the invite's board too.
    const isJoining = useIsOnline() && hasPendingInvite;

    function showOutcome(post: PendingScore, outcome: ScoreOutcome): void {
        showScoreToast(
            post,
            outcome,
            queryClient.getQueryData(queryKeys.home())
        );
    }

    useQueueWorker(showOutcome);

    const queueSharedScores = useEffectEvent(async (scores: PendingScore[]) => {
        const saved = addPendingPosts(scores);
        // A share is answered even when it has to wait, but only once.
        for (const score of scores) {
            const stopWatching = watchScore(score.id, (outcome) => {
                stopWatching();
                void Promise.allSettled([saved]).then(() =>
                    showOutcome(score, outcome)
                );
            });
        }
        // In this order, a kill in between repeats the same ids and loses nothing.
        await saved;
        removeSharedScores(scores.map((score) => score.id));
    });

    useEffect(() => {
        if (sharedScores.length === 0) {
            return undefined;
        }
        const queueScores = (): void =>
            void queueSharedScores(sharedScores).catch(
                presentStorageErrorToast
            );
        if (!isJoining) {
            queueScores();
            return undefined;
        }
        // A join that keeps failing must not hide the share for good.
        const timer = setTimeout(queueScores, REQUEST_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [sharedScores, isJoining]);
}
