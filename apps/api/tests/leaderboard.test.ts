import { describe, expect, it } from 'vitest';

import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import { getLeaderboard } from '@/tests/support/standings';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

const MONDAY = 2025;
const TUESDAY = 2026;
const WEDNESDAY = 2027;
const TODAY = 2031;

async function createGroup(gameId = 'wordle') {
    const [a, b, c] = await Promise.all([
        server.createUser({ name: 'A' }),
        server.createUser({ name: 'B' }),
        server.createUser({ name: 'C' }),
    ]);
    const board = await createBoard(a, { gameId, members: [b, c] });
    return { a, b, c, board };
}

describe('a day’s ranking', () => {
    it('describes a board without scores', async () => {
        const { a, b, c, board } = await createGroup();

        expect(await getLeaderboard(b, board)).toMatchObject({
            id: board.id,
            creatorId: a.id,
            inviteUrl: `https://daymedal.example/join/${board.code}`,
            memberCount: 3,
            members: [
                { userId: a.id, name: 'A' },
                { userId: b.id },
                { userId: c.id },
            ],
            muted: false,
            puzzleDay: 2031,
            firstPuzzleDay: 2031,
            lastPuzzleDay: 2031,
            nextRolloverAt: '2027-01-11T00:00:00.000Z',
            hasPlayedToday: false,
            ranking: [],
            weeklyPodium: [],
        });
    });

    it('acceptance check 6: 3, 3 and 5 take gold, gold and bronze', async () => {
        const { a, b, c, board } = await createGroup();
        await postWordle(c, 5);
        await postWordle(b, 3);
        server.setTime('2027-01-10T12:01:00Z');
        await postWordle(a, 3);

        expect((await getLeaderboard(a, board)).ranking).toMatchObject([
            {
                userId: b.id,
                rank: 1,
                medal: 'gold',
                postedAt: '2027-01-10T12:00:00.000Z',
            },
            { userId: a.id, rank: 1, medal: 'gold' },
            { userId: c.id, rank: 3, medal: 'bronze' },
        ]);
    });

    it('ranks the highest value first in a points game', async () => {
        const { a, b, board } = await createGroup('timeguessr');
        await postScore(a, 'TimeGuessr #1320 0/50,000').expect(201);
        await postScore(b, 'TimeGuessr #1320 38,412/50,000').expect(201);

        expect((await getLeaderboard(a, board)).ranking).toMatchObject([
            { value: 38_412, medal: 'gold' },
            { value: 0, medal: 'silver' },
        ]);
    });

    it('ties unsolved results for last, below a solved one of higher value', async () => {
        const { a, b, c, board } = await createGroup('quordle');
        await postScore(a, 'Daily Quordle 1812\n1️⃣2️⃣\n3️⃣🟥').expect(201);
        await postScore(b, 'Daily Quordle 1812\n🟥🟥\n🟥🟥').expect(201);
        await postScore(c, 'Daily Quordle 1812\n6️⃣7️⃣\n8️⃣9️⃣').expect(201);

        expect((await getLeaderboard(a, board)).ranking).toMatchObject([
            { userId: c.id, rank: 1, medal: 'gold' },
            { rank: 2, medal: null },
            { rank: 2, medal: null },
        ]);
    });

    it('gives no win to a sole unsolved result', async () => {
        const { a, board } = await createGroup();
        await postWordle(a, 'X');

        expect(await getLeaderboard(a, board)).toMatchObject({
            hasPlayedToday: true,
            ranking: [{ rank: 1, medal: null, streak: 0 }],
            weeklyPodium: [],
        });
    });

    it('counts a joiner’s scores from their day of joining only', async () => {
        const { a, board } = await createGroup();
        const joiner = await server.createUser();
        await postWordle(a, 5, TODAY - 1);
        await postWordle(joiner, 2, TODAY - 1);
        await postWordle(joiner, 2, TODAY);

        await joiner.api
            .post('/boards/join')
            .send({ code: board.code })
            .expect(200);

        expect((await getLeaderboard(a, board)).weekWinners.slice(5)).toEqual([
            { puzzleDay: 2030, userIds: [a.id] },
            { puzzleDay: 2031, userIds: [joiner.id] },
        ]);
    });

    it('passes the wins of a member who left to the runner-up', async () => {
        const { a, b, board } = await createGroup();
        for (const puzzleDay of [TODAY - 1, TODAY]) {
            await postWordle(a, 4, puzzleDay);
            await postWordle(b, 2, puzzleDay);
        }

        await b.api.delete(`/boards/${board.id}/members/${b.id}`).expect(204);

        expect(await getLeaderboard(a, board)).toMatchObject({
            ranking: [{ userId: a.id, medal: 'gold', streak: 2 }],
            weeklyPodium: [{ userId: a.id, winCount: 2 }],
        });
    });

    it.each(['-1', '1.5', 'today', '', '1000001'])(
        'refuses puzzleDay "%s"',
        async (puzzleDay) => {
            const { a, board } = await createGroup();

            const { status } = await a.api
                .get(`/boards/${board.id}`)
                .query({ puzzleDay });

            expect(status).toBe(400);
        }
    );

    it.each([0, 1_000_000])(
        'has an empty ranking on day %i',
        async (puzzleDay) => {
            const { a, board } = await createGroup();

            expect((await getLeaderboard(a, board, puzzleDay)).ranking).toEqual(
                []
            );
        }
    );

    it('answers 404 to a non-member', async () => {
        const { board } = await createGroup();
        const stranger = await server.createUser();

        const { status, body } = await stranger.api.get(`/boards/${board.id}`);

        expect([status, body.code]).toEqual([404, 'boardNotFound']);
    });
});

