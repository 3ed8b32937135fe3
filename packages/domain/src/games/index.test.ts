import { expect, it } from 'vitest';

import { GAME_IDS, GAMES, getGame } from '.';

it('lists the games in the order of the picker', () => {
    expect(GAME_IDS).toEqual([
        'wordle',
        'connections',
        'krillion',
        'maptap',
        'timeguessr',
        'crossword',
        'strands',
        'queens',
        'tango',
        'zip',
        'worldle',
        'quordle',
    ]);
});

it('throws for a gameId that is not registered', () => {
    // @ts-expect-error The id comes from outside the type system, such as an old cache.
    expect(() => getGame('chess')).toThrow('gameId "chess" is not in GAMES.');
});

it.each(GAMES)('gives $id 5 to 7 ascending distribution buckets', (game) => {
    const maximumValues = game.distributionBuckets.map(
        (bucket) => bucket.maximumValue
    );

    expect([5, 6, 7]).toContain(maximumValues.length);
    expect(maximumValues).toEqual(
        [...new Set(maximumValues)].sort((left, right) => left - right)
    );
});
