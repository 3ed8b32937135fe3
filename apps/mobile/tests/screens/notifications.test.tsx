import { act, screen, userEvent } from '@testing-library/react-native';

import type { NotificationTarget } from '@/lib/notificationTargets';
import { navigationRef } from '@/navigation/routes';
import type { FakePhone } from '@/tests/support/fakePhone';
import { createRefusal, NETWORK_ERROR } from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createHome,
    createLeaderboard,
    createRankingEntry,
    createUser,
    TODAY,
} from '@/tests/support/fixtures';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';
import { setForeground } from '@/tests/support/scores';

const BOARD = { boardId: BOARD_ID };
const CHAT: NotificationTarget = { screen: 'chat', ...BOARD };
const SCORE = { screen: 'leaderboard', ...BOARD, puzzleDay: TODAY } as const;
const OLD_SCORE = { ...SCORE, puzzleDay: TODAY - 3 };
const answers = {
    listMessages: { messages: [], nextCursor: null, activitySequence: 10 },
};

function getRouteNames() {
    return navigationRef.getRootState()!.routes.map((route) => route.name);
}

function makeRequestable(phone: FakePhone) {
    phone.notifications.state.permission = 'requestable';
}

function launchByChatTap(phone: FakePhone) {
    phone.notifications.state.pendingTap = { id: 'launch', target: CHAT };
}

describe('the permission prompt', () => {
    it('does not appear at launch', async () => {
        const { phone } = await renderApp({ beforeLaunch: makeRequestable });

        await advanceTime(10_000);

        expect(phone.notifications.state.permission).toBe('requestable');
    });

    it('appears once a leaderboard is in view', async () => {
        const { phone } = await renderApp({ beforeLaunch: makeRequestable });

        await pressButton(/^Family/);
        await advanceTime(1500);

        expect(phone.notifications.state.permission).toBe('granted');
    });

    it('waits for a modal over the leaderboard to close', async () => {
        const { phone } = await renderApp({
            beforeLaunch: makeRequestable,
            route: ['Leaderboard', BOARD],
        });
        await act(async () => navigationRef.navigate('Invite', BOARD));
        await advanceTime(10_000);
        expect(phone.notifications.state.permission).toBe('requestable');

        await act(async () => navigationRef.goBack());
        await advanceTime(1500);

        expect(phone.notifications.state.permission).toBe('granted');
    });

    it('waits for a sheet to close', async () => {
        const { phone } = await renderApp({
            beforeLaunch: makeRequestable,
            route: ['Leaderboard', BOARD],
            answers: {
                getLeaderboard: createLeaderboard({
                    ranking: [createRankingEntry('maya', 1, 2)],
                }),
            },
        });
        const scoreButtons = await screen.findAllByRole('button', {
            name: /Maya/,
        });
        await userEvent.press(scoreButtons.at(-1)!);
        await advanceTime(10_000);
        expect(phone.notifications.state.permission).toBe('requestable');

        await userEvent.press(
            screen.getByLabelText('Dismiss', { includeHiddenElements: true })
        );
        await advanceTime(1500);

        expect(phone.notifications.state.permission).toBe('granted');
    });

    it('is not repeated after a refusal that Android lets the app repeat', async () => {
        const { phone, restartApp } = await renderApp({
            route: ['Leaderboard', BOARD],
            beforeLaunch(phone) {
                makeRequestable(phone);
                phone.notifications.state.promptResult = 'requestable';
            },
        });
        await advanceTime(1500);

        await restartApp();
        await pressButton(/^Family/);
        await advanceTime(10_000);

        expect(
            phone.notifications.adapter.requestPermission
        ).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['without a board', { answers: { getHome: createHome([]) } }],
        ['when switched off', { user: createUser({ notificationsOn: false }) }],
    ])('does not appear %s', async (_title, options) => {
        const { phone } = await renderApp({
            ...options,
            beforeLaunch: makeRequestable,
            route: ['Leaderboard', BOARD],
        });

        await advanceTime(10_000);

        expect(phone.notifications.state.permission).toBe('requestable');
    });
});

