import {
    inviteCodeSchema,
    invitePreviewSchema,
} from '@/features/invites/schemas';
import { getInvitePreview } from '@/features/invites/service';
import { defineOptionalSessionRoute } from '@/http/route';

export const inviteRoutes = [
    defineOptionalSessionRoute({
        operationId: 'getInvite',
        summary: 'Previews the board of an invite code; a session is optional',
        method: 'get',
        path: '/invites/:code',
        params: inviteCodeSchema,
        response: invitePreviewSchema,
        handle: (context, caller, { params, ipAddress }) =>
            getInvitePreview(context, caller, { code: params.code, ipAddress }),
    }),
];
