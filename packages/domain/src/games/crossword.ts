import {
    createEpochDay,
    getDateParts,
    getDaysSinceMonday,
    toEpochDay,
} from '../calendar';
import { formatDuration } from '../numberFormat';
import {
    refuseIncomplete,
    refuseInvalidDate,
    refuseInvalidValue,
} from '../parser/failures';
import {
    createPattern,
    DURATION,
    DURATION_RULE,
    isValidDuration,
    parseDuration,
} from '../parser/patterns';
import type { ParseFailure, ParseOutcome, Segment } from '../parser/types';
import { defineGame } from './defineGame';
import { SECONDS_BUCKETS, SECONDS_UNIT } from './units';

const SENTENCE_NAME = 'Mini';
const DAY_ZERO_DATE = '2014-08-20';
const MONDAY_INDEX = 0;
const SUNDAY_INDEX = 6;

const PUBLISHER = String.raw`(?:New\sYork\sTimes|NYT)`;
const SENTENCE_START = String.raw`I\ssolved\s(?:the|today['’]s)\s(?:[a-z]{3,6}day,?\s)?`;
const DATE = String.raw`\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}`;
const SENTENCE = String.raw`${SENTENCE_START}(?:(${DATE})\s)?${PUBLISHER}\sMini(?:\sCrossword)?(?:\sin\s(${DURATION}))?`;
const LINK_START = String.raw`nytimes\.com/(?:shared/v2|badges/games)/`;
const LINK = String.raw`${LINK_START}mini(?:-xwd)?\.html\?([\w=&;%.-]{1,300})`;

function getReleaseOffsetHours(date: string): number {
    const dayIndex = getDaysSinceMonday(toEpochDay(date));
    return dayIndex === SUNDAY_INDEX || dayIndex === MONDAY_INDEX ? -6 : -2;
}

/** Accepts the link's YYYY-MM-DD and the sentence's M/D/YYYY. */
function parseEpochDay(dateText: string): number | null {
    const isoDateText = dateText.replace(/^(\d+)\/(\d+)\/(\d{4})$/, '$3-$1-$2');
    const [, year, month, day] =
        /^(\d{4})-(\d{1,2})-(\d{1,2})$/.exec(isoDateText) ?? [];
    return createEpochDay(Number(year), Number(month), Number(day));
}

/** The ";" covers "&amp;", and a final "." ends the sentence around the link. */
function findParameter(query: string, name: string): string | undefined {
    return (
        new RegExp(`(?:^|[&;])${name}=([^&]*?)\\.?(?:&|$)`).exec(query)?.[1] ||
        undefined
    );
}

function parseLinkSeconds(text: string): number | null {
    return /^\d+$/.test(text) && isValidDuration(Number(text))
        ? Number(text)
        : null;
}

function formatSentence(epochDay: number | undefined, seconds: number): string {
    const date = epochDay === undefined ? null : getDateParts(epochDay);
    const datePrefix = date ? `${date.month}/${date.day}/${date.year} ` : '';
    return `I solved the ${datePrefix}New York Times Mini Crossword in ${formatDuration(seconds)}!`;
}

function parseResult({ header }: Segment): ParseOutcome {
    const [, sentenceDate, sentenceTime, query] = header;
    const dateText = query ? findParameter(query, 'd') : sentenceDate;
    const timeText = query ? findParameter(query, 't') : sentenceTime;

    const epochDay =
        dateText === undefined ? undefined : parseEpochDay(dateText);
    if (epochDay === null) {
        return refuseInvalidDate(SENTENCE_NAME);
    }
    const puzzleDay =
        epochDay === undefined ? null : epochDay - toEpochDay(DAY_ZERO_DATE);
    if (timeText === undefined) {
        return refuseIncomplete(SENTENCE_NAME, 'its time', puzzleDay);
    }
    const value = query ? parseLinkSeconds(timeText) : parseDuration(timeText);
    if (value === null) {
        return refuseInvalidValue(SENTENCE_NAME, DURATION_RULE);
    }
    return {
        puzzleDay,
        value,
        solved: true,
        rawText: formatSentence(epochDay, value),
        details: { kind: 'time' },
    };
}

function findHeaderlessFailure(text: string): ParseFailure | null {
    return /I\ssolved\sthe\sdaily\smini/i.test(text)
        ? refuseIncomplete(SENTENCE_NAME, 'its time', null)
        : null;
}

function createSizePattern(size: string): RegExp {
    return createPattern(
        String.raw`${SENTENCE_START}(?:${DATE}\s)?${PUBLISHER}\s${size}\sCrossword|${LINK_START}${size}`
    );
}

export const crossword = defineGame({
    id: 'crossword',
    name: 'The Mini',
    playUrl: 'https://www.nytimes.com/crosswords/game/mini',
    color: '#44546F',
    glyph: 'checkerboard',
    scoreKind: 'lowerBetter',
    dayZeroDate: DAY_ZERO_DATE,
    resetTimezone: 'America/New_York',
    getReleaseOffsetHours,
    hasPuzzleNumber: false,
    unit: SECONDS_UNIT,
    distributionBuckets: SECONDS_BUCKETS,
    headerPattern: createPattern(`${SENTENCE}|${LINK}`),
    otherModes: [
        {
            name: 'the full-size Daily Crossword',
            pattern: createSizePattern('Daily'),
        },
        { name: 'the Midi Crossword', pattern: createSizePattern('Midi') },
        {
            name: 'a crossword other than the New York Times Mini',
            pattern: createPattern(
                String.raw`I\s(?:just\s)?solved\s(?=(?:(?!I\ssolved|${PUBLISHER}\s(?:Mini|Midi|Daily)).){0,60}?Crossword\sin\s\d)`
            ),
        },
    ],
    parseResult,
    findHeaderlessFailure,
});
