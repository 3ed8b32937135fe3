import { CIRCLED_DIGITS } from '../normalizeText';
import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import { formatRows, splitIntoRows } from '../parser/grid';
import {
    createPattern,
    EMPHASIS,
    formatKeycap,
    NUMBER,
    parseNumber,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { formatOneDecimal } from './units';

const NAME = 'Quordle';
const WORD_COUNT = 4;
const COLUMN_COUNT = 2;
const MAX_GUESS_COUNT = 9;
const FAILED_WORD_VALUE = 10;
const FAILED_WORD_EMOJI = '🟥';

/** Words come in pairs, so a single keycap is from a comment. */
const WORD_PAIR_PATTERN = createPattern(
    `([${CIRCLED_DIGITS}🔟${FAILED_WORD_EMOJI}])([${CIRCLED_DIGITS}🔟${FAILED_WORD_EMOJI}])`
);

function parseWordValue(emoji: string): number {
    return emoji === FAILED_WORD_EMOJI
        ? FAILED_WORD_VALUE
        : CIRCLED_DIGITS.indexOf(emoji);
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const wordValues = Array.from(body.matchAll(WORD_PAIR_PATTERN))
        .flatMap((pair) => pair.slice(1))
        .slice(0, WORD_COUNT)
        .map(parseWordValue);
    if (wordValues.length < WORD_COUNT) {
        return refuseIncomplete(NAME, 'some of its four scores', puzzleDay);
    }
    if (wordValues.some((wordValue) => wordValue < 1)) {
        return refuseInvalidValue(NAME, 'A word takes 1 to 9 guesses.');
    }

    const emojis = wordValues.map((wordValue) =>
        wordValue === FAILED_WORD_VALUE
            ? FAILED_WORD_EMOJI
            : formatKeycap(wordValue)
    );
    const rounds = wordValues.map((wordValue) => ({
        label: wordValue === FAILED_WORD_VALUE ? 'X' : String(wordValue),
        fraction: (FAILED_WORD_VALUE - wordValue) / MAX_GUESS_COUNT,
    }));
    return {
        puzzleDay,
        value: wordValues.reduce((sum, wordValue) => sum + wordValue),
        solved: !wordValues.includes(FAILED_WORD_VALUE),
        rawText: `Daily Quordle ${puzzleDay}\n${formatRows(splitIntoRows(emojis, COLUMN_COUNT))}`,
        details: { kind: 'rounds', rounds },
    };
}

export const quordle = defineGame({
    id: 'quordle',
    name: NAME,
    playUrl: 'https://www.merriam-webster.com/games/quordle',
    color: '#B4234A',
    glyph: 'grid-large',
    scoreKind: 'lowerBetter',
    dayZeroDate: '2022-01-24',
    resetTimezone: 'local',
    unit: {
        name: 'total',
        formatScore: (total, solved) => (solved ? String(total) : 'X'),
        formatAverage: formatOneDecimal,
        describeScore: (total, solved) =>
            `${solved ? 'Solved' : 'Not solved'}, with a total of ${total}`,
    },
    distributionBuckets: [
        { label: '<18', maximumValue: 17 },
        { label: '18–20', maximumValue: 20 },
        { label: '21–23', maximumValue: 23 },
        { label: '24–26', maximumValue: 26 },
        { label: '27–29', maximumValue: 29 },
        { label: '30+', maximumValue: WORD_COUNT * FAILED_WORD_VALUE },
    ],
    headerPattern: createPattern(
        String.raw`${WORD_START}Daily\sQuordle${EMPHASIS}\s#?(${NUMBER})`
    ),
    otherModes: ['Chill', 'Extreme', 'Sequence'].map((mode) => ({
        name: `Quordle’s ${mode} mode`,
        pattern: createPattern(
            String.raw`(?:Daily\s${mode}(?:\sQuordle)?|Quordle\s${mode})\s#?\d`
        ),
    })),
    parseResult,
});
