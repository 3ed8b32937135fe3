import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { NoticeRow } from '@/components/paste/Notice';
import { RetryButtons } from '@/components/paste/RetryButtons';
import {
    type ScoreActions,
    ScoreBoardRows,
} from '@/components/paste/ScoreBoardRows';
import { getScoreNotice } from '@/components/paste/scoreNotices';
import { ScoreDrawing } from '@/components/scores/ScoreDrawing';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPendingScoreTitle } from '@/lib/scores';
import { formatPuzzleLabel, type PastedScore } from '@/lib/scoreStatus';
import { formatNames } from '@/lib/text';
import { spacing } from '@/theme';

interface ScoreSummaryCardProps extends ScoreActions {
    entry: PastedScore;
    onRetry: () => void;
    onDiscard: () => void;
}

function describeDestination({ boards, status }: PastedScore): string {
    if (
        !boards ||
        status.kind === 'posted' ||
        status.kind === 'alreadyPosted'
    ) {
        return '';
    }
    return boards.length > 0
        ? `\nPosts to ${formatNames(boards.map((board) => board.name))}`
        : '\nNo leaderboard yet';
}

/** One result of a paste that holds several. */
export function ScoreSummaryCard({
    entry,
    onRetry,
    onDiscard,
    ...actions
}: ScoreSummaryCardProps): ReactNode {
    const { gameId, rawText, createdAt, status } = entry;
    const notice = getScoreNotice(entry, useIsOnline());
    const title = formatPendingScoreTitle(entry);
    return (
        <RowGroup>
            <Row
                title={title}
                subtitle={formatPuzzleLabel(entry) + describeDestination(entry)}
                leading={<GameTile gameId={gameId} size={40} />}
                trailing={
                    <ScoreDrawing
                        gameId={gameId}
                        rawText={rawText}
                        postedAt={createdAt}
                        size="small"
                        isAnimated={status.kind === 'posted'}
                    />
                }
                isEmphasized
            />
            {notice && <NoticeRow {...notice} />}
            {status.kind === 'posted' && (
                <ScoreBoardRows entry={entry} isNested {...actions} />
            )}
            {status.kind === 'failed' && (
                <RetryButtons
                    scoreTitle={title}
                    size="small"
                    onRetry={onRetry}
                    onDiscard={onDiscard}
                    style={styles.buttons}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    buttons: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
