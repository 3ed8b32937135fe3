import { describe, expect, it } from 'vitest';

import { seedDemoData } from '@/dev/demo/seed';
import { createBoard, postScore } from '@/tests/support/boards';
import { getHome } from '@/tests/support/home';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function seedAndSignIn() {
    await seedDemoData(server.context, 'UTC');
    return server.createUser({ name: 'Alex', email: 'alex@demo.example' });
}

describe('the demo data', { timeout: 60_000 }, () => {
    it('fills Alex’s Home', async () => {
        const { boards } = await getHome(await seedAndSignIn());

        expect(
            boards.map((board: Record<string, unknown>) => [
                board.name,
                board.lastActivityPreview,
                board.isUnread,
            ])
        ).toEqual([
            ['Family', 'Priya scored 5/6', true],
            ['Deep divers', 'Sam: Hidden until you play', true],
            ['Book club', 'Priya reacted 🔥 to your score', false],
            ['Third floor', 'Theo scored 912', false],
            ['Time travelers', 'June: Always date the cars first', false],
            ['Cousins', 'You finished with no mistakes', false],
            ['Commuters', 'You: under a minute!', false],
        ]);
    });

    it('adds the missing days later and keeps the developer’s changes', async () => {
        const alex = await seedAndSignIn();
        const [family, divers] = (await getHome(alex)).boards;
        await alex.api.patch(`/boards/${family.id}`).send({ name: 'Mine' });
        await alex.api.delete(`/boards/${divers.id}/members/${alex.id}`);
        await createBoard(alex, { gameId: 'zip', name: 'New' });
        server.setTime('2027-01-13T12:00:00Z');
        await postScore(alex, 'Wordle 2,034 1/6').expect(201);

        await seedDemoData(server.context, 'UTC');

        const { body } = await alex.api.get(`/boards/${family.id}`);
        expect((await getHome(alex)).boards).toHaveLength(7);
        expect(body).toMatchObject({
            name: 'Mine',
            puzzleDay: 2034,
            ranking: [{ value: 1 }, { value: 2 }, { value: 4 }, { value: 5 }],
        });
    });
});
