import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { NotificationPermission } from '@/platform/notifications';
import { useNotificationHistoryStore } from '@/stores/notificationStores';

interface NotificationPermissionState {
    /** Undefined until the system has answered. */
    permission: NotificationPermission | undefined;
    /** Shows the system's prompt, if `permission` is 'requestable'. */
    requestPermission: () => void;
}

/** As a query, the permission is read again on every return to the app. */
export function useNotificationPermission(): NotificationPermissionState {
    const { adapters, queryClient } = useServices();
    const queryKey = queryKeys.notificationPermission();
    const { data: permission } = useQuery({
        queryKey,
        queryFn: () => adapters.notifications.getPermission(),
        networkMode: 'always',
    });
    const request = useMutation({
        mutationFn: () => adapters.notifications.requestPermission(),
        onSuccess: (result) => queryClient.setQueryData(queryKey, result),
    });

    return {
        permission,
        requestPermission() {
            if (permission === 'requestable') {
                useNotificationHistoryStore.setState({
                    hasRequestedPermission: true,
                });
                request.mutate();
            }
        },
    };
}
