import express, { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '@/context';
import type { RecordingMailer } from '@/dev/recordingMailer';
import type { RecordingPushGateway } from '@/dev/recordingPushGateway';
import { ApiError } from '@/errors';
import { requestCodeSchema } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/sessionService';
import { upsertUser } from '@/features/users/queries';
import { idSchema, parseInput } from '@/validation';

interface DevRouteDependencies {
    context: ServiceContext;
    logins: { name: string; email: string }[];
    mailer: RecordingMailer;
    pushGateway: RecordingPushGateway;
}

/** Test logins and the recorded mail and pushes, for the preview and flows. */
export function createDevRoutes({
    context,
    logins,
    mailer,
    pushGateway,
}: DevRouteDependencies): Router {
    const router = Router();

    router.get('/logins', (_request, response) => {
        response.json({ logins });
    });

    router.post('/sessions', express.json(), async (request, response) => {
        const { email } = parseInput(requestCodeSchema, request.body);
        const user = await upsertUser(
            context.database,
            email,
            context.clock.getNow()
        );
        response.json(await startSession(context, user));
    });

    router.get('/sign-in-code', (request, response) => {
        const { email } = parseInput(requestCodeSchema, request.query);
        const code = mailer.findSignInCode(email);
        if (!code) {
            throw new ApiError('routeNotFound', `No code was sent to ${email}`);
        }
        response.json({ code });
    });

    router.get('/pushes', (request, response) => {
        const { userId } = parseInput(
            z.object({ userId: idSchema }),
            request.query
        );
        response.json({
            pushes: pushGateway.sentPushes.filter(
                (push) => push.userId === userId
            ),
        });
    });

    return router;
}
