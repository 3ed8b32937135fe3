import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { SessionRevoker } from '@/api/sessionRevoker';
import type { Session } from '@/api/types';
import type { Adapters } from '@/platform/adapters';
import { resetAccountStores } from '@/stores/registry';
import { setUser, useTokenStore, useUserStore } from '@/stores/sessionStore';
import { dismissToasts, presentInfoToast } from '@/toast';

/** Keeps the token, the user and the account's data on this phone in step. */
export interface SessionManager {
    /** Loads the stored token; the stores must be hydrated first. */
    restore: () => Promise<void>;
    start: (session: Session) => Promise<void>;
    /** Returns to Sign-in, keeping unsent posts for the same user. */
    expire: () => void;
    /**
     * Removes everything of the account from this phone. Works offline: the
     * server's session is revoked on the next connection.
     */
    signOut: () => Promise<void>;
    /** Removes the same once `request`, which deletes the session, succeeds. */
    endAfter: (request: () => Promise<unknown>) => Promise<void>;
}

export function createSessionManager(
    { tokenStore, photos, notifications }: Adapters,
    queryClient: QueryClient,
    persister: Persister,
    sessionRevoker: SessionRevoker
): SessionManager {
    let isEnding = false;
    let isExpiryDeferred = false;

    async function clearTokenAndCaches(): Promise<void> {
        useTokenStore.setState({ token: null });
        // A toast's action would open a screen that no longer exists.
        dismissToasts();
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
            presentInfoToast('You’ve been signed out. Sign in to continue.');
        }
    }

    return {
        async restore() {
            const token = await tokenStore.read();
            if (useUserStore.getState().user) {
                useTokenStore.setState({ token });
            } else if (token) {
                // The iOS keychain survives uninstalling; the stored user does
                // not. Until it is revoked, the session keeps its push token.
                await sessionRevoker.enqueue(token);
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
        async signOut() {
            const { token } = useTokenStore.getState();
            // The server keeps pushing until the app next runs online.
            if (!onlineManager.isOnline()) {
                notifications.unregister().catch(() => undefined);
            }
            try {
                if (token) {
                    await sessionRevoker.enqueue(token);
                }
            } finally {
                await end();
            }
        },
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
