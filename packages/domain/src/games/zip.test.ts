import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

it('reads the time and not the backtracks', () => {
    expect(
        parseScore('Zip #664 | 0:23 🏁\nWith 3 backtracks 🛑\nlnkd.in/zip.')
    ).toMatchObject({
        gameId: 'zip',
        puzzleDay: 664,
        value: 23,
        rawText: 'Zip #664 | 0:23 🏁',
    });
});

it('refuses a result without a time', () => {
    expect(parseRefusal('Zip #664\nWith 3 backtracks 🛑')).toMatchObject({
        gameId: 'zip',
        reason: 'incomplete',
    });
});
