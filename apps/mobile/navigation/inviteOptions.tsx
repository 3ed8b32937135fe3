import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { Button } from '@/components/ui/Button';

/** Invite has nothing to cancel, so Done replaces the modal's Close. */
export function getInviteOptions({
    navigation,
}: {
    navigation: { goBack(): void };
}): NativeStackNavigationOptions {
    return {
        title: 'Invite',
        headerLeft: () => null,
        headerRight: () => (
            <Button
                label="Done"
                variant="plain"
                size="small"
                onPress={() => navigation.goBack()}
            />
        ),
    };
}
