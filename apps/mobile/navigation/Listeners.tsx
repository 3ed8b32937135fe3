import { useUserRefreshOnForeground } from '@/api/calls/userHooks';
import { useReactionEvents } from '@/api/realtime/useReactionEvents';
import { useSocketSync } from '@/api/realtime/useSocketSync';
import { useNotificationCleanup } from '@/hooks/useNotificationCleanup';
import { usePushTokenRegistration } from '@/hooks/usePushTokenRegistration';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { useBoardRemovals } from '@/navigation/useBoardRemovals';
import { useInviteLinks } from '@/navigation/useInviteLinks';
import { useNotificationRouting } from '@/navigation/useNotificationRouting';
import { usePasteOffer } from '@/navigation/usePasteOffer';
import { usePendingInviteJoin } from '@/navigation/usePendingInviteJoin';
import { usePermissionPrompt } from '@/navigation/usePermissionPrompt';
import { usePostQueue } from '@/navigation/usePostQueue';

/** Hooks that run in every session state, once the stores are hydrated. */
export function AppListeners(): null {
    useInviteLinks();
    useNotificationCleanup();
    return null;
}

/** Hooks that run from the moment Home exists until sign-out. */
export function SignedInListeners(): null {
    useSocketSync();
    useUserRefreshOnForeground();
    useReactionEvents();
    useBoardRemovals();
    usePostQueue();
    usePasteOffer();
    usePendingInviteJoin();
    usePushTokenRegistration();
    useNotificationRouting();
    usePermissionPrompt();
    useReminderSchedule();
    return null;
}
