import { getGame } from '@daymedal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { BoardSummary } from '@/api/types';
import { GameTile } from '@/components/games/GameTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, spacing } from '@/theme';

interface BoardRowProps extends Omit<BoardSummary, 'lastActivityAt'> {
    activityTime: string;
    onPress: (boardId: string) => void;
    onLongPress: (boardId: string) => void;
}

/** Takes primitive props, so a refetch re-renders only the rows that differ. */
export const BoardRow = memo(function BoardRow({
    id,
    gameId,
    name,
    muted,
    isUnread,
    lastActivityPreview,
    activityTime,
    onPress,
    onLongPress,
}: BoardRowProps): ReactNode {
    const styles = useStyles();
    const gameName = getGame(gameId).name;
    const label = [
        name,
        gameName,
        isUnread && 'unread',
        muted && 'muted',
        lastActivityPreview,
        activityTime,
    ];

    return (
        <Touchable
            feedback="highlight"
            aria-label={label.filter(Boolean).join(', ')}
            longPressLabel="More options"
            onPress={() => onPress(id)}
            onLongPress={() => onLongPress(id)}
            style={styles.row}
        >
            <GameTile gameId={gameId} size={48} />
            <View style={styles.lines}>
                <View style={styles.line}>
                    <Text
                        variant="bodyStrong"
                        numberOfLines={1}
                        style={styles.name}
                    >
                        {name}
                    </Text>
                    {muted && (
                        <Icon name="bell-off" size={15} color="secondaryText" />
                    )}
                    <Text
                        variant="caption"
                        color="secondaryText"
                        style={styles.time}
                    >
                        {activityTime}
                    </Text>
                </View>
                <Text variant="captionStrong" color="secondaryText">
                    {gameName}
                </Text>
                <View style={styles.line}>
                    <Text
                        variant="callout"
                        color={isUnread ? 'text' : 'secondaryText'}
                        numberOfLines={1}
                        style={styles.preview}
                    >
                        {lastActivityPreview}
                    </Text>
                    {isUnread && <View style={styles.dot} />}
                </View>
            </View>
        </Touchable>
    );
});

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    lines: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: { flexShrink: 1 },
    time: { marginLeft: 'auto', paddingLeft: spacing.xs, flexShrink: 0 },
    preview: { flex: 1 },
    dot: {
        width: 10,
        height: 10,
        borderRadius: radius.full,
        backgroundColor: colors.link,
    },
}));
