import {
    getDateParts,
    getDaysSinceMonday,
    MILLISECONDS_PER_DAY,
    toEpochDay,
    toIsoDate,
} from './calendar';
import { type GameId, getGame } from './games';

function getEpochDay(gameId: GameId, puzzleDay: number): number {
    return toEpochDay(getGame(gameId).dayZeroDate) + puzzleDay;
}

/** Returns the date of `puzzleDay` as YYYY-MM-DD. */
export function getPuzzleDate(gameId: GameId, puzzleDay: number): string {
    return toIsoDate(getEpochDay(gameId, puzzleDay));
}

/** Returns the puzzle day of `date` (YYYY-MM-DD). */
export function getPuzzleDay(gameId: GameId, date: string): number {
    return toEpochDay(date) - toEpochDay(getGame(gameId).dayZeroDate);
}

/** Returns the Monday of the week that contains `puzzleDay`. */
export function getWeekStartDay(gameId: GameId, puzzleDay: number): number {
    return puzzleDay - getDaysSinceMonday(getEpochDay(gameId, puzzleDay));
}

/** Returns the calendar month that contains `puzzleDay`, both ends included. */
export function getMonthRange(
    gameId: GameId,
    puzzleDay: number
): { firstDay: number; lastDay: number } {
    const epochDay = getEpochDay(gameId, puzzleDay);
    const { year, month, day } = getDateParts(epochDay);
    const nextMonthEpochDay = Date.UTC(year, month, 1) / MILLISECONDS_PER_DAY;
    return {
        firstDay: puzzleDay - day + 1,
        lastDay: puzzleDay + nextMonthEpochDay - epochDay - 1,
    };
}