describe('streaks and the weekly podium', () => {
    it('acceptance check 7: wins on Monday and Tuesday and no score on Wednesday give 2 wins and a streak of 2 on Tuesday', async () => {
        const { a, b, board } = await createGroup();
        for (const puzzleDay of [MONDAY, TUESDAY]) {
            await postWordle(a, 3, puzzleDay);
            await postWordle(b, 4, puzzleDay);
        }
        await postWordle(b, 4, WEDNESDAY);

        const tuesday = await getLeaderboard(b, board, TUESDAY);
        const wednesday = await getLeaderboard(b, board, WEDNESDAY);

        expect(tuesday.ranking[0]).toMatchObject({ userId: a.id, streak: 2 });
        expect(wednesday.pendingStreaks).toEqual([]);
        expect(wednesday.weeklyPodium).toEqual([
            { userId: a.id, rank: 1, winCount: 2 },
            { userId: b.id, rank: 2, winCount: 1 },
        ]);
    });

    it('continues a streak into a new week, whose podium starts again', async () => {
        const { a, board } = await createGroup();
        for (const puzzleDay of [MONDAY - 2, MONDAY - 1, MONDAY]) {
            await postWordle(a, 3, puzzleDay);
        }

        expect(await getLeaderboard(a, board, MONDAY)).toMatchObject({
            ranking: [{ streak: 3 }],
            weeklyPodium: [{ winCount: 1 }],
        });
    });

    it('keeps yesterday’s streak pending until the member plays', async () => {
        const { a, b, board } = await createGroup();
        await postWordle(a, 3, TODAY - 2);
        await postWordle(a, 3, TODAY - 1);
        await postWordle(b, 3, TODAY - 1);
        await postWordle(b, 'X', TODAY);

        expect((await getLeaderboard(b, board)).pendingStreaks).toEqual([
            { userId: a.id, streak: 2 },
        ]);
    });

    it('ends a streak when a late score beats one of its days', async () => {
        const { a, b, board } = await createGroup();
        for (const puzzleDay of [TODAY - 3, TODAY - 2, TODAY - 1, TODAY]) {
            await postWordle(a, 3, puzzleDay);
        }

        await postWordle(b, 2, TODAY - 2);

        expect((await getLeaderboard(a, board)).ranking).toMatchObject([
            { streak: 2 },
        ]);
    });
});
