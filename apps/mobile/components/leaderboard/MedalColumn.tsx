import { describeScore, formatScore, type GameId } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarStack } from '@/components/leaderboard/AvatarStack';
import { RANK_BADGE_SIZE, RankBadge } from '@/components/leaderboard/RankBadge';
import { StreakLabel } from '@/components/leaderboard/StreakLabel';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
    describeStreak,
    formatMemberNames,
    MEDALS,
    type MedalSlot,
} from '@/lib/standings';
import { applyOpacity, createStyles, palette, radius, spacing } from '@/theme';

const GOLD_RING_SIZE = 86;
const RING_SIZE = 68;
const RING_WIDTH = 3;
const RING_INSET = 6;
/** A tie for gold has the whole card; the other ties have a third of it. */
const GOLD_STACK = { size: 66, maxCircleCount: 5 };
const STACK = { size: 48, maxCircleCount: 2 };
/** Three columns share the width, and the ranking repeats their text in full size. */
const MAX_FONT_SCALE = 1.3;

const MEDAL_NAMES = { gold: 'Gold', silver: 'Silver', bronze: 'Bronze' };

function MedalRing({
    slot: { medal, scores },
}: {
    slot: MedalSlot;
}): ReactNode {
    const styles = useStyles();
    const members = scores.map((score) => score.member);
    const [member] = members;
    const size = medal === 'gold' ? GOLD_RING_SIZE : RING_SIZE;
    const borderColor = palette.medal[medal];

    return (
        <View style={styles.medal}>
            {members.length > 1 ? (
                <AvatarStack
                    members={members}
                    borderColor={borderColor}
                    {...(medal === 'gold' ? GOLD_STACK : STACK)}
                />
            ) : (
                <View
                    style={[
                        styles.ring,
                        { width: size, height: size, borderColor },
                        !member && styles.emptyRing,
                    ]}
                >
                    {member && (
                        <Avatar profile={member} size={size - 2 * RING_INSET} />
                    )}
                </View>
            )}
            <View style={styles.badge}>
                <RankBadge
                    rank={MEDALS.indexOf(medal) + 1}
                    medal={member ? medal : null}
                />
            </View>
        </View>
    );
}

interface MedalColumnProps {
    slot: MedalSlot;
    gameId: GameId;
    viewerId: string;
    onPress: () => void;
}

export function MedalColumn({
    slot,
    gameId,
    viewerId,
    onPress,
}: MedalColumnProps): ReactNode {
    const styles = useStyles();
    const { medal, scores } = slot;
    const [score] = scores;
    const columnStyle = [styles.column, medal !== 'gold' && styles.lowered];
    if (!score) {
        return (
            <View aria-hidden style={columnStyle}>
                <MedalRing slot={slot} />
            </View>
        );
    }

    const isShared = scores.length > 1;
    const names = formatMemberNames(
        scores.map(({ member }) => member),
        viewerId
    );
    const streak = isShared ? 0 : score.streak;
    const label = [
        `${MEDAL_NAMES[medal]}: ${names}`,
        describeScore(gameId, score.value, score.solved),
        describeStreak(streak),
    ];
    return (
        <Touchable
            aria-label={label.filter(Boolean).join(', ')}
            onPress={onPress}
            style={columnStyle}
        >
            <MedalRing slot={slot} />
            <View style={styles.nameLine}>
                <Text
                    variant="calloutStrong"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.name}
                >
                    {isShared ? `${scores.length} tied` : names}
                </Text>
                <StreakLabel streak={streak} />
            </View>
            <Text
                variant={medal === 'gold' ? 'title' : 'heading'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
            >
                {formatScore(gameId, score.value, score.solved)}
            </Text>
        </Touchable>
    );
}

const useStyles = createStyles(({ colors }) => ({
    column: { flex: 1, alignItems: 'center', gap: 2 },
    lowered: { paddingTop: spacing.xl },
    medal: {
        minHeight: RING_SIZE + RANK_BADGE_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'flex-end',
    },
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: RING_WIDTH,
        borderRadius: radius.full,
    },
    emptyRing: {
        borderWidth: 2,
        borderStyle: 'dashed',
        backgroundColor: applyOpacity(colors.card, 0.6),
    },
    badge: { marginTop: -RANK_BADGE_SIZE / 2 },
    nameLine: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: spacing.xs,
    },
    name: { flexShrink: 1 },
}));
