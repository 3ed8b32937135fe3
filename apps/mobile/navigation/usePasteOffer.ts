import { focusManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect } from 'react';

import { navigationRef } from '@/navigation/routes';
import { setOpenedGame, useOpenedGameStore } from '@/stores/openedGameStore';

/** A share or link that brought the user back arrives within this time. */
const OFFER_DELAY_MS = 400;
const MAX_PLAY_MINUTES = 120;
/** Any other screen was opened by a link, a share or a notification. */
const ROUTES_WITH_PLAY = ['Home', 'Leaderboard', 'Chat'];

function offerPaste(): void {
    const { openedGame } = useOpenedGameStore.getState();
    if (!openedGame) {
        return;
    }
    setOpenedGame(null);
    const routeName = navigationRef.getRootState()?.routes.at(-1)?.name ?? '';
    if (
        ROUTES_WITH_PLAY.includes(routeName) &&
        dayjs().diff(openedGame.openedAt, 'minute') < MAX_PLAY_MINUTES
    ) {
        navigationRef.navigate('Paste', { playedGameId: openedGame.gameId });
    }
}

/** Closes the offer when the result arrives through the share sheet instead. */
export function cancelPasteOffer(): void {
    setOpenedGame(null);
    const params = navigationRef.getRootState()?.routes.at(-1)?.params;
    if (params && 'playedGameId' in params) {
        navigationRef.goBack();
    }
}

/** Offers Paste when the user comes back from a game opened through the app. */
export function usePasteOffer(): void {
    useEffect(() => {
        let wasInBackground = false;
        let timer = useOpenedGameStore.getState().openedGame
            ? setTimeout(offerPaste, OFFER_DELAY_MS)
            : undefined;
        const unsubscribe = focusManager.subscribe((isFocused) => {
            clearTimeout(timer);
            if (isFocused && wasInBackground) {
                timer = setTimeout(offerPaste, OFFER_DELAY_MS);
            }
            wasInBackground = !isFocused;
        });
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, []);
}
