import type { ParseFailure, ParseOutcome, Segment } from '../parser/types';

export type ScoreKind = 'lowerBetter' | 'higherBetter';

export interface ScoreUnit {
    /** What a value measures, in lower case: "guesses", "points", "time". */
    name: string;
    formatScore: (value: number, solved: boolean) => string;
    /** Follows a player's name, where "scored <score>" does not fit. */
    formatOutcome?: (value: number) => string;
    formatAverage: (average: number) => string;
    /** Formats a score for a screen reader. */
    describeScore: (value: number, solved: boolean) => string;
}

/** A value belongs to the first bucket whose `maximumValue` is not below it. */
export interface DistributionBucket {
    label: string;
    maximumValue: number;
}

export interface OtherMode {
    /** Completes the sentence "This is ...". */
    name: string;
    pattern: RegExp;
}

export interface GameDefinition<Id extends string, Glyph extends string> {
    id: Id;
    name: string;
    playUrl: string;
    color: string;
    /** A Material Community Icons name. */
    glyph: Glyph;
    scoreKind: ScoreKind;
    /** The date of puzzle day 0, as YYYY-MM-DD. */
    dayZeroDate: string;
    /** An IANA zone, or 'local' for the player's own. */
    resetTimezone: string;
    /** Wall-clock hours from the midnight that begins `date` in `resetTimezone` to its puzzle's release. */
    getReleaseOffsetHours: (date: string) => number;
    /** False when results print a date instead of the puzzle day. */
    hasPuzzleNumber: boolean;
    unit: ScoreUnit;
    /** Ascending. The last bucket ends at the game's highest possible value. */
    distributionBuckets: DistributionBucket[];
    /** Matches the start of a daily result in normalized text. */
    headerPattern: RegExp;
    /** Headers and links of the modes that are refused by name. */
    otherModes: OtherMode[];
    parseResult: (segment: Segment) => ParseOutcome;
    /** Explains normalized `text` that is about this game but has none of its headers. */
    findHeaderlessFailure?: (text: string) => ParseFailure | null;
}

type OptionalKey = 'getReleaseOffsetHours' | 'hasPuzzleNumber' | 'otherModes';

/** Applies the defaults: a numbered puzzle, released at midnight, with one mode. */
export function defineGame<Id extends string, Glyph extends string>(
    definition: Omit<GameDefinition<Id, Glyph>, OptionalKey> &
        Partial<Pick<GameDefinition<Id, Glyph>, OptionalKey>>
): GameDefinition<Id, Glyph> {
    return {
        getReleaseOffsetHours: () => 0,
        hasPuzzleNumber: true,
        otherModes: [],
        ...definition,
    };
}
