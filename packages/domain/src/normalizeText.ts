import { replaceShortcodes } from './shortcodes';

const WHITESPACE_RUN = /[\s\u0085\u2800]+/g;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** Control and format characters, variation selectors, skin tones and emoji tags. */
const IGNORED_CHARACTER =
    // oxlint-disable-next-line no-control-regex -- PostgreSQL rejects NUL in text.
    /[\u0000-\u0008\u000E-\u001F\u007F-\u0084\u0086-\u009F\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFFC\u{E0000}-\u{E007F}]|[\uFE00-\uFE0F]|[\u{1F3FB}-\u{1F3FF}]/gu;

/** Half of an emoji, which is left when an app truncates a text. */
const LONE_SURROGATE =
    /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const NON_ASCII_DIGIT =
    /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\u0E50-\u0E59\u1040-\u1049]/g;

/**
 * A keycap emoji begins with an ASCII digit, which would join the number
 * before it. Normalized text has the circled digit of the same value instead.
 */
export const CIRCLED_DIGITS = '⓪①②③④⑤⑥⑦⑧⑨';
const KEYCAP = /(\d)\u20E3/g;

/** The quote markers that mail and chat apps put before each line, also once lines are joined. */
const QUOTE_PREFIX = /(?<!\S)(?:> ?)+/g;

function toAsciiDigit(digit: string): string {
    const code = digit.charCodeAt(0);
    return String(
        code - Math.max(...DIGIT_ZEROS.filter((zero) => zero <= code))
    );
}

function collapseWhitespace(text: string): string {
    return text.replace(WHITESPACE_RUN, (run) =>
        LINE_BREAK.test(run) ? '\n' : ' '
    );
}

/**
 * Removes the differences that devices, locales and chat apps add to a text.
 * Each run of whitespace becomes one space or one "\n", so a pattern needs no
 * unbounded repetition to pass over it.
 */
export function normalizeText(text: string): string {
    const asciiText = text
        .replace(LONE_SURROGATE, '')
        .replace(IGNORED_CHARACTER, '')
        .replace(FULL_WIDTH_CHARACTER, (character) =>
            String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
        )
        .replace(NON_ASCII_DIGIT, toAsciiDigit);
    const emojiText = replaceShortcodes(asciiText).replace(
        KEYCAP,
        (_keycap, digit: string) => CIRCLED_DIGITS.charAt(Number(digit))
    );
    return collapseWhitespace(
        collapseWhitespace(emojiText).replace(QUOTE_PREFIX, '')
    ).trim();
}
