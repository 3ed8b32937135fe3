import { useDraftsStore } from '@/stores/draftsStore';
import {
    useNotificationHistoryStore,
    useReminderStore,
} from '@/stores/notificationStores';
import { useOpenedGameStore } from '@/stores/openedGameStore';
import { usePasskeyOfferStore } from '@/stores/passkeyOfferStore';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';
import { useUserStore } from '@/stores/sessionStore';
import { useSharedScoresStore } from '@/stores/sharedScoresStore';

interface RegisteredStore {
    persist: { rehydrate(): Promise<void> | void };
    getInitialState(): object;
    setState(state: object): unknown;
}

/** Emptied on sign-out, and when another account signs in. */
const ACCOUNT_STORES: RegisteredStore[] = [
    useOpenedGameStore,
    useUserStore,
    usePasskeyOfferStore,
    usePendingPostsStore,
    useDraftsStore,
    useReminderStore,
];

/** Kept across accounts, or filled before there is one. */
const DEVICE_STORES: RegisteredStore[] = [
    usePendingInviteStore,
    useSharedScoresStore,
    useNotificationHistoryStore,
];

export const PERSISTED_STORES = [...ACCOUNT_STORES, ...DEVICE_STORES];

export async function hydrateStores(): Promise<void> {
    await Promise.all(
        PERSISTED_STORES.map(async (store) => store.persist.rehydrate())
    );
}

export function resetAccountStores(): void {
    for (const store of ACCOUNT_STORES) {
        store.setState(store.getInitialState());
    }
}
