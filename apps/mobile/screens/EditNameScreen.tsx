import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNameForm } from '@/hooks/useNameForm';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function EditNameScreen({
    navigation,
}: ScreenProps<'EditName'>): ReactNode {
    const [isSaved, setIsSaved] = useState(false);
    const form = useNameForm(() => setIsSaved(true));

    const discardGuard = useDiscardGuard(form.hasChanges && !isSaved);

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
            <Text variant="caption" color="secondaryText" style={styles.note}>
                Only your groups see it.
            </Text>
            <DiscardSheet
                guard={discardGuard}
                title="Discard your new name?"
                description="It hasn’t been saved."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: spacing.xs },
});
