import { buildChatItems, type ChatMessage } from '@/lib/chatItems';
import { createMember, TODAY } from '@/tests/support/fixtures';
import { createHiddenMessage, createMessage } from '@/tests/support/messages';

/** Without a zone, so that the day is the same wherever the test runs. */
const YESTERDAY = { createdAt: '2027-01-09T23:59:00', puzzleDay: TODAY - 1 };

function buildItems(messages: ChatMessage[], hasOlderMessages = false) {
    return buildChatItems({
        messages,
        members: [createMember('Alex'), createMember('Maya')],
        userId: 'alex',
        gameId: 'wordle',
        currentPuzzleDay: TODAY,
        hasOlderMessages,
        now: new Date('2027-01-10T12:00:00'),
    });
}

function listClusterEdges(messages: ChatMessage[]) {
    return buildItems(messages)
        .filter((item) => item.type === 'message')
        .map((item) => [item.isClusterStart, item.isClusterEnd]);
}

function listRows(messages: ChatMessage[], hasOlderMessages = false) {
    return buildItems(messages, hasOlderMessages).map((item) =>
        item.type === 'divider' ? item.label : item.key
    );
}

it('clusters one sender’s messages up to 5 minutes apart', () => {
    expect(
        listClusterEdges([
            createMessage(1, { createdAt: '2027-01-10T09:00:00' }),
            createMessage(2, { createdAt: '2027-01-10T09:05:00' }),
            createMessage(3, { createdAt: '2027-01-10T09:10:01' }),
        ])
    ).toEqual([
        [true, false],
        [false, true],
        [true, true],
    ]);
});

it('starts a cluster for another sender', () => {
    expect(
        listClusterEdges([
            createMessage(1),
            createMessage(2, { userId: 'alex' }),
        ])
    ).toEqual([
        [true, true],
        [true, true],
    ]);
});

it('starts a cluster after midnight', () => {
    expect(
        listClusterEdges([
            createMessage(1, YESTERDAY),
            createMessage(2, { createdAt: '2027-01-10T00:01:00' }),
        ])
    ).toEqual([
        [true, true],
        [true, true],
    ]);
});

it('puts a divider before each day', () => {
    expect(
        listRows([
            createMessage(1, YESTERDAY),
            createMessage(2),
            createMessage(3),
        ])
    ).toEqual(['Yesterday', 'message-1', 'Today', 'message-2', 'message-3']);
});

it('omits the first divider while older messages exist', () => {
    expect(
        listRows([createMessage(1, YESTERDAY), createMessage(2)], true)
    ).toEqual(['message-1', 'Today', 'message-2']);
});

it('repeats no divider for a message queued on an earlier day', () => {
    expect(
        listRows([
            createMessage(1, YESTERDAY),
            createMessage(2),
            { ...createMessage(0, YESTERDAY), deliveryState: 'failed' },
        ])
    ).toEqual(['Yesterday', 'message-1', 'Today', 'message-2', 'message-0']);
});

it('collapses an earlier day’s hidden messages at the newest of them', () => {
    const items = buildItems([
        createHiddenMessage(1, YESTERDAY),
        createMessage(2, YESTERDAY),
        createHiddenMessage(3, YESTERDAY),
    ]);

    expect(items.slice(1)).toMatchObject([
        { key: 'message-2' },
        { type: 'hiddenDay', puzzleDay: 2030, messageCount: 2 },
    ]);
});

it('keeps hidden messages of today and of a later day as bubbles', () => {
    expect(
        listRows([
            createHiddenMessage(1),
            createHiddenMessage(2, { puzzleDay: TODAY + 1 }),
        ])
    ).toEqual(['Today', 'message-1', 'message-2']);
});

it('omits the messages of somebody who is not a member', () => {
    expect(listRows([createMessage(1, { userId: 'former' })])).toEqual([]);
});
