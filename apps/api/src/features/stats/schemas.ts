import { z } from 'zod';

import { medalSchema } from '@/features/standings/schemas';

const recentScoreSchema = z.object({
    puzzleDay: z.number(),
    value: z.number(),
    solved: z.boolean(),
    medal: medalSchema,
});

export const memberStatsSchema = z
    .object({
        currentPuzzleDay: z.number(),
        playedCount: z.number(),
        winCount: z.number(),
        medalCounts: z.object({
            gold: z.number(),
            silver: z.number(),
            bronze: z.number(),
        }),
        bestStreak: z.number(),
        average: z
            .number()
            .nullable()
            .meta({ description: 'Of solved results.' }),
        distribution: z.array(
            z.object({ label: z.string(), count: z.number() })
        ),
        recentScores: z
            .array(recentScoreSchema)
            .meta({ description: 'The played days among the last 30.' }),
        headToHead: z
            .object({
                memberWinCount: z.number(),
                viewerWinCount: z.number(),
                tieCount: z.number(),
            })
            .nullable()
            .meta({ description: 'Null on the viewer’s own card.' }),
    })
    .meta({ id: 'MemberStats' });

export type MemberStats = z.infer<typeof memberStatsSchema>;
