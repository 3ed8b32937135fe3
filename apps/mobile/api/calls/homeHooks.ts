import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Home } from '@/api/types';

export function useHomeQuery(): UseQueryResult<Home> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.home(),
        queryFn: async () => (await api.getHome()).data,
    });
}
