import { SIGN_IN_CODE_LENGTH } from '@daymedal/domain';

const WHOLE_CODE = /(?<!\d)\d{3}[\s\p{Pd}]?\d{3}(?!\d)/u;
/** The number pad of an Arabic or Persian keyboard types these. */
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

function normalizeDigits(text: string): string {
    // The last hexadecimal digit of each code point is its value.
    return text
        .normalize('NFKC')
        .replace(EASTERN_ARABIC_DIGIT, (digit) =>
            String(digit.charCodeAt(0) % 16)
        );
}

function keepDigits(text: string): string {
    return text.replace(/\D/g, '');
}

/**
 * Returns the code after the field changed from `previousCode` to `text`. A
 * pasted code replaces what was typed, and a digit typed after a complete code
 * starts a new one.
 */
export function readSignInCode(previousCode: string, text: string): string {
    const normalizedText = normalizeDigits(text);
    const insertedText = normalizedText.startsWith(previousCode)
        ? normalizedText.slice(previousCode.length)
        : normalizedText;
    const pastedCode = WHOLE_CODE.exec(insertedText)?.[0];
    const isRestart =
        previousCode.length === SIGN_IN_CODE_LENGTH && /\d/.test(insertedText);
    return keepDigits(
        pastedCode ?? (isRestart ? insertedText : normalizedText)
    ).slice(0, SIGN_IN_CODE_LENGTH);
}
