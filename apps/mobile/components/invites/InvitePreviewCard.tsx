import { getGame } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InvitePreview } from '@/api/types';
import { GameGradientCard } from '@/components/games/GameCard';
import { GameTile } from '@/components/games/GameTile';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

const TILE_SIZE = 64;

/** Formats "Wordle · 5 members". */
export function formatInviteSummary(preview: InvitePreview): string {
    return `${getGame(preview.gameId).name} · ${formatCount(preview.memberCount, 'member')}`;
}

export function InvitePreviewCard({
    preview,
}: {
    preview: InvitePreview;
}): ReactNode {
    const { name, gameId } = preview;
    useAnnouncement(`Found ${name}`);

    return (
        <GameGradientCard gameId={gameId} style={styles.card}>
            <GameTile gameId={gameId} size={TILE_SIZE} />
            <View accessible style={styles.labels}>
                <Text variant="title" isCentered>
                    {name}
                </Text>
                <Text variant="callout" color="secondaryText" isCentered>
                    {formatInviteSummary(preview)}
                </Text>
            </View>
        </GameGradientCard>
    );
}

export function InvitePreviewSkeleton(): ReactNode {
    return (
        <Card accessible aria-label="Loading" aria-busy style={styles.card}>
            <Skeleton width={TILE_SIZE} height={TILE_SIZE} />
            <Skeleton width="40%" height={24} />
            <Skeleton width="55%" height={16} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    labels: { alignSelf: 'stretch' },
});
