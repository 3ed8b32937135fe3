import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkAdapter {
    /** Reports the current state and every change; returns the unsubscriber. */
    subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export function createPhoneNetwork(serverUrl: string): NetworkAdapter {
    return {
        subscribe(onChange) {
            // By default NetInfo probes a third party's host.
            configure({
                reachabilityUrl: `${serverUrl}/health`,
                reachabilityTest: (response) => Promise.resolve(response.ok),
                useNativeReachability: false,
            });
            return addEventListener(({ isConnected, isInternetReachable }) =>
                // Both are null until known, which counts as online.
                onChange(isConnected !== false && isInternetReachable !== false)
            );
        },
    };
}
