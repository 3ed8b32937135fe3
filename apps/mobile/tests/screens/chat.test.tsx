import {
    fireEvent,
    screen,
    userEvent,
    within,
} from '@testing-library/react-native';

import {
    getBubble,
    openChat,
    openMenu,
    renderChat,
    selectMenuAction,
    sendMessage,
    waitForLayout,
} from '@/tests/support/chat';
import {
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID, createLeaderboard, TODAY } from '@/tests/support/fixtures';
import {
    createHiddenMessage,
    createMessage,
    createMessagePage,
} from '@/tests/support/messages';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';

/** `board:changed` events are applied in batches. */
const BOARD_CHANGE_DELAY_MS = 50;

describe('states', () => {
    it('shows a skeleton while loading', async () => {
        await renderChat([], { listMessages: NO_ANSWER });

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('invites the first message', async () => {
        await renderChat([]);

        expect(screen.getByText('No messages yet')).toBeOnTheScreen();
    });

    it('keeps the list that tracks the keyboard when the first message is sent', async () => {
        await renderChat([]);
        const list = screen.getByTestId('message-list');

        await sendMessage('Hello');

        expect(within(list).getByText('Hello')).toBeOnTheScreen();
        expect(screen.queryByText('No messages yet')).toBeNull();
    });

    it('loads on Retry after an error', async () => {
        const { server } = await renderChat([], {
            listMessages: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        server.answers.listMessages = createMessagePage([createMessage(1)]);

        await pressButton('Retry');
        await waitForLayout();

        expect(screen.getByText('Message 1')).toBeOnTheScreen();
    });

    it('says that a chat which was never loaded needs a connection', async () => {
        const { phone } = await renderApp();
        await phone.setOnline(false);

        await openChat();

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
        expect(screen.queryByText('Offline – showing saved data.')).toBeNull();
    });

    it('reads offline after a restart', async () => {
        const { phone, restartApp } = await renderChat([createMessage(1)]);
        await phone.setOnline(false);

        await restartApp();
        await openChat();
        await waitForLayout();

        expect(screen.getByText('Message 1')).toBeOnTheScreen();
        expect(
            screen.getByText('Offline – showing saved data.')
        ).toBeOnTheScreen();
    });

    it('offers Retry when earlier messages fail to load', async () => {
        let olderPage: object = NETWORK_ERROR;
        await renderChat([createMessage(2)], {
            listMessages: ({ params }: FakeRequest) =>
                params.cursor
                    ? olderPage
                    : createMessagePage([createMessage(2)], '2'),
        });
        await screen.findByText('Earlier messages didn’t load.');
        olderPage = createMessagePage([createMessage(1)]);

        await pressButton('Retry');

        expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    });
});

describe('messages', () => {
    it('shows a mention in bold', async () => {
        const mentions = [{ userId: 'sam', start: 3, length: 4 }];
        await renderChat([createMessage(1, { text: 'Hi @Sam', mentions })]);

        expect(screen.getByText('@Sam')).toHaveStyle({
            fontFamily: 'Inter_600SemiBold',
        });
    });

    it.each([
        ['renamed', 'sam'],
        ['departed', 'former-member'],
    ])(
        'shows a mention of a %s member as it was written',
        async (_, userId) => {
            const mentions = [{ userId, start: 3, length: 6 }];
            await renderChat([
                createMessage(1, { text: 'Hi @Sammy', mentions }),
            ]);

            expect(screen.getByText('@Sammy')).toBeOnTheScreen();
        }
    );

    it('underlines a link and opens it', async () => {
        const { phone } = await renderChat([
            createMessage(1, { text: 'See example.com' }),
        ]);
        const link = screen.getByText('example.com');

        await userEvent.press(link);

        expect(link).toHaveStyle({ textDecorationLine: 'underline' });
        expect(phone.adapters.links.openUrl).toHaveBeenCalledWith(
            'https://example.com'
        );
    });

    it('enlarges a message of only emoji', async () => {
        await renderChat([createMessage(1, { text: '🎉' })]);

        expect(screen.getByText('🎉')).toHaveStyle({ fontSize: 44 });
    });

    it('opens the sender’s stats from the avatar', async () => {
        await renderChat([createMessage(1)], { getMemberStats: NO_ANSWER });

        await pressButton('Maya’s stats');

        expect(getCurrentRoute()).toMatchObject({
            name: 'MemberStats',
            params: { boardId: BOARD_ID, userId: 'maya' },
        });
    });
});

describe('hidden messages', () => {
    const SCORE = { id: 'score', gameId: 'wordle', puzzleDay: TODAY } as const;

    it('reveals the day with one tap on Peek', async () => {
        const messages = [createHiddenMessage(1)];
        const { server } = await renderChat(messages, {
            createPeek: () => void (messages[0] = createMessage(1)),
        });
        expect(screen.getByText('Hidden until you play')).toBeOnTheScreen();

        await pressButton('Peek');

        expect(await screen.findByText('Message 1')).toBeOnTheScreen();
        expect(server.getRequests('createPeek')[0].body).toEqual({
            puzzleDay: 2031,
        });
    });

    it('reports a failed Peek', async () => {
        await renderChat([createHiddenMessage(1)], {
            createPeek: NETWORK_ERROR,
        });

        await pressButton('Peek');

        expect(await screen.findByText('Couldn’t peek.')).toBeOnTheScreen();
    });

    it('counts them on the card, whose Play opens the game', async () => {
        const { phone } = await renderChat([
            createHiddenMessage(1),
            createHiddenMessage(2),
        ]);

        await pressButton('Play Wordle');

        expect(
            screen.getByText('Post a score to see 2 messages')
        ).toBeOnTheScreen();
        expect(phone.adapters.links.openUrl).toHaveBeenCalledWith(
            expect.stringContaining('wordle')
        );
    });

    it('offers no Play for tomorrow’s messages once today is played', async () => {
        await renderChat([createHiddenMessage(1, { puzzleDay: TODAY + 1 })], {
            getLeaderboard: createLeaderboard({ hasPlayedToday: true }),
        });

        expect(screen.getByText('Hidden until you play')).toBeOnTheScreen();
        expect(screen.queryByText('No spoilers')).toBeNull();
    });

    it('leaves tomorrow’s messages out of the card’s count', async () => {
        await renderChat([
            createHiddenMessage(1),
            createHiddenMessage(2, { puzzleDay: TODAY + 1 }),
        ]);

        expect(
            screen.getByText('Post a score to see 1 message')
        ).toBeOnTheScreen();
    });

    it('names the puzzle of tomorrow’s messages only', async () => {
        await renderChat([
            createHiddenMessage(1),
            createHiddenMessage(2, { puzzleDay: TODAY + 1 }),
        ]);

        expect(screen.getByText(/’s puzzle$/)).toHaveTextContent(
            'Monday’s puzzle'
        );
    });

    it('reveals them when a score is posted', async () => {
        const messages = [createHiddenMessage(1)];
        const { server } = await renderChat(messages);
        messages[0] = createMessage(1);

        await server.emit('board:changed', {
            boardId: BOARD_ID,
            change: 'visibility',
        });

        expect(await screen.findByText('Message 1')).toBeOnTheScreen();
        expect(screen.queryByText('No spoilers')).toBeNull();
    });

    it('reveals them when a score is posted during the first request', async () => {
        const { server } = await renderChat([], { listMessages: NO_ANSWER });
        server.answers.listMessages = createMessagePage([createMessage(1)]);

        await server.emit('board:changed', {
            boardId: BOARD_ID,
            change: 'visibility',
        });
        await advanceTime(BOARD_CHANGE_DELAY_MS);
        await waitForLayout();

        expect(screen.getByText('Message 1')).toBeOnTheScreen();
    });

    it('hides a message when its author posts a score', async () => {
        const messages = [createMessage(1)];
        const { server } = await renderChat(messages);
        messages[0] = createHiddenMessage(1);

        await server.emit('score:new', { ...SCORE, userId: 'maya' });

        expect(
            await screen.findByText('Hidden until you play')
        ).toBeOnTheScreen();
    });

    it('does not refetch for the score of a member who wrote nothing', async () => {
        const { server } = await renderChat([createMessage(1)]);
        const requestCount = server.getRequests('listMessages').length;

        await server.emit('score:new', { ...SCORE, userId: 'sam' });
        await waitForLayout();

        expect(server.getRequests('listMessages')).toHaveLength(requestCount);
    });

    it('peeks at an earlier day from the sheet that names it', async () => {
        const { server } = await renderChat(
            [1, 2].map((sequence) =>
                createHiddenMessage(sequence, { puzzleDay: TODAY - 1 })
            )
        );

        await pressButton('2 hidden messages, Saturday’s puzzle');
        expect(screen.getByText('Saturday, Jan 9')).toBeOnTheScreen();
        await pressButton('Peek');
        await waitForLayout();

        expect(server.getRequests('createPeek')[0].body).toEqual({
            puzzleDay: 2030,
        });
    });
});

describe('menu', () => {
    function listActionLabels(text: string) {
        return getBubble(text).props.accessibilityActions.flatMap(
            ({ label }: { label?: string }) => label ?? []
        );
    }

    it('gives screen readers Edit and Delete on own messages, Report on others', async () => {
        await renderChat([
            createMessage(1),
            createMessage(2, { userId: 'alex' }),
        ]);

        expect(listActionLabels('Message 1').slice(0, 3)).toEqual([
            'Copy',
            'Report',
            'React with ❤️',
        ]);
        expect(listActionLabels('Message 2').slice(0, 4)).toEqual([
            'Edit',
            'Copy',
            'Delete',
            'React with ❤️',
        ]);
    });

    it('copies through the accessibility action', async () => {
        const { phone } = await renderChat([createMessage(1)]);

        fireEvent(getBubble('Message 1'), 'accessibilityAction', {
            nativeEvent: { actionName: 'Copy' },
        });

        await screen.findByText('Message copied');
        expect(phone.state.clipboardText).toBe('Message 1');
    });

    it('shows a reaction before the server answers', async () => {
        await renderChat([createMessage(1)], { 'reaction:add': NO_ANSWER });

        await selectMenuAction('Message 1', 'React with 🔥');

        expect(
            screen.getByLabelText('🔥, 1 reaction, including yours')
        ).toBeOnTheScreen();
    });

    it('sends a reaction as reaction:add', async () => {
        const { server } = await renderChat([createMessage(1)], {
            'reaction:add': NO_ANSWER,
        });

        await selectMenuAction('Message 1', 'React with 🔥');

        expect(server.getRequests('reaction:add')).toMatchObject([
            { body: { targetId: 'message-1', emoji: '🔥' } },
        ]);
    });

    it('closes when its message is deleted', async () => {
        const { server } = await renderChat([createMessage(1)]);
        await openMenu('Message 1');
        expect(screen.getByText('Copy')).toBeOnTheScreen();

        await server.emit('message:deleted', createMessage(1));
        await waitForLayout();

        expect(screen.queryByText('Copy')).toBeNull();
    });

    it('offers Edit once its pending message is delivered', async () => {
        const { server } = await renderChat([], { 'message:send': NO_ANSWER });
        await sendMessage('Hello');
        await openMenu('Hello');
        expect(screen.getByText('Copy')).toBeOnTheScreen();
        expect(screen.queryByText('Edit')).toBeNull();
        const { body } = server.getRequests('message:send')[0];

        await server.emit(
            'message:new',
            createMessage(1, { ...body, userId: 'alex' })
        );

        expect(await screen.findByText('Edit')).toBeOnTheScreen();
    });

    it('opens Report for the message', async () => {
        await renderChat([createMessage(1)]);

        await selectMenuAction('Message 1', 'Report');

        expect(getCurrentRoute()).toMatchObject({
            name: 'Report',
            params: {
                boardId: BOARD_ID,
                userId: 'maya',
                messageId: 'message-1',
            },
        });
    });

    it('deletes an own message after a confirmation', async () => {
        const { server } = await renderChat([
            createMessage(1, { userId: 'alex' }),
        ]);

        await selectMenuAction('Message 1', 'Delete');
        await pressButton('Delete message');

        expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
        expect(server.getRequests('deleteMessage')[0].params.id).toBe(
            'message-1'
        );
    });

    it('keeps a message whose deletion failed', async () => {
        await renderChat([createMessage(1, { userId: 'alex' })], {
            deleteMessage: NETWORK_ERROR,
        });

        await selectMenuAction('Message 1', 'Delete');
        await pressButton('Delete message');

        await screen.findByText('Couldn’t delete your message.');
        expect(getBubble('Message 1')).toBeOnTheScreen();
    });
});
