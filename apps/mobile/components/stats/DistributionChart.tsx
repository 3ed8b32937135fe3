import { formatNumber, type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import type { MemberStats } from '@/api/types';
import { ProportionBar } from '@/components/stats/ProportionBar';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeDistribution, labelDistribution } from '@/lib/memberStats';
import { palette, spacing, typography, useTheme } from '@/theme';

const BAR_HEIGHT = 14;
/** The games' colors are too dark to stand out from a dark track. */
const DARK_THEME_WHITE_RATIO = 0.15;
/** Any larger, and the labels leave no width for the bars. */
const MAX_FONT_SCALE = 1.5;

interface DistributionChartProps {
    gameId: GameId;
    distribution: MemberStats['distribution'];
}

/** Laid out in columns, so that every bar starts after the longest label. */
export function DistributionChart({
    gameId,
    distribution,
}: DistributionChartProps): ReactNode {
    const { fontScale } = useWindowDimensions();
    const { isDark } = useTheme();
    const barColor = interpolateColor(
        isDark ? DARK_THEME_WHITE_RATIO : 0,
        [0, 1],
        [getGame(gameId).color, palette.white]
    );
    const lineHeight =
        typography.callout.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
    const buckets = labelDistribution(gameId, distribution);
    const maxCount = Math.max(1, ...buckets.map(({ count }) => count));

    return (
        <Section title="Scores" detail="Days with each result">
            <Card
                accessible
                role="img"
                aria-label={describeDistribution(buckets)}
                style={styles.chart}
            >
                <View style={styles.column}>
                    {buckets.map(({ label }) => (
                        <Text
                            key={label}
                            variant="calloutStrong"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                            isTabular
                        >
                            {label}
                        </Text>
                    ))}
                </View>
                <View style={styles.bars}>
                    {buckets.map(({ label, count }) => (
                        <View
                            key={label}
                            style={[styles.bar, { height: lineHeight }]}
                        >
                            <ProportionBar
                                fraction={count / maxCount}
                                color={barColor}
                                height={BAR_HEIGHT}
                            />
                        </View>
                    ))}
                </View>
                <View style={[styles.column, styles.counts]}>
                    {buckets.map(({ label, count }) => (
                        <Text
                            key={label}
                            variant={
                                count === maxCount ? 'calloutStrong' : 'callout'
                            }
                            color={count > 0 ? 'text' : 'secondaryText'}
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                            isTabular
                        >
                            {formatNumber(count)}
                        </Text>
                    ))}
                </View>
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
    column: { justifyContent: 'space-between' },
    bars: { flex: 1, gap: spacing.sm },
    bar: { justifyContent: 'center' },
    counts: { alignItems: 'flex-end' },
});
