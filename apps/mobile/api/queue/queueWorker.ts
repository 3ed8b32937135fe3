import { hasErrorCode, isRefusal } from '@/api/errors';
import {
    type PendingPost,
    removePendingPost,
    setPendingPostState,
    usePendingPostsStore,
} from '@/stores/pendingPostsStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface QueueWorker {
    /** Sends now instead of waiting for the backoff. */
    retryNow: () => void;
    stop: () => void;
}

/** Scores go first, because they decide whether a message is hidden. */
function findNextPost(): PendingPost | undefined {
    // A post still 'sending' here was interrupted by the app being killed.
    const posts = usePendingPostsStore
        .getState()
        .posts.filter((post) => post.state !== 'failed');
    return posts.find((post) => post.kind === 'score') ?? posts[0];
}

/** Drains the pending posts through `sendPost`, one at a time and in order. */
export function startQueueWorker(
    sendPost: (post: PendingPost) => Promise<void>
): QueueWorker {
    let isStopped = false;
    let isDraining = false;
    let retryDelay = FIRST_RETRY_DELAY_MS;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** Resolves to false when the post has to be tried again later. */
    async function attemptPost(post: PendingPost): Promise<boolean> {
        setPendingPostState(post.id, 'sending');
        try {
            await sendPost(post);
            removePendingPost(post.id);
            return true;
        } catch (error) {
            if (isRefusal(error) && !hasErrorCode(error, 'sessionRequired')) {
                setPendingPostState(post.id, 'failed', error.message);
                return true;
            }
            setPendingPostState(post.id, 'queued');
            return false;
        }
    }

    async function drainQueue(): Promise<void> {
        if (isDraining) {
            return;
        }
        isDraining = true;
        clearTimeout(retryTimer);
        let post = findNextPost();
        while (post && !isStopped && (await attemptPost(post))) {
            retryDelay = FIRST_RETRY_DELAY_MS;
            post = findNextPost();
        }
        isDraining = false;
        if (post && !isStopped) {
            retryTimer = setTimeout(retryNow, retryDelay);
            retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
        }
    }

    function retryNow(): void {
        void drainQueue();
    }

    const unsubscribe = usePendingPostsStore.subscribe(retryNow);
    retryNow();

    return {
        retryNow,
        stop() {
            isStopped = true;
            clearTimeout(retryTimer);
            unsubscribe();
        },
    };
}
