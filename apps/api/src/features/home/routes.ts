import { homeSchema } from '@/features/home/schemas';
import { getHome } from '@/features/home/service';
import { defineRoute } from '@/http/route';

export const homeRoutes = [
    defineRoute({
        operationId: 'getHome',
        summary: 'Lists the caller’s boards and today’s puzzle of each game',
        method: 'get',
        path: '/boards',
        response: homeSchema,
        handle: getHome,
    }),
];
