import { z } from 'zod';

import { boardSchema } from '@/features/boards/schemas';
import { reactionSchema } from '@/features/reactions/schemas';
import { memberSchema } from '@/features/users/schemas';
import {
    createQueryIntegerSchema,
    puzzleDaySchema,
    responseIdSchema,
    timestampSchema,
} from '@/validation';

export const puzzleDayQuerySchema = z.object({
    puzzleDay: createQueryIntegerSchema(puzzleDaySchema).optional(),
});

export const medalSchema = z.enum(['gold', 'silver', 'bronze']).nullable();

const rankingEntrySchema = z
    .object({
        scoreId: responseIdSchema,
        userId: responseIdSchema,
        rank: z.number(),
        medal: medalSchema,
        value: z.number(),
        solved: z.boolean(),
        streak: z.number(),
        rawText: z.string(),
        postedAt: timestampSchema,
        isLate: z.boolean(),
    })
    .meta({ id: 'RankingEntry' });

const winCountSchema = z
    .object({
        userId: responseIdSchema,
        rank: z.number(),
        winCount: z.number(),
    })
    .meta({ id: 'WinCount' });

export const leaderboardSchema = z
    .object({
        ...boardSchema.shape,
        muted: z.boolean(),
        members: z.array(memberSchema),
        puzzleDay: z.number(),
        currentPuzzleDay: z.number(),
        nextRolloverAt: timestampSchema,
        firstPuzzleDay: z.number(),
        lastPuzzleDay: z.number(),
        hasPlayedToday: z.boolean(),
        ranking: z.array(rankingEntrySchema),
        reactions: z.array(reactionSchema),
        pendingStreaks: z
            .array(z.object({ userId: responseIdSchema, streak: z.number() }))
            .meta({
                description:
                    'Yesterday’s streaks of members who have not played today.',
            }),
        weeklyPodium: z.array(winCountSchema),
        weekWinners: z
            .array(
                z.object({
                    puzzleDay: z.number(),
                    userIds: z.array(responseIdSchema),
                })
            )
            .meta({ description: 'Seven entries, Monday to Sunday.' }),
        unreadMessageCount: z.number().meta({ description: 'At most 100.' }),
        activitySequence: z.number(),
    })
    .meta({ id: 'Leaderboard' });

export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const winTablesSchema = z
    .object({
        puzzleDay: z.number(),
        week: z.array(winCountSchema),
        month: z.array(winCountSchema),
        allTime: z.array(winCountSchema),
    })
    .meta({ id: 'WinTables' });

export type WinTables = z.infer<typeof winTablesSchema>;

export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export type WinCount = z.infer<typeof winCountSchema>;
