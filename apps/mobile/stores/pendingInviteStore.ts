import { createPersistedStore } from '@/stores/createPersistedStore';

interface PendingInviteState {
    /** An invite that arrived before Setup was finished. */
    code: string | null;
    /** Whether the first launch has looked for an invite from the store. */
    isInstallChecked: boolean;
    /** Whether Sign-in offers to paste a copied invite link. */
    isPasteOffered: boolean;
}

export const usePendingInviteStore = createPersistedStore<PendingInviteState>(
    'pendingInvite',
    { code: null, isInstallChecked: false, isPasteOffered: false }
);

export function setPendingInvite(code: string): void {
    usePendingInviteStore.setState({ code, isPasteOffered: false });
}

export function clearPendingInvite(): void {
    usePendingInviteStore.setState({ code: null, isPasteOffered: false });
}
