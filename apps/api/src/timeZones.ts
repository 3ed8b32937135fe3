import {
    type GameId,
    getGame,
    getPuzzleDate,
    getPuzzleDay,
} from '@daymedal/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface CurrentPuzzle {
    puzzleDay: number;
    releasedAt: Date;
    nextRolloverAt: Date;
}

/**
 * The last result per game and zone. A dayjs zone conversion takes longer than
 * a whole request, and its result holds until the next rollover.
 */
const currentPuzzles = new Map<string, CurrentPuzzle>();

export function isTimeZone(name: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
    } catch {
        return false;
    }
}

function getReleaseTime(gameId: GameId, puzzleDay: number, zone: string): Date {
    const date = getPuzzleDate(gameId, puzzleDay);
    const wallClockTime = dayjs
        .utc(date)
        .add(getGame(gameId).getReleaseOffsetHours(date), 'hour')
        .format('YYYY-MM-DD HH:mm');
    return dayjs.tz(wallClockTime, zone).toDate();
}

function findCurrentPuzzle(
    gameId: GameId,
    zone: string,
    time: Date
): CurrentPuzzle {
    // No zone and release offset together are two days ahead of the UTC date.
    let puzzleDay =
        getPuzzleDay(gameId, dayjs.utc(time).format('YYYY-MM-DD')) + 2;
    while (getReleaseTime(gameId, puzzleDay, zone) > time) {
        puzzleDay -= 1;
    }
    return {
        puzzleDay,
        releasedAt: getReleaseTime(gameId, puzzleDay, zone),
        nextRolloverAt: getReleaseTime(gameId, puzzleDay + 1, zone),
    };
}

/** Returns the latest puzzle released at `time` for a user in `timeZone`. */
export function getCurrentPuzzle(
    gameId: GameId,
    timeZone: string,
    time: Date
): CurrentPuzzle {
    const { resetTimezone } = getGame(gameId);
    const zone = resetTimezone === 'local' ? timeZone : resetTimezone;
    const key = `${gameId} ${zone.toLowerCase()}`;
    const known = currentPuzzles.get(key);
    if (known && known.releasedAt <= time && time < known.nextRolloverAt) {
        return known;
    }
    const puzzle = findCurrentPuzzle(gameId, zone, time);
    currentPuzzles.set(key, puzzle);
    return puzzle;
}
