import { randomUUID } from 'node:crypto';

import type { TestUser } from '@/tests/support/testUser';

export async function createBoard(
    creator: TestUser,
    { gameId = 'wordle', name = 'Family', members = [] as TestUser[] } = {}
): Promise<{ id: string; code: string }> {
    const { body } = await creator.api
        .post('/boards')
        .send({ gameId, name })
        .expect(201);
    for (const member of members) {
        await member.api
            .post('/boards/join')
            .send({ code: body.code })
            .expect(200);
    }
    return body;
}

/** Omitting `sharedAt` shares at the server's time, which caps any later one. */
export function postScore(
    user: TestUser,
    rawText: string,
    {
        id = randomUUID(),
        sharedAt = '2100-01-01T00:00:00Z',
    }: { id?: string; sharedAt?: string } = {}
) {
    return user.api.post('/scores').send({ id, rawText, sharedAt });
}

export async function postWordle(
    user: TestUser,
    guesses: number | 'X',
    puzzleDay = 2031
) {
    const { body } = await postScore(
        user,
        `Wordle ${puzzleDay} ${guesses}/6`
    ).expect(201);
    return body;
}
