import type { CellColor, ScoreDetails } from './types';

/** The color of each emoji that a game's grid can contain. */
export type Palette = Readonly<Record<string, CellColor>>;

/** Fewer adjacent cells than this are emoji in a comment, not a damaged row. */
const MIN_ROW_FRAGMENT_LENGTH = 3;

export function splitIntoRows(
    cells: string[],
    columnCount: number
): string[][] {
    return Array.from(
        { length: Math.ceil(cells.length / columnCount) },
        (_row, rowIndex) =>
            cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
    );
}

/** Returns each run of adjacent `palette` emoji in `text`. */
export function findCellRuns(text: string, palette: Palette): string[][] {
    const cellSource = Object.keys(palette).join('|');
    const cellPattern = new RegExp(cellSource, 'gu');
    const runs = text.match(new RegExp(`(?:${cellSource})+`, 'gu')) ?? [];
    return runs.map((run) => run.match(cellPattern) ?? []);
}

/**
 * Returns the rows in `text`, whether line breaks, spaces, comments or nothing
 * separate them. It stops at a damaged row: skipping one would change a score
 * that is counted from the rows.
 */
export function findRows(
    text: string,
    palette: Palette,
    columnCount: number
): string[][] {
    const runs = findCellRuns(text, palette).filter(
        (run) => run.length >= MIN_ROW_FRAGMENT_LENGTH
    );
    const damagedIndex = runs.findIndex(
        (run) => run.length % columnCount !== 0
    );
    const intactRuns = damagedIndex === -1 ? runs : runs.slice(0, damagedIndex);
    return intactRuns.flatMap((run) => splitIntoRows(run, columnCount));
}

export function createGridDetails(
    rows: string[][],
    palette: Palette
): ScoreDetails {
    if (rows.length === 0) {
        return { kind: 'none' };
    }
    return {
        kind: 'grid',
        rows: rows.map((row) => row.map((cell) => palette[cell] ?? 'empty')),
    };
}

export function formatRows(rows: string[][]): string {
    return rows.map((row) => row.join('')).join('\n');
}
