import {
    act,
    fireEvent,
    screen,
    userEvent,
} from '@testing-library/react-native';

import * as gameTileModule from '@/components/games/GameTile';
import { navigationRef } from '@/navigation/routes';
import { addPendingPosts } from '@/stores/pendingPostsStore';
import {
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createBoardSummary,
    createHome,
} from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';

const FAMILY = createBoardSummary();
const BOOK_CLUB = createBoardSummary({
    id: 'board-books',
    name: 'Book club',
    gameId: 'connections',
});
const DAY_MS = 86_400_000;

function getRowNames() {
    return screen
        .getAllByText(/^(Family|Book club)$/)
        .map((name) => name.props.children);
}

async function selectMenuAction(title: string) {
    await userEvent.longPress(
        await screen.findByRole('button', { name: /^Family/ })
    );
    await pressSheetButton(title);
}

describe('states', () => {
    it('prompts to create or join without a board', async () => {
        await renderApp({ answers: { getHome: createHome([]) } });

        expect(
            await screen.findByText('Create or join a leaderboard.')
        ).toBeOnTheScreen();
    });

    it('shows a skeleton while loading', async () => {
        await renderApp({ answers: { getHome: NO_ANSWER } });

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('loads on Retry after an error', async () => {
        const { server } = await renderApp({
            answers: { getHome: NETWORK_ERROR },
        });
        await screen.findByText('That didn’t load');
        server.answers.getHome = createHome();

        await pressButton('Retry');

        expect(await screen.findByText('Family')).toBeOnTheScreen();
    });

    it('shows the saved boards under the banner after an offline start', async () => {
        const { phone, restartApp } = await renderApp();
        await phone.setOnline(false);

        await restartApp();

        expect(
            screen.getByText('Offline – showing saved data.')
        ).toBeOnTheScreen();
        expect(screen.getByText('Family')).toBeOnTheScreen();
    });
});

describe('not played today', () => {
    it('has one card for two boards of a game', async () => {
        await renderApp({
            answers: {
                getHome: createHome([
                    FAMILY,
                    { ...BOOK_CLUB, gameId: 'wordle' },
                ]),
            },
        });

        expect(
            await screen.findAllByRole('button', { name: /^Play / })
        ).toHaveLength(1);
    });

    it('opens the game’s page', async () => {
        const { phone } = await renderApp();

        await pressButton(/^Play Wordle/);

        expect(phone.adapters.links.openUrl).toHaveBeenCalledWith(
            'https://www.nytimes.com/games/wordle/index.html'
        );
    });

    it('disappears when everything is played', async () => {
        await renderApp({
            answers: { getHome: createHome([FAMILY], ['wordle']) },
        });
        await screen.findByText('Family');

        expect(screen.queryByText('Not played today')).toBeNull();
    });

    it.each([
        ['today', 'Wordle 2,031 3/6', 0],
        ['yesterday', 'Wordle 2,030 3/6', 1],
    ])(
        'with a queued score for %s (%s) has %i cards',
        async (_day, rawText, cardCount) => {
            const { phone } = await renderApp();
            await phone.setOnline(false);

            await act(async () => {
                await addPendingPosts([
                    {
                        kind: 'score',
                        id: 'queued',
                        gameId: 'wordle',
                        rawText,
                        state: 'queued',
                        createdAt: new Date().toISOString(),
                    },
                ]);
            });

            expect(
                screen.queryAllByRole('button', { name: /^Play / })
            ).toHaveLength(cardCount);
        }
    );

    it('returns at rollover while offline', async () => {
        const { phone } = await renderApp({
            answers: { getHome: createHome([FAMILY], ['wordle']) },
        });
        await phone.setOnline(false);
        jest.setSystemTime(Date.now() + DAY_MS / 2);

        await advanceTime(60_000);

        expect(screen.getByText('Not played today')).toBeOnTheScreen();
    });

    it('refetches at the moment of rollover', async () => {
        const home = createHome();
        home.games[0]!.nextRolloverAt = '2027-01-10T12:00:10Z';
        const { server } = await renderApp({ answers: { getHome: home } });

        await advanceTime(10_000);

        expect(server.getRequests('getHome')).toHaveLength(2);
    });

    it('refetches when the time zone changes', async () => {
        const { server, phone } = await renderApp();
        phone.state.timeZone = 'Pacific/Auckland';

        await advanceTime(60_000);

        expect(server.getRequests('getHome')).toHaveLength(2);
    });
});

describe('a phone whose clock is wrong', () => {
    async function renderWithClockError(errorMs: number, home = createHome()) {
        jest.setSystemTime(Date.now() + errorMs);
        const app = await renderApp({ answers: { getHome: home } });
        app.server.state.clockOffsetMs = -errorMs;
        await app.restartApp();
        await screen.findByText('Family');
        return app;
    }

    it('keeps the server’s puzzle day when it is a day ahead', async () => {
        await renderWithClockError(DAY_MS, createHome([FAMILY], ['wordle']));

        expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
        expect(screen.queryByText('Not played today')).toBeNull();
    });

    it('opens tomorrow’s leaderboard, not today’s, when it is a day ahead', async () => {
        const { server } = await renderWithClockError(DAY_MS);

        await act(async () =>
            navigationRef.navigate('Leaderboard', {
                boardId: BOARD_ID,
                puzzleDay: 2032,
            })
        );
        await advanceTime(100);

        expect(server.getRequests('getLeaderboard')[0].params.puzzleDay).toBe(
            2032
        );
    });

    it('does not refetch each minute when it is a day ahead', async () => {
        const { server } = await renderWithClockError(DAY_MS);
        const requestCount = server.getRequests('getHome').length;

        await advanceTime(120_000);

        expect(server.getRequests('getHome')).toHaveLength(requestCount);
    });

    it('accepts today’s result when it is two days behind', async () => {
        const { phone } = await renderWithClockError(-2 * DAY_MS);
        phone.state.clipboardText = 'Wordle 2,031 3/6';

        await pressButton('Paste a score');

        expect(await screen.findByText('Today · No. 2,031')).toBeOnTheScreen();
    });
});

describe('rows', () => {
    async function renderTwoBoards() {
        const { server } = await renderApp({
            answers: { getHome: createHome([FAMILY, BOOK_CLUB]) },
        });
        await screen.findByText('Book club');
        return async function receiveBoards(boards: (typeof FAMILY)[]) {
            server.answers.getHome = createHome(boards);
            await server.emit('board:changed', {
                boardId: BOOK_CLUB.id,
                change: 'activity',
            });
            await advanceTime(100);
        };
    }

    it('opens the leaderboard', async () => {
        await renderApp();

        await pressButton(/^Family/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'Leaderboard',
            params: { boardId: BOARD_ID },
        });
    });

    it('moves a board up on new activity', async () => {
        const receiveBoards = await renderTwoBoards();

        await receiveBoards([BOOK_CLUB, FAMILY]);

        expect(getRowNames()).toEqual(['Book club', 'Family']);
    });

    it('keeps the order until the finger lifts', async () => {
        const receiveBoards = await renderTwoBoards();
        fireEvent(screen.getByText('Leaderboards'), 'touchStart');

        await receiveBoards([BOOK_CLUB, FAMILY]);
        const namesWhileTouching = getRowNames();
        fireEvent(screen.getByText('Leaderboards'), 'touchEnd');

        expect([namesWhileTouching, getRowNames()]).toEqual([
            ['Family', 'Book club'],
            ['Book club', 'Family'],
        ]);
    });

    it('re-renders only the row that changed', async () => {
        const tileSpy = jest.spyOn(gameTileModule, 'GameTile');
        const receiveBoards = await renderTwoBoards();
        tileSpy.mockClear();

        await receiveBoards([{ ...BOOK_CLUB, gameId: 'krillion' }, FAMILY]);

        expect(tileSpy.mock.calls.map(([props]) => props.gameId)).toEqual([
            'krillion',
        ]);
    });

    it('refetches on a pull', async () => {
        const { server } = await renderApp();

        await act(async () =>
            screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh()
        );

        expect(server.getRequests('getHome')).toHaveLength(2);
    });
});

describe('long press', () => {
    it('marks a board unread at once', async () => {
        await renderApp({ answers: { updateMembership: NO_ANSWER } });

        await selectMenuAction('Mark unread');

        expect(
            await screen.findByRole('button', {
                name: /^Family, Wordle, unread/,
            })
        ).toBeOnTheScreen();
    });

    it('rolls a failed mute back with a message', async () => {
        await renderApp({
            answers: {
                updateMembership: createRefusal(
                    500,
                    'internalError',
                    'Try again.'
                ),
            },
        });

        await selectMenuAction('Mute');

        expect(
            await screen.findByText('Couldn’t mute the leaderboard.')
        ).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /muted/ })).toBeNull();
    });

    it('does not carry the Leave confirmation of a removed board to another', async () => {
        const { server } = await renderApp({
            answers: { getHome: createHome([FAMILY, BOOK_CLUB]) },
        });
        await selectMenuAction('Leave');
        server.answers.getHome = createHome([BOOK_CLUB]);
        await server.emit('board:changed', {
            boardId: BOOK_CLUB.id,
            change: 'activity',
        });
        await advanceTime(1000);

        await userEvent.longPress(
            screen.getByRole('button', { name: /^Book club/ })
        );

        expect(await screen.findByText('Mark unread')).toBeOnTheScreen();
        expect(screen.queryByText('Leave “Book club”?')).toBeNull();
    });

    it('leaves after a confirmation', async () => {
        const { server } = await renderApp();
        await selectMenuAction('Leave');

        await pressSheetButton('Leave');

        expect(server.getRequests('removeMember')[0]?.params).toEqual({
            id: BOARD_ID,
            userId: 'alex',
        });
    });
});
