import type { Message, MessageContent } from '@daymedal/domain';
import {
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    useMutation,
    type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import {
    addCachedMessage,
    applyCachedEdit,
    dropOldestPages,
    type MessageHistory,
    refetchMessages,
    removeCachedMessage,
} from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import { type Services, useServices } from '@/api/services';
import type { MessagePage } from '@/api/types';
import type { Draft } from '@/lib/drafts';
import { endMessageEdit, setDraft } from '@/stores/draftsStore';
import {
    addPendingPosts,
    type PendingMessage,
} from '@/stores/pendingPostsStore';
import { showErrorToast } from '@/toast';

/**
 * New messages lengthen the first page. A refetch reads as many again, or the
 * oldest loaded ones would disappear while they are on screen.
 */
async function fetchMessagePage(
    { api, queryClient }: Services,
    boardId: string,
    cursor: string | undefined
): Promise<MessagePage> {
    const cached = queryClient.getQueryData<MessageHistory>(
        queryKeys.messages(boardId)
    );
    const minLength = cursor ? 0 : (cached?.pages[0]?.messages.length ?? 0);
    let page = (await api.listMessages({ id: boardId, cursor })).data;
    while (page.nextCursor !== null && page.messages.length < minLength) {
        const { messages, nextCursor } = (
            await api.listMessages({ id: boardId, cursor: page.nextCursor })
        ).data;
        page = {
            ...page,
            messages: [...page.messages, ...messages],
            nextCursor,
        };
    }
    return page;
}

export function useMessagesQuery(
    boardId: string
): UseInfiniteQueryResult<MessageHistory> {
    const services = useServices();
    const { queryClient } = services;

    useEffect(
        () => () => dropOldestPages(queryClient, boardId),
        [queryClient, boardId]
    );

    return useInfiniteQuery({
        queryKey: queryKeys.messages(boardId),
        queryFn: ({ pageParam }) =>
            fetchMessagePage(services, boardId, pageParam),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.nextCursor,
        // No message events are merged while the chat is closed.
        staleTime: 0,
    });
}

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
        showErrorToast('Couldn’t save your message on this phone.');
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
        showErrorToast(title, { description: getErrorMessage(error) });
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
        onSuccess(message) {
            applyCachedEdit(queryClient, message);
            endMessageEdit(message.boardId, message.id);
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
