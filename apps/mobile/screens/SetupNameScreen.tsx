import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '@/api/services';
import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNameForm } from '@/hooks/useNameForm';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';

export function SetupNameScreen({
    navigation,
}: ScreenProps<'SetupName'>): ReactNode {
    const user = useUser();
    const { session } = useServices();
    const [isResumed] = useState(user.name !== '');
    const form = useNameForm(() => {
        Keyboard.dismiss();
        navigation.navigate('SetupIcon');
    });

    useEffect(() => {
        if (isResumed) {
            navigation.navigate('SetupIcon');
        }
    }, [isResumed, navigation]);

    return (
        <Screen
            footer={
                <Button
                    label="Continue"
                    isLoading={form.isSaving}
                    onPress={form.submit}
                />
            }
        >
            <Heading
                title="What’s your name?"
                description="Only your groups see it."
            />
            <NameField form={form} autoFocus={!isResumed} />
            <View>
                <Text variant="caption" color="secondaryText" isCentered>
                    Signed in as {user.email}
                </Text>
                <Button
                    label="Use a different email"
                    variant="plain"
                    size="small"
                    onPress={session.signOut}
                />
                <Button
                    label="Delete account"
                    variant="plain"
                    size="small"
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </View>
        </Screen>
    );
}
