import { z } from 'zod';

import { definePublicRoute } from '@/http/route';

export const healthRoutes = [
    definePublicRoute({
        operationId: 'getHealth',
        summary: 'Answers 200 when the database answers',
        method: 'get',
        path: '/health',
        response: z.object({ status: z.literal('ok') }),
        async handle(context) {
            await context.database.query('SELECT 1');
            return { status: 'ok' as const };
        },
    }),
];
