import { expect, it } from 'vitest';

import {
    getMonthRange,
    getPuzzleDate,
    getPuzzleDay,
    getWeekStartDay,
} from './puzzleDays';

const PUZZLE_DAYS = [
    ['wordle', 2031],
    ['connections', 1309],
    ['krillion', 179],
    ['maptap', 933],
    ['timeguessr', 1320],
    ['crossword', 4526],
    ['strands', 1043],
    ['queens', 985],
    ['tango', 825],
    ['zip', 664],
    ['worldle', 1815],
    ['quordle', 1812],
] as const;

it.each(PUZZLE_DAYS)(
    'converts between 2027-01-10 and %s day %i',
    (gameId, puzzleDay) => {
        expect(getPuzzleDay(gameId, '2027-01-10')).toBe(puzzleDay);
        expect(getPuzzleDate(gameId, puzzleDay)).toBe('2027-01-10');
    }
);

it.each([
    ['Monday', 2025, 2025],
    ['Sunday', 2031, 2025],
    ['next Monday', 2032, 2032],
])(
    'starts the week of a %s on its Monday',
    (_weekday, puzzleDay, weekStartDay) => {
        expect(getWeekStartDay('wordle', puzzleDay)).toBe(weekStartDay);
    }
);

it.each([
    ['2026-12-31', '2026-12-01', '2026-12-31'],
    ['2027-01-01', '2027-01-01', '2027-01-31'],
    ['2024-02-10', '2024-02-01', '2024-02-29'],
])('gives the month of %s as %s to %s', (date, firstDate, lastDate) => {
    const { firstDay, lastDay } = getMonthRange(
        'wordle',
        getPuzzleDay('wordle', date)
    );

    expect([
        getPuzzleDate('wordle', firstDay),
        getPuzzleDate('wordle', lastDay),
    ]).toEqual([firstDate, lastDate]);
});
