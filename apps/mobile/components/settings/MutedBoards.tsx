import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardSummary } from '@/api/types';
import { GameTile } from '@/components/games/GameTile';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme';

const TILE_SIZE = 28;

interface MutedBoardsProps {
    boards: BoardSummary[];
    onUnmute: (boardId: string) => void;
}

export function MutedBoards({ boards, onUnmute }: MutedBoardsProps): ReactNode {
    return (
        <View style={styles.section}>
            <Text variant="calloutStrong" role="heading" style={styles.title}>
                Muted
            </Text>
            <RowGroup>
                {boards.map(({ id, name, gameId }) => (
                    <Row
                        key={id}
                        title={name}
                        leading={<GameTile gameId={gameId} size={TILE_SIZE} />}
                        trailing={
                            <Touchable
                                aria-label={`Unmute ${name}`}
                                onPress={() => onUnmute(id)}
                                style={styles.unmute}
                            >
                                <Text variant="calloutStrong" color="link">
                                    Unmute
                                </Text>
                            </Touchable>
                        }
                    />
                ))}
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    title: { paddingHorizontal: spacing.xs },
    unmute: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
