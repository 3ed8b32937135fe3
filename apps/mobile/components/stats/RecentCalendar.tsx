import { type GameId, RECENT_DAY_COUNT } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MemberStats } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import {
    type CalendarDay,
    createCalendarWeeks,
    type DayResult,
    describeRecentScores,
    formatRecentRange,
} from '@/lib/memberStats';
import { type ColorName, createStyles, radius, spacing } from '@/theme';

const DAY_SIZE = 32;
const MAX_DAY_FONT_SCALE = 1.3;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const LEGEND = [
    { result: 'gold', label: 'Gold' },
    { result: 'silver', label: 'Silver' },
    { result: 'bronze', label: 'Bronze' },
    { result: 'played', label: 'Played' },
] as const;

const TEXT_COLORS: Record<DayResult, ColorName> = {
    gold: 'onMedal',
    silver: 'onMedal',
    bronze: 'onMedal',
    played: 'text',
    missed: 'secondaryText',
};

function DayDisc({ day }: { day: CalendarDay }): ReactNode {
    const styles = useStyles();
    return (
        <>
            <View style={[styles.disc, styles[day.result]]}>
                <Text
                    variant={
                        day.result === 'missed' ? 'caption' : 'captionStrong'
                    }
                    color={TEXT_COLORS[day.result]}
                    maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                >
                    {day.dayOfMonth}
                </Text>
            </View>
            {day.isToday && <View style={styles.todayMarker} />}
        </>
    );
}

interface RecentCalendarProps {
    gameId: GameId;
    stats: MemberStats;
}

export function RecentCalendar({
    gameId,
    stats,
}: RecentCalendarProps): ReactNode {
    const styles = useStyles();
    return (
        <Section
            title={`Last ${RECENT_DAY_COUNT} days`}
            detail={formatRecentRange(gameId, stats.currentPuzzleDay)}
        >
            <Card
                accessible
                role="img"
                aria-label={describeRecentScores(stats.recentScores)}
                style={styles.calendar}
            >
                <View style={styles.week}>
                    {WEEKDAY_INITIALS.map((initial, index) => (
                        <View key={index} style={styles.day}>
                            <Text
                                variant="captionStrong"
                                color="secondaryText"
                                maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                            >
                                {initial}
                            </Text>
                        </View>
                    ))}
                </View>
                {createCalendarWeeks(gameId, stats).map((week, weekIndex) => (
                    <View key={weekIndex} style={styles.week}>
                        {week.map((day, dayIndex) => (
                            <View key={dayIndex} style={styles.day}>
                                {day && <DayDisc day={day} />}
                            </View>
                        ))}
                    </View>
                ))}
                <View style={styles.legend}>
                    {LEGEND.map(({ result, label }) => (
                        <View key={result} style={styles.legendItem}>
                            <View style={[styles.swatch, styles[result]]} />
                            <Text variant="caption" color="secondaryText">
                                {label}
                            </Text>
                        </View>
                    ))}
                </View>
            </Card>
        </Section>
    );
}

const useStyles = createStyles(({ colors }) => ({
    calendar: {
        gap: spacing.sm,
        paddingVertical: spacing.lg,
        paddingHorizontal: spacing.sm,
    },
    week: { flexDirection: 'row' },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    disc: {
        width: DAY_SIZE,
        height: DAY_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
    },
    todayMarker: {
        width: spacing.md,
        height: 3,
        borderRadius: radius.full,
        backgroundColor: colors.link,
    },
    gold: { backgroundColor: colors.medal.gold },
    silver: { backgroundColor: colors.medal.silver },
    bronze: { backgroundColor: colors.medal.bronze },
    played: { borderWidth: 1.5, borderColor: colors.secondaryText },
    missed: {},
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.md,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: {
        width: spacing.md,
        height: spacing.md,
        borderRadius: radius.full,
    },
}));
