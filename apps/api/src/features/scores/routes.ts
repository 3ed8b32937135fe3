import { postedScoreSchema, scoreInputSchema } from '@/features/scores/schemas';
import { postScore } from '@/features/scores/service';
import { defineRoute } from '@/http/route';

export const scoreRoutes = [
    defineRoute({
        operationId: 'postScore',
        summary: 'Posts one shared result to every board of its game',
        method: 'post',
        path: '/scores',
        body: scoreInputSchema,
        response: postedScoreSchema,
        status: 201,
        handle: (context, caller, { body }) => postScore(context, caller, body),
    }),
];
