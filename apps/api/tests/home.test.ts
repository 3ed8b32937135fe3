import { describe, expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import {
    addReaction,
    getBoardSummary,
    getHome,
    setUpFamily,
} from '@/tests/support/home';
import { sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function getPreview(user: TestUser, boardId: string) {
    return (await getBoardSummary(user, boardId)).lastActivityPreview;
}

async function listBoardNames(user: TestUser) {
    const { boards } = await getHome(user);
    return boards.map((board: { name: string }) => board.name);
}

async function getWordleStatus(user: TestUser) {
    return (await getHome(user)).games[0];
}

describe('the latest line', () => {
    it('tells the creator of a new board', async () => {
        const alex = await server.createUser();
        const { id } = await createBoard(alex);

        expect((await getHome(alex)).boards).toEqual([
            {
                id,
                gameId: 'wordle',
                name: 'Family',
                muted: false,
                isUnread: false,
                lastActivityAt: '2027-01-10T12:00:00.000Z',
                lastActivityPreview: 'You created this leaderboard',
            },
        ]);
    });

    it('names who joined', async () => {
        const { alex, sam, board } = await setUpFamily(server);

        expect(await getPreview(alex, board.id)).toBe('Sam joined');
        expect(await getPreview(sam, board.id)).toBe('You joined');
    });

    it('shows a score', async () => {
        const { alex, maya, board } = await setUpFamily(server);

        await postWordle(maya, 2);

        expect(await getPreview(alex, board.id)).toBe('Maya scored 2/6');
        expect(await getPreview(maya, board.id)).toBe('You scored 2/6');
    });

    it('says when a score is for the viewer’s tomorrow', async () => {
        const { alex, maya, board } = await setUpFamily(server);

        await postWordle(maya, 2, 2032);

        expect(await getPreview(alex, board.id)).toBe(
            'Maya scored 2/6 on tomorrow’s puzzle'
        );
    });

    it.each([
        ['under a\n\nminute!', 'You: under a minute!'],
        [`${'\n'.repeat(200)}so close`, 'You: so close'],
        ['🦐'.repeat(120), `You: ${'🦐'.repeat(120)}`],
        ['🦐'.repeat(2000), `You: ${'🦐'.repeat(120)}…`],
    ])('shows a message as one bounded line (%#)', async (text, expected) => {
        const { alex, board } = await setUpFamily(server);

        await sendMessage(alex, board.id, text);

        expect(await getPreview(alex, board.id)).toBe(expected);
    });

    it('hides a player’s message until the viewer peeks', async () => {
        const { alex, sam, board } = await setUpFamily(server);
        await postWordle(sam, 3);
        await sendMessage(sam, board.id, 'It was CRANE');
        expect(await getPreview(alex, board.id)).toBe(
            'Sam: Hidden until you play'
        );

        await alex.api
            .post(`/boards/${board.id}/peeks`)
            .send({ puzzleDay: 2031 });

        expect(await getPreview(alex, board.id)).toBe('Sam: It was CRANE');
    });

    it('shows a reaction only to the member whom it targets', async () => {
        const { alex, maya, sam, board } = await setUpFamily(server);
        const score = await postWordle(alex, 3);

        await addReaction(maya, board.id, 'score', score.id);
        await addReaction(alex, board.id, 'score', score.id);

        expect(await getPreview(alex, board.id)).toBe(
            'Maya reacted 🔥 to your score'
        );
        expect(await getPreview(sam, board.id)).toBe('Alex scored 3/6');
    });

    it('names a message as the target of a reaction', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        const message = await sendMessage(alex, board.id, 'Morning');

        await addReaction(maya, board.id, 'message', message.id);

        expect(await getPreview(alex, board.id)).toBe(
            'Maya reacted 🔥 to your message'
        );
    });

    it('drops the activity of a member who left', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await postWordle(maya, 2);
        await sendMessage(maya, board.id, 'Bye');

        await maya.api.delete(`/boards/${board.id}/members/${maya.id}`);

        expect(await getBoardSummary(alex, board.id)).toMatchObject({
            lastActivityPreview: 'Sam joined',
            isUnread: false,
        });
    });

    it('skips a blocked member’s messages and reactions, not scores', async () => {
        const { alex, maya, board } = await setUpFamily(server);
        await alex.api.put(`/me/blocks/${maya.id}`).expect(204);
        const score = await postWordle(alex, 3);
        await postWordle(maya, 2);
        server.setTime('2027-01-10T13:00:00Z');

        await sendMessage(maya, board.id, 'Beat you');
        await addReaction(maya, board.id, 'score', score.id);

        expect(await getBoardSummary(alex, board.id)).toMatchObject({
            lastActivityPreview: 'Maya scored 2/6',
            lastActivityAt: '2027-01-10T12:00:00.000Z',
        });
    });
});

