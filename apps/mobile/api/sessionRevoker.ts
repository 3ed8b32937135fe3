import { getAuthorizationHeader } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Client } from '@/api/types';
import type { TokenStore } from '@/platform/tokenStore';

const TOKEN_SEPARATOR = ' ';

/**
 * Ends signed-out sessions on the server. A token stays in the secure store
 * until the server confirms, or a phone that signed out offline would keep
 * receiving the account's pushes.
 */
export interface SessionRevoker {
    /** Resolves once `token` is stored, without waiting for the server. */
    enqueue: (token: string) => Promise<void>;
    revokeAll: () => Promise<void>;
}

export function createSessionRevoker(
    store: TokenStore,
    api: Client
): SessionRevoker {
    let storedTokens: Promise<Set<string>> | undefined;

    function loadTokens(): Promise<Set<string>> {
        storedTokens ??= store.read().then(
            (value) => new Set(value?.split(TOKEN_SEPARATOR)),
            // A secure store that cannot be read has lost its tokens.
            () => new Set()
        );
        return storedTokens;
    }

    function saveTokens(tokens: Set<string>): Promise<void> {
        return tokens.size > 0
            ? store.write([...tokens].join(TOKEN_SEPARATOR))
            : store.clear();
    }

    async function revokeToken(token: string): Promise<void> {
        try {
            await api.signOut(null, null, {
                headers: { Authorization: getAuthorizationHeader(token) },
            });
        } catch (error) {
            if (!hasErrorCode(error, 'sessionRequired')) {
                throw error;
            }
        }
        const tokens = await loadTokens();
        tokens.delete(token);
        await saveTokens(tokens);
    }

    async function revokeAll(): Promise<void> {
        // A token whose request fails is kept for the next call.
        await Promise.allSettled([...(await loadTokens())].map(revokeToken));
    }

    return {
        async enqueue(token) {
            const tokens = await loadTokens();
            await saveTokens(tokens.add(token));
            void revokeAll();
        },
        revokeAll,
    };
}
