import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from 'react-native-reanimated';

import { useChatActions } from '@/components/chat/chatActions';
import { HiddenBubble } from '@/components/chat/HiddenRows';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { MessageFooter } from '@/components/chat/MessageFooter';
import { TIME_COLUMN_WIDTH } from '@/components/chat/TimeSwipe';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MessageItem } from '@/lib/chatItems';
import { formatTime } from '@/lib/dates';
import { durations, sizes, spacing } from '@/theme';

const AVATAR_SIZE = 28;
const AVATAR_COLUMN_WIDTH = spacing.md + AVATAR_SIZE + spacing.sm;
const INCOMING_MARGIN = spacing.xl;
const MAX_BUBBLE_WIDTH = 290;
/** Incoming bubbles move only far enough to clear the time column. */
const INCOMING_SWIPE_RATIO = 1 - INCOMING_MARGIN / TIME_COLUMN_WIDTH;
const FADE_IN = {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: durations.medium,
};

interface MessageRowProps {
    item: MessageItem;
    swipeOffset: SharedValue<number>;
    /** The row replaces a collapsed day. */
    wasCollapsed: boolean;
}

export function MessageRow({
    item,
    swipeOffset,
    wasCollapsed,
}: MessageRowProps): ReactNode {
    const { message, author, isOwn, isClusterStart, isClusterEnd } = item;
    const { openMember } = useChatActions();
    const [wasHidden, setWasHidden] = useState(wasCollapsed);
    if (message.isHidden && !wasHidden) {
        setWasHidden(true);
    }
    const bubbleRatio = isOwn ? 1 : INCOMING_SWIPE_RATIO;
    const contentStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: swipeOffset.get() * bubbleRatio }],
    }));
    const timeStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: swipeOffset.get() * (1 - bubbleRatio) }],
    }));
    const lineStyle = isOwn ? styles.own : styles.incoming;

    return (
        <View style={[styles.row, isClusterStart && styles.clusterStart]}>
            <Animated.View style={contentStyle}>
                {!isOwn && isClusterStart && (
                    <Text
                        variant="caption"
                        color="secondaryText"
                        numberOfLines={1}
                        aria-hidden
                        style={styles.name}
                    >
                        {author.name}
                    </Text>
                )}
                <View style={lineStyle}>
                    {message.isHidden ? (
                        <HiddenBubble item={item} />
                    ) : (
                        <Animated.View
                            style={[styles.bubble, wasHidden && FADE_IN]}
                        >
                            <MessageBubble item={item} />
                        </Animated.View>
                    )}
                    {!isOwn && isClusterEnd && (
                        <Touchable
                            aria-label={`${author.name}’s stats`}
                            onPress={() => openMember(author.userId)}
                            style={styles.avatar}
                        >
                            <Avatar profile={author} size={AVATAR_SIZE} />
                        </Touchable>
                    )}
                    <Animated.View aria-hidden style={[styles.time, timeStyle]}>
                        <Text
                            variant="caption"
                            color="secondaryText"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            style={styles.timeLabel}
                        >
                            {formatTime(message.createdAt)}
                        </Text>
                    </Animated.View>
                </View>
                <View style={lineStyle}>
                    <View style={styles.bubble}>
                        <MessageFooter item={item} />
                    </View>
                </View>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingTop: 2, overflow: 'hidden' },
    clusterStart: { paddingTop: spacing.sm + 2 },
    name: {
        marginLeft: AVATAR_COLUMN_WIDTH + spacing.md,
        marginRight: INCOMING_MARGIN,
        marginBottom: 2,
    },
    incoming: {
        flexDirection: 'row',
        paddingLeft: AVATAR_COLUMN_WIDTH,
        paddingRight: INCOMING_MARGIN,
    },
    own: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        paddingLeft: TIME_COLUMN_WIDTH,
        paddingRight: spacing.md,
    },
    bubble: { flexShrink: 1, maxWidth: MAX_BUBBLE_WIDTH },
    avatar: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        width: AVATAR_COLUMN_WIDTH,
        height: sizes.touchTarget,
        justifyContent: 'flex-end',
        paddingLeft: spacing.md,
    },
    time: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        right: -TIME_COLUMN_WIDTH,
        width: TIME_COLUMN_WIDTH,
        justifyContent: 'center',
        paddingRight: spacing.sm,
    },
    timeLabel: { fontSize: 12, textAlign: 'right' },
});
