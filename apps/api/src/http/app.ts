import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { createErrorHandler } from '@/http/errorHandler';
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
        helmet(),
        express.json({ limit: MAX_JSON_BODY_SIZE }),
        ...middleware
    );

    for (const route of routes) {
        app[route.method](route.path, (request, response) => {
            // The phone's HTTP cache would keep responses past a sign-out.
            response.set('Cache-Control', 'no-store');
            return route.respond(context, request, response);
        });
    }

    app.use(() => {
        throw new ApiError('routeNotFound');
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
