import { hasErrorCode, isRefusal } from '@/api/errors';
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

/** Includes 'sending' posts, which a killed app leaves behind. */
function listUnsentPosts(): PendingPost[] {
    return usePendingPostsStore
        .getState()
        .posts.filter((post) => post.state !== 'failed');
}

/** Scores go first, because they decide whether a message is hidden. */
function findNextPost(): PendingPost | undefined {
    const posts = listUnsentPosts();
    return posts.find((post) => post.kind === 'score') ?? posts[0];
}

function convertErrorToOutcome(error: unknown): ScoreOutcome {
    if (hasErrorCode(error, 'scoreAlreadyPosted')) {
        return { kind: 'alreadyPosted' };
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
            return convertErrorToOutcome(error);
        }
    }

    function applyOutcome(post: PendingPost, outcome: Outcome): void {
        // A post that has to wait holds up every post behind it.
        const affectedPosts =
            outcome.kind === 'waiting' ? listUnsentPosts() : [post];
        for (const affectedPost of affectedPosts) {
            if (affectedPost.kind === 'score' && outcome.kind !== 'delivered') {
                onScoreOutcome(affectedPost, outcome);
            }
        }
        if (outcome.kind === 'waiting') {
            setPendingPostState(post.id, 'queued');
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
        for (let post = findNextPost(); post; post = findNextPost()) {
            setPendingPostState(post.id, 'sending');
            const outcome = await sendPost(post);
            if (isStopped) {
                return;
            }
            applyOutcome(post, outcome);
            if (outcome.kind === 'waiting') {
                retryTimer = setTimeout(() => void drainQueue(), retryDelay);
                retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
                break;
            }
            retryDelay = FIRST_RETRY_DELAY_MS;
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
