import { countCodePoints } from './limits';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
    /^[^\s\p{C}@,;:<>()[\]\\"]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
// A directional override inside a name would reverse the text around it.
const DIRECTIONAL_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

export function isBlank(text: string): boolean {
    return !VISIBLE_CHARACTER.test(text);
}

export function normalizeEmail(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
}

/** Accepts one address only: a mail library reads `a@x,b@y` as two. */
export function isValidEmail(email: string): boolean {
    return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Reduces a user or board name to one trimmed line. */
export function normalizeName(text: string): string {
    return text
        .normalize('NFC')
        .replace(DIRECTIONAL_CONTROLS, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

/** Returns the user-facing error for a normalized `name`, or null if valid. */
export function getNameError(name: string, maxLength: number): string | null {
    if (isBlank(name)) {
        return 'Enter a name.';
    }
    if (countCodePoints(name) > maxLength) {
        return `Use ${maxLength} characters or fewer.`;
    }
    return null;
}
