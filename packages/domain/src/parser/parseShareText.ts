import { getLatestEpochDay, toEpochDay } from '../calendar';
import { type Game, type GameId, GAMES, getGameNoun } from '../games';
import { countCodePoints, MAX_SHARE_TEXT_LENGTH } from '../limits';
import { normalizeText } from '../normalizeText';
import { formatNumber } from '../numberFormat';
import {
    refuseFutureDay,
    refuseInvalidDate,
    refuseOtherMode,
} from './failures';
import { splitAtHeaders } from './segments';
import type {
    GameResult,
    ParseFailure,
    ParseOutcome,
    RefusalReason,
    Segment,
} from './types';

export interface ParsedScore extends GameResult {
    gameId: GameId;
}

export interface Refusal {
    gameId: GameId | null;
    reason: RefusalReason;
    /** A sentence for the user that names the mode or the cause. */
    message: string;
}

export interface ParsedShareText {
    scores: ParsedScore[];
    refusals: Refusal[];
}

type GameOutcome = ParseOutcome & { gameId: GameId };
type GameFailure = ParseFailure & { gameId: GameId };

function parseSegment(game: Game, segment: Segment): ParseOutcome {
    const outcome = game.parseResult(segment);
    if ('reason' in outcome || outcome.puzzleDay === null) {
        return outcome;
    }
    if (outcome.puzzleDay < 0) {
        return refuseInvalidDate(getGameNoun(game.id));
    }
    // No game releases a puzzle before its date begins at UTC+14: The Mini's
    // earliest release, 18:00 in New York, is 12 hours after that.
    const latestPuzzleDay =
        segment.latestEpochDay - toEpochDay(game.dayZeroDate);
    return outcome.puzzleDay > latestPuzzleDay
        ? refuseFutureDay(getGameNoun(game.id))
        : outcome;
}

function parseOutcomes(text: string, sharedAt: Date): GameOutcome[] {
    const latestEpochDay = getLatestEpochDay(sharedAt);
    const outcomes = splitAtHeaders(text).map(
        ({ game, modeName, header, body }) => ({
            gameId: game.id,
            ...(modeName === undefined
                ? parseSegment(game, { header, body, latestEpochDay })
                : refuseOtherMode(getGameNoun(game.id), modeName)),
        })
    );

    const foundGameIds = new Set(outcomes.map((outcome) => outcome.gameId));
    const headerlessFailures = GAMES.flatMap((game) => {
        const failure = foundGameIds.has(game.id)
            ? null
            : game.findHeaderlessFailure?.(text);
        return failure ? [{ gameId: game.id, ...failure }] : [];
    });
    return [...outcomes, ...headerlessFailures];
}

/**
 * Keeps one score per game, day and value: the one with the most detail. A
 * score without a day repeats a dated one that has the same value.
 */
function removeDuplicateScores(scores: ParsedScore[]): ParsedScore[] {
    const getValueKey = (score: ParsedScore): string =>
        `${score.gameId} ${score.value} ${score.solved}`;
    const datedValueKeys = new Set(
        scores.filter((score) => score.puzzleDay !== null).map(getValueKey)
    );

    const scoresByKey = new Map<string, ParsedScore>();
    for (const score of scores) {
        if (
            score.puzzleDay === null &&
            datedValueKeys.has(getValueKey(score))
        ) {
            continue;
        }
        const key = `${getValueKey(score)} ${score.puzzleDay}`;
        const previousScore = scoresByKey.get(key);
        if (
            !previousScore ||
            score.rawText.length > previousScore.rawText.length
        ) {
            scoresByKey.set(key, score);
        }
    }
    return [...scoresByKey.values()];
}

/**
 * Keeps one refusal per message. An incomplete result for a day that has a
 * score is a comment that names the puzzle, so it is no refusal.
 */
function createRefusals(
    failures: GameFailure[],
    scores: ParsedScore[]
): Refusal[] {
    const scoredDayKeys = new Set(
        scores.map((score) => `${score.gameId} ${score.puzzleDay}`)
    );
    const refusalsByMessage = new Map<string, Refusal>();
    for (const { gameId, reason, message, puzzleDay } of failures) {
        if (!scoredDayKeys.has(`${gameId} ${puzzleDay}`)) {
            refusalsByMessage.set(message, { gameId, reason, message });
        }
    }
    return [...refusalsByMessage.values()];
}

/**
 * Finds every puzzle result in `text`, in text order. `sharedAt` decides which
 * days have begun, and the year of a date that is printed without one.
 */
export function parseShareText(text: string, sharedAt: Date): ParsedShareText {
    if (countCodePoints(text) > MAX_SHARE_TEXT_LENGTH) {
        const message = `This text is over ${formatNumber(MAX_SHARE_TEXT_LENGTH)} characters. Copy only the result and try again.`;
        return {
            scores: [],
            refusals: [{ gameId: null, reason: 'tooLong', message }],
        };
    }

    const outcomes = parseOutcomes(normalizeText(text), sharedAt);
    const scores = removeDuplicateScores(
        outcomes.filter((outcome) => 'rawText' in outcome)
    );
    const failures = outcomes.filter((outcome) => 'reason' in outcome);
    return { scores, refusals: createRefusals(failures, scores) };
}
