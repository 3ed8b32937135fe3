import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const RESULT =
    '#Worldle #1815 (10.01.2027) 2/6 (100%)\n🟩🟩🟨⬜⬜↗️\n🟩🟩🟩🟩🟩🎉';

it('reads the day, the guesses and the grid', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'worldle',
        puzzleDay: 1815,
        value: 2,
        solved: true,
        rawText: RESULT,
        details: {
            kind: 'grid',
            rows: [
                ['green', 'green', 'yellow', 'empty', 'empty'],
                ['green', 'green', 'green', 'green', 'green'],
            ],
        },
    });
});

it('reads a header without a date', () => {
    expect(parseScore('#Worldle #1815 X/6 (94%)')).toMatchObject({
        puzzleDay: 1815,
        value: 7,
        solved: false,
    });
});

it('drops a flag that gives the answer away', () => {
    expect(parseScore(`${RESULT}🇵🇪 Peru`).rawText).toBe(RESULT);
});

it('refuses a seventh guess', () => {
    expect(parseRefusal('#Worldle #1815 (10.01.2027) 7/6').reason).toBe(
        'invalidValue'
    );
});

it('refuses a header without a score', () => {
    expect(parseRefusal('#Worldle #1815 (10.01.2027)').reason).toBe(
        'incomplete'
    );
});
