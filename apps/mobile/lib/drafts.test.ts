import { applyTextChange, insertMention, trimDraft } from '@/lib/drafts';

const greeting = {
    text: 'Hi @Maya bye',
    mentions: [{ userId: 'maya', start: 3, length: 5 }],
};

describe('applyTextChange', () => {
    it.each([
        ['typing before it', 'Oh Hi @Maya bye', 6],
        ['an emoji before it', 'Hi 🎉@Maya bye', 5],
        ['deleting before it', '@Maya bye', 0],
        ['autocorrect before it', 'Hello @Maya bye', 6],
        ['typing directly after it', 'Hi @Maya! bye', 3],
        ['deleting up to its end', 'Hi @Maya', 3],
        ['a second @ directly before it', 'Hi @@Maya bye', 4],
    ])('keeps a mention through %s', (_title, text, start) => {
        expect(applyTextChange(greeting, text, 12).draft).toEqual({
            text,
            mentions: [{ userId: 'maya', start, length: 5 }],
        });
    });

    it.each([
        ['its last letter is deleted', 'Hi @May bye'],
        ['its @ is deleted', 'Hi Maya bye'],
        ['a letter is typed inside it', 'Hi @Maxya bye'],
        ['everything is replaced', 'Goodbye'],
        ['the text is cleared', ''],
    ])('drops a mention when %s', (_title, text) => {
        expect(applyTextChange(greeting, text, 0).draft).toEqual({
            text,
            mentions: [],
        });
    });

    it.each([
        [0, 'second'],
        [5, 'first'],
    ])(
        'keeps the right one of two equal names after a deletion at index %i',
        (selectionStart, userId) => {
            const draft = {
                text: '@Sam @Sam ',
                mentions: [
                    { userId: 'first', start: 0, length: 4 },
                    { userId: 'second', start: 5, length: 4 },
                ],
            };

            const change = applyTextChange(draft, '@Sam ', selectionStart);

            expect(change.draft.mentions).toEqual([
                { userId, start: 0, length: 4 },
            ]);
        }
    );

    it('puts the caret after the inserted text', () => {
        expect(
            applyTextChange(greeting, 'Hi all @Maya bye', 2).caretIndex
        ).toBe(6);
    });
});

describe('insertMention', () => {
    it('covers a name with spaces and emoji, in UTF-16 code units', () => {
        const change = insertMention(
            { text: 'Go @ma', mentions: [] },
            { start: 3, end: 6 },
            { userId: 'mary', name: 'Mary Ann 🎉' }
        );

        expect(change).toEqual({
            draft: {
                text: 'Go @Mary Ann 🎉 ',
                mentions: [{ userId: 'mary', start: 3, length: 12 }],
            },
            caretIndex: 16,
        });
    });

    it('moves a later mention and reuses the following space', () => {
        const { draft } = insertMention(
            {
                text: '@s @Maya',
                mentions: [{ userId: 'maya', start: 3, length: 5 }],
            },
            { start: 0, end: 2 },
            { userId: 'sam', name: 'Sam' }
        );

        expect(draft).toEqual({
            text: '@Sam @Maya',
            mentions: [
                { userId: 'sam', start: 0, length: 4 },
                { userId: 'maya', start: 5, length: 5 },
            ],
        });
    });
});

it('moves mentions when leading white space is trimmed', () => {
    expect(
        trimDraft({
            text: ' \n@Maya \n',
            mentions: [{ userId: 'maya', start: 2, length: 5 }],
        })
    ).toEqual({
        text: '@Maya',
        mentions: [{ userId: 'maya', start: 0, length: 5 }],
    });
});
