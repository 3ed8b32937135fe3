import { describe, expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

function joinBoard(user: TestUser, code: string) {
    return user.api.post('/boards/join').send({ code });
}

function countStatuses(responses: { status: number }[], status: number) {
    return responses.filter((response) => response.status === status).length;
}

async function listRankedValues(user: TestUser, boardId: string, query = '') {
    const { body } = await user.api
        .get(`/boards/${boardId}${query}`)
        .expect(200);
    return body.ranking.map((entry: { value: number }) => entry.value);
}

describe('creating a board', () => {
    it('returns the board with a code and its invite link', async () => {
        const alex = await server.createUser();

        const { body } = await alex.api
            .post('/boards')
            .send({ gameId: 'wordle', name: '  Family \n 🏡 ' })
            .expect(201);

        expect(body).toEqual({
            id: expect.any(String),
            gameId: 'wordle',
            name: 'Family 🏡',
            creatorId: alex.id,
            code: expect.stringMatching(/^[A-HJ-NP-Z]{4}-\d{4}$/),
            inviteUrl: `https://daymedal.example/join/${body.code}`,
            memberCount: 1,
        });
    });

    it.each([
        [' ', 'Enter a name.'],
        ['🏡'.repeat(41), 'Use 40 characters or fewer.'],
        ['a\0b', 'That text has a character that can’t be saved.'],
    ])('refuses the name %j', async (name, message) => {
        const alex = await server.createUser();

        const response = await alex.api
            .post('/boards')
            .send({ gameId: 'wordle', name });

        expect([response.status, response.body.message]).toEqual([
            400,
            message,
        ]);
    });

    it('fills in today’s score and no earlier one', async () => {
        const alex = await server.createUser();
        await postWordle(alex, 4, 2030);
        await postWordle(alex, 3);

        const { id } = await createBoard(alex);

        expect(await listRankedValues(alex, id)).toEqual([3]);
        expect(await listRankedValues(alex, id, '?puzzleDay=2030')).toEqual([]);
    });
});

describe('joining a board', () => {
    it.each<[string, (code: string) => string]>([
        ['without the dash', (code) => code.replace('-', '')],
        ['in lower case with spaces', (code) => ` ${code.toLowerCase()} `],
        ['as a link', (code) => `https://daymedal.example/join/${code}`],
    ])('accepts the code %s', async (_title, transformCode) => {
        const board = await createBoard(await server.createUser());

        const { body } = await joinBoard(
            await server.createUser(),
            transformCode(board.code)
        ).expect(200);

        expect(body).toMatchObject({ id: board.id, memberCount: 2 });
    });

    it('fills in the joiner’s score of today', async () => {
        const alex = await server.createUser();
        const maya = await server.createUser();
        await postWordle(maya, 2);

        const { id } = await createBoard(alex, { members: [maya] });

        expect(await listRankedValues(alex, id)).toEqual([2]);
    });

    it.each(['ZZZZ-0000', '', 'not a code', '\0'])(
        'answers "Code not found" for %j',
        async (code) => {
            const response = await joinBoard(await server.createUser(), code);

            expect([response.status, response.body.message]).toEqual([
                404,
                'Code not found',
            ]);
        }
    );

    it('admits a user once when two phones join together', async () => {
        const { code } = await createBoard(await server.createUser());
        const maya = await server.createUser();

        const responses = await Promise.all([
            joinBoard(maya, code),
            joinBoard(maya, code),
        ]);

        expect(countStatuses(responses, 200)).toBe(1);
        expect(responses.find(({ status }) => status === 409)?.body).toEqual({
            code: 'alreadyMember',
            message: 'Already a member',
        });
    });

    it('leaves exactly 50 members after 60 simultaneous joins', async () => {
        const { code } = await createBoard(await server.createUser());
        const users = await Promise.all(
            Array.from({ length: 60 }, () => server.createUser())
        );

        const responses = await Promise.all(
            users.map((user) => joinBoard(user, code))
        );

        const preview = await server.anonymous.get(`/invites/${code}`);
        expect(preview.body.memberCount).toBe(50);
        expect(countStatuses(responses, 200)).toBe(49);
        expect(countStatuses(responses, 422)).toBe(11);
        expect(
            responses.find(({ status }) => status === 422)?.body.message
        ).toBe('Board full (50)');
    });

    it('stops at 100 boards when a user creates and joins at once', async () => {
        const alex = await server.createUser();
        const maya = await server.createUser();
        await Promise.all(Array.from({ length: 97 }, () => createBoard(alex)));
        const invites = await Promise.all(
            Array.from({ length: 5 }, () => createBoard(maya))
        );

        const responses = await Promise.all(
            invites.flatMap(({ code }) => [
                joinBoard(alex, code),
                alex.api.post('/boards').send({ gameId: 'zip', name: 'More' }),
            ])
        );

        const home = await alex.api.get('/boards');
        expect(home.body.boards).toHaveLength(100);
        expect(
            responses.filter(({ body }) => body.code === 'boardLimitReached')
        ).toHaveLength(7);
    });
});

describe('board settings', () => {
    it('lets the creator rename the board', async () => {
        const alex = await server.createUser();
        const { id, code } = await createBoard(alex);

        const { body } = await alex.api
            .patch(`/boards/${id}`)
            .send({ name: 'Cousins' })
            .expect(200);

        expect(body).toMatchObject({ id, code, name: 'Cousins' });
    });

    it('ends the old code when the creator replaces it', async () => {
        const alex = await server.createUser();
        const maya = await server.createUser();
        const { id, code } = await createBoard(alex);

        const { body } = await alex.api.post(`/boards/${id}/code`).expect(200);

        expect((await joinBoard(maya, code)).status).toBe(404);
        expect((await joinBoard(maya, body.code)).status).toBe(200);
    });

    it.each([
        ['a member', true, 403],
        ['a non-member', false, 404],
    ])('refuses both changes from %s', async (_title, isMember, status) => {
        const maya = await server.createUser();
        const { id } = await createBoard(await server.createUser(), {
            members: isMember ? [maya] : [],
        });

        const responses = await Promise.all([
            maya.api.patch(`/boards/${id}`).send({ name: 'Mine' }),
            maya.api.post(`/boards/${id}/code`),
        ]);

        expect(countStatuses(responses, status)).toBe(2);
    });
});
