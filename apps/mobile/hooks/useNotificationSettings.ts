import { useUpdateUser } from '@/api/calls/userHooks';
import { getErrorMessage } from '@/api/errors';
import { useServices } from '@/api/services';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUser } from '@/hooks/useUser';
import type { TimeOfDay } from '@/lib/reminders';
import type { NotificationPermission } from '@/platform/notifications';
import type { TimePickerAdapter } from '@/platform/timePicker';
import { useReminderStore } from '@/stores/notificationStores';
import { presentErrorToast } from '@/toast';

export interface NotificationSettingsState {
    /** The account's master switch; while it is being saved, the new value. */
    isOn: boolean;
    setIsOn: (isOn: boolean) => void;
    permission: NotificationPermission | undefined;
    requestPermission: () => void;
    openSystemSettings: () => void;
    isReminderOn: boolean;
    setIsReminderOn: (isOn: boolean) => void;
    reminderTime: TimeOfDay;
    setReminderTime: (time: TimeOfDay) => void;
    timePicker: TimePickerAdapter;
}

export function useNotificationSettings(): NotificationSettingsState {
    const { adapters } = useServices();
    const user = useUser();
    const updateUser = useUpdateUser();
    const { permission, requestPermission } = useNotificationPermission();
    const reminder = useReminderStore((state) => state);
    const pendingChanges = updateUser.isPending ? updateUser.variables : {};

    function setIsOn(isOn: boolean): void {
        updateUser.mutate(
            { notificationsOn: isOn },
            {
                onError: (error) =>
                    presentErrorToast(
                        `Couldn’t turn notifications ${isOn ? 'on' : 'off'}`,
                        { description: getErrorMessage(error) }
                    ),
            }
        );
        if (isOn) {
            requestPermission();
        }
    }

    function setIsReminderOn(isOn: boolean): void {
        useReminderStore.setState({ isOn });
        if (isOn) {
            requestPermission();
        }
    }

    return {
        isOn: pendingChanges.notificationsOn ?? user.notificationsOn,
        setIsOn,
        permission,
        requestPermission,
        openSystemSettings: () => void adapters.links.openSystemSettings(),
        isReminderOn: reminder.isOn,
        setIsReminderOn,
        reminderTime: reminder.time,
        setReminderTime: (time) => useReminderStore.setState({ time }),
        timePicker: adapters.timePicker,
    };
}
