import { PROFILE_COLORS, type ProfileColor } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

const COLUMN_COUNT = 6;
const SWATCH_SIZE = 36;
const MAX_GRID_WIDTH = 330;

/** In the order of PROFILE_COLORS. */
const COLOR_LABELS = [
    'Coral',
    'Peach',
    'Yellow',
    'Lime',
    'Green',
    'Mint',
    'Sky',
    'Blue',
    'Lavender',
    'Pink',
    'Sand',
    'Gray',
];

interface ColorGridProps {
    selectedColor: ProfileColor | null;
    onSelect: (color: ProfileColor) => void;
}

export function ColorGrid({
    selectedColor,
    onSelect,
}: ColorGridProps): ReactNode {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Color" style={styles.grid}>
            {PROFILE_COLORS.map((color, index) => (
                <Touchable
                    key={color}
                    role="radio"
                    aria-label={COLOR_LABELS[index]}
                    aria-checked={color === selectedColor}
                    onPress={() => onSelect(color)}
                    style={styles.option}
                >
                    <View
                        style={[
                            styles.ring,
                            color === selectedColor && styles.selected,
                        ]}
                    >
                        <View
                            style={[styles.swatch, { backgroundColor: color }]}
                        />
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    grid: {
        width: '100%',
        maxWidth: MAX_GRID_WIDTH,
        alignSelf: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        rowGap: spacing.xs / 2,
    },
    // Rounded down: six exact sixths can exceed the row and wrap.
    option: {
        width: `${Math.floor(100 / COLUMN_COUNT)}%`,
        alignItems: 'center',
    },
    ring: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2.5,
        borderColor: 'transparent',
        borderRadius: radius.full,
    },
    selected: { borderColor: colors.link },
    swatch: {
        width: SWATCH_SIZE,
        height: SWATCH_SIZE,
        borderRadius: radius.full,
    },
}));
