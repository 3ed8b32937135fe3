import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PROFILE_ICONS } from '@/assets/profileIcons';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, spacing } from '@/theme';

interface IconOptionProps {
    iconId: number;
    label: string;
    image: number;
    /** Null unless this option is the selected one. */
    selectedColor: string | null;
    onSelect: (iconId: number) => void;
}

// Memoized so that a tap renders two options instead of all 90.
const IconOption = memo(function IconOption({
    iconId,
    label,
    image,
    selectedColor,
    onSelect,
}: IconOptionProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={selectedColor !== null}
            onPress={() => onSelect(iconId)}
            style={styles.option}
        >
            <View
                style={[
                    styles.disc,
                    selectedColor !== null && [
                        styles.selected,
                        { backgroundColor: selectedColor },
                    ],
                ]}
            >
                <Image source={image} style={styles.image} />
            </View>
        </Touchable>
    );
});

interface IconGridProps {
    selectedIconId: number | null;
    color: string;
    onSelect: (iconId: number) => void;
}

export function IconGrid({
    selectedIconId,
    color,
    onSelect,
}: IconGridProps): ReactNode {
    const styles = useStyles();
    return (
        <Card role="radiogroup" aria-label="Icon" style={styles.grid}>
            {PROFILE_ICONS.map(({ label, image }, iconId) => (
                <IconOption
                    key={label}
                    iconId={iconId}
                    label={label}
                    image={image}
                    selectedColor={iconId === selectedIconId ? color : null}
                    onSelect={onSelect}
                />
            ))}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: spacing.sm,
    },
    // Five exact fifths can exceed the row through rounding and wrap.
    option: { width: '19.9%', aspectRatio: 1, padding: spacing.xs },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: colors.fill,
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
    selected: { borderColor: colors.link },
    image: { width: '72%', height: '72%' },
}));
