import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/haptics';
import { createStyles, radius, sizes, spacing } from '@/theme';

/** Any larger, and a label breaks inside a word on a narrow phone. */
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    selectedValue,
    onSelect,
}: SegmentedControlProps<Value>): ReactNode {
    const styles = useStyles();
    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => {
                            playHaptic('selection');
                            onSelect(option.value);
                        }}
                        style={styles.target}
                    >
                        <View
                            style={[
                                styles.segment,
                                isSelected && styles.selectedSegment,
                            ]}
                        >
                            <Text
                                variant="calloutStrong"
                                color={isSelected ? 'text' : 'secondaryText'}
                                maxFontSizeMultiplier={MAX_FONT_SCALE}
                                isCentered
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles(({ colors, isDark }) => ({
    track: {
        flexDirection: 'row',
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
    target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        borderRadius: radius.full,
    },
    selectedSegment: { backgroundColor: isDark ? colors.outline : colors.card },
}));
