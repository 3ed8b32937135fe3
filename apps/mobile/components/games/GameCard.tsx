import { type GameId, getGame } from '@daymedal/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { applyOpacity, spacing } from '@/theme';

interface GameCardProps {
    gameId: GameId;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** A card under a band in the game's color. */
export function GameHeaderCard({
    gameId,
    title,
    subtitle,
    children,
    style,
}: GameCardProps & { title: string; subtitle: string }): ReactNode {
    const { color, glyph } = getGame(gameId);
    return (
        <Card>
            <View style={[styles.header, { backgroundColor: color }]}>
                <Icon name={glyph} size={32} color="onPrimary" />
                <View style={styles.labels}>
                    <Text variant="heading" color="onPrimary" numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="caption" color="onPrimary">
                        {subtitle}
                    </Text>
                </View>
            </View>
            <View style={[styles.body, style]}>{children}</View>
        </Card>
    );
}

/** A card washed with the game's color from the top. */
export function GameGradientCard({
    gameId,
    children,
    style,
}: GameCardProps): ReactNode {
    const { color } = getGame(gameId);
    return (
        <Card style={style}>
            <LinearGradient
                colors={[applyOpacity(color, 0.17), applyOpacity(color, 0.02)]}
                style={StyleSheet.absoluteFill}
            />
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
    },
    labels: { flex: 1, gap: 2 },
    body: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
