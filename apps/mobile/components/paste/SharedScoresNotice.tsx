import type { ReactNode } from 'react';

import { GameTile } from '@/components/games/GameTile';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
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
        <RowGroup>
            <Row
                title={formatNames(scores.map(formatPendingScoreTitle), 2)}
                subtitle="Posts once you’re signed in"
                leading={<GameTile gameId={firstScore.gameId} size={40} />}
                isEmphasized
            />
        </RowGroup>
    );
}
