import dayjs from 'dayjs';

import type { Home } from '@/api/types';
import { createReminders } from '@/lib/reminders';
import { createBoardSummary, createHome } from '@/tests/support/fixtures';

const EVENING = { hour: 19, minute: 0 };
const NOON = new Date('2027-01-10T12:00');

/** `rolloverTime` is local, like every time in this file. */
function createHomeWithGames(
    gameIds: Home['games'][number]['gameId'][],
    playedGameIds: string[] = [],
    rolloverTime = '2027-01-11T00:00'
) {
    const home = createHome(
        gameIds.map((gameId) => createBoardSummary({ id: gameId, gameId })),
        playedGameIds
    );
    for (const game of home.games) {
        game.nextRolloverAt = new Date(rolloverTime).toISOString();
    }
    return home;
}

function listTimes(...parameters: Parameters<typeof createReminders>) {
    return createReminders(...parameters).map(({ date }) =>
        dayjs(date).format('MM-DD HH:mm')
    );
}

function createQueuedWordle(puzzleNumber: string) {
    return {
        gameId: 'wordle' as const,
        rawText: `Wordle ${puzzleNumber} 1/6\n\n🟩🟩🟩🟩🟩`,
        createdAt: NOON.toISOString(),
    };
}

it('covers 60 days, which is within the limit of iOS', () => {
    const times = listTimes(EVENING, createHomeWithGames(['wordle']), [], NOON);

    expect(times).toHaveLength(60);
    expect([times[0], times.at(-1)]).toEqual(['01-10 19:00', '03-10 19:00']);
});

it('starts tomorrow once the time has come', () => {
    const home = createHomeWithGames(['wordle']);

    expect(listTimes({ hour: 12, minute: 0 }, home, [], NOON)[0]).toBe(
        '01-11 12:00'
    );
});

it('skips today when everything is played', () => {
    const home = createHomeWithGames(['wordle'], ['wordle']);

    expect(listTimes(EVENING, home, [], NOON)[0]).toBe('01-11 19:00');
});

it('counts a queued score as played', () => {
    const home = createHomeWithGames(['wordle']);

    expect(
        listTimes(EVENING, home, [createQueuedWordle('2,031')], NOON)[0]
    ).toBe('01-11 19:00');
});

it('does not count a queued score of an earlier puzzle', () => {
    const home = createHomeWithGames(['wordle']);

    expect(
        listTimes(EVENING, home, [createQueuedWordle('2,030')], NOON)[0]
    ).toBe('01-10 19:00');
});

it('reminds today of a played game that rolls over before the time', () => {
    const home = createHomeWithGames(
        ['timeguessr'],
        ['timeguessr'],
        '2027-01-10T16:00'
    );

    expect(listTimes(EVENING, home, [], NOON)[0]).toBe('01-10 19:00');
});

it('skips tomorrow when the played puzzle is still the current one then', () => {
    const home = createHomeWithGames(
        ['queens'],
        ['queens'],
        '2027-01-11T09:00'
    );

    expect(listTimes({ hour: 8, minute: 30 }, home, [], NOON)[0]).toBe(
        '01-12 08:30'
    );
});

it('schedules nothing without a board', () => {
    expect(listTimes(EVENING, createHomeWithGames([]), [], NOON)).toEqual([]);
});

it('names the games that are unplayed at each reminder', () => {
    const home = createHomeWithGames(['wordle', 'connections'], ['wordle']);

    const [today, tomorrow] = createReminders(EVENING, home, [], NOON);

    expect([today?.body, tomorrow?.body]).toEqual([
        'You haven’t played Connections today.',
        'You haven’t played Wordle and Connections today.',
    ]);
});

it.each([
    [['zip'], 'You haven’t played Wordle, Connections and Zip today.'],
    [
        ['zip', 'tango'],
        'You haven’t played Wordle, Connections and 2 more today.',
    ],
] as const)('names at most three games, given also %j', (gameIds, body) => {
    const home = createHomeWithGames(['wordle', 'connections', ...gameIds]);

    expect(createReminders(EVENING, home, [], NOON)[0]?.body).toBe(body);
});
