export type CellColor = 'empty' | 'green' | 'yellow' | 'blue' | 'purple';

export interface ScoreRound {
    /** The round's points or its tile emoji. */
    label: string;
    /** From 0 (worst) to 1 (best). */
    fraction: number;
}

export type ScoreDetails =
    | { kind: 'grid'; rows: CellColor[][] }
    | { kind: 'rounds'; rounds: ScoreRound[] }
    | { kind: 'time' }
    | { kind: 'none' };

export type RefusalReason =
    | 'otherMode'
    | 'incomplete'
    | 'invalidValue'
    | 'futureDay'
    | 'tooLong';

export interface GameResult {
    /** Null when the result prints neither a number nor a date. */
    puzzleDay: number | null;
    value: number;
    solved: boolean;
    /**
     * Built from the recognized parts, never sliced from the input, so that no
     * comment can be in it. Parsing it gives this result again.
     */
    rawText: string;
    details: ScoreDetails;
}

export interface ParseFailure {
    reason: RefusalReason;
    message: string;
    /** The day of an incomplete result, when its header names one. */
    puzzleDay?: number | null;
}

export type ParseOutcome = GameResult | ParseFailure;

/** One result's part of the normalized text. */
export interface Segment {
    /** The match of the game's `headerPattern`. */
    header: RegExpMatchArray;
    /** The text between this header and the next header of any game. */
    body: string;
    /** The latest date that has begun in any time zone, in days from 1970-01-01. */
    latestEpochDay: number;
}
