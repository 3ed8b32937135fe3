import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const RESULT = [
    'TimeGuessr #1320 — 30,147/50,000',
    '',
    '1️⃣ 🏆10,000 · 📅 0y · 🌍 5m',
    '2️⃣ 🏆5,965 · 📅 8y · 🌍 904.5km',
    '3️⃣ 🏆1,446 · 📅 12y · 🌍 1639.3km',
    '4️⃣ 🏆6,794 · 📅 7y · 🌍 571.0km',
    '5️⃣ 🏆5,942 · 📅 9y · 🌍 914.9km',
].join('\n');

it('reads the total and the points of each round', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'timeguessr',
        puzzleDay: 1320,
        value: 30_147,
        solved: true,
        rawText: RESULT,
        details: {
            kind: 'rounds',
            rounds: [
                { label: '10,000', fraction: 1 },
                { label: '5,965', fraction: 0.5965 },
                { label: '1,446', fraction: 0.1446 },
                { label: '6,794', fraction: 0.6794 },
                { label: '5,942', fraction: 0.5942 },
            ],
        },
    });
});

it('reads the layout with squares as a grid', () => {
    expect(
        parseScore(
            `TimeGuessr #1320 30,147/50,000${'\n🌎🟩🟩🟨 📅🟩⬛⬛'.repeat(5)}`
        ).details
    ).toEqual({
        kind: 'grid',
        rows: Array(5).fill([
            'green',
            'green',
            'yellow',
            'green',
            'empty',
            'empty',
        ]),
    });
});

it("does not join a keycap's digit to the number before it", () => {
    expect(parseScore(RESULT.replaceAll('\n', '')).rawText).toBe(RESULT);
});

it('drops a comment beside a round', () => {
    expect(
        parseScore(RESULT.replace('904.5km', '904.5km Berlin 1989')).rawText
    ).toBe(RESULT);
});

it.each([
    ['#1320 - 38,412/50,000', 1320, 38_412],
    ['#1320—38412/50000', 1320, 38_412],
    ['#1 320 38 412/50 000', 1320, 38_412],
    ['#1 320 864/50 000', 1320, 864],
    ['#12 864/50,000', 12, 864],
    ['#1320 0/50,000', 1320, 0],
])('reads the header %s', (header, puzzleDay, value) => {
    expect(parseScore(`TimeGuessr ${header}`)).toMatchObject({
        puzzleDay,
        value,
    });
});

it.each(['50,001/50,000', '-5/50,000', '— -5/50,000', '8,000/10,000'])(
    'refuses the total %s',
    (total) => {
        expect(parseRefusal(`TimeGuessr #1320 ${total}`).reason).toBe(
            'invalidValue'
        );
    }
);

it('refuses a game without a puzzle number as another mode', () => {
    expect(parseRefusal('TimeGuessr — 32,776/50,000').reason).toBe('otherMode');
});
