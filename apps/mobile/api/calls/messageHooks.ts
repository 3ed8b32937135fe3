import type { Message, MessageContent } from '@daymedal/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import {
    addCachedMessage,
    applyCachedEdit,
    refetchMessages,
    removeCachedMessage,
} from '@/api/messageCache';
import { type Services, useServices } from '@/api/services';
import type { Draft } from '@/lib/drafts';
import {
    completeMessageEdit,
    endMessageEdit,
    setDraft,
} from '@/stores/draftsStore';
import {
    addPendingPosts,
    type PendingMessage,
} from '@/stores/pendingPostsStore';
import { presentErrorToast } from '@/toast';

/** Queues a message; the queue worker sends it with `deliverMessage`. */
export function queueMessage(boardId: string, draft: Draft): void {
    addPendingPosts([
        {
            ...draft,
            kind: 'message',
            id: randomUUID(),
            boardId,
            createdAt: new Date().toISOString(),
            state: 'queued',
        },
    ]).catch(() => {
        setDraft(boardId, draft);
        presentErrorToast('Couldn’t save your message on this phone.');
    });
}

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

function createErrorHandler(title: string): (error: Error) => void {
    return (error) =>
        presentErrorToast(title, { description: getErrorMessage(error) });
}

/** A failure leaves the edit open in the composer. */
export function useEditMessage(): UseMutationResult<
    Message,
    Error,
    MessageContent
> {
    const { realtime, queryClient } = useServices();
    return useMutation({
        mutationFn: (content: MessageContent) =>
            realtime.request('message:edit', content),
        onSuccess(message, { text, mentions }) {
            applyCachedEdit(queryClient, message);
            completeMessageEdit(message.boardId, message.id, {
                text,
                mentions,
            });
        },
        onError: createErrorHandler('Couldn’t save your edit.'),
    });
}

export function useDeleteMessage(
    boardId: string
): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        async mutationFn(id: string) {
            await api.deleteMessage({ id }).catch((error: unknown) => {
                // The user's other phone may have deleted it first.
                if (!hasErrorCode(error, 'messageNotFound')) {
                    throw error;
                }
            });
            removeCachedMessage(queryClient, { id, boardId });
            endMessageEdit(boardId, id);
        },
        onError: createErrorHandler('Couldn’t delete your message.'),
    });
}

/** Reveals the hidden messages of the puzzle day that is passed to `mutate`. */
export function useCreatePeek(
    boardId: string
): UseMutationResult<unknown, Error, number> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: (puzzleDay: number) =>
            api.createPeek({ id: boardId }, { puzzleDay }),
        onSuccess: () => refetchMessages(queryClient, boardId),
        onError: createErrorHandler('Couldn’t peek.'),
    });
}
