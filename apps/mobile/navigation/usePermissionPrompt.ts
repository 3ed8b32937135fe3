import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUser } from '@/hooks/useUser';
import { navigationRef } from '@/navigation/routes';
import { useNotificationHistoryStore } from '@/stores/notificationStores';
import { useOpenSheetsStore } from '@/stores/openSheetsStore';

/** Outlasts a closing modal, and lets the user see the board first. */
const PROMPT_DELAY_MS = 1500;

function subscribeToNavigation(onChange: () => void): () => void {
    return navigationRef.addListener('state', onChange);
}

function isLeaderboardOnTop(): boolean {
    return navigationRef.getRootState()?.routes.at(-1)?.name === 'Leaderboard';
}

/**
 * Asks once for the notification permission, when a leaderboard is in view
 * with nothing over it. Creating and joining a board both end there.
 */
export function usePermissionPrompt(): void {
    const { notificationsOn } = useUser();
    const { permission, requestPermission } = useNotificationPermission();
    const hasRequested = useNotificationHistoryStore(
        (state) => state.hasRequestedPermission
    );
    const hasBoard = Boolean(useHomeQuery().data?.boards.length);
    const isOnLeaderboard = useSyncExternalStore(
        subscribeToNavigation,
        isLeaderboardOnTop
    );
    const isSheetOpen = useOpenSheetsStore((state) => state.sheets.length > 0);
    const isInForeground = useIsInForeground();

    const isNeeded =
        permission === 'requestable' && notificationsOn && !hasRequested;
    const isBoardInView =
        hasBoard && isOnLeaderboard && isInForeground && !isSheetOpen;
    const showPrompt = useEffectEvent(requestPermission);

    useEffect(() => {
        if (!isNeeded || !isBoardInView) {
            return undefined;
        }
        const timer = setTimeout(() => showPrompt(), PROMPT_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isNeeded, isBoardInView]);
}
