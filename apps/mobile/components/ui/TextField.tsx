import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
    createStyles,
    fonts,
    MAX_FONT_SCALE,
    radius,
    sizes,
    spacing,
    typography,
    useInputColors,
} from '@/theme';

interface TextFieldProps extends Omit<
    TextInputProps,
    'style' | 'onFocus' | 'onBlur'
> {
    label: string;
    error?: string | null;
    /** Secondary text beside the label, such as a character count. */
    hint?: string;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    error,
    hint,
    ...inputProps
}: TextFieldProps): ReactNode {
    const styles = useStyles();
    const inputColors = useInputColors();
    const [isFocused, setIsFocused] = useState(false);
    useAnnouncement(error ?? '');

    return (
        <View style={styles.field}>
            <View style={styles.labels}>
                <Text
                    variant="captionStrong"
                    color="secondaryText"
                    aria-hidden
                    style={styles.label}
                >
                    {label}
                </Text>
                {hint !== undefined && (
                    <Text variant="caption" color="secondaryText" isTabular>
                        {hint}
                    </Text>
                )}
            </View>
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                {...inputColors}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multiline,
                    isFocused && styles.focused,
                    Boolean(error) && styles.invalid,
                ]}
                {...inputProps}
            />
            {error ? (
                <Text
                    variant="callout"
                    color="danger"
                    role="alert"
                    style={styles.error}
                >
                    {error}
                </Text>
            ) : null}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    field: { gap: spacing.xs },
    labels: { flexDirection: 'row', paddingHorizontal: spacing.xs },
    label: { flex: 1 },
    input: {
        minHeight: sizes.control,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderWidth: 1.5,
        borderColor: colors.hairline,
        borderRadius: radius.medium,
        backgroundColor: colors.card,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
    },
    multiline: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
    focused: { borderColor: colors.link },
    invalid: { borderColor: colors.danger },
    error: { paddingHorizontal: spacing.xs },
}));
