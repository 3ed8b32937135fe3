import type { ParsedScore, Refusal } from '@daymedal/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/paste/Notice';
import { PostButton } from '@/components/paste/PostButton';
import { RetryButtons } from '@/components/paste/RetryButtons';
import type { ScoreActions } from '@/components/paste/ScoreBoardRows';
import { getScoreNotice } from '@/components/paste/scoreNotices';
import { ScoreSummaryCard } from '@/components/paste/ScoreSummaryCard';
import { SingleScore } from '@/components/paste/SingleScore';
import { REFUSAL_HEADINGS } from '@/components/paste/UnreadableText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePastedScores } from '@/hooks/usePastedScores';
import { formatPendingScoreTitle } from '@/lib/scores';
import { openAboveHome } from '@/navigation/routes';

const SCORE_ACTIONS: ScoreActions = {
    onOpenBoard: (boardId, puzzleDay) =>
        openAboveHome({ name: 'Leaderboard', params: { boardId, puzzleDay } }),
    onCreateBoard: (gameId) =>
        openAboveHome({ name: 'NewBoard', params: { gameId } }),
};

interface PastedScoresViewProps {
    scores: ParsedScore[];
    refusals: Refusal[];
    pastedAt: Date;
    onClose: () => void;
}

/** The Paste screen for a text that holds at least one score. */
export function PastedScoresView({
    scores,
    refusals,
    pastedAt,
    onClose,
}: PastedScoresViewProps): ReactNode {
    const { entries, postScores, retryScore, discardScore } = usePastedScores(
        scores,
        pastedAt
    );
    const isOnline = useIsOnline();
    const singleEntry = entries.length === 1 ? entries[0] : undefined;
    useAnnouncement(
        entries
            .flatMap((entry) => getScoreNotice(entry, isOnline)?.title ?? [])
            .join('. ')
    );

    const footer =
        singleEntry?.status.kind === 'failed' ? (
            <RetryButtons
                scoreTitle={formatPendingScoreTitle(singleEntry)}
                size="large"
                onRetry={() => retryScore(singleEntry.id)}
                onDiscard={() => {
                    discardScore(singleEntry.id);
                    onClose();
                }}
            />
        ) : (
            <PostButton
                entries={entries}
                onPost={() => void postScores()}
                onDone={onClose}
            />
        );

    return (
        <Screen footer={footer}>
            {singleEntry ? (
                <SingleScore entry={singleEntry} {...SCORE_ACTIONS} />
            ) : (
                entries.map((entry) => (
                    <ScoreSummaryCard
                        key={entry.id}
                        entry={entry}
                        onRetry={() => retryScore(entry.id)}
                        onDiscard={() => discardScore(entry.id)}
                        {...SCORE_ACTIONS}
                    />
                ))
            )}
            {refusals.length > 0 && (
                <Section title="Left out">
                    {refusals.map(({ reason, message }) => (
                        <Notice
                            key={message}
                            {...REFUSAL_HEADINGS[reason]}
                            description={message}
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
