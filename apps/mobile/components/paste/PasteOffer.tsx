import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { Heading } from '@/components/ui/Heading';
import { spacing } from '@/theme';

/** Greets a user who comes back from playing `gameId`. */
export function PasteOffer({ gameId }: { gameId: GameId }): ReactNode {
    return (
        <View style={styles.offer}>
            <GameTile gameId={gameId} size={96} />
            <Heading
                title={`Finished ${getGame(gameId).name}?`}
                description="Copy your result in the game, then paste it here to see where you rank."
            />
        </View>
    );
}

const styles = StyleSheet.create({
    offer: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
    },
});
