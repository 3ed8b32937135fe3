import { getPuzzleDate } from '@daymedal/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Leaderboard } from '@/api/types';
import { AvatarStack } from '@/components/leaderboard/AvatarStack';
import { Text } from '@/components/ui/Text';
import { formatMemberNames, selectMembers } from '@/lib/standings';
import { createStyles, radius, spacing } from '@/theme';

const AVATAR_SIZE = 34;
const TIED_AVATAR_SIZE = 23;

interface DayWinnersProps {
    leaderboard: Leaderboard;
    viewerId: string;
}

/** The winners of each day, Monday to Sunday. */
export function DayWinners({
    leaderboard,
    viewerId,
}: DayWinnersProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.week}>
            {leaderboard.weekWinners.map(({ puzzleDay, userIds }) => {
                const winners = selectMembers(leaderboard.members, userIds);
                const weekday = dayjs(
                    getPuzzleDate(leaderboard.gameId, puzzleDay)
                ).format('dddd');
                const isShownDay = puzzleDay === leaderboard.puzzleDay;
                return (
                    <View
                        key={puzzleDay}
                        accessible
                        role="img"
                        aria-label={`${weekday}: ${formatMemberNames(winners, viewerId) || 'no winner'}`}
                        style={styles.day}
                    >
                        <View style={styles.winners}>
                            {winners.length === 0 ? (
                                <View style={styles.noWinner} />
                            ) : (
                                <AvatarStack
                                    members={winners}
                                    size={
                                        winners.length > 1
                                            ? TIED_AVATAR_SIZE
                                            : AVATAR_SIZE
                                    }
                                    maxCircleCount={2}
                                />
                            )}
                        </View>
                        <Text
                            variant={isShownDay ? 'captionStrong' : 'caption'}
                            color={isShownDay ? 'link' : 'secondaryText'}
                        >
                            {weekday.charAt(0)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    week: {
        flexDirection: 'row',
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.xs,
    },
    day: { flex: 1, alignItems: 'center' },
    winners: { height: AVATAR_SIZE, justifyContent: 'center' },
    noWinner: {
        width: AVATAR_SIZE - spacing.xs,
        height: AVATAR_SIZE - spacing.xs,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radius.full,
    },
}));
