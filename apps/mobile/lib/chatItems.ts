import { type GameId, getPuzzleDate, type Message } from '@daymedal/domain';
import dayjs from 'dayjs';

import type { Member } from '@/api/types';
import { formatRelativeDate } from '@/lib/dates';

const CLUSTER_INTERVAL_MS = 5 * 60_000;

/** A stored message, or one of the user's own that is still in the queue. */
export interface ChatMessage extends Omit<Message, 'boardId'> {
    deliveryState?: 'queued' | 'sending' | 'failed';
    errorMessage?: string;
}

export interface MessageItem {
    type: 'message';
    key: string;
    message: ChatMessage;
    author: Member;
    isOwn: boolean;
    isClusterStart: boolean;
    isClusterEnd: boolean;
    /** Set for a day ahead of the viewer's, which today's score does not reveal. */
    puzzleLabel?: string;
}

export interface HiddenDayItem {
    type: 'hiddenDay';
    key: string;
    puzzleDay: number;
    puzzleLabel: string;
    messageCount: number;
}

export type ChatItem =
    | MessageItem
    | HiddenDayItem
    | { type: 'divider'; key: string; label: string };

export type OlderMessagesState = 'none' | 'available' | 'loading' | 'failed';

export interface ChatItemsInput {
    /** Oldest first. */
    messages: ChatMessage[];
    members: Member[];
    userId: string;
    gameId: GameId;
    currentPuzzleDay: number;
    hasOlderMessages: boolean;
    now: Date;
}

/** Across time zones, the puzzle's weekday can differ from the divider's. */
function formatPuzzleLabel(gameId: GameId, puzzleDay: number): string {
    return `${dayjs(getPuzzleDate(gameId, puzzleDay)).format('dddd')}’s puzzle`;
}

function continuesCluster(previous: ChatMessage, next: ChatMessage): boolean {
    const interval =
        Date.parse(next.createdAt) - Date.parse(previous.createdAt);
    return (
        previous.userId === next.userId &&
        Math.abs(interval) <= CLUSTER_INTERVAL_MS
    );
}

function groupCollapsedMessages(
    messages: ChatMessage[],
    currentPuzzleDay: number
): Map<number, ChatMessage[]> {
    const messagesByDay = new Map<number, ChatMessage[]>();
    for (const message of messages) {
        if (message.isHidden && message.puzzleDay < currentPuzzleDay) {
            const group = messagesByDay.get(message.puzzleDay) ?? [];
            messagesByDay.set(message.puzzleDay, [...group, message]);
        }
    }
    return messagesByDay;
}

/** Builds the rows of the chat, oldest first. */
export function buildChatItems({
    messages,
    members,
    userId,
    gameId,
    currentPuzzleDay,
    hasOlderMessages,
    now,
}: ChatItemsInput): ChatItem[] {
    const membersById = new Map(
        members.map((member) => [member.userId, member])
    );
    const collapsedByDay = groupCollapsedMessages(messages, currentPuzzleDay);
    const items: ChatItem[] = [];
    let latestDate = '';

    function appendDivider({ createdAt }: ChatMessage): void {
        const date = dayjs(createdAt).format('YYYY-MM-DD');
        // A queued message follows newer ones, and must not repeat its day.
        if (date <= latestDate) {
            return;
        }
        latestDate = date;
        // The day may start in an older page; a divider that moved up on
        // loading it would take the scroll position with it.
        if (items.length > 0 || !hasOlderMessages) {
            const label = formatRelativeDate(createdAt, now);
            items.push({ type: 'divider', key: date, label });
        }
    }

    function appendMessage(message: ChatMessage, author: Member): void {
        appendDivider(message);
        const previous = items.at(-1);
        const isContinued =
            previous?.type === 'message' &&
            continuesCluster(previous.message, message);
        if (isContinued) {
            previous.isClusterEnd = false;
        }
        items.push({
            type: 'message',
            key: message.id,
            message,
            author,
            isOwn: message.userId === userId,
            isClusterStart: !isContinued,
            isClusterEnd: true,
            puzzleLabel:
                message.puzzleDay > currentPuzzleDay
                    ? formatPuzzleLabel(gameId, message.puzzleDay)
                    : undefined,
        });
    }

    for (const message of messages) {
        const { puzzleDay, isHidden } = message;
        const author = membersById.get(message.userId);
        const group = isHidden ? collapsedByDay.get(puzzleDay) : undefined;
        if (!group && author) {
            appendMessage(message, author);
        } else if (group?.at(-1) === message) {
            // At the day's newest message, so that older pages do not move it.
            appendDivider(message);
            items.push({
                type: 'hiddenDay',
                key: `hidden-${puzzleDay}`,
                puzzleDay,
                puzzleLabel: formatPuzzleLabel(gameId, puzzleDay),
                messageCount: group.length,
            });
        }
    }
    return items;
}
