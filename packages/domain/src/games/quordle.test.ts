import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const RESULT = 'Daily Quordle 1812\n6️⃣3️⃣\n8️⃣5️⃣';

it('adds the guesses of the four words', () => {
    expect(parseScore(`🙂 ${RESULT}\nm-w.com/games/quordle/`)).toMatchObject({
        gameId: 'quordle',
        puzzleDay: 1812,
        value: 22,
        solved: true,
        rawText: RESULT,
    });
});

it('counts a failed word as 10 and unsolved', () => {
    expect(parseScore('Daily Quordle 1812\n1️⃣🟥\n8️⃣9️⃣')).toMatchObject({
        value: 28,
        solved: false,
        details: {
            kind: 'rounds',
            rounds: [
                { label: '1', fraction: 1 },
                { label: 'X', fraction: 0 },
                { label: '8' },
                { label: '9' },
            ],
        },
    });
});

it.each([
    RESULT.replaceAll('\n', ''),
    'Daily Quordle 1812\n:six::three:\n:eight::five:',
    'Daily Quordle 1812 word 1️⃣ was CRANE 6️⃣3️⃣ 8️⃣5️⃣',
])('keeps only the result of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it('refuses two words', () => {
    expect(parseRefusal('Daily Quordle 1812\n6️⃣3️⃣').reason).toBe('incomplete');
});

it.each(['0️⃣', '🔟'])('refuses a word with %s guesses', (keycap) => {
    expect(parseRefusal(RESULT.replace('6️⃣', keycap)).reason).toBe(
        'invalidValue'
    );
});

it.each([
    ['Daily Chill 890', 'Chill'],
    ['Daily Extreme 890', 'Extreme'],
    ['Daily Sequence Quordle 1812', 'Sequence'],
])('names the mode of %s', (header, modeName) => {
    expect(parseRefusal(`${header}\n6️⃣3️⃣\n8️⃣5️⃣`)).toEqual({
        gameId: 'quordle',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});
