import {
    createDrawerNavigator,
    getDrawerStatusFromState,
} from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { HomeScreen } from '@/screens/HomeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { sizes, useTheme } from '@/theme';

/** At the default text size; larger text widens the drawer. */
const DRAWER_WIDTH = 320;

const Drawer = createDrawerNavigator<{ HomeContent: undefined }>();

/** Wraps Home alone, so its swipe never competes with another screen's. */
export function HomeDrawer(): ReactNode {
    const { colors } = useTheme();
    const { width, fontScale } = useWindowDimensions();
    return (
        <Drawer.Navigator
            drawerContent={({ state }) => (
                <SettingsScreen
                    isOpen={getDrawerStatusFromState(state) === 'open'}
                />
            )}
            screenOptions={{
                title: 'Leaderboards',
                headerShown: false,
                drawerType: 'front',
                overlayAccessibilityLabel: 'Close settings',
                drawerStyle: {
                    width: Math.min(
                        DRAWER_WIDTH * Math.max(fontScale, 1),
                        width - sizes.touchTarget
                    ),
                    backgroundColor: colors.background,
                    // The scrim is invisible on the dark theme's black.
                    borderEndWidth: 1,
                    borderEndColor: colors.hairline,
                },
            }}
        >
            <Drawer.Screen name="HomeContent" component={HomeScreen} />
        </Drawer.Navigator>
    );
}
