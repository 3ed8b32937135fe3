/** Rounds `value` to an integer and groups its digits: "2,031". */
export function formatNumber(value: number): string {
    return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** Formats a count with its noun: "1 mistake", "2 mistakes". */
export function formatCount(
    count: number,
    singular: string,
    plural: string
): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function splitDuration(totalSeconds: number): {
    hours: number;
    minutes: number;
    seconds: number;
} {
    const roundedSeconds = Math.round(totalSeconds);
    return {
        hours: Math.floor(roundedSeconds / 3600),
        minutes: Math.floor(roundedSeconds / 60) % 60,
        seconds: roundedSeconds % 60,
    };
}

/** Formats `totalSeconds` as "0:47" or "1:04:07". */
export function formatDuration(totalSeconds: number): string {
    const { hours, minutes, seconds } = splitDuration(totalSeconds);
    return hours > 0
        ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
        : `${minutes}:${padTwoDigits(seconds)}`;
}

/** Formats `totalSeconds` for a screen reader: "1 minute 23 seconds". */
export function describeDuration(totalSeconds: number): string {
    const { hours, minutes, seconds } = splitDuration(totalSeconds);
    return [
        hours > 0 && formatCount(hours, 'hour', 'hours'),
        minutes > 0 && formatCount(minutes, 'minute', 'minutes'),
        seconds > 0 && formatCount(seconds, 'second', 'seconds'),
    ]
        .filter(Boolean)
        .join(' ');
}
