import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import * as messageBubbleModule from '@/components/chat/MessageBubble';
import * as messageRowModule from '@/components/chat/MessageRow';
import {
    getBubble,
    getComposer,
    openChat,
    renderChat,
    selectMenuAction,
    sendMessage,
    waitForLayout,
} from '@/tests/support/chat';
import {
    type Answer,
    createRefusal,
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { createLeaderboard, createMember } from '@/tests/support/fixtures';
import { createMessage } from '@/tests/support/messages';
import { advanceTime, pressButton } from '@/tests/support/renderApp';

const REFUSAL = createRefusal(429, 'tooManyMessages', 'Slow down.');

function getSendButton() {
    return screen.getByRole('button', { name: 'Send' });
}

describe('typing', () => {
    it('renders no message row', async () => {
        const renderRow = jest.spyOn(messageRowModule, 'MessageRow');
        const renderBubble = jest.spyOn(messageBubbleModule, 'MessageBubble');
        await renderChat([createMessage(1), createMessage(2)]);
        expect(renderRow).toHaveBeenCalled();
        expect(renderBubble).toHaveBeenCalled();
        renderRow.mockClear();
        renderBubble.mockClear();

        await userEvent.type(getComposer(), 'Hello @Ma');

        expect(renderRow).toHaveBeenCalledTimes(0);
        expect(renderBubble).toHaveBeenCalledTimes(0);
    });

    it('cannot send a blank message', async () => {
        await renderChat([]);

        fireEvent.changeText(getComposer(), ' \n\u200B');

        expect(getSendButton()).toBeDisabled();
    });

    it('counts an emoji once and accepts exactly 2,000', async () => {
        await renderChat([]);

        fireEvent.changeText(getComposer(), '🎉'.repeat(2000));

        expect(screen.getByText('2,000/2,000')).toBeOnTheScreen();
        expect(getSendButton()).toBeEnabled();
    });

    it('keeps all of a pasted text that is too long', async () => {
        await renderChat([]);

        await userEvent.paste(getComposer(), 'a'.repeat(2001));

        expect(getComposer()).toHaveDisplayValue('a'.repeat(2001));
        expect(
            screen.getByText('Too long to send · 2,001/2,000')
        ).toBeOnTheScreen();
        expect(getSendButton()).toBeDisabled();
    });

    it('keeps a draft for its own board across a restart', async () => {
        const { restartApp } = await renderChat([]);
        fireEvent.changeText(getComposer(), 'Half a thought');

        await restartApp();
        await openChat('board-other');
        await waitForLayout();
        expect(getComposer()).toHaveDisplayValue('');
        await openChat();
        await waitForLayout();

        expect(getComposer()).toHaveDisplayValue('Half a thought');
    });
});

describe('mentions', () => {
    function listSuggestions() {
        return screen.queryAllByRole('button', { name: /^Mention / });
    }

    it('lists the other members and filters them while typing', async () => {
        await renderChat([]);

        fireEvent.changeText(getComposer(), '@');
        expect(listSuggestions()).toHaveLength(2);
        fireEvent.changeText(getComposer(), '@s');

        expect(listSuggestions()).toHaveLength(1);
        expect(listSuggestions()[0]).toHaveTextContent('Sam');
    });

    it('sends the picked one of two equal names, with the trimmed range', async () => {
        const members = [
            createMember('Alex'),
            createMember('Sam Lee', { userId: 'first', iconId: 0 }),
            createMember('Sam Lee', { userId: 'second', iconId: 1 }),
        ];
        const { server } = await renderChat(
            [createMessage(1, { userId: 'alex' })],
            {
                getLeaderboard: createLeaderboard({ members }),
            }
        );
        fireEvent.changeText(getComposer(), '  Go @sam l');

        await pressButton('Mention Sam Lee, Cat');
        await pressButton('Send');
        await waitForLayout();

        expect(server.getRequests('message:send')[0].body).toMatchObject({
            text: 'Go @Sam Lee',
            mentions: [{ userId: 'second', start: 3, length: 8 }],
        });
    });
});

describe('sending', () => {
    it('shows the message and clears the composer before the server answers', async () => {
        await renderChat([createMessage(1)], { 'message:send': NO_ANSWER });

        await sendMessage('Hello');

        expect(getBubble('Hello')).toBeOnTheScreen();
        expect(screen.getByText('Sending…')).toBeOnTheScreen();
        expect(getComposer()).toHaveDisplayValue('');
    });

    it('shows no status for the first second', async () => {
        await renderChat([createMessage(1)], { 'message:send': NO_ANSWER });
        fireEvent.changeText(getComposer(), 'Hello');

        fireEvent.press(getSendButton());
        await advanceTime(500);

        expect(screen.getByText('Hello')).toBeOnTheScreen();
        expect(screen.queryByText('Sending…')).toBeNull();
    });

    it('sends the autocorrection that iOS reports after the press', async () => {
        const { server } = await renderChat([createMessage(1)]);
        fireEvent.changeText(getComposer(), 'Helo');

        fireEvent.press(getSendButton());
        fireEvent.changeText(getComposer(), 'Hello');
        await waitForLayout();

        expect(server.getRequests('message:send')).toMatchObject([
            { body: { text: 'Hello' } },
        ]);
        expect(getComposer()).toHaveDisplayValue('');
    });

    it('sends once on a double tap', async () => {
        const { server } = await renderChat([createMessage(1)]);
        fireEvent.changeText(getComposer(), 'Hello');

        fireEvent.press(getSendButton());
        fireEvent.press(getSendButton());
        await waitForLayout();

        expect(server.getRequests('message:send')).toHaveLength(1);
    });

    it('shows it once when its event precedes the acknowledgement', async () => {
        const { server } = await renderChat([createMessage(1)], {
            'message:send': NO_ANSWER,
        });
        await sendMessage('Hello');
        const { body } = server.getRequests('message:send')[0];

        await server.emit(
            'message:new',
            createMessage(2, { ...body, userId: 'alex' })
        );
        await waitForLayout();

        expect(screen.getAllByText('Hello')).toHaveLength(1);
        expect(screen.queryByText('Sending…')).toBeNull();
    });

    it('delivers offline messages in order after a restart', async () => {
        const { server, phone, restartApp } = await renderChat([
            createMessage(1),
        ]);
        await phone.setOnline(false);
        await sendMessage('First');
        await sendMessage('Second');
        await restartApp();
        await openChat();
        await waitForLayout();
        expect(
            screen.getByText('Sends when you’re back online')
        ).toBeOnTheScreen();

        await phone.setOnline(true);
        await waitForLayout();

        expect(
            server.getRequests('message:send').map(({ body }) => body.text)
        ).toEqual(['First', 'Second']);
        expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2);
    });

    it('retries a refused message under the same id', async () => {
        const { server } = await renderChat([createMessage(1)], {
            'message:send': REFUSAL,
        });
        await sendMessage('Hello');
        expect(screen.getByText('Not sent. Slow down.')).toBeOnTheScreen();

        await pressButton('Retry');
        await waitForLayout();

        const [first, second] = server.getRequests('message:send');
        expect(second.body).toEqual(first.body);
    });

    it('discards a refused message', async () => {
        await renderChat([createMessage(1)], { 'message:send': REFUSAL });
        await sendMessage('Hello');

        await pressButton('Discard');
        await waitForLayout();

        expect(screen.queryByText('Hello')).toBeNull();
    });
});

