import type { ReactNode } from 'react';
import {
    Text as NativeText,
    StyleSheet,
    type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, MAX_FONT_SCALE, typography, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    isCentered?: boolean;
    /** Gives digits equal widths, for numbers in columns. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'text',
    isCentered,
    isTabular,
    style,
    ...props
}: TextProps): ReactNode {
    const { colors } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                typography[variant],
                { color: colors[color] },
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
