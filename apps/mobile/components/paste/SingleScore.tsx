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
    return status.kind === 'alreadyPosted' || boards?.length === 0
        ? 'Leaderboards'
        : 'Posts to';
}

/** The preview and the confirmation of a paste with one result. */
export function SingleScore({
    entry,
    ...actions
}: ScoreActions & { entry: PastedScore }): ReactNode {
    const { gameId, rawText, createdAt, status } = entry;
    const notice = getScoreNotice(entry, useIsOnline());
    const isPosted = status.kind === 'posted';
    const boardRows = <ScoreBoardRows entry={entry} {...actions} />;
    return (
        <>
            {notice && <Notice {...notice} />}
            {/* The ranks come first, so that a small phone shows them unscrolled. */}
            {isPosted && boardRows}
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
                    isAnimated={isPosted}
                />
            </GameHeaderCard>
            {!isPosted && (
                <Section title={getBoardsTitle(entry)}>{boardRows}</Section>
            )}
        </>
    );
}