describe('editing', () => {
    async function startEdit(answer?: Answer) {
        const app = await renderChat([createMessage(1, { userId: 'alex' })], {
            'message:edit': answer,
        });
        fireEvent.changeText(getComposer(), 'My draft');
        await selectMenuAction('Message 1', 'Edit');
        return app;
    }

    it('saves the edit, marks it and restores the draft', async () => {
        await startEdit(({ body }: FakeRequest) =>
            createMessage(1, {
                ...body,
                userId: 'alex',
                editedAt: '2027-01-10T12:01:00Z',
            })
        );
        fireEvent.changeText(getComposer(), 'Changed');

        await pressButton('Save');

        await screen.findByText('edited');
        expect(getBubble('Changed')).toBeOnTheScreen();
        expect(getComposer()).toHaveDisplayValue('My draft');
    });

    it('keeps what is typed while the edit is being saved', async () => {
        let acknowledgeEdit = (_message: object) => {};
        await startEdit(
            new Promise((resolve) => {
                acknowledgeEdit = resolve;
            })
        );
        fireEvent.changeText(getComposer(), 'Changed');
        await pressButton('Save');
        await waitForLayout();
        fireEvent.changeText(getComposer(), 'Changed again');

        acknowledgeEdit(
            createMessage(1, {
                userId: 'alex',
                text: 'Changed',
                editedAt: '2027-01-10T12:01:00Z',
            })
        );

        await screen.findByText('edited');
        expect(getComposer()).toHaveDisplayValue('Changed again');
    });

    it('stays open when a pending message is delivered', async () => {
        const { phone } = await renderChat([
            createMessage(1, { userId: 'alex' }),
        ]);
        await phone.setOnline(false);
        await sendMessage('Pending');
        await selectMenuAction('Message 1', 'Edit');
        fireEvent.changeText(getComposer(), 'Changed');

        await phone.setOnline(true);
        await waitForLayout();

        expect(screen.getByText('Editing message')).toBeOnTheScreen();
        expect(getComposer()).toHaveDisplayValue('Changed');
    });

    it('restores the draft on cancel', async () => {
        await startEdit();
        expect(getComposer()).toHaveDisplayValue('Message 1');

        await pressButton('Cancel editing');

        expect(getComposer()).toHaveDisplayValue('My draft');
    });

    it('sends nothing for an unchanged text', async () => {
        const { server } = await startEdit();

        await pressButton('Save');
        await waitForLayout();

        expect(server.getRequests('message:edit')).toEqual([]);
        expect(screen.queryByText('Editing message')).toBeNull();
    });

    it('keeps the edited text when saving fails', async () => {
        await startEdit(NETWORK_ERROR);
        fireEvent.changeText(getComposer(), 'Changed');

        await pressButton('Save');

        await screen.findByText('Couldn’t save your edit.');
        expect(getComposer()).toHaveDisplayValue('Changed');
    });
});
