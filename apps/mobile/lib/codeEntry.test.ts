import { formatInviteCode } from '@daymedal/domain';

import {
    applyTextChange,
    type CodeEntry,
    createCodeEntry,
    getCompleteCode,
    moveCursor,
} from '@/lib/codeEntry';

const BACKSPACE = '\b';
const FULL_ENTRY = createCodeEntry('KQTM-4827');

function pressKeys(entry: CodeEntry, keys: string) {
    return Array.from(keys).reduce((previous, key) => {
        const text = formatInviteCode(previous.characters);
        return applyTextChange(
            previous,
            key === BACKSPACE ? text.slice(0, -1) : text + key
        )!;
    }, entry);
}

function pasteText(entry: CodeEntry, text: string) {
    return applyTextChange(entry, formatInviteCode(entry.characters) + text);
}

describe('typing', () => {
    it.each(['kqtm4827', 'KQTM-4827', 'kqtm 4827', 'kqtm48279'])(
        'completes the code from the keys %j',
        (keys) => {
            expect(getCompleteCode(pressKeys(createCodeEntry(), keys))).toBe(
                'KQTM-4827'
            );
        }
    );

    it('passes over the dash on backspace', () => {
        expect(pressKeys(createCodeEntry('KQTM4'), '\b\b')).toEqual({
            characters: 'KQT',
            cursorIndex: 3,
        });
    });
});

describe('correcting', () => {
    it.each([
        [1, 'x', 'KXTM-4827'],
        [6, '72', 'KQTM-4872'],
        [5, 'o', 'KQTM-4027'],
        [2, 'l', 'KQLM-4827'],
        [3, 'x-9', 'KQTX-9827'],
        [2, '\bx', 'KQXM-4827'],
        [4, '\b\bx9', 'KQTX-9827'],
        [0, '\b\bx', 'XQTM-4827'],
        [7, '\b1', 'KQTM-4821'],
    ])('at index %i, the keys %j give %s', (index, keys, expected) => {
        const entry = pressKeys(moveCursor(FULL_ENTRY, index), keys);

        expect(getCompleteCode(entry)).toBe(expected);
    });

    it('is incomplete while a middle cell is cleared', () => {
        const entry = pressKeys(moveCursor(FULL_ENTRY, 2), BACKSPACE);

        expect(entry.characters).toBe('KQ M4827');
        expect(getCompleteCode(entry)).toBeNull();
    });

    it('returns to a cleared cell after the last one', () => {
        const entry = pressKeys(moveCursor(FULL_ENTRY, 2), BACKSPACE);

        expect(pressKeys(moveCursor(entry, 7), '1').cursorIndex).toBe(2);
    });
});

describe('pasting', () => {
    it('replaces a half-corrected code with a pasted link', () => {
        const entry = pressKeys(moveCursor(FULL_ENTRY, 2), BACKSPACE);

        expect(
            pasteText(entry, 'https://daymedal.example/join/ABCD-1234')
        ).toEqual({ characters: 'ABCD1234', cursorIndex: 8 });
    });

    it('appends the second half of a code', () => {
        expect(pasteText(createCodeEntry('KQTM'), '4827')).toEqual(FULL_ENTRY);
    });

    it('accepts the same code again', () => {
        expect(pasteText(FULL_ENTRY, 'KQTM-4827')).toEqual(FULL_ENTRY);
    });

    it('returns null for a text without a code', () => {
        expect(pasteText(createCodeEntry('KQ'), 'see you at lunch')).toBeNull();
    });
});
