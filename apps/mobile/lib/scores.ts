import {
    type CellColor,
    describeScore,
    formatScore,
    type GameId,
    getGame,
    type ParsedScore,
    parseShareText,
} from '@daymedal/domain';

import { formatCount } from '@/lib/text';

/** Parses the canonical `rawText` of a queued or posted score. */
export function parseStoredScore(
    rawText: string,
    sharedAt: string
): ParsedScore | undefined {
    return parseShareText(rawText, new Date(sharedAt)).scores[0];
}

/** Formats "Wordle 3/6". */
function formatScoreTitle({
    gameId,
    value,
    solved,
}: Pick<ParsedScore, 'gameId' | 'value' | 'solved'>): string {
    // A line must not break inside "1 mistake".
    const score = formatScore(gameId, value, solved).replaceAll(' ', '\u00A0');
    return `${getGame(gameId).name} ${score}`;
}

/** Formats "Wordle 3/6", or only the game if this version cannot parse `rawText`. */
export function formatPendingScoreTitle(post: {
    gameId: GameId;
    rawText: string;
    createdAt: string;
}): string {
    const score = parseStoredScore(post.rawText, post.createdAt);
    return score ? formatScoreTitle(score) : getGame(post.gameId).name;
}

function describeRow(row: CellColor[]): string {
    return [...new Set(row)]
        .map((color) => {
            const cellCount = row.filter((cell) => cell === color).length;
            return `${cellCount} ${color === 'empty' ? 'blank' : color}`;
        })
        .join(', ');
}

/** Describes a score and its cells or rounds for a screen reader. */
export function describeDrawing(score: ParsedScore): string {
    const { gameId, value, solved, details } = score;
    const summary = describeScore(gameId, value, solved);
    if (details.kind === 'grid') {
        const rows = details.rows.map(describeRow);
        return `${summary}. ${formatCount(rows.length, 'row')}: ${rows.join('; ')}`;
    }
    if (details.kind === 'rounds') {
        const labels = details.rounds.map((round) => round.label);
        return `${summary}. Rounds: ${labels.join('; ')}`;
    }
    return summary;
}
