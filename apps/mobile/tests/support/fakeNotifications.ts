import { act } from '@testing-library/react-native';

import type { NotificationTarget } from '@/lib/notificationTargets';
import type { Reminder } from '@/lib/reminders';
import type {
    NotificationPermission,
    NotificationsAdapter,
    NotificationTap,
    PushToken,
} from '@/platform/notifications';

/** The system's side of notifications. */
export function createFakeNotifications() {
    const state = {
        permission: 'granted' as NotificationPermission,
        /** The permission after the user has answered the prompt. */
        promptResult: 'granted' as NotificationPermission,
        pushToken: { token: 'device-token', platform: 'ios' } as PushToken,
        /** A tap that no subscriber has received yet. */
        pendingTap: null as NotificationTap | null,
        reminders: [] as Reminder[],
        displayedTargets: [] as NotificationTarget[],
    };
    let onToken: ((pushToken: PushToken) => void) | null = null;
    let onTap: ((tap: NotificationTap) => void) | null = null;
    let shouldDisplay: ((target: NotificationTarget) => boolean) | null = null;
    let tapCount = 0;

    function deliverPendingTap() {
        const tap = state.pendingTap;
        if (tap && onTap) {
            state.pendingTap = null;
            onTap(tap);
        }
    }

    const adapter = {
        getPermission: async () => state.permission,
        requestPermission: jest.fn(
            async () => (state.permission = state.promptResult)
        ),
        getPushToken: jest.fn(async () => {
            // expo-notifications reports every read to the listeners too.
            onToken?.(state.pushToken);
            return state.pushToken;
        }),
        subscribeToPushToken(listener) {
            onToken = listener;
            return () => void (onToken = null);
        },
        unregister: jest.fn(async () => {}),
        setForegroundFilter(filter) {
            shouldDisplay = filter;
            return () => void (shouldDisplay = null);
        },
        subscribeToTaps(listener) {
            onTap = listener;
            deliverPendingTap();
            return () => void (onTap = null);
        },
        replaceReminders: jest.fn(
            async (reminders: Reminder[]) => void (state.reminders = reminders)
        ),
        dismissAll: async () => void (state.displayedTargets = []),
    } satisfies NotificationsAdapter;

    return {
        adapter,
        state,
        receiveInForeground(target: NotificationTarget) {
            if (shouldDisplay?.(target)) {
                state.displayedTargets.push(target);
            }
        },
        tap(target: NotificationTarget | null) {
            tapCount += 1;
            state.pendingTap = { id: `tap-${tapCount}`, target };
            return act(async () => deliverPendingTap());
        },
        changePushToken(token: string) {
            state.pushToken = { ...state.pushToken, token };
            return act(async () => onToken?.(state.pushToken));
        },
    };
}
