import type { ParsedScore } from '@daymedal/domain';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

import type { PendingPost, PendingScore } from '@/stores/pendingPostsStore';

/**
 * A result that is among `unsentPosts` keeps its id and time, so that repeating
 * it offline neither lists it twice nor ends in "Already posted today."
 */
export function createPendingScore(
    { gameId, rawText }: ParsedScore,
    sharedAt: Date,
    unsentPosts: PendingPost[]
): PendingScore {
    const repeatedPost = unsentPosts.find(
        (post) =>
            post.kind === 'score' &&
            post.rawText === rawText &&
            // An undated result can have the same text on another day.
            dayjs(post.createdAt).isSame(sharedAt, 'day')
    );
    return {
        kind: 'score',
        id: repeatedPost?.id ?? randomUUID(),
        createdAt: repeatedPost?.createdAt ?? sharedAt.toISOString(),
        state: 'queued',
        gameId,
        rawText,
    };
}
