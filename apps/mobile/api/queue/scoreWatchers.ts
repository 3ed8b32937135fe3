import type { ScoreOutcome } from '@/lib/scoreStatus';

type ScoreWatcher = (outcome: ScoreOutcome) => void;

const watchers = new Map<string, ScoreWatcher>();

/**
 * Hands the outcomes of the pending score `id` to `watcher` instead of the
 * toast. Returns the unsubscriber.
 */
export function watchScore(id: string, watcher: ScoreWatcher): () => void {
    watchers.set(id, watcher);
    return () => {
        if (watchers.get(id) === watcher) {
            watchers.delete(id);
        }
    };
}

export function findScoreWatcher(id: string): ScoreWatcher | undefined {
    return watchers.get(id);
}
