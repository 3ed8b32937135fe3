import { useAddPasskey } from '@/api/calls/passkeyHooks';
import {
    closePasskeyOffer,
    usePasskeyOfferStore,
} from '@/stores/passkeyOfferStore';

export interface PasskeyOffer {
    isAdding: boolean;
    onAdd: () => void;
    onDismiss: () => void;
}

/** Returns the offer that Home shows, or null when there is none. */
export function usePasskeyOffer(): PasskeyOffer | null {
    const isOpen = usePasskeyOfferStore((state) => state.status === 'open');
    const addPasskey = useAddPasskey();
    return isOpen
        ? {
              isAdding: addPasskey.isPending,
              onAdd: () => addPasskey.mutate(),
              onDismiss: closePasskeyOffer,
          }
        : null;
}
