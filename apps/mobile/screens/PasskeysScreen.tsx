import type { ReactNode } from 'react';

import {
    useAddPasskey,
    useDeletePasskey,
    usePasskeysQuery,
} from '@/api/calls/passkeyHooks';
import { PasskeyList } from '@/components/settings/PasskeyList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSheet } from '@/hooks/useSheet';

export function PasskeysScreen(): ReactNode {
    const passkeysQuery = usePasskeysQuery();
    const addPasskey = useAddPasskey();
    const deletePasskey = useDeletePasskey();
    const removeSheet = useSheet<string>();

    return (
        <Screen
            hasOfflineBanner={passkeysQuery.data !== undefined}
            footer={
                <Button
                    label="Add a passkey"
                    icon="plus"
                    isLoading={addPasskey.isPending}
                    onPress={() => addPasskey.mutate()}
                />
            }
        >
            {passkeysQuery.data ? (
                <PasskeyList
                    passkeys={passkeysQuery.data}
                    removingPasskeyId={
                        deletePasskey.isPending ? deletePasskey.variables : null
                    }
                    onRemove={removeSheet.open}
                />
            ) : (
                <QueryFallback
                    query={passkeysQuery}
                    skeleton={<SkeletonRows rowCount={2} leadingSize={null} />}
                />
            )}
            <ConfirmSheet
                sheet={removeSheet}
                title="Remove this passkey?"
                description="It will no longer sign you in. You can always use an emailed code."
                confirmLabel="Remove passkey"
                isDestructive
                onConfirm={() =>
                    removeSheet.subject &&
                    deletePasskey.mutate(removeSheet.subject)
                }
            />
        </Screen>
    );
}
