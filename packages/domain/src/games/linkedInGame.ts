import { formatDuration } from '../numberFormat';
import { refuseIncomplete, refuseInvalidValue } from '../parser/failures';
import {
    createPattern,
    DASH,
    DURATION,
    DURATION_RULE,
    EMPHASIS,
    findMatch,
    NUMBER,
    parseDuration,
    parseNumber,
    WORD_START,
} from '../parser/patterns';
import type { ParseOutcome, Segment } from '../parser/types';
import { defineGame, type GameDefinition, type OtherMode } from './defineGame';
import { SECONDS_BUCKETS, SECONDS_UNIT } from './units';

interface LinkedInGameOptions<Id extends string, Glyph extends string> {
    id: Id;
    name: string;
    color: string;
    glyph: Glyph;
    dayZeroDate: string;
    /** The emoji that follows the time. */
    emoji: string;
    otherModes?: OtherMode[];
}

const LEADING_TIME_PATTERN = createPattern(
    String.raw`^${EMPHASIS}\s?(?:\|\s?|${DASH}\s)?(${DURATION})`
);

/** Defines a timed game whose result reads "Queens #985 | 0:48 👑". */
export function defineLinkedInGame<Id extends string, Glyph extends string>({
    emoji,
    ...options
}: LinkedInGameOptions<Id, Glyph>): GameDefinition<Id, Glyph> {
    const { id, name } = options;
    // Further from the header, only the emoji tells the time from one in a comment.
    const markedTimePattern = createPattern(`(${DURATION}) ?${emoji}`);

    function parseResult({ header, body }: Segment): ParseOutcome {
        const [, numberText = ''] = header;
        const puzzleDay = parseNumber(numberText);
        const [, timeText] =
            findMatch(body, LEADING_TIME_PATTERN) ??
            findMatch(body, markedTimePattern) ??
            [];
        if (timeText === undefined) {
            return refuseIncomplete(name, 'its time', puzzleDay);
        }
        const value = parseDuration(timeText);
        if (value === null) {
            return refuseInvalidValue(name, DURATION_RULE);
        }
        return {
            puzzleDay,
            value,
            solved: true,
            rawText: `${name} #${puzzleDay} | ${formatDuration(value)} ${emoji}`,
            details: { kind: 'time' },
        };
    }

    return defineGame({
        ...options,
        playUrl: `https://www.linkedin.com/games/${id}`,
        scoreKind: 'lowerBetter',
        resetTimezone: 'America/Los_Angeles',
        unit: SECONDS_UNIT,
        distributionBuckets: SECONDS_BUCKETS,
        headerPattern: createPattern(
            String.raw`${WORD_START}${name}${EMPHASIS}\s?# ?(${NUMBER})`
        ),
        parseResult,
    });
}
