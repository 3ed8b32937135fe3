import { BrowserChatList } from '@/dev/browser/BrowserChatList';
import { browserNotifications } from '@/dev/browser/browserNotifications';
import { browserPhotos } from '@/dev/browser/browserPhotos';
import { BrowserShareReceiver } from '@/dev/browser/BrowserShareReceiver';
import { BrowserTimePicker } from '@/dev/browser/BrowserTimePicker';
import { subscribeToWindowEvent } from '@/dev/browser/windowEvents';
import { getDevServerUrl } from '@/dev/serverUrl';
import type { Adapters } from '@/platform/adapters';
import type { LinksAdapter } from '@/platform/links';
import type { NetworkAdapter } from '@/platform/network';
import { createPhoneAdapters } from '@/platform/phoneAdapters';
import type { TokenStore } from '@/platform/tokenStore';

/** Lets a browser test point the page at its own server. */
const SERVER_URL_KEY = 'dev.serverUrl';

function createTokenStore(key: string): TokenStore {
    return {
        read: async () => localStorage.getItem(key),
        write: async (token) => localStorage.setItem(key, token),
        clear: async () => localStorage.removeItem(key),
    };
}

const network: NetworkAdapter = {
    subscribe(onChange) {
        onChange(navigator.onLine);
        const unsubscribers = ['online', 'offline'].map((name) =>
            subscribeToWindowEvent(name, () => onChange(navigator.onLine))
        );
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
};

/** `?link=` is the link that launched the app; `dev:link` opens one later. */
const links: LinksAdapter = {
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribe: (onUrl) => subscribeToWindowEvent('dev:link', onUrl),
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    openSystemSettings: async () => alert('The phone’s settings would open.'),
};

/** The phone's adapters, with stand-ins for what a browser lacks. */
export function createBrowserAdapters(): Adapters {
    const serverUrl =
        localStorage.getItem(SERVER_URL_KEY) ??
        getDevServerUrl(location.hostname);
    const phoneAdapters = createPhoneAdapters(serverUrl);
    return {
        ...phoneAdapters,
        tokenStore: createTokenStore('dev.token'),
        signedOutTokenStore: createTokenStore('dev.signedOutTokens'),
        photos: browserPhotos,
        network,
        links,
        notifications: browserNotifications,
        timePicker: { kind: 'inline', Picker: BrowserTimePicker },
        ChatList: BrowserChatList,
        ShareReceiver: BrowserShareReceiver,
        // `?referrer=` stands for the Play Store link that installed the app.
        getInstallReferrer: async () =>
            new URLSearchParams(location.search).get('referrer') ?? '',
        openShareSheet: async (message) =>
            alert(`The share sheet would open with:\n${message}`),
        clipboard: {
            ...phoneAdapters.clipboard,
            readText: () => navigator.clipboard.readText().catch(() => ''),
            // A browser cannot tell without reading.
            hasText: async () => true,
        },
    };
}
