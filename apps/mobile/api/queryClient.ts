import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';

export function createAppQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                // Socket events invalidate what changes in the meantime.
                staleTime: 60_000,
                // Loaded content stays readable offline; cachePersistence.ts
                // bounds what outlives the process.
                gcTime: Infinity,
                retry: (failureCount, error) =>
                    failureCount < 1 && !isRefusal(error),
                refetchOnWindowFocus: 'always',
            },
            // Only the post queue waits for the network; other writes fail at
            // once and say so.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}
