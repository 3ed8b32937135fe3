import {
    boardParamsSchema,
    memberParamsSchema,
    membershipChangesSchema,
} from '@/features/boards/schemas';
import { changeMembership, removeMember } from '@/features/memberships/service';
import { defineRoute } from '@/http/route';

export const membershipRoutes = [
    defineRoute({
        operationId: 'updateMembership',
        summary: 'Mutes a board or marks it unread, for the caller only',
        method: 'patch',
        path: '/boards/:id/membership',
        params: boardParamsSchema,
        body: membershipChangesSchema,
        handle: (context, caller, { params, body }) =>
            changeMembership(context, caller, params.id, body),
    }),
    defineRoute({
        operationId: 'removeMember',
        summary: 'Leaves a board, or removes a member as its creator',
        method: 'delete',
        path: '/boards/:id/members/:userId',
        params: memberParamsSchema,
        handle: (context, caller, { params }) =>
            removeMember(context, caller, params.id, params.userId),
    }),
];
