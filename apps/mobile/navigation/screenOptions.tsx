import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { IconButton } from '@/components/ui/IconButton';
import { fonts, type Theme, typography } from '@/theme';

export function getStackOptions({
    colors,
}: Theme): NativeStackNavigationOptions {
    return {
        headerShadowVisible: false,
        headerTintColor: colors.text,
        headerTitleAlign: 'center',
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: {
            fontFamily: fonts.semibold,
            fontSize: typography.body.fontSize,
        },
    };
}

export function getModalOptions({
    navigation,
}: {
    navigation: { goBack(): void };
}): NativeStackNavigationOptions {
    return {
        presentation: 'modal',
        headerBackVisible: false,
        headerLeft: () => (
            <IconButton
                icon="close"
                label="Close"
                onPress={() => navigation.goBack()}
            />
        ),
    };
}
