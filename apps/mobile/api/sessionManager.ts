import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { Session } from '@/api/types';
import type { Adapters } from '@/platform/adapters';
import { resetAccountStores } from '@/stores/registry';
import { setUser, useTokenStore, useUserStore } from '@/stores/sessionStore';
import { showToast } from '@/toast';

/** Keeps the token, the user and the account's data on this phone in step. */
export interface SessionManager {
    /** Loads the stored token; the stores must be hydrated first. */
    restore: () => Promise<void>;
    start: (session: Session) => Promise<void>;
    /** Returns to Sign-in, keeping unsent posts for the same user. */
    expire: () => void;
    /** Removes everything of the account from this phone. */
    end: () => Promise<void>;
    /** Calls `end` once `request`, which deletes the session, has succeeded. */
    endAfter: (request: () => Promise<unknown>) => Promise<void>;
}

export function createSessionManager(
    { tokenStore, photos }: Adapters,
    queryClient: QueryClient,
    persister: Persister
): SessionManager {
    let isEnding = false;
    let isExpiryDeferred = false;

    async function clearTokenAndCaches(): Promise<void> {
        useTokenStore.setState({ token: null });
        // The callbacks of a write still in flight would put this account's
        // data back, even after another account has signed in.
        for (const mutation of queryClient.getMutationCache().getAll()) {
            mutation.setOptions({ gcTime: 0 });
        }
        queryClient.clear();
        await Promise.all([
            tokenStore.clear(),
            persister.removeClient(),
            photos.clearCaches(),
        ]);
    }

    async function end(): Promise<void> {
        resetAccountStores();
        await clearTokenAndCaches();
    }

    function expire(): void {
        // The server can close the socket before it answers a deletion.
        isExpiryDeferred = isEnding;
        if (!isEnding && useTokenStore.getState().token !== null) {
            void clearTokenAndCaches();
            showToast('You’ve been signed out. Sign in to continue.');
        }
    }

    return {
        async restore() {
            // The iOS keychain survives uninstalling; the stored user does not.
            if (useUserStore.getState().user) {
                useTokenStore.setState({ token: await tokenStore.read() });
            } else {
                await tokenStore.clear();
            }
        },
        async start({ token, user }) {
            if (useUserStore.getState().user?.id !== user.id) {
                resetAccountStores();
                queryClient.clear();
            }
            await tokenStore.write(token);
            setUser(user);
            useTokenStore.setState({ token });
        },
        expire,
        end,
        async endAfter(request) {
            isEnding = true;
            try {
                await request();
                await end();
            } finally {
                isEnding = false;
                if (isExpiryDeferred) {
                    expire();
                }
            }
        },
    };
}
