import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing, useTheme } from '@/theme';

export interface RowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Takes the position of `icon`, such as an avatar. */
    leading?: ReactNode;
    trailing?: ReactNode;
    hasChevron?: boolean;
    isEmphasized?: boolean;
    isDestructive?: boolean;
    onPress?: () => void;
}

/** One line of a `RowGroup` or a sheet's menu. */
export function Row({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    hasChevron,
    isEmphasized,
    isDestructive,
    onPress,
}: RowProps): ReactNode {
    const color = isDestructive ? 'danger' : 'text';
    const content = (
        <>
            {icon ? <Icon name={icon} color={color} /> : leading}
            <View style={styles.labels}>
                <Text
                    variant={isEmphasized ? 'bodyStrong' : 'body'}
                    color={color}
                    numberOfLines={2}
                >
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant="caption" color="secondaryText">
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing}
            {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
        </>
    );

    return onPress ? (
        <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
            {content}
        </Touchable>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function SwitchRow({
    isOn,
    onChange,
    ...rowProps
}: SwitchRowProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Row
            {...rowProps}
            trailing={
                <Switch
                    // Unlike View, Switch does not translate aria-label.
                    accessibilityLabel={rowProps.title}
                    value={isOn}
                    onValueChange={onChange}
                    trackColor={{ false: colors.outline, true: colors.primary }}
                    thumbColor={colors.white}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    labels: { flex: 1, paddingVertical: spacing.md },
});
