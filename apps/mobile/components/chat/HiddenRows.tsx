import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBubbleStyles } from '@/components/chat/bubbleStyles';
import { useChatActions } from '@/components/chat/chatActions';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HiddenDayItem, MessageItem } from '@/lib/chatItems';
import { formatTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { sizes, spacing } from '@/theme';

export function HiddenBubble({ item }: { item: MessageItem }): ReactNode {
    const { message, author, isClusterEnd, puzzleLabel } = item;
    const bubbleStyles = useBubbleStyles();
    const { peekDay } = useChatActions();
    return (
        <View
            style={[
                bubbleStyles.bubble,
                bubbleStyles.hidden,
                isClusterEnd && bubbleStyles.incomingTail,
                styles.bubble,
            ]}
        >
            <Icon name="eye-off-outline" size={18} color="secondaryText" />
            <View style={styles.label}>
                <Text
                    variant="callout"
                    color="secondaryText"
                    aria-label={`${author.name}: Hidden until you play, ${formatTime(message.createdAt)}`}
                >
                    Hidden until you play
                </Text>
                {puzzleLabel && (
                    <Text variant="caption" color="secondaryText">
                        {puzzleLabel}
                    </Text>
                )}
            </View>
            <Touchable
                onPress={() => peekDay(message.puzzleDay)}
                style={styles.peek}
            >
                <Text variant="calloutStrong" color="link">
                    Peek
                </Text>
            </Touchable>
        </View>
    );
}

/** Stands for all hidden messages of an earlier day. */
export function HiddenDayRow({ item }: { item: HiddenDayItem }): ReactNode {
    const bubbleStyles = useBubbleStyles();
    const { openHiddenDay } = useChatActions();
    const label = formatCount(item.messageCount, 'hidden message');
    return (
        <View style={styles.dayRow}>
            <Touchable
                aria-label={`${label}, ${item.puzzleLabel}`}
                onPress={() => openHiddenDay(item)}
                style={[bubbleStyles.bubble, bubbleStyles.hidden, styles.day]}
            >
                <Icon name="eye-off-outline" size={18} color="secondaryText" />
                <View style={styles.label}>
                    <Text variant="callout" color="secondaryText">
                        {label}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {item.puzzleLabel}
                    </Text>
                </View>
                <Icon name="chevron-right" size={18} color="secondaryText" />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        paddingVertical: 0,
        paddingLeft: spacing.md,
        paddingRight: 0,
        gap: spacing.xs + 2,
    },
    label: { flexShrink: 1, paddingVertical: spacing.xs },
    peek: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingRight: spacing.md,
    },
    dayRow: {
        alignItems: 'center',
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    day: { minHeight: sizes.touchTarget, paddingVertical: 0 },
});
