import { useRealtimeConnection } from '@/api/realtime/useRealtimeConnection';

/** Hooks that run in every session state, once the stores are hydrated. */
export function AppListeners(): null {
    return null;
}

/** Hooks that run from the moment Home exists until sign-out. */
export function SignedInListeners(): null {
    useRealtimeConnection();
    return null;
}