describe('the order', () => {
    async function setUpTwoBoards() {
        const family = await setUpFamily(server);
        const { alex, maya, sam, board } = family;
        const message = await sendMessage(alex, board.id, 'Morning');
        server.setTime('2027-01-10T13:00:00Z');
        await createBoard(alex, { name: 'Work', members: [maya, sam] });
        server.setTime('2027-01-10T14:00:00Z');
        return { ...family, message };
    }

    it('moves a board up for a message', async () => {
        const { alex, maya, board } = await setUpTwoBoards();

        await sendMessage(maya, board.id, 'Hello');

        expect(await listBoardNames(alex)).toEqual(['Family', 'Work']);
    });

    it('moves a board up only for the target of a reaction', async () => {
        const { alex, maya, sam, board, message } = await setUpTwoBoards();

        await addReaction(maya, board.id, 'message', message.id);

        expect(await listBoardNames(alex)).toEqual(['Family', 'Work']);
        expect(await listBoardNames(sam)).toEqual(['Work', 'Family']);
    });

    it('ignores editing, renaming, muting, marking and reading', async () => {
        const { alex, board, message } = await setUpTwoBoards();
        const path = `/boards/${board.id}`;

        await alex.api
            .patch(`/messages/${message.id}`)
            .send({ text: 'Evening', mentions: [] })
            .expect(200);
        await alex.api.patch(path).send({ name: 'Cousins' }).expect(200);
        await alex.api
            .patch(`${path}/membership`)
            .send({ muted: true, manualUnread: true })
            .expect(204);
        await alex.api
            .put(`${path}/read-position`)
            .send({ channel: 'scores', sequence: 4 })
            .expect(204);

        expect(await listBoardNames(alex)).toEqual(['Work', 'Cousins']);
    });

    it('breaks a tie by id', async () => {
        const alex = await server.createUser();
        const created = await Promise.all(
            Array.from({ length: 6 }, () => createBoard(alex))
        );

        const { boards } = await getHome(alex);

        expect(boards.map(({ id }: { id: string }) => id)).toEqual(
            created.map(({ id }) => id).sort()
        );
    });
});

describe('today’s games', () => {
    it('counts each friend who played once, and no stranger', async () => {
        const { alex, maya, sam } = await setUpFamily(server);
        await createBoard(alex, { members: [maya] });
        await postWordle(maya, 2);
        await postWordle(sam, 4, 2030);
        await postWordle(await server.createUser(), 3);

        expect(await getWordleStatus(alex)).toEqual({
            gameId: 'wordle',
            puzzleDay: 2031,
            nextRolloverAt: '2027-01-11T00:00:00.000Z',
            hasPlayed: false,
            friendsPlayedCount: 1,
        });
    });

    it('is played until midnight in the user’s zone', async () => {
        const alex = await server.createUser({
            timeZone: 'America/Los_Angeles',
        });
        await postWordle(alex, 3);

        server.setTime('2027-01-11T07:59:59Z');
        const beforeMidnight = await getWordleStatus(alex);
        server.setTime('2027-01-11T08:00:00Z');
        const afterMidnight = await getWordleStatus(alex);

        expect([beforeMidnight, afterMidnight]).toMatchObject([
            { puzzleDay: 2031, hasPlayed: true },
            { puzzleDay: 2032, hasPlayed: false },
        ]);
    });
});
