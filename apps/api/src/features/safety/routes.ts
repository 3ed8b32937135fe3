import {
    blockUser,
    getBlockedUsers,
    unblockUser,
} from '@/features/safety/blockService';
import { createReport } from '@/features/safety/reportService';
import {
    blockedUsersSchema,
    blockParamsSchema,
    reportInputSchema,
} from '@/features/safety/schemas';
import { defineRoute } from '@/http/route';

export const safetyRoutes = [
    defineRoute({
        operationId: 'listBlockedUsers',
        summary: 'Lists the users whom the caller has blocked',
        method: 'get',
        path: '/me/blocks',
        response: blockedUsersSchema,
        handle: getBlockedUsers,
    }),
    defineRoute({
        operationId: 'blockUser',
        summary: 'Hides a co-member’s messages, reactions and pushes',
        method: 'put',
        path: '/me/blocks/:userId',
        params: blockParamsSchema,
        handle: (context, caller, { params }) =>
            blockUser(context, caller, params.userId),
    }),
    defineRoute({
        operationId: 'unblockUser',
        summary: 'Removes a block, if there is one',
        method: 'delete',
        path: '/me/blocks/:userId',
        params: blockParamsSchema,
        handle: (context, caller, { params }) =>
            unblockUser(context, caller, params.userId),
    }),
    defineRoute({
        operationId: 'createReport',
        summary: 'Reports a member or a message to the operator',
        method: 'post',
        path: '/reports',
        body: reportInputSchema,
        handle: (context, caller, { body }) =>
            createReport(context, caller, body),
    }),
];
