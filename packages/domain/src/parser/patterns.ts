/*
 * Pattern sources for normalized text. Every repetition that can backtrack is
 * bounded, which keeps parsing linear in the length of the text.
 */

/** Put before a game's name, so that "Unwordle" is not "Wordle". */
export const WORD_START = '(?<![a-z])';

/** An integer with any locale's grouping. No part of a decimal matches. */
export const NUMBER = String.raw`(?<!\d[.,]?)(?:\d{1,3}(?:[,.'’‘ʼ٬،]\d{3}){1,2}|\d{1,2} \d{3}|\d{1,9})(?![.,]?\d)`;

/** Hyphens, dashes and minus signs. */
export const DASH = String.raw`[-\u2010-\u2015\u2212]`;

/** Includes the minus sign, so that a negative value is refused, not misread. */
export const SIGNED_NUMBER = `${DASH}?${NUMBER}`;

export const DURATION = String.raw`${DASH}?(?<![\d:])\d{1,3}(?::\d\d){1,2}(?!:?\d)`;

export const FLAG_EMOJI = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;

export const EMOJI = String.raw`(?:${FLAG_EMOJI}|[\u2600-\u27BF\u2B00-\u2BFF\u{1F300}-\u{1FAFF}])`;

/** An emoji that a chat app copied by name and normalization does not know. */
export const SHORTCODE = String.raw`:[a-z][\w+-]{0,40}:`;

/** Markdown emphasis around a part of a header. */
export const EMPHASIS = '[*_]{0,3}';

/** Creates a pattern for `matchAll` and `findMatch`. */
export function createPattern(source: string): RegExp {
    return new RegExp(source, 'giu');
}

/** Returns the first match. Unlike `exec`, it leaves no `lastIndex` behind. */
export function findMatch(
    text: string,
    pattern: RegExp
): RegExpMatchArray | undefined {
    const [match] = text.matchAll(pattern);
    return match;
}

/** Converts a match of `NUMBER` or `SIGNED_NUMBER`. */
export function parseNumber(text: string): number {
    const magnitude = Number(text.replace(/\D/g, ''));
    return /^\d/.test(text) ? magnitude : -magnitude;
}

/** Converts a match of `SIGNED_NUMBER`; null outside 0 to `maximumPoints`. */
export function parsePoints(
    text: string,
    maximumPoints: number
): number | null {
    const points = parseNumber(text);
    return /^\d/.test(text) && points <= maximumPoints ? points : null;
}

export const DURATION_RULE = 'A time is between 0:01 and 23:59:59.';

export function isValidDuration(seconds: number): boolean {
    return Number.isInteger(seconds) && seconds > 0 && seconds < 86_400;
}

/** Converts a match of `DURATION` to seconds; null if `DURATION_RULE` fails. */
export function parseDuration(text: string): number | null {
    const parts = text.split(':').map(Number);
    if (!/^\d/.test(text) || parts.slice(1).some((part) => part >= 60)) {
        return null;
    }
    const seconds = parts.reduce((total, part) => total * 60 + part);
    return isValidDuration(seconds) ? seconds : null;
}

export function formatKeycap(digit: number): string {
    return `${digit}\uFE0F\u20E3`;
}
