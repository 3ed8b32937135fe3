import type { Leaderboard } from '@/features/standings/schemas';
import type { TestUser } from '@/tests/support/testUser';

export async function getLeaderboard(
    viewer: TestUser,
    board: { id: string },
    puzzleDay?: number
): Promise<Leaderboard> {
    const { body } = await viewer.api
        .get(`/boards/${board.id}`)
        .query({ puzzleDay })
        .expect(200);
    return body;
}

export async function getWinTables(
    viewer: TestUser,
    board: { id: string },
    puzzleDay?: number
) {
    const { body } = await viewer.api
        .get(`/boards/${board.id}/wins`)
        .query({ puzzleDay })
        .expect(200);
    return body;
}

export async function getMemberStats(
    viewer: TestUser,
    board: { id: string },
    member: TestUser
) {
    const { body } = await viewer.api
        .get(`/boards/${board.id}/members/${member.id}/stats`)
        .expect(200);
    return body;
}
