import { getGame } from '@daymedal/domain';

import type { GameStatus, Home } from '@/api/types';
import { getUnplayedGames, type QueuedScore } from '@/lib/unplayedGames';

/** iOS keeps at most 64 scheduled notifications for an app. */
const SCHEDULED_DAY_COUNT = 60;
const MAX_NAMED_GAME_COUNT = 3;

/** A wall-clock time in the phone's current time zone. */
export interface TimeOfDay {
    hour: number;
    minute: number;
}

export interface Reminder {
    date: Date;
    title: string;
    body: string;
}

/**
 * Returns `time` on the local date `dayOffset` days after `now`. Adding
 * multiples of 24 hours would be an hour off after a daylight saving change.
 */
export function getDateAtTime(time: TimeOfDay, now: Date, dayOffset = 0): Date {
    return new Date(
        now.getFullYear(),
        now.getMonth(),
        now.getDate() + dayOffset,
        time.hour,
        time.minute
    );
}

function formatGameNames(games: GameStatus[]): string {
    const names = games.map(({ gameId }) => getGame(gameId).name);
    const namedCount = Math.min(names.length, MAX_NAMED_GAME_COUNT) - 1;
    const remainingNames = names.slice(namedCount);
    const lastItem =
        remainingNames.length > 1
            ? `${remainingNames.length} more`
            : remainingNames.join('');
    return namedCount === 0
        ? lastItem
        : `${names.slice(0, namedCount).join(', ')} and ${lastItem}`;
}

/**
 * Returns one reminder for each coming day on which a game will be unplayed at
 * `time`, assuming that nothing more is played. A repeating notification could
 * not skip a day.
 */
export function createReminders(
    time: TimeOfDay,
    home: Home,
    queuedScores: QueuedScore[],
    now: Date
): Reminder[] {
    return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
        getDateAtTime(time, now, dayOffset)
    )
        .filter((date) => date > now)
        .flatMap((date) => {
            const games = getUnplayedGames(home, queuedScores, date);
            if (games.length === 0) {
                return [];
            }
            return {
                date,
                title: 'Time to play',
                body: `You haven’t played ${formatGameNames(games)} today.`,
            };
        });
}
