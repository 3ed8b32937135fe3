import {
    addEventListener,
    configure,
    refresh,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkAdapter {
    /** Reports the current state and every change; returns the unsubscriber. */
    subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export function createPhoneNetwork(serverUrl: string): NetworkAdapter {
    return {
        subscribe(onChange) {
            // By default NetInfo probes a third party's host. `configure` drops
            // NetInfo's listeners, so it comes first.
            configure({
                reachabilityUrl: `${serverUrl}/health`,
                reachabilityTest: (response) => Promise.resolve(response.ok),
                useNativeReachability: false,
            });
            const unsubscribe = addEventListener(
                ({ isConnected, isInternetReachable }) =>
                    // Both are null until known, which counts as online.
                    onChange(
                        isConnected !== false && isInternetReachable !== false
                    )
            );
            // In the background a probe can fail on a working network, and iOS
            // reports no changes.
            const appState = AppState.addEventListener('change', (state) => {
                if (state === 'active') {
                    void refresh();
                }
            });
            return () => {
                unsubscribe();
                appState.remove();
            };
        },
    };
}
