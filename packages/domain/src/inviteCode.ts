import { type GameId, getGame } from './games';
import { normalizeText } from './normalizeText';
import { EMOJI } from './parser/patterns';

/** I and O are left out because they look like 1 and 0. */
export const INVITE_CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const LETTER_COUNT = 4;

/** Hyphens, dashes, the minus sign and the Japanese long vowel mark. */
const DASH = String.raw`[-\u2010-\u2015\u2212\u30FC\uFE58\uFE63\uFF70]`;
const DIGITS = '[0-9OIL]{4}';
const WORD_END = '(?![A-Z0-9])';

/** Any letter matches, so that a mistyped code gets "Code not found". */
const CODE_CHARACTERS_PATTERN = new RegExp(`^[A-Z]{4}${DIGITS}$`);

/** The characters of a code, with only separators, punctuation and emoji among them. */
const BARE_CODE_PATTERN = new RegExp(
    String.raw`^(?:[A-Z0-9\s._,!?"'“”‘’«»()<>*\x60]|${DASH}|${EMOJI})*$`,
    'u'
);

const LINK = String.raw`/JOIN/([A-Z]{4})(?:${DASH}|%2D|%20)?(${DIGITS})`;
const LABELLED_CODE = String.raw`\bCODE(?:\sIS)?[:=]?\s?["'“‘*]?([${INVITE_CODE_LETTERS}]{4})\s?${DASH}?\s?(${DIGITS})`;

/** In prose a space alone is no separator, or "next year 2027" would hold a code. */
const UNLABELLED_CODE = String.raw`(?<![A-Z0-9/=#@_]|[A-Z0-9][.-])([${INVITE_CODE_LETTERS}]{4})(?: ${DASH} |${DASH})?((?=[OIL]{0,3}\d)${DIGITS})(?!${DASH}\w|@)`;

/** In order of priority: a board's name can look like a code. */
const EMBEDDED_CODE_PATTERNS = [LINK, LABELLED_CODE, UNLABELLED_CODE].map(
    (source) => new RegExp(source + WORD_END, 'g')
);

/** In the code field, characters that were typed earlier can follow a link. */
const PASTED_LINK_PATTERN = new RegExp(LINK, 'g');

function normalizeCodeText(text: string): string {
    return normalizeText(text).toUpperCase();
}

function removeSeparators(text: string): string {
    return text.replace(/[^A-Z0-9]/g, '');
}

function replaceLookAlikes(characters: string): string {
    const digits = characters
        .slice(LETTER_COUNT)
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    return characters.slice(0, LETTER_COUNT) + digits;
}

/** Takes the last match, because an invite message names the board first. */
function findLastCode(text: string, pattern: RegExp): string | undefined {
    return Array.from(text.matchAll(pattern)).pop()?.slice(1).join('');
}

function findCode(text: string): string | undefined {
    const characters = removeSeparators(text);
    if (
        CODE_CHARACTERS_PATTERN.test(characters) &&
        BARE_CODE_PATTERN.test(text)
    ) {
        return characters;
    }
    return EMBEDDED_CODE_PATTERNS.map((pattern) =>
        findLastCode(text, pattern)
    ).find(Boolean);
}

/** Finds a code that was pasted before, among or after `previousCharacters`. */
function findInsertedCode(
    characters: string,
    previousCharacters: string
): string | undefined {
    const candidates = Array.from(characters, (_character, index) => ({
        code: characters.slice(index, index + INVITE_CODE_LENGTH),
        remainder:
            characters.slice(0, index) +
            characters.slice(index + INVITE_CODE_LENGTH),
    })).filter(({ code }) => CODE_CHARACTERS_PATTERN.test(code));
    return (
        candidates.find(({ remainder }) => remainder === previousCharacters) ??
        candidates.pop()
    )?.code;
}

/** A character typed into a full field replaces the one after the cursor. */
function overwriteCharacter(
    characters: string,
    previousCharacters: string
): string {
    const insertedIndex = Array.from(characters).findIndex(
        (character, index) => character !== previousCharacters[index]
    );
    return (
        characters.slice(0, insertedIndex + 1) +
        characters.slice(insertedIndex + 2)
    );
}

function findFieldCharacters(text: string, previousCharacters: string): string {
    // Backspace removed only the trailing dash, which formatting would restore.
    if (text === previousCharacters && text.length === LETTER_COUNT) {
        return text.slice(0, -1);
    }
    const characters = removeSeparators(text);
    if (characters.length <= INVITE_CODE_LENGTH) {
        return characters;
    }
    if (characters.length === previousCharacters.length + 1) {
        return overwriteCharacter(characters, previousCharacters);
    }
    const isBareCode =
        characters.length <= 2 * INVITE_CODE_LENGTH &&
        BARE_CODE_PATTERN.test(text);
    return (
        findLastCode(text, PASTED_LINK_PATTERN) ??
        (isBareCode
            ? findInsertedCode(characters, previousCharacters)
            : findCode(text)) ??
        (characters.length === INVITE_CODE_LENGTH + 1
            ? characters
            : previousCharacters)
    );
}

/** Puts the dash after the fourth of `characters`, as soon as there are four. */
export function formatInviteCode(characters: string): string {
    return characters.length < LETTER_COUNT
        ? characters
        : `${characters.slice(0, LETTER_COUNT)}-${characters.slice(LETTER_COUNT)}`;
}

/** Returns "ABCD-1234" from a typed code, an invite link or an invite message. */
export function parseInviteCode(text: string): string | null {
    const characters = findCode(normalizeCodeText(text));
    return characters ? formatInviteCode(replaceLookAlikes(characters)) : null;
}

/**
 * Returns the characters, without the dash, that the code field keeps when its
 * text becomes `text`. Characters stay in the order typed, so that one in the
 * middle can be deleted and retyped. `previousCharacters`, the value before the
 * edit, tells typing from pasting, and is kept when a paste holds no code.
 */
export function normalizeInviteCodeInput(
    text: string,
    previousCharacters = ''
): string {
    const characters = findFieldCharacters(
        normalizeCodeText(text),
        previousCharacters
    );
    return replaceLookAlikes(characters.slice(0, INVITE_CODE_LENGTH));
}

export function createInviteMessage(invite: {
    boardName: string;
    gameId: GameId;
    inviteUrl: string;
    code: string;
}): string {
    const { boardName, gameId, inviteUrl, code } = invite;
    return `Join ${boardName} on Daymedal and play ${getGame(gameId).name} with us: ${inviteUrl} (code ${code})`;
}
