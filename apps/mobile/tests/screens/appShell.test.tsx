import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openAboveHome } from '@/navigation/routes';
import { setAppState } from '@/tests/support/appState';
import { createBoardSummary, createHome } from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import { presentInfoToast } from '@/toast';

it('recovers from a cached response that cannot be rendered', async () => {
    const { server, phone } = await renderApp();
    await screen.findByText('Family');
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    server.answers.getHome = createHome([
        createBoardSummary({ gameId: 'unknownGame' as never }),
    ]);
    await phone.setOnline(false);
    await phone.setOnline(true);
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    server.answers.getHome = createHome();

    await pressButton('Try again');

    expect(await screen.findByText('Family')).toBeOnTheScreen();
});

it('closes an open sheet before opening a screen above Home', async () => {
    await renderApp();
    await userEvent.longPress(
        await screen.findByRole('button', { name: /^Family/ })
    );
    await advanceTime(500);

    act(() => openAboveHome({ name: 'Privacy', params: undefined }));
    expect(getCurrentRoute().name).toBe('Home');
    await advanceTime(500);

    expect(getCurrentRoute().name).toBe('Privacy');
});

it('announces a toast on iOS, which has no live regions', async () => {
    await renderApp();
    const announce = jest.mocked(
        AccessibilityInfo.announceForAccessibilityWithOptions
    );
    announce.mockClear();

    await act(async () =>
        presentInfoToast('Posted', { description: 'Wordle 3/6' })
    );

    expect(announce.mock.calls).toEqual(
        Platform.OS === 'ios' ? [['Posted\nWordle 3/6', { queue: true }]] : []
    );
});

it('saves the cache on entering the background, without a timer', async () => {
    await renderApp();
    await screen.findByText('Family');
    await AsyncStorage.removeItem('queryCache');

    await setAppState('background');

    expect(await AsyncStorage.getItem('queryCache')).toContain('Family');
});

it('closes the socket when the network is gone', async () => {
    const { server, phone } = await renderApp();
    const disconnect = jest.spyOn(server.socket, 'disconnect');

    await phone.setOnline(false);

    expect(disconnect).toHaveBeenCalled();
});
