import {
    MAX_USER_NAME_LENGTH,
    PROFILE_COLORS,
    PROFILE_ICON_COUNT,
} from '@daymedal/domain';
import { z } from 'zod';

import {
    createNameSchema,
    responseIdSchema,
    timestampSchema,
} from '@/validation';

const iconColorSchema = z.enum(PROFILE_COLORS).meta({ id: 'ProfileColor' });

const profileFields = {
    name: z.string(),
    iconId: z.number().nullable(),
    iconColor: iconColorSchema,
    photoUrl: z.string().nullable().meta({
        description: 'A path on this server; needs the session token.',
    }),
};

/** What co-members see of a user. */
export const memberSchema = z
    .object({ userId: responseIdSchema, ...profileFields })
    .meta({ id: 'Member' });

export type Member = z.infer<typeof memberSchema>;

export const userSchema = z
    .object({
        id: responseIdSchema,
        email: z.string(),
        ...profileFields,
        notificationsOn: z.boolean(),
        createdAt: timestampSchema,
    })
    .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
    .object({
        name: createNameSchema(MAX_USER_NAME_LENGTH),
        iconId: z
            .int()
            .min(0)
            .max(PROFILE_ICON_COUNT - 1),
        iconColor: iconColorSchema,
        notificationsOn: z.boolean(),
    })
    .partial()
    .meta({ id: 'UserChanges' });

export type UserChanges = z.infer<typeof userChangesSchema>;
