import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createStyles, radius, spacing } from '@/theme';

/** The server stops counting at 100. */
const MAX_SHOWN_COUNT = 99;

interface LeaderboardFooterProps {
    unreadMessageCount: number;
    onOpenChat: () => void;
    /** Omit while today is on screen. */
    onShowToday?: () => void;
}

export function LeaderboardFooter({
    unreadMessageCount,
    onOpenChat,
    onShowToday,
}: LeaderboardFooterProps): ReactNode {
    const styles = useStyles();
    const hasUnread = unreadMessageCount > 0;
    const unreadLabel =
        unreadMessageCount > MAX_SHOWN_COUNT
            ? `${MAX_SHOWN_COUNT}+ new`
            : `${unreadMessageCount} new`;

    return (
        <View style={styles.footer}>
            {onShowToday && (
                <Button
                    label="Today"
                    accessibilityLabel="Back to today"
                    variant="tinted"
                    onPress={onShowToday}
                />
            )}
            <Button
                label="Chat"
                accessibilityLabel={hasUnread ? `Chat, ${unreadLabel}` : 'Chat'}
                icon="chat"
                onPress={onOpenChat}
                accessory={
                    hasUnread && (
                        <View style={styles.badge}>
                            <Text
                                variant="captionStrong"
                                color="primary"
                                maxFontSizeMultiplier={1.3}
                            >
                                {unreadLabel}
                            </Text>
                        </View>
                    )
                }
                style={styles.chat}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chat: { flexGrow: 1 },
    badge: {
        paddingVertical: 3,
        paddingHorizontal: spacing.sm + 2,
        borderRadius: radius.full,
        backgroundColor: colors.white,
    },
}));
