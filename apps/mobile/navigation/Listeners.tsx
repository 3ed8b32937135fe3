import { useUserRefreshOnForeground } from '@/api/calls/userHooks';
import { useReactionEvents } from '@/api/realtime/useReactionEvents';
import { useRealtimeConnection } from '@/api/realtime/useRealtimeConnection';
import { useBoardRemovals } from '@/navigation/useBoardRemovals';
import { useInviteLinks } from '@/navigation/useInviteLinks';
import { usePasteOffer } from '@/navigation/usePasteOffer';
import { usePendingInviteJoin } from '@/navigation/usePendingInviteJoin';
import { usePostQueue } from '@/navigation/usePostQueue';

/** Hooks that run in every session state, once the stores are hydrated. */
export function AppListeners(): null {
    useInviteLinks();
    return null;
}

/** Hooks that run from the moment Home exists until sign-out. */
export function SignedInListeners(): null {
    useRealtimeConnection();
    useUserRefreshOnForeground();
    useReactionEvents();
    useBoardRemovals();
    usePostQueue();
    usePasteOffer();
    usePendingInviteJoin();
    return null;
}
