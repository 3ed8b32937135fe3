import {
    onlineManager,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { compactHistory, type MessageHistory } from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { MessagePage } from '@/api/types';

/** Bounds the wait for the newest messages after a long disconnection. */
const MAX_REFETCH_REQUEST_COUNT = 8;

function getOldestSequence({ messages, nextCursor }: MessagePage): number {
    return nextCursor === null ? 0 : (messages.at(-1)?.sequence ?? Infinity);
}

/**
 * Reads from the newest message back to the end of `cachedPage`. Otherwise the
 * messages that arrived since would push loaded ones, which may be on screen,
 * out of the history.
 */
async function refetchNewestPage(
    fetchPage: (cursor?: string) => Promise<MessagePage>,
    cachedPage: MessagePage
): Promise<MessagePage> {
    const endSequence = getOldestSequence(cachedPage);
    let page = await fetchPage();
    for (
        let requestCount = 1;
        requestCount < MAX_REFETCH_REQUEST_COUNT &&
        page.nextCursor !== null &&
        getOldestSequence(page) > endSequence;
        requestCount += 1
    ) {
        const { messages, nextCursor } = await fetchPage(page.nextCursor);
        page = {
            ...page,
            messages: [...page.messages, ...messages],
            nextCursor,
        };
    }
    // Ending at the same message keeps the following pages' ranges too.
    const messages = page.messages.filter(
        ({ sequence }) => sequence >= endSequence
    );
    return messages.length > 0 && messages.length < page.messages.length
        ? { ...page, messages, nextCursor: cachedPage.nextCursor }
        : page;
}

export function useMessagesQuery(
    boardId: string
): UseInfiniteQueryResult<MessageHistory> {
    const { api, queryClient } = useServices();
    const queryKey = queryKeys.messages(boardId);
    // A chat opens at its newest messages, so one page replaces the cached
    // history. Offline, the user may scroll back before the first response.
    const isOpeningRef = useRef(onlineManager.isOnline());

    useEffect(
        () => () => compactHistory(queryClient, boardId),
        [queryClient, boardId]
    );

    async function fetchPage(cursor?: string): Promise<MessagePage> {
        const { data } = await api.listMessages({ id: boardId, cursor });
        isOpeningRef.current = false;
        return data;
    }

    return useInfiniteQuery({
        queryKey,
        queryFn({ pageParam }) {
            const cachedPage =
                queryClient.getQueryData<MessageHistory>(queryKey)?.pages[0];
            return cachedPage && !pageParam && !isOpeningRef.current
                ? refetchNewestPage(fetchPage, cachedPage)
                : fetchPage(pageParam);
        },
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.nextCursor,
        // No message events are merged while the chat is closed.
        staleTime: 0,
    });
}
