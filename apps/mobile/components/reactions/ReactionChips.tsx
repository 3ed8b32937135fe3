import type { ReactionEmoji } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Reaction } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupReactions } from '@/lib/reactions';
import { formatCount } from '@/lib/text';
import { createStyles, radius, sizes, spacing } from '@/theme';

const CHIP_HEIGHT = 24;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

interface ReactionChipsProps {
    /** The reactions to one score or message. */
    reactions: Reaction[];
    /** The viewer, whose own reaction is outlined. */
    userId: string;
    /** Omit inside a control, whose label then has to name the reactions. */
    onPress?: (emoji: ReactionEmoji) => void;
}

export function ReactionChips({
    reactions,
    userId,
    onPress,
}: ReactionChipsProps): ReactNode {
    const styles = useStyles();
    if (reactions.length === 0) {
        return null;
    }
    return (
        <View style={styles.chips}>
            {groupReactions(reactions).map(({ emoji, userIds }) => {
                const isOwn = userIds.includes(userId);
                const style = [styles.chip, isOwn && styles.own];
                const label = (
                    <Text variant="captionStrong" isTabular>
                        {emoji} {userIds.length}
                    </Text>
                );
                return onPress ? (
                    <Touchable
                        key={emoji}
                        aria-label={`${emoji}, ${formatCount(userIds.length, 'reaction')}${isOwn ? ', including yours' : ''}`}
                        hitSlop={HIT_SLOP}
                        onPress={() => onPress(emoji)}
                        style={style}
                    >
                        {label}
                    </Touchable>
                ) : (
                    <View key={emoji} style={style}>
                        {label}
                    </View>
                );
            })}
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
