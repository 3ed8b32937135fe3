import {
    generateAuthenticationOptions,
    generateRegistrationOptions,
    verifyAuthenticationResponse,
    verifyRegistrationResponse,
} from '@simplewebauthn/server';

import type { Settings } from '@/config';
import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import type { Session } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/sessionService';
import {
    CHALLENGE_LIFETIME_MS,
    consumeChallenge,
    issueChallenge,
} from '@/features/passkeys/challengeService';
import {
    deletePasskey,
    findCredential,
    insertPasskey,
    listCredentialIds,
    listPasskeys,
    updatePasskeyUsage,
} from '@/features/passkeys/queries';
import {
    type Assertion,
    type Passkey,
    type Registration,
    type RegistrationOptions,
    registrationOptionsSchema,
    type SignInOptions,
    signInOptionsSchema,
} from '@/features/passkeys/schemas';
import { getUser } from '@/features/users/service';

function getRelyingPartyId(settings: Settings): string {
    return new URL(settings.publicUrl).hostname;
}

/** iOS signs the site's origin; Android, a hash of the app's certificate. */
function listAllowedOrigins(settings: Settings): string[] {
    const androidOrigins = settings.androidCertificateFingerprints.map(
        (fingerprint) => {
            const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
            return `android:apk-key-hash:${hash.toString('base64url')}`;
        }
    );
    return [settings.publicUrl, ...androidOrigins];
}

/** The library throws for most responses that it refuses. */
function refusePasskey(): never {
    throw new ApiError('passkeyInvalid');
}

export async function createRegistrationOptions(
    context: ServiceContext,
    caller: Caller,
    ipAddress: string
): Promise<RegistrationOptions> {
    const user = await getUser(context, caller);
    const options = await generateRegistrationOptions({
        rpName: 'Daymedal',
        rpID: getRelyingPartyId(context.settings),
        userID: new TextEncoder().encode(user.id),
        userName: user.email,
        userDisplayName: user.name || user.email,
        challenge: await issueChallenge(context, user.id, ipAddress),
        timeout: CHALLENGE_LIFETIME_MS,
        excludeCredentials: await listCredentialIds(context.database, user.id),
        authenticatorSelection: {
            residentKey: 'required',
            userVerification: 'required',
        },
    });
    return registrationOptionsSchema.parse(options);
}

export async function registerPasskey(
    context: ServiceContext,
    { userId }: Caller,
    registration: Registration
): Promise<Passkey> {
    const { registrationInfo } = await verifyRegistrationResponse({
        response: { ...registration, clientExtensionResults: {} },
        expectedChallenge: await consumeChallenge(
            context,
            userId,
            registration.response.clientDataJSON
        ),
        expectedOrigin: listAllowedOrigins(context.settings),
        expectedRPID: getRelyingPartyId(context.settings),
    }).catch(refusePasskey);
    if (registrationInfo?.credential.id !== registration.id) {
        refusePasskey();
    }
    const { id, publicKey, counter } = registrationInfo.credential;
    const passkey = await insertPasskey(
        context.database,
        { userId, credentialId: id, publicKey, signatureCount: counter },
        context.clock.getNow()
    );
    if (!passkey) {
        throw new ApiError('passkeyAlreadyRegistered');
    }
    return passkey;
}

export async function createSignInOptions(
    context: ServiceContext,
    ipAddress: string
): Promise<SignInOptions> {
    const options = await generateAuthenticationOptions({
        rpID: getRelyingPartyId(context.settings),
        challenge: await issueChallenge(context, null, ipAddress),
        timeout: CHALLENGE_LIFETIME_MS,
        userVerification: 'required',
    });
    return signInOptionsSchema.parse(options);
}

export async function signInWithPasskey(
    context: ServiceContext,
    assertion: Assertion
): Promise<Session> {
    const credential = await findCredential(context.database, assertion.id);
    if (!credential) {
        throw new ApiError('passkeyUnknown');
    }
    const { verified, authenticationInfo } = await verifyAuthenticationResponse(
        {
            response: { ...assertion, clientExtensionResults: {} },
            expectedChallenge: await consumeChallenge(
                context,
                null,
                assertion.response.clientDataJSON
            ),
            expectedOrigin: listAllowedOrigins(context.settings),
            expectedRPID: getRelyingPartyId(context.settings),
            credential: {
                id: credential.credentialId,
                publicKey: credential.publicKey,
                counter: credential.signatureCount,
            },
        }
    ).catch(refusePasskey);
    if (!verified) {
        refusePasskey();
    }
    await updatePasskeyUsage(
        context.database,
        credential.credentialId,
        authenticationInfo.newCounter,
        context.clock.getNow()
    );
    return startSession(context, await getUser(context, credential));
}

export async function getPasskeys(
    context: ServiceContext,
    caller: Caller
): Promise<{ passkeys: Passkey[] }> {
    return { passkeys: await listPasskeys(context.database, caller.userId) };
}

export async function removePasskey(
    context: ServiceContext,
    caller: Caller,
    passkeyId: string
): Promise<void> {
    if (!(await deletePasskey(context.database, caller.userId, passkeyId))) {
        throw new ApiError('passkeyNotFound');
    }
}
