import { act, screen } from '@testing-library/react-native';

import type { Leaderboard, Reaction } from '@/api/types';
import {
    type Answers,
    type FakeServer,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createRankingEntry,
} from '@/tests/support/fixtures';
import { advanceTime, renderApp } from '@/tests/support/renderApp';

/** Maya 2/6, then the viewer 3/6; Sam has not played. */
export function createPlayedLeaderboard(overrides: Partial<Leaderboard> = {}) {
    return createLeaderboard({
        hasPlayedToday: true,
        ranking: [
            createRankingEntry('maya', 1, 2),
            createRankingEntry('alex', 2, 3),
        ],
        ...overrides,
    });
}

/** A reaction to Maya's score. */
export function createScoreReaction(
    userId: string,
    emoji: Reaction['emoji']
): Reaction {
    return {
        id: `reaction-${userId}`,
        boardId: BOARD_ID,
        targetType: 'score',
        targetId: 'score-maya',
        userId,
        emoji,
        sequence: 11,
    };
}

export async function openLeaderboard(
    getLeaderboard: Answers['getLeaderboard'] = createPlayedLeaderboard(),
    answers: Answers = {},
    puzzleDay?: number
) {
    const app = await renderApp({
        answers: {
            getLeaderboard,
            getMemberStats: NO_ANSWER,
            getWinTables: NO_ANSWER,
            ...answers,
        },
        route: ['Leaderboard', { boardId: BOARD_ID, puzzleDay }],
    });
    await advanceTime(100);
    return app;
}

/** Announces a change, after which the server answers with `leaderboard`. */
export async function publishLeaderboard(
    server: FakeServer,
    leaderboard: Answers['getLeaderboard']
) {
    server.answers.getLeaderboard = leaderboard;
    await server.emit('board:changed', {
        boardId: BOARD_ID,
        change: 'activity',
    });
    await advanceTime(100);
}

export function getButton(name: string | RegExp) {
    return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
    return screen.queryByRole('button', { name });
}

/** An answer that arrives when the test calls `resolve`. */
export function createDeferredAnswer() {
    let resolveAnswer: (result: unknown) => void;
    const promise = new Promise((resolve) => (resolveAnswer = resolve));
    return {
        promise,
        async resolve(result: unknown) {
            await act(async () => resolveAnswer(result));
            await advanceTime(100);
        },
    };
}
