import { create } from 'zustand';

import type { User } from '@/api/types';
import { createPersistedStore } from '@/stores/createPersistedStore';

/** In memory only; the stored copy is in the secure store. */
export const useTokenStore = create<{ token: string | null }>(() => ({
    token: null,
}));

/** Outlives an expired session, to recognize the same account signing in. */
export const useUserStore = createPersistedStore<{ user: User | null }>(
    'user',
    { user: null }
);

export type SessionStatus = 'signedOut' | 'inSetup' | 'ready';

export function useSessionStatus(): SessionStatus {
    const hasToken = useTokenStore((state) => state.token !== null);
    const user = useUserStore((state) => state.user);
    if (!hasToken || !user) {
        return 'signedOut';
    }
    const hasIcon = user.iconId !== null || user.photoUrl !== null;
    return user.name !== '' && hasIcon ? 'ready' : 'inSetup';
}

export function setUser(user: User): void {
    useUserStore.setState({ user });
}
