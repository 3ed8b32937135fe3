import { getPuzzleDate, getWeekStartDay } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leaderboard } from '@/api/types';
import { DayWinners } from '@/components/leaderboard/DayWinners';
import type { MemberList } from '@/components/leaderboard/MemberListSheet';
import { PodiumStep } from '@/components/leaderboard/PodiumStep';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatWeekRange, MEDALS, selectMembers } from '@/lib/standings';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

const STEP_ORDER = ['silver', 'gold', 'bronze'] as const;

/** Keyed by the days from the current week's Monday. */
const WEEK_TITLES: Record<number, string> = {
    [-7]: 'Last week',
    0: 'This week',
    7: 'Next week',
};

interface WeeklyPodiumProps {
    leaderboard: Leaderboard;
    currentPuzzleDay: number;
    viewerId: string;
    onSelectMembers: (list: MemberList) => void;
    onOpenWinTables: () => void;
}

export function WeeklyPodium({
    leaderboard,
    currentPuzzleDay,
    viewerId,
    onSelectMembers,
    onOpenWinTables,
}: WeeklyPodiumProps): ReactNode {
    const { gameId, puzzleDay, weeklyPodium } = leaderboard;
    const weekStartDay = getWeekStartDay(gameId, puzzleDay);
    const dayOffset = weekStartDay - getWeekStartDay(gameId, currentPuzzleDay);

    const steps = STEP_ORDER.map((medal) => {
        const winners = weeklyPodium.filter(
            ({ rank }) => MEDALS[rank - 1] === medal
        );
        const members = selectMembers(
            leaderboard.members,
            winners.map(({ userId }) => userId)
        );
        const winCount = winners[0]?.winCount ?? 0;
        return (
            <PodiumStep
                key={medal}
                medal={medal}
                members={members}
                winCount={winCount}
                viewerId={viewerId}
                onPressMembers={() =>
                    onSelectMembers({
                        title: `${formatCount(winCount, 'win')} each`,
                        entries: members.map((member) => ({ member })),
                    })
                }
                onPressWins={onOpenWinTables}
            />
        );
    });

    return (
        <Section
            title={WEEK_TITLES[dayOffset] ?? 'That week'}
            detail={formatWeekRange(getPuzzleDate(gameId, weekStartDay))}
        >
            <RowGroup>
                {weeklyPodium.length > 0 ? (
                    <View style={styles.steps}>{steps}</View>
                ) : (
                    <Text
                        variant="callout"
                        color="secondaryText"
                        isCentered
                        style={styles.emptyMessage}
                    >
                        {dayOffset < 0
                            ? 'Nobody won a day.'
                            : 'No wins yet. Win a day to take the top step.'}
                    </Text>
                )}
                <DayWinners leaderboard={leaderboard} viewerId={viewerId} />
                <Row
                    title="All wins"
                    icon="trophy-outline"
                    hasChevron
                    onPress={onOpenWinTables}
                />
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    steps: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    emptyMessage: { padding: spacing.xl },
});
