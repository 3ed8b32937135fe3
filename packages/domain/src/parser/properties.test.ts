import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SHARED_AT } from '../../tests/parseHelpers';
import { SHARE_TEXT_CASES } from '../../tests/shareTextCases';
import { parseShareText } from './parseShareText';

const OPTIONS = { seed: 20_270_110, numRuns: 500 };
const SPOILER = 'CRANE';

const validCase = fc.constantFrom(
    ...SHARE_TEXT_CASES.filter(({ expected }) => expected.length > 0)
);

const comment = fc.constantFrom(
    `It was ${SPOILER}!`,
    `${SPOILER} 🟩 💡 😂`,
    `Lunch at 12:30, 4/6 of us said ${SPOILER}`,
    `${SPOILER} took 3 tries, worse than Wordle`,
    `https://example.com/${SPOILER}?t=5`
);

function replaceDigits(text: string, zeroCode: number): string {
    return text.replace(/\d(?!\uFE0F?\u20E3)/g, (digit) =>
        String.fromCharCode(zeroCode + Number(digit))
    );
}

function insertLine(text: string, index: number, line: string): string {
    const lines = text.split('\n');
    lines.splice(index % (lines.length + 1), 0, line);
    return lines.join('\n');
}

const transformation = fc.constantFrom<(text: string) => string>(
    (text) => text.replace(/\r?\n/g, '\r\n'),
    (text) => text.replace(/[\r\n]+/g, ' '),
    (text) => text.replace(/\n/g, ' \n\n\t'),
    (text) => text.replace(/^/gm, '> '),
    (text) => text.replace(/ /g, '\u00A0'),
    (text) => text.replace(/\uFE0F/g, ''),
    (text) => Array.from(text).join('\u200B'),
    (text) => `\u2067${text.replace(/\d+/g, '\u200E$&')}\u2069`,
    (text) => text.replace(/[⬛⬜🟩🟨🔵💡🐟]/gu, '$&\uFE0F'),
    (text) =>
        text
            .replaceAll('🟩', ':large_green_square:')
            .replaceAll('💡', ':bulb:'),
    (text) => replaceDigits(text, 0x660),
    (text) => replaceDigits(text, 0x6f0),
    (text) => replaceDigits(text, 0xff10),
    (text) => `${text}\n${text}`
);

/** A case's text with fragments deleted, inserted and taken from other cases. */
const damagedText = fc
    .tuple(
        validCase,
        fc.array(
            fc.record({
                index: fc.nat(200),
                deleteCount: fc.nat(4),
                insertion: fc.oneof(
                    fc.string({ unit: 'binary', maxLength: 3 }),
                    fc.constantFrom(
                        '',
                        '\n',
                        ' ',
                        '\0',
                        '\uD83D',
                        '-',
                        '0',
                        '9',
                        ',',
                        ':',
                        '“',
                        '”',
                        '"',
                        '🟩',
                        '🔵',
                        '🟡',
                        '💡',
                        '🇺🇸',
                        '🐟',
                        ':fire:',
                        '1️⃣'
                    ),
                    fc
                        .tuple(validCase, fc.nat(60), fc.nat(60))
                        .map(([{ text }, start, length]) =>
                            text.slice(start, start + length)
                        )
                ),
            }),
            { maxLength: 5 }
        )
    )
    .map(([{ text }, edits]) =>
        edits.reduce((result, { index, deleteCount, insertion }) => {
            const start = index % (result.length + 1);
            return (
                result.slice(0, start) +
                insertion +
                result.slice(start + deleteCount)
            );
        }, text)
    );

it('never throws', () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), damagedText);

    fc.assert(
        fc.property(anyText, fc.date(), (text, sharedAt) => {
            expect(() => parseShareText(text, sharedAt)).not.toThrow();
        }),
        OPTIONS
    );
});

it('gives the same scores after comments and transformations', () => {
    fc.assert(
        fc.property(
            validCase,
            comment,
            comment,
            fc.array(transformation, { maxLength: 3 }),
            ({ text, sharedAt }, prefix, suffix, transformations) => {
                const decoratedText = transformations.reduce(
                    (result, transform) => transform(result),
                    `${prefix}\n${text}\n${suffix}`
                );

                expect(
                    parseShareText(decoratedText, new Date(sharedAt)).scores
                ).toEqual(parseShareText(text, new Date(sharedAt)).scores);
            }
        ),
        OPTIONS
    );
});

it('keeps a comment out of rawText wherever it is inserted', () => {
    fc.assert(
        fc.property(
            validCase,
            comment,
            fc.nat(),
            ({ text, sharedAt }, insertion, index) => {
                const decoratedText = insertLine(text, index, insertion);

                expect(
                    JSON.stringify(
                        parseShareText(decoratedText, new Date(sharedAt))
                    )
                ).not.toContain(SPOILER);
            }
        ),
        OPTIONS
    );
});

it('never gives another value because of a comment between lines', () => {
    fc.assert(
        fc.property(
            validCase,
            comment,
            fc.nat(),
            ({ text, sharedAt, expected }, insertion, index) => {
                const { scores } = parseShareText(
                    insertLine(text, index, insertion),
                    new Date(sharedAt)
                );

                expect(expected).toEqual(
                    expect.arrayContaining(
                        scores.map(({ gameId, puzzleDay, value, solved }) => ({
                            gameId,
                            puzzleDay,
                            value,
                            solved,
                        }))
                    )
                );
            }
        ),
        OPTIONS
    );
});

it('gives exactly the same score when rawText is parsed again', () => {
    fc.assert(
        fc.property(damagedText, (text) => {
            for (const score of parseShareText(text, SHARED_AT).scores) {
                expect(parseShareText(score.rawText, SHARED_AT)).toEqual({
                    scores: [score],
                    refusals: [],
                });
            }
        }),
        OPTIONS
    );
});

it('gives a short rawText without NUL or a lone surrogate', () => {
    fc.assert(
        fc.property(damagedText, (text) => {
            for (const { rawText } of parseShareText(text, SHARED_AT).scores) {
                expect(rawText).not.toContain('\0');
                expect(rawText).not.toMatch(/\p{Surrogate}/u);
                expect(rawText.length).toBeLessThan(500);
            }
        }),
        OPTIONS
    );
});
