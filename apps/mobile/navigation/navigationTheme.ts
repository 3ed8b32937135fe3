import {
    DarkTheme,
    DefaultTheme,
    type Theme as NavigationTheme,
} from '@react-navigation/native';

import type { Theme } from '@/theme';

export function createNavigationTheme({
    isDark,
    colors,
}: Theme): NavigationTheme {
    return {
        ...(isDark ? DarkTheme : DefaultTheme),
        colors: {
            primary: colors.link,
            background: colors.background,
            card: colors.background,
            text: colors.text,
            border: colors.hairline,
            notification: colors.danger,
        },
    };
}
