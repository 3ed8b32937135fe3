import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHomeQuery } from '@/api/calls/homeHooks';
import { useUpdateMembership } from '@/api/calls/membershipHooks';
import { refreshUser } from '@/api/calls/userHooks';
import { useServices } from '@/api/services';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { MutedBoards } from '@/components/settings/MutedBoards';
import { ProfileSummary } from '@/components/settings/ProfileSummary';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { usePendingPostsStore } from '@/stores/pendingPostsStore';

/** The content of Home's drawer, which stays mounted while it is closed. */
export function SettingsScreen({ isOpen }: { isOpen: boolean }): ReactNode {
    const navigation = useNavigation();
    const services = useServices();
    const user = useUser();
    const boards = useHomeQuery().data?.boards ?? [];
    const mutedBoards = boards.filter((board) => board.muted);
    const unsentPostCount = usePendingPostsStore((state) => state.posts.length);
    const updateMembership = useUpdateMembership();
    const notificationSettings = useNotificationSettings();
    const signOutSheet = useSheet();

    useEffect(() => {
        if (isOpen) {
            void refreshUser(services);
        }
    }, [isOpen, services]);

    return (
        <View aria-hidden={!isOpen} style={styles.settings}>
            <Screen hasHeader={false}>
                <ProfileSummary user={user} />
                <RowGroup>
                    <Row
                        title="Name"
                        icon="pencil-outline"
                        hasChevron
                        onPress={() => navigation.navigate('EditName')}
                    />
                    <Row
                        title="Icon"
                        icon="emoticon-outline"
                        hasChevron
                        onPress={() => navigation.navigate('EditIcon')}
                    />
                    <Row
                        title="Passkeys"
                        icon="account-key-outline"
                        hasChevron
                        onPress={() => navigation.navigate('Passkeys')}
                    />
                </RowGroup>
                <NotificationSettings settings={notificationSettings} />
                {mutedBoards.length > 0 && (
                    <MutedBoards
                        boards={mutedBoards}
                        onUnmute={(boardId) =>
                            updateMembership.mutate({ boardId, muted: false })
                        }
                    />
                )}
                <RowGroup>
                    <Row
                        title="Blocked members"
                        icon="account-cancel-outline"
                        hasChevron
                        onPress={() => navigation.navigate('BlockedMembers')}
                    />
                    <Row
                        title="Privacy"
                        icon="shield-lock-outline"
                        hasChevron
                        onPress={() => navigation.navigate('Privacy')}
                    />
                    <Row
                        title="Sign out"
                        icon="logout"
                        onPress={() => signOutSheet.open()}
                    />
                    <Row
                        title="Delete account"
                        icon="trash-can-outline"
                        isDestructive
                        onPress={() => navigation.navigate('DeleteAccount')}
                    />
                </RowGroup>
            </Screen>
            <SignOutSheet
                sheet={signOutSheet}
                unsentPostCount={unsentPostCount}
                onConfirm={services.session.signOut}
            />
        </View>
    );
}

const styles = StyleSheet.create({ settings: { flex: 1 } });
