import { connections } from './connections';
import { crossword } from './crossword';
import { krillion } from './krillion';
import { maptap } from './maptap';
import { queens } from './queens';
import { quordle } from './quordle';
import { strands } from './strands';
import { tango } from './tango';
import { timeguessr } from './timeguessr';
import { wordle } from './wordle';
import { worldle } from './worldle';
import { zip } from './zip';

/** In the order of the game picker. */
export const GAMES = [
    wordle,
    connections,
    krillion,
    maptap,
    timeguessr,
    crossword,
    strands,
    queens,
    tango,
    zip,
    worldle,
    quordle,
] as const;

export type Game = (typeof GAMES)[number];
export type GameId = Game['id'];

export const GAME_IDS: readonly GameId[] = GAMES.map((game) => game.id);

export function getGame(gameId: GameId): Game {
    const game = GAMES.find(({ id }) => id === gameId);
    if (!game) {
        throw new RangeError(`gameId "${gameId}" is not in GAMES.`);
    }
    return game;
}

/** Drops the article, for use inside a sentence: "your Mini score". */
export function getGameNoun(gameId: GameId): string {
    return getGame(gameId).name.replace(/^The /, '');
}
