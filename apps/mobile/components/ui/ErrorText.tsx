import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** An error that belongs to no text field; renders nothing without one. */
export function ErrorText({
    message,
}: {
    message: string | null | undefined;
}): ReactNode {
    return message ? (
        <Text
            variant="callout"
            color="danger"
            role="alert"
            aria-live="polite"
            isCentered
        >
            {message}
        </Text>
    ) : null;
}
