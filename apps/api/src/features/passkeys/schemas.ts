import { z } from 'zod';

import { responseIdSchema, timestampSchema } from '@/validation';

/** WebAuthn allows 1,023 bytes, which are 1,364 characters of base64url. */
const credentialIdSchema = z.string().regex(/^[\w-]{1,1364}$/);

const credentialFields = {
    id: credentialIdSchema,
    rawId: z.string(),
    type: z.literal('public-key'),
};

export const registrationOptionsSchema = z
    .object({
        challenge: z.string(),
        rp: z.object({ id: z.string(), name: z.string() }),
        user: z.object({
            id: z.string(),
            name: z.string(),
            displayName: z.string(),
        }),
        pubKeyCredParams: z.array(
            z.object({ type: z.literal('public-key'), alg: z.number() })
        ),
        excludeCredentials: z.array(
            z.object({ type: z.literal('public-key'), id: z.string() })
        ),
        authenticatorSelection: z.object({
            residentKey: z.literal('required'),
            requireResidentKey: z.boolean(),
            userVerification: z.literal('required'),
        }),
        attestation: z.literal('none'),
        timeout: z.number(),
    })
    .meta({ id: 'PasskeyRegistrationOptions' });

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

export const signInOptionsSchema = z
    .object({
        challenge: z.string(),
        rpId: z.string(),
        userVerification: z.literal('required'),
        timeout: z.number(),
    })
    .meta({ id: 'PasskeySignInOptions' });

export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** The credential that the platform's `create` call returns. */
export const registrationSchema = z
    .object({
        ...credentialFields,
        response: z.object({
            clientDataJSON: z.string(),
            attestationObject: z.string(),
        }),
    })
    .meta({ id: 'PasskeyRegistration' });

export type Registration = z.infer<typeof registrationSchema>;

/** The credential that the platform's `get` call returns. */
export const assertionSchema = z
    .object({
        ...credentialFields,
        response: z.object({
            clientDataJSON: z.string(),
            authenticatorData: z.string(),
            signature: z.string(),
        }),
    })
    .meta({ id: 'PasskeyAssertion' });

export type Assertion = z.infer<typeof assertionSchema>;

export const passkeySchema = z
    .object({
        id: responseIdSchema,
        createdAt: timestampSchema,
        lastUsedAt: timestampSchema.nullable(),
    })
    .meta({ id: 'Passkey' });

export type Passkey = z.infer<typeof passkeySchema>;
