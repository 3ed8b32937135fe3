import { z } from 'zod';

import { gameIdSchema, responseIdSchema } from '@/validation';

/** Any form that `parseInviteCode` reads; anything else is "Code not found". */
export const inviteCodeSchema = z.object({ code: z.string() });

export const invitePreviewSchema = z
    .object({
        name: z.string(),
        gameId: gameIdSchema,
        memberCount: z.number(),
        joinedBoardId: responseIdSchema.optional().meta({
            description:
                'Present when the call carries the session of a member.',
        }),
    })
    .meta({ id: 'InvitePreview' });

export type InvitePreview = z.infer<typeof invitePreviewSchema>;
