import { getGameNoun } from '@daymedal/domain';
import { onlineManager } from '@tanstack/react-query';

import type { Home, PostedScore } from '@/api/types';
import { formatPuzzleDay } from '@/lib/dates';
import { formatPendingScoreTitle } from '@/lib/scores';
import {
    ALREADY_POSTED_MESSAGE,
    describeWaiting,
    findCurrentPuzzleDay,
    type ScoreOutcome,
} from '@/lib/scoreStatus';
import { formatNames, formatOrdinal } from '@/lib/text';
import { openAboveHome } from '@/navigation/routes';
import { getServerTime } from '@/stores/clockStore';
import {
    type PendingScore,
    retryPendingPost,
} from '@/stores/pendingPostsStore';
import {
    presentErrorToast,
    presentSuccessToast,
    presentInfoToast,
} from '@/toast';

function showPostedToast(
    title: string,
    { gameId, puzzleDay, placements }: PostedScore,
    home: Home | undefined
): void {
    const today = findCurrentPuzzleDay(home, gameId, getServerTime());
    const day = formatPuzzleDay(gameId, puzzleDay, today);
    const dayPrefix = puzzleDay === today ? '' : `${day} · `;
    const [firstPlacement] = placements;
    if (!firstPlacement) {
        presentSuccessToast(`${title} saved`, {
            description: `${dayPrefix}You have no ${getGameNoun(gameId)} leaderboard yet.`,
            action: {
                label: 'Create one',
                onClick: () =>
                    openAboveHome({ name: 'NewBoard', params: { gameId } }),
            },
        });
        return;
    }
    const ranks = placements.map(
        ({ rank, boardName }) => `${formatOrdinal(rank)} in ${boardName}`
    );
    presentSuccessToast(`${title} posted`, {
        description: `${dayPrefix}${formatNames(ranks)}`,
        action: {
            label: 'View',
            onClick: () =>
                openAboveHome({
                    name: 'Leaderboard',
                    params: { boardId: firstPlacement.boardId, puzzleDay },
                }),
        },
    });
}

/** Reports what became of a score that no screen is showing. */
export function showScoreToast(
    post: PendingScore,
    outcome: ScoreOutcome,
    home: Home | undefined
): void {
    const title = formatPendingScoreTitle(post);
    switch (outcome.kind) {
        case 'posted':
            return showPostedToast(title, outcome.score, home);
        case 'alreadyPosted':
            return presentInfoToast(ALREADY_POSTED_MESSAGE, {
                description: `Your first ${getGameNoun(post.gameId)} score for that puzzle counts.`,
            });
        case 'waiting':
            return presentInfoToast(`${title} saved`, {
                description: `${describeWaiting(onlineManager.isOnline())}.`,
            });
        case 'failed':
            return presentErrorToast(`${title} wasn’t posted`, {
                description: outcome.message,
                action: {
                    label: 'Retry',
                    onClick: () => retryPendingPost(post.id),
                },
            });
    }
}
