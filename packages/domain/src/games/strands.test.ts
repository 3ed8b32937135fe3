import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const HEADER = 'Strands #1043\n“Top 10”';
const RESULT = `${HEADER}\n💡🔵🔵🟡\n🔵💡🔵`;
const ROWS = [
    ['empty', 'blue', 'blue', 'yellow'],
    ['blue', 'empty', 'blue'],
];

it('counts the hints', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'strands',
        puzzleDay: 1043,
        value: 2,
        solved: true,
        rawText: RESULT,
        details: { kind: 'grid', rows: ROWS },
    });
});

it.each(['💡🎆🎆🇺🇸\n🎆💡🎆', '💡🎃🎃🟡\n🎃💡🎃', '💡🔵🔵🦃\n🔵💡🔵'])(
    'maps the holiday grid %j to the usual colors',
    (grid) => {
        expect(parseScore(`${HEADER}\n${grid}`).details).toEqual({
            kind: 'grid',
            rows: ROWS,
        });
    }
);

it.each(['“💡 Bright ideas”', '“Zip #12”'])(
    'does not parse the theme %s',
    (theme) => {
        expect(parseScore(RESULT.replace('“Top 10”', theme)).value).toBe(2);
    }
);

it.each([
    `${RESULT}\n💡 needed hints for CRANE 💡`,
    `${RESULT}\n💡💡💡💡 next time`,
    `${RESULT}🎉🎉🎉🎉🎉🎉`,
    `${HEADER}\n💡🔵🔵🟡 the 💡 was CRANE\n🔵💡🔵`,
])('keeps only the result of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it.each([
    '',
    '🔵🔵🔵🔵\n🔵',
    '🟡🔵🔵🔵',
    '🔵🔵🟡🔵\n🔵🔵🔵💡',
    '🔵🔵🟡🔵\n🔵💡',
])('refuses the unfinished grid %j', (grid) => {
    expect(parseRefusal(`${HEADER}\n${grid}`).reason).toBe('incomplete');
});

it('refuses Bonus Strands even with a number', () => {
    expect(parseRefusal(`Bonus ${RESULT}`).message).toBe(
        'This is Bonus Strands. Only the daily Strands counts.'
    );
});
