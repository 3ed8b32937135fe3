import {
    formatInviteCode,
    INVITE_CODE_LENGTH,
    normalizeInviteCodeInput,
    parseInviteCode,
} from '@daymedal/domain';

/** Marks a cleared cell that has characters after it. */
const GAP = ' ';

/**
 * The state of the invite code field. The native caret stays at the end of the
 * text, and `cursorIndex` names the cell that the next key edits.
 */
export interface CodeEntry {
    characters: string;
    cursorIndex: number;
}

export function createCodeEntry(text = ''): CodeEntry {
    const characters = normalizeInviteCodeInput(text);
    return { characters, cursorIndex: characters.length };
}

/** Returns "ABCD-1234" once every cell is filled. */
export function getCompleteCode({ characters }: CodeEntry): string | null {
    return characters.length === INVITE_CODE_LENGTH && !characters.includes(GAP)
        ? formatInviteCode(characters)
        : null;
}

export function moveCursor(entry: CodeEntry, index: number): CodeEntry {
    return { ...entry, cursorIndex: Math.min(index, entry.characters.length) };
}

function setCell(characters: string, index: number, value: string): string {
    return (
        characters.slice(0, index) +
        value +
        characters.slice(index + 1)
    ).trimEnd();
}

function applyBackspace({ characters, cursorIndex }: CodeEntry): CodeEntry {
    const isCellEmpty = (characters[cursorIndex] ?? GAP) === GAP;
    const index = isCellEmpty ? Math.max(cursorIndex - 1, 0) : cursorIndex;
    return moveCursor(
        { characters: setCell(characters, index, GAP), cursorIndex },
        index
    );
}

function applyKey(entry: CodeEntry, key: string): CodeEntry {
    const { cursorIndex } = entry;
    // The padding puts `key` at its index, which decides whether O means 0.
    const character = normalizeInviteCodeInput(
        key.padStart(cursorIndex + 1, 'A')
    )[cursorIndex];
    if (character === undefined) {
        return entry;
    }
    const characters = setCell(entry.characters, cursorIndex, character);
    const wrapsToGap =
        cursorIndex + 1 === INVITE_CODE_LENGTH && characters.includes(GAP);
    return {
        characters,
        cursorIndex: wrapsToGap ? characters.indexOf(GAP) : cursorIndex + 1,
    };
}

/**
 * Returns the entry after the field's text became `text`, or null when the
 * change was a paste that holds no code.
 */
export function applyTextChange(
    entry: CodeEntry,
    text: string
): CodeEntry | null {
    const previousText = formatInviteCode(entry.characters);
    const appendedText = text.startsWith(previousText)
        ? text.slice(previousText.length)
        : '';
    const isCorrecting =
        entry.cursorIndex < entry.characters.length ||
        entry.characters.includes(GAP);

    if (isCorrecting && text === previousText.slice(0, -1)) {
        return applyBackspace(entry);
    }
    if (isCorrecting && appendedText.length === 1) {
        return applyKey(entry, appendedText);
    }
    const pastedCode = parseInviteCode(appendedText);
    if (pastedCode) {
        return createCodeEntry(pastedCode);
    }
    const previousCharacters = entry.characters.replaceAll(GAP, '');
    const characters = normalizeInviteCodeInput(text, previousCharacters);
    return appendedText.length > 1 && characters === previousCharacters
        ? null
        : { characters, cursorIndex: characters.length };
}
