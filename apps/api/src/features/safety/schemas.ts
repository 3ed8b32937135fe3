import { countCodePoints, MAX_REPORT_DETAILS_LENGTH } from '@daymedal/domain';
import { z } from 'zod';

import { memberSchema } from '@/features/users/schemas';
import { idSchema, textSchema } from '@/validation';

export const blockParamsSchema = z.object({ userId: idSchema });

export const blockedUsersSchema = z
    .object({ users: z.array(memberSchema) })
    .meta({ id: 'BlockedUsers' });

export type BlockedUsers = z.infer<typeof blockedUsersSchema>;

export const reportInputSchema = z
    .object({
        boardId: idSchema,
        userId: idSchema,
        messageId: idSchema.optional(),
        reason: z
            .enum(['spam', 'harassment', 'inappropriate', 'other'])
            .meta({ id: 'ReportReason' }),
        details: textSchema
            .trim()
            .refine(
                (text) => countCodePoints(text) <= MAX_REPORT_DETAILS_LENGTH,
                `Use ${MAX_REPORT_DETAILS_LENGTH} characters or fewer.`
            )
            .optional(),
    })
    .meta({ id: 'ReportInput' });

export type ReportInput = z.infer<typeof reportInputSchema>;
