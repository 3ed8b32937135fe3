import { type GameId, getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { GameStatus } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/text';
import { palette, radius, spacing } from '@/theme';

function UnplayedGameCard({
    status,
    onPress,
}: {
    status: GameStatus;
    onPress: () => void;
}): ReactNode {
    const { name, color, glyph } = getGame(status.gameId);
    const caption =
        status.friendsPlayedCount > 0
            ? `${formatCount(status.friendsPlayedCount, 'friend')} played`
            : 'Be the first';
    return (
        <Touchable
            aria-label={`Play ${name}. ${caption}`}
            onPress={onPress}
            style={[styles.card, { backgroundColor: color }]}
        >
            <View style={styles.top}>
                <Icon name={glyph} size={28} color="onPrimary" />
                <View style={styles.pill}>
                    <Text variant="captionStrong" style={{ color }}>
                        Play
                    </Text>
                </View>
            </View>
            <View>
                <Text variant="heading" color="onPrimary">
                    {name}
                </Text>
                <Text variant="caption" color="onPrimary">
                    {caption}
                </Text>
            </View>
        </Touchable>
    );
}

export function UnplayedGames({
    games,
    onPlay,
}: {
    games: GameStatus[];
    onPlay: (gameId: GameId) => void;
}): ReactNode {
    if (games.length === 0) {
        return null;
    }
    return (
        <Section title="Not played today">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.cards}
            >
                {games.map((status) => (
                    <UnplayedGameCard
                        key={status.gameId}
                        status={status}
                        onPress={() => onPlay(status.gameId)}
                    />
                ))}
            </ScrollView>
        </Section>
    );
}

const styles = StyleSheet.create({
    // The strip scrolls across the screen's gutters.
    strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
    cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
    card: {
        flexGrow: 1,
        // From 320 to 440 points, a card crosses the edge and shows that there are more.
        minWidth: 140,
        minHeight: 120,
        justifyContent: 'space-between',
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radius.card,
        borderCurve: 'continuous',
    },
    top: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.md,
    },
    pill: {
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radius.full,
        backgroundColor: palette.white,
    },
});
