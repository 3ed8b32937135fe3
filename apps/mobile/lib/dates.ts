import {
    formatNumber,
    type GameId,
    getGame,
    getPuzzleDate,
} from '@daymedal/domain';
import dayjs from 'dayjs';

const timeFormatsByOffset = new Map<number, Intl.DateTimeFormat>();

/**
 * Building a formatter is slow on Hermes, and lists format a time per row. A
 * formatter keeps the time zone it was built in, so each UTC offset has its own.
 */
function getTimeFormat(date: Date): Intl.DateTimeFormat {
    const offset = date.getTimezoneOffset();
    const timeFormat =
        timeFormatsByOffset.get(offset) ??
        new Intl.DateTimeFormat(undefined, {
            hour: 'numeric',
            minute: '2-digit',
        });
    timeFormatsByOffset.set(offset, timeFormat);
    return timeFormat;
}

/** Formats a timestamp on the phone's 12-hour or 24-hour clock. */
export function formatTime(timestamp: string): string {
    const date = new Date(timestamp);
    return getTimeFormat(date).format(date);
}

/** Names `date` relative to `today`: "Today", "Yesterday", "Fri, Jan 8". */
export function formatRelativeDate(
    date: dayjs.ConfigType,
    today: dayjs.ConfigType
): string {
    const day = dayjs(date).startOf('day');
    const dayOffset = day.diff(dayjs(today).startOf('day'), 'day');
    const relativeName = ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1];
    return (
        relativeName ??
        day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY')
    );
}

export function formatPuzzleDay(
    gameId: GameId,
    puzzleDay: number,
    currentPuzzleDay: number
): string {
    return formatRelativeDate(
        getPuzzleDate(gameId, puzzleDay),
        getPuzzleDate(gameId, currentPuzzleDay)
    );
}

/** Returns "No. 2,031", or null for a game that prints no number. */
export function formatPuzzleNumber(
    gameId: GameId,
    puzzleDay: number
): string | null {
    return getGame(gameId).hasPuzzleNumber
        ? `No. ${formatNumber(puzzleDay)}`
        : null;
}

/** Advances a cached puzzle day over the rollovers that have passed since. */
export function getCurrentPuzzleDay(
    cached: { puzzleDay: number; nextRolloverAt: string },
    now: Date
): number {
    const daysSinceRollover = dayjs(now).diff(
        cached.nextRolloverAt,
        'day',
        true
    );
    return daysSinceRollover < 0
        ? cached.puzzleDay
        : cached.puzzleDay + 1 + Math.floor(daysSinceRollover);
}

/** Formats the time today, the weekday within a week, and the date before. */
export function formatActivityTime(timestamp: string, now: Date): string {
    const time = dayjs(timestamp);
    const dayCount = dayjs(now).startOf('day').diff(time.startOf('day'), 'day');
    if (dayCount <= 0) {
        return formatTime(timestamp);
    }
    return time.format(dayCount < 7 ? 'ddd' : 'MMM D');
}
