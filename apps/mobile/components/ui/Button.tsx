import type { ReactNode } from 'react';
import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, radius, sizes, spacing, useTheme } from '@/theme';

const SMALL_BUTTON_HEIGHT = 36;

const VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    tinted: { background: 'tint', foreground: 'link' },
    danger: { background: 'dangerTint', foreground: 'danger' },
    plain: { background: null, foreground: 'link' },
} satisfies Record<
    string,
    { background: ColorName | null; foreground: ColorName }
>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    size?: 'large' | 'small';
    isDisabled?: boolean;
    isLoading?: boolean;
    /** Follows the label, such as a badge. */
    accessory?: ReactNode;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    icon,
    variant = 'primary',
    size = 'large',
    isDisabled = false,
    isLoading = false,
    accessory,
    accessibilityLabel,
    style,
}: ButtonProps): ReactNode {
    const { colors } = useTheme();
    const { background, foreground } = VARIANTS[variant];
    const isSmall = size === 'small';
    const contentColor = isDisabled ? 'secondaryText' : foreground;

    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View
                style={[
                    styles.capsule,
                    styles[size],
                    background && {
                        backgroundColor:
                            colors[isDisabled ? 'fill' : background],
                    },
                ]}
            >
                {isLoading && (
                    <ActivityIndicator color={colors[contentColor]} />
                )}
                {icon && !isLoading && (
                    <Icon
                        name={icon}
                        size={isSmall ? 18 : 20}
                        color={contentColor}
                    />
                )}
                <Text
                    variant={isSmall ? 'calloutStrong' : 'bodyStrong'}
                    color={contentColor}
                    numberOfLines={2}
                    isCentered
                    style={styles.label}
                >
                    {label}
                </Text>
                {accessory}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    capsule: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
    },
    large: {
        minHeight: sizes.control,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        gap: spacing.sm,
    },
    small: {
        minHeight: SMALL_BUTTON_HEIGHT,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md + 2,
        gap: spacing.xs,
    },
    label: { flexShrink: 1 },
});
