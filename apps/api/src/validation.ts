import { GAME_IDS, getNameError, normalizeName } from '@daymedal/domain';
import { z } from 'zod';

import { ApiError } from '@/errors';

/** PostgreSQL compares uuids without case; JavaScript does not. */
export const idSchema = z.guid().toLowerCase();

/** An id that the server produced, which needs no second check. */
export const responseIdSchema = z.string().meta({ format: 'uuid' });

export const timestampSchema = z.string().meta({ format: 'date-time' });

export const gameIdSchema = z.enum(GAME_IDS).meta({ id: 'GameId' });

export const puzzleDaySchema = z.int().min(0).max(1_000_000);

export const sequenceSchema = z.int32().min(0);

/** Parses a query parameter with an integer schema. */
export function createQueryIntegerSchema(schema: z.ZodInt): z.ZodType<number> {
    return z
        .string()
        .regex(/^\d+$/)
        .transform(Number)
        .pipe(schema)
        .meta({ type: 'integer' });
}

/** Text that PostgreSQL stores unchanged: no NUL and no lone surrogate. */
export const textSchema = z
    .string()
    .refine(
        (text) => text.isWellFormed() && !text.includes('\0'),
        'That text has a character that can’t be saved.'
    );

export function createNameSchema(maxLength: number): z.ZodType<string> {
    return textSchema
        .overwrite(normalizeName)
        .superRefine((name, refinement) => {
            const message = getNameError(name, maxLength);
            if (message !== null) {
                refinement.addIssue({ code: 'custom', message });
            }
        });
}

/** Refinements carry user-facing text; other issues also name their field. */
function describeIssue(issue: z.core.$ZodIssue): string {
    return issue.code === 'custom' || issue.path.length === 0
        ? issue.message
        : `${issue.path.join('.')}: ${issue.message}`;
}

export function parseInput<Output>(
    schema: z.ZodType<Output>,
    input: unknown
): Output {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new ApiError(
            'invalidRequest',
            result.error.issues.map(describeIssue)[0]
        );
    }
    return result.data;
}
