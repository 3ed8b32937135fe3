import { type GameId, getGame } from '@daymedal/domain';

import { useServices } from '@/api/services';
import { setOpenedGame } from '@/stores/openedGameStore';
import { presentErrorToast } from '@/toast';

/** Opens a game's page; Paste is offered when the user comes back. */
export function usePlayGame(): (gameId: GameId) => void {
    const { links } = useServices().adapters;
    return (gameId) => {
        const { name, playUrl } = getGame(gameId);
        setOpenedGame({ gameId, openedAt: new Date().toISOString() });
        links.openUrl(playUrl).catch(() => {
            setOpenedGame(null);
            presentErrorToast(`Couldn’t open ${name}.`, {
                description: playUrl,
            });
        });
    };
}
