import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
    type NotificationTarget,
    parseNotificationTarget,
} from '@/lib/notificationTargets';
import type { Reminder } from '@/lib/reminders';

/** The server and app.config.js name the same channel. */
const CHANNEL_ID = 'default';

/** Only the system's settings can change 'denied'. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface PushToken {
    token: string;
    platform: 'ios' | 'android';
}

export interface NotificationTap {
    /** Equal when the system reports one tap again. */
    id: string;
    target: NotificationTarget | null;
}

/** The `subscribe` and `set` functions return the function that undoes them. */
export interface NotificationsAdapter {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Needs the network, but no permission. */
    getPushToken(): Promise<PushToken>;
    subscribeToPushToken(onToken: (pushToken: PushToken) => void): () => void;
    /** Stops pushes until `getPushToken`; Android rejects while offline. */
    unregister(): Promise<void>;
    /** Without a filter, nothing is displayed while the app is in front. */
    setForegroundFilter(
        shouldDisplay: (target: NotificationTarget | null) => boolean
    ): () => void;
    /** Starts with a tap that had no subscriber, such as the launching one. */
    subscribeToTaps(onTap: (tap: NotificationTap) => void): () => void;
    replaceReminders(reminders: Reminder[]): Promise<void>;
    /** Removes the delivered notifications from the system's list. */
    dismissAll(): Promise<void>;
}

async function createAndroidChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Scores, messages and reminders',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

/**
 * Android 13 reports 'denied' before it has asked, so `canAskAgain` decides. It
 * also does for a `granted` permission of an app whose notifications are off,
 * which no prompt can change.
 */
function toPermission({
    status,
    granted,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (status === Notifications.PermissionStatus.GRANTED) {
        return 'granted';
    }
    return canAskAgain && !granted ? 'requestable' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
    return { token: String(data), platform: type === 'ios' ? type : 'android' };
}

function getTarget({
    request,
}: Notifications.Notification): NotificationTarget | null {
    return parseNotificationTarget(request.content.data);
}

/**
 * Date components without a zone follow the phone into another time zone while
 * the app is closed. Android has no such trigger.
 */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
    const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
    if (Platform.OS === 'android') {
        return { type: DATE, date, channelId: CHANNEL_ID };
    }
    return {
        type: CALENDAR,
        year: date.getFullYear(),
        month: date.getMonth() + 1,
        day: date.getDate(),
        hour: date.getHours(),
        minute: date.getMinutes(),
    };
}

/**
 * A request replaces the one with its identifier. Cancelling all of them first
 * would leave none if the app were suspended halfway.
 */
async function writeReminders(reminders: Reminder[]): Promise<void> {
    const requests = reminders.map(({ date, title, body }) => ({
        identifier: `reminder-${date.getTime()}`,
        content: {
            title,
            body,
            sound: true,
            data: { screen: 'home' } satisfies NotificationTarget,
        },
        trigger: createTrigger(date),
    }));
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    for (const { identifier } of scheduled) {
        if (requests.every((request) => request.identifier !== identifier)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
    for (const request of requests) {
        await Notifications.scheduleNotificationAsync(request);
    }
}

export function createPhoneNotifications(): NotificationsAdapter {
    let lastReminderWrite = Promise.resolve();

    return {
        getPermission: async () =>
            toPermission(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            // Android 13 shows no prompt for an app without a channel.
            await createAndroidChannel();
            return toPermission(await Notifications.requestPermissionsAsync());
        },
        async getPushToken() {
            // Earlier Android versions never go through requestPermission.
            await createAndroidChannel();
            return toPushToken(await Notifications.getDevicePushTokenAsync());
        },
        subscribeToPushToken(onToken) {
            const subscription = Notifications.addPushTokenListener((token) =>
                onToken(toPushToken(token))
            );
            return () => subscription.remove();
        },
        unregister: Notifications.unregisterForNotificationsAsync,
        setForegroundFilter(shouldDisplay) {
            Notifications.setNotificationHandler({
                handleNotification(notification) {
                    const isDisplayed = shouldDisplay(getTarget(notification));
                    return Promise.resolve({
                        shouldShowBanner: isDisplayed,
                        shouldShowList: isDisplayed,
                        shouldPlaySound: isDisplayed,
                        shouldSetBadge: false,
                    });
                },
            });
            return () => Notifications.setNotificationHandler(null);
        },
        subscribeToTaps(onTap) {
            function handleResponse({
                notification,
            }: Notifications.NotificationResponse): void {
                Notifications.clearLastNotificationResponse();
                onTap({
                    id: notification.request.identifier,
                    target: getTarget(notification),
                });
            }

            const subscription =
                Notifications.addNotificationResponseReceivedListener(
                    handleResponse
                );
            const lastResponse = Notifications.getLastNotificationResponse();
            if (lastResponse) {
                handleResponse(lastResponse);
            }
            return () => subscription.remove();
        },
        replaceReminders(reminders) {
            // Overlapping writes would leave reminders of both lists.
            const write = (): Promise<void> => writeReminders(reminders);
            lastReminderWrite = lastReminderWrite.then(write, write);
            return lastReminderWrite;
        },
        dismissAll: Notifications.dismissAllNotificationsAsync,
    };
}
