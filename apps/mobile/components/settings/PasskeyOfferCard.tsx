import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeCard, NoticeTile } from '@/components/ui/NoticeCard';
import type { PasskeyOffer } from '@/hooks/usePasskeyOffer';

export function PasskeyOfferCard({
    isAdding,
    onAdd,
    onDismiss,
}: PasskeyOffer): ReactNode {
    return (
        <NoticeCard
            tile={<NoticeTile icon="account-key-outline" />}
            title="Skip the code next time"
            description="Sign in with your face, fingerprint or screen lock."
            action={
                <Button
                    label="Add a passkey"
                    variant="tinted"
                    size="small"
                    isLoading={isAdding}
                    onPress={onAdd}
                />
            }
            dismissButton={
                <IconButton
                    icon="close"
                    label="Dismiss passkey offer"
                    color="secondaryText"
                    onPress={onDismiss}
                />
            }
        />
    );
}
