import type { GameId, Mention } from '@daymedal/domain';

import { createPersistedStore } from '@/stores/createPersistedStore';

interface PendingPostBase {
    /** Also the id on the server, which makes a retry idempotent. */
    id: string;
    createdAt: string;
    state: 'queued' | 'sending' | 'failed';
    /** The server's reason, while `state` is 'failed'. */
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

export function addPendingPosts(newPosts: PendingPost[]): void {
    usePendingPostsStore.setState(({ posts }) => ({
        posts: [...posts, ...newPosts],
    }));
}

export function setPendingPostState(
    id: string,
    state: PendingPost['state'],
    errorMessage?: string
): void {
    usePendingPostsStore.setState(({ posts }) => ({
        posts: posts.map((post) =>
            post.id === id ? { ...post, state, errorMessage } : post
        ),
    }));
}

export function removePendingPost(id: string): void {
    usePendingPostsStore.setState(({ posts }) => ({
        posts: posts.filter((post) => post.id !== id),
    }));
}
