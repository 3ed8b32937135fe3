import {
    type NavigationAction,
    usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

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
    const [isSaved, setIsSaved] = useState(false);
    const form = useNameForm(() => setIsSaved(true));
    const discardSheet = useSheet<NavigationAction>();

    usePreventRemove(form.hasChanges && !isSaved, ({ data }) =>
        discardSheet.open(data.action)
    );

    // In an effect, so that the guard above is off before the screen closes.
    useEffect(() => {
        if (isSaved) {
            navigation.goBack();
        }
    }, [isSaved, navigation]);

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
                Only your groups see it.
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
