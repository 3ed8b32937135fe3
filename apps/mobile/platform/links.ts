import * as Linking from 'expo-linking';

export interface LinksAdapter {
    /** The URL that launched the app. */
    getInitialUrl(): Promise<string | null>;
    /** Reports URLs opened while the app runs; returns the unsubscriber. */
    subscribe(onUrl: (url: string) => void): () => void;
    openUrl(url: string): Promise<unknown>;
    openSystemSettings(): Promise<void>;
}

export const phoneLinks: LinksAdapter = {
    getInitialUrl: Linking.getInitialURL,
    subscribe(onUrl) {
        const subscription = Linking.addEventListener('url', ({ url }) =>
            onUrl(url)
        );
        return () => subscription.remove();
    },
    openUrl: Linking.openURL,
    openSystemSettings: Linking.openSettings,
};
