import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import {
    createPattern,
    EMPHASIS,
    findMatch,
    NUMBER,
    parseNumber,
    parsePoints,
    SHORTCODE,
    SIGNED_NUMBER,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { createPointsUnit } from './units';

const NAME = 'Krillion';
const MAX_POINTS = 700;
const MAX_TILE_POINTS = 100;
const ARCHIVE_MARK = '⟲';

const POINTS_BY_TILE: Readonly<Record<string, number>> = {
    '⬛': 0,
    '🫧': 10,
    '🤡': 15,
    '🐟': 30,
    '🦑': 60,
    '🏮': 85,
    '🌟': 100,
};

const TILE = `[${Object.keys(POINTS_BY_TILE).join('')}]`;
const TILE_PATTERN = createPattern(TILE);
const TILE_ROW_PATTERN = createPattern(
    `${TILE}{7}|(?:${TILE} ){6}${TILE}(?!${TILE})`
);
const NUMBER_PATTERN = createPattern(SIGNED_NUMBER);

/** A number that follows the header and does not begin a comment. */
const LEADING_TOTAL_PATTERN = createPattern(
    String.raw`^${EMPHASIS}\s?🦐?${EMPHASIS}\s?(${SIGNED_NUMBER})(?=\n| ?(?:$|${TILE}|http|krillion))`
);

function getTilePoints(tile: string): number {
    return POINTS_BY_TILE[tile] ?? 0;
}

/** The sum of `tiles` tells the total from the numbers in a comment. */
function findTotal(
    textBeforeTiles: string,
    tiles: string[]
): string | undefined {
    const tileSum = tiles.reduce((sum, tile) => sum + getTilePoints(tile), 0);
    return (
        findMatch(textBeforeTiles, LEADING_TOTAL_PATTERN)?.[1] ??
        textBeforeTiles
            .match(NUMBER_PATTERN)
            ?.find(
                (numberText) =>
                    tiles.length > 0 && parseNumber(numberText) === tileSum
            )
    );
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, archiveMark, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const tileRow = findMatch(body, TILE_ROW_PATTERN);
    const tiles = tileRow?.[0].match(TILE_PATTERN) ?? [];
    const totalText = findTotal(body.slice(0, tileRow?.index), tiles);
    if (totalText === undefined) {
        return refuseIncomplete(NAME, 'its total', puzzleDay);
    }
    const value = parsePoints(totalText, MAX_POINTS);
    if (value === null) {
        return refuseInvalidValue(NAME, 'A total is between 0 and 700.');
    }

    const title = `Krillion ${archiveMark ? `${ARCHIVE_MARK} ` : ''}#${puzzleDay} 🦐`;
    const rounds = tiles.map((tile) => ({
        label: tile,
        fraction: getTilePoints(tile) / MAX_TILE_POINTS,
    }));
    return {
        puzzleDay,
        value,
        solved: true,
        rawText: `${title}\n${value}\n\n${tiles.join('')}`.trim(),
        details: tileRow ? { kind: 'rounds', rounds } : { kind: 'none' },
    };
}

export const krillion = defineGame({
    id: 'krillion',
    name: NAME,
    playUrl: 'https://krillion.io/',
    color: '#0B7A9E',
    glyph: 'waves',
    scoreKind: 'higherBetter',
    dayZeroDate: '2026-07-15',
    resetTimezone: 'America/New_York',
    unit: createPointsUnit(MAX_POINTS),
    distributionBuckets: [
        { label: '<100', maximumValue: 99 },
        { label: '100+', maximumValue: 199 },
        { label: '200+', maximumValue: 299 },
        { label: '300+', maximumValue: 399 },
        { label: '400+', maximumValue: 499 },
        { label: '500+', maximumValue: MAX_POINTS },
    ],
    headerPattern: createPattern(
        String.raw`${WORD_START}Krillion${EMPHASIS}\s?(${ARCHIVE_MARK}\s?)?# ?(${NUMBER})`
    ),
    otherModes: [
        {
            name: 'Krillion Unlimited (∞)',
            pattern: createPattern(
                String.raw`Krillion\s?(?:[∞♾]|:infinity:)\s?#`
            ),
        },
        {
            name: 'a Krillion pack',
            pattern: createPattern(
                String.raw`Krillion\s(?![∞♾${ARCHIVE_MARK}]|:infinity:)(?:${SHORTCODE}|[^\sa-z#]{1,12})\s?# ?\d`
            ),
        },
    ],
    parseResult,
});
