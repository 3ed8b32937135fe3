import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

const AVATAR_SIZE = 84;

export function ProfileSummary({ user }: { user: User }): ReactNode {
    return (
        <View accessible style={styles.summary}>
            <Avatar profile={user} size={AVATAR_SIZE} />
            <View style={styles.labels}>
                <Text variant="title" isCentered>
                    {user.name}
                </Text>
                <Text variant="caption" color="secondaryText" isCentered>
                    {user.email}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
    labels: { alignSelf: 'stretch' },
});
