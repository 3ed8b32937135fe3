import { describe, expect, it } from 'vitest';

import { routes } from '@/http/routes';
import { DEFAULT_RATE_LIMITS } from '@/rateLimits';
import { postScore } from '@/tests/support/boards';
import { callOperation } from '@/tests/support/operations';
import { setUpTestServer } from '@/tests/support/testServer';
import { createClient, createEmail } from '@/tests/support/testUser';

const server = setUpTestServer({
    rateLimits: DEFAULT_RATE_LIMITS,
    environment: { TRUSTED_PROXY_COUNT: '1' },
});

/** The address is only a header value; the request goes to the test server. */
function createClientAt(address: string) {
    return createClient(server.url, { 'X-Forwarded-For': address });
}

async function repeatRequest(
    count: number,
    send: (index: number) => PromiseLike<unknown>
) {
    for (let index = 0; index < count; index += 1) {
        await send(index);
    }
}

function lookUpWrongCode(address: string) {
    return createClientAt(address).get('/invites/ZZZZ-0000');
}

describe('size limits', () => {
    it('refuses a JSON body over 100 kB in every operation', async () => {
        const { api } = await server.createUser();

        for (const { operationId } of routes.filter((route) => route.body)) {
            const { status, body } = await callOperation(api, operationId, {
                body: { text: 'a'.repeat(103_000) },
            });

            expect([status, body.message], operationId).toEqual([
                413,
                'That’s too much to send at once (100 kB at most).',
            ]);
        }
    });

    it('refuses a share text of 10,001 characters', async () => {
        const { status, body } = await postScore(
            await server.createUser(),
            'Wordle 1,234 3/6\n'.padEnd(10_001, 'a')
        );

        expect(status).toBe(422);
        expect(body.message).toContain('10,000');
    });
});

describe('limits per IP address', () => {
    it('refuses the 101st sign-in code', async () => {
        const requestCode = () =>
            createClientAt('192.0.2.1')
                .post('/auth/code')
                .send({ email: createEmail() });
        await repeatRequest(100, () => requestCode().expect(204));

        expect((await requestCode()).body.code).toBe('tooManySignInCodes');
    });

    it('refuses the 101st passkey challenge', async () => {
        const requestChallenge = () =>
            createClientAt('192.0.2.2').post('/auth/passkey/sign-in-options');
        await repeatRequest(100, () => requestChallenge().expect(200));

        expect((await requestChallenge()).body.code).toBe(
            'tooManyPasskeyAttempts'
        );
    });

    it('counts an IPv6 /64 network as one address, on the invite page too', async () => {
        await repeatRequest(30, (index) =>
            lookUpWrongCode(`2001:db8::${index + 1}`).expect(404)
        );

        const responses = await Promise.all([
            lookUpWrongCode('2001:DB8:0:0:ffff::1'),
            createClientAt('2001:db8::abcd').get('/join/ZZZZ-0000'),
            lookUpWrongCode('2001:db8:0:1::1'),
        ]);

        expect(responses.map(({ status }) => status)).toEqual([429, 429, 404]);
    });

    it('counts an IPv4-mapped address as its IPv4 address', async () => {
        await repeatRequest(30, () =>
            lookUpWrongCode('::ffff:192.0.2.3').expect(404)
        );

        const responses = await Promise.all(
            ['192.0.2.3', '::ffff:192.0.2.4'].map(lookUpWrongCode)
        );

        expect(responses.map(({ status }) => status)).toEqual([429, 404]);
    });
});
