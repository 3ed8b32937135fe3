import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import {
    createGridDetails,
    findCellRuns,
    formatRows,
    type Palette,
    splitIntoRows,
} from '../parser/grid';
import {
    createPattern,
    EMOJI,
    EMPHASIS,
    NUMBER,
    parseNumber,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { createPenaltyUnit } from './units';

const NAME = 'Strands';
const COLUMN_COUNT = 4;
const MIN_WORD_COUNT = 4;
const MAX_CELL_COUNT = 48;

const HINT_EMOJI = '💡';
const WORD_EMOJI = '🔵';
const SPANGRAM_EMOJI = '🟡';

/** Part of the header, so that an emoji or a game's name in it is not parsed. */
const THEME = '“.{1,80}?”|".{1,80}?"';

const EMOJI_PATTERN = createPattern(EMOJI);
const FULL_ROW_PATTERN = createPattern(`${EMOJI}{${COLUMN_COUNT}}`);

/** A holiday replaces the emoji of the words, of the spangram, or both. */
function findGridEmoji(body: string): {
    wordEmoji: string;
    spangramEmoji: string;
} {
    const gridText = body.slice(Math.max(body.search(FULL_ROW_PATTERN), 0));
    const emojis = (gridText.match(EMOJI_PATTERN) ?? []).filter(
        (emoji) => emoji !== HINT_EMOJI
    );
    // The spangram occurs once, so two of the first three emoji are words.
    const [first = WORD_EMOJI, second, third = WORD_EMOJI] = emojis;
    const repeatedEmoji = first === second ? first : third;
    const hasUsualWords =
        emojis.filter((emoji) => emoji === WORD_EMOJI).length >= MIN_WORD_COUNT;
    const wordEmoji = hasUsualWords ? WORD_EMOJI : repeatedEmoji;
    const otherEmojis = emojis.filter((emoji) => emoji !== wordEmoji);
    const spangramEmoji = otherEmojis.includes(SPANGRAM_EMOJI)
        ? SPANGRAM_EMOJI
        : (otherEmojis[0] ?? SPANGRAM_EMOJI);
    return { wordEmoji, spangramEmoji };
}

/**
 * Returns the cells of the full rows and of the shorter row after them. A game
 * ends with a word, so a run of hints alone is from a comment, unless it is a
 * full row with a word after it.
 */
function findCells(body: string, palette: Palette): string[] {
    const hasWord = (run: string[]): boolean =>
        run.some((cell) => cell !== HINT_EMOJI);
    const isFullRow = (run: string[]): boolean => run.length >= COLUMN_COUNT;
    const allRuns = findCellRuns(body, palette);
    const runs = allRuns
        .slice(0, allRuns.findLastIndex(hasWord) + 1)
        .filter((run) => hasWord(run) || run.length === COLUMN_COUNT);
    const lastRow = runs[runs.findLastIndex(isFullRow) + 1] ?? [];
    return [...runs.filter(isFullRow).flat(), ...lastRow];
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = '', theme] = header;
    const puzzleDay = parseNumber(numberText);
    const { wordEmoji, spangramEmoji } = findGridEmoji(body);
    const palette: Palette = {
        [HINT_EMOJI]: 'empty',
        [spangramEmoji]: 'yellow',
        [wordEmoji]: 'blue',
    };
    const cells = findCells(body, palette);
    const countCells = (emoji: string): number =>
        cells.filter((cell) => cell === emoji).length;

    if (
        countCells(spangramEmoji) === 0 ||
        countCells(wordEmoji) < MIN_WORD_COUNT ||
        wordEmoji === spangramEmoji ||
        cells.at(-1) === HINT_EMOJI
    ) {
        return refuseIncomplete(NAME, 'rows of its grid', puzzleDay);
    }
    if (cells.length > MAX_CELL_COUNT) {
        return refuseInvalidValue(NAME, 'Its grid has too many rows.');
    }
    const rows = splitIntoRows(cells, COLUMN_COUNT);
    return {
        puzzleDay,
        value: countCells(HINT_EMOJI),
        solved: true,
        rawText: [`Strands #${puzzleDay}`, theme, formatRows(rows)]
            .filter(Boolean)
            .join('\n'),
        details: createGridDetails(rows, palette),
    };
}

export const strands = defineGame({
    id: 'strands',
    name: NAME,
    playUrl: 'https://www.nytimes.com/games/strands',
    color: '#0F766E',
    glyph: 'transit-connection-variant',
    scoreKind: 'lowerBetter',
    dayZeroDate: '2024-03-03',
    resetTimezone: 'local',
    unit: createPenaltyUnit('hint', 'hints'),
    distributionBuckets: [
        ...['0', '1', '2', '3', '4'].map((label, index) => ({
            label,
            maximumValue: index,
        })),
        { label: '5+', maximumValue: MAX_CELL_COUNT },
    ],
    headerPattern: createPattern(
        String.raw`${WORD_START}Strands${EMPHASIS}\s?# ?(${NUMBER})${EMPHASIS}(?:\s?(${THEME}))?`
    ),
    otherModes: [
        { name: 'Bonus Strands', pattern: createPattern('Bonus Strands') },
    ],
    parseResult,
});
