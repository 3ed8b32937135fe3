import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** An error that belongs to no text field; renders nothing without one. */
export function ErrorText({
    message,
}: {
    message: string | null | undefined;
}): ReactNode {
    useAnnouncement(message ?? '');
    return message ? (
        <Text variant="callout" color="danger" role="alert" isCentered>
            {message}
        </Text>
    ) : null;
}
