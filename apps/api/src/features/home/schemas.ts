import { z } from 'zod';

import { gameIdSchema, responseIdSchema, timestampSchema } from '@/validation';

const boardSummarySchema = z
    .object({
        id: responseIdSchema,
        gameId: gameIdSchema,
        name: z.string(),
        muted: z.boolean(),
        isUnread: z.boolean(),
        lastActivityAt: timestampSchema,
        lastActivityPreview: z.string(),
    })
    .meta({ id: 'BoardSummary' });

const gameStatusSchema = z
    .object({
        gameId: gameIdSchema,
        puzzleDay: z.number(),
        nextRolloverAt: timestampSchema,
        hasPlayed: z.boolean(),
        friendsPlayedCount: z
            .number()
            .meta({ description: 'Counted only while hasPlayed is false.' }),
    })
    .meta({ id: 'GameStatus' });

export const homeSchema = z
    .object({
        boards: z.array(boardSummarySchema),
        games: z
            .array(gameStatusSchema)
            .meta({ description: 'Today’s puzzle of every supported game.' }),
    })
    .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
