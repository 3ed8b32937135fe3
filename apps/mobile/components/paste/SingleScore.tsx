import { getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';

import { GameHeaderCard } from '@/components/games/GameCard';
import { Notice } from '@/components/paste/Notice';
import {
    type ScoreActions,
    ScoreBoardRows,
} from '@/components/paste/ScoreBoardRows';
import { getScoreNotice } from '@/components/paste/scoreNotices';
import { ScoreDrawing } from '@/components/scores/ScoreDrawing';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPuzzleLabel, type PastedScore } from '@/lib/scoreStatus';

function getBoardsTitle({ status, boards }: PastedScore): string {
    if (status.kind === 'posted' && status.score.placements.length > 0) {
        return 'Your rank';
    }
    const isOnServer =
        status.kind === 'posted' || status.kind === 'alreadyPosted';
    return isOnServer || boards?.length === 0 ? 'Leaderboards' : 'Posts to';
}

/** The preview and the confirmation of a paste with one result. */
export function SingleScore({
    entry,
    ...actions
}: ScoreActions & { entry: PastedScore }): ReactNode {
    const { gameId, rawText, createdAt, status } = entry;
    const notice = getScoreNotice(entry, useIsOnline());
    return (
        <>
            {notice && <Notice {...notice} />}
            <GameHeaderCard
                gameId={gameId}
                title={getGame(gameId).name}
                subtitle={formatPuzzleLabel(entry)}
            >
                <ScoreDrawing
                    gameId={gameId}
                    rawText={rawText}
                    postedAt={createdAt}
                    size="large"
                    isAnimated={status.kind === 'posted'}
                />
            </GameHeaderCard>
            <Section title={getBoardsTitle(entry)}>
                <ScoreBoardRows entry={entry} {...actions} />
            </Section>
        </>
    );
}
