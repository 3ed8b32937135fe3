import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createServices, type Services, ServicesContext } from '@/api/services';
import { startServices } from '@/api/startServices';
import { FONT_FILES } from '@/assets/fonts';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/platform/adapters';

/** Builds the root component from the adapters that an entry point hands in. */
export function createApp(adapters: Adapters): {
    App: () => ReactNode;
    services: Services;
} {
    void SplashScreen.preventAutoHideAsync();
    const services = createServices(adapters);
    return { App: () => <Root services={services} />, services };
}

function Root({ services }: { services: Services }): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(
        () => startServices(services, () => setIsRestored(true)),
        [services]
    );

    // A cached response can be the cause of a render error, and would repeat it.
    function discardCache(): void {
        if (onlineManager.isOnline()) {
            services.queryClient.removeQueries();
        }
    }

    if (!isRestored || !(areFontsLoaded || fontError)) {
        return null;
    }
    return (
        <GestureHandlerRootView
            style={styles.root}
            onLayout={SplashScreen.hide}
        >
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesContext value={services}>
                        <QueryClientProvider client={services.queryClient}>
                            <ErrorBoundary onReset={discardCache}>
                                <RootNavigator />
                            </ErrorBoundary>
                        </QueryClientProvider>
                    </ServicesContext>
                    <ToastHost />
                    <StatusBar style="auto" />
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
