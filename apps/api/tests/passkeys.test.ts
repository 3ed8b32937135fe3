import { describe, expect, it } from 'vitest';

import { addPasskey } from '@/tests/support/accounts';
import { createAuthenticator } from '@/tests/support/authenticator';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer({
    environment: {
        ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('FB').join(':'),
    },
});

async function createUserWithPasskey() {
    const user = await server.createUser();
    return { user, ...(await addPasskey(user)) };
}

async function getSignInOptions() {
    return (
        await server.anonymous.post('/auth/passkey/sign-in-options').expect(200)
    ).body;
}

async function getRegistrationOptions(user: TestUser) {
    return (
        await user.api.post('/auth/passkey/registration-options').expect(200)
    ).body;
}

function signIn(assertion: object) {
    return server.anonymous.post('/auth/passkey/sign-in').send(assertion);
}

function register(user: TestUser, registration: object) {
    return user.api.post('/auth/passkey/register').send(registration);
}

describe('signing in with a passkey', () => {
    it('starts a session for its owner', async () => {
        const { user, authenticator } = await createUserWithPasskey();

        const { body } = await signIn(
            authenticator.createAssertion(await getSignInOptions())
        );

        const me = await server.anonymous
            .get('/me')
            .auth(body.token, { type: 'bearer' });
        expect(me.body.id).toBe(user.id);
    });

    it('accepts one of several concurrent copies of a response', async () => {
        const { authenticator } = await createUserWithPasskey();
        const assertion = authenticator.createAssertion(
            await getSignInOptions()
        );

        const responses = await Promise.all([
            signIn(assertion),
            signIn(assertion),
            signIn(assertion),
        ]);

        expect(
            responses
                .map(({ status }) => status)
                .sort((left, right) => left - right)
        ).toEqual([200, 400, 400]);
    });

    it.each([
        [
            'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s',
            200,
        ],
        [
            'android:apk-key-hash:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA',
            400,
        ],
        ['https://other.example', 400],
    ])('answers the origin %s with %i', async (origin, expectedStatus) => {
        const { authenticator } = await createUserWithPasskey();

        const { status } = await signIn(
            authenticator.createAssertion(await getSignInOptions(), { origin })
        );

        expect(status).toBe(expectedStatus);
    });

    it('refuses a signature by another key', async () => {
        const { authenticator } = await createUserWithPasskey();
        const assertion = createAuthenticator().createAssertion(
            await getSignInOptions()
        );

        const { body } = await signIn({
            ...assertion,
            id: authenticator.id,
            rawId: authenticator.id,
        });

        expect(body.code).toBe('passkeyInvalid');
    });

    it('refuses a response without user verification', async () => {
        const { authenticator } = await createUserWithPasskey();

        const { body } = await signIn(
            authenticator.createAssertion(await getSignInOptions(), {
                isUserVerified: false,
            })
        );

        expect(body.code).toBe('passkeyInvalid');
    });

    it('refuses a challenge after 5 minutes', async () => {
        const { authenticator } = await createUserWithPasskey();
        const assertion = authenticator.createAssertion(
            await getSignInOptions()
        );
        server.setTime('2027-01-10T12:05:00Z');

        expect((await signIn(assertion)).body.code).toBe('passkeyInvalid');
    });

    it.each(['clientDataJSON', 'authenticatorData', 'signature'])(
        'refuses a malformed %s',
        async (field) => {
            const { authenticator } = await createUserWithPasskey();
            const assertion = authenticator.createAssertion(
                await getSignInOptions()
            );

            const { body } = await signIn({
                ...assertion,
                response: { ...assertion.response, [field]: 'AAAA' },
            });

            expect(body.code).toBe('passkeyInvalid');
        }
    );

    it('refuses a removed passkey', async () => {
        const { user, authenticator, passkeyId } =
            await createUserWithPasskey();
        await user.api.delete(`/me/passkeys/${passkeyId}`).expect(204);

        const { body } = await signIn(
            authenticator.createAssertion(await getSignInOptions())
        );

        expect(body.code).toBe('passkeyUnknown');
    });
});

describe('managing passkeys', () => {
    it('lists a passkey with its last use', async () => {
        const { user, authenticator, passkeyId } =
            await createUserWithPasskey();
        server.setTime('2027-01-11T08:00:00Z');
        await signIn(
            authenticator.createAssertion(await getSignInOptions())
        ).expect(200);

        expect((await user.api.get('/me/passkeys')).body.passkeys).toEqual([
            {
                id: passkeyId,
                createdAt: '2027-01-10T12:00:00.000Z',
                lastUsedAt: '2027-01-11T08:00:00.000Z',
            },
        ]);
    });

    it('excludes the passkeys that the user already has', async () => {
        const { user, authenticator } = await createUserWithPasskey();

        expect((await getRegistrationOptions(user)).excludeCredentials).toEqual(
            [{ id: authenticator.id, type: 'public-key' }]
        );
    });

    it('refuses a challenge that was issued to another user', async () => {
        const options = await getRegistrationOptions(await server.createUser());

        const { body } = await register(
            await server.createUser(),
            createAuthenticator().createRegistration(options)
        );

        expect(body.code).toBe('passkeyInvalid');
    });

    it('refuses a registration from another origin', async () => {
        const user = await server.createUser();
        const registration = createAuthenticator().createRegistration(
            await getRegistrationOptions(user),
            { origin: 'https://other.example' }
        );

        expect((await register(user, registration)).body.code).toBe(
            'passkeyInvalid'
        );
    });

    it('refuses a credential that is already registered', async () => {
        const { authenticator } = await createUserWithPasskey();
        const other = await server.createUser();

        const { status } = await register(
            other,
            authenticator.createRegistration(
                await getRegistrationOptions(other)
            )
        );

        expect(status).toBe(409);
    });

    it('does not remove another user’s passkey', async () => {
        const { passkeyId } = await createUserWithPasskey();
        const other = await server.createUser();

        expect(
            (await other.api.delete(`/me/passkeys/${passkeyId}`)).status
        ).toBe(404);
    });
});

describe('the challenge limit', () => {
    const limitedServer = setUpTestServer({
        rateLimits: {
            passkeyChallengesPerIp: { count: 1, windowSeconds: 600 },
        },
    });

    it('refuses a challenge past the limit', async () => {
        await limitedServer.anonymous
            .post('/auth/passkey/sign-in-options')
            .expect(200);

        const { status } = await limitedServer.anonymous.post(
            '/auth/passkey/sign-in-options'
        );

        expect(status).toBe(429);
    });
});
