import { normalizeName } from '@daymedal/domain';
import { type ReactNode, useState } from 'react';

import { useDeleteAccount } from '@/api/calls/userHooks';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { playHaptic } from '@/haptics';
import { useUser } from '@/hooks/useUser';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
    const user = useUser();
    const deletion = useDeleteAccount();
    const [confirmation, setConfirmation] = useState('');
    const isConfirmed =
        normalizeName(confirmation).normalize('NFKC').toUpperCase() ===
        CONFIRMATION_WORD;

    return (
        <Screen
            footer={
                <>
                    <ErrorText
                        message={
                            deletion.error && getErrorMessage(deletion.error)
                        }
                    />
                    <Button
                        label="Delete my account"
                        variant="danger"
                        isDisabled={!isConfirmed}
                        isLoading={deletion.isPending}
                        onPress={() =>
                            deletion.mutate(undefined, {
                                onError: () => playHaptic('error'),
                            })
                        }
                    />
                </>
            }
        >
            <Heading
                variant="title"
                title="This can’t be undone"
                description={`You’re deleting the account of ${user.email}.`}
            />
            <RowGroup>
                <Row
                    icon="account-remove-outline"
                    title="Your data is erased"
                    subtitle="Your profile, scores, messages and reactions disappear for everyone."
                />
                <Row
                    icon="podium"
                    title="Your groups carry on"
                    subtitle="Leaderboards you created pass to their longest-standing member. Empty ones are deleted."
                />
            </RowGroup>
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                value={confirmation}
                onChangeText={setConfirmation}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
        </Screen>
    );
}
