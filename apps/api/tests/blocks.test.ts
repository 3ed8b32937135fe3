import { PROFILE_COLORS } from '@daymedal/domain';
import { expect, it } from 'vitest';

import { postWordle } from '@/tests/support/boards';
import {
    createChat,
    listMessages,
    listMessageTexts,
    reactToMessage,
} from '@/tests/support/chat';
import {
    connectSocket,
    connectToBoard,
    sendMessage,
} from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

/** `viewer` has blocked `author`. */
async function createBlockedChat() {
    const chat = await createChat(server);
    await chat.viewer.api.put(`/me/blocks/${chat.author.id}`).expect(204);
    return chat;
}

it('lists a user who was blocked twice once', async () => {
    const { author, viewer } = await createBlockedChat();

    await viewer.api.put(`/me/blocks/${author.id}`).expect(204);

    const { body } = await viewer.api.get('/me/blocks').expect(200);
    expect(body).toMatchObject({ users: [{ userId: author.id, name: 'Ana' }] });
});

it('removes messages from history and events for the blocker only', async () => {
    const { author, viewer, third, boardId } = await createBlockedChat();
    const receiver = await connectToBoard(viewer, boardId);

    const { id } = await sendMessage(author, boardId, 'Rude');
    await author.api
        .patch(`/messages/${id}`)
        .send({ text: 'Ruder' })
        .expect(200);

    await receiver.flushEvents();
    expect(receiver.events).toEqual([]);
    expect(await listMessages(viewer, boardId)).toEqual([]);
    expect(await listMessageTexts(third, boardId)).toEqual(['Ruder']);
});

it('removes reactions from history, reaction events and edit events', async () => {
    const { author, viewer, third, boardId } = await createBlockedChat();
    const message = await sendMessage(viewer, boardId, 'Hi');
    const blocker = await connectToBoard(viewer, boardId);
    const bystander = await connectToBoard(third, boardId);

    await reactToMessage(author, message).expect(200);
    const { body } = await viewer.api
        .patch(`/messages/${message.id}`)
        .send({ text: 'Hello' })
        .expect(200);

    expect(body.reactions).toEqual([]);
    expect(await blocker.waitForEvents('message:edited')).toMatchObject([
        { reactions: [] },
    ]);
    expect(blocker.getEvents('reaction:new')).toEqual([]);
    expect(await listMessages(viewer, boardId)).toMatchObject([
        { reactions: [] },
    ]);
    expect(await bystander.waitForEvents('message:edited')).toMatchObject([
        { reactions: [{ userId: author.id }] },
    ]);
});

it('keeps the blocked user’s score in the ranking', async () => {
    const { author, viewer, boardId } = await createBlockedChat();

    await postWordle(author, 3);

    const { body } = await viewer.api.get(`/boards/${boardId}`).expect(200);
    expect(body.ranking).toMatchObject([{ userId: author.id, rank: 1 }]);
});

it('restores the messages on unblocking and tells only the blocker', async () => {
    const { author, viewer, boardId } = await createBlockedChat();
    await sendMessage(author, boardId, 'Sorry');
    const blocker = await connectSocket(viewer);
    const blocked = await connectSocket(author);

    await viewer.api.delete(`/me/blocks/${author.id}`).expect(204);

    await blocked.flushEvents();
    expect(blocked.events).toEqual([]);
    expect(await blocker.waitForEvents('board:changed')).toEqual([
        { boardId, change: 'visibility' },
    ]);
    expect(await listMessageTexts(viewer, boardId)).toEqual(['Sorry']);
});

it('lists a user who shares no board by the name at blocking, without the profile', async () => {
    const { author, viewer, boardId } = await createBlockedChat();
    await author.api
        .delete(`/boards/${boardId}/members/${author.id}`)
        .expect(204);
    await author.api
        .patch('/me')
        .send({ name: 'Private', iconId: 5, iconColor: PROFILE_COLORS[3] })
        .expect(200);

    const { body } = await viewer.api.get('/me/blocks').expect(200);

    expect(body.users).toEqual([
        {
            userId: author.id,
            name: 'Ana',
            iconId: null,
            iconColor: PROFILE_COLORS[0],
            photoUrl: null,
        },
    ]);
});

it('unblocks a user who shares no board', async () => {
    const { author, viewer, boardId } = await createBlockedChat();
    await author.api
        .delete(`/boards/${boardId}/members/${author.id}`)
        .expect(204);

    await viewer.api.delete(`/me/blocks/${author.id}`).expect(204);

    expect((await viewer.api.get('/me/blocks')).body).toEqual({ users: [] });
});

it('refuses to block a stranger or oneself', async () => {
    const { viewer } = await createChat(server);
    const stranger = await server.createUser();

    expect((await viewer.api.put(`/me/blocks/${stranger.id}`)).status).toBe(
        404
    );
    expect((await viewer.api.put(`/me/blocks/${viewer.id}`)).status).toBe(400);
});
