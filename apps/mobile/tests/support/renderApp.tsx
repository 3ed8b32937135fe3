import {
    act,
    render,
    screen,
    userEvent,
    waitFor,
} from '@testing-library/react-native';

import type { User } from '@/api/types';
import { createApp } from '@/App';
import { navigationRef, type RouteParams } from '@/navigation/routes';
import { setUser } from '@/stores/sessionStore';
import { createFakePhone, type FakePhone } from '@/tests/support/fakePhone';
import { type Answers, createFakeServer } from '@/tests/support/fakeServer';
import {
    createHome,
    createLeaderboard,
    createUser,
} from '@/tests/support/fixtures';
import { resetMemory } from '@/tests/support/resetMemory';

interface RenderOptions {
    /** Null starts signed out. */
    user?: User | null;
    answers?: Answers;
    /** Opened above Home. */
    route?: {
        [Name in keyof RouteParams]: [Name, RouteParams[Name]?];
    }[keyof RouteParams];
    beforeLaunch?: (phone: FakePhone) => unknown;
}

export function advanceTime(milliseconds: number) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getCurrentRoute() {
    return navigationRef.getRootState()!.routes.at(-1)!;
}

export async function pressButton(name: string | RegExp) {
    await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a button whose action runs once its sheet has closed. */
export async function pressSheetButton(name: string | RegExp) {
    await pressButton(name);
    await advanceTime(500);
    // React runs the action when the first act() ends; this settles it.
    await advanceTime(500);
}

/** Renders the whole app on a fake phone, against a fake server. */
export async function renderApp({
    user = createUser(),
    answers,
    route,
    beforeLaunch,
}: RenderOptions = {}) {
    const server = createFakeServer({
        getMe: user,
        getHome: createHome(),
        getLeaderboard: createLeaderboard(),
        listPasskeys: { passkeys: [] },
        listBlockedUsers: { users: [] },
        ...answers,
    });
    const phone = createFakePhone(server);
    if (user) {
        setUser(user);
        phone.state.token = 'test-token';
    }
    await beforeLaunch?.(phone);

    async function launchApp() {
        const { App } = createApp(phone.adapters);
        render(<App />);
        await waitFor(() => expect(navigationRef.isReady()).toBe(true));
        await advanceTime(0);
    }

    await launchApp();
    if (route) {
        await act(async () => navigationRef.navigate(...(route as [never])));
        await advanceTime(0);
    }

    return {
        server,
        phone,
        /** Kills the app and launches it again on the same phone. */
        async restartApp() {
            // The cache is saved at most once a second.
            await advanceTime(1000);
            screen.unmount();
            await resetMemory();
            await launchApp();
        },
    };
}
