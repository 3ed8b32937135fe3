import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { createContext, use } from 'react';

import { createCachePersister } from '@/api/cachePersistence';
import { createApiClient } from '@/api/client';
import { createAppQueryClient } from '@/api/queryClient';
import {
    createSocketClient,
    type SocketClient,
} from '@/api/realtime/socketClient';
import {
    createSessionManager,
    type SessionManager,
} from '@/api/sessionManager';
import {
    createSessionRevoker,
    type SessionRevoker,
} from '@/api/sessionRevoker';
import type { Client } from '@/api/types';
import type { Adapters } from '@/platform/adapters';

export interface Services {
    adapters: Adapters;
    api: Client;
    realtime: SocketClient;
    session: SessionManager;
    sessionRevoker: SessionRevoker;
    queryClient: QueryClient;
    persister: Persister;
}

export function createServices(adapters: Adapters): Services {
    const queryClient = createAppQueryClient();
    const persister = createCachePersister();
    const api = createApiClient(adapters, () => session.expire());
    const sessionRevoker = createSessionRevoker(
        adapters.signedOutTokenStore,
        api
    );
    const session = createSessionManager(
        adapters,
        queryClient,
        persister,
        sessionRevoker
    );
    return {
        adapters,
        api,
        realtime: createSocketClient(adapters, session.expire),
        session,
        sessionRevoker,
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
