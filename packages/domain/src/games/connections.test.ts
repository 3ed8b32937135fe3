import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const HEADER = 'Connections\nPuzzle #1309';
const RESULT = `${HEADER}\n🟩🟩🟩🟩\n🟨🟦🟨🟨\n🟨🟨🟨🟨\n🟦🟦🟦🟦\n🟪🟪🟪🟪`;

it('counts mixed rows as mistakes', () => {
    expect(parseScore(RESULT)).toMatchObject({
        gameId: 'connections',
        puzzleDay: 1309,
        value: 1,
        solved: true,
        rawText: RESULT,
    });
});

it('reads four mixed rows as a loss', () => {
    expect(parseScore(`${HEADER}${'\n🟨🟩🟦🟪'.repeat(4)}`)).toMatchObject({
        value: 4,
        solved: false,
        details: {
            kind: 'grid',
            rows: Array(4).fill(['yellow', 'green', 'blue', 'purple']),
        },
    });
});

it.each([
    `${RESULT}\nmy order: 🟩🟨🟦🟪`,
    `${HEADER}\n🟩🟩🟩🟩 fish\n🟨🟦🟨🟨 thought it was 🟦\n🟨🟨🟨🟨\n🟦🟦🟦🟦\n🟪🟪🟪🟪 ___ball`,
    RESULT.replaceAll('\n', ''),
])('keeps only the result of %j', (text) => {
    expect(parseScore(text).rawText).toBe(RESULT);
});

it('refuses a grid with a damaged row instead of skipping the row', () => {
    expect(parseRefusal(RESULT.replace('🟨🟦🟨🟨', '🟨🟦🟨')).reason).toBe(
        'incomplete'
    );
});

it('refuses a grid that solves one color twice', () => {
    expect(parseRefusal(`${HEADER}${'\n🟩🟩🟩🟩'.repeat(4)}`).reason).toBe(
        'invalidValue'
    );
});

it.each([
    ['Connections: Sports Edition\nPuzzle #837\n🟡🟡🟡🟡', 'Sports Edition'],
    ['Connections 3x3\nBonus January 6, 2027\n🟨🟨🟨', '3x3'],
])('names the mode of %j', (text, modeName) => {
    expect(parseRefusal(text)).toEqual({
        gameId: 'connections',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});
