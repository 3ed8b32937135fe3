import type { ParsedScore } from '@daymedal/domain';
import { useEffect, useState } from 'react';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { createPendingScore } from '@/api/queue/createPendingScore';
import { watchScore } from '@/api/queue/scoreWatchers';
import { playHaptic } from '@/haptics';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
    findCurrentPuzzleDay,
    isKnownAsPlayed,
    type PastedScore,
    type ScoreOutcome,
    type ScoreStatus,
} from '@/lib/scoreStatus';
import {
    addPendingPosts,
    type PendingScore,
    removePendingPost,
    retryPendingPost,
    usePendingScores,
} from '@/stores/pendingPostsStore';
import { presentStorageErrorToast } from '@/toast';

export interface PastedScores {
    entries: PastedScore[];
    /** Queues every entry that is 'ready'. */
    postScores: () => Promise<void>;
    retryScore: (id: string) => void;
    discardScore: (id: string) => void;
}

/** Follows pasted `scores` from their preview, through the queue, to their ranks. */
export function usePastedScores(
    scores: ParsedScore[],
    pastedAt: Date
): PastedScores {
    const home = useHomeQuery().data;
    const isOnline = useIsOnline();
    const pendingScores = usePendingScores();
    const [drafts] = useState(() =>
        scores.map((score) => ({
            printedDay: score.puzzleDay,
            post: createPendingScore(score, pastedAt, pendingScores),
        }))
    );
    const [outcomes, setOutcomes] = useState(() =>
        Object.fromEntries<ScoreOutcome | undefined>(
            pendingScores.map(({ id }) => [id, { kind: 'waiting' }])
        )
    );
    const [isSaving, setIsSaving] = useState(false);

    useEffect(() => {
        const unsubscribers = drafts.map(({ post }) =>
            watchScore(post.id, (outcome) => {
                setOutcomes((current) => ({ ...current, [post.id]: outcome }));
                if (outcome.kind !== 'waiting') {
                    playHaptic(outcome.kind === 'posted' ? 'success' : 'error');
                }
            })
        );
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [drafts]);

    function getStatus(post: PendingScore, puzzleDay: number): ScoreStatus {
        const outcome = outcomes[post.id];
        if (outcome?.kind === 'posted' || outcome?.kind === 'alreadyPosted') {
            return outcome;
        }
        const pendingScore = pendingScores.find(({ id }) => id === post.id);
        if (!pendingScore) {
            const hasPlayed = isKnownAsPlayed(home, post.gameId, puzzleDay);
            return { kind: hasPlayed ? 'alreadyPosted' : 'ready' };
        }
        if (pendingScore.state === 'failed') {
            return { kind: 'failed', message: pendingScore.errorMessage ?? '' };
        }
        // 'waiting' tells the user that the score is saved, so it follows the write.
        const isWaiting = !isOnline || outcome?.kind === 'waiting';
        return { kind: isWaiting && !isSaving ? 'waiting' : 'posting' };
    }

    const entries = drafts.map(({ post, printedDay }): PastedScore => {
        const { id, gameId, rawText, createdAt } = post;
        const currentPuzzleDay = findCurrentPuzzleDay(home, gameId, pastedAt);
        const expectedDay = printedDay ?? currentPuzzleDay;
        const status = getStatus(post, expectedDay);
        return {
            id,
            gameId,
            rawText,
            createdAt,
            puzzleDay:
                status.kind === 'posted' ? status.score.puzzleDay : expectedDay,
            currentPuzzleDay,
            boards: home?.boards.filter((board) => board.gameId === gameId),
            status,
        };
    });

    return {
        entries,
        async postScores() {
            const posts = drafts
                .filter((_, index) => entries[index]?.status.kind === 'ready')
                .map(({ post }) => post);
            setIsSaving(true);
            await addPendingPosts(posts).catch(presentStorageErrorToast);
            setIsSaving(false);
        },
        retryScore: retryPendingPost,
        discardScore: removePendingPost,
    };
}
