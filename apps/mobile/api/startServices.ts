import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { flushCache, persistCache } from '@/api/cachePersistence';
import type { Services } from '@/api/services';
import { hydrateStores } from '@/stores/registry';

/**
 * Restores what the phone has stored and follows its connectivity and
 * foreground state. Returns the function that stops both.
 */
export function startServices(
    services: Services,
    onRestored: () => void
): () => void {
    const { adapters, queryClient, session, sessionRevoker } = services;
    let isRestored = false;
    const stopNetwork = adapters.network.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
        if (isOnline) {
            void sessionRevoker.revokeAll();
        }
    });
    const appState = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state !== 'background');
        if (state === 'active') {
            void sessionRevoker.revokeAll();
        } else if (state === 'background' && isRestored) {
            void flushCache(queryClient);
        }
    });
    const cache = persistCache(queryClient, services.persister);

    // Storage that cannot be read leaves its defaults in place.
    void Promise.allSettled([
        hydrateStores().then(session.restore),
        cache.restored,
    ]).then(() => {
        isRestored = true;
        void queryClient.invalidateQueries();
        onRestored();
    });

    return () => {
        stopNetwork();
        appState.remove();
        cache.stop();
    };
}
