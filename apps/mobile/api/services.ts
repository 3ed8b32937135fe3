import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { createContext, use } from 'react';

import { createCachePersister } from '@/api/cachePersistence';
import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import {
    createRealtimeClient,
    type RealtimeClient,
} from '@/api/realtime/realtimeClient';
import {
    createSessionManager,
    type SessionManager,
} from '@/api/sessionManager';
import type { Client } from '@/api/types';
import type { Adapters } from '@/platform/adapters';

export interface Services {
    adapters: Adapters;
    api: Client;
    realtime: RealtimeClient;
    session: SessionManager;
    queryClient: QueryClient;
    persister: Persister;
}

export function createServices(adapters: Adapters): Services {
    const queryClient = createQueryClient();
    const persister = createCachePersister();
    const session = createSessionManager(adapters, queryClient, persister);
    return {
        adapters,
        api: createApiClient(adapters, session.expire),
        realtime: createRealtimeClient(adapters, session.expire),
        session,
        queryClient,
        persister,
    };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) {
        throw new Error('useServices was called outside ServicesContext');
    }
    return services;
}
