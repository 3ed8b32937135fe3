import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface LeaderboardHeaderButtonsProps {
    onInvite: () => void;
    onOpenSettings: () => void;
}

export function LeaderboardHeaderButtons({
    onInvite,
    onOpenSettings,
}: LeaderboardHeaderButtonsProps): ReactNode {
    return (
        <View style={styles.buttons}>
            <IconButton
                icon="account-plus-outline"
                label="Invite"
                onPress={onInvite}
            />
            <IconButton
                icon="cog-outline"
                label="Leaderboard settings"
                onPress={onOpenSettings}
            />
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
