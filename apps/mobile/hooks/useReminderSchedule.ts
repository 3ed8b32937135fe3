import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { useServices } from '@/api/services';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUser } from '@/hooks/useUser';
import { createReminders, type Reminder } from '@/lib/reminders';
import { useReminderStore } from '@/stores/notificationStores';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';
import { presentErrorToast } from '@/toast';

/** Keeps the phone's scheduled reminders in step with what is unplayed. */
export function useReminderSchedule(): void {
    const { notifications } = useServices().adapters;
    const { notificationsOn } = useUser();
    const { isOn, time } = useReminderStore((state) => state);
    const { permission } = useNotificationPermission();
    const home = useHomeQuery().data;
    const pendingPosts = usePendingPostsStore((state) => state.posts);
    const scheduledJsonRef = useRef<string>(undefined);

    useEffect(() => {
        /** Returns null while it is unknown, which keeps the last schedule. */
        function getReminders(): Reminder[] | null {
            if (!isOn || !notificationsOn) {
                return [];
            }
            // iOS refuses to schedule without the permission.
            if (!home || permission !== 'granted') {
                return null;
            }
            const queuedScores = pendingPosts
                .filter((post) => post.kind === 'score')
                .filter((post) => post.state !== 'failed');
            return createReminders(time, home, queuedScores, new Date());
        }

        function updateSchedule(): void {
            const reminders = getReminders();
            const json = JSON.stringify(reminders);
            if (!reminders || json === scheduledJsonRef.current) {
                return;
            }
            scheduledJsonRef.current = json;
            notifications.replaceReminders(reminders).catch(() => {
                scheduledJsonRef.current = undefined;
                presentErrorToast('Couldn’t update your daily reminder.');
            });
        }

        updateSchedule();
        // The date or the time zone may have changed in the background.
        return focusManager.subscribe(updateSchedule);
    }, [
        notifications,
        notificationsOn,
        isOn,
        time,
        permission,
        home,
        pendingPosts,
    ]);
}
