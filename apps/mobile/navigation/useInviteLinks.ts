import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/api/services';
import { parseInstallReferrer, parseInviteLink } from '@/lib/inviteLinks';
import { openAboveHome } from '@/navigation/routes';
import type { Adapters } from '@/platform/adapters';
import {
    setPendingInvite,
    usePendingInviteStore,
} from '@/stores/pendingInviteStore';
import { useSessionStatus } from '@/stores/sessionStore';
import { showErrorToast, showToast } from '@/toast';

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

/** Opens an invite link, or remembers it until Setup is finished. */
export function useInviteLinks(): void {
    const { adapters } = useServices();
    const status = useSessionStatus();

    const handleUrl = useEffectEvent((url: string | null) => {
        const link = parseInviteLink(url ?? '');
        if (!link) {
            return;
        }
        if (link.code === null) {
            showErrorToast('That invite link is incomplete', {
                description: 'Ask your friend to send it again.',
            });
        } else if (status === 'ready') {
            openAboveHome({ name: 'Join', params: { code: link.code } });
        } else {
            setPendingInvite(link.code);
            if (status === 'inSetup') {
                showToast('Invite saved', {
                    description: 'You’ll join as soon as you’re set up.',
                });
            }
        }
    });

    useEffect(() => {
        void adapters.links.getInitialUrl().then((url) => handleUrl(url));
        void checkInstallInvite(adapters);
        return adapters.links.subscribe((url) => handleUrl(url));
    }, [adapters]);
}
