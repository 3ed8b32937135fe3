import type { ReactNode } from 'react';

import { GameTile } from '@/components/games/GameTile';
import { NOTICE_TILE_SIZE, NoticeCard } from '@/components/ui/NoticeCard';
import { formatPendingScoreTitle } from '@/lib/scores';
import { formatNames } from '@/lib/text';
import { useSharedScoresStore } from '@/stores/sharedScoresStore';

/** Tells a signed-out user that their shared scores are kept. */
export function SharedScoresNotice(): ReactNode {
    const scores = useSharedScoresStore((state) => state.scores);
    const [firstScore] = scores;
    if (!firstScore) {
        return null;
    }
    return (
        <NoticeCard
            title={formatNames(scores.map(formatPendingScoreTitle), 2)}
            description="Posts once you’re signed in"
            tile={
                <GameTile gameId={firstScore.gameId} size={NOTICE_TILE_SIZE} />
            }
        />
    );
}
