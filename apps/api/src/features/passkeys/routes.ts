import { z } from 'zod';

import { sessionSchema } from '@/features/auth/schemas';
import {
    assertionSchema,
    passkeySchema,
    registrationOptionsSchema,
    registrationSchema,
    signInOptionsSchema,
} from '@/features/passkeys/schemas';
import {
    createRegistrationOptions,
    createSignInOptions,
    getPasskeys,
    registerPasskey,
    removePasskey,
    signInWithPasskey,
} from '@/features/passkeys/service';
import { definePublicRoute, defineRoute } from '@/http/route';
import { idSchema } from '@/validation';

export const passkeyRoutes = [
    defineRoute({
        operationId: 'createPasskeyRegistrationOptions',
        summary: 'Starts adding a passkey',
        method: 'post',
        path: '/auth/passkey/registration-options',
        response: registrationOptionsSchema,
        handle: (context, caller, { ipAddress }) =>
            createRegistrationOptions(context, caller, ipAddress),
    }),
    defineRoute({
        operationId: 'registerPasskey',
        summary: 'Verifies and stores a new passkey',
        method: 'post',
        path: '/auth/passkey/register',
        body: registrationSchema,
        response: passkeySchema,
        status: 201,
        handle: (context, caller, { body }) =>
            registerPasskey(context, caller, body),
    }),
    definePublicRoute({
        operationId: 'createPasskeySignInOptions',
        summary: 'Starts a sign-in with a passkey',
        method: 'post',
        path: '/auth/passkey/sign-in-options',
        response: signInOptionsSchema,
        handle: (context, { ipAddress }) =>
            createSignInOptions(context, ipAddress),
    }),
    definePublicRoute({
        operationId: 'signInWithPasskey',
        summary: 'Exchanges a signed challenge for a session',
        method: 'post',
        path: '/auth/passkey/sign-in',
        body: assertionSchema,
        response: sessionSchema,
        handle: (context, { body }) => signInWithPasskey(context, body),
    }),
    defineRoute({
        operationId: 'listPasskeys',
        summary: 'Lists the user’s passkeys, oldest first',
        method: 'get',
        path: '/me/passkeys',
        response: z.object({ passkeys: z.array(passkeySchema) }),
        handle: getPasskeys,
    }),
    defineRoute({
        operationId: 'deletePasskey',
        summary: 'Removes a passkey',
        method: 'delete',
        path: '/me/passkeys/:id',
        params: z.object({ id: idSchema }),
        handle: (context, caller, { params }) =>
            removePasskey(context, caller, params.id),
    }),
];
