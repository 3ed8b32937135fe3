import type { Message } from '@daymedal/domain';
import {
    act,
    fireEvent,
    screen,
    userEvent,
} from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import type { Answers, FakeRequest } from '@/tests/support/fakeServer';
import { BOARD_ID } from '@/tests/support/fixtures';
import { createMessage, createMessagePage } from '@/tests/support/messages';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';

/** Long enough for the list to mount rows and for a sheet to close. */
const SETTLE_DELAY_MS = 600;

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 2000 };
const ROW_LAYOUT = { ...LIST_LAYOUT, height: 60 };

/** Reports the sizes that a phone would measure; rows take no touch before. */
export async function settle() {
    await advanceTime(SETTLE_DELAY_MS);
    const views = screen
        .queryByTestId('message-list')
        ?.findAll(
            (node) => node.type === 'View' && Boolean(node.props.onLayout)
        );
    await act(async () => {
        for (const view of views ?? []) {
            view.props.onLayout({ nativeEvent: { layout: ROW_LAYOUT } });
        }
    });
    await advanceTime(SETTLE_DELAY_MS);
}

/** The list mounts no row until it has a size. */
export async function layOutList() {
    fireEvent(await screen.findByTestId('message-list'), 'layout', {
        nativeEvent: { layout: LIST_LAYOUT },
    });
    await settle();
}

/** Opens Chat on `messages`, oldest first, which the test may change later. */
export async function renderChat(messages: Message[], answers: Answers = {}) {
    const app = await renderApp({
        route: ['Chat', { boardId: BOARD_ID }],
        answers: {
            listMessages: () => createMessagePage(messages),
            'message:send': ({ body }: FakeRequest) => {
                const sequence = (messages.at(-1)?.sequence ?? 0) + 1;
                messages.push(
                    createMessage(sequence, { ...body, userId: 'alex' })
                );
                return messages.at(-1);
            },
            ...answers,
        },
    });
    await settle();
    if (messages.length > 0) {
        await layOutList();
    }
    return app;
}

export function getComposer() {
    return screen.getByLabelText('Message');
}

export async function sendMessage(text: string) {
    fireEvent.changeText(getComposer(), text);
    await pressButton('Send');
    await settle();
}

export function getBubble(text: string) {
    return screen.getByRole('button', { name: new RegExp(`: ${text}, `) });
}

export async function selectMenuAction(text: string, actionName: string) {
    await userEvent.longPress(getBubble(text));
    await pressButton(actionName);
    await settle();
}

export function openChat(boardId = BOARD_ID) {
    return act(async () => navigationRef.navigate('Chat', { boardId }));
}
