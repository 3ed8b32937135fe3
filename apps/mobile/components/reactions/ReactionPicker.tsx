import { REACTION_EMOJIS, type ReactionEmoji } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface ReactionPickerProps {
    /** The user's current reaction. */
    selectedEmoji: ReactionEmoji | undefined;
    onSelect: (emoji: ReactionEmoji) => void;
}

export function ReactionPicker({
    selectedEmoji,
    onSelect,
}: ReactionPickerProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.picker}>
            {REACTION_EMOJIS.map((emoji) => {
                const isSelected = emoji === selectedEmoji;
                return (
                    <Touchable
                        key={emoji}
                        aria-label={
                            isSelected
                                ? `Remove ${emoji}`
                                : `React with ${emoji}`
                        }
                        onPress={() => onSelect(emoji)}
                        style={[styles.option, isSelected && styles.selected]}
                    >
                        <Text variant="title" allowFontScaling={false}>
                            {emoji}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    picker: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    option: {
        flex: 1,
        maxWidth: sizes.control,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.fill,
        borderRadius: radius.full,
        backgroundColor: colors.fill,
    },
    selected: { borderColor: colors.link, backgroundColor: colors.tint },
}));
