import {
    countCodePoints,
    formatOutcome,
    type GameId,
    normalizeName,
} from '@daymedal/domain';

import {
    type LatestActivity,
    MAX_PREVIEW_TEXT_LENGTH,
} from '@/features/home/queries';

function formatMessageText(text: string | null): string {
    if (text === null) {
        return 'Hidden until you play';
    }
    if (countCodePoints(text) <= MAX_PREVIEW_TEXT_LENGTH) {
        return normalizeName(text);
    }
    const characters = Array.from(text).slice(0, MAX_PREVIEW_TEXT_LENGTH);
    return `${normalizeName(characters.join(''))}…`;
}

/** Returns the one line that Home shows under a board's name. */
export function formatPreview(
    gameId: GameId,
    activity: LatestActivity,
    currentPuzzleDay: number
): string {
    const author = activity.authorName ?? 'You';
    switch (activity.kind) {
        case 'create':
            return `${author} created this leaderboard`;
        case 'join':
            return `${author} joined`;
        case 'score': {
            const line = `${author} ${formatOutcome(gameId, activity.value, activity.solved)}`;
            // The leaderboard opens on the viewer's day, without this score.
            return activity.puzzleDay > currentPuzzleDay
                ? `${line} on tomorrow’s puzzle`
                : line;
        }
        case 'message':
            return `${author}: ${formatMessageText(activity.text)}`;
        case 'reaction':
            return `${author} reacted ${activity.emoji} to your ${activity.channel === 'scores' ? 'score' : 'message'}`;
    }
}
