import { z } from 'zod';

import { idSchema } from '@/validation';

/** APNs tokens are hexadecimal; FCM tokens are printable ASCII. */
const PUSH_TOKEN_PATTERN = /^[!-~]{1,1024}$/;

export const pushTokenSchema = z.object({
    token: z.string().regex(PUSH_TOKEN_PATTERN),
    platform: z.enum(['ios', 'android']),
});

export const notificationJobSchema = z.object({
    type: z.enum(['score', 'message', 'reaction']),
    sourceId: idSchema,
});

export type NotificationJob = z.infer<typeof notificationJobSchema>;
