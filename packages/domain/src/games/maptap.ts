import { createEpochDay, getDateParts, toEpochDay } from '../calendar';
import {
    refuseIncomplete,
    refuseInvalidDate,
    refuseInvalidValue,
    refuseOtherMode,
} from '../parser/failures';
import {
    createPattern,
    EMOJI,
    EMPHASIS,
    findMatch,
    FLAG_EMOJI,
    parsePoints,
    SHORTCODE,
    SIGNED_NUMBER,
    DASH,
    WORD_START,
} from '../parser/patterns';
import type { ParseFailure, ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { createPointsUnit } from './units';

const NAME = 'MapTap';
const DAY_ZERO_DATE = '2024-06-21';
const MAX_POINTS = 1000;
const MAX_ROUND_POINTS = 100;

/** The longest gap between two February 29ths. */
const MAX_YEARS_BACK = 8;

const MONTH_NAMES = [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
];
const MONTH = `(?:${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')}|Sept)(?![a-z])`;
const DAY = String.raw`\d{1,2}(?!\d)(?:st|nd|rd|th)?`;

/** The end of the name, the address, or the link that wraps either. */
const SITE = String.raw`${WORD_START}maptap(?:\.gg/?)?[>\])*_]{0,3}`;

const MARK = `(?:${EMOJI}|${SHORTCODE})`;
const ROUND = String.raw`(?:${MARK}?${DASH}?\d{1,3}(?!\d)${MARK}{1,3}|${MARK}${DASH}?\d{1,3}(?!\d))`;
const BARE_ROUND = String.raw`${DASH}?\d{1,3}(?!\d)`;
const ROUND_ROW_PATTERN = createPattern(
    String.raw`(?<!\S)(?:(?:${ROUND}\s){4}${ROUND}|(?:${BARE_ROUND} ){4}${BARE_ROUND}(?!\S))`
);
const ROUND_PARTS_PATTERN = createPattern(
    String.raw`^(?:(${FLAG_EMOJI}|🌐)|${MARK})?(${DASH}?\d+)(${EMOJI})?`
);
const TOTAL_PATTERN = createPattern(
    String.raw`Final\sscore${EMPHASIS} ?:?${EMPHASIS}\s?${EMPHASIS}(${SIGNED_NUMBER})`
);

/** Returns the latest such date that is not after `latestEpochDay`. */
function findEpochDay(
    month: number,
    day: number,
    latestEpochDay: number
): number | null {
    const latestYear = getDateParts(latestEpochDay).year;
    for (let year = latestYear; year >= latestYear - MAX_YEARS_BACK; year--) {
        const epochDay = createEpochDay(year, month, day);
        if (epochDay !== null && epochDay <= latestEpochDay) {
            return epochDay;
        }
    }
    return null;
}

/** Returns all five rounds, or none if one is missing or out of range. */
function findRounds(text: string): { points: number; text: string }[] {
    const roundTexts =
        findMatch(text, ROUND_ROW_PATTERN)?.[0].split(/\s/) ?? [];
    const rounds = roundTexts.flatMap((roundText) => {
        const [, flag = '', pointsText = '', emoji = ''] =
            findMatch(roundText, ROUND_PARTS_PATTERN) ?? [];
        const points = parsePoints(pointsText, MAX_ROUND_POINTS);
        return points === null
            ? []
            : [{ points, text: `${flag}${points}${emoji}` }];
    });
    if (rounds.length < roundTexts.length) {
        return [];
    }
    // ROUND_ROW_PATTERN accepts bare numbers only when all five are bare.
    const hasBareRound = rounds.some(
        (round) => round.text === String(round.points)
    );
    return hasBareRound
        ? rounds.map(({ points }) => ({ points, text: String(points) }))
        : rounds;
}

function parseResult({ header, body, latestEpochDay }: Segment): ParseOutcome {
    const [, dateText = ''] = header;
    const monthIndex = MONTH_NAMES.findIndex((name) =>
        dateText.toLowerCase().includes(name.slice(0, 3).toLowerCase())
    );
    const day = Number(dateText.replace(/\D/g, ''));
    const epochDay = findEpochDay(monthIndex + 1, day, latestEpochDay);
    if (epochDay === null) {
        return refuseInvalidDate(NAME);
    }

    const puzzleDay = epochDay - toEpochDay(DAY_ZERO_DATE);
    const total = findMatch(body, TOTAL_PATTERN);
    const roundsText = body.slice(0, total?.index);
    // After a second row of rounds, the total is that of a headerless player map.
    const roundRowCount = roundsText.match(ROUND_ROW_PATTERN)?.length ?? 0;
    if (total?.[1] === undefined || roundRowCount > 1) {
        return refuseIncomplete(NAME, 'its final score', puzzleDay);
    }
    const value = parsePoints(total[1], MAX_POINTS);
    if (value === null) {
        return refuseInvalidValue(
            NAME,
            'A final score is between 0 and 1,000.'
        );
    }

    const rounds = findRounds(roundsText);
    const lines = [
        `www.maptap.gg ${MONTH_NAMES[monthIndex]} ${day}`,
        rounds.map((round) => round.text).join(' '),
        `Final score: ${value}`,
    ];
    const scoreRounds = rounds.map(({ points }) => ({
        label: String(points),
        fraction: points / MAX_ROUND_POINTS,
    }));
    return {
        puzzleDay,
        value,
        solved: true,
        rawText: lines.filter(Boolean).join('\n'),
        details:
            rounds.length > 0
                ? { kind: 'rounds', rounds: scoreRounds }
                : { kind: 'none' },
    };
}

function findHeaderlessFailure(text: string): ParseFailure | null {
    const isResult =
        findMatch(text, TOTAL_PATTERN) &&
        (/maptap/i.test(text) || findRounds(text).length > 0);
    return isResult
        ? refuseOtherMode(
              NAME,
              'a MapTap result with no date, such as a player map or a “best of” set'
          )
        : null;
}

export const maptap = defineGame({
    id: 'maptap',
    name: NAME,
    playUrl: 'https://maptap.gg/',
    color: '#C8482B',
    glyph: 'map-marker',
    scoreKind: 'higherBetter',
    dayZeroDate: DAY_ZERO_DATE,
    resetTimezone: 'local',
    hasPuzzleNumber: false,
    unit: createPointsUnit(MAX_POINTS),
    distributionBuckets: [
        { label: '<500', maximumValue: 499 },
        { label: '500+', maximumValue: 599 },
        { label: '600+', maximumValue: 699 },
        { label: '700+', maximumValue: 799 },
        { label: '800+', maximumValue: 899 },
        { label: '900+', maximumValue: MAX_POINTS },
    ],
    headerPattern: createPattern(
        String.raw`${SITE}\s(${MONTH}\.?\s${DAY}|${DAY}\s${MONTH})`
    ),
    otherModes: [
        {
            name: 'a MapTap Challenge Round',
            pattern: createPattern(
                String.raw`MapTap\sChallenge\sRound|maptap\.gg/challenge`
            ),
        },
        {
            name: 'MapTap Frontier',
            pattern: createPattern(
                String.raw`MapTap\sFrontier|maptap\.gg/frontier`
            ),
        },
        {
            name: 'a MapTap player map',
            pattern: createPattern(String.raw`maptap\.gg/m/`),
        },
    ],
    parseResult,
    findHeaderlessFailure,
});
