import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from '@/platform/notifications';

const mockScheduled = new Map<string, Notifications.NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
    cancelScheduledNotificationAsync: async (identifier: string) =>
        mockScheduled.delete(identifier),
    scheduleNotificationAsync: async (
        request: Notifications.NotificationRequestInput
    ) => mockScheduled.set(request.identifier!, request),
}));

const library = jest.mocked(Notifications);
const CHAT_DATA = { screen: 'chat', boardId: 'family' };
const CHAT_PUSH = {
    request: { identifier: 'push-1', content: { data: CHAT_DATA } },
};

function createReminder(localTime: string) {
    return {
        date: new Date(localTime),
        title: 'Time to play',
        body: localTime,
    };
}

beforeEach(() => {
    jest.clearAllMocks();
    mockScheduled.clear();
});

it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'requestable'],
    ['denied', true, 'requestable'],
    ['denied', false, 'denied'],
])(
    'reads status %s with canAskAgain %s as %s',
    async (status, canAskAgain, expected) => {
        library.getPermissionsAsync.mockResolvedValue({
            status,
            canAskAgain,
        });

        expect(await createPhoneNotifications().getPermission()).toBe(expected);
    }
);

it('reads a granted permission with notifications turned off as denied', async () => {
    library.getPermissionsAsync.mockResolvedValue({
        status: 'denied',
        granted: true,
        canAskAgain: true,
    });

    expect(await createPhoneNotifications().getPermission()).toBe('denied');
});

it('has created the channel on Android when it requests permission', async () => {
    let channelIds: string[] | undefined;
    library.requestPermissionsAsync.mockImplementation(async () => {
        channelIds = library.setNotificationChannelAsync.mock.calls.map(
            ([channelId]) => channelId
        );
        return { status: 'granted' } as never;
    });

    await createPhoneNotifications().requestPermission();

    expect(channelIds).toEqual(
        Platform.select({ android: ['default'], ios: [] })
    );
});

it('reports the launching tap and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue({
        notification: CHAT_PUSH,
    });
    const onTap = jest.fn();

    createPhoneNotifications().subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[{ id: 'push-1', target: CHAT_DATA }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('neither shows nor sounds a push that the filter refuses', async () => {
    createPhoneNotifications().setForegroundFilter(
        (target) => target?.screen !== 'chat'
    );
    const [handler] = library.setNotificationHandler.mock.lastCall!;

    expect(await handler!.handleNotification(CHAT_PUSH)).toEqual({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
    });
});

it('schedules by wall clock on iOS and by instant on Android', async () => {
    const reminder = createReminder('2027-01-10T19:05');

    await createPhoneNotifications().replaceReminders([reminder]);

    expect([...mockScheduled.values()][0]?.trigger).toEqual(
        Platform.select<object>({
            android: {
                type: 'date',
                date: reminder.date,
                channelId: 'default',
            },
            ios: {
                type: 'calendar',
                year: 2027,
                month: 1,
                day: 10,
                hour: 19,
                minute: 5,
            },
        })
    );
});

it('keeps only the last list when two replacements overlap', async () => {
    const notifications = createPhoneNotifications();

    await Promise.all([
        notifications.replaceReminders(
            ['2027-01-10T19:00', '2027-01-11T19:00'].map(createReminder)
        ),
        notifications.replaceReminders([createReminder('2027-01-11T19:00')]),
    ]);

    expect(
        [...mockScheduled.values()].map(({ content }) => content.body)
    ).toEqual(['2027-01-11T19:00']);
});
