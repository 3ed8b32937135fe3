import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createMember,
} from '@/tests/support/fixtures';
import { publishLeaderboard, queryButton } from '@/tests/support/leaderboard';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import { createDistribution, createMemberStats } from '@/tests/support/stats';

const NO_SCORES = createMemberStats({ playedCount: 0, average: null });

async function renderCard(userId: string, answers: Answers = {}) {
    const app = await renderApp({
        route: ['MemberStats', { boardId: BOARD_ID, userId }],
        answers: { getMemberStats: createMemberStats(), ...answers },
    });
    await advanceTime(100);
    return app;
}

function getChart(name: string) {
    return screen.getByRole('img', { name });
}

describe('another member’s card', () => {
    it('shows the days played, wins, best streak, average and medals', async () => {
        await renderCard('maya');

        expect(screen.getByLabelText('Days played: 12')).toBeVisible();
        expect(screen.getByLabelText('Wins: 5')).toBeVisible();
        expect(screen.getByLabelText('Best streak: 3')).toBeVisible();
        expect(screen.getByLabelText('Avg guesses: 3.5')).toBeVisible();
        expect(getChart('Medals: 5 gold, 4 silver, 1 bronze')).toBeVisible();
    });

    it('gives each chart a spoken summary', async () => {
        await renderCard('maya');

        expect(
            [
                'Maya leads by 2. Maya did better on 5 days, you on 3, with 1 tie.',
                'Scores: 2 of 6 on 1 day, 3 of 6 on 4 days, 4 of 6 on 6 days, not solved on 1 day',
                'Played 3 of the last 30 days: 1 gold, 1 silver, 0 bronze',
            ].map(getChart)
        ).toHaveLength(3);
    });

    it.each([
        [1, 4, 0, 'You lead by 3'],
        [2, 2, 1, 'All square'],
        [0, 0, 0, 'Your record starts on the first day you both play.'],
    ])(
        'describes a record of %i to %i with %i ties as "%s"',
        async (memberWinCount, viewerWinCount, tieCount, expectedText) => {
            await renderCard('maya', {
                getMemberStats: createMemberStats({
                    headToHead: { memberWinCount, viewerWinCount, tieCount },
                }),
            });

            expect(screen.getByText(expectedText)).toBeVisible();
        }
    );

    it.each([
        [
            'connections',
            0.5,
            '0.5',
            'Scores: Perfect on 2 days, 1 mistake on 1 day',
        ],
        [
            'timeguessr',
            24_350.4,
            '24,350',
            'Scores: under 25k on 2 days, 25k and up on 1 day',
        ],
        [
            'crossword',
            14.6,
            '0:15',
            'Scores: under 0:15 on 2 days, 0:15 and up on 1 day',
        ],
    ] as const)(
        'uses the unit of %s',
        async (gameId, average, expectedAverage, expectedSummary) => {
            await renderCard('maya', {
                getLeaderboard: createLeaderboard({ gameId }),
                getMemberStats: createMemberStats({
                    average,
                    distribution: createDistribution(gameId, [2, 1]),
                }),
            });

            expect(screen.getByText(expectedAverage)).toBeVisible();
            expect(getChart(expectedSummary)).toBeVisible();
        }
    );

    it('has no average without a solved puzzle', async () => {
        await renderCard('maya', {
            getMemberStats: createMemberStats({ average: null }),
        });

        expect(screen.getByLabelText('Avg guesses: none yet')).toBeVisible();
    });

    it('keeps Block and Report for a member with no scores', async () => {
        await renderCard('maya', { getMemberStats: NO_SCORES });

        expect(screen.getByText('No scores yet')).toBeVisible();
        expect(queryButton('Block Maya')).toBeVisible();
        expect(queryButton('Report Maya')).toBeVisible();
    });

    it('opens Report for the member', async () => {
        await renderCard('maya');

        await pressButton('Report Maya');

        expect(getCurrentRoute()).toMatchObject({
            name: 'Report',
            params: { boardId: BOARD_ID, userId: 'maya' },
        });
    });

    it('follows a new score', async () => {
        const { server } = await renderCard('maya');
        server.answers.getMemberStats = createMemberStats({ playedCount: 13 });

        await publishLeaderboard(server, createLeaderboard());

        expect(screen.getByLabelText('Days played: 13')).toBeVisible();
    });
});

describe('the viewer’s own card', () => {
    it('has no record, Block or Report', async () => {
        await renderCard('alex', {
            getMemberStats: createMemberStats({ headToHead: null }),
        });

        expect(screen.getByText('You')).toBeVisible();
        expect(screen.queryByText('Against you')).toBeNull();
        expect(queryButton(/^(Block|Report) Alex/)).toBeNull();
    });

    it('opens the game when there are no scores', async () => {
        const { phone } = await renderCard('alex', {
            getMemberStats: NO_SCORES,
        });

        await pressButton('Play Wordle');

        expect(phone.adapters.links.openUrl).toHaveBeenCalledWith(
            expect.stringContaining('/wordle')
        );
    });
});

describe('the card of a member who has left', () => {
    it('says so when the cached board still lists the member', async () => {
        await renderCard('maya', {
            getMemberStats: createRefusal(404, 'memberNotFound', 'Not found'),
        });

        expect(screen.getByText('No longer a member')).toBeVisible();
    });

    it('replaces the figures when the member leaves while it is open', async () => {
        const { server } = await renderCard('maya');

        await publishLeaderboard(
            server,
            createLeaderboard({ members: [createMember('Alex')] })
        );

        expect(screen.getByText('No longer a member')).toBeVisible();
        expect(screen.queryByLabelText('Days played: 12')).toBeNull();
    });
});

describe('a card without data', () => {
    it('shows the member above a skeleton', async () => {
        await renderCard('maya', { getMemberStats: NO_ANSWER });

        expect(screen.getByRole('heading', { name: 'Maya' })).toBeVisible();
        expect(screen.getByLabelText('Loading')).toBeVisible();
    });

    it('loads on Retry after a failure', async () => {
        const { server } = await renderCard('maya', {
            getMemberStats: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        server.answers.getMemberStats = createMemberStats();

        await pressButton('Retry');

        expect(await screen.findByLabelText('Days played: 12')).toBeVisible();
    });

    it('does not infer a departure from an outdated list of members', async () => {
        const { phone } = await renderCard('maya');
        await act(async () => navigationRef.goBack());
        await phone.setOnline(false);
        await advanceTime(61_000);

        await act(async () =>
            navigationRef.navigate('MemberStats', {
                boardId: BOARD_ID,
                userId: 'theo',
            })
        );

        expect(await screen.findByText('You’re offline')).toBeVisible();
    });

    it('says that the phone is offline', async () => {
        const { phone } = await renderCard('maya', {
            getMemberStats: NETWORK_ERROR,
        });

        await phone.setOnline(false);

        expect(await screen.findByText('You’re offline')).toBeVisible();
    });
});
