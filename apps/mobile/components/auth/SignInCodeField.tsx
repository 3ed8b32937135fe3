import { SIGN_IN_CODE_LENGTH } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '@/components/ui/Text';
import { createStyles, radius, spacing } from '@/theme';

const CELL_HEIGHT = 60;
const MAX_CELL_WIDTH = 52;
/** Six digits must fit side by side on a 320-point screen. */
const MAX_DIGIT_SCALE = 1.5;

interface SignInCodeFieldProps {
    code: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
}

export function SignInCodeField({
    code,
    isInvalid,
    onChangeText,
}: SignInCodeFieldProps): ReactNode {
    const styles = useStyles();
    return (
        <CodeField
            aria-label="Sign-in code"
            value={code}
            onChangeText={onChangeText}
            cellCount={SIGN_IN_CODE_LENGTH}
            // The default, cellCount, would truncate a pasted "123 456".
            maxLength={undefined}
            // iOS shows no Paste menu on an empty field with a hidden caret.
            caretHidden={code !== ''}
            // On Android, one-time-code stands for a code in a text message.
            autoComplete={
                Platform.OS === 'android' ? 'email-otp' : 'one-time-code'
            }
            inputMode="numeric"
            autoFocus
            rootStyle={styles.cells}
            renderCell={({ index, symbol, isFocused }) => (
                <View
                    key={index}
                    aria-hidden
                    style={[
                        styles.cell,
                        isFocused && styles.focused,
                        isInvalid && styles.invalid,
                    ]}
                >
                    <Text
                        variant="title"
                        maxFontSizeMultiplier={MAX_DIGIT_SCALE}
                    >
                        {symbol}
                    </Text>
                </View>
            )}
        />
    );
}

const useStyles = createStyles(({ colors }) => ({
    cells: { justifyContent: 'center', gap: spacing.sm },
    cell: {
        flex: 1,
        maxWidth: MAX_CELL_WIDTH,
        height: CELL_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderColor: colors.outline,
        borderRadius: radius.small,
        backgroundColor: colors.card,
    },
    focused: { borderWidth: 2, borderColor: colors.link },
    invalid: { borderColor: colors.danger },
}));
