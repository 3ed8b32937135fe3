import {
    countCodePoints,
    isBlank,
    MAX_MESSAGE_LENGTH,
    type Mention,
    type Message,
    type MessageContent,
} from '@daymedal/domain';
import { z } from 'zod';

import { reactionSchema } from '@/features/reactions/schemas';
import {
    idSchema,
    puzzleDaySchema,
    responseIdSchema,
    textSchema,
    timestampSchema,
} from '@/validation';

const mentionSchema = z
    .object({
        userId: idSchema,
        start: z.int32().min(0),
        length: z.int32().min(1),
    })
    .meta({
        id: 'Mention',
        description: 'A range of the text in UTF-16 code units, with its @.',
    }) satisfies z.ZodType<Mention>;

/** Each range starts at an `@`, ends inside `text` and overlaps no other. */
function hasValidMentionRanges({
    text,
    mentions,
}: Omit<MessageContent, 'id'>): boolean {
    return mentions.every(
        ({ start, length }, index) =>
            text[start] === '@' &&
            start + length <= (mentions[index + 1]?.start ?? text.length)
    );
}

/** The text is never trimmed, because that would shift the mention ranges. */
export const messageChangesSchema = z
    .object({
        text: textSchema
            .refine((text) => !isBlank(text), 'A message can’t be blank.')
            .refine(
                (text) => countCodePoints(text) <= MAX_MESSAGE_LENGTH,
                `A message can have up to ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`
            ),
        mentions: z
            .array(mentionSchema)
            .overwrite((mentions) =>
                mentions.toSorted((first, second) => first.start - second.start)
            )
            .default([]),
    })
    .refine(hasValidMentionRanges, 'A mention doesn’t match the message.');

export const editMessageSchema = messageChangesSchema.safeExtend({
    id: idSchema,
});

export const sendMessageSchema = editMessageSchema.safeExtend({
    boardId: idSchema,
});

export type SendMessageInput = z.infer<typeof sendMessageSchema>;

export const messageParamsSchema = z.object({ id: idSchema });

export const messagePageQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional()
        .meta({ description: 'The nextCursor of the previous page.' }),
});

export const peekSchema = z.object({ puzzleDay: puzzleDaySchema });

export const messageSchema = z
    .object({
        id: responseIdSchema,
        boardId: responseIdSchema,
        userId: responseIdSchema,
        sequence: z.number(),
        puzzleDay: z.number(),
        isHidden: z.boolean(),
        text: z.string().nullable(),
        mentions: z.array(mentionSchema),
        reactions: z.array(reactionSchema),
        createdAt: timestampSchema,
        editedAt: timestampSchema.nullable(),
    })
    .meta({ id: 'Message' }) satisfies z.ZodType<Message>;

export const messagePageSchema = z
    .object({
        messages: z.array(messageSchema).meta({ description: 'Newest first.' }),
        nextCursor: z.string().nullable(),
        activitySequence: z.number().meta({
            description: 'The read position that covers the first page.',
        }),
    })
    .meta({ id: 'MessagePage' });

export type MessagePage = z.infer<typeof messagePageSchema>;
