import {
    reactionInputSchema,
    reactionParamsSchema,
    reactionSchema,
} from '@/features/reactions/schemas';
import { removeReaction, setReaction } from '@/features/reactions/service';
import { defineRoute } from '@/http/route';

export const reactionRoutes = [
    defineRoute({
        operationId: 'setReaction',
        summary: 'Sets the caller’s one reaction to a score or a message',
        method: 'post',
        path: '/reactions',
        body: reactionInputSchema,
        response: reactionSchema,
        handle: (context, caller, { body }) =>
            setReaction(context, caller, body),
    }),
    defineRoute({
        operationId: 'deleteReaction',
        summary: 'Removes an own reaction',
        method: 'delete',
        path: '/reactions/:id',
        params: reactionParamsSchema,
        handle: (context, caller, { params }) =>
            removeReaction(context, caller, params.id),
    }),
];
