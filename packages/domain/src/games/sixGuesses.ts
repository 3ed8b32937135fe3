import { refuseInvalidValue } from '../parser/failures';
import { DASH } from '../parser/patterns';
import type { ParseFailure } from '../parser/types';
import type { DistributionBucket, ScoreUnit } from './defineGame';
import { formatOneDecimal } from './units';

const MAX_GUESS_COUNT = 6;
const UNSOLVED_VALUE = 7;

/** Matches "3/6" and "X/6", and impossible values so that they are refused. */
export const GUESS_SCORE = String.raw`(?:X|${DASH}?\d{1,3}) ?/ ?\d{1,3}`;

export const SIX_GUESSES_UNIT: ScoreUnit = {
    name: 'guesses',
    formatScore: (guessCount, solved) =>
        `${solved ? guessCount : 'X'}/${MAX_GUESS_COUNT}`,
    formatAverage: formatOneDecimal,
    describeScore: (guessCount, solved) =>
        solved
            ? `Solved in ${guessCount} of ${MAX_GUESS_COUNT} guesses`
            : `Not solved in ${MAX_GUESS_COUNT} guesses`,
};

export const SIX_GUESSES_BUCKETS: DistributionBucket[] = [
    '1',
    '2',
    '3',
    '4',
    '5',
    '6',
    'X',
].map((label, index) => ({ label, maximumValue: index + 1 }));

/** Converts a match of `GUESS_SCORE`. */
export function parseGuessScore(
    gameName: string,
    text: string
): { value: number; solved: boolean; rowCount: number } | ParseFailure {
    const guesses = /^([1-6X]) ?\/ ?6$/i.exec(text)?.[1];
    if (guesses === undefined) {
        return refuseInvalidValue(gameName, 'A score is 1/6 to 6/6, or X/6.');
    }
    return guesses.toUpperCase() === 'X'
        ? { value: UNSOLVED_VALUE, solved: false, rowCount: MAX_GUESS_COUNT }
        : { value: Number(guesses), solved: true, rowCount: Number(guesses) };
}
