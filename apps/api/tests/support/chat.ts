import type { Message } from '@daymedal/domain';

import { createBoard } from '@/tests/support/boards';
import type { TestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

/** Creates a Wordle board with three members who have not played. */
export async function createChat(server: TestServer) {
    const [author, viewer, third] = await Promise.all([
        server.createUser({ name: 'Ana' }),
        server.createUser({ name: 'Ben' }),
        server.createUser({ name: 'Cleo' }),
    ]);
    const { id, code } = await createBoard(author, {
        members: [viewer, third],
    });
    return { author, viewer, third, boardId: id, code };
}

export async function listMessages(
    user: TestUser,
    boardId: string
): Promise<Message[]> {
    const { body } = await user.api
        .get(`/boards/${boardId}/messages`)
        .expect(200);
    return body.messages;
}

export async function listMessageTexts(user: TestUser, boardId: string) {
    const messages = await listMessages(user, boardId);
    return messages.map((message) => message.text);
}

export function reactToMessage(user: TestUser, message: Message, emoji = '🔥') {
    return user.api.post('/reactions').send({
        boardId: message.boardId,
        targetType: 'message',
        targetId: message.id,
        emoji,
    });
}

export function createPeek(user: TestUser, boardId: string, puzzleDay = 2031) {
    return user.api
        .post(`/boards/${boardId}/peeks`)
        .send({ puzzleDay })
        .expect(204);
}
