import express, { Router } from 'express';

import type { ServiceContext } from '@/context';
import { renderErrorPage, renderInvitePage } from '@/features/invitePage/pages';
import { lookUpInvite } from '@/features/invites/service';
import { getClientAddress } from '@/http/clientAddress';
import { convertToApiError } from '@/http/errorHandler';

/** Relative to the package root, where npm runs every script. */
const ASSETS_DIRECTORY = 'public';

/** Serves what an invite link opens when the app does not take it. */
export function createInvitePageRouter(context: ServiceContext): Router {
    const router = Router();
    router.use('/assets', express.static(ASSETS_DIRECTORY, { maxAge: '1h' }));
    router.get('/join/:code', async (request, response) => {
        response.set('Cache-Control', 'no-store');
        try {
            const board = await lookUpInvite(
                context,
                request.params.code,
                getClientAddress(request)
            );
            response.send(renderInvitePage(context.settings, board).markup);
        } catch (error) {
            const { status, code } = convertToApiError(error, request.log);
            response
                .status(status)
                .send(renderErrorPage(context.settings, code).markup);
        }
    });
    return router;
}
