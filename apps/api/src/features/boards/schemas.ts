import { MAX_BOARD_NAME_LENGTH } from '@daymedal/domain';
import { z } from 'zod';

import {
    createNameSchema,
    gameIdSchema,
    idSchema,
    responseIdSchema,
} from '@/validation';

const boardNameSchema = createNameSchema(MAX_BOARD_NAME_LENGTH);

export const boardParamsSchema = z.object({ id: idSchema });

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const createBoardSchema = z.object({
    gameId: gameIdSchema,
    name: boardNameSchema,
});

export const renameBoardSchema = z.object({ name: boardNameSchema });

export const membershipChangesSchema = z
    .object({ muted: z.boolean(), manualUnread: z.boolean() })
    .partial()
    .meta({ id: 'MembershipChanges' });

export const boardSchema = z
    .object({
        id: responseIdSchema,
        gameId: gameIdSchema,
        name: z.string(),
        creatorId: responseIdSchema,
        code: z.string(),
        inviteUrl: z.string(),
        memberCount: z.number(),
    })
    .meta({ id: 'Board' });

export type Board = z.infer<typeof boardSchema>;

export type MembershipChanges = z.infer<typeof membershipChangesSchema>;
