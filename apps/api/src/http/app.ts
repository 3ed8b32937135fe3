import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { createAssociationRouter } from '@/features/appLinks/routes';
import { createInvitePageRouter } from '@/features/invitePage/routes';
import { handleError } from '@/http/errorHandler';
import { createRequestLogger } from '@/http/requestLogger';
import { routes } from '@/http/routes';

const MAX_JSON_BODY_SIZE = '100kb';

export function createApp(
    context: ServiceContext,
    middleware: RequestHandler[]
): Express {
    const app = express();
    app.set('trust proxy', context.settings.trustedProxyCount);
    app.set('etag', false);
    app.use(
        createRequestLogger(context.logger),
        helmet({
            contentSecurityPolicy: {
                directives: {
                    fontSrc: ["'self'"],
                    styleSrc: ["'self'", "'unsafe-inline'"],
                    // Assets are same-origin, and PUBLIC_URL may be http.
                    upgradeInsecureRequests: null,
                },
            },
        }),
        ...middleware,
        express.json({ limit: MAX_JSON_BODY_SIZE })
    );

    for (const route of routes) {
        app[route.method](route.path, (request, response) => {
            // The phone's HTTP cache would keep responses past a sign-out.
            response.set('Cache-Control', 'no-store');
            return route.respond(context, request, response);
        });
    }

    app.use(
        createInvitePageRouter(context),
        createAssociationRouter(context.settings)
    );
    app.use(() => {
        throw new ApiError('routeNotFound');
    });
    app.use(handleError);
    return app;
}
