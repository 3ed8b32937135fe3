import { getUnplayedGames } from '@/lib/unplayedGames';
import { createBoardSummary, createHome } from '@/tests/support/fixtures';

it.each([
    ['2027-01-10T13:00:00Z', []],
    ['2027-01-11T13:00:00Z', ['crossword']],
])(
    'counts a queued result without a date for its day of sharing only, at %s',
    (now, expectedGameIds) => {
        const home = createHome([createBoardSummary({ gameId: 'crossword' })]);
        const score = {
            gameId: 'crossword',
            rawText: 'I solved the New York Times Mini Crossword in 0:47!',
            createdAt: '2027-01-10T12:00:00Z',
        } as const;

        const games = getUnplayedGames(home, [score], new Date(now));

        expect(games.map(({ gameId }) => gameId)).toEqual(expectedGameIds);
    }
);
