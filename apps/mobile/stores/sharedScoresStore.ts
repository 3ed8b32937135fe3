import { createPersistedStore } from '@/stores/createPersistedStore';
import type { PendingScore } from '@/stores/pendingPostsStore';

/** Scores from the share sheet that no account's queue has taken yet. */
export const useSharedScoresStore = createPersistedStore<{
    scores: PendingScore[];
}>('sharedScores', { scores: [] });

/** Resolves once `newScores` are on disk. A repeated result is kept once. */
export async function addSharedScores(
    newScores: PendingScore[]
): Promise<void> {
    await useSharedScoresStore.setState(({ scores }) => ({
        scores: [
            ...scores,
            ...newScores.filter(({ id }) =>
                scores.every((score) => score.id !== id)
            ),
        ],
    }));
}

export function removeSharedScores(ids: string[]): void {
    useSharedScoresStore.setState(({ scores }) => ({
        scores: scores.filter((score) => !ids.includes(score.id)),
    }));
}
