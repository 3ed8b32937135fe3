import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

interface ProportionBarProps {
    /** From 0 to 1. */
    fraction: number;
    color: string;
    height: number;
}

export function ProportionBar({
    fraction,
    color,
    height,
}: ProportionBarProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.track, { height }]}>
            {fraction > 0 && (
                <View
                    style={[
                        styles.bar,
                        {
                            width: `${fraction * 100}%`,
                            minWidth: height,
                            backgroundColor: color,
                        },
                    ]}
                />
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    track: { borderRadius: radius.full, backgroundColor: colors.fill },
    bar: { flex: 1, borderRadius: radius.full },
}));
