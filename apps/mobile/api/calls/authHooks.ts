import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Services, useServices } from '@/api/services';
import { openPasskeyOffer } from '@/stores/passkeyOfferStore';
import { useTokenStore } from '@/stores/sessionStore';

export function useRequestSignInCode(): UseMutationResult<
    unknown,
    Error,
    string
> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (email) => api.requestSignInCode(null, { email }),
    });
}

async function offerFirstPasskey(
    { api }: Services,
    token: string
): Promise<void> {
    // The offer is optional, so a failed lookup only skips it.
    const response = await api.listPasskeys().catch(() => null);
    if (
        response?.data.passkeys.length === 0 &&
        useTokenStore.getState().token === token
    ) {
        openPasskeyOffer();
    }
}

export function useVerifySignInCode(
    email: string
): UseMutationResult<void, Error, string> {
    const services = useServices();
    return useMutation({
        async mutationFn(code) {
            const { data } = await services.api.verifySignInCode(null, {
                email,
                code,
            });
            await services.session.start(data);
            void offerFirstPasskey(services, data.token);
        },
    });
}
