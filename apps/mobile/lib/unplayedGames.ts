import { type GameId, parseShareText } from '@daymedal/domain';

import type { GameStatus, Home } from '@/api/types';
import { getCurrentPuzzleDay } from '@/lib/dates';

export interface QueuedScore {
    gameId: GameId;
    rawText: string;
    createdAt: string;
}

/** A cached status says nothing about the puzzles released since. */
function advanceStatus(status: GameStatus, now: Date): GameStatus {
    const puzzleDay = getCurrentPuzzleDay(status, now);
    return puzzleDay === status.puzzleDay
        ? status
        : { ...status, puzzleDay, hasPlayed: false, friendsPlayedCount: 0 };
}

function isScoreForPuzzle(score: QueuedScore, status: GameStatus): boolean {
    if (score.gameId !== status.gameId) {
        return false;
    }
    const [parsed] = parseShareText(
        score.rawText,
        new Date(score.createdAt)
    ).scores;
    return (parsed?.puzzleDay ?? status.puzzleDay) === status.puzzleDay;
}

/** Returns the games that the user has a board for. */
function getBoardGames(home: Home): GameStatus[] {
    return home.games.filter(({ gameId }) =>
        home.boards.some((board) => board.gameId === gameId)
    );
}

/** A queued score counts as played. */
export function getUnplayedGames(
    home: Home,
    queuedScores: QueuedScore[],
    now: Date
): GameStatus[] {
    return getBoardGames(home)
        .map((status) => advanceStatus(status, now))
        .filter(
            (status) =>
                !status.hasPlayed &&
                !queuedScores.some((score) => isScoreForPuzzle(score, status))
        );
}

/** Returns the earliest rollover of any game. */
export function getNextRollover(home: Home): string | undefined {
    return home.games.map((status) => status.nextRolloverAt).sort()[0];
}
