import { REACTION_EMOJIS } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBubbleStyles } from '@/components/chat/bubbleStyles';
import { listMenuActions, useChatActions } from '@/components/chat/chatActions';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MessageItem } from '@/lib/chatItems';
import { formatTime } from '@/lib/dates';
import {
    isEmojiOnly,
    splitMessageText,
    type TextSegment,
} from '@/lib/messageText';

/** Keeps the bubble under a finger that starts to scroll from flashing. */
const PRESS_DELAY_MS = 100;
const LONG_PRESS_DELAY_MS = 300;

export function MessageBubble({ item }: { item: MessageItem }): ReactNode {
    const { message, author, isOwn, isClusterEnd } = item;
    const bubbleStyles = useBubbleStyles();
    const actions = useChatActions();
    const text = message.text ?? '';
    const segments = splitMessageText(text, message.mentions);
    const isLarge = isEmojiOnly(text);
    const color = isOwn ? 'onPrimary' : 'text';
    const openMenu = (): void => actions.openMenu(item);

    const links = segments.filter((segment) => segment.type === 'link');
    const accessibleActions = [
        ...listMenuActions(item, actions),
        // A screen reader cannot reach a link nested in an accessible view.
        ...links.map((link) => ({
            title: `Open ${link.text}`,
            onSelect: () => actions.openUrl(link.url),
        })),
        ...(message.deliveryState ? [] : REACTION_EMOJIS).map((emoji) => ({
            title: `React with ${emoji}`,
            onSelect: () => actions.toggleReaction(message, emoji),
        })),
    ];

    function renderSegment(segment: TextSegment, index: number): ReactNode {
        switch (segment.type) {
            case 'plain':
                return segment.text;
            case 'mention':
                return (
                    <Text key={index} variant="bodyStrong" color={color}>
                        {segment.text}
                    </Text>
                );
            case 'link':
                return (
                    <Text
                        key={index}
                        role="link"
                        color={isOwn ? color : 'link'}
                        onPress={() => actions.openUrl(segment.url)}
                        onLongPress={openMenu}
                        style={styles.link}
                    >
                        {segment.text}
                    </Text>
                );
        }
    }

    return (
        <Touchable
            aria-label={`${isOwn ? 'You' : author.name}: ${text}, ${formatTime(message.createdAt)}`}
            accessibilityActions={[
                { name: 'activate' },
                ...accessibleActions.map(({ title }) => ({
                    name: title,
                    label: title,
                })),
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
                const action = accessibleActions.find(
                    ({ title }) => title === actionName
                );
                (action?.onSelect ?? openMenu)();
            }}
            unstable_pressDelay={PRESS_DELAY_MS}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={openMenu}
            hitSlop={2}
            style={
                !isLarge && [
                    bubbleStyles.bubble,
                    bubbleStyles[isOwn ? 'own' : 'incoming'],
                    isClusterEnd &&
                        bubbleStyles[isOwn ? 'ownTail' : 'incomingTail'],
                ]
            }
        >
            <Text color={color} style={isLarge && styles.large}>
                {segments.map(renderSegment)}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    large: { fontSize: 44, lineHeight: 54 },
    link: { textDecorationLine: 'underline' },
});
