import { type GameId, GAMES } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, spacing } from '@/theme';

/** Fits the longest game name at the default text size. */
const MIN_OPTION_WIDTH = 88;

interface GamePickerProps {
    selectedGameId: GameId;
    onSelect: (gameId: GameId) => void;
}

export function GamePicker({
    selectedGameId,
    onSelect,
}: GamePickerProps): ReactNode {
    const styles = useStyles();
    const minWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

    return (
        <View role="radiogroup" aria-label="Game" style={styles.grid}>
            {GAMES.map(({ id, name }) => (
                <Touchable
                    key={id}
                    role="radio"
                    aria-label={name}
                    aria-checked={id === selectedGameId}
                    onPress={() => onSelect(id)}
                    style={[
                        styles.option,
                        { minWidth },
                        id === selectedGameId && styles.selectedOption,
                    ]}
                >
                    <GameTile gameId={id} size={40} />
                    <Text variant="captionStrong" isCentered>
                        {name}
                    </Text>
                    {id === selectedGameId && (
                        <View style={styles.checkMark}>
                            <Icon name="check-circle" size={18} color="link" />
                        </View>
                    )}
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
        flexGrow: 1,
        flexBasis: '30%',
        alignItems: 'center',
        gap: spacing.xs,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radius.card,
        borderCurve: 'continuous',
        backgroundColor: colors.card,
    },
    selectedOption: { borderColor: colors.link, backgroundColor: colors.tint },
    checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
