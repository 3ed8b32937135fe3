import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { presentErrorToast } from '@/toast';

/** Returns `RefreshControl` props that spin for a pull only, not for every refetch. */
export function useRefreshControl(
    refetch: () => Promise<{ error: Error | null }>
): {
    refreshing: boolean;
    onRefresh: () => Promise<void>;
} {
    const [refreshing, setRefreshing] = useState(false);

    async function onRefresh(): Promise<void> {
        // Offline, the refetch would stay pending until the network returns.
        if (!onlineManager.isOnline()) {
            return;
        }
        setRefreshing(true);
        const { error } = await refetch();
        setRefreshing(false);
        if (error) {
            presentErrorToast(getErrorMessage(error));
        }
    }

    return { refreshing, onRefresh };
}
