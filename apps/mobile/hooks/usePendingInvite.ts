import { parseInviteCode } from '@daymedal/domain';

import { usePendingInvitePreview } from '@/api/calls/inviteHooks';
import { hasErrorCode } from '@/api/errors';
import type { InvitePreview } from '@/api/types';
import { JOIN_PROBLEMS } from '@/lib/joinProblems';
import {
    clearPendingInvite,
    setPendingInvite,
    usePendingInviteStore,
} from '@/stores/pendingInviteStore';
import { presentErrorToast } from '@/toast';

export interface PendingInvite {
    /** Null while a copied invite link is offered for pasting. */
    code: string | null;
    preview: InvitePreview | undefined;
    isNotFound: boolean;
    onPaste: (text: string) => void;
    onDismiss: () => void;
}

function pasteInvite(text: string): void {
    const code = parseInviteCode(text);
    if (code) {
        setPendingInvite(code);
    } else {
        const { title, description } = JOIN_PROBLEMS.noCodePasted;
        presentErrorToast(title, { description });
    }
}

/** Returns the invite that Sign-in shows, or null when there is none. */
export function usePendingInvite(): PendingInvite | null {
    const { code, previewQuery } = usePendingInvitePreview();
    const isPasteOffered = usePendingInviteStore(
        (state) => state.isPasteOffered
    );
    if (code === null && !isPasteOffered) {
        return null;
    }
    return {
        code,
        preview: previewQuery.data,
        isNotFound: hasErrorCode(previewQuery.error, 'inviteNotFound'),
        onPaste: pasteInvite,
        onDismiss: clearPendingInvite,
    };
}
