import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

/** The card does not scroll, so it must leave room for the messages. */
const MAX_FONT_SCALE = 1.4;

interface NoSpoilersCardProps {
    gameId: GameId;
    hiddenCount: number;
    onPlay: () => void;
}

export function NoSpoilersCard({
    gameId,
    hiddenCount,
    onPlay,
}: NoSpoilersCardProps): ReactNode {
    return (
        <Card style={styles.card}>
            <GameTile gameId={gameId} size={40} />
            <View accessible style={styles.labels}>
                <Text
                    variant="bodyStrong"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    No spoilers
                </Text>
                <Text
                    variant="caption"
                    color="secondaryText"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    Post a score to see {formatCount(hiddenCount, 'message')}
                </Text>
            </View>
            <Button
                label="Play"
                accessibilityLabel={`Play ${getGame(gameId).name}`}
                size="small"
                onPress={onPlay}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginTop: spacing.sm,
        marginBottom: spacing.xs,
        marginHorizontal: spacing.lg,
        paddingVertical: spacing.sm + 2,
        paddingHorizontal: spacing.md,
    },
    labels: { flex: 1 },
});
