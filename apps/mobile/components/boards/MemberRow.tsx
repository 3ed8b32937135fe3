import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { sizes, spacing } from '@/theme';

interface MemberRowProps {
    member: Member;
    isViewer: boolean;
    isCreator: boolean;
    isBeingRemoved: boolean;
    onPress: () => void;
    /** Omit when the viewer may not remove this member. */
    onRemove?: () => void;
}

export function MemberRow({
    member,
    isViewer,
    isCreator,
    isBeingRemoved,
    onPress,
    onRemove,
}: MemberRowProps): ReactNode {
    const roles = [isViewer && 'You', isCreator && 'Creator'].filter(Boolean);
    return (
        <View style={styles.row}>
            <View style={styles.member}>
                <Row
                    title={member.name}
                    subtitle={roles.join(' · ') || undefined}
                    leading={<Avatar profile={member} size={36} />}
                    hasChevron={!onRemove}
                    onPress={onPress}
                />
            </View>
            {onRemove && (
                <View style={styles.action}>
                    {isBeingRemoved ? (
                        <View accessible aria-label={`Removing ${member.name}`}>
                            <ActivityIndicator />
                        </View>
                    ) : (
                        <IconButton
                            icon="minus-circle-outline"
                            label={`Remove ${member.name}`}
                            color="secondaryText"
                            onPress={onRemove}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    member: { flex: 1 },
    action: { width: sizes.touchTarget, marginRight: spacing.xs },
});
