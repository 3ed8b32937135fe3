import { createBoard } from '@/tests/support/boards';
import type { TestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

/** A Wordle board that Alex created, and that Maya and then Sam joined. */
export async function setUpFamily(server: TestServer) {
    const [alex, maya, sam] = await Promise.all([
        server.createUser({ name: 'Alex' }),
        server.createUser({ name: 'Maya' }),
        server.createUser({ name: 'Sam' }),
    ]);
    const board = await createBoard(alex, { members: [maya, sam] });
    return { alex, maya, sam, board };
}

export async function getHome(user: TestUser) {
    return (await user.api.get('/boards').expect(200)).body;
}

export async function getBoardSummary(user: TestUser, boardId: string) {
    const { boards } = await getHome(user);
    return boards.find((board: { id: string }) => board.id === boardId);
}

export function addReaction(
    user: TestUser,
    boardId: string,
    targetType: 'score' | 'message',
    targetId: string
) {
    return user.api
        .post('/reactions')
        .send({ boardId, targetType, targetId, emoji: '🔥' })
        .expect(200);
}
