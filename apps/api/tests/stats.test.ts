import { describe, expect, it } from 'vitest';

import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import { getMemberStats, getWinTables } from '@/tests/support/standings';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function createPair(gameId = 'wordle') {
    const viewer = await server.createUser();
    const member = await server.createUser();
    const board = await createBoard(viewer, { gameId, members: [member] });
    return { viewer, member, board };
}

describe('member stats', () => {
    it('summarizes a member’s scores and their record against the viewer', async () => {
        const { viewer, member, board } = await createPair();
        await postWordle(member, 2, 2001);
        await postWordle(member, 3, 2002);
        await postWordle(viewer, 3, 2002);
        await postWordle(member, 5, 2030);
        await postWordle(viewer, 4, 2030);
        await postWordle(member, 'X', 2031);
        await postWordle(viewer, 6, 2031);

        expect(await getMemberStats(viewer, board, member)).toEqual({
            currentPuzzleDay: 2031,
            playedCount: 4,
            winCount: 2,
            medalCounts: { gold: 2, silver: 1, bronze: 0 },
            bestStreak: 2,
            average: 10 / 3,
            distribution: [
                { label: '1', count: 0 },
                { label: '2', count: 1 },
                { label: '3', count: 1 },
                { label: '4', count: 0 },
                { label: '5', count: 1 },
                { label: '6', count: 0 },
                { label: 'X', count: 1 },
            ],
            recentScores: [
                { puzzleDay: 2002, value: 3, solved: true, medal: 'gold' },
                { puzzleDay: 2030, value: 5, solved: true, medal: 'silver' },
                { puzzleDay: 2031, value: 7, solved: false, medal: null },
            ],
            headToHead: { memberWinCount: 0, viewerWinCount: 2, tieCount: 1 },
        });
    });

    it('has no average and no record on the card of a viewer without scores', async () => {
        const { viewer, board } = await createPair();

        expect(await getMemberStats(viewer, board, viewer)).toMatchObject({
            playedCount: 0,
            bestStreak: 0,
            average: null,
            headToHead: null,
        });
    });

    it('puts a value at a bucket’s edge into the right bucket', async () => {
        const { viewer, member, board } = await createPair('timeguessr');
        for (const [index, points] of [0, 24_999, 25_000, 50_000].entries()) {
            await postScore(
                member,
                `TimeGuessr #${1300 + index} — ${points}/50,000`
            ).expect(201);
        }

        const { distribution } = await getMemberStats(viewer, board, member);

        expect(distribution.map(({ count }) => count)).toEqual([
            2, 1, 0, 0, 0, 1,
        ]);
    });

    it('leaves out scores from before the member joined', async () => {
        const viewer = await server.createUser();
        const member = await server.createUser();
        await postWordle(member, 3, 2030);
        const board = await createBoard(viewer, { members: [member] });

        expect((await getMemberStats(viewer, board, member)).playedCount).toBe(
            0
        );
    });

    it('answers 404 to a non-member and about a non-member', async () => {
        const { viewer, board } = await createPair();
        const stranger = await server.createUser();

        const responses = [
            await stranger.api.get(
                `/boards/${board.id}/members/${viewer.id}/stats`
            ),
            await viewer.api.get(
                `/boards/${board.id}/members/${stranger.id}/stats`
            ),
        ];

        expect(responses).toMatchObject([
            { status: 404, body: { code: 'boardNotFound' } },
            { status: 404, body: { code: 'memberNotFound' } },
        ]);
    });
});

describe('win tables', () => {
    it('ranks every member in the week, the month and all time', async () => {
        const { viewer, member, board } = await createPair();
        await postWordle(member, 3, 2031);
        await postWordle(viewer, 3, 2022);
        await postWordle(viewer, 3, 2021);

        expect(await getWinTables(viewer, board)).toEqual({
            puzzleDay: 2031,
            week: [
                { userId: member.id, rank: 1, winCount: 1 },
                { userId: viewer.id, rank: 2, winCount: 0 },
            ],
            month: [
                { userId: viewer.id, rank: 1, winCount: 1 },
                { userId: member.id, rank: 1, winCount: 1 },
            ],
            allTime: [
                { userId: viewer.id, rank: 1, winCount: 2 },
                { userId: member.id, rank: 2, winCount: 1 },
            ],
        });
    });

    it('answers 404 to a non-member', async () => {
        const { board } = await createPair();
        const stranger = await server.createUser();

        const { status } = await stranger.api.get(`/boards/${board.id}/wins`);

        expect(status).toBe(404);
    });
});
