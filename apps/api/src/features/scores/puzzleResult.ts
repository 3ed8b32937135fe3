import {
    type GameId,
    getGame,
    LATE_DAY_COUNT,
    type ParsedScore,
    parseShareText,
} from '@daymedal/domain';

import { ApiError } from '@/errors';
import { getCurrentPuzzle } from '@/timeZones';

/** The highest value of PostgreSQL's `integer`. */
const UNSOLVED_SORT_KEY = 2 ** 31 - 1;

/** No game had a share text before this; an earlier time is a reset clock. */
const EARLIEST_SHARE_TIME = new Date('2021-01-01T00:00:00Z');

export interface PuzzleResult {
    gameId: GameId;
    puzzleDay: number;
    value: number;
    solved: boolean;
    sortKey: number;
    rawText: string;
    isLate: boolean;
}

/** Returns `now` in place of a `sharedAt` that cannot be true. */
export function resolveShareTime(sharedAt: Date, now: Date): Date {
    return sharedAt < EARLIEST_SHARE_TIME || sharedAt > now ? now : sharedAt;
}

function getSortKey({ gameId, value, solved }: ParsedScore): number {
    if (!solved) {
        return UNSOLVED_SORT_KEY;
    }
    return getGame(gameId).scoreKind === 'lowerBetter' ? value : -value;
}

/** Parses `text`, which must hold exactly one result, and dates it. */
export function parsePuzzleResult(
    text: string,
    sharedAt: Date,
    timeZone: string
): PuzzleResult {
    const { scores, refusals } = parseShareText(text, sharedAt);
    const [score] = scores;
    if (!score) {
        throw new ApiError('scoreNotRecognized', refusals[0]?.message);
    }
    if (scores.length > 1) {
        throw new ApiError('severalScores');
    }
    const shareDay = getCurrentPuzzle(
        score.gameId,
        timeZone,
        sharedAt
    ).puzzleDay;
    const puzzleDay = score.puzzleDay ?? shareDay;
    return {
        gameId: score.gameId,
        puzzleDay,
        value: score.value,
        solved: score.solved,
        sortKey: getSortKey(score),
        rawText: score.rawText,
        isLate: shareDay - puzzleDay >= LATE_DAY_COUNT,
    };
}
