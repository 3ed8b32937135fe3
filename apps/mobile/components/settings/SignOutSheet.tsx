import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetControls } from '@/hooks/useSheet';
import { formatCount } from '@/lib/text';

interface SignOutSheetProps {
    sheet: SheetControls;
    unsentPostCount: number;
    onConfirm: () => void;
}

export function SignOutSheet({
    sheet,
    unsentPostCount,
    onConfirm,
}: SignOutSheetProps): ReactNode {
    const hasUnsentPosts = unsentPostCount > 0;
    return (
        <ConfirmSheet
            sheet={sheet}
            title="Sign out?"
            description={
                hasUnsentPosts
                    ? `You have ${formatCount(unsentPostCount, 'unsent post')}. Signing out discards what hasn’t been sent.`
                    : 'Your leaderboards will still be here when you sign back in.'
            }
            confirmLabel={
                hasUnsentPosts ? 'Discard and sign out' : 'Yes, sign out'
            }
            isDestructive={hasUnsentPosts}
            onConfirm={onConfirm}
        />
    );
}
