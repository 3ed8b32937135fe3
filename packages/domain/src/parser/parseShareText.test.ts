import { expect, it } from 'vitest';

import { parseRefusal, parseScore, SHARED_AT } from '../../tests/parseHelpers';
import { parseShareText } from './parseShareText';

const WORDLE_RESULT = 'Wordle 2,031 1/6\n\n🟩🟩🟩🟩🟩';

it.each([
    '',
    'See you at 12:30',
    'Final score: 3-1',
    'Wordle 3/6 today',
    'https://www.nytimes.com/games/wordle/index.html',
])('gives two empty arrays for %j', (text) => {
    expect(parseShareText(text, SHARED_AT)).toEqual({
        scores: [],
        refusals: [],
    });
});

it('returns scores and refusals from one text', () => {
    const result = parseShareText(
        `Connections: Sports Edition\nPuzzle #837\n${WORDLE_RESULT}`,
        SHARED_AT
    );

    expect(result).toMatchObject({
        scores: [{ gameId: 'wordle' }],
        refusals: [{ gameId: 'connections', reason: 'otherMode' }],
    });
});

it("does not give one game the next game's rows", () => {
    const text = 'Wordle 2,031 1/6\n#Worldle #1815 1/6\n🟩🟩🟩🟩🟩🎉';

    expect(
        parseShareText(text, SHARED_AT).scores.map(
            (score) => score.details.kind
        )
    ).toEqual(['none', 'grid']);
});

it('keeps the fuller copy of a repeated result', () => {
    expect(
        parseScore(`Wordle 2,031 1/6\n${WORDLE_RESULT}\nWordle 2,031 1/6`)
            .rawText
    ).toBe(WORDLE_RESULT);
});

it('keeps both of two different results for one day', () => {
    const { scores } = parseShareText(
        'Wordle 2,031 3/6\nWordle 2,031 4/6',
        SHARED_AT
    );

    expect(scores.map((score) => score.value)).toEqual([3, 4]);
});

it('reports an incomplete result beside a score for another day', () => {
    const { refusals } = parseShareText(
        `${WORDLE_RESULT}\nWordle 2,030`,
        SHARED_AT
    );

    expect(refusals).toEqual([
        {
            gameId: 'wordle',
            reason: 'incomplete',
            message:
                'This Wordle result is missing its score. Copy the whole result and try again.',
        },
    ]);
});

it('accepts a day from its midnight at UTC+14', () => {
    expect(
        parseScore(WORDLE_RESULT, new Date('2027-01-10T00:00:00+14:00'))
            .puzzleDay
    ).toBe(2031);
});

it('refuses a day before its midnight at UTC+14', () => {
    expect(
        parseRefusal(WORDLE_RESULT, new Date('2027-01-09T23:59:59+14:00'))
    ).toEqual({
        gameId: 'wordle',
        reason: 'futureDay',
        message:
            'This Wordle puzzle isn’t out yet. Its day hasn’t begun anywhere in the world.',
    });
});

it('counts the length limit in code points', () => {
    expect(parseScore(`Wordle 2,031 1/6${'😀'.repeat(9984)}`).value).toBe(1);
});

it('refuses a text one code point over the limit', () => {
    expect(parseRefusal(`Wordle 2,031 1/6${'😀'.repeat(9985)}`)).toEqual({
        gameId: null,
        reason: 'tooLong',
        message:
            'This text is over 10,000 characters. Copy only the result and try again.',
    });
});
