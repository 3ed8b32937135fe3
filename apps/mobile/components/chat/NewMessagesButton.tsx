import type { ReactNode } from 'react';

import { KeyboardDock } from '@/components/chat/KeyboardDock';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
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
    return (
        <KeyboardDock style={styles.dock}>
            {messageCount > 0 ? (
                <Button
                    label={formatCount(messageCount, 'new message')}
                    icon="arrow-down"
                    size="small"
                    onPress={onPress}
                    style={styles.count}
                />
            ) : (
                <Touchable
                    aria-label="Go to the latest message"
                    onPress={onPress}
                    style={styles.circle}
                >
                    <Icon name="chevron-down" size={26} />
                </Touchable>
            )}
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
    count: { alignSelf: 'center' },
    circle: {
        alignSelf: 'flex-end',
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.full,
        backgroundColor: colors.card,
    },
}));
