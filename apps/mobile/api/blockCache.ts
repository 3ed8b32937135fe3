import type { QueryClient } from '@tanstack/react-query';

import { updateCachedLeaderboards } from '@/api/boardCache';
import type { MessageHistory } from '@/api/messageCache';
import { queryKeys } from '@/api/queryKeys';
import type { Home, Member } from '@/api/types';

/** The prefixes of the responses that a block changes. */
const AFFECTED_QUERY_KEYS = [
    queryKeys.blockedUsers(),
    queryKeys.home(),
    queryKeys.boards(),
];

function excludeUser<Item extends { userId: string }>(
    items: Item[],
    userId: string
): Item[] {
    return items.filter((item) => item.userId !== userId);
}

function removeFromHistory(
    history: MessageHistory,
    userId: string
): MessageHistory {
    const pages = history.pages.map((page) => ({
        ...page,
        messages: excludeUser(page.messages, userId).map((message) => ({
            ...message,
            reactions: excludeUser(message.reactions, userId),
        })),
    }));
    return { ...history, pages };
}

/** A closed chat is not refetched, and would open on the blocked messages. */
function removeCachedContent(queryClient: QueryClient, userId: string): void {
    const home = queryClient.getQueryData<Home>(queryKeys.home());
    for (const { id: boardId } of home?.boards ?? []) {
        queryClient.setQueryData<MessageHistory>(
            queryKeys.messages(boardId),
            (history) => history && removeFromHistory(history, userId)
        );
        updateCachedLeaderboards(queryClient, boardId, (leaderboard) => ({
            ...leaderboard,
            reactions: excludeUser(leaderboard.reactions, userId),
        }));
    }
}

/** Applies a block or unblock that the server has confirmed. */
export async function applyCachedBlock(
    queryClient: QueryClient,
    member: Member,
    isBlocked: boolean
): Promise<void> {
    // A response in flight may predate the change.
    await Promise.all(
        AFFECTED_QUERY_KEYS.map((queryKey) =>
            queryClient.cancelQueries({ queryKey })
        )
    );
    queryClient.setQueryData<Member[]>(
        queryKeys.blockedUsers(),
        (members) =>
            members && [
                ...excludeUser(members, member.userId),
                ...(isBlocked ? [member] : []),
            ]
    );
    if (isBlocked) {
        removeCachedContent(queryClient, member.userId);
    }
    for (const queryKey of AFFECTED_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey });
    }
}
