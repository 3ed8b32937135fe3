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

/** Long enough for a sheet to close. */
const SETTLE_DELAY_MS = 600;

/** The composer's wait for an autocorrection. */
const SEND_DELAY_MS = 30;

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 2000 };
const ROW_LAYOUT = { ...LIST_LAYOUT, height: 60 };

/** The mocked `requestAnimationFrame` is a timer without a delay. */
const FRAME_DURATION_MS = 1;
const LAYOUT_FRAME_COUNT = 6;

/** Reports the sizes that a phone would measure; rows take no touch before. */
async function reportLayouts() {
    const list = screen.queryByTestId('message-list');
    const views = list?.findAll(
        (node) => node.type === 'View' && Boolean(node.props.onLayout)
    );
    await act(async () => {
        list?.props.onLayout({ nativeEvent: { layout: LIST_LAYOUT } });
        for (const view of views ?? []) {
            view.props.onLayout({ nativeEvent: { layout: ROW_LAYOUT } });
        }
    });
}

/** Lays out the list in its first frames, then lets transitions finish. */
export async function waitForLayout() {
    for (let frame = 0; frame < LAYOUT_FRAME_COUNT; frame += 1) {
        await reportLayouts();
        await advanceTime(FRAME_DURATION_MS);
    }
    // A sheet reports that it is hidden one render after its animation.
    await advanceTime(SETTLE_DELAY_MS);
    await advanceTime(SETTLE_DELAY_MS);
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
    await waitForLayout();
    return app;
}

export function getComposer() {
    return screen.getByLabelText('Message');
}

export async function sendMessage(text: string) {
    fireEvent.changeText(getComposer(), text);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await advanceTime(SEND_DELAY_MS);
    await waitForLayout();
}

export function getBubble(text: string) {
    return screen.getByRole('button', { name: new RegExp(`: ${text}, `) });
}

export function openMenu(text: string) {
    return userEvent.longPress(getBubble(text));
}

export async function selectMenuAction(text: string, actionName: string) {
    await openMenu(text);
    await pressButton(actionName);
    await waitForLayout();
}

export function openChat(boardId = BOARD_ID) {
    return act(async () => navigationRef.navigate('Chat', { boardId }));
}
