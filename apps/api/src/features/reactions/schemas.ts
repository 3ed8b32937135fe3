import {
    type Reaction,
    REACTION_EMOJIS,
    REACTION_TARGET_TYPES,
    type ReactionInput,
} from '@daymedal/domain';
import { z } from 'zod';

import { idSchema, responseIdSchema } from '@/validation';

export const reactionInputSchema = z.object({
    boardId: idSchema,
    targetType: z.enum(REACTION_TARGET_TYPES),
    targetId: idSchema,
    emoji: z.enum(REACTION_EMOJIS),
}) satisfies z.ZodType<ReactionInput>;

export const reactionSchema = reactionInputSchema
    .extend({
        id: responseIdSchema,
        userId: responseIdSchema,
        sequence: z.number(),
    })
    .meta({ id: 'Reaction' }) satisfies z.ZodType<Reaction>;

export const reactionParamsSchema = z.object({ id: idSchema });
