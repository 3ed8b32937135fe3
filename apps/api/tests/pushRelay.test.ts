import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import type { PushGateway } from '@/push/pushGateway';
import { createRelayPushGateway } from '@/push/relayPushGateway';
import { startGorushMock } from '@/tests/support/gorushMock';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const PAYLOAD = {
    title: 'Family',
    body: 'Maya: Hello',
    data: { screen: 'chat', boardId: 'board-1' },
} as const;

const server = setUpTestServer();
let relay: Awaited<ReturnType<typeof startGorushMock>>;
let gateway: PushGateway;

function createGateway(timeoutMs: number) {
    return createRelayPushGateway(
        server.context.database,
        server.context.clock,
        {
            url: relay.url,
            iosBundleId: 'example.daymedal',
            timeoutMs,
        }
    );
}

beforeEach(async () => {
    relay = await startGorushMock();
    gateway = createGateway(10_000);
    server.context.pushGateway = gateway;
});

afterEach(() => relay.close());

async function registerToken(
    user: TestUser,
    { token = String(randomUUID()), platform = 'ios' } = {}
) {
    await user.api.put('/me/push-token').send({ token, platform }).expect(204);
    return token;
}

function getPostedTokens() {
    return relay.notifications.flatMap((notification) => notification.tokens);
}

describe('the request to the relay', () => {
    it('has the data as an object for iOS', async () => {
        const user = await server.createUser();
        const token = await registerToken(user);

        await gateway.send(user.id, PAYLOAD);

        expect(relay.notifications).toMatchObject([
            {
                tokens: [token],
                platform: 1,
                topic: 'example.daymedal',
                title: 'Family',
                message: 'Maya: Hello',
                data: { body: { screen: 'chat', boardId: 'board-1' } },
            },
        ]);
    });

    it('has the data as a string, a channel and no topic for Android', async () => {
        const user = await server.createUser();
        const token = await registerToken(user, { platform: 'android' });

        await gateway.send(user.id, PAYLOAD);

        expect(relay.notifications).toEqual([
            {
                tokens: [token],
                platform: 2,
                title: 'Family',
                message: 'Maya: Hello',
                sound: 'default',
                priority: 'high',
                android: { notification: { channel_id: 'default' } },
                data: { body: '{"screen":"chat","boardId":"board-1"}' },
            },
        ]);
    });
});

describe('a device token', () => {
    it('belongs to the session that last registered it', async () => {
        const [previous, current] = await Promise.all([
            server.createUser(),
            server.createUser(),
        ]);
        const token = await registerToken(previous);
        await registerToken(current, { token });

        await gateway.send(previous.id, {
            ...PAYLOAD,
            body: 'For the previous user',
        });
        await gateway.send(current.id, PAYLOAD);

        expect(relay.notifications).toMatchObject([
            { tokens: [token], message: 'Maya: Hello' },
        ]);
    });

    it('replaces the session’s previous token', async () => {
        const user = await server.createUser();
        await registerToken(user);
        const token = await registerToken(user);

        await gateway.send(user.id, PAYLOAD);

        expect(getPostedTokens()).toEqual([token]);
    });

    it('is removed by signing out', async () => {
        const user = await server.createUser();
        await registerToken(user);
        await user.api.delete('/auth/session').expect(204);

        await gateway.send(user.id, PAYLOAD);

        expect(getPostedTokens()).toEqual([]);
    });

    it('receives no push once its session has expired', async () => {
        const user = await server.createUser();
        await registerToken(user);
        await server.context.database.query(
            'UPDATE sessions SET expires_at = $2 WHERE user_id = $1',
            [user.id, server.context.clock.getNow()]
        );

        await gateway.send(user.id, PAYLOAD);

        expect(getPostedTokens()).toEqual([]);
    });

    it.each([
        'Unregistered',
        'BadDeviceToken',
        'InvalidRegistration',
        'Requested entity was not found.',
    ])('is dropped after the error %s', async (error) => {
        const user = await server.createUser();
        const token = await registerToken(user);
        relay.tokenErrors.set(token, error);

        await gateway.send(user.id, PAYLOAD);
        await gateway.send(user.id, PAYLOAD);

        expect(getPostedTokens()).toEqual([token]);
    });
});

describe('a failure', () => {
    it('rejects and keeps the token when the error is temporary', async () => {
        const user = await server.createUser();
        const token = await registerToken(user);
        relay.tokenErrors.set(token, 'ServiceUnavailable');

        await expect(gateway.send(user.id, PAYLOAD)).rejects.toThrow(
            'failed-push'
        );
        relay.tokenErrors.clear();
        await gateway.send(user.id, PAYLOAD);

        expect(getPostedTokens()).toEqual([token, token]);
    });

    it('does not reject when another device of the user has the push', async () => {
        const phone = await server.createUser();
        await registerToken(phone);
        const tablet = await server.createUser({ email: phone.email });
        relay.tokenErrors.set(
            await registerToken(tablet),
            'ServiceUnavailable'
        );

        await expect(gateway.send(phone.id, PAYLOAD)).resolves.toBeUndefined();
    });

    it.each([
        ['failing', 10_000, 'HTTP 502'],
        ['unresponsive', 50, 'timeout'],
    ] as const)(
        'rejects when the relay is %s',
        async (availability, timeoutMs, expectedMessage) => {
            const user = await server.createUser();
            await registerToken(user);
            relay.availability = availability;

            await expect(
                createGateway(timeoutMs).send(user.id, PAYLOAD)
            ).rejects.toThrow(expectedMessage);
        }
    );
});
