import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Home } from '@/api/types';
import { updateClockOffset } from '@/stores/clockStore';

export function useHomeQuery(): UseQueryResult<Home> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.home(),
        async queryFn() {
            const requestTime = Date.now();
            const { data, headers } = await api.getHome();
            updateClockOffset(String(headers.date), requestTime);
            return data;
        },
    });
}
