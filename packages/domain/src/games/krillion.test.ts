import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const TILES = '⬛🫧🐟🦑🏮🌟🐟';
const RESULT = `Krillion #179 🦐\n315\n\n${TILES}`;

it('reads the total and the seven tiles', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'krillion',
        puzzleDay: 179,
        value: 315,
        solved: true,
        rawText: RESULT,
        details: {
            kind: 'rounds',
            rounds: [
                { label: '⬛', fraction: 0 },
                { label: '🫧', fraction: 0.1 },
                { label: '🐟', fraction: 0.3 },
                { label: '🦑', fraction: 0.6 },
                { label: '🏮', fraction: 0.85 },
                { label: '🌟', fraction: 1 },
                { label: '🐟', fraction: 0.3 },
            ],
        },
    });
});

it('reads an archive play as a score for its day', () => {
    expect(parseScore(`Krillion ⟲ #30 🦐\n315\n\n${TILES}`)).toMatchObject({
        puzzleDay: 30,
        value: 315,
    });
});

it.each([
    'Krillion #179 :shrimp:\n315\n\n:black_large_square::bubbles::fish::squid::izakaya_lantern::star2::fish:',
    `Krillion #179 🦐 5 minutes 315 said Peru for 3 ${TILES}`,
    `Krillion #179 🦐\n315\nsaid Peru for 3\n${TILES}`,
])('keeps only the result of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it('does not take the total from a comment', () => {
    expect(parseRefusal('Krillion #179 🦐\n3 of us played').reason).toBe(
        'incomplete'
    );
});

it.each(['701', '-5', '1,000'])('refuses the total %s', (total) => {
    expect(parseRefusal(`Krillion #179 🦐\n${total}\n\n${TILES}`).reason).toBe(
        'invalidValue'
    );
});

it.each([
    ['∞', 'Unlimited'],
    ['🎬', 'pack'],
    [':clapper:', 'pack'],
])('names the mode of the mark %s', (mark, modeName) => {
    expect(parseRefusal(`Krillion ${mark} #8 🦐\n315\n\n${TILES}`)).toEqual({
        gameId: 'krillion',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});

it("does not read the next game's name as a pack", () => {
    expect(
        parseScore('Easier than Krillion\nQueens #985 | 0:48 👑').gameId
    ).toBe('queens');
});
