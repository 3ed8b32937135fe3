import { getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardSummary, MembershipChanges } from '@/api/types';
import { GameTile } from '@/components/games/GameTile';
import { type MenuAction, MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/hooks/useSheet';
import { spacing } from '@/theme';

interface BoardMenuSheetProps {
    sheet: SheetControls;
    board: BoardSummary;
    onChange: (changes: MembershipChanges) => void;
    onLeave: () => void;
}

export function BoardMenuSheet({
    sheet,
    board,
    onChange,
    onLeave,
}: BoardMenuSheetProps): ReactNode {
    const actions: MenuAction[] = [
        {
            title: 'Mark unread',
            icon: 'message-badge-outline',
            onSelect: () => onChange({ manualUnread: true }),
        },
        {
            title: board.muted ? 'Unmute' : 'Mute',
            icon: board.muted ? 'bell-outline' : 'bell-off-outline',
            onSelect: () => onChange({ muted: !board.muted }),
        },
        {
            title: 'Leave',
            icon: 'logout',
            isDestructive: true,
            onSelect: onLeave,
        },
    ];
    const header = (
        <View style={styles.header}>
            <GameTile gameId={board.gameId} size={44} />
            <View style={styles.labels}>
                <Text variant="heading" role="heading">
                    {board.name}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {getGame(board.gameId).name}
                </Text>
            </View>
        </View>
    );
    return <MenuSheet sheet={sheet} header={header} actions={actions} />;
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    labels: { flex: 1 },
});
