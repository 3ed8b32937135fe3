import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the surrounding control carries the accessible label. */
export function Icon({
    name,
    size = 22,
    color = 'text',
}: IconProps): ReactNode {
    const { colors } = useTheme();
    return (
        <MaterialCommunityIcons
            name={name}
            size={size}
            color={colors[color]}
            aria-hidden
        />
    );
}
