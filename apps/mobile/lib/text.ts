/** Formats "1 member" or "5 members". */
export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats "Ada", "Ada and Bo" or "Ada, Bo and 3 others". */
export function formatNames(names: string[], maxNameCount = 3): string {
    const parts =
        names.length > maxNameCount
            ? [
                  ...names.slice(0, maxNameCount - 1),
                  formatCount(names.length - maxNameCount + 1, 'other'),
              ]
            : names;
    return parts.length > 1
        ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`
        : parts.join('');
}

export function formatOrdinal(rank: number): string {
    const isTeen = Math.floor(rank / 10) % 10 === 1;
    const suffix = isTeen
        ? 'th'
        : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
    return `${rank}${suffix}`;
}
