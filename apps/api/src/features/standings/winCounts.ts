import type { WinCount } from '@/features/standings/schemas';

/** Sorts by wins and ranks 1, 1, 3. Ties keep the order of `members`. */
export function rankWinCounts(members: Omit<WinCount, 'rank'>[]): WinCount[] {
    const sorted = members.toSorted((a, b) => b.winCount - a.winCount);
    return sorted.map(({ userId, winCount }) => ({
        userId,
        winCount,
        rank: sorted.findIndex((other) => other.winCount === winCount) + 1,
    }));
}
