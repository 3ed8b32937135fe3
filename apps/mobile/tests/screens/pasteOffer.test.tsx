import { screen } from '@testing-library/react-native';
import type { ClipboardPasteButtonProps } from 'expo-clipboard';
import { Text } from 'react-native';

import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import {
    createScoreAnswer,
    setForeground,
    WORDLE_TEXT,
} from '@/tests/support/scores';

async function leaveToPlay() {
    const app = await renderApp({
        answers: { postScore: createScoreAnswer() },
    });
    await pressButton(/Play Wordle/);
    await setForeground(false);
    return app;
}

async function returnToApp() {
    await setForeground(true);
    await advanceTime(1000);
}

describe('coming back from a game', () => {
    it('offers Paste without reading the clipboard', async () => {
        const { phone } = await leaveToPlay();

        await returnToApp();

        expect(screen.getByText('Finished Wordle?')).toBeOnTheScreen();
        expect(phone.adapters.clipboard.readText).not.toHaveBeenCalled();
    });

    it('previews the result after one tap', async () => {
        const { phone } = await leaveToPlay();
        phone.state.clipboardText = WORDLE_TEXT;
        await returnToApp();

        await pressButton('Paste my result');

        expect(await screen.findByText('Today · No. 2,031')).toBeOnTheScreen();
    });

    it('offers Paste only once', async () => {
        await leaveToPlay();
        await returnToApp();
        await pressButton('Not yet');

        await setForeground(false);
        await returnToApp();

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('offers Paste when the system ended the app meanwhile', async () => {
        const { restartApp } = await leaveToPlay();

        await restartApp();

        expect(await screen.findByText('Finished Wordle?')).toBeOnTheScreen();
    });

    it('offers nothing hours later', async () => {
        await leaveToPlay();
        jest.setSystemTime(new Date('2027-01-10T15:00:00Z'));

        await returnToApp();

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('closes the offer when the result is shared instead', async () => {
        const { phone } = await leaveToPlay();
        await returnToApp();

        await phone.shareText(WORDLE_TEXT);

        expect(getCurrentRoute().name).toBe('Home');
    });
});

describe('the system paste control', () => {
    function SystemPasteButton({ onPress }: ClipboardPasteButtonProps) {
        return (
            <Text
                role="button"
                onPress={() => onPress({ type: 'text', text: WORDLE_TEXT })}
            >
                System paste
            </Text>
        );
    }

    function renderWithControl() {
        return renderApp({
            beforeLaunch: ({ adapters }) =>
                (adapters.clipboard.SystemPasteButton = SystemPasteButton),
        });
    }

    it('gives way to an enabled button while the clipboard has no text', async () => {
        await renderWithControl();

        await pressButton('Paste a score');

        expect(await screen.findByText(/Couldn't read/)).toBeOnTheScreen();
    });

    it('pastes text copied in another app without a clipboard read', async () => {
        const { phone } = await renderWithControl();
        await setForeground(false);
        phone.state.clipboardText = WORDLE_TEXT;
        await returnToApp();

        await pressButton('System paste');

        expect(await screen.findByText('Today · No. 2,031')).toBeOnTheScreen();
        expect(phone.adapters.clipboard.readText).not.toHaveBeenCalled();
    });
});
