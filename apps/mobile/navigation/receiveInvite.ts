import { openAboveHome } from '@/navigation/routes';
import { setPendingInvite } from '@/stores/pendingInviteStore';
import type { SessionStatus } from '@/stores/sessionStore';
import { presentInfoToast } from '@/toast';

/** Opens Join for `code`, or remembers it until Setup is finished. */
export function receiveInvite(code: string, status: SessionStatus): void {
    if (status === 'ready') {
        openAboveHome({ name: 'Join', params: { code } });
        return;
    }
    setPendingInvite(code);
    // Sign-in shows the invite on a card instead.
    if (status === 'inSetup') {
        presentInfoToast('Invite saved', {
            description: 'You’ll join as soon as you’re set up.',
        });
    }
}
