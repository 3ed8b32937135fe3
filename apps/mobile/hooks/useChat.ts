import type { UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';

import { useLeaderboardQuery } from '@/api/calls/leaderboardHooks';
import { useMessagesQuery } from '@/api/calls/messageHistoryHooks';
import type { MessageHistory } from '@/api/messageCache';
import { useMessageEvents } from '@/api/realtime/useMessageEvents';
import type { Leaderboard } from '@/api/types';
import { useChatReadPosition } from '@/hooks/useChatReadPosition';
import { useRollover } from '@/hooks/useRollover';
import { useUser } from '@/hooks/useUser';
import {
    buildChatItems,
    type ChatItem,
    type ChatMessage,
    type OlderMessagesState,
} from '@/lib/chatItems';
import { getCurrentPuzzleDay } from '@/lib/dates';
import {
    type PendingMessage,
    usePendingPostsStore,
    usePendingScores,
} from '@/stores/pendingPostsStore';

type MessagesQuery = ReturnType<typeof useMessagesQuery>;

interface Chat {
    board: Leaderboard | undefined;
    items: ChatItem[];
    /** The query that the chat cannot be shown without, while it has no data. */
    pendingQuery: UseQueryResult | MessagesQuery | undefined;
    /** The messages that posting today's score would reveal. */
    spoilerCount: number;
    olderMessagesState: OlderMessagesState;
    loadOlderMessages: () => void;
}

function convertToChatMessage(
    { id, text, mentions, createdAt, state, errorMessage }: PendingMessage,
    userId: string
): ChatMessage {
    return {
        id,
        userId,
        text,
        mentions,
        createdAt,
        deliveryState: state,
        errorMessage,
        // The server assigns these two.
        sequence: 0,
        puzzleDay: 0,
        isHidden: false,
        reactions: [],
        editedAt: null,
    };
}

/** Lists the stored messages oldest first, then those not yet among them. */
function listMessages(
    history: MessageHistory | undefined,
    pendingMessages: PendingMessage[],
    userId: string
): ChatMessage[] {
    const stored = history?.pages.flatMap((page) => page.messages) ?? [];
    const pending = pendingMessages
        .filter((post) => stored.every(({ id }) => id !== post.id))
        .map((post) => convertToChatMessage(post, userId));
    return [...stored.reverse(), ...pending];
}

function getOlderMessagesState(query: MessagesQuery): OlderMessagesState {
    if (query.data && !query.hasNextPage) {
        return 'none';
    }
    if (query.fetchStatus !== 'idle') {
        return 'loading';
    }
    return query.isFetchNextPageError || !query.data ? 'failed' : 'available';
}

/** Loads a board's chat, keeps it current and marks it as read. */
export function useChat(boardId: string): Chat {
    const user = useUser();
    const boardQuery = useLeaderboardQuery(boardId);
    const messagesQuery = useMessagesQuery(boardId);
    const board = boardQuery.data;
    const history = messagesQuery.data;
    const now = useRollover(board?.nextRolloverAt);
    const pendingMessages = usePendingPostsStore(
        useShallow(({ posts }) =>
            posts
                .filter((post) => post.kind === 'message')
                .filter((post) => post.boardId === boardId)
        )
    );
    const hasQueuedScore = usePendingScores().some(
        ({ gameId, state }) => gameId === board?.gameId && state !== 'failed'
    );
    useMessageEvents(boardId);
    useChatReadPosition(boardId, board && history);

    const messages = listMessages(history, pendingMessages, user.id);
    const currentPuzzleDay = board ? getCurrentPuzzleDay(board, now) : 0;
    const hasPlayedToday =
        board?.hasPlayedToday && board.currentPuzzleDay === currentPuzzleDay;
    const spoilers = messages.filter(
        ({ isHidden, puzzleDay }) => isHidden && puzzleDay === currentPuzzleDay
    );

    return {
        board,
        items: board
            ? buildChatItems({
                  messages,
                  members: board.members,
                  userId: user.id,
                  gameId: board.gameId,
                  currentPuzzleDay,
                  hasOlderMessages: messagesQuery.hasNextPage,
                  now,
              })
            : [],
        pendingQuery: [messagesQuery, boardQuery].find(({ data }) => !data),
        spoilerCount: hasPlayedToday || hasQueuedScore ? 0 : spoilers.length,
        olderMessagesState: getOlderMessagesState(messagesQuery),
        loadOlderMessages: () =>
            void messagesQuery.fetchNextPage({ cancelRefetch: false }),
    };
}
