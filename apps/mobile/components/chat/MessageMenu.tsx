import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMenuActions, useChatActions } from '@/components/chat/chatActions';
import { ReactionPicker } from '@/components/reactions/ReactionPicker';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { ChatItem, MessageItem } from '@/lib/chatItems';
import { formatTime } from '@/lib/dates';
import { findUserReaction } from '@/lib/reactions';
import { spacing } from '@/theme';

interface MessageMenuProps {
    sheet: SheetControls;
    /** The message as it was at the long press. */
    openedItem: MessageItem;
    items: ChatItem[];
}

/** Follows its message, and closes if that is deleted or becomes hidden. */
export function MessageMenu({
    sheet,
    openedItem,
    items,
}: MessageMenuProps): ReactNode {
    const currentItem = items
        .filter((item) => item.type === 'message')
        .find(
            ({ key, message }) => key === openedItem.key && !message.isHidden
        );
    const item = currentItem ?? openedItem;
    const { message, author, isOwn } = item;
    const actions = useChatActions();
    const user = useUser();
    const ownReaction = findUserReaction(message.reactions, user.id);

    useEffect(() => {
        if (sheet.isOpen && !currentItem) {
            sheet.close();
        }
    }, [sheet, currentItem]);

    const header = (
        <>
            <View accessible style={styles.preview}>
                <Text variant="captionStrong" color="secondaryText">
                    {isOwn ? 'You' : author.name} ·{' '}
                    {formatTime(message.createdAt)}
                </Text>
                <Text numberOfLines={3}>{message.text}</Text>
            </View>
            {!message.deliveryState && (
                <ReactionPicker
                    selectedEmoji={ownReaction?.emoji}
                    onSelect={(emoji) => {
                        actions.toggleReaction(message, emoji);
                        sheet.close();
                    }}
                />
            )}
        </>
    );

    return (
        <MenuSheet
            sheet={sheet}
            header={header}
            actions={listMenuActions(item, actions)}
        />
    );
}

const styles = StyleSheet.create({ preview: { gap: spacing.xs } });
