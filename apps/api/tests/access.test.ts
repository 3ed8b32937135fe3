import { describe, expect, it } from 'vitest';

import { routes } from '@/http/routes';
import { socketHandlers } from '@/realtime/socketHandlers';
import { postWordle } from '@/tests/support/boards';
import {
    callOperation,
    createFixture,
    createInput,
    type Fixture,
    PRIVATE_TEXT,
    REST_OPERATIONS,
    SOCKET_OPERATIONS,
} from '@/tests/support/operations';
import { connectSocket, sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function createFormerMember({ board }: Fixture) {
    const user = await server.createUser();
    await user.api.post('/boards/join').send({ code: board.code }).expect(200);
    await postWordle(user, 4, 1234);
    await sendMessage(user, board.id, 'Bye');
    await user.api.delete(`/boards/${board.id}/members/${user.id}`).expect(204);
    return user;
}

/** Resolves to `accepted` or to the status of the refusal. */
async function callRest(
    name: string,
    fixture: Fixture,
    caller: TestUser,
    client = caller.api
) {
    const input = await createInput(name, fixture, caller);
    const { ok, status, text } = await callOperation(client, name, input);
    return { outcome: ok ? 'accepted' : status, text };
}

async function emitEvent(name: string, fixture: Fixture, caller: TestUser) {
    const { body } = await createInput(name, fixture, caller);
    const result = await (await connectSocket(caller)).request(name, body);
    return {
        outcome: result.ok ? 'accepted' : result.error.status,
        text: JSON.stringify(result),
    };
}

it('has a row for every operation and socket event', () => {
    expect(new Set(Object.keys(REST_OPERATIONS))).toEqual(
        new Set(routes.map((route) => route.operationId))
    );
    expect(new Set(Object.keys(SOCKET_OPERATIONS))).toEqual(
        new Set(socketHandlers.map((handler) => handler.eventName))
    );
});

const ROWS = [
    ...Object.entries(REST_OPERATIONS).map(([name, { access }]) => ({
        name,
        access,
        call: callRest,
    })),
    ...Object.entries(SOCKET_OPERATIONS).map(([name, { access }]) => ({
        name,
        access,
        call: emitEvent,
    })),
];

describe('a non-member and a former member', () => {
    it.each(ROWS.filter(({ access }) => access !== 'public'))(
        'get nothing of the board from $name',
        async ({ name, access, call }) => {
            const fixture = await createFixture(server);

            for (const outsider of [
                fixture.nonMember,
                await createFormerMember(fixture),
            ]) {
                const { outcome, text } = await call(name, fixture, outsider);

                expect(outcome).toBe(access === 'member' ? 404 : 'accepted');
                expect(text).not.toContain(PRIVATE_TEXT);
                expect(text).not.toContain(fixture.creator.id);
            }
            // Otherwise a wrong id in the table would pass as a refusal.
            expect((await call(name, fixture, fixture.creator)).outcome).toBe(
                'accepted'
            );
        }
    );
});

describe('a caller without a token', () => {
    it('is accepted by the public operations only', async () => {
        const fixture = await createFixture(server);

        for (const [name, { access }] of Object.entries(REST_OPERATIONS)) {
            const { outcome } = await callRest(
                name,
                fixture,
                fixture.creator,
                server.anonymous
            );

            expect(outcome, name).toBe(access === 'public' ? 'accepted' : 401);
        }
    });

    it('cannot open a socket', async () => {
        await expect(
            connectSocket({ url: server.url, token: '' })
        ).rejects.toThrow('sessionRequired');
    });
});
