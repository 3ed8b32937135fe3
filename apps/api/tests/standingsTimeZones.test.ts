import { describe, expect, it } from 'vitest';

import { createBoard, postScore, postWordle } from '@/tests/support/boards';
import { getLeaderboard, getWinTables } from '@/tests/support/standings';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function createWorldwideGroup(gameId = 'wordle') {
    const [auckland, london, losAngeles] = await Promise.all([
        server.createUser({ timeZone: 'Pacific/Auckland' }),
        server.createUser({ timeZone: 'Europe/London' }),
        server.createUser({ timeZone: 'America/Los_Angeles' }),
    ]);
    const board = await createBoard(london, {
        gameId,
        members: [auckland, losAngeles],
    });
    return { auckland, london, losAngeles, board };
}

describe('a board across Auckland, London and Los Angeles', () => {
    it('opens on each member’s own puzzle day', async () => {
        const { auckland, london, losAngeles, board } =
            await createWorldwideGroup();

        expect([
            await getLeaderboard(auckland, board),
            await getLeaderboard(london, board),
            await getLeaderboard(losAngeles, board),
        ]).toMatchObject([
            { puzzleDay: 2032, nextRolloverAt: '2027-01-11T11:00:00.000Z' },
            { puzzleDay: 2031, nextRolloverAt: '2027-01-11T00:00:00.000Z' },
            { puzzleDay: 2031, nextRolloverAt: '2027-01-11T08:00:00.000Z' },
        ]);
    });

    it('opens on one day for a game with a fixed zone', async () => {
        const { auckland, losAngeles, board } =
            await createWorldwideGroup('krillion');

        expect([
            await getLeaderboard(auckland, board),
            await getLeaderboard(losAngeles, board),
        ]).toMatchObject([{ puzzleDay: 179 }, { puzzleDay: 179 }]);
    });

    it('extends the date range past today once Auckland has posted', async () => {
        const { auckland, london, board } = await createWorldwideGroup();

        await postWordle(auckland, 3, 2032);

        expect(await getLeaderboard(london, board)).toMatchObject({
            firstPuzzleDay: 2031,
            lastPuzzleDay: 2032,
            ranking: [],
            weeklyPodium: [],
        });
    });

    it('ranks one puzzle together although it was played 44 hours apart', async () => {
        const { auckland, london, losAngeles, board } =
            await createWorldwideGroup();
        server.setTime('2027-01-10T11:30:00Z');
        await postWordle(auckland, 4, 2032);
        server.setTime('2027-01-11T12:00:00Z');
        await postWordle(london, 3, 2032);
        server.setTime('2027-01-12T07:30:00Z');
        await postWordle(losAngeles, 2, 2032);

        expect((await getLeaderboard(losAngeles, board)).ranking).toMatchObject(
            [
                { userId: losAngeles.id, medal: 'gold', isLate: false },
                { userId: london.id, medal: 'silver', isLate: false },
                { userId: auckland.id, medal: 'bronze', isLate: false },
            ]
        );
    });

    it('moves to the next day when the phone changes its zone', async () => {
        const { london, board } = await createWorldwideGroup();

        const { body } = await london.api
            .get(`/boards/${board.id}`)
            .set('X-Time-Zone', 'Pacific/Auckland');

        expect(body.currentPuzzleDay).toBe(2032);
    });
});

describe('calendar boundaries', () => {
    it.each([
        ['23', '2027-03-14T08:30:00Z', '2027-03-15T07:10:00Z', 2094],
        ['25', '2026-11-01T07:30:00Z', '2026-11-02T08:10:00Z', 1961],
    ])(
        'continues a streak over a %s-hour day',
        async (_, firstTime, secondTime, firstDay) => {
            const { losAngeles, board } = await createWorldwideGroup();
            server.setTime(firstTime);
            await postWordle(losAngeles, 3, firstDay);
            server.setTime(secondTime);
            await postWordle(losAngeles, 3, firstDay + 1);

            expect(
                (await getLeaderboard(losAngeles, board)).ranking
            ).toMatchObject([{ streak: 2 }]);
        }
    );

    it('keeps the week and the streak over New Year and starts a new month', async () => {
        const { london, board } = await createWorldwideGroup();
        server.setTime('2027-01-01T12:00:00Z');
        await postWordle(london, 3, 2021);
        await postWordle(london, 3, 2022);

        const { week, month } = await getWinTables(london, board);

        expect((await getLeaderboard(london, board)).ranking).toMatchObject([
            { streak: 2 },
        ]);
        expect([week[0].winCount, month[0].winCount]).toEqual([2, 1]);
    });

    it('dates a MapTap result of December 31, shared on January 1, in the old year', async () => {
        const user = await server.createUser();
        server.setTime('2027-01-01T00:05:00Z');

        const { body } = await postScore(
            user,
            'www.maptap.gg December 31\nFinal score: 851'
        ).expect(201);

        expect(body.puzzleDay).toBe(923);
    });
});
