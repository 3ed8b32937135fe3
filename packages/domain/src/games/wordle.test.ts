import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const RESULT = 'Wordle 2,031 2/6\n\n⬛🟨⬛⬛🟩\n🟩🟩🟩🟩🟩';
const ROWS = [
    ['empty', 'yellow', 'empty', 'empty', 'green'],
    ['green', 'green', 'green', 'green', 'green'],
];

it('reads the day, the guesses and the grid', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'wordle',
        puzzleDay: 2031,
        value: 2,
        solved: true,
        rawText: RESULT,
        details: { kind: 'grid', rows: ROWS },
    });
});

it('maps high-contrast squares to the usual colors', () => {
    expect(
        parseScore('Wordle 2,031 2/6\n\n⬜🟦⬜⬜🟧\n🟧🟧🟧🟧🟧').details
    ).toEqual({ kind: 'grid', rows: ROWS });
});

it('has no details for a header alone', () => {
    expect(parseScore('Wordle 2,031 x/6')).toMatchObject({
        value: 7,
        solved: false,
        rawText: 'Wordle 2,031 X/6',
        details: { kind: 'none' },
    });
});

it('keeps the hard mode mark', () => {
    expect(parseScore('Wordle 2,000 🎉 3/6*').rawText).toBe(
        'Wordle 2,000 3/6*'
    );
});

it.each([
    'It was CRANE! Wordle 2,031 2/6 ⬛🟨⬛⬛🟩 🟩🟩🟩🟩🟩 CRANE again',
    'Wordle 2,031 2/6\n⬛🟨⬛⬛🟩 CLOSE\n🟩🟩🟩🟩🟩 CRANE',
    'Wordle 2,031 2/6⬛🟨⬛⬛🟩🟩🟩🟩🟩🟩',
    `${RESULT}\nlove it 🟩🟩🟩🟩🟩`,
    `${RESULT}\nWordle 2 days in a row`,
    `Almost got Wordle in 1\n${RESULT}`,
    `Wordle 2,031 was easy\n${RESULT}`,
])('keeps only the result of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it.each(['0/6', '7/6', '-3/6', '3/8', '13/6', '3/60'])(
    'refuses the score %s',
    (score) => {
        expect(parseRefusal(`Wordle 2,031 ${score}`).reason).toBe(
            'invalidValue'
        );
    }
);

it('refuses a header without a score', () => {
    expect(parseRefusal('Wordle 2,031\n\n🟩🟩🟩🟩🟩').reason).toBe(
        'incomplete'
    );
});

it.each([
    ['Wordle (ES) #1100 3/6', 'another language'],
    ['Unwordle 1100 3/6', 'Unwordle'],
    ['Wordle in 1\nBonus January 6, 2027\n\n🟩🟩🟩🟩🟩 0:41', 'Wordle in 1'],
    ['https://www.nytimes.com/games/create/wordle/abc123', 'a player created'],
])('names the mode of %j', (text, modeName) => {
    expect(parseRefusal(text)).toEqual({
        gameId: 'wordle',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});

it.each([
    ['**Wordle 2,031 3/6**', 'Wordle 2,031 3/6'],
    ['**Wordle 2,031 3/6***', 'Wordle 2,031 3/6*'],
])('tells bold from hard mode in %s', (text, rawText) => {
    expect(parseScore(text).rawText).toBe(rawText);
});
