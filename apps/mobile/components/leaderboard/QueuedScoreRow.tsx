import { formatScore, type ParsedScore } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RANK_BADGE_SIZE } from '@/components/leaderboard/RankBadge';
import { RANKING_AVATAR_SIZE } from '@/components/leaderboard/RankingRow';
import { Avatar } from '@/components/profile/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUser } from '@/hooks/useUser';
import { createStyles, spacing } from '@/theme';

/** The viewer's score, unranked until the server has it. */
export function QueuedScoreRow({ score }: { score: ParsedScore }): ReactNode {
    const styles = useStyles();
    const user = useUser();
    const isOnline = useIsOnline();
    return (
        <View accessible style={styles.row}>
            <Icon
                name="clock-outline"
                size={RANK_BADGE_SIZE}
                color="secondaryText"
            />
            <Avatar profile={user} size={RANKING_AVATAR_SIZE} />
            <View style={styles.labels}>
                <Text variant="bodyStrong">You</Text>
                <Text variant="caption" color="secondaryText">
                    {isOnline ? 'Posting…' : 'Posts when you’re back online'}
                </Text>
            </View>
            <Text variant="heading" maxFontSizeMultiplier={1.3} isTabular>
                {formatScore(score.gameId, score.value, score.solved)}
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm + 2,
        paddingVertical: spacing.sm + 2,
        paddingHorizontal: spacing.md + 2,
        backgroundColor: colors.tint,
    },
    labels: { flex: 1 },
}));
