import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

interface DiscardSheetProps {
    guard: DiscardGuard;
    title: string;
    description: string;
}

export function DiscardSheet({
    guard,
    title,
    description,
}: DiscardSheetProps): ReactNode {
    return (
        <ConfirmSheet
            sheet={guard.sheet}
            title={title}
            description={description}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={guard.discardChanges}
        />
    );
}
