import { beforeAll, expect, it } from 'vitest';

import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import {
    type ServerProcess,
    setUpProductionServer,
} from '@/tests/support/productionServer';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import {
    createClient,
    createEmail,
    redirectUser,
    signUp,
} from '@/tests/support/testUser';

const production = setUpProductionServer();
let first: ServerProcess;
let second: ServerProcess;

beforeAll(async () => {
    [first, second] = await Promise.all([
        production.startProcess(),
        production.startProcess(),
    ]);
});

/** Maya uses the first process and Sam the second. */
async function createSplitBoard() {
    const [maya, sam] = await Promise.all([
        signUp(first.url, production.smtp, { name: 'Maya' }),
        signUp(second.url, production.smtp, { name: 'Sam' }),
    ]);
    const board = await createBoard(maya, { members: [sam] });
    return { maya, sam, board };
}

function createAlternatingClients(count: number) {
    return Array.from({ length: count }, (_, index) =>
        createClient(index % 2 === 0 ? first.url : second.url)
    );
}

function getSortedStatuses(responses: { status: number }[]) {
    return responses.map(({ status }) => status).toSorted((a, b) => a - b);
}

it('migrates an empty database from both processes at once', async () => {
    const responses = await Promise.all(
        createAlternatingClients(2).map((client) => client.get('/health'))
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200]);
});

it('delivers a score and a message to a socket of the other process', async () => {
    const { maya, sam, board } = await createSplitBoard();
    const receiver = await connectToBoard(sam, board.id);

    await postWordle(maya, 3, 1234);
    await sendMessage(maya, board.id, 'Hello');

    expect(await receiver.waitForEvents('score:new')).toMatchObject([
        { puzzleDay: 1234 },
    ]);
    expect(await receiver.waitForEvents('message:new')).toMatchObject([
        { text: 'Hello' },
    ]);
});

it('sends nothing to a member whom the other process removed', async () => {
    const { maya, sam, board } = await createSplitBoard();
    const otherBoard = await createBoard(maya, { members: [sam] });
    const receiver = await connectToBoard(sam, board.id);
    await receiver.joinBoard(otherBoard.id);

    await maya.api.delete(`/boards/${board.id}/members/${sam.id}`).expect(204);
    await sendMessage(maya, board.id, 'Private');
    await sendMessage(maya, otherBoard.id, 'Shared');

    expect(await receiver.waitForEvents('message:new')).toMatchObject([
        { text: 'Shared' },
    ]);
    expect(receiver.getEvents('board:removed')).toEqual([
        { boardId: board.id, reason: 'removed' },
    ]);
});

it('ends a session and its socket on both processes', async () => {
    const user = await signUp(first.url, production.smtp);
    const { socket } = await connectSocket(user, { url: second.url });

    await user.api.delete('/auth/session').expect(204);

    await redirectUser(user, second.url).api.get('/me').expect(401);
    await expect.poll(() => socket.connected).toBe(false);
});

it('counts the sign-in codes of both processes against one limit', async () => {
    const email = createEmail();

    const responses = await Promise.all(
        createAlternatingClients(7).map((client) =>
            client.post('/auth/code').send({ email })
        )
    );

    expect(getSortedStatuses(responses)).toEqual([
        204, 204, 204, 204, 204, 429, 429,
    ]);
});

it('accepts a sign-in code once when both processes verify it at once', async () => {
    const email = createEmail();
    await createClient(first.url)
        .post('/auth/code')
        .send({ email })
        .expect(204);
    const code = production.smtp.findSignInCode(email);

    const responses = await Promise.all(
        createAlternatingClients(4).map((client) =>
            client.post('/auth/verify').send({ email, code })
        )
    );

    expect(getSortedStatuses(responses)).toEqual([200, 401, 401, 401]);
});

it('accepts one of two phones that post the same score to different processes', async () => {
    const { maya } = await createSplitBoard();

    const responses = await Promise.all(
        [maya, redirectUser(maya, second.url)].map((phone) =>
            postScore(phone, 'Wordle 1,234 3/6')
        )
    );

    expect(getSortedStatuses(responses)).toEqual([201, 409]);
});

it('deletes a board whose last two members leave through different processes', async () => {
    const { maya, sam, board } = await createSplitBoard();

    await Promise.all(
        [maya, sam].map((user) =>
            user.api
                .delete(`/boards/${board.id}/members/${user.id}`)
                .expect(204)
        )
    );

    await maya.api.get(`/invites/${board.code}`).expect(404);
});

it('runs each job on one process only', async () => {
    const { maya, sam, board } = await createSplitBoard();
    await sam.api
        .put('/me/push-token')
        .send({ token: 'abc123', platform: 'ios' })
        .expect(204);
    const sender = await connectSocket(maya);

    await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
            sender.sendMessage(board.id, `Message ${index}`)
        )
    );

    await expect
        .poll(() => production.runSql('SELECT id FROM graphile_worker.jobs'))
        .toEqual([]);
    const bodies = production.relay.notifications.map(({ message }) => message);
    expect(bodies).toHaveLength(20);
    expect(new Set(bodies).size).toBe(20);
});
