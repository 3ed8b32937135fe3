import {
    formatAverage,
    formatAverageLabel,
    formatNumber,
    type GameId,
} from '@daymedal/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Member, MemberStats } from '@/api/types';
import { GameGradientCard } from '@/components/games/GameCard';
import { RankBadge } from '@/components/leaderboard/RankBadge';
import { Avatar } from '@/components/profile/Avatar';
import { Separator } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { MEDALS } from '@/lib/standings';
import { createStyles, radius, spacing } from '@/theme';

const AVATAR_SIZE = 80;
/** With less width than this, the four figures take two lines. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface StatsProps {
    gameId: GameId;
    stats: MemberStats;
}

function MedalCounts({ stats }: Pick<StatsProps, 'stats'>): ReactNode {
    const styles = useStyles();
    const descriptions = MEDALS.map(
        (medal) => `${stats.medalCounts[medal]} ${medal}`
    );
    return (
        <View
            accessible
            role="img"
            aria-label={`Medals: ${descriptions.join(', ')}`}
            style={styles.medals}
        >
            {MEDALS.map((medal, index) => (
                <View key={medal} style={styles.medal}>
                    <RankBadge rank={index + 1} medal={medal} />
                    <Text variant="calloutStrong">
                        ×{formatNumber(stats.medalCounts[medal])}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function Figures({ gameId, stats }: StatsProps): ReactNode {
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;
    const figures = [
        { label: 'Days played', value: formatNumber(stats.playedCount) },
        { label: 'Wins', value: formatNumber(stats.winCount) },
        { label: 'Best streak', value: formatNumber(stats.bestStreak) },
        {
            label: formatAverageLabel(gameId),
            value:
                stats.average === null
                    ? null
                    : formatAverage(gameId, stats.average),
        },
    ];
    return (
        <View style={styles.figures}>
            {figures.map(({ label, value }) => (
                <View
                    key={label}
                    accessible
                    aria-label={`${label}: ${value ?? 'none yet'}`}
                    style={isSingleLine ? styles.figure : styles.wideFigure}
                >
                    <Text
                        variant="title"
                        maxFontSizeMultiplier={1.5}
                        isCentered
                    >
                        {value ?? '–'}
                    </Text>
                    <Text variant="caption" color="secondaryText" isCentered>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

interface MemberSummaryProps {
    gameId: GameId;
    member: Member;
    caption: string | undefined;
    stats: MemberStats | undefined;
}

export function MemberSummary({
    gameId,
    member,
    caption,
    stats,
}: MemberSummaryProps): ReactNode {
    const styles = useStyles();
    const hasScores = stats !== undefined && stats.playedCount > 0;
    return (
        <GameGradientCard gameId={gameId}>
            <View style={styles.identity}>
                <View style={styles.ring}>
                    <Avatar profile={member} size={AVATAR_SIZE} />
                </View>
                <Heading
                    variant="title"
                    title={member.name}
                    description={caption}
                />
                {hasScores && <MedalCounts stats={stats} />}
            </View>
            {hasScores && (
                <>
                    <Separator />
                    <Figures gameId={gameId} stats={stats} />
                </>
            )}
        </GameGradientCard>
    );
}

const useStyles = createStyles(({ colors }) => ({
    identity: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
    ring: {
        padding: spacing.xs,
        borderRadius: radius.full,
        backgroundColor: colors.card,
    },
    medals: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.lg,
        rowGap: spacing.xs,
    },
    medal: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.sm,
    },
    figure: { flexGrow: 1 },
    wideFigure: { width: '50%' },
}));
