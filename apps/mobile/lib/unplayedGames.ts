import type { GameId } from '@daymedal/domain';

import type { GameStatus, Home } from '@/api/types';
import { getCurrentPuzzleDay } from '@/lib/dates';
import { parseStoredScore } from '@/lib/scores';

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

/** A result without a date belongs to the day on which it was shared. */
function getQueuedPuzzleDay(score: QueuedScore, status: GameStatus): number {
    return (
        parseStoredScore(score.rawText, score.createdAt)?.puzzleDay ??
        getCurrentPuzzleDay(status, new Date(score.createdAt))
    );
}

function hasQueuedScore(
    status: GameStatus,
    queuedScores: QueuedScore[],
    now: Date
): boolean {
    return queuedScores.some(
        (score) =>
            score.gameId === status.gameId &&
            getQueuedPuzzleDay(score, status) ===
                getCurrentPuzzleDay(status, now)
    );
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
        .filter((status) => !hasQueuedScore(status, queuedScores, now))
        .map((status) => advanceStatus(status, now))
        .filter((status) => !status.hasPlayed);
}

/** Returns the earliest rollover of any game. */
export function getNextRollover(home: Home): string | undefined {
    return home.games.map((status) => status.nextRolloverAt).sort()[0];
}
