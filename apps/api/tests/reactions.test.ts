import { expect, it } from 'vitest';

import { createBoard, postWordle } from '@/tests/support/boards';
import { createChat, listMessages, reactToMessage } from '@/tests/support/chat';
import { connectToBoard, sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const server = setUpTestServer();

async function createChatWithMessage() {
    const chat = await createChat(server);
    return {
        ...chat,
        message: await sendMessage(chat.author, chat.boardId, 'Hi'),
    };
}

function reactToScore(user: TestUser, boardId: string, targetId: string) {
    return user.api
        .post('/reactions')
        .send({ boardId, targetType: 'score', targetId, emoji: '👏' });
}

it('sets a reaction over the socket and delivers it', async () => {
    const { author, viewer, boardId, message } = await createChatWithMessage();
    const sender = await connectToBoard(viewer, boardId);
    const receiver = await connectToBoard(author, boardId);
    const input = {
        boardId,
        targetType: 'message',
        targetId: message.id,
        emoji: '❤️',
    };

    const { data } = await sender.request('reaction:add', input);

    expect(data).toEqual({
        ...input,
        id: expect.any(String),
        userId: viewer.id,
        sequence: 5,
    });
    expect(await receiver.waitForEvents('reaction:new')).toEqual([data]);
    expect(await listMessages(author, boardId)).toMatchObject([
        { reactions: [data] },
    ]);
});

it('replaces the emoji and keeps the id', async () => {
    const { viewer, boardId, message } = await createChatWithMessage();
    const { body } = await reactToMessage(viewer, message, '🔥').expect(200);

    await reactToMessage(viewer, message, '😂').expect(200);

    expect(await listMessages(viewer, boardId)).toMatchObject([
        { reactions: [{ id: body.id, emoji: '😂' }] },
    ]);
});

it('makes no activity, event or push for the same emoji again', async () => {
    const { author, viewer, boardId, message } = await createChatWithMessage();
    const receiver = await connectToBoard(author, boardId);
    const first = await reactToMessage(viewer, message).expect(200);
    await server.waitForJobs();

    const second = await reactToMessage(viewer, message).expect(200);

    await server.waitForJobs();
    await receiver.flushEvents();
    const { body: page } = await author.api.get(`/boards/${boardId}/messages`);
    expect(second.body).toEqual(first.body);
    expect(page.activitySequence).toBe(5);
    expect(receiver.getEvents('reaction:new')).toHaveLength(1);
    expect(
        server.pushGateway.sentPushes.filter(
            (push) => push.userId === author.id
        )
    ).toHaveLength(1);
});

it('keeps one reaction when several arrive at once', async () => {
    const { viewer, boardId, message } = await createChatWithMessage();

    await Promise.all(
        ['🔥', '😂', '🔥', '😮'].map((emoji) =>
            reactToMessage(viewer, message, emoji).expect(200)
        )
    );

    const [stored] = await listMessages(viewer, boardId);
    expect(stored?.reactions).toHaveLength(1);
});

it('removes an own reaction live', async () => {
    const { author, viewer, boardId, message } = await createChatWithMessage();
    const { body } = await reactToMessage(viewer, message).expect(200);
    const receiver = await connectToBoard(author, boardId);

    await viewer.api.delete(`/reactions/${body.id}`).expect(204);

    expect(await receiver.waitForEvents('reaction:removed')).toEqual([
        {
            id: body.id,
            boardId,
            userId: viewer.id,
            targetType: 'message',
            targetId: message.id,
        },
    ]);
    expect(await listMessages(author, boardId)).toMatchObject([
        { reactions: [] },
    ]);
});

it('does not remove another user’s reaction', async () => {
    const { author, viewer, message } = await createChatWithMessage();
    const { body } = await reactToMessage(viewer, message).expect(200);

    const response = await author.api.delete(`/reactions/${body.id}`);

    expect(response.status).toBe(404);
});

it('keeps a reaction to a shared score on its own board', async () => {
    const { author, viewer, boardId } = await createChat(server);
    const otherBoard = await createBoard(author, { members: [viewer] });
    const score = await postWordle(author, 3);
    const receiver = await connectToBoard(author, otherBoard.id);

    const { body } = await reactToScore(viewer, boardId, score.id).expect(200);

    await receiver.flushEvents();
    expect(receiver.getEvents('reaction:new')).toEqual([]);
    expect((await author.api.get(`/boards/${boardId}`)).text).toContain(
        body.id
    );
    expect(
        (await author.api.get(`/boards/${otherBoard.id}`)).text
    ).not.toContain(body.id);
});

it('refuses a target on another board, and a non-member', async () => {
    const { author, boardId, message } = await createChatWithMessage();
    const score = await postWordle(author, 3);
    const outsider = await server.createUser();
    const ownBoard = await createBoard(outsider);

    const responses = await Promise.all([
        reactToScore(outsider, boardId, score.id),
        reactToScore(outsider, ownBoard.id, score.id),
        reactToMessage(outsider, message),
        reactToMessage(outsider, { ...message, boardId: ownBoard.id }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([
        404, 404, 404, 404,
    ]);
});

it('refuses an emoji outside the six', async () => {
    const { viewer, message } = await createChatWithMessage();

    expect((await reactToMessage(viewer, message, '🍕')).status).toBe(400);
});
