import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/api/services';
import { parseInstallReferrer, parseInviteLink } from '@/lib/inviteLinks';
import { receiveInvite } from '@/navigation/receiveInvite';
import type { Adapters } from '@/platform/adapters';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';
import { useSessionStatus } from '@/stores/sessionStore';
import { presentErrorToast } from '@/toast';

/** Looks for an invite that was opened before the app was installed. */
async function checkInstallInvite(adapters: Adapters): Promise<void> {
    if (usePendingInviteStore.getState().isInstallChecked) {
        return;
    }
    const referrer = await adapters.getInstallReferrer();
    // Without a referrer, the invite page has copied the link instead.
    const isPasteOffered =
        referrer === null && (await adapters.clipboard.hasText());
    // A link that was opened meanwhile is newer than the installation.
    usePendingInviteStore.setState(({ code }) => ({
        code: code ?? parseInstallReferrer(referrer ?? ''),
        isPasteOffered: isPasteOffered && code === null,
        isInstallChecked: true,
    }));
}

/** Takes invite links at cold start and while running, in every session state. */
export function useInviteLinks(): void {
    const { adapters } = useServices();
    const status = useSessionStatus();

    const handleUrl = useEffectEvent((url: string | null) => {
        const link = parseInviteLink(url ?? '');
        if (!link) {
            return;
        }
        if (link.code === null) {
            presentErrorToast('That invite link is incomplete', {
                description: 'Ask your friend to send it again.',
            });
        } else {
            receiveInvite(link.code, status);
        }
    });

    useEffect(() => {
        void adapters.links.getInitialUrl().then((url) => handleUrl(url));
        void checkInstallInvite(adapters);
        return adapters.links.subscribe((url) => handleUrl(url));
    }, [adapters]);
}
