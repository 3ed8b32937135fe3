import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as scoreDrawingModule from '@/components/scores/ScoreDrawing';
import { addPendingPosts } from '@/stores/pendingPostsStore';
import {
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createMember,
    createRankingEntry,
    TODAY,
} from '@/tests/support/fixtures';
import {
    createDeferredAnswer,
    createPlayedLeaderboard,
    getButton,
    openLeaderboard,
    publishLeaderboard,
    queryButton,
} from '@/tests/support/leaderboard';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
} from '@/tests/support/renderApp';

const YESTERDAY = createLeaderboard({
    puzzleDay: TODAY - 1,
    ranking: [createRankingEntry('sam', 1, 4)],
});

async function advanceToRollover() {
    jest.setSystemTime(new Date('2027-01-10T23:59:30Z'));
    await advanceTime(60_000);
    await advanceTime(100);
}

function answerByDay({ params }: FakeRequest) {
    return params.puzzleDay === undefined
        ? createPlayedLeaderboard()
        : { ...YESTERDAY, puzzleDay: Number(params.puzzleDay) };
}

function createFullLeaderboard() {
    const members = [
        createMember('Alex'),
        ...Array.from({ length: 49 }, (_, index) =>
            createMember(`Player${index + 1}`)
        ),
    ];
    return createPlayedLeaderboard({
        members,
        ranking: members.slice(0, 40).map(({ userId }, index) =>
            index < 12
                ? createRankingEntry(userId, 1, 3, {
                      streak: index === 1 ? 4 : 1,
                  })
                : createRankingEntry(userId, 13, 4)
        ),
    });
}

describe('medals', () => {
    it('shows gold with its streak, and silver', async () => {
        await openLeaderboard(
            createPlayedLeaderboard({
                ranking: [
                    createRankingEntry('maya', 1, 2, { streak: 3 }),
                    createRankingEntry('alex', 2, 3),
                ],
            })
        );

        expect(getButton(/^Gold: Maya/)).toHaveTextContent('1Maya🔥×32/6');
        expect(getButton(/^Silver: You/)).toHaveTextContent('2You3/6');
    });

    it('shows no flame for a sole player’s first win', async () => {
        await openLeaderboard(
            createLeaderboard({ ranking: [createRankingEntry('maya', 1, 6)] })
        );

        expect(getButton(/^Gold: Maya/)).toHaveTextContent('1Maya6/6');
    });

    it('shows two golds and a bronze', async () => {
        await openLeaderboard(
            createPlayedLeaderboard({
                ranking: [
                    createRankingEntry('alex', 1, 3),
                    createRankingEntry('maya', 1, 3),
                    createRankingEntry('sam', 3, 5),
                ],
            })
        );

        expect(screen.getAllByRole('button', { name: /^Gold/ })).toHaveLength(
            2
        );
        expect(getButton(/^Bronze: Sam/)).toBeOnTheScreen();
        expect(queryButton(/^Silver/)).toBeNull();
    });

    it('stacks 12 golds of 50 members and moves their streaks to the ranking', async () => {
        await openLeaderboard(createFullLeaderboard());

        expect(
            screen.getByLabelText(/^Gold: You, Player1 and 10 others/)
        ).toHaveTextContent(/12 tied/);
        expect(screen.getByLabelText(/^1st, Player1, /)).toHaveTextContent(
            /🔥×4/
        );
        expect(screen.getByText('40 of 50 played')).toBeOnTheScreen();
        expect(
            screen.getByText('Player40, Player41 and 8 others haven’t played')
        ).toBeOnTheScreen();
    });

    it('gives no medal when every result is unsolved', async () => {
        await openLeaderboard(
            createLeaderboard({
                ranking: [
                    createRankingEntry('maya', 1, 7, {
                        solved: false,
                        medal: null,
                        streak: 0,
                    }),
                ],
            })
        );

        expect(screen.getByText('Nobody has solved it yet.')).toBeOnTheScreen();
        expect(getButton(/^Maya, /)).toHaveTextContent('–MayaX/6');
        expect(queryButton(/^Gold/)).toBeNull();
    });

    it('opens a medalist’s stats', async () => {
        await openLeaderboard();

        await pressButton(/^Gold: Maya/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'MemberStats',
            params: { boardId: BOARD_ID, userId: 'maya' },
        });
    });
});

