import type { ReactionEmoji } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Reaction } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findUserReaction, groupReactions } from '@/lib/reactions';
import { formatCount } from '@/lib/text';
import { createStyles, radius, sizes, spacing } from '@/theme';

const MAX_SUMMARY_EMOJI_COUNT = 3;
const CHIP_HEIGHT = 24;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

interface ReactionsProps {
    /** The reactions to one score or message. */
    reactions: Reaction[];
    /** The viewer, whose own reaction is outlined. */
    userId: string;
}

/** One button per emoji. */
export function ReactionChips({
    reactions,
    userId,
    onPress,
}: ReactionsProps & { onPress: (emoji: ReactionEmoji) => void }): ReactNode {
    const styles = useStyles();
    if (reactions.length === 0) {
        return null;
    }
    return (
        <View style={styles.chips}>
            {groupReactions(reactions).map(({ emoji, userIds }) => {
                const isOwn = userIds.includes(userId);
                return (
                    <Touchable
                        key={emoji}
                        aria-label={`${emoji}, ${formatCount(userIds.length, 'reaction')}${isOwn ? ', including yours' : ''}`}
                        hitSlop={HIT_SLOP}
                        onPress={() => onPress(emoji)}
                        style={[styles.chip, isOwn && styles.own]}
                    >
                        <Text variant="captionStrong" isTabular>
                            {emoji} {userIds.length}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

/** One chip with the most used emojis and the total, for a row with little room. */
export function ReactionSummary({
    reactions,
    userId,
}: ReactionsProps): ReactNode {
    const styles = useStyles();
    if (reactions.length === 0) {
        return null;
    }
    const emojis = groupReactions(reactions)
        .slice(0, MAX_SUMMARY_EMOJI_COUNT)
        .map(({ emoji }) => emoji);
    return (
        <View
            style={[
                styles.chip,
                findUserReaction(reactions, userId) && styles.own,
            ]}
        >
            <Text variant="captionStrong" isTabular>
                {emojis.join('')} {reactions.length}
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    chips: {
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.xs,
    },
    chip: {
        minWidth: sizes.touchTarget,
        minHeight: CHIP_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderWidth: 1.5,
        borderColor: colors.fill,
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
    own: { borderColor: colors.link },
}));
