import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChatActions } from '@/components/chat/chatActions';
import { ReactionChips } from '@/components/reactions/ReactionChips';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUser } from '@/hooks/useUser';
import type { ChatMessage, MessageItem } from '@/lib/chatItems';
import { spacing } from '@/theme';

/** A status under every quick send would move the list up and back down. */
const STATUS_DELAY_MS = 1000;

function DeliveryFailure({ message }: { message: ChatMessage }): ReactNode {
    const { retryMessage, discardMessage } = useChatActions();
    return (
        <View style={styles.failure}>
            <Text
                variant="caption"
                color="danger"
                role="alert"
                style={styles.status}
            >
                Not sent. {message.errorMessage}
            </Text>
            <View style={styles.buttons}>
                <Button
                    label="Discard"
                    variant="plain"
                    size="small"
                    onPress={() => discardMessage(message)}
                />
                <Button
                    label="Retry"
                    variant="tinted"
                    size="small"
                    onPress={() => retryMessage(message)}
                />
            </View>
        </View>
    );
}

function DeliveryStatus(): ReactNode {
    const isOnline = useIsOnline();
    const [isDelayed, setIsDelayed] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsDelayed(true), STATUS_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    if (isOnline && !isDelayed) {
        return null;
    }
    return (
        <Text variant="caption" color="secondaryText" style={styles.status}>
            {isOnline ? 'Sending…' : 'Sends when you’re back online'}
        </Text>
    );
}

/** The delivery state of a queued message, or reactions and the edit mark. */
export function MessageFooter({ item }: { item: MessageItem }): ReactNode {
    const { message, isOwn, isClusterEnd } = item;
    const { toggleReaction } = useChatActions();
    const user = useUser();

    if (message.deliveryState === 'failed') {
        return <DeliveryFailure message={message} />;
    }
    if (message.deliveryState) {
        return isClusterEnd && <DeliveryStatus />;
    }
    if (message.reactions.length === 0 && message.editedAt === null) {
        return null;
    }
    return (
        <View style={[styles.footer, isOwn && styles.ownFooter]}>
            <ReactionChips
                reactions={message.reactions}
                userId={user.id}
                onPress={(emoji) => toggleReaction(message, emoji)}
            />
            {message.editedAt !== null && (
                <Text variant="caption" color="secondaryText">
                    edited
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingVertical: 2,
        paddingHorizontal: spacing.sm,
    },
    ownFooter: { justifyContent: 'flex-end' },
    status: {
        paddingTop: 2,
        paddingHorizontal: spacing.xs,
        textAlign: 'right',
    },
    failure: { alignItems: 'flex-end', gap: spacing.xs },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
    },
});
