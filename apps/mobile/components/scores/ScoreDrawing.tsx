import { formatScore, type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellGrid } from '@/components/scores/CellGrid';
import { RoundsStrip } from '@/components/scores/RoundsStrip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeDrawing, parseStoredScore } from '@/lib/scores';
import { spacing } from '@/theme';

interface ScoreDrawingProps {
    gameId: GameId;
    rawText: string;
    postedAt: string;
    /** 'small' draws cells or rounds only; 'large' adds the score itself. */
    size: 'small' | 'large';
    /** The cells or rounds flip into view when this becomes true. */
    isAnimated?: boolean;
}

export function ScoreDrawing({
    gameId,
    rawText,
    postedAt,
    size,
    isAnimated = false,
}: ScoreDrawingProps): ReactNode {
    const score = parseStoredScore(rawText, postedAt);
    if (!score) {
        return null;
    }
    const { details, value, solved } = score;
    const isLarge = size === 'large';
    const hasShapes = details.kind === 'grid' || details.kind === 'rounds';
    if (!hasShapes && !isLarge) {
        return null;
    }

    return (
        <View
            accessible
            role="img"
            aria-label={describeDrawing(score)}
            style={isLarge && styles.large}
        >
            {details.kind === 'grid' && (
                <CellGrid
                    rows={details.rows}
                    size={size}
                    isAnimated={isAnimated}
                />
            )}
            {details.kind === 'rounds' && (
                <RoundsStrip
                    rounds={details.rounds}
                    color={getGame(gameId).color}
                    size={size}
                    isAnimated={isAnimated}
                />
            )}
            {details.kind === 'time' && (
                <Icon name="timer-outline" size={44} color="secondaryText" />
            )}
            {isLarge && (
                <Text variant={hasShapes ? 'largeTitle' : 'hero'} isCentered>
                    {formatScore(gameId, value, solved)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    large: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
});
