import { subscribeToWindowEvent } from '@/dev/browser/windowEvents';
import { parseNotificationTarget } from '@/lib/notificationTargets';
import type {
    NotificationPermission,
    NotificationsAdapter,
} from '@/platform/notifications';

/** Set it to 'requestable' or 'denied' to preview those states. */
const PERMISSION_KEY = 'dev.notificationPermission';
/** Holds what a phone would have scheduled, as JSON. */
const REMINDERS_KEY = 'dev.reminders';
const PUSH_TOKEN_KEY = 'dev.pushToken';

function getPermission(): NotificationPermission {
    const value = localStorage.getItem(PERMISSION_KEY);
    return value === 'requestable' || value === 'denied' ? value : 'granted';
}

/** Displays nothing. `dev:notificationTap` taps a push, given its `data`. */
export const browserNotifications: NotificationsAdapter = {
    getPermission: async () => getPermission(),
    async requestPermission() {
        localStorage.setItem(PERMISSION_KEY, 'granted');
        return 'granted';
    },
    async getPushToken() {
        const token =
            localStorage.getItem(PUSH_TOKEN_KEY) ?? `browser-${Math.random()}`;
        localStorage.setItem(PUSH_TOKEN_KEY, token);
        return { token, platform: 'android' };
    },
    subscribeToPushToken: () => () => {},
    setForegroundFilter: () => () => {},
    subscribeToTaps: (onTap) =>
        subscribeToWindowEvent(
            'dev:notificationTap',
            (data: Record<string, unknown>) =>
                onTap({
                    id: String(Date.now()),
                    target: parseNotificationTarget(data),
                })
        ),
    replaceReminders: async (reminders) =>
        localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),
    unregister: async () => {},
    dismissAll: async () => {},
};
