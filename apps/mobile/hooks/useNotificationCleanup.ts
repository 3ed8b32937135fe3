import { useEffect } from 'react';

import { useServices } from '@/api/services';
import { recordTap } from '@/stores/notificationStores';
import { useSessionStatus } from '@/stores/sessionStore';

/**
 * Without a session, cancels the reminders, dismisses what was delivered and
 * discards taps, which must not open a board for the next account.
 */
export function useNotificationCleanup(): void {
    const { notifications } = useServices().adapters;
    const isSignedOut = useSessionStatus() === 'signedOut';

    useEffect(() => {
        if (!isSignedOut) {
            return undefined;
        }
        // After a failure, the next launch repeats both.
        void Promise.allSettled([
            notifications.replaceReminders([]),
            notifications.dismissAll(),
        ]);
        return notifications.subscribeToTaps(({ id }) => void recordTap(id));
    }, [notifications, isSignedOut]);
}
