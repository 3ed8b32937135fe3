import {
    requestCodeSchema,
    sessionSchema,
    verifyCodeSchema,
} from '@/features/auth/schemas';
import { endSession } from '@/features/auth/sessionService';
import {
    sendSignInCode,
    verifySignInCode,
} from '@/features/auth/signInCodeService';
import { definePublicRoute, defineRoute } from '@/http/route';

export const authRoutes = [
    definePublicRoute({
        operationId: 'requestSignInCode',
        summary: 'Emails a sign-in code, to known and unknown addresses alike',
        method: 'post',
        path: '/auth/code',
        body: requestCodeSchema,
        handle: (context, { body, ipAddress }) =>
            sendSignInCode(context, body.email, ipAddress),
    }),
    definePublicRoute({
        operationId: 'verifySignInCode',
        summary: 'Exchanges a sign-in code for a session',
        method: 'post',
        path: '/auth/verify',
        body: verifyCodeSchema,
        response: sessionSchema,
        handle: (context, { body }) => verifySignInCode(context, body),
    }),
    defineRoute({
        operationId: 'signOut',
        summary: 'Ends the session, with its push token and sockets',
        method: 'delete',
        path: '/auth/session',
        handle: endSession,
    }),
];
