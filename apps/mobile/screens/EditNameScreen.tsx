import {
    type NavigationAction,
    usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNameForm } from '@/hooks/useNameForm';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';

export function EditNameScreen({
    navigation,
}: ScreenProps<'EditName'>): ReactNode {
    const form = useNameForm(() => navigation.goBack());
    const discardSheet = useSheet<NavigationAction>();

    usePreventRemove(form.hasChanges && !form.isSaving, ({ data }) =>
        discardSheet.open(data.action)
    );

    return (
        <Screen
            footer={
                <Button
                    label="Save"
                    isLoading={form.isSaving}
                    onPress={form.submit}
                />
            }
        >
            <NameField form={form} autoFocus />
            <Text variant="caption" color="secondaryText" isCentered>
                Only people on your leaderboards see it.
            </Text>
            <ConfirmSheet
                sheet={discardSheet}
                title="Discard your new name?"
                description="It hasn’t been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={() =>
                    discardSheet.subject &&
                    navigation.dispatch(discardSheet.subject)
                }
            />
        </Screen>
    );
}
