import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const RESULT = 'Queens #985 | 0:48 👑';

it('reads the day and the time', () => {
    expect(parseScore(`${RESULT}\nlnkd.in/queens.`)).toEqual({
        gameId: 'queens',
        puzzleDay: 985,
        value: 48,
        solved: true,
        rawText: RESULT,
        details: { kind: 'time' },
    });
});

it.each([
    'Queens #985\n0:48 👑',
    'Queens #985 0:48',
    'Queens #985\nplayed at 12:30\n0:48 👑',
])('reads the time of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it('does not take the time from a comment', () => {
    expect(parseRefusal('Queens #985\nLunch at 12:30').reason).toBe(
        'incomplete'
    );
});

it.each(['0:60', '0:00', '-0:48', '24:00:00'])(
    'refuses the time %s',
    (time) => {
        expect(parseRefusal(`Queens #985 | ${time} 👑`).reason).toBe(
            'invalidValue'
        );
    }
);

it('refuses Queens Ultimate by name', () => {
    expect(parseRefusal('Queens Ultimate #12 | 0:48 👑').message).toBe(
        'This is Queens Ultimate. Only the daily Queens counts.'
    );
});
