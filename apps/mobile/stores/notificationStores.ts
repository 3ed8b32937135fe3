import type { TimeOfDay } from '@/lib/reminders';
import { createPersistedStore } from '@/stores/createPersistedStore';

const MAX_HANDLED_TAP_COUNT = 50;

export const useReminderStore = createPersistedStore<{
    isOn: boolean;
    time: TimeOfDay;
}>('reminder', { isOn: false, time: { hour: 19, minute: 0 } });

export const useNotificationHistoryStore = createPersistedStore<{
    /** Android allows a second prompt, which only the user should trigger. */
    hasRequestedPermission: boolean;
    /** Android repeats the launching tap when it restores a killed app. */
    handledTapIds: string[];
}>('notificationHistory', { hasRequestedPermission: false, handledTapIds: [] });

/** Returns false if `tapId` was already recorded. */
export function recordTap(tapId: string): boolean {
    const { handledTapIds } = useNotificationHistoryStore.getState();
    if (handledTapIds.includes(tapId)) {
        return false;
    }
    useNotificationHistoryStore.setState({
        handledTapIds: [...handledTapIds, tapId].slice(-MAX_HANDLED_TAP_COUNT),
    });
    return true;
}
