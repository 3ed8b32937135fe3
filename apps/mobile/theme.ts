import {
    Platform,
    StyleSheet,
    type TextInputProps,
    type TextStyle,
    useColorScheme,
} from 'react-native';

/** Colors that are the same in both themes. */
export const palette = {
    primary: '#2C5FE0',
    onPrimary: '#FFFFFF',
    white: '#FFFFFF',
    black: '#000000',
    onMedal: '#1B1B1F',
    medal: { gold: '#F2C14E', silver: '#C3CAD5', bronze: '#D08B5B' },
    cell: {
        green: '#4CA66B',
        yellow: '#E9BE45',
        blue: '#7FA6EE',
        purple: '#B184DB',
    },
};

const lightColors = {
    background: '#F3F3F5',
    card: '#FFFFFF',
    fill: '#E9E9ED',
    text: '#17171A',
    secondaryText: '#62636B',
    link: '#2456D6',
    tint: '#E6EDFE',
    danger: '#C62F3D',
    dangerTint: '#FDEFF0',
    outline: '#C9CBD2',
    hairline: 'rgba(0, 0, 0, 0.08)',
};

const darkColors: typeof lightColors = {
    background: '#000000',
    card: '#17171A',
    fill: '#27272C',
    text: '#F6F6F6',
    secondaryText: '#A2A3AB',
    link: '#8AB0FF',
    tint: '#18223D',
    danger: '#FF7A85',
    dangerTint: '#38171B',
    outline: '#45464D',
    hairline: 'rgba(255, 255, 255, 0.08)',
};

const lightTheme = { isDark: false, colors: { ...palette, ...lightColors } };
const darkTheme = { isDark: true, colors: { ...palette, ...darkColors } };

export type Theme = typeof lightTheme;

export type ColorName =
    | keyof typeof lightColors
    | 'primary'
    | 'onPrimary'
    | 'onMedal';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 12, medium: 16, card: 20, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const durations = { short: 150, medium: 260 };

export const fonts = {
    display: 'BricolageGrotesque_700Bold',
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
};

export const typography = {
    hero: {
        fontFamily: fonts.display,
        fontSize: 42,
        lineHeight: 46,
        letterSpacing: -1,
    },
    largeTitle: {
        fontFamily: fonts.display,
        fontSize: 32,
        lineHeight: 38,
        letterSpacing: -0.6,
    },
    title: {
        fontFamily: fonts.display,
        fontSize: 24,
        lineHeight: 30,
        letterSpacing: -0.3,
    },
    heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 24 },
    body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
    bodyStrong: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
    callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
    calloutStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

export function useTheme(): Theme {
    return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet per theme and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    getStyles: (theme: Theme) => Styles
): () => Styles {
    const lightStyles = StyleSheet.create(getStyles(lightTheme));
    const darkStyles = StyleSheet.create(getStyles(darkTheme));
    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}

/** The color props of a `TextInput`. */
export function useInputColors(): TextInputProps {
    const { colors } = useTheme();
    return {
        placeholderTextColor: colors.secondaryText,
        cursorColor: colors.link,
        selectionHandleColor: colors.link,
        // Android paints this color unchanged behind the selected text.
        selectionColor:
            Platform.OS === 'android'
                ? applyOpacity(colors.link, 0.3)
                : colors.link,
    };
}

/** Applies `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
    const [red, green, blue] = [1, 3, 5].map((index) =>
        parseInt(color.slice(index, index + 2), 16)
    );
    return `rgba(${red}, ${green}, ${blue}, ${opacity})`;
}
