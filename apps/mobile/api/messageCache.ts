import type { BoardEvents, Message } from '@daymedal/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { applyCacheUpdate } from '@/api/applyCacheUpdate';
import { MAX_PAGE_COUNT } from '@/api/cachePersistence';
import { queryKeys } from '@/api/queryKeys';
import type { MessagePage } from '@/api/types';

/** Pages, and the messages within each, are ordered newest first. */
export type MessageHistory = InfiniteData<MessagePage, string | undefined>;

/** Keeps a late `message:new` from restoring a deleted message. */
const deletedIdsByClient = new WeakMap<QueryClient, Set<string>>();

/** `update` must be idempotent, as `applyCacheUpdate` requires. */
function updateHistory(
    queryClient: QueryClient,
    boardId: string,
    update: (pages: MessagePage[]) => MessagePage[]
): void {
    const queryKey = queryKeys.messages(boardId);
    applyCacheUpdate(queryClient, queryKey, () =>
        queryClient.setQueryData<MessageHistory>(
            queryKey,
            (history) => history && { ...history, pages: update(history.pages) }
        )
    );
}

function mapMessages(
    pages: MessagePage[],
    update: (messages: Message[]) => Message[]
): MessagePage[] {
    return pages.map((page) => ({ ...page, messages: update(page.messages) }));
}

/** Ignores a cached message, and one that belongs to a page not yet loaded. */
function insertMessage(pages: MessagePage[], message: Message): MessagePage[] {
    if (
        pages.some((page) => page.messages.some(({ id }) => id === message.id))
    ) {
        return pages;
    }
    const targetPage = pages.find(
        ({ messages, nextCursor }) =>
            nextCursor === null ||
            messages.some(({ sequence }) => sequence < message.sequence)
    );
    return pages.map((page) =>
        page === targetPage
            ? {
                  ...page,
                  messages: [message, ...page.messages].sort(
                      (first, second) => second.sequence - first.sequence
                  ),
              }
            : page
    );
}

function mergeEdit(cached: Message, edited: Message): Message {
    // A hidden message has no `editedAt` to compare.
    if (cached.isHidden || edited.isHidden) {
        return edited.puzzleDay < cached.puzzleDay ? cached : edited;
    }
    // Reactions have their own events, which may be newer than the edit.
    return (edited.editedAt ?? '') < (cached.editedAt ?? '')
        ? cached
        : { ...edited, reactions: cached.reactions };
}

/** Does nothing if the message is not loaded. `update` must be idempotent. */
export function updateCachedMessage(
    queryClient: QueryClient,
    boardId: string,
    messageId: string,
    update: (message: Message) => Message
): void {
    updateHistory(queryClient, boardId, (pages) =>
        mapMessages(pages, (messages) =>
            messages.map((message) =>
                message.id === messageId ? update(message) : message
            )
        )
    );
}

export function addCachedMessage(
    queryClient: QueryClient,
    message: Message
): void {
    updateHistory(queryClient, message.boardId, (pages) =>
        deletedIdsByClient.get(queryClient)?.has(message.id)
            ? pages
            : insertMessage(pages, message)
    );
}

export function applyCachedEdit(
    queryClient: QueryClient,
    edited: Message
): void {
    // The edit can arrive before the message itself.
    addCachedMessage(queryClient, edited);
    updateCachedMessage(queryClient, edited.boardId, edited.id, (cached) =>
        mergeEdit(cached, edited)
    );
}

export function removeCachedMessage(
    queryClient: QueryClient,
    { id, boardId }: Pick<Message, 'id' | 'boardId'>
): void {
    const deletedIds = deletedIdsByClient.get(queryClient) ?? new Set();
    deletedIdsByClient.set(queryClient, deletedIds.add(id));
    updateHistory(queryClient, boardId, (pages) =>
        mapMessages(pages, (messages) =>
            messages.filter((message) => message.id !== id)
        )
    );
}

/** Whether the score may hide a message that the cache holds as visible. */
export function canScoreHideMessages(
    queryClient: QueryClient,
    boardId: string,
    score: BoardEvents['score:new']
): boolean {
    const history = queryClient.getQueryData<MessageHistory>(
        queryKeys.messages(boardId)
    );
    return (history?.pages ?? [])
        .flatMap((page) => page.messages)
        .some(
            ({ userId, isHidden, puzzleDay }) =>
                userId === score.userId &&
                !isHidden &&
                puzzleDay >= score.puzzleDay
        );
}

/** Also replaces a first fetch in flight, which invalidating alone would join. */
export async function refetchMessages(
    queryClient: QueryClient,
    boardId: string
): Promise<void> {
    const queryKey = queryKeys.messages(boardId);
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
}

/**
 * Merges the newest pages into one and drops the rest. A refetch reads page by
 * page, so several pages would delay the new messages on reopening.
 */
export function compactHistory(
    queryClient: QueryClient,
    boardId: string
): void {
    queryClient.setQueryData<MessageHistory>(
        queryKeys.messages(boardId),
        (history) => {
            const page = history?.pages
                .slice(0, MAX_PAGE_COUNT)
                .reduce((newer, { messages, nextCursor }) => ({
                    ...newer,
                    messages: [...newer.messages, ...messages],
                    nextCursor,
                }));
            return page && { pages: [page], pageParams: [undefined] };
        }
    );
}
