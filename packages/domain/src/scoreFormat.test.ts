import { describe, expect, it } from 'vitest';

import {
    describeScore,
    formatAverage,
    formatAverageLabel,
    formatOutcome,
    formatScore,
} from './scoreFormat';

it.each([
    ['wordle', 3, true, '3/6', 'Solved in 3 of 6 guesses'],
    ['wordle', 7, false, 'X/6', 'Not solved in 6 guesses'],
    ['connections', 0, true, 'Perfect', 'Solved with no mistakes'],
    ['connections', 1, true, '1 mistake', 'Solved with 1 mistake'],
    ['connections', 4, false, '4 mistakes', 'Not solved, 4 mistakes'],
    ['krillion', 385, true, '385', '385 of 700 points'],
    ['maptap', 1000, true, '1,000', '1,000 of 1,000 points'],
    ['timeguessr', 38_412, true, '38,412', '38,412 of 50,000 points'],
    ['crossword', 47, true, '0:47', 'Solved in 47 seconds'],
    [
        'crossword',
        3847,
        true,
        '1:04:07',
        'Solved in 1 hour 4 minutes 7 seconds',
    ],
    ['queens', 60, true, '1:00', 'Solved in 1 minute'],
    ['strands', 2, true, '2 hints', 'Solved with 2 hints'],
    ['quordle', 22, true, '22', 'Solved, with a total of 22'],
    ['quordle', 31, false, 'X', 'Not solved, with a total of 31'],
] as const)(
    'formats and describes %s value %i',
    (gameId, value, solved, text, description) => {
        expect(formatScore(gameId, value, solved)).toBe(text);
        expect(describeScore(gameId, value, solved)).toBe(description);
    }
);

it.each([
    ['wordle', 3.86, '3.9'],
    ['connections', 0, '0.0'],
    ['timeguessr', 38_412.6, '38,413'],
    ['crossword', 59.6, '1:00'],
] as const)('formats the %s average %d as %s', (gameId, average, text) => {
    expect(formatAverage(gameId, average)).toBe(text);
});

it.each([
    ['wordle', 'Avg guesses'],
    ['connections', 'Avg mistakes'],
    ['maptap', 'Avg points'],
    ['crossword', 'Avg time'],
    ['quordle', 'Avg total'],
] as const)('labels the %s average "%s"', (gameId, label) => {
    expect(formatAverageLabel(gameId)).toBe(label);
});

describe('formatOutcome', () => {
    it.each([
        ['wordle', 3, 'scored 3/6'],
        ['connections', 0, 'finished with no mistakes'],
        ['strands', 1, 'finished with 1 hint'],
        ['crossword', 47, 'finished in 0:47'],
    ] as const)('words %s %i as "%s"', (gameId, value, expected) => {
        expect(formatOutcome(gameId, value, true)).toBe(expected);
    });
});
