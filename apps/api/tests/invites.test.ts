import { describe, expect, it } from 'vitest';

import { createBoard } from '@/tests/support/boards';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer({
    rateLimits: { failedInviteLookupsPerIp: { count: 3, windowSeconds: 600 } },
    environment: { TRUSTED_PROXY_COUNT: '1' },
});

function getInvite(code: string, ipAddress: string) {
    return server.anonymous
        .get(`/invites/${code}`)
        .set('X-Forwarded-For', ipAddress);
}

async function failLookups(count: number, ipAddress: string) {
    const responses = await Promise.all(
        Array.from({ length: count }, () => getInvite('ZZZZ-0000', ipAddress))
    );
    return responses.map(({ status }) => status).sort((a, b) => a - b);
}

describe('the invite preview', () => {
    it('shows only name, game and member count without a session', async () => {
        const { code } = await createBoard(await server.createUser());

        const { body } = await server.anonymous.get(`/invites/${code}`);

        expect(body).toEqual({
            name: 'Family',
            gameId: 'wordle',
            memberCount: 1,
        });
    });

    it('gives the board’s id to a member only', async () => {
        const alex = await server.createUser();
        const maya = await server.createUser();
        const { id, code } = await createBoard(alex);

        const asMember = await alex.api.get(`/invites/${code}`).expect(200);
        const asGuest = await maya.api.get(`/invites/${code}`).expect(200);

        expect(asMember.body.joinedBoardId).toBe(id);
        expect(asGuest.body.joinedBoardId).toBeUndefined();
    });
});

describe('the limit on failed lookups', () => {
    it('counts concurrent failures', async () => {
        expect(await failLookups(5, '192.0.2.1')).toEqual([
            404, 404, 404, 429, 429,
        ]);
    });

    it('refuses a correct code too, for that address only', async () => {
        const { code } = await createBoard(await server.createUser());

        await failLookups(3, '192.0.2.2');

        expect((await getInvite(code, '192.0.2.2')).status).toBe(429);
        expect((await getInvite(code, '192.0.2.3')).status).toBe(200);
    });

    it('is shared by preview and join', async () => {
        const maya = await server.createUser();
        await failLookups(3, '192.0.2.4');

        const { body } = await maya.api
            .post('/boards/join')
            .set('X-Forwarded-For', '192.0.2.4')
            .send({ code: 'ZZZZ-0000' })
            .expect(429);

        expect(body.code).toBe('tooManyInviteLookups');
    });

    it('neither counts nor refuses concurrent successful joins', async () => {
        const { code } = await createBoard(await server.createUser());
        const users = await Promise.all(
            Array.from({ length: 8 }, () => server.createUser())
        );
        await failLookups(2, '192.0.2.5');

        await Promise.all(
            users.map((user) =>
                user.api
                    .post('/boards/join')
                    .set('X-Forwarded-For', '192.0.2.5')
                    .send({ code })
                    .expect(200)
            )
        );

        expect(await failLookups(2, '192.0.2.5')).toEqual([404, 429]);
    });
});
