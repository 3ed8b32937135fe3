import { screen, userEvent } from '@testing-library/react-native';

import {
    type Answers,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID, TODAY } from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import { createMemberStats } from '@/tests/support/stats';

function createTable(...rows: [string, number, number][]) {
    return rows.map(([userId, rank, winCount]) => ({ userId, rank, winCount }));
}

const NO_WINS = createTable(['alex', 1, 0], ['maya', 1, 0], ['sam', 1, 0]);
const TABLES = {
    puzzleDay: TODAY,
    week: createTable(['maya', 1, 4], ['alex', 2, 1], ['sam', 3, 0]),
    month: createTable(['maya', 1, 5], ['alex', 1, 5], ['sam', 3, 2]),
    allTime: createTable(['sam', 1, 12], ['maya', 2, 7], ['alex', 3, 6]),
};

async function renderTables(
    getWinTables: Answers['getWinTables'] = TABLES,
    puzzleDay?: number
) {
    const app = await renderApp({
        route: ['WinTables', { boardId: BOARD_ID, puzzleDay }],
        answers: { getWinTables, getMemberStats: createMemberStats() },
    });
    await advanceTime(100);
    return app;
}

function selectPeriod(name: string) {
    return userEvent.press(screen.getByRole('tab', { name }));
}

function listRowLabels() {
    return screen
        .getAllByRole('button', { name: /, (\d+|no) wins?$/ })
        .map((row) => row.props.accessibilityLabel);
}

it('starts on the week, and gives no rank to a member without wins', async () => {
    await renderTables();

    expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
    expect(screen.getByText('Jan 4 – 10')).toBeVisible();
    expect(listRowLabels()).toEqual([
        '1st, Maya, 4 wins',
        '2nd, You, 1 win',
        'Sam, no wins',
    ]);
});

it('names the month and everybody who is tied on top', async () => {
    await renderTables();

    await selectPeriod('Month');

    expect(screen.getByText('January 2027')).toBeVisible();
    expect(screen.getByText('You and Maya')).toBeVisible();
    expect(listRowLabels()).toEqual([
        'Tied 1st, Maya, 5 wins',
        'Tied 1st, You, 5 wins',
        '3rd, Sam, 2 wins',
    ]);
});

it('dates all time from the board’s first score', async () => {
    await renderTables();

    await selectPeriod('All time');

    expect(screen.getByText('Since Dec 21, 2026')).toBeVisible();
    expect(screen.getByText('On top with 12 wins')).toBeVisible();
});

it('shows the week of the route’s puzzle day', async () => {
    await renderTables(
        ({ params }) => ({ ...TABLES, puzzleDay: params.puzzleDay }),
        TODAY - 10
    );

    expect(screen.getByText('Dec 28 – Jan 3')).toBeVisible();
});

it('opens a member’s card from their row', async () => {
    await renderTables();

    await pressButton('Sam, no wins');

    expect(getCurrentRoute()).toMatchObject({
        name: 'MemberStats',
        params: { boardId: BOARD_ID, userId: 'sam' },
    });
});

it('leads from an empty week to all time', async () => {
    await renderTables({ ...TABLES, week: NO_WINS });
    expect(screen.getByText('No wins this week')).toBeVisible();

    await pressButton('See all time');

    expect(screen.getByText('On top with 12 wins')).toBeVisible();
});

it('offers today’s puzzle when nobody has ever won', async () => {
    await renderTables({
        puzzleDay: TODAY,
        week: NO_WINS,
        month: NO_WINS,
        allTime: NO_WINS,
    });

    expect(screen.getByText('No wins yet')).toBeVisible();
    expect(screen.getByText('Play today’s puzzle')).toBeVisible();
});

it('shows a skeleton while loading', async () => {
    await renderTables(NO_ANSWER);

    expect(screen.getByLabelText('Loading')).toBeVisible();
});

it('loads on Retry after a failure', async () => {
    const { server } = await renderTables(NETWORK_ERROR);
    await screen.findByText('That didn’t load');
    server.answers.getWinTables = TABLES;

    await pressButton('Retry');

    expect(await screen.findByText('On top with 4 wins')).toBeVisible();
});

it('keeps the loaded tables offline', async () => {
    const { phone } = await renderTables();

    await phone.setOnline(false);

    expect(screen.getByText('Offline – showing saved data.')).toBeVisible();
    expect(screen.getByText('On top with 4 wins')).toBeVisible();
});
