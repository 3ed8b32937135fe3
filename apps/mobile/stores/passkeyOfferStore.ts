import { createPersistedStore } from '@/stores/createPersistedStore';

/** Home suggests adding a passkey while `status` is 'open'. */
export const usePasskeyOfferStore = createPersistedStore<{
    status: 'notOffered' | 'open' | 'closed';
}>('passkeyOffer', { status: 'notOffered' });

export function openPasskeyOffer(): void {
    if (usePasskeyOfferStore.getState().status === 'notOffered') {
        usePasskeyOfferStore.setState({ status: 'open' });
    }
}

export function closePasskeyOffer(): void {
    usePasskeyOfferStore.setState({ status: 'closed' });
}
