import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** The game's glyph on its color. */
export function GameTile({
    gameId,
    size,
}: {
    gameId: GameId;
    size: number;
}): ReactNode {
    const { color, glyph } = getGame(gameId);
    return (
        <View
            style={[
                styles.tile,
                {
                    width: size,
                    height: size,
                    borderRadius: size * 0.3,
                    backgroundColor: color,
                },
            ]}
        >
            <Icon name={glyph} size={size * 0.56} color="onPrimary" />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderCurve: 'continuous',
    },
});
