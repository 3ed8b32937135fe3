import { z } from 'zod';

import { idSchema, sequenceSchema } from '@/validation';

const MAX_READ_MARKS_PER_REQUEST = 500;

export const readMarksSchema = z.object({
    scoreIds: z.array(idSchema).max(MAX_READ_MARKS_PER_REQUEST),
});

export const readPositionSchema = z
    .object({
        channel: z.enum(['scores', 'messages']),
        sequence: sequenceSchema,
    })
    .meta({ id: 'ReadPosition' });

export type ReadPosition = z.infer<typeof readPositionSchema>;

export type Channel = ReadPosition['channel'];
