import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

it('reads the day and the time', () => {
    expect(
        parseScore('Tango #825 | 1:22 and flawless 🌗\nlnkd.in/tango.')
    ).toMatchObject({
        gameId: 'tango',
        puzzleDay: 825,
        value: 82,
        rawText: 'Tango #825 | 1:22 🌗',
    });
});

it('refuses a result without a time', () => {
    expect(parseRefusal('Tango #825\nlnkd.in/tango.')).toMatchObject({
        gameId: 'tango',
        reason: 'incomplete',
    });
});
