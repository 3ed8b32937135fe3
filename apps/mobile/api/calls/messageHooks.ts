import { addCachedMessage } from '@/api/messageCache';
import type { Services } from '@/api/services';
import type { PendingMessage } from '@/stores/pendingPostsStore';

/** Sends a pending message and puts the stored one into the cached history. */
export async function deliverMessage(
    { realtime, queryClient }: Services,
    { id, boardId, text, mentions }: PendingMessage
): Promise<void> {
    const message = await realtime.request('message:send', {
        id,
        boardId,
        text,
        mentions,
    });
    addCachedMessage(queryClient, message);
}
