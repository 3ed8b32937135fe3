import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Medal } from '@/lib/standings';
import { createStyles, palette, radius } from '@/theme';

export const RANK_BADGE_SIZE = 26;

interface RankBadgeProps {
    /** Null draws a dash, for a result without a rank to show. */
    rank: number | null;
    medal: Medal | null;
}

export function RankBadge({ rank, medal }: RankBadgeProps): ReactNode {
    const styles = useStyles();
    return (
        <View
            style={[
                styles.badge,
                medal && { backgroundColor: palette.medal[medal] },
            ]}
        >
            <Text
                variant="captionStrong"
                color={medal ? 'onMedal' : 'text'}
                maxFontSizeMultiplier={1.2}
            >
                {rank ?? '–'}
            </Text>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    badge: {
        width: RANK_BADGE_SIZE,
        height: RANK_BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
}));
