import { getPuzzleDay, type GameId } from '@daymedal/domain';
import dayjs from 'dayjs';

import type { BoardSummary, Home, PostedScore } from '@/api/types';
import {
    formatPuzzleDay,
    formatPuzzleNumber,
    getCurrentPuzzleDay,
} from '@/lib/dates';

/** The result of one attempt to post a score. */
export type ScoreOutcome =
    | { kind: 'posted'; score: PostedScore }
    | { kind: 'alreadyPosted' }
    /** `serverMessage` is set when the server answered with an error of its own. */
    | { kind: 'waiting'; serverMessage?: string }
    | { kind: 'failed'; message: string };

export type ScoreStatus = ScoreOutcome | { kind: 'ready' | 'posting' };

/** A result on the Paste screen. */
export interface PastedScore {
    id: string;
    gameId: GameId;
    rawText: string;
    createdAt: string;
    puzzleDay: number;
    currentPuzzleDay: number;
    /** The user's boards for the game; undefined until Home has loaded. */
    boards: BoardSummary[] | undefined;
    status: ScoreStatus;
}

export const ALREADY_POSTED_MESSAGE = 'Already posted today.';

export function describeWaiting(isOnline: boolean): string {
    return isOnline
        ? 'Can’t reach Daymedal. Trying again shortly'
        : 'Posts when you’re back online';
}

/** Without `home`, assumes that the game rolls over at the phone's midnight. */
export function findCurrentPuzzleDay(
    home: Home | undefined,
    gameId: GameId,
    now: Date
): number {
    const game = home?.games.find((status) => status.gameId === gameId);
    return game
        ? getCurrentPuzzleDay(game, now)
        : getPuzzleDay(gameId, dayjs(now).format('YYYY-MM-DD'));
}

/** Home knows about the current puzzle only. */
export function isKnownAsPlayed(
    home: Home | undefined,
    gameId: GameId,
    puzzleDay: number
): boolean {
    const game = home?.games.find((status) => status.gameId === gameId);
    return game?.puzzleDay === puzzleDay && game.hasPlayed;
}

/** Formats "Today · No. 2,031". */
export function formatPuzzleLabel({
    gameId,
    puzzleDay,
    currentPuzzleDay,
}: PastedScore): string {
    return [
        formatPuzzleDay(gameId, puzzleDay, currentPuzzleDay),
        formatPuzzleNumber(gameId, puzzleDay),
    ]
        .filter(Boolean)
        .join(' · ');
}
