import { formatNumber } from '../numberFormat';
import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import { createGridDetails, type Palette } from '../parser/grid';
import {
    createPattern,
    DASH,
    EMPHASIS,
    findMatch,
    formatKeycap,
    NUMBER,
    parseNumber,
    parsePoints,
    SIGNED_NUMBER,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, ScoreDetails, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { createPointsUnit } from './units';

const NAME = 'TimeGuessr';
const MAX_POINTS = 50_000;
const MAX_ROUND_POINTS = 10_000;
const ROUND_COUNT = 5;

const PALETTE: Palette = {
    '🟩': 'green',
    '🟨': 'yellow',
    '⬛': 'empty',
    '⬜': 'empty',
};

const TITLE = String.raw`${WORD_START}TimeGuessr${EMPHASIS}\s?`;

/** After a space, a hyphen or minus that touches the total is its sign. */
const SEPARATOR = String.raw`(?:\s?${DASH}{1,2}\s|\s?[—–]|-|\s)`;
const TOTAL_PATTERN = createPattern(
    String.raw`^${EMPHASIS}${SEPARATOR}(${SIGNED_NUMBER}) ?/ ?(${NUMBER})`
);

const FIELD_SEPARATOR = String.raw`\s?(?:[·•|]|${DASH})?\s?`;
const DISTANCE = String.raw`\d[\d,.'’٬٫ ]{0,10}(?:km|mi|m|ft)(?![a-z])`;
const POINTS_ROW_PATTERN = createPattern(
    String.raw`[①-⑤]\s?🏆 ?(${NUMBER})(?:${FIELD_SEPARATOR}📅 ?(\d{1,3}) ?y${FIELD_SEPARATOR}[🌍🌎🌏] ?(${DISTANCE}))?`
);
const SQUARES_ROW_PATTERN = createPattern(
    String.raw`[🌍🌎🌏] ?([🟩🟨⬛⬜]{3})\s?📅 ?([🟩🟨⬛⬜]{3})`
);

interface RoundRows {
    text: string;
    details: ScoreDetails;
}

function findPointsRows(body: string): RoundRows | null {
    const rows = Array.from(body.matchAll(POINTS_ROW_PATTERN))
        .slice(0, ROUND_COUNT)
        .map(([, pointsText = '', years, distance]) => ({
            points: parseNumber(pointsText),
            years,
            distance,
        }));
    if (
        rows.length < ROUND_COUNT ||
        rows.some((row) => row.points > MAX_ROUND_POINTS)
    ) {
        return null;
    }
    const lines = rows.map(({ points, years, distance }, index) => {
        const line = `${formatKeycap(index + 1)} 🏆${formatNumber(points)}`;
        return distance ? `${line} · 📅 ${years}y · 🌍 ${distance}` : line;
    });
    const rounds = rows.map(({ points }) => ({
        label: formatNumber(points),
        fraction: points / MAX_ROUND_POINTS,
    }));
    return {
        text: `\n\n${lines.join('\n')}`,
        details: { kind: 'rounds', rounds },
    };
}

/** This layout prints no points per round, so its details are a grid. */
function findSquaresRows(body: string): RoundRows | null {
    const rows = Array.from(body.matchAll(SQUARES_ROW_PATTERN)).slice(
        0,
        ROUND_COUNT
    );
    if (rows.length < ROUND_COUNT) {
        return null;
    }
    const lines = rows.map(([, location, year]) => `🌎${location} 📅${year}`);
    const cells = rows.map(([, location, year]) =>
        Array.from(`${location}${year}`)
    );
    return {
        text: `\n${lines.join('\n')}`,
        details: createGridDetails(cells, PALETTE),
    };
}

function parseResult({ header, body }: Segment): ParseOutcome {
    const [, numberText = ''] = header;
    const puzzleDay = parseNumber(numberText);
    const [, totalText, maximumText = ''] =
        findMatch(body, TOTAL_PATTERN) ?? [];
    if (totalText === undefined) {
        return refuseIncomplete(NAME, 'its total', puzzleDay);
    }
    const value = parsePoints(totalText, MAX_POINTS);
    if (value === null || parseNumber(maximumText) !== MAX_POINTS) {
        return refuseInvalidValue(NAME, 'A total is between 0 and 50,000.');
    }

    const rows = findPointsRows(body) ?? findSquaresRows(body);
    return {
        puzzleDay,
        value,
        solved: true,
        rawText: `TimeGuessr #${puzzleDay} — ${formatNumber(value)}/50,000${rows?.text ?? ''}`,
        details: rows?.details ?? { kind: 'none' },
    };
}

export const timeguessr = defineGame({
    id: 'timeguessr',
    name: NAME,
    playUrl: 'https://timeguessr.com/play?mode=daily',
    color: '#9A6700',
    glyph: 'camera-timer',
    scoreKind: 'higherBetter',
    dayZeroDate: '2023-05-31',
    resetTimezone: 'UTC',
    getReleaseOffsetHours: () => 7,
    unit: createPointsUnit(MAX_POINTS),
    distributionBuckets: [
        { label: '<25k', maximumValue: 24_999 },
        { label: '25k+', maximumValue: 29_999 },
        { label: '30k+', maximumValue: 34_999 },
        { label: '35k+', maximumValue: 39_999 },
        { label: '40k+', maximumValue: 44_999 },
        { label: '45k+', maximumValue: MAX_POINTS },
    ],
    // In "#12 864/50,000" the digits before the slash are the total.
    headerPattern: createPattern(`${TITLE}# ?(${NUMBER})(?!/)`),
    otherModes: [
        {
            name: 'a TimeGuessr game with no puzzle number',
            pattern: createPattern(
                String.raw`${TITLE}(?:${DASH}\s?)?${NUMBER} ?/`
            ),
        },
    ],
    parseResult,
});
