import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, sizes } from '@/theme';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    color = 'text',
    isDisabled,
}: IconButtonProps): ReactNode {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
        >
            <Icon
                name={icon}
                size={24}
                color={isDisabled ? 'outline' : color}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
