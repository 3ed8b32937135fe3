import type { Message } from '@daymedal/domain';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import { openChat, renderChat, waitForLayout } from '@/tests/support/chat';
import {
    type FakeRequest,
    type FakeServer,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID } from '@/tests/support/fixtures';
import { createMessage, createMessagePage } from '@/tests/support/messages';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';

function createMessages(...sequences: number[]) {
    return sequences.map((sequence) => createMessage(sequence));
}

/** Answers with pages of two messages. */
function paginateMessages(messages: Message[]) {
    return ({ params }: FakeRequest) => {
        const older = messages.filter(
            ({ sequence }) => sequence < Number(params.cursor ?? Infinity)
        );
        const page = older.slice(-2);
        return createMessagePage(
            page,
            older.length > 2 ? String(page[0].sequence) : null
        );
    };
}

describe('opening', () => {
    it('takes one join and one request from the leaderboard', async () => {
        const { server } = await renderApp({
            route: ['Leaderboard', { boardId: BOARD_ID }],
            answers: { listMessages: createMessagePage([createMessage(1)]) },
        });

        await openChat();
        await waitForLayout();

        expect(server.getRequests('board:join')).toHaveLength(1);
        expect(server.getRequests('listMessages')).toHaveLength(1);
    });

    it('shows a new message after one request, however much was loaded before', async () => {
        const messages = createMessages(1, 2, 3, 4, 5);
        const answerPage = paginateMessages(messages);
        const { server } = await renderChat(messages, {
            listMessages: answerPage,
        });
        await screen.findByText('Message 1');
        await act(async () => navigationRef.goBack());
        messages.push(createMessage(6));
        server.answers['board:join'] = NO_ANSWER;
        server.answers.listMessages = (request: FakeRequest) =>
            request.params.cursor ? NO_ANSWER : answerPage(request);

        await openChat();
        await waitForLayout();

        expect(screen.getByText('Message 6')).toBeOnTheScreen();
    });
});

describe('events', () => {
    it('applies new, edited and deleted messages', async () => {
        const { server } = await renderChat([
            createMessage(1),
            createMessage(2),
        ]);

        await server.emit('message:new', createMessage(3));
        await server.emit(
            'message:edited',
            createMessage(1, {
                text: 'Changed',
                editedAt: '2027-01-10T12:01:00Z',
            })
        );
        await server.emit('message:deleted', createMessage(2));
        await waitForLayout();

        expect(screen.getByText('Message 3')).toBeOnTheScreen();
        expect(screen.getByText('Changed')).toBeOnTheScreen();
        expect(screen.getByText('edited')).toBeOnTheScreen();
        expect(screen.queryByText('Message 2')).toBeNull();
    });

    it('counts the messages that arrive while scrolled back', async () => {
        const { server } = await renderChat(
            Array.from({ length: 60 }, (_, index) => createMessage(index + 1))
        );
        const list = screen.getByTestId('message-list');
        await userEvent.scrollTo(list, {
            y: 0,
            contentSize: { width: 390, height: 3700 },
            layoutMeasurement: { width: 390, height: 2000 },
        });
        await waitForLayout();

        await server.emit('message:new', createMessage(61));

        expect(await screen.findByText('1 new message')).toBeOnTheScreen();
    });

    it('catches up on a message sent before a rejoin is acknowledged', async () => {
        const messages = [createMessage(1)];
        const { server, phone } = await renderChat(messages);
        let acknowledgeJoin = () => {};
        server.answers['board:join'] = new Promise<void>((resolve) => {
            acknowledgeJoin = resolve;
        });
        await phone.setOnline(false);
        await phone.setOnline(true);
        await waitForLayout();

        messages.push(createMessage(2));
        acknowledgeJoin();

        expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    });

    it('keeps the loaded messages when more than a page was missed', async () => {
        const messages = createMessages(1, 2, 3, 4);
        const answerPage = paginateMessages(messages);
        const { phone } = await renderChat(messages, {
            // Holds back the page before the first one loaded.
            listMessages: (request: FakeRequest) =>
                request.params.cursor === '3' ? NO_ANSWER : answerPage(request),
        });
        await phone.setOnline(false);
        messages.push(...createMessages(5, 6, 7));

        await phone.setOnline(true);
        await waitForLayout();

        expect(
            screen
                .getAllByText(/^Message \d$/)
                .map((node) => node.children[0] as string)
                .toSorted()
        ).toEqual([3, 4, 5, 6, 7].map((sequence) => `Message ${sequence}`));
    });

    it('shows the newest messages after missing more than it reads back', async () => {
        const messages = createMessages(1);
        const answerPage = paginateMessages(messages);
        const { phone } = await renderChat(messages, {
            listMessages: (request: FakeRequest) =>
                Number(request.params.cursor) < 20
                    ? NO_ANSWER
                    : answerPage(request),
        });
        await phone.setOnline(false);
        for (let sequence = 2; sequence <= 40; sequence += 1) {
            messages.push(createMessage(sequence));
        }

        await phone.setOnline(true);
        await waitForLayout();

        expect(screen.getByText('Message 40')).toBeOnTheScreen();
    });
});

describe('read position', () => {
    function listSequences(server: FakeServer) {
        return server
            .getRequests('updateReadPosition')
            .map(({ body }) => body.sequence);
    }

    it('advances on opening and with each new message', async () => {
        const { server } = await renderChat([createMessage(1)]);

        await server.emit('message:new', createMessage(2));
        await advanceTime(0);

        expect(
            server.getRequests('updateReadPosition').map(({ body }) => body)
        ).toEqual([
            { channel: 'messages', sequence: 1 },
            { channel: 'messages', sequence: 2 },
        ]);
    });

    it('stays while another screen covers the chat', async () => {
        const { server } = await renderChat([createMessage(1)], {
            getMemberStats: NO_ANSWER,
        });
        await pressButton('Maya’s stats');

        await server.emit('message:new', createMessage(2));
        await waitForLayout();

        expect(listSequences(server)).toEqual([1]);
    });

    it('waits in the background until the app returns', async () => {
        const messages = [createMessage(1)];
        const { server } = await renderChat(messages);
        await act(async () => focusManager.setFocused(false));
        messages.push(createMessage(2));
        await server.emit('message:new', messages[1]);
        await waitForLayout();
        expect(listSequences(server)).toEqual([1]);

        await act(async () => focusManager.setFocused(true));
        await waitForLayout();

        expect(listSequences(server)).toEqual([1, 2]);
    });
});
