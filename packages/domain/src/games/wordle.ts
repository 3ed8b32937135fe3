import { formatNumber } from '../numberFormat';
import { refuseIncomplete } from '../parser/failures';
import {
    createGridDetails,
    findRows,
    formatRows,
    type Palette,
} from '../parser/grid';
import {
    createPattern,
    EMOJI,
    EMPHASIS,
    findMatch,
    NUMBER,
    parseNumber,
    SHORTCODE,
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

const NAME = 'Wordle';
const COLUMN_COUNT = 5;

/** High contrast prints orange for green and blue for yellow. */
const PALETTE: Palette = {
    '⬛': 'empty',
    '⬜': 'empty',
    '🟨': 'yellow',
    '🟩': 'green',
    '🟦': 'yellow',
    '🟧': 'green',
};

const MILESTONE = String.raw`(?:(?:${EMOJI}|${SHORTCODE})\s?){0,3}`;
/** Two asterisks close Markdown bold; one, or three, include the mark. */
const HARD_MODE_MARK = String.raw`\\?\*(?:\*\*)?(?!\*)`;
const SCORE_PATTERN = createPattern(
    String.raw`^${EMPHASIS}\s?${MILESTONE}(${GUESS_SCORE})(${HARD_MODE_MARK})?`
);

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const [, scoreText, hardModeMark] = findMatch(body, SCORE_PATTERN) ?? [];
    if (scoreText === undefined) {
        return refuseIncomplete(NAME, 'its score', puzzleDay);
    }
    const score = parseGuessScore(NAME, scoreText);
    if ('reason' in score) {
        return score;
    }

    const { value, solved, rowCount } = score;
    const rows = findRows(body, PALETTE, COLUMN_COUNT).slice(0, rowCount);
    const title = `Wordle ${formatNumber(puzzleDay)} ${SIX_GUESSES_UNIT.formatScore(value, solved)}${hardModeMark ? '*' : ''}`;
    return {
        puzzleDay,
        value,
        solved,
        rawText: `${title}\n\n${formatRows(rows)}`.trim(),
        details: createGridDetails(rows, PALETTE),
    };
}

export const wordle = defineGame({
    id: 'wordle',
    name: NAME,
    playUrl: 'https://www.nytimes.com/games/wordle/index.html',
    color: '#2E7D4F',
    glyph: 'alphabetical-variant',
    scoreKind: 'lowerBetter',
    dayZeroDate: '2021-06-19',
    resetTimezone: 'local',
    unit: SIX_GUESSES_UNIT,
    distributionBuckets: SIX_GUESSES_BUCKETS,
    // "Wordle 2 days in a row" and "Wordle 3/6" name no puzzle.
    headerPattern: createPattern(
        String.raw`${WORD_START}Wordle${EMPHASIS}\s#?(?!\d{1,2} [a-z]{2})(${NUMBER})(?!/)`
    ),
    otherModes: [
        {
            name: 'a Wordle in another language',
            pattern: createPattern(
                String.raw`${WORD_START}Wordle ?\([a-z]{2}\)`
            ),
        },
        {
            name: 'Unwordle',
            pattern: createPattern(String.raw`Unwordle\s#?\d`),
        },
        {
            // The name alone is what people write above a real 1/6.
            name: 'the Wordle in 1 bonus puzzle',
            pattern: createPattern(
                String.raw`Wordle in 1\s(?:Bonus|#\d|[⬛⬜🟨🟩🟦🟧]{5})`
            ),
        },
        {
            name: 'a Wordle that a player created',
            pattern: createPattern(
                String.raw`nytimes\.com/games/(?:create/wordle|wordle/create)`
            ),
        },
    ],
    parseResult,
});
