import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
    type PersistedClient,
    type Persister,
    persistQueryClient,
    persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { useTokenStore } from '@/stores/sessionStore';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/**
 * Android cannot read an AsyncStorage value above 2 MB, and a UTF-16 code unit
 * takes at most 3 bytes.
 */
const MAX_CACHE_LENGTH = 650_000;
export const MAX_PAGE_COUNT = 4;
/** Raise this when the shape of a cached response changes. */
const CACHE_VERSION = '1';

function keepFirstPages(query: PersistedQuery): PersistedQuery {
    if (!query.queryKey.includes('messages')) {
        return query;
    }
    const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
    const data = {
        pages: pages.slice(0, MAX_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
    };
    return { ...query, state: { ...query.state, data } };
}

/** A failed refetch leaves the loaded data valid for offline use. */
function clearError(query: PersistedQuery): PersistedQuery {
    return {
        ...query,
        state: {
            ...query.state,
            status: 'success',
            error: null,
            fetchFailureReason: null,
        },
    };
}

function getPriority(query: PersistedQuery): number {
    return query.queryKey[0] === 'home'
        ? Number.MAX_SAFE_INTEGER
        : query.state.dataUpdatedAt;
}

/** Keeps Home, then the most recently loaded queries that fit. */
export function serializeCache(cache: PersistedClient): string {
    const candidates = cache.clientState.queries
        .map((query) => clearError(keepFirstPages(query)))
        .sort((first, second) => getPriority(second) - getPriority(first));
    const queries: PersistedQuery[] = [];
    let totalLength = 0;
    for (const query of candidates) {
        const { length } = JSON.stringify(query);
        if (totalLength + length <= MAX_CACHE_LENGTH) {
            queries.push(query);
            totalLength += length;
        }
    }
    return JSON.stringify({
        ...cache,
        clientState: { mutations: [], queries },
    });
}

export function createCachePersister(): Persister {
    return createAsyncStoragePersister({
        storage: AsyncStorage,
        key: 'queryCache',
        serialize: serializeCache,
    });
}

const PERSIST_OPTIONS = {
    buster: CACHE_VERSION,
    dehydrateOptions: {
        shouldDehydrateQuery: (query: Query) =>
            useTokenStore.getState().token !== null &&
            query.state.data !== undefined &&
            query.queryKey[0] !== 'notificationPermission' &&
            query.queryKey[0] !== 'invite',
    },
};

/** Restores the cache, then saves every change until `stop` is called. */
export function persistCache(
    queryClient: QueryClient,
    persister: Persister
): { stop: () => void; restored: Promise<void> } {
    const [stop, restored] = persistQueryClient({
        ...PERSIST_OPTIONS,
        queryClient,
        persister,
        maxAge: Infinity,
    });
    return { stop, restored };
}

/**
 * Saves without delay. A persister throttles with a timer, and timers stop in
 * the background, where the system can kill the app.
 */
export function flushCache(queryClient: QueryClient): Promise<void> {
    return persistQueryClientSave({
        ...PERSIST_OPTIONS,
        queryClient,
        persister: createCachePersister(),
    });
}
