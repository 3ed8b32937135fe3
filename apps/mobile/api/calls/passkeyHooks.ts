import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/api/services';
import type { Passkey } from '@/api/types';
import { PASSKEY_REQUIREMENTS, type PasskeyFailure } from '@/lib/passkeyErrors';
import { closePasskeyOffer } from '@/stores/passkeyOfferStore';
import { presentErrorToast, presentSuccessToast } from '@/toast';

export function usePasskeysQuery(): UseQueryResult<Passkey[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: queryKeys.passkeys(),
        queryFn: async () => (await api.listPasskeys()).data.passkeys,
    });
}

/** Resolves to the reason when the phone supplied no passkey. */
export function useSignInWithPasskey(): UseMutationResult<
    PasskeyFailure | null,
    Error,
    void
> {
    const { adapters, api, session } = useServices();
    return useMutation({
        async mutationFn() {
            const options = (await api.createPasskeySignInOptions()).data;
            const assertion = await adapters.passkeys.getAssertion(options);
            if (typeof assertion === 'string') {
                return assertion;
            }
            const { data } = await api.signInWithPasskey(null, assertion);
            await session.start(data);
            return null;
        },
    });
}

export function useAddPasskey(): UseMutationResult<
    Passkey | PasskeyFailure,
    Error,
    void
> {
    const { adapters, api, queryClient } = useServices();
    return useMutation({
        async mutationFn() {
            const options = (await api.createPasskeyRegistrationOptions()).data;
            const credential =
                await adapters.passkeys.createCredential(options);
            return typeof credential === 'string'
                ? credential
                : (await api.registerPasskey(null, credential)).data;
        },
        async onSuccess(result) {
            if (typeof result !== 'string') {
                closePasskeyOffer();
                presentSuccessToast('Passkey added');
                await queryClient.invalidateQueries({
                    queryKey: queryKeys.passkeys(),
                });
            } else if (result !== 'cancelled') {
                // On iOS, the library reports a duplicate as an unknown error.
                presentErrorToast('Couldn’t add a passkey.', {
                    description: `This phone may have one already. If not, turn on ${PASSKEY_REQUIREMENTS}.`,
                });
            }
        },
        onError: (error) => presentErrorToast(getErrorMessage(error)),
    });
}

export function useDeletePasskey(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        async mutationFn(id) {
            await api.deletePasskey({ id }).catch((error: unknown) => {
                if (!hasErrorCode(error, 'passkeyNotFound')) {
                    throw error;
                }
            });
        },
        onSuccess(_result, id) {
            queryClient.setQueryData<Passkey[]>(
                queryKeys.passkeys(),
                (passkeys) => passkeys?.filter((passkey) => passkey.id !== id)
            );
        },
        onError: (error) => presentErrorToast(getErrorMessage(error)),
    });
}
