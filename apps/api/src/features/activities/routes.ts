import {
    readMarksSchema,
    readPositionSchema,
} from '@/features/activities/schemas';
import {
    changeReadPosition,
    createReadMarks,
} from '@/features/activities/service';
import { boardParamsSchema } from '@/features/boards/schemas';
import { defineRoute } from '@/http/route';

export const activityRoutes = [
    defineRoute({
        operationId: 'createReadMarks',
        summary: 'Marks scores as read on all of the caller’s boards',
        method: 'post',
        path: '/readmarks',
        body: readMarksSchema,
        handle: (context, caller, { body }) =>
            createReadMarks(context, caller, body.scoreIds),
    }),
    defineRoute({
        operationId: 'updateReadPosition',
        summary: 'Marks a channel as read up to a sequence number',
        method: 'put',
        path: '/boards/:id/read-position',
        params: boardParamsSchema,
        body: readPositionSchema,
        handle: (context, caller, { params, body }) =>
            changeReadPosition(context, caller, params.id, body),
    }),
];
