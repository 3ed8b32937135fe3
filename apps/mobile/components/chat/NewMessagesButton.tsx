import type { ReactNode } from 'react';

import { KeyboardDock } from '@/components/chat/KeyboardDock';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/text';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface NewMessagesButtonProps {
    messageCount: number;
    onPress: () => void;
}

/** Floats over the list while it is scrolled away from the newest message. */
export function NewMessagesButton({
    messageCount,
    onPress,
}: NewMessagesButtonProps): ReactNode {
    const styles = useStyles();
    const label = formatCount(messageCount, 'new message');
    const hasNewMessages = messageCount > 0;
    return (
        <KeyboardDock style={styles.dock}>
            <Touchable
                aria-label={hasNewMessages ? label : 'Go to the latest message'}
                onPress={onPress}
                style={[styles.button, hasNewMessages && styles.labeled]}
            >
                {hasNewMessages && (
                    <Text variant="calloutStrong" color="link">
                        {label}
                    </Text>
                )}
                <Icon name="chevron-down" size={24} color="link" />
            </Touchable>
        </KeyboardDock>
    );
}

const useStyles = createStyles(({ colors }) => ({
    dock: {
        position: 'absolute',
        left: spacing.md,
        right: spacing.md,
        bottom: spacing.xs,
        pointerEvents: 'box-none',
    },
    labeled: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
    button: {
        alignSelf: 'flex-end',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.full,
        backgroundColor: colors.card,
    },
}));
