import { Router } from 'express';
import { beforeAll, expect, it } from 'vitest';

import { createRecordingPushGateway } from '@/dev/recordingPushGateway';
import { createDevRoutes } from '@/dev/routes';
import { postWordle } from '@/tests/support/boards';
import { setUpFamily } from '@/tests/support/home';
import { setUpTestServer } from '@/tests/support/testServer';

const router = Router();
const pushGateway = createRecordingPushGateway();
const server = setUpTestServer({ middleware: [router], pushGateway });

beforeAll(() => {
    const { context, mailer } = server;
    router.use(
        '/dev',
        createDevRoutes({ context, mailer, pushGateway, logins: [] })
    );
});

it('starts a session for a new address', async () => {
    const { body } = await server.anonymous
        .post('/dev/sessions')
        .send({ email: 'New@demo.example' })
        .expect(200);

    const me = await server.anonymous
        .get('/me')
        .auth(body.token, { type: 'bearer' });

    expect(me.body.email).toBe('new@demo.example');
});

it('returns the code that signs in', async () => {
    const email = 'code@demo.example';
    await server.anonymous.post('/auth/code').send({ email });

    const { body } = await server.anonymous
        .get('/dev/sign-in-code')
        .query({ email });

    const response = await server.anonymous
        .post('/auth/verify')
        .send({ email, code: body.code });
    expect(response.status).toBe(200);
});

it('lists the pushes of one user', async () => {
    const { alex, maya } = await setUpFamily(server);

    await postWordle(maya, 2);

    await expect
        .poll(
            async () =>
                (await server.anonymous.get(`/dev/pushes?userId=${alex.id}`))
                    .body
        )
        .toMatchObject({ pushes: [{ userId: alex.id }] });
});
