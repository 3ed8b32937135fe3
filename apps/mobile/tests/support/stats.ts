import { type GameId, getGame } from '@daymedal/domain';

import type { MemberStats } from '@/api/types';
import { TODAY } from '@/tests/support/fixtures';

export function createDistribution(gameId: GameId, counts: number[]) {
    return getGame(gameId).distributionBuckets.map(({ label }, index) => ({
        label,
        count: counts[index] ?? 0,
    }));
}

export function createMemberStats(
    overrides: Partial<MemberStats> = {}
): MemberStats {
    return {
        currentPuzzleDay: TODAY,
        playedCount: 12,
        winCount: 5,
        medalCounts: { gold: 5, silver: 4, bronze: 1 },
        bestStreak: 3,
        average: 3.4545,
        distribution: createDistribution('wordle', [0, 1, 4, 6, 0, 0, 1]),
        recentScores: [
            { puzzleDay: TODAY - 29, value: 4, solved: true, medal: 'silver' },
            { puzzleDay: TODAY - 1, value: 7, solved: false, medal: null },
            { puzzleDay: TODAY, value: 2, solved: true, medal: 'gold' },
        ],
        headToHead: { memberWinCount: 5, viewerWinCount: 3, tieCount: 1 },
        ...overrides,
    };
}
