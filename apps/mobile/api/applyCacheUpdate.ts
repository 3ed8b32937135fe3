import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Runs `applyUpdate` now and after each fetch in flight under `queryKey`, whose
 * response may predate the change. `applyUpdate` must be idempotent.
 */
export function applyCacheUpdate(
    queryClient: QueryClient,
    queryKey: QueryKey,
    applyUpdate: () => void
): void {
    applyUpdate();
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        if (query.state.fetchStatus !== 'idle') {
            // A failed or canceled fetch writes nothing.
            query.promise?.then(applyUpdate, () => {});
        }
    }
}
