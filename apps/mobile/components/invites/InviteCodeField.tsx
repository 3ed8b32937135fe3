import { formatInviteCode, INVITE_CODE_LENGTH } from '@daymedal/domain';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import { Platform, Pressable, type TextInput, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/Text';
import type { CodeEntry } from '@/lib/codeEntry';
import { createStyles, radius, spacing } from '@/theme';

const DASH_INDEX = 4;
/** Eight cells share the screen's width, so their text cannot grow further. */
const MAX_CELL_FONT_SCALE = 1.2;
/** Android's has a row of digits, and no suggestions that rewrite the text. */
const KEYBOARD_TYPE =
    Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface InviteCodeFieldProps {
    entry: CodeEntry;
    isInvalid: boolean;
    hasAutoFocus: boolean;
    onChangeText: (text: string) => void;
    onSelectCell: (index: number) => void;
}

export function InviteCodeField({
    entry: { characters, cursorIndex },
    isInvalid,
    hasAutoFocus,
    onChangeText,
    onSelectCell,
}: InviteCodeFieldProps): ReactNode {
    const styles = useStyles();
    const inputRef = useRef<TextInput>(null);
    const [isFocused, setIsFocused] = useState(false);
    const isCorrecting = cursorIndex < characters.length;

    function selectCell(index: number): void {
        onSelectCell(index);
        if (isFocused) {
            // Android's back button hides the keyboard but keeps the focus.
            KeyboardController.setFocusTo('current');
        } else {
            inputRef.current?.focus();
        }
    }

    function renderCell({ index }: { index: number }): ReactNode {
        const character = characters.charAt(index).trim();
        const hasCursor = isFocused && index === cursorIndex;
        return (
            <Fragment key={index}>
                {index === DASH_INDEX && (
                    <View
                        style={[
                            styles.dash,
                            characters.length >= DASH_INDEX && styles.typedDash,
                        ]}
                    />
                )}
                <Pressable
                    testID={`code-cell-${index}`}
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => selectCell(index)}
                    style={[
                        styles.cell,
                        // Other cells leave touches to the input and its Paste menu.
                        (index < characters.length || isCorrecting) &&
                            styles.selectableCell,
                        isInvalid && styles.invalidCell,
                        hasCursor && styles.activeCell,
                        hasCursor && character !== '' && styles.selectedCell,
                    ]}
                >
                    {hasCursor && character === '' ? (
                        <View style={styles.caret} />
                    ) : (
                        <Text
                            variant="title"
                            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                        >
                            {character}
                        </Text>
                    )}
                </Pressable>
            </Fragment>
        );
    }

    return (
        <CodeField
            ref={inputRef}
            aria-label="Invite code"
            accessibilityHint="Four letters, then four digits"
            value={formatInviteCode(characters)}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            cellCount={INVITE_CODE_LENGTH}
            // The default, cellCount, would cut a pasted link.
            maxLength={undefined}
            // An empty field shows no Paste menu while its caret is hidden.
            caretHidden={characters !== ''}
            autoFocus={hasAutoFocus}
            autoComplete="off"
            keyboardType={KEYBOARD_TYPE}
            renderCell={renderCell}
            rootStyle={styles.field}
            textInputStyle={styles.input}
        />
    );
}

const useStyles = createStyles(({ colors }) => ({
    field: { alignItems: 'center', gap: spacing.xs },
    input: { color: 'transparent' },
    cell: {
        flex: 1,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderColor: colors.outline,
        borderRadius: radius.small,
        borderCurve: 'continuous',
        backgroundColor: colors.card,
    },
    selectableCell: { zIndex: 1 },
    invalidCell: { borderColor: colors.danger },
    activeCell: { borderWidth: 2, borderColor: colors.link },
    selectedCell: { backgroundColor: colors.tint },
    caret: {
        width: 2,
        height: 24,
        borderRadius: radius.full,
        backgroundColor: colors.link,
    },
    dash: {
        width: 12,
        height: 3,
        marginHorizontal: 2,
        borderRadius: radius.full,
        backgroundColor: colors.outline,
    },
    typedDash: { backgroundColor: colors.secondaryText },
}));
