import { getGame, getPuzzleDay } from '@daymedal/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createBoard, postScore } from '@/tests/support/boards';
import { createReferenceBoard } from '@/tests/support/referenceBoard';
import {
    getLeaderboard,
    getMemberStats,
    getWinTables,
} from '@/tests/support/standings';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

const USER_COUNT = 5;
const DAY_MS = 86_400_000;
/** Days 0 to 7 run from Thursday, December 31, over a new month and week. */
const FIRST_DATE = '2026-12-31';
const DAY_COUNT = 8;
const MONDAY_INDEX = 4;
const PARAMETERS = { seed: 2031, numRuns: 6, endOnFailure: true };

const GAME_CASES = [
    {
        gameId: 'wordle',
        results: [2, 3, 4, 5, 7].map((value) => ({ value, solved: value < 7 })),
        formatText: (puzzleDay, { value, solved }) =>
            `Wordle ${puzzleDay} ${solved ? value : 'X'}/6`,
    },
    {
        gameId: 'timeguessr',
        results: [0, 24_999, 25_000, 41_000, 50_000].map((value) => ({
            value,
            solved: true,
        })),
        formatText: (puzzleDay, { value }) =>
            `TimeGuessr #${puzzleDay} — ${value}/50,000`,
    },
] as const;

/** Per day, the posts, joins and leaves in the order in which they arrive. */
const historyArbitrary = fc.array(
    fc.array(
        fc.record({
            userIndex: fc.nat(USER_COUNT - 1),
            resultIndex: fc.nat(4),
            dayOffset: fc.constantFrom(0, 0, 0, 0, 0, -1, -3, 1),
            togglesMembership: fc.nat(11).map((number) => number === 5),
        }),
        { minLength: 4, maxLength: 10 }
    ),
    { minLength: DAY_COUNT, maxLength: DAY_COUNT }
);

function sortByUserId<Row extends { userId: string }>(rows: Row[]) {
    return rows.toSorted((a, b) => a.userId.localeCompare(b.userId));
}

function isSameWeek(dayIndex: number, otherIndex: number) {
    return (
        Math.floor((dayIndex - MONDAY_INDEX) / 7) ===
        Math.floor((otherIndex - MONDAY_INDEX) / 7)
    );
}

describe.each(GAME_CASES)('$gameId', ({ gameId, results, formatText }) => {
    const firstDay = getPuzzleDay(gameId, FIRST_DATE);
    const lastDay = firstDay + DAY_COUNT - 1;

    function setDay(dayIndex: number) {
        const noon = Date.parse(`${FIRST_DATE}T12:00:00Z`) + dayIndex * DAY_MS;
        server.setTime(new Date(noon).toISOString());
    }

    /** Applies `history` to the server and to the reference. The viewer never leaves. */
    async function replayHistory(history) {
        setDay(0);
        const users = await Promise.all(
            Array.from({ length: USER_COUNT }, () => server.createUser())
        );
        const viewer = users[0]!;
        const board = await createBoard(viewer, {
            gameId,
            members: users.slice(1, -1),
        });
        const reference = createReferenceBoard(getGame(gameId).scoreKind);
        users.slice(0, -1).forEach((user) => reference.join(user.id, firstDay));

        for (const [dayIndex, actions] of history.entries()) {
            setDay(dayIndex);
            for (const action of actions) {
                const user = users[action.userIndex]!;
                if (!action.togglesMembership || user === viewer) {
                    const puzzleDay = firstDay + dayIndex + action.dayOffset;
                    const result = results[action.resultIndex];
                    const isNew = reference.post({
                        userId: user.id,
                        puzzleDay,
                        ...result,
                    });
                    await postScore(user, formatText(puzzleDay, result)).expect(
                        isNew ? 201 : 409
                    );
                } else if (reference.memberIds.has(user.id)) {
                    reference.leave(user.id);
                    await user.api
                        .delete(`/boards/${board.id}/members/${user.id}`)
                        .expect(204);
                } else {
                    reference.join(user.id, firstDay + dayIndex);
                    await user.api
                        .post('/boards/join')
                        .send({ code: board.code })
                        .expect(200);
                }
            }
        }
        const members = users.filter((user) =>
            reference.memberIds.has(user.id)
        );
        return { viewer, members, board, reference };
    }

    it('has the reference’s ranks, medals, streaks and weekly podium on every day', async () => {
        await fc.assert(
            fc.asyncProperty(historyArbitrary, async (history) => {
                const { viewer, members, board, reference } =
                    await replayHistory(history);

                for (let day = firstDay - 1; day <= lastDay; day += 1) {
                    const actual = await getLeaderboard(viewer, board, day);
                    const ranking = reference.getRanking(day);
                    const podium = reference
                        .getWinTable((other) =>
                            isSameWeek(day - firstDay, other - firstDay)
                        )
                        .filter((row) => row.winCount > 0 && row.rank <= 3);
                    const pendingStreaks = members
                        .filter(
                            ({ id }) =>
                                !ranking.some((entry) => entry.userId === id)
                        )
                        .map(({ id }) => ({
                            userId: id,
                            streak: reference.getStreak(id, day - 1),
                        }))
                        .filter(({ streak }) => streak > 0 && day === lastDay);

                    expect(sortByUserId(actual.ranking)).toMatchObject(
                        sortByUserId(ranking)
                    );
                    expect(sortByUserId(actual.weeklyPodium)).toEqual(
                        sortByUserId(podium)
                    );
                    expect(sortByUserId(actual.pendingStreaks)).toEqual(
                        sortByUserId(pendingStreaks)
                    );
                }
            }),
            PARAMETERS
        );
    });

    it('has the reference’s win tables and member stats', async () => {
        await fc.assert(
            fc.asyncProperty(historyArbitrary, async (history) => {
                const { viewer, members, board, reference } =
                    await replayHistory(history);

                const tables = await getWinTables(viewer, board);
                expect(
                    [tables.week, tables.month, tables.allTime].map(
                        sortByUserId
                    )
                ).toEqual(
                    [
                        reference.getWinTable(
                            (day) => day >= firstDay + MONDAY_INDEX
                        ),
                        reference.getWinTable((day) => day > firstDay),
                        reference.getWinTable(() => true),
                    ].map(sortByUserId)
                );

                for (const member of members) {
                    const { scores, ...totals } = reference.getStats(
                        member.id,
                        viewer.id
                    );
                    const distribution = getGame(
                        gameId
                    ).distributionBuckets.map(
                        ({ label, maximumValue }, index, buckets) => ({
                            label,
                            count: scores.filter(
                                ({ value }) =>
                                    value <= maximumValue &&
                                    value >
                                        (buckets[index - 1]?.maximumValue ?? -1)
                            ).length,
                        })
                    );

                    expect(await getMemberStats(viewer, board, member)).toEqual(
                        {
                            ...totals,
                            currentPuzzleDay: lastDay,
                            distribution,
                            recentScores: scores.filter(
                                (score) => score.puzzleDay <= lastDay
                            ),
                        }
                    );
                }
            }),
            { ...PARAMETERS, seed: 2032 }
        );
    });
});
