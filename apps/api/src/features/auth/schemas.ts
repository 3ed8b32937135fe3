import { isValidEmail, normalizeEmail } from '@daymedal/domain';
import { z } from 'zod';

import { userSchema } from '@/features/users/schemas';

const emailSchema = z
    .string()
    .overwrite(normalizeEmail)
    .refine(isValidEmail, 'Enter a valid email address.');

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
    email: emailSchema,
    code: z
        .string()
        .overwrite((code) => code.normalize('NFKC').replace(/\D/g, '')),
});

export const sessionSchema = z
    .object({ token: z.string(), user: userSchema })
    .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
