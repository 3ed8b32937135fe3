import { formatNumber, formatScore, getPuzzleDate } from '@daymedal/domain';
import dayjs from 'dayjs';

import type { Random } from '@/dev/demo/random';

/** Writes the text that a game shares for a result of `value`. */
export type ShareTextWriter = (
    puzzleDay: number,
    value: number,
    random: Random
) => string;

function createList<Item>(
    length: number,
    createItem: (index: number) => Item
): Item[] {
    return Array.from({ length }, (_item, index) => createItem(index));
}

/** Draws points per round until their sum, by `weights`, equals `total`. */
function drawRounds(
    total: number,
    weights: number[],
    drawPoints: () => number
): number[] {
    for (;;) {
        const rounds = weights.map((weight) => ({
            weight,
            points: drawPoints(),
        }));
        const sum = rounds.reduce(
            (partialSum, { weight, points }) => partialSum + weight * points,
            0
        );
        if (sum === total) {
            return rounds.map(({ points }) => points);
        }
    }
}

export const writeWordle: ShareTextWriter = (puzzleDay, value, random) => {
    const solved = value <= 6;
    const greenOrder = random.shuffle([0, 1, 2, 3, 4]);
    const rows = createList(Math.min(value, 6), (rowIndex) => {
        const greenCount = Math.floor((5 * (rowIndex + 1)) / value);
        return greenOrder
            .map((order) => {
                if (order < greenCount) {
                    return '🟩';
                }
                return greenCount < 4 ? random.pick(['⬛', '⬛', '🟨']) : '⬛';
            })
            .join('');
    });
    return `Wordle ${formatNumber(puzzleDay)} ${formatScore('wordle', value, solved)}\n\n${rows.join('\n')}`;
};

export const writeConnections: ShareTextWriter = (puzzleDay, value, random) => {
    const colors = [...random.shuffle(['🟨', '🟩', '🟦']), '🟪'];
    const groups = colors.map((color) => color.repeat(4));
    const mistakes = createList(value, () => {
        const [main = '', stray = ''] = random.shuffle(colors.slice(1));
        return random.shuffle([main, main, main, stray]).join('');
    });
    const rows = [
        groups[0],
        ...mistakes,
        ...(value < 4 ? groups.slice(1) : []),
    ];
    return `Connections\nPuzzle #${puzzleDay}\n${rows.join('\n')}`;
};

const KRILLION_TILES = new Map([
    [0, '⬛'],
    [10, '🫧'],
    [15, '🤡'],
    [30, '🐟'],
    [60, '🦑'],
    [85, '🏮'],
    [100, '🌟'],
]);

export const writeKrillion: ShareTextWriter = (puzzleDay, value, random) => {
    const tiles = drawRounds(value, [1, 1, 1, 1, 1, 1, 1], () =>
        random.pick([...KRILLION_TILES.keys()])
    ).map((points) => KRILLION_TILES.get(points));
    return `Krillion #${puzzleDay} 🦐\n${value}\n\n${tiles.join('')}`;
};

export const writeMapTap: ShareTextWriter = (puzzleDay, value, random) => {
    const date = dayjs(getPuzzleDate('maptap', puzzleDay)).format('MMMM D');
    const average = Math.round(value / 10);
    const rounds = drawRounds(value, [1, 1, 2, 3, 3], () =>
        Math.min(100, average + random.getInteger(-14, 14))
    ).map(
        (points) =>
            `${points}${random.pick(points >= 90 ? ['🔥', '🏆'] : ['🎉', '👏', '🤗'])}`
    );
    return `www.maptap.gg ${date}\n${rounds.join(' ')}\nFinal score: ${value}`;
};

export const writeTimeGuessr: ShareTextWriter = (puzzleDay, value, random) => {
    const average = Math.floor(value / 5);
    const [small, large] = [
        random.getInteger(100, 600),
        random.getInteger(600, 1200),
    ];
    const rows = random
        .shuffle([value % 5, small, -small, large, -large])
        .map((offset, index) => {
            const points = average + offset;
            const lostPoints = 10_000 - points;
            return `${index + 1}\uFE0F\u20E3 🏆${formatNumber(points)} · 📅 ${Math.round(lostPoints / 500)}y · 🌍 ${(lostPoints / 6).toFixed(1)}km`;
        });
    return `TimeGuessr #${puzzleDay} — ${formatNumber(value)}/50,000\n\n${rows.join('\n')}\n\nhttps://timeguessr.com`;
};

export const writeCrossword: ShareTextWriter = (puzzleDay, value) => {
    const date = dayjs(getPuzzleDate('crossword', puzzleDay));
    return `I solved the ${date.format('M/D/YYYY')} New York Times Mini Crossword in ${formatScore('crossword', value, true)}!`;
};
