import { getDateParts, toEpochDay } from '../calendar';
import { padTwoDigits } from '../numberFormat';
import { refuseIncomplete } from '../parser/failures';
import { createGridDetails, type Palette } from '../parser/grid';
import {
    createPattern,
    EMPHASIS,
    findMatch,
    NUMBER,
    parseNumber,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import {
    GUESS_SCORE,
    parseGuessScore,
    SIX_GUESSES_BUCKETS,
    SIX_GUESSES_UNIT,
} from './sixGuesses';

const NAME = 'Worldle';
const DAY_ZERO_DATE = '2022-01-21';

const PALETTE: Palette = {
    '⬛': 'empty',
    '⬜': 'empty',
    '🟨': 'yellow',
    '🟩': 'green',
};

/** The date in parentheses is not parsed: the puzzle number decides the day. */
const SCORE_PATTERN = createPattern(
    String.raw`^${EMPHASIS}\s?(?:\([\d./ -]{6,14}\)\s?)?(${GUESS_SCORE})(?:\s?\((\d{1,3}) ?%\))?`
);
const ROW_PATTERN = createPattern('([⬛⬜🟨🟩]{5})(?:([⬆↗➡↘⬇↙⬅↖])|(🎉))?');

function formatDate(puzzleDay: number): string {
    const { year, month, day } = getDateParts(
        toEpochDay(DAY_ZERO_DATE) + puzzleDay
    );
    return `${padTwoDigits(day)}.${padTwoDigits(month)}.${year}`;
}

/** Without its variation selector an arrow is drawn as text, not as an emoji. */
function formatRow([
    ,
    squares,
    arrow,
    solvedMark = '',
]: RegExpMatchArray): string {
    return arrow ? `${squares}${arrow}\uFE0F` : `${squares}${solvedMark}`;
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const [, scoreText, percentage] = findMatch(body, SCORE_PATTERN) ?? [];
    if (scoreText === undefined) {
        return refuseIncomplete(NAME, 'its score', puzzleDay);
    }
    const score = parseGuessScore(NAME, scoreText);
    if ('reason' in score) {
        return score;
    }

    const { value, solved, rowCount } = score;
    const rows = Array.from(body.matchAll(ROW_PATTERN)).slice(0, rowCount);
    const title = `#Worldle #${puzzleDay} (${formatDate(puzzleDay)}) ${SIX_GUESSES_UNIT.formatScore(value, solved)}`;
    return {
        puzzleDay,
        value,
        solved,
        rawText: [
            percentage ? `${title} (${percentage}%)` : title,
            ...rows.map(formatRow),
        ].join('\n'),
        details: createGridDetails(
            rows.map(([, squares = '']) => Array.from(squares)),
            PALETTE
        ),
    };
}

export const worldle = defineGame({
    id: 'worldle',
    name: NAME,
    playUrl: 'https://worldle.teuteuf.fr',
    color: '#5A7411',
    glyph: 'earth',
    scoreKind: 'lowerBetter',
    dayZeroDate: DAY_ZERO_DATE,
    resetTimezone: 'local',
    unit: SIX_GUESSES_UNIT,
    distributionBuckets: SIX_GUESSES_BUCKETS,
    headerPattern: createPattern(
        String.raw`${WORD_START}Worldle${EMPHASIS}\s?# ?(${NUMBER})`
    ),
    parseResult,
});
