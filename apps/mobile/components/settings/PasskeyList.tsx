import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { Passkey } from '@/api/types';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';

const EXPLANATION =
    'A passkey signs you in with your face, fingerprint or screen lock instead of a code.';

function formatDate(timestamp: string): string {
    return dayjs(timestamp).format('MMM D, YYYY');
}

function formatLastUse(lastUsedAt: string | null): string {
    return lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Not used yet';
}

interface PasskeyListProps {
    passkeys: Passkey[];
    /** The passkey whose removal awaits the server's answer. */
    removingPasskeyId: string | null;
    onRemove: (passkeyId: string) => void;
}

export function PasskeyList({
    passkeys,
    removingPasskeyId,
    onRemove,
}: PasskeyListProps): ReactNode {
    if (passkeys.length === 0) {
        return (
            <StatusView
                icon="account-key-outline"
                title="No passkeys yet"
                description={EXPLANATION}
            />
        );
    }
    return (
        <>
            <RowGroup>
                {passkeys.map(({ id, createdAt, lastUsedAt }) => (
                    <Row
                        key={id}
                        title={`Added ${formatDate(createdAt)}`}
                        subtitle={
                            id === removingPasskeyId
                                ? 'Removing…'
                                : formatLastUse(lastUsedAt)
                        }
                        trailing={
                            <IconButton
                                icon="trash-can-outline"
                                label={`Remove passkey added ${formatDate(createdAt)}`}
                                color="danger"
                                isDisabled={id === removingPasskeyId}
                                onPress={() => onRemove(id)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            <Text variant="caption" color="secondaryText" isCentered>
                {EXPLANATION}
            </Text>
        </>
    );
}
