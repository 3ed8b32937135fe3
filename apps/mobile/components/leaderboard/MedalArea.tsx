import type { GameId } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedalColumn } from '@/components/leaderboard/MedalColumn';
import type { MemberList } from '@/components/leaderboard/MemberListSheet';
import { Text } from '@/components/ui/Text';
import { createMedalSlots, type RankedScore } from '@/lib/standings';
import { spacing } from '@/theme';

interface MedalAreaProps {
    gameId: GameId;
    scores: RankedScore[];
    viewerId: string;
    isPastDay: boolean;
    onSelectMembers: (list: MemberList) => void;
}

function getNoMedalMessage(scoreCount: number, isPastDay: boolean): string {
    if (scoreCount === 0) {
        return isPastDay ? 'Nobody played this day.' : 'No scores yet.';
    }
    return isPastDay ? 'Nobody solved this one.' : 'Nobody has solved it yet.';
}

export function MedalArea({
    gameId,
    scores,
    viewerId,
    isPastDay,
    onSelectMembers,
}: MedalAreaProps): ReactNode {
    return (
        <View style={styles.area}>
            <View style={styles.columns}>
                {createMedalSlots(scores).map((slot) => (
                    <MedalColumn
                        key={slot.key}
                        slot={slot}
                        gameId={gameId}
                        viewerId={viewerId}
                        onPress={() =>
                            onSelectMembers({
                                title: `Tied for ${slot.medal}`,
                                entries: slot.scores,
                            })
                        }
                    />
                ))}
            </View>
            {!scores.some((score) => score.medal) && (
                <Text variant="callout" color="secondaryText" isCentered>
                    {getNoMedalMessage(scores.length, isPastDay)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    area: {
        gap: spacing.md,
        paddingHorizontal: spacing.sm,
        paddingBottom: spacing.md,
    },
    columns: { flexDirection: 'row', gap: spacing.xs },
});