describe('ranking', () => {
    it.each([
        ['maptap', 762, '762'],
        ['crossword', 47, '0:47'],
    ] as const)(
        'shows a %s score of %d as %s',
        async (gameId, value, expected) => {
            await openLeaderboard(
                createLeaderboard({
                    gameId,
                    ranking: [
                        createRankingEntry('maya', 1, value, { rawText: '' }),
                    ],
                })
            );

            expect(getButton(/^1st, Maya/)).toHaveTextContent(
                `1Maya${expected}`
            );
        }
    );

    it('marks a late score', async () => {
        await openLeaderboard(
            createLeaderboard({
                ranking: [createRankingEntry('maya', 1, 2, { isLate: true })],
            })
        );

        expect(getButton(/^1st, Maya/)).toHaveTextContent(/Late/);
    });

    it('dims yesterday’s streak of a member who has not played', async () => {
        await openLeaderboard(
            createPlayedLeaderboard({
                pendingStreaks: [{ userId: 'sam', streak: 3 }],
            })
        );

        expect(screen.getByText('Sam hasn’t played')).toBeOnTheScreen();
        expect(
            screen.getByLabelText('3-day streak at stake')
        ).toHaveTextContent('🔥×3');
        expect(screen.getByText('🔥')).toHaveStyle({ opacity: 0.4 });
    });

    it('renders only the new row when a score takes the same rank as another', async () => {
        const { server } = await openLeaderboard(
            createPlayedLeaderboard({
                ranking: [
                    createRankingEntry('maya', 1, 2),
                    createRankingEntry('alex', 2, 3),
                ],
            })
        );
        const renderDrawing = jest.spyOn(scoreDrawingModule, 'ScoreDrawing');

        await publishLeaderboard(
            server,
            createPlayedLeaderboard({
                ranking: [
                    createRankingEntry('maya', 1, 2),
                    createRankingEntry('sam', 2, 3, {
                        rawText: 'Wordle 2,031 3/6*',
                    }),
                    createRankingEntry('alex', 2, 3),
                ],
            })
        );
        const renderedTexts = renderDrawing.mock.calls.map(
            ([props]) => props.rawText
        );
        renderDrawing.mockRestore();

        expect(renderedTexts).toEqual(['Wordle 2,031 3/6*']);
    });
});

describe('weekly podium', () => {
    const leaderboard = createPlayedLeaderboard({
        weeklyPodium: [
            { userId: 'maya', rank: 1, winCount: 2 },
            { userId: 'sam', rank: 1, winCount: 2 },
            { userId: 'alex', rank: 3, winCount: 1 },
        ],
        weekWinners: [
            ['maya', 'sam'],
            ['maya'],
            [],
            ['sam'],
            ['alex'],
            [],
            [],
        ].map((userIds, index) => ({ puzzleDay: TODAY - 6 + index, userIds })),
    });

    it('puts a tie on one step and names each day’s winners', async () => {
        await openLeaderboard(leaderboard);

        expect(screen.getByText('Jan 4 – 10')).toBeOnTheScreen();
        expect(
            getButton('1st of the week: Maya and Sam, 2 wins')
        ).toBeOnTheScreen();
        expect(getButton('3rd of the week: You, 1 win')).toBeOnTheScreen();
        expect(screen.getByLabelText('Monday: Maya and Sam')).toBeOnTheScreen();
        expect(screen.getByLabelText('Wednesday: no winner')).toBeOnTheScreen();
    });

    it('opens the stats of a tied member through a list', async () => {
        await openLeaderboard(leaderboard);

        await pressButton(/^1st of the week/);
        await pressSheetButton(/^Sam\W*$/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'MemberStats',
            params: { userId: 'sam' },
        });
    });

    it('opens the win tables of the day on screen', async () => {
        await openLeaderboard(answerByDay, {}, TODAY - 7);
        expect(screen.getByText('Last week')).toBeOnTheScreen();

        await pressButton(/All wins/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'WinTables',
            params: { puzzleDay: 2024 },
        });
    });
});

