import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMenuActions, useChatActions } from '@/components/chat/chatActions';
import { ReactionPicker } from '@/components/reactions/ReactionPicker';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import type { MessageItem } from '@/lib/chatItems';
import { formatTime } from '@/lib/dates';
import { findUserReaction } from '@/lib/reactions';
import { spacing } from '@/theme';

interface MessageMenuProps {
    sheet: SheetControls;
    item: MessageItem;
}

export function MessageMenu({ sheet, item }: MessageMenuProps): ReactNode {
    const { message, author, isOwn } = item;
    const actions = useChatActions();
    const user = useUser();
    const ownReaction = findUserReaction(message.reactions, user.id);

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
