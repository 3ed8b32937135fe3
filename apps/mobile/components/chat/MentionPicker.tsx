import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Member } from '@/api/types';
import { PROFILE_ICONS } from '@/assets/profileIcons';
import { Avatar } from '@/components/profile/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MentionSuggestion } from '@/lib/mentionSearch';
import { sizes, spacing } from '@/theme';

/** With the keyboard open, a taller picker would leave no room for the chat. */
const MAX_HEIGHT_RATIO = 0.21;

interface MentionPickerProps {
    suggestions: MentionSuggestion[];
    onSelect: (member: Member) => void;
}

/** Names the icon, which is what distinguishes members with equal names. */
function getAccessibleLabel({ name, iconId, photoUrl }: Member): string {
    const icon = photoUrl || iconId === null ? null : PROFILE_ICONS[iconId];
    return `Mention ${name}, ${icon?.label ?? 'photo'}`;
}

export function MentionPicker({
    suggestions,
    onSelect,
}: MentionPickerProps): ReactNode {
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
    return (
        <Card>
            <ScrollView
                keyboardShouldPersistTaps="always"
                style={{ maxHeight }}
            >
                {suggestions.map(({ member, match }) => (
                    <Touchable
                        key={member.userId}
                        aria-label={getAccessibleLabel(member)}
                        feedback="highlight"
                        onPress={() => onSelect(member)}
                        style={styles.row}
                    >
                        <Avatar profile={member} size={28} />
                        <Text numberOfLines={1} style={styles.name}>
                            {member.name.slice(0, match.start)}
                            <Text variant="bodyStrong">
                                {member.name.slice(match.start, match.end)}
                            </Text>
                            {member.name.slice(match.end)}
                        </Text>
                    </Touchable>
                ))}
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
    },
    name: { flex: 1 },
});
