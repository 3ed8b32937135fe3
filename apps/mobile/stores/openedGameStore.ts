import type { GameId } from '@daymedal/domain';

import { createPersistedStore } from '@/stores/createPersistedStore';

export interface OpenedGame {
    gameId: GameId;
    openedAt: string;
}

/** Persisted, because the system can end the app while the user plays. */
export const useOpenedGameStore = createPersistedStore<{
    openedGame: OpenedGame | null;
}>('openedGame', { openedGame: null });

export function setOpenedGame(openedGame: OpenedGame | null): void {
    useOpenedGameStore.setState({ openedGame });
}
