import { getErrorMessage, hasErrorCode, isRefusal } from '@/api/errors';
import type { PostedScore } from '@/api/types';
import type { ScoreOutcome } from '@/lib/scoreStatus';
import {
    type PendingMessage,
    type PendingPost,
    type PendingScore,
    removePendingPost,
    setPendingPostState,
    usePendingPostsStore,
} from '@/stores/pendingPostsStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface QueueDependencies {
    sendScore: (post: PendingScore) => Promise<PostedScore>;
    sendMessage: (post: PendingMessage) => Promise<void>;
    onScoreOutcome: (post: PendingScore, outcome: ScoreOutcome) => void;
}

export interface QueueWorker {
    /** Sends now and restarts the backoff. */
    retryNow: () => void;
    /** A response that arrives afterwards is ignored. */
    stop: () => void;
}

type Outcome = ScoreOutcome | { kind: 'delivered' };

/**
 * A server error can be specific to one score, so the other scores are still
 * tried. Any other wait concerns all posts, and messages keep their order.
 */
function isQueueBlocked(post: PendingPost, outcome: Outcome): boolean {
    return (
        outcome.kind === 'waiting' &&
        (post.kind === 'message' || outcome.serverMessage === undefined)
    );
}

/** Includes 'sending' posts, which a killed app leaves behind. */
function listUnsentPosts(): PendingPost[] {
    return usePendingPostsStore
        .getState()
        .posts.filter((post) => post.state !== 'failed');
}

/** Messages wait for every score, which decides whether they are hidden. */
function findNextPost(skippedIds: Set<string>): PendingPost | undefined {
    const posts = listUnsentPosts();
    const scores = posts.filter((post) => post.kind === 'score');
    return (scores.length > 0 ? scores : posts).find(
        (post) => !skippedIds.has(post.id)
    );
}

function convertErrorToOutcome(error: unknown): ScoreOutcome {
    if (hasErrorCode(error, 'scoreAlreadyPosted')) {
        return { kind: 'alreadyPosted' };
    }
    if (hasErrorCode(error, 'internalError')) {
        return { kind: 'waiting', serverMessage: getErrorMessage(error) };
    }
    // After an expired session, the post waits for the same user to sign in.
    return isRefusal(error) && error.code !== 'sessionRequired'
        ? { kind: 'failed', message: error.message }
        : { kind: 'waiting' };
}

/** Drains the pending posts, one at a time and in order. */
export function startQueueWorker({
    sendScore,
    sendMessage,
    onScoreOutcome,
}: QueueDependencies): QueueWorker {
    let isStopped = false;
    let isDraining = false;
    let retryDelay = FIRST_RETRY_DELAY_MS;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendPost(post: PendingPost): Promise<Outcome> {
        try {
            if (post.kind === 'score') {
                return { kind: 'posted', score: await sendScore(post) };
            }
            await sendMessage(post);
            return { kind: 'delivered' };
        } catch (error) {
            // A retry gets this for a message that was stored, then deleted.
            return hasErrorCode(error, 'messageNotFound')
                ? { kind: 'delivered' }
                : convertErrorToOutcome(error);
        }
    }

    function applyOutcome(post: PendingPost, outcome: Outcome): void {
        const affectedPosts = isQueueBlocked(post, outcome)
            ? listUnsentPosts()
            : [post];
        for (const affectedPost of affectedPosts) {
            if (affectedPost.kind === 'score' && outcome.kind !== 'delivered') {
                onScoreOutcome(affectedPost, outcome);
            }
        }
        if (outcome.kind === 'waiting') {
            setPendingPostState(post.id, 'queued', outcome.serverMessage);
        } else if (outcome.kind === 'failed') {
            setPendingPostState(post.id, 'failed', outcome.message);
        } else {
            removePendingPost(post.id);
        }
    }

    async function drainQueue(): Promise<void> {
        if (isDraining || isStopped) {
            return;
        }
        isDraining = true;
        clearTimeout(retryTimer);
        const skippedIds = new Set<string>();
        for (
            let post = findNextPost(skippedIds);
            post;
            post = findNextPost(skippedIds)
        ) {
            setPendingPostState(post.id, 'sending', post.errorMessage);
            const outcome = await sendPost(post);
            if (isStopped) {
                return;
            }
            applyOutcome(post, outcome);
            if (outcome.kind === 'waiting') {
                skippedIds.add(post.id);
            } else {
                retryDelay = FIRST_RETRY_DELAY_MS;
            }
            if (isQueueBlocked(post, outcome)) {
                break;
            }
        }
        if (skippedIds.size > 0) {
            retryTimer = setTimeout(() => void drainQueue(), retryDelay);
            retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
        }
        isDraining = false;
    }

    const unsubscribe = usePendingPostsStore.subscribe(() => void drainQueue());
    void drainQueue();

    return {
        retryNow() {
            retryDelay = FIRST_RETRY_DELAY_MS;
            void drainQueue();
        },
        stop() {
            isStopped = true;
            clearTimeout(retryTimer);
            unsubscribe();
        },
    };
}
