import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { UserContext } from '@/hooks/useUser';
import { HomeDrawer } from '@/navigation/HomeDrawer';
import { getInviteOptions } from '@/navigation/inviteOptions';
import { AppListeners, SignedInListeners } from '@/navigation/Listeners';
import { createNavigationTheme } from '@/navigation/navigationTheme';
import { navigationRef, type RouteParams } from '@/navigation/routes';
import { getModalOptions, getStackOptions } from '@/navigation/screenOptions';
import { ShareListener } from '@/navigation/ShareListener';
import { BlockedMembersScreen } from '@/screens/BlockedMembersScreen';
import { BoardSettingsScreen } from '@/screens/BoardSettingsScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { EditNameScreen } from '@/screens/EditNameScreen';
import { IconPickerScreen } from '@/screens/IconPickerScreen';
import { InviteScreen } from '@/screens/InviteScreen';
import { JoinScreen } from '@/screens/JoinScreen';
import { LeaderboardScreen } from '@/screens/LeaderboardScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { MemberStatsScreen } from '@/screens/MemberStatsScreen';
import { NewBoardScreen } from '@/screens/NewBoardScreen';
import { PasskeysScreen } from '@/screens/PasskeysScreen';
import { PasteScreen } from '@/screens/PasteScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ReportScreen } from '@/screens/ReportScreen';
import { SetupNameScreen } from '@/screens/SetupNameScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { VerifyCodeScreen } from '@/screens/VerifyCodeScreen';
import { WinTablesScreen } from '@/screens/WinTablesScreen';
import { useSessionStatus, useUserStore } from '@/stores/sessionStore';
import { useTheme } from '@/theme';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
    const theme = useTheme();
    const status = useSessionStatus();
    const user = useUserStore((state) => state.user);
    const [rootRouteName, setRootRouteName] = useState<string>();

    function updateRootRouteName(): void {
        setRootRouteName(navigationRef.getRootState()?.routes[0]?.name);
    }

    return (
        <UserContext value={user}>
            <NavigationContainer
                ref={navigationRef}
                theme={createNavigationTheme(theme)}
                onReady={updateRootRouteName}
                onStateChange={updateRootRouteName}
            >
                <Stack.Navigator screenOptions={getStackOptions(theme)}>
                    {status === 'signedOut' && (
                        <Stack.Group>
                            <Stack.Screen
                                name="SignIn"
                                component={SignInScreen}
                                options={{
                                    title: 'Sign in',
                                    headerShown: false,
                                }}
                            />
                            <Stack.Screen
                                name="VerifyCode"
                                component={VerifyCodeScreen}
                                options={{ title: '' }}
                            />
                        </Stack.Group>
                    )}
                    {status === 'inSetup' && (
                        <Stack.Group>
                            <Stack.Screen
                                name="SetupName"
                                component={SetupNameScreen}
                                options={{ title: '' }}
                            />
                            <Stack.Screen
                                name="SetupIcon"
                                component={IconPickerScreen}
                                options={{ title: 'Pick your icon' }}
                            />
                        </Stack.Group>
                    )}
                    {status === 'ready' && (
                        <>
                            <Stack.Group>
                                <Stack.Screen
                                    name="Home"
                                    component={HomeDrawer}
                                    options={{ headerShown: false }}
                                />
                                <Stack.Screen
                                    name="Leaderboard"
                                    component={LeaderboardScreen}
                                />
                                <Stack.Screen
                                    name="BoardSettings"
                                    component={BoardSettingsScreen}
                                    options={{ title: 'Leaderboard settings' }}
                                />
                                <Stack.Screen
                                    name="Chat"
                                    component={ChatScreen}
                                    getId={({ params }) => params.boardId}
                                />
                                <Stack.Screen
                                    name="MemberStats"
                                    component={MemberStatsScreen}
                                    options={{ title: 'Stats' }}
                                />
                                <Stack.Screen
                                    name="WinTables"
                                    component={WinTablesScreen}
                                    options={{ title: 'All wins' }}
                                />
                                <Stack.Screen
                                    name="BlockedMembers"
                                    component={BlockedMembersScreen}
                                    options={{ title: 'Blocked members' }}
                                />
                                <Stack.Screen
                                    name="EditName"
                                    component={EditNameScreen}
                                    options={{ title: 'Name' }}
                                />
                                <Stack.Screen
                                    name="EditIcon"
                                    component={IconPickerScreen}
                                    options={{ title: 'Pick your icon' }}
                                />
                                <Stack.Screen
                                    name="Passkeys"
                                    component={PasskeysScreen}
                                    options={{ title: 'Passkeys' }}
                                />
                                <Stack.Screen
                                    name="Privacy"
                                    component={PrivacyScreen}
                                    options={{ title: 'Privacy' }}
                                />
                                <Stack.Screen
                                    name="Licenses"
                                    component={LicensesScreen}
                                    options={{ title: 'Licenses' }}
                                />
                            </Stack.Group>
                            <Stack.Group screenOptions={getModalOptions}>
                                <Stack.Screen
                                    name="Paste"
                                    component={PasteScreen}
                                    options={{ title: 'Paste a score' }}
                                />
                                <Stack.Screen
                                    name="NewBoard"
                                    component={NewBoardScreen}
                                    options={{ title: 'New leaderboard' }}
                                />
                                <Stack.Screen
                                    name="Invite"
                                    component={InviteScreen}
                                    options={getInviteOptions}
                                />
                                <Stack.Screen
                                    name="Report"
                                    component={ReportScreen}
                                />
                                <Stack.Screen
                                    name="Join"
                                    component={JoinScreen}
                                />
                            </Stack.Group>
                        </>
                    )}
                    {status !== 'signedOut' && (
                        <Stack.Screen
                            name="DeleteAccount"
                            // Closes it when Setup ends on another phone.
                            navigationKey={status}
                            component={DeleteAccountScreen}
                            options={{ title: 'Delete account' }}
                        />
                    )}
                </Stack.Navigator>
                <AppListeners />
                <ShareListener />
                {status === 'ready' && rootRouteName === 'Home' && (
                    <SignedInListeners />
                )}
            </NavigationContainer>
        </UserContext>
    );
}
