import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { useReminderStore } from '@/stores/notificationStores';
import { addPendingPosts } from '@/stores/pendingPostsStore';
import { openSettings } from '@/tests/support/accounts';
import type { FakePhone } from '@/tests/support/fakePhone';
import {
    createRefusal,
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID, createHome, createUser } from '@/tests/support/fixtures';
import {
    advanceTime,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';
import { setForeground, WORDLE_TEXT } from '@/tests/support/scores';

type RenderOptions = Parameters<typeof renderApp>[0];

async function renderSettings(options: RenderOptions = {}) {
    const app = await renderApp({
        ...options,
        answers: {
            updateMe: ({ body }: FakeRequest) => createUser(body),
            ...options.answers,
        },
    });
    await openSettings();
    return app;
}

/** Testing Library's switch role and `toBeChecked` know only the iOS switch. */
function isSwitchOn(name: string) {
    const { props } = screen.getByLabelText(name);
    return Platform.OS === 'android' ? props.on : props.value;
}

async function setSwitch(name: string, isOn: boolean) {
    fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
    await advanceTime(0);
}

function turnReminderOn() {
    useReminderStore.setState({ isOn: true });
}

function getFirstReminderTime(phone: FakePhone) {
    const [reminder] = phone.notifications.state.reminders;
    return reminder && dayjs(reminder.date).format('MM-DD HH:mm');
}

describe('the master switch', () => {
    it('turns off at once, before the server answers', async () => {
        const { server } = await renderSettings({
            answers: { updateMe: NO_ANSWER },
        });

        await setSwitch('Notifications', false);

        expect(isSwitchOn('Notifications')).toBe(false);
        expect(server.getRequests('updateMe')[0]?.body).toEqual({
            notificationsOn: false,
        });
    });

    it('rolls back with a message when the save fails', async () => {
        await renderSettings({ answers: { updateMe: NETWORK_ERROR } });

        await setSwitch('Notifications', false);

        expect(
            await screen.findByText('Couldn’t turn notifications off')
        ).toBeOnTheScreen();
        expect(isSwitchOn('Notifications')).toBe(true);
    });

    it('asks for the missing permission when turned on', async () => {
        const { phone } = await renderSettings({
            user: createUser({ notificationsOn: false }),
            beforeLaunch: (phone) =>
                (phone.notifications.state.permission = 'requestable'),
        });

        await setSwitch('Notifications', true);

        expect(phone.notifications.state.permission).toBe('granted');
    });
});

describe('the permission notice', () => {
    function denyPermission(phone: FakePhone) {
        phone.notifications.state.permission = 'denied';
    }

    it('opens the system’s settings when the permission is denied', async () => {
        const { phone } = await renderSettings({
            beforeLaunch: denyPermission,
        });

        await pressButton('Open Settings');

        expect(phone.adapters.links.openSystemSettings).toHaveBeenCalled();
    });

    it('disappears on returning with the permission granted', async () => {
        const { phone } = await renderSettings({
            beforeLaunch: denyPermission,
        });
        expect(screen.getByText('Open Settings')).toBeOnTheScreen();

        await setForeground(false);
        phone.notifications.state.permission = 'granted';
        await setForeground(true);
        await advanceTime(0);

        expect(screen.queryByText('Open Settings')).toBeNull();
    });

    it('offers the prompt while the system still allows one', async () => {
        const { phone } = await renderSettings({
            beforeLaunch(phone) {
                phone.notifications.state.permission = 'requestable';
                phone.notifications.state.promptResult = 'denied';
            },
        });

        await pressButton('Allow notifications');

        expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
        expect(phone.notifications.state.permission).toBe('denied');
    });
});

describe('the daily reminder', () => {
    it('is off by default', async () => {
        const { phone } = await renderSettings();

        expect(isSwitchOn('Daily reminder')).toBe(false);
        expect(phone.notifications.state.reminders).toEqual([]);
    });

    it('is scheduled when turned on and cancelled when turned off', async () => {
        const { phone } = await renderSettings();

        await setSwitch('Daily reminder', true);
        expect(getFirstReminderTime(phone)).toBe('01-10 19:00');

        await setSwitch('Daily reminder', false);
        expect(phone.notifications.state.reminders).toEqual([]);
    });

    it('moves to the time picked in the dialog, also after a restart', async () => {
        const { phone, restartApp } = await renderSettings({
            beforeLaunch(phone) {
                turnReminderOn();
                phone.adapters.timePicker = {
                    kind: 'dialog',
                    open: ({ onChange }) =>
                        onChange(new Date('2027-01-10T08:15')),
                };
            },
        });

        await pressButton(/7:00\sPM/);
        expect(screen.getByText(/8:15\sAM/)).toBeOnTheScreen();
        await restartApp();

        expect(getFirstReminderTime(phone)).toBe('01-11 08:15');
    });

    it('is cancelled by the master switch, and returns with it', async () => {
        const { phone } = await renderSettings({
            beforeLaunch: turnReminderOn,
        });

        await setSwitch('Notifications', false);
        expect(phone.notifications.state.reminders).toEqual([]);
        expect(screen.queryByText('Daily reminder')).toBeNull();

        await setSwitch('Notifications', true);
        expect(getFirstReminderTime(phone)).toBe('01-10 19:00');
    });

    it('skips today once the last game is played', async () => {
        const { server, phone } = await renderApp({
            beforeLaunch: turnReminderOn,
        });

        server.answers.getHome = createHome(undefined, ['wordle']);
        await server.emit('board:changed', {
            boardId: BOARD_ID,
            change: 'members',
        });
        await advanceTime(100);

        expect(getFirstReminderTime(phone)).toBe('01-11 19:00');
    });

    it('skips today when the score is queued offline', async () => {
        const { phone } = await renderApp({ beforeLaunch: turnReminderOn });
        await phone.setOnline(false);

        await act(() =>
            addPendingPosts([
                {
                    id: 'score-1',
                    kind: 'score',
                    state: 'queued',
                    gameId: 'wordle',
                    rawText: WORDLE_TEXT,
                    createdAt: '2027-01-10T12:00:00Z',
                },
            ])
        );

        expect(getFirstReminderTime(phone)).toBe('01-11 19:00');
    });

    it('is extended on a later return to the app, offline too', async () => {
        const { phone } = await renderApp({ beforeLaunch: turnReminderOn });
        await phone.setOnline(false);

        await setForeground(false);
        jest.setSystemTime(new Date('2027-02-01T12:00'));
        await setForeground(true);

        expect(getFirstReminderTime(phone)).toBe('02-01 19:00');
        expect(phone.notifications.state.reminders).toHaveLength(60);
    });

    it('reports a schedule that the system refused', async () => {
        const { phone } = await renderSettings();
        phone.notifications.adapter.replaceReminders.mockRejectedValue(
            new Error('Scheduling failed')
        );

        await setSwitch('Daily reminder', true);

        expect(
            await screen.findByText('Couldn’t update your daily reminder.')
        ).toBeOnTheScreen();
    });
});

describe('the end of a session', () => {
    it('on sign-out cancels the reminder and dismisses what was delivered', async () => {
        const { phone } = await renderSettings({
            beforeLaunch: turnReminderOn,
        });
        phone.notifications.receiveInForeground({
            screen: 'chat',
            boardId: BOARD_ID,
        });

        await pressButton('Sign out');
        await pressSheetButton('Yes, sign out');

        expect(phone.notifications.state).toMatchObject({
            reminders: [],
            displayedTargets: [],
        });
        expect(useReminderStore.getState().isOn).toBe(false);
    });

    it('on account deletion cancels the reminder', async () => {
        const { phone } = await renderApp({
            beforeLaunch: turnReminderOn,
            route: ['DeleteAccount'],
        });

        fireEvent.changeText(screen.getByLabelText(/DELETE/), 'DELETE');
        await pressButton(/^Delete/);
        await advanceTime(1000);

        expect(phone.notifications.state.reminders).toEqual([]);
    });

    it('on revocation cancels the reminder', async () => {
        const { server, phone } = await renderApp({
            beforeLaunch: turnReminderOn,
        });

        server.answers.getHome = createRefusal(401, 'sessionRequired', '');
        await setForeground(false);
        await setForeground(true);
        await advanceTime(0);

        expect(phone.notifications.state.reminders).toEqual([]);
    });
});
