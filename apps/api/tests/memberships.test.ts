import { describe, expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import { getBoardSummary, setUpFamily } from '@/tests/support/home';
import { connectSocket } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

function removeMember(caller: TestUser, boardId: string, member: TestUser) {
    return caller.api.delete(`/boards/${boardId}/members/${member.id}`);
}

async function getLeaderboard(user: TestUser, boardId: string) {
    return (await user.api.get(`/boards/${boardId}`).expect(200)).body;
}

describe('leaving', () => {
    it('takes the member’s scores off the board and keeps the code', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await postWordle(maya, 2);

        await removeMember(maya, board.id, maya).expect(204);

        expect(await getLeaderboard(alex, board.id)).toMatchObject({
            code: board.code,
            ranking: [],
        });
        expect(await getBoardSummary(maya, board.id)).toBeUndefined();
    });

    it('passes creator rights to the longest-standing member', async () => {
        const { alex, maya, sam, board } = await setUpFamily(server);

        await removeMember(alex, board.id, alex).expect(204);

        expect((await getLeaderboard(sam, board.id)).creatorId).toBe(maya.id);
    });

    it('counts seniority from the latest joining', async () => {
        const { alex, maya, sam, board } = await setUpFamily(server);
        await removeMember(maya, board.id, maya).expect(204);
        await maya.api.post('/boards/join').send(board).expect(200);

        await removeMember(alex, board.id, alex).expect(204);

        expect((await getLeaderboard(maya, board.id)).creatorId).toBe(sam.id);
    });

    it('deletes the board when the last two members leave at once', async () => {
        const alex = await server.createUser();
        const maya = await server.createUser();
        const { id, code } = await createBoard(alex, { members: [maya] });

        await Promise.all(
            [alex, maya].map((user) => removeMember(user, id, user).expect(204))
        );

        expect((await alex.api.get(`/invites/${code}`)).status).toBe(404);
    });
});

describe('removing a member', () => {
    it('replaces the code, so that the member cannot join again', async () => {
        const { alex, maya, board } = await setUpFamily(server);

        await removeMember(alex, board.id, maya).expect(204);

        const response = await maya.api.post('/boards/join').send(board);
        expect(response.body.code).toBe('inviteNotFound');
    });

    it('is refused to a member who is not the creator', async () => {
        const { maya, sam, board } = await setUpFamily(server);

        const { body } = await removeMember(maya, board.id, sam).expect(403);

        expect(body.code).toBe('creatorRoleRequired');
    });

    it('keeps the code when the user is not a member', async () => {
        const { alex, board } = await setUpFamily(server);

        await removeMember(alex, board.id, await server.createUser()).expect(
            404
        );

        expect((await getLeaderboard(alex, board.id)).code).toBe(board.code);
    });
});

describe('muting', () => {
    it('applies to the caller only and keeps the unread mark', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const path = `/boards/${board.id}/membership`;
        await alex.api.patch(path).send({ manualUnread: true }).expect(204);

        await alex.api.patch(path).send({ muted: true }).expect(204);

        expect(await getBoardSummary(alex, board.id)).toMatchObject({
            muted: true,
            isUnread: true,
        });
        expect((await getBoardSummary(maya, board.id)).muted).toBe(false);
    });

    it('answers 404 to a non-member', async () => {
        const { board } = await setUpFamily(server);
        const stranger = await server.createUser();

        const response = await stranger.api
            .patch(`/boards/${board.id}/membership`)
            .send({ muted: true });

        expect(response.status).toBe(404);
    });
});

describe('events', () => {
    it.each(['left', 'removed'])(
        'tells the member "%s" and the others "members"',
        async (reason) => {
            const { alex, maya, sam, board } = await setUpFamily(server);
            const mayaSocket = await connectSocket(maya);
            const samSocket = await connectSocket(sam);

            await removeMember(reason === 'left' ? maya : alex, board.id, maya);

            await mayaSocket.flushEvents();
            expect(mayaSocket.events).toEqual([
                {
                    name: 'board:removed',
                    payload: { boardId: board.id, reason },
                },
            ]);
            expect(await samSocket.waitForEvents('board:changed')).toEqual([
                { boardId: board.id, change: 'members' },
            ]);
        }
    );

    it('tells members of a join, a rename and a new code', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const theo = await server.createUser();
        const socket = await connectSocket(maya);

        await theo.api.post('/boards/join').send(board);
        await alex.api.patch(`/boards/${board.id}`).send({ name: 'Cousins' });
        await alex.api.post(`/boards/${board.id}/code`);

        const events = await socket.waitForEvents('board:changed', 3);
        expect(events.map((event) => event.change)).toEqual([
            'members',
            'settings',
            'settings',
        ]);
    });

    it('tells only the user’s own phones of a mute', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const alexSocket = await connectSocket(alex);
        const mayaSocket = await connectSocket(maya);

        await alex.api
            .patch(`/boards/${board.id}/membership`)
            .send({ muted: true });

        await mayaSocket.flushEvents();
        expect(await alexSocket.waitForEvents('board:changed')).toHaveLength(1);
        expect(mayaSocket.events).toEqual([]);
    });
});
