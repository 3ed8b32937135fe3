import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createBrowserAdapters } from '@/dev/browser/browserAdapters';
import { mountDevPanel } from '@/dev/browser/devPanel';
import { preserveMediaQueryEvents } from '@/dev/browser/mediaQueryEvents';
import { subscribeToWindowEvent } from '@/dev/browser/windowEvents';
import { listTestLogins, signInAs } from '@/dev/testLogins';
import { navigationRef } from '@/navigation/routes';
import type { Adapters } from '@/platform/adapters';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const HIDE_PANEL_KEY = 'dev.hidePanel';

/** Loads this page again in a phone-sized frame, which is the app's window. */
function mountPhoneFrame(): HTMLIFrameElement {
    const frame = Object.assign(document.createElement('iframe'), {
        src: location.href,
        title: 'Daymedal',
    });
    frame.style.cssText =
        'width: 390px; height: min(844px, 96vh); margin: auto; border: 0; border-radius: 32px';
    document.body.style.cssText =
        'box-sizing: border-box; padding-right: 316px; background: #D9DAE0';
    document.getElementById('root')?.append(frame);
    return frame;
}

function mountApp(adapters: Adapters): void {
    const { App, services } = createApp(adapters);
    // Phones draw no focus ring, and grow a multiline field with its text.
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>input, textarea { outline: none } textarea { field-sizing: content }</style>'
    );
    // react-native-web ignores thumbColor on a switch that is on.
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>div:has(+ input[role=switch]) { background: #FFF !important }</style>'
    );
    preserveMediaQueryEvents();
    // Lets a browser test open a screen directly.
    Object.assign(window, { navigationRef });
    subscribeToWindowEvent(
        'dev:signIn',
        (email: string) => void signInAs(services, email)
    );
    registerRootComponent(App);
}

export function startInBrowser(): void {
    const adapters = createBrowserAdapters();
    const hasPanel =
        window === window.top && !localStorage.getItem(HIDE_PANEL_KEY);
    const frame =
        hasPanel && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH
            ? mountPhoneFrame()
            : null;
    if (!frame) {
        mountApp(adapters);
    }
    if (hasPanel) {
        void mountDevPanel({
            getAppWindow: () => frame?.contentWindow ?? window,
            logins: listTestLogins(adapters.serverUrl),
            isPinned: frame !== null,
        });
    }
}
