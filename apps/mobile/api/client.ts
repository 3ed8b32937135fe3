import type { AxiosError } from 'axios';
import { type Document, OpenAPIClientAxios } from 'openapi-client-axios';

import { ApiError, createUnreachableError } from '@/api/errors';
import definition from '@/api/generated/openapi.json';
import type { Client, ErrorBody } from '@/api/types';
import type { Adapters } from '@/platform/adapters';
import { useTokenStore } from '@/stores/sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;

export function getAuthorizationHeader(token: string): string {
    return `Bearer ${token}`;
}

function convertToApiError({
    response,
}: AxiosError<ErrorBody | undefined>): ApiError {
    // An answer without a code comes from a proxy or a captive portal.
    return response?.data?.code
        ? new ApiError(
              response.status,
              response.data.code,
              response.data.message
          )
        : createUnreachableError();
}

export function createApiClient(
    adapters: Adapters,
    onSessionExpired: () => void
): Client {
    const client = new OpenAPIClientAxios({
        definition: definition as Document,
        axiosConfigDefaults: {
            baseURL: adapters.serverUrl,
            adapter: adapters.sendHttpRequest,
            timeout: REQUEST_TIMEOUT_MS,
        },
    }).initSync<Client>();

    client.interceptors.request.use((request) => {
        const { token } = useTokenStore.getState();
        if (token) {
            request.headers.Authorization ??= getAuthorizationHeader(token);
        }
        request.headers['X-Time-Zone'] = adapters.getTimeZone();
        return request;
    });

    client.interceptors.response.use(
        undefined,
        (failure: AxiosError<ErrorBody | undefined>) => {
            const error = convertToApiError(failure);
            const { token } = useTokenStore.getState();
            // A late answer to an earlier session must not end the current one.
            const isCurrentSession =
                token !== null &&
                failure.config?.headers.Authorization ===
                    getAuthorizationHeader(token);
            if (error.code === 'sessionRequired' && isCurrentSession) {
                onSessionExpired();
            }
            throw error;
        }
    );

    return client;
}