describe('the device token', () => {
    it('is registered once at every launch', async () => {
        const { server, restartApp } = await renderApp();

        await setForeground(false);
        await setForeground(true);
        await restartApp();

        expect(
            server.getRequests('registerPushToken').map(({ body }) => body)
        ).toEqual([
            { token: 'device-token', platform: 'ios' },
            { token: 'device-token', platform: 'ios' },
        ]);
    });

    it('is registered when it changes', async () => {
        const { server, phone } = await renderApp();

        await phone.notifications.changePushToken('new-token');

        expect(server.getRequests('registerPushToken').at(-1)?.body.token).toBe(
            'new-token'
        );
    });

    it('is registered again after a failure, on reconnection', async () => {
        const { server, phone } = await renderApp({
            answers: { registerPushToken: NETWORK_ERROR },
        });
        server.answers.registerPushToken = null;

        await phone.setOnline(false);
        await phone.setOnline(true);
        await advanceTime(0);

        expect(server.getRequests('registerPushToken')).toHaveLength(2);
    });

    it('is not registered without a session', async () => {
        const { server } = await renderApp({ user: null });

        expect(server.getRequests('registerPushToken')).toEqual([]);
    });
});

describe('a push in the foreground', () => {
    const DAY_MS = 24 * 60 * 60 * 1000;
    const OTHER_CHAT = { ...CHAT, boardId: 'board-work' };

    it.each([
        ['Home', undefined, [SCORE, OLD_SCORE, CHAT, OTHER_CHAT]],
        ['Leaderboard', BOARD, [OLD_SCORE, CHAT, OTHER_CHAT]],
        ['Chat', BOARD, [SCORE, OLD_SCORE, OTHER_CHAT]],
    ])(
        'on %s is displayed for other screens only',
        async (name, params, expected) => {
            const { phone } = await renderApp({
                answers,
                route: [name, params] as never,
            });

            [SCORE, OLD_SCORE, CHAT, OTHER_CHAT].forEach(
                phone.notifications.receiveInForeground
            );

            expect(phone.notifications.state.displayedTargets).toEqual(
                expected
            );
        }
    );

    it('is not displayed for today’s leaderboard on a phone that is a day ahead', async () => {
        jest.setSystemTime(Date.now() + DAY_MS);
        const { phone, server, restartApp } = await renderApp({ answers });
        server.state.clockOffsetMs = -DAY_MS;
        await restartApp();
        await pressButton(/^Family/);
        await advanceTime(100);

        phone.notifications.receiveInForeground(SCORE);

        expect(phone.notifications.state.displayedTargets).toEqual([]);
    });
});

describe('a tap', () => {
    it('opens the leaderboard on the score’s day', async () => {
        const { server, phone } = await renderApp();

        await phone.notifications.tap(OLD_SCORE);
        await advanceTime(0);

        expect(getRouteNames()).toEqual(['Home', 'Leaderboard']);
        expect(server.getRequests('getLeaderboard')[0]?.params).toEqual({
            id: 'board-family',
            puzzleDay: 2028,
        });
    });

    it('opens the chat above its leaderboard, closing a modal', async () => {
        const { phone } = await renderApp({ answers, route: ['NewBoard'] });

        await phone.notifications.tap(CHAT);
        await advanceTime(0);

        expect(getRouteNames()).toEqual(['Home', 'Leaderboard', 'Chat']);
    });

    it('on the reminder opens Home', async () => {
        const { phone } = await renderApp({ route: ['Leaderboard', BOARD] });

        await phone.notifications.tap({ screen: 'home' });

        expect(getRouteNames()).toEqual(['Home']);
    });

    it('opens its screen from a cold start', async () => {
        await renderApp({ answers, beforeLaunch: launchByChatTap });
        await advanceTime(0);

        expect(getRouteNames()).toEqual(['Home', 'Leaderboard', 'Chat']);
    });

    it('is ignored when a later launch reports it again', async () => {
        const { phone, restartApp } = await renderApp({
            answers,
            beforeLaunch: launchByChatTap,
        });

        launchByChatTap(phone);
        await restartApp();

        expect(getRouteNames()).toEqual(['Home']);
    });

    it('is discarded while signed out', async () => {
        const { phone } = await renderApp({
            user: null,
            beforeLaunch: launchByChatTap,
        });

        expect(getRouteNames()).toEqual(['SignIn']);
        expect(phone.notifications.state.pendingTap).toBeNull();
    });

    it('returns to Home with the reason when the user is no longer a member', async () => {
        const refusal = createRefusal(404, 'boardNotFound', 'Not found.');
        await renderApp({
            beforeLaunch: launchByChatTap,
            answers: {
                getHome: createHome([]),
                getLeaderboard: refusal,
                listMessages: refusal,
            },
        });

        expect(
            await screen.findByText(
                'You’re no longer a member of that leaderboard.'
            )
        ).toBeOnTheScreen();
        expect(getRouteNames()).toEqual(['Home']);
    });
});
