import { PROFILE_COLORS } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { palette, radius, spacing } from '@/theme';

const STEP_WIDTH = 64;
/** In a shorter window, the full-size podium pushes Join under the footer. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const COMPACT_PODIUM_SCALE = 0.75;

const PODIUM_STEPS = [
    {
        iconId: 8,
        iconColor: PROFILE_COLORS[2],
        height: 56,
        color: palette.medal.silver,
    },
    {
        iconId: 0,
        iconColor: PROFILE_COLORS[6],
        height: 78,
        color: palette.medal.gold,
    },
    {
        iconId: 23,
        iconColor: PROFILE_COLORS[4],
        height: 34,
        color: palette.medal.bronze,
    },
];

export function EmptyHome({
    onCreate,
    onJoin,
}: {
    onCreate: () => void;
    onJoin: () => void;
}): ReactNode {
    const isCompact =
        useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
    const scale = isCompact ? COMPACT_PODIUM_SCALE : 1;

    return (
        <View style={[styles.empty, isCompact && styles.compact]}>
            <View style={styles.podium}>
                {PODIUM_STEPS.map(({ height, color, ...profile }) => (
                    <View key={color} style={styles.column}>
                        <Avatar
                            profile={{ ...profile, photoUrl: null }}
                            size={STEP_WIDTH * scale}
                        />
                        <View
                            style={[
                                styles.step,
                                {
                                    height: height * scale,
                                    backgroundColor: color,
                                },
                            ]}
                        />
                    </View>
                ))}
            </View>
            <Heading
                variant="title"
                title="Create or join a leaderboard."
                description="Pick a game, invite your people and see who wins each day."
            />
            <View style={styles.buttons}>
                <Button
                    label="New leaderboard"
                    icon="plus"
                    onPress={onCreate}
                />
                <Button
                    label="Join with a code"
                    icon="key-variant"
                    variant="tinted"
                    onPress={onJoin}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
    compact: { gap: spacing.md },
    podium: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        gap: spacing.sm,
    },
    column: { gap: spacing.sm },
    step: {
        borderTopLeftRadius: radius.small,
        borderTopRightRadius: radius.small,
    },
    buttons: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
