import { z } from 'zod';

import { medalSchema } from '@/features/standings/schemas';
import {
    gameIdSchema,
    idSchema,
    responseIdSchema,
    timestampSchema,
} from '@/validation';

export const scoreInputSchema = z.object({
    id: idSchema,
    rawText: z.string(),
    sharedAt: z.iso.datetime({ offset: true }),
});

export type ScoreInput = z.infer<typeof scoreInputSchema>;

const placementSchema = z
    .object({
        boardId: responseIdSchema,
        boardName: z.string(),
        rank: z.number(),
        medal: medalSchema,
        playerCount: z.number(),
    })
    .meta({ id: 'Placement' });

export const postedScoreSchema = z
    .object({
        id: responseIdSchema,
        userId: responseIdSchema,
        gameId: gameIdSchema,
        puzzleDay: z.number(),
        value: z.number(),
        solved: z.boolean(),
        rawText: z.string(),
        postedAt: timestampSchema,
        isLate: z.boolean(),
        placements: z.array(placementSchema),
    })
    .meta({ id: 'PostedScore' });

export type PostedScore = z.infer<typeof postedScoreSchema>;

export type Placement = z.infer<typeof placementSchema>;

export type Score = Omit<PostedScore, 'placements'>;
