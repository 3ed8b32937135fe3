import { useRealtimeConnection } from '@/api/realtime/useRealtimeConnection';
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
    usePostQueue();
    usePasteOffer();
    usePendingInviteJoin();
    return null;
}
