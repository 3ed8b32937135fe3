import { type GameId, getGame } from './games';

/** Formats a score in its game's unit: "3/6", "1 mistake", "385", "0:47". */
export function formatScore(
    gameId: GameId,
    value: number,
    solved: boolean
): string {
    return getGame(gameId).unit.formatScore(value, solved);
}

/** Formats what follows a player's name: "scored 3/6", "finished in 0:47". */
export function formatOutcome(
    gameId: GameId,
    value: number,
    solved: boolean
): string {
    const { unit } = getGame(gameId);
    return (
        unit.formatOutcome?.(value) ??
        `scored ${unit.formatScore(value, solved)}`
    );
}

export function formatAverage(gameId: GameId, average: number): string {
    return getGame(gameId).unit.formatAverage(average);
}

/** Names the unit of `formatAverage`: "Avg guesses", "Avg time". */
export function formatAverageLabel(gameId: GameId): string {
    return `Avg ${getGame(gameId).unit.name}`;
}

/** Formats a score for a screen reader: "Solved in 3 of 6 guesses". */
export function describeScore(
    gameId: GameId,
    value: number,
    solved: boolean
): string {
    return getGame(gameId).unit.describeScore(value, solved);
}
