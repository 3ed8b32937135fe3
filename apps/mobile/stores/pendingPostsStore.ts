import type { GameId, Mention } from '@daymedal/domain';

import { createPersistedStore } from '@/stores/createPersistedStore';

interface PendingPostBase {
    /** Also the id on the server, which makes a retry idempotent. */
    id: string;
    createdAt: string;
    state: 'queued' | 'sending' | 'failed';
    /** The reason for a refusal, or for a server error that is being retried. */
    errorMessage?: string;
}

export interface PendingScore extends PendingPostBase {
    kind: 'score';
    gameId: GameId;
    rawText: string;
}

export interface PendingMessage extends PendingPostBase {
    kind: 'message';
    boardId: string;
    text: string;
    mentions: Mention[];
}

export type PendingPost = PendingScore | PendingMessage;

export const usePendingPostsStore = createPersistedStore<{
    posts: PendingPost[];
}>('pendingPosts', { posts: [] });

/**
 * Resolves once `newPosts` are on disk, and rejects without queuing them if the
 * write fails. A post replaces the one that has its id.
 */
export async function addPendingPosts(newPosts: PendingPost[]): Promise<void> {
    const previousPosts = usePendingPostsStore.getState().posts;
    const addedPosts = newPosts.filter(({ id }) =>
        previousPosts.every((post) => post.id !== id)
    );
    const keptPosts = previousPosts.map(
        (post) => newPosts.find(({ id }) => id === post.id) ?? post
    );
    try {
        await usePendingPostsStore.setState({
            posts: [...keptPosts, ...addedPosts],
        });
    } catch (error) {
        addedPosts.forEach(({ id }) => removePendingPost(id));
        throw error;
    }
}

/** If the write fails, the next launch only repeats an idempotent request. */
function updatePosts(update: (posts: PendingPost[]) => PendingPost[]): void {
    void Promise.allSettled([
        usePendingPostsStore.setState(({ posts }) => ({
            posts: update(posts),
        })),
    ]);
}

export function setPendingPostState(
    id: string,
    state: PendingPost['state'],
    errorMessage?: string
): void {
    updatePosts((posts) =>
        posts.map((post) =>
            post.id === id ? { ...post, state, errorMessage } : post
        )
    );
}

export function removePendingPost(id: string): void {
    updatePosts((posts) => posts.filter((post) => post.id !== id));
}

export function retryPendingPost(id: string): void {
    setPendingPostState(id, 'queued');
}

export function usePendingScores(): PendingScore[] {
    const posts = usePendingPostsStore((state) => state.posts);
    return posts.filter((post) => post.kind === 'score');
}
