import { formatNumber } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RankBadge } from '@/components/leaderboard/RankBadge';
import { RANKING_AVATAR_SIZE } from '@/components/leaderboard/RankingRow';
import { Avatar } from '@/components/profile/Avatar';
import { ProportionBar } from '@/components/stats/ProportionBar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDisplayName, MEDALS } from '@/lib/standings';
import { formatCount, formatOrdinal } from '@/lib/text';
import type { WinEntry } from '@/lib/winTables';
import { createStyles, spacing, useTheme } from '@/theme';

const BAR_HEIGHT = 6;

interface WinRowProps {
    entry: WinEntry;
    maxWinCount: number;
    isTied: boolean;
    viewerId: string;
    onPress: () => void;
}

export function WinRow({
    entry: { member, rank, winCount },
    maxWinCount,
    isTied,
    viewerId,
    onPress,
}: WinRowProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const name = getDisplayName(member, viewerId);
    const hasWins = winCount > 0;
    const medal = hasWins ? (MEDALS[rank - 1] ?? null) : null;
    const label = hasWins
        ? `${isTied ? 'Tied ' : ''}${formatOrdinal(rank)}, ${name}, ${formatCount(winCount, 'win')}`
        : `${name}, no wins`;

    return (
        <Touchable
            feedback="highlight"
            aria-label={label}
            onPress={onPress}
            style={[styles.row, member.userId === viewerId && styles.ownRow]}
        >
            <RankBadge rank={hasWins ? rank : null} medal={medal} />
            <Avatar profile={member} size={RANKING_AVATAR_SIZE} />
            <View style={styles.result}>
                <View style={styles.labels}>
                    <Text
                        variant="bodyStrong"
                        numberOfLines={1}
                        style={styles.name}
                    >
                        {name}
                    </Text>
                    <Text
                        variant="heading"
                        color={hasWins ? 'text' : 'secondaryText'}
                        maxFontSizeMultiplier={1.3}
                        isTabular
                    >
                        {formatNumber(winCount)}
                    </Text>
                </View>
                <ProportionBar
                    fraction={winCount / maxWinCount}
                    color={medal ? colors.medal[medal] : colors.secondaryText}
                    height={BAR_HEIGHT}
                />
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm + 2,
        paddingVertical: spacing.md,
        paddingLeft: spacing.md + 2,
        paddingRight: spacing.sm,
    },
    ownRow: { backgroundColor: colors.tint },
    result: { flex: 1, gap: spacing.xs },
    labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
}));