describe('date switcher', () => {
    it('keeps the day on screen until the next one has loaded', async () => {
        const { server } = await openLeaderboard();
        const answer = createDeferredAnswer();
        server.answers.getLeaderboard = answer.promise;

        await pressButton('Previous day');
        expect(screen.getByText('Yesterday · No. 2,030')).toBeBusy();
        expect(getButton(/^Gold: Maya/)).toBeOnTheScreen();
        await answer.resolve(YESTERDAY);

        expect(getButton(/^Gold: Sam/)).toBeOnTheScreen();
        expect(screen.getByText('You and Maya didn’t play')).toBeOnTheScreen();
    });

    it('announces the selected day to a screen reader', async () => {
        await openLeaderboard(answerByDay);

        await pressButton('Previous day');
        await advanceTime(100);

        expect(
            AccessibilityInfo.announceForAccessibility
        ).toHaveBeenLastCalledWith('Yesterday');
    });

    it('stops at the first and the last day', async () => {
        await openLeaderboard(createLeaderboard({ firstPuzzleDay: TODAY }));

        expect(getButton('Previous day')).toBeDisabled();
        expect(getButton('Next day')).toBeDisabled();
    });

    it('goes to tomorrow once a member has posted there', async () => {
        const { server } = await openLeaderboard(
            createLeaderboard({ lastPuzzleDay: TODAY + 1 })
        );
        server.answers.getLeaderboard = answerByDay;

        await pressButton('Next day');

        expect(
            await screen.findByText('Tomorrow · No. 2,032')
        ).toBeOnTheScreen();
    });

    it('returns to today with one tap', async () => {
        await openLeaderboard(answerByDay, {}, 1234);

        await pressButton('Back to today');

        expect(await screen.findByText('Today · No. 2,031')).toBeOnTheScreen();
        expect(queryButton('Back to today')).toBeNull();
    });

    it('moves on at rollover, also when it was opened for today’s number', async () => {
        const { server } = await openLeaderboard(answerByDay, {}, TODAY);
        server.answers.getLeaderboard = createLeaderboard({
            puzzleDay: TODAY + 1,
            currentPuzzleDay: TODAY + 1,
            nextRolloverAt: '2027-01-12T00:00:00Z',
        });

        await advanceToRollover();

        expect(screen.getByText('Today · No. 2,032')).toBeOnTheScreen();
        expect(
            server.getRequests('getLeaderboard').at(-1)!.params.puzzleDay
        ).toBeUndefined();
    });

    it('calls the cached day yesterday after a rollover offline', async () => {
        const { phone } = await openLeaderboard();
        await phone.setOnline(false);

        await advanceToRollover();

        expect(screen.getByText('Yesterday · No. 2,031')).toBeOnTheScreen();
    });

    it('stays usable on a day that is not cached offline', async () => {
        const { phone } = await openLeaderboard();
        await phone.setOnline(false);

        await pressButton('Previous day');
        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
        await pressButton('Next day');

        expect(getButton(/^Gold: Maya/)).toBeOnTheScreen();
    });
});

describe('states', () => {
    it.each([undefined, TODAY, TODAY - 1])(
        'opens day %s with one request',
        async (puzzleDay) => {
            const { server } = await openLeaderboard(
                answerByDay,
                {},
                puzzleDay
            );

            expect(server.getRequests('getLeaderboard')).toHaveLength(1);
        }
    );

    it('shows a skeleton while loading', async () => {
        await openLeaderboard(NO_ANSWER);

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('loads on Retry after an error', async () => {
        const { server } = await openLeaderboard(NETWORK_ERROR);
        await screen.findByText('That didn’t load');
        server.answers.getLeaderboard = createPlayedLeaderboard();

        await pressButton('Retry');

        expect(await screen.findByText('2 of 3 played')).toBeOnTheScreen();
    });

    it('keeps the standings offline, under the banner', async () => {
        const { phone } = await openLeaderboard();

        await phone.setOnline(false);

        expect(
            screen.getByText('Offline – showing saved data.')
        ).toBeOnTheScreen();
        expect(screen.getByText('2 of 3 played')).toBeOnTheScreen();
    });

    it('offers Play on a day without scores', async () => {
        const { phone } = await openLeaderboard(createLeaderboard());
        expect(screen.getByText('No scores yet.')).toBeOnTheScreen();

        await pressButton('Play Wordle');

        expect(phone.adapters.links.openUrl).toHaveBeenCalledWith(
            expect.stringContaining('nytimes.com')
        );
    });

    it('hands the clipboard to Paste', async () => {
        const { phone } = await openLeaderboard(createLeaderboard());
        phone.state.clipboardText = 'Wordle 2,031 3/6';

        await pressButton('Paste');

        expect(getCurrentRoute()).toMatchObject({
            name: 'Paste',
            params: { text: 'Wordle 2,031 3/6' },
        });
    });

    it('does not offer Play to a viewer who has played', async () => {
        await openLeaderboard();

        expect(queryButton('Play Wordle')).toBeNull();
    });

    it('counts the viewer’s queued score as played', async () => {
        const { phone } = await openLeaderboard(createLeaderboard());
        await phone.setOnline(false);

        await act(async () => {
            await addPendingPosts([
                {
                    kind: 'score',
                    id: 'queued',
                    gameId: 'wordle',
                    rawText: 'Wordle 2,031 4/6',
                    createdAt: '2027-01-10T12:00:00Z',
                    state: 'queued',
                },
            ]);
        });

        expect(screen.getByText('4/6')).toBeOnTheScreen();
        expect(
            screen.getByText('Maya and Sam haven’t played')
        ).toBeOnTheScreen();
        expect(queryButton('Play Wordle')).toBeNull();
    });

    it('asks the only member to invite friends', async () => {
        await openLeaderboard(
            createLeaderboard({ members: [createMember('Alex')] })
        );

        await pressButton('Invite friends');

        expect(getCurrentRoute().name).toBe('Invite');
    });

    it.each([
        [0, 'Chat'],
        [3, 'Chat, 3 new'],
        [100, 'Chat, 99+ new'],
    ])(
        'labels the Chat button for %d unread messages "%s"',
        async (unreadMessageCount, label) => {
            await openLeaderboard(createLeaderboard({ unreadMessageCount }));

            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
    );
});
