import type { GameId } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatPuzzleDay, formatPuzzleNumber } from '@/lib/dates';
import { spacing } from '@/theme';

interface DateSwitcherProps {
    board: { gameId: GameId; firstPuzzleDay: number; lastPuzzleDay: number };
    puzzleDay: number;
    currentPuzzleDay: number;
    /** The selected day is loading behind the previous day's standings. */
    isLoading: boolean;
    onSelect: (puzzleDay: number) => void;
}

export function DateSwitcher({
    board: { gameId, firstPuzzleDay, lastPuzzleDay },
    puzzleDay,
    currentPuzzleDay,
    isLoading,
    onSelect,
}: DateSwitcherProps): ReactNode {
    const puzzleNumber = formatPuzzleNumber(gameId, puzzleDay);

    /** The screen reader's focus stays on the arrow, so the new day is spoken. */
    function selectDay(selectedDay: number): void {
        AccessibilityInfo.announceForAccessibility(
            formatPuzzleDay(gameId, selectedDay, currentPuzzleDay)
        );
        onSelect(selectedDay);
    }

    return (
        <View style={styles.switcher}>
            <IconButton
                icon="chevron-left"
                label="Previous day"
                isDisabled={puzzleDay <= firstPuzzleDay}
                onPress={() => selectDay(puzzleDay - 1)}
            />
            <Text
                variant="bodyStrong"
                role="heading"
                aria-busy={isLoading}
                color={isLoading ? 'secondaryText' : 'text'}
                isCentered
                style={styles.label}
            >
                {formatPuzzleDay(gameId, puzzleDay, currentPuzzleDay)}
                {puzzleNumber && (
                    <Text variant="callout" color="secondaryText">
                        {` · ${puzzleNumber}`}
                    </Text>
                )}
            </Text>
            <IconButton
                icon="chevron-right"
                label="Next day"
                isDisabled={puzzleDay >= lastPuzzleDay}
                onPress={() => selectDay(puzzleDay + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    switcher: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.xs,
    },
    label: { flex: 1 },
});
