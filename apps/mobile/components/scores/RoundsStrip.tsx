import type { ScoreRound } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Reveal } from '@/components/scores/Reveal';
import { Text } from '@/components/ui/Text';
import { createStyles, spacing } from '@/theme';

/** A round without points keeps a visible bar. */
const MIN_FRACTION = 0.06;

interface RoundsStripProps {
    rounds: ScoreRound[];
    color: string;
    size: 'small' | 'large';
    isAnimated: boolean;
}

/** One bar per round, filled to its share of the round's best result. */
export function RoundsStrip({
    rounds,
    color,
    size,
    isAnimated,
}: RoundsStripProps): ReactNode {
    const styles = useStyles();
    const isLarge = size === 'large';
    return (
        <View style={isLarge ? styles.largeStrip : styles.smallStrip}>
            {rounds.map(({ label, fraction }, index) => (
                <View key={index} style={isLarge && styles.largeRound}>
                    <View
                        style={[
                            styles.track,
                            isLarge ? styles.largeTrack : styles.smallTrack,
                        ]}
                    >
                        <Reveal
                            isAnimated={isAnimated}
                            index={index}
                            style={{
                                height: `${Math.max(fraction, MIN_FRACTION) * 100}%`,
                                backgroundColor: color,
                            }}
                        />
                    </View>
                    {isLarge && (
                        <Text
                            variant="captionStrong"
                            color="secondaryText"
                            maxFontSizeMultiplier={1.1}
                            numberOfLines={1}
                            isCentered
                        >
                            {label}
                        </Text>
                    )}
                </View>
            ))}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    smallStrip: { flexDirection: 'row', gap: 1 },
    largeStrip: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        justifyContent: 'center',
        gap: spacing.xs,
    },
    largeRound: {
        flex: 1,
        maxWidth: 48,
        alignItems: 'center',
        gap: spacing.xs,
    },
    track: {
        justifyContent: 'flex-end',
        overflow: 'hidden',
        backgroundColor: colors.fill,
    },
    smallTrack: { width: 5, height: 24, borderRadius: 1.5 },
    largeTrack: { width: '84%', height: 112, borderRadius: spacing.sm },
}));
