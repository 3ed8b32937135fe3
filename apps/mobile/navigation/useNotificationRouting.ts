import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findCachedLeaderboard } from '@/api/boardCache';
import { useServices } from '@/api/services';
import { getCurrentPuzzleDay } from '@/lib/dates';
import type { NotificationTarget } from '@/lib/notificationTargets';
import {
    navigationRef,
    openAboveHome,
    type RouteParams,
} from '@/navigation/routes';
import { getServerTime } from '@/stores/clockStore';
import { recordTap } from '@/stores/notificationStores';
import { setOpenedGame } from '@/stores/openedGameStore';

const ROUTE_NAMES = {
    home: 'Home',
    chat: 'Chat',
    leaderboard: 'Leaderboard',
} satisfies Record<NotificationTarget['screen'], keyof RouteParams>;

function getToday(
    queryClient: QueryClient,
    boardId: string
): number | undefined {
    const board = findCachedLeaderboard(queryClient, boardId);
    return (
        board &&
        getCurrentPuzzleDay(
            { ...board, puzzleDay: board.currentPuzzleDay },
            getServerTime()
        )
    );
}

function isInView(
    queryClient: QueryClient,
    target: NotificationTarget
): boolean {
    const route = navigationRef.getRootState()?.routes.at(-1);
    if (route?.name !== ROUTE_NAMES[target.screen]) {
        return false;
    }
    if (target.screen === 'home') {
        return true;
    }
    const params: Partial<RouteParams['Leaderboard']> = route.params ?? {};
    if (params.boardId !== target.boardId) {
        return false;
    }
    if (target.screen === 'chat') {
        return true;
    }
    const today = getToday(queryClient, target.boardId);
    return (params.puzzleDay ?? today) === (target.puzzleDay ?? today);
}

/** useBoardRemovals closes a board that the user is no longer a member of. */
function openTarget(target: NotificationTarget): void {
    if (target.screen === 'home') {
        openAboveHome();
    } else if (target.screen === 'chat') {
        const params = { boardId: target.boardId };
        openAboveHome(
            { name: 'Leaderboard', params },
            { name: 'Chat', params }
        );
    } else {
        const { boardId, puzzleDay } = target;
        openAboveHome({ name: 'Leaderboard', params: { boardId, puzzleDay } });
    }
}

/** Opens a tapped notification, and hides one about the screen in view. */
export function useNotificationRouting(): void {
    const { adapters, queryClient } = useServices();

    useEffect(
        () =>
            adapters.notifications.setForegroundFilter(
                (target) => !target || !isInView(queryClient, target)
            ),
        [adapters, queryClient]
    );

    useEffect(
        () =>
            adapters.notifications.subscribeToTaps(({ id, target }) => {
                if (!target || !recordTap(id)) {
                    return;
                }
                // The Paste offer would cover the screen that was asked for.
                setOpenedGame(null);
                if (!isInView(queryClient, target)) {
                    openTarget(target);
                }
            }),
        [adapters, queryClient]
    );
}
