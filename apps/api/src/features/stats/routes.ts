import { memberParamsSchema } from '@/features/boards/schemas';
import { memberStatsSchema } from '@/features/stats/schemas';
import { getMemberStats } from '@/features/stats/service';
import { defineRoute } from '@/http/route';

export const statsRoutes = [
    defineRoute({
        operationId: 'getMemberStats',
        summary: 'Returns a member’s statistics on one board',
        method: 'get',
        path: '/boards/:id/members/:userId/stats',
        params: memberParamsSchema,
        response: memberStatsSchema,
        handle: (context, caller, { params }) =>
            getMemberStats(context, caller, {
                boardId: params.id,
                userId: params.userId,
            }),
    }),
];
