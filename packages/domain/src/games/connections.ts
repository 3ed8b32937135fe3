import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import {
    createGridDetails,
    findRows,
    formatRows,
    type Palette,
} from '../parser/grid';
import {
    createPattern,
    DASH,
    EMPHASIS,
    NUMBER,
    parseNumber,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { createPenaltyUnit } from './units';

const NAME = 'Connections';
const COLUMN_COUNT = 4;
const GROUP_COUNT = 4;
const MAX_MISTAKE_COUNT = 4;

const PALETTE: Palette = {
    '🟨': 'yellow',
    '🟩': 'green',
    '🟦': 'blue',
    '🟪': 'purple',
};

function isUniform(row: string[]): boolean {
    return row.every((cell) => cell === row[0]);
}

/** Returns the rows up to the one that ends the game, or null if none does. */
function findFinishedGrid(body: string): string[][] | null {
    const rows = findRows(body, PALETTE, COLUMN_COUNT);
    let groupCount = 0;
    for (const [index, row] of rows.entries()) {
        groupCount += isUniform(row) ? 1 : 0;
        const mistakeCount = index + 1 - groupCount;
        if (groupCount === GROUP_COUNT || mistakeCount === MAX_MISTAKE_COUNT) {
            return rows.slice(0, index + 1);
        }
    }
    return null;
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const rows = findFinishedGrid(body);
    if (rows === null) {
        return refuseIncomplete(NAME, 'rows of its grid', puzzleDay);
    }
    const groupColors = rows.filter(isUniform).map((row) => row[0]);
    if (new Set(groupColors).size < groupColors.length) {
        return refuseInvalidValue(NAME, 'Each color is solved only once.');
    }
    return {
        puzzleDay,
        value: rows.length - groupColors.length,
        solved: groupColors.length === GROUP_COUNT,
        rawText: `Connections\nPuzzle #${puzzleDay}\n${formatRows(rows)}`,
        details: createGridDetails(rows, PALETTE),
    };
}

export const connections = defineGame({
    id: 'connections',
    name: NAME,
    playUrl: 'https://www.nytimes.com/games/connections',
    color: '#7A4FD1',
    glyph: 'vector-link',
    scoreKind: 'lowerBetter',
    dayZeroDate: '2023-06-11',
    resetTimezone: 'local',
    unit: createPenaltyUnit('mistake', 'mistakes'),
    distributionBuckets: ['0', '1', '2', '3', 'X'].map((label, index) => ({
        label,
        maximumValue: index,
    })),
    headerPattern: createPattern(
        String.raw`${WORD_START}Connections${EMPHASIS}\s?${EMPHASIS}(?:Puzzle\s?)?# ?(${NUMBER})`
    ),
    otherModes: [
        {
            name: 'Connections: Sports Edition',
            pattern: createPattern(
                String.raw`Connections ?(?::|${DASH})?\s?Sports\sEdition`
            ),
        },
        {
            name: 'Connections 3x3',
            pattern: createPattern(String.raw`Connections\s3[x×]3`),
        },
    ],
    parseResult,
});
