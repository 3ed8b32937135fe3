import { formatScore, type ParsedScore } from '@daymedal/domain';
import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Leaderboard } from '@/api/types';
import type { MemberList } from '@/components/leaderboard/MemberListSheet';
import { QueuedScoreRow } from '@/components/leaderboard/QueuedScoreRow';
import { RankingRow } from '@/components/leaderboard/RankingRow';
import type { ScoreSelection } from '@/components/leaderboard/ScoreSheet';
import { UnplayedRows } from '@/components/leaderboard/UnplayedRows';
import { Card, Separator } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listRankedScores, listUnplayedMembers, MEDALS } from '@/lib/standings';
import { durations } from '@/theme';

// Reanimated skips a layout transition under Reduce Motion.
const ROW_TRANSITION = LinearTransition.duration(durations.medium);

interface RankingProps {
    leaderboard: Leaderboard;
    queuedScore: ParsedScore | undefined;
    viewerId: string;
    isPastDay: boolean;
    onSelectScore: (selection: ScoreSelection) => void;
    onSelectMembers: (list: MemberList) => void;
}

export function Ranking({
    leaderboard,
    queuedScore,
    viewerId,
    isPastDay,
    onSelectScore,
    onSelectMembers,
}: RankingProps): ReactNode {
    const { gameId, memberCount } = leaderboard;
    const scores = listRankedScores(leaderboard);
    const unplayedEntries = listUnplayedMembers(leaderboard).filter(
        ({ member }) => !(queuedScore && member.userId === viewerId)
    );
    const maxScoreLength = Math.max(
        0,
        ...scores.map(
            ({ value, solved }) => formatScore(gameId, value, solved).length
        )
    );
    const isGoldStacked =
        scores.filter(({ medal }) => medal === 'gold').length > MEDALS.length;

    const rows = [
        ...(queuedScore
            ? [
                  {
                      key: viewerId,
                      content: <QueuedScoreRow score={queuedScore} />,
                  },
              ]
            : []),
        ...scores.map((score) => ({
            key: score.userId,
            content: (
                <RankingRow
                    score={score}
                    gameId={gameId}
                    viewerId={viewerId}
                    maxScoreLength={maxScoreLength}
                    isStreakShown={isGoldStacked && score.medal === 'gold'}
                    onSelect={onSelectScore}
                />
            ),
        })),
    ];

    return (
        <Section
            title="Ranking"
            detail={`${rows.length} of ${memberCount} played`}
        >
            <Card>
                {rows.map(({ key, content }, index) => (
                    <Animated.View key={key} layout={ROW_TRANSITION}>
                        {index > 0 && <Separator />}
                        {content}
                    </Animated.View>
                ))}
                {unplayedEntries.length > 0 && (
                    <Animated.View layout={ROW_TRANSITION}>
                        {rows.length > 0 && <Separator />}
                        <UnplayedRows
                            entries={unplayedEntries}
                            viewerId={viewerId}
                            isPastDay={isPastDay}
                            onSelectMembers={onSelectMembers}
                        />
                    </Animated.View>
                )}
            </Card>
        </Section>
    );
}
