import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { describeStreak } from '@/lib/standings';

interface StreakLabelProps {
    streak: number;
    /** Dims yesterday's streak of a member who has not played yet. */
    isPending?: boolean;
}

export function StreakLabel({
    streak,
    isPending,
}: StreakLabelProps): ReactNode {
    const description = describeStreak(streak);
    if (!description) {
        return null;
    }
    // Only the flame fades, so that the count keeps its contrast.
    return (
        <View
            accessible
            role="img"
            aria-label={isPending ? `${description} at stake` : description}
            style={styles.label}
        >
            <Text variant="captionStrong" style={isPending && styles.dimmed}>
                🔥
            </Text>
            <Text
                variant="captionStrong"
                color={isPending ? 'secondaryText' : 'text'}
            >
                ×{streak}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexDirection: 'row' },
    dimmed: { opacity: 0.4 },
});
