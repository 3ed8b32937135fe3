import type { Message } from '@daymedal/domain';

import type { MessagePage } from '@/api/types';
import { BOARD_ID, TODAY } from '@/tests/support/fixtures';

export function createMessage(
    sequence: number,
    overrides: Partial<Message> = {}
): Message {
    return {
        id: `message-${sequence}`,
        boardId: BOARD_ID,
        userId: 'maya',
        sequence,
        puzzleDay: TODAY,
        isHidden: false,
        text: `Message ${sequence}`,
        mentions: [],
        reactions: [],
        createdAt: '2027-01-10T12:00:00Z',
        editedAt: null,
        ...overrides,
    };
}

export function createHiddenMessage(
    sequence: number,
    overrides: Partial<Message> = {}
): Message {
    return createMessage(sequence, {
        isHidden: true,
        text: null,
        ...overrides,
    });
}

/** Takes `messages` oldest first. */
export function createMessagePage(
    messages: Message[],
    nextCursor: string | null = null
): MessagePage {
    return {
        messages: messages.toReversed(),
        nextCursor,
        activitySequence: messages.at(-1)?.sequence ?? 0,
    };
}
