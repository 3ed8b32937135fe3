export const MILLISECONDS_PER_DAY = 86_400_000;

/** UTC+14 is the first zone in which a date begins. */
const EARLIEST_ZONE_OFFSET_MILLISECONDS = 14 * 3_600_000;

/** Returns the number of days from 1970-01-01 to `date` (YYYY-MM-DD). */
export function toEpochDay(date: string): number {
    return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function toIsoDate(epochDay: number): string {
    return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns null for a date that does not exist. `month` is 1 to 12. */
export function createEpochDay(
    year: number,
    month: number,
    day: number
): number | null {
    const date = new Date(Date.UTC(year, month - 1, day));
    const isValid =
        date.getUTCFullYear() === year &&
        date.getUTCMonth() === month - 1 &&
        date.getUTCDate() === day;
    return isValid ? date.getTime() / MILLISECONDS_PER_DAY : null;
}

export function getDateParts(epochDay: number): {
    year: number;
    month: number;
    day: number;
} {
    const date = new Date(epochDay * MILLISECONDS_PER_DAY);
    return {
        year: date.getUTCFullYear(),
        month: date.getUTCMonth() + 1,
        day: date.getUTCDate(),
    };
}

export function getDaysSinceMonday(epochDay: number): number {
    return (new Date(epochDay * MILLISECONDS_PER_DAY).getUTCDay() + 6) % 7;
}

/** Returns the latest date that has begun in any time zone at `instant`. */
export function getLatestEpochDay(instant: Date): number {
    return Math.floor(
        (instant.getTime() + EARLIEST_ZONE_OFFSET_MILLISECONDS) /
            MILLISECONDS_PER_DAY
    );
}
