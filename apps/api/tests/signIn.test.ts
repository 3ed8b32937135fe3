import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@/tests/support/testServer';
import { createClient, createEmail } from '@/tests/support/testUser';

const server = setUpTestServer({
    rateLimits: { signInCodesPerEmail: { count: 5, windowSeconds: 3600 } },
});

async function requestCode(email = createEmail()) {
    await server.anonymous.post('/auth/code').send({ email }).expect(204);
    return { email, code: server.mailer.findSignInCode(email)! };
}

function verifyCode(input: { email: string; code: string }) {
    return server.anonymous.post('/auth/verify').send(input);
}

describe('sign-in codes', () => {
    it('creates a user without a name for a new address', async () => {
        const { body } = await verifyCode(await requestCode());

        expect(body.user).toMatchObject({ name: '', iconId: null });
    });

    it('ignores case and spaces in the address', async () => {
        const user = await server.createUser();
        const { code } = await requestCode(user.email);

        const { body } = await verifyCode({
            email: ` ${user.email.toUpperCase()} `,
            code,
        });

        expect(body.user.id).toBe(user.id);
    });

    it('accepts a code once', async () => {
        const input = await requestCode();
        await verifyCode(input).expect(200);

        const { status, body } = await verifyCode(input);

        expect([status, body.message]).toEqual([
            401,
            'Code not found or expired',
        ]);
    });

    it('expires a code after 10 minutes', async () => {
        const input = await requestCode();
        server.setTime('2027-01-10T12:10:00Z');

        expect((await verifyCode(input)).status).toBe(401);
    });

    it('replaces a code with a newer one', async () => {
        const first = await requestCode();
        await requestCode(first.email);

        expect((await verifyCode(first)).status).toBe(401);
    });

    it.each([
        [4, 200],
        [5, 401],
    ])(
        'after %i concurrent wrong attempts answers %i',
        async (attemptCount, expectedStatus) => {
            const input = await requestCode();
            await Promise.all(
                Array.from({ length: attemptCount }, () =>
                    verifyCode({ ...input, code: '1' })
                )
            );

            expect((await verifyCode(input)).status).toBe(expectedStatus);
        }
    );

    it('refuses a sixth code for one address within an hour', async () => {
        const email = createEmail();
        await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

        const { status } = await server.anonymous
            .post('/auth/code')
            .send({ email });

        expect(status).toBe(429);
    });

    it('refuses a list of addresses', async () => {
        const { body } = await server.anonymous
            .post('/auth/code')
            .send({ email: 'a@example.com,b@example.com' });

        expect(body).toEqual({
            code: 'invalidRequest',
            message: 'Enter a valid email address.',
        });
    });
});

describe('sessions', () => {
    it('refuses a token after sign-out', async () => {
        const user = await server.createUser();
        await user.api.delete('/auth/session').expect(204);

        expect((await user.api.get('/me')).status).toBe(401);
    });

    it('expires after 180 days without a request', async () => {
        const user = await server.createUser();
        server.setTime('2027-07-10T12:00:00Z');

        expect((await user.api.get('/me')).status).toBe(401);
    });

    it('is extended by a request', async () => {
        const user = await server.createUser();
        server.setTime('2027-05-01T12:00:00Z');
        await user.api.get('/me').expect(200);
        server.setTime('2027-07-10T12:00:00Z');

        expect((await user.api.get('/me')).status).toBe(200);
    });

    it('ignores an unknown time zone', async () => {
        const { token } = await server.createUser();
        const client = createClient(server.url, {
            Authorization: `Bearer ${token}`,
            'X-Time-Zone': 'Mars/Olympus',
        });

        expect((await client.get('/me')).status).toBe(200);
    });
});

describe('stored secrets', () => {
    async function dumpTable(tableName: string) {
        const { rows } = await server.context.database.pool.query(
            `SELECT * FROM ${tableName}`
        );
        return rows.flatMap(Object.values).map(String).join('\n');
    }

    it('keeps no sign-in code in the clear', async () => {
        const { code } = await requestCode();

        expect(await dumpTable('sign_in_codes')).not.toContain(code);
    });

    it('keeps no session token in the clear', async () => {
        const { token } = await server.createUser();

        expect(await dumpTable('sessions')).not.toContain(token);
    });

    it('keeps no address in a rate limit key', async () => {
        await requestCode();

        expect(await dumpTable('rate_limits')).not.toMatch(/@|127\.0\.0\.1/);
    });
});
