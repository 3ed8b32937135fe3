import { boardParamsSchema } from '@/features/boards/schemas';
import { getLeaderboard } from '@/features/standings/leaderboardService';
import {
    leaderboardSchema,
    puzzleDayQuerySchema,
    winTablesSchema,
} from '@/features/standings/schemas';
import { getWinTables } from '@/features/standings/winTableService';
import { defineRoute } from '@/http/route';

export const standingsRoutes = [
    defineRoute({
        operationId: 'getLeaderboard',
        summary: 'Returns a board with the standings of one puzzle day',
        method: 'get',
        path: '/boards/:id',
        params: boardParamsSchema,
        query: puzzleDayQuerySchema,
        response: leaderboardSchema,
        handle: (context, caller, { params, query }) =>
            getLeaderboard(context, caller, params.id, query.puzzleDay),
    }),
    defineRoute({
        operationId: 'getWinTables',
        summary: 'Ranks the members by wins in a week, a month and all time',
        method: 'get',
        path: '/boards/:id/wins',
        params: boardParamsSchema,
        query: puzzleDayQuerySchema,
        response: winTablesSchema,
        handle: (context, caller, { params, query }) =>
            getWinTables(context, caller, params.id, query.puzzleDay),
    }),
];
