import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createBrowserAdapters } from '@/dev/browser/browserAdapters';
import { navigationRef } from '@/navigation/routes';

export function startInBrowser(): void {
    const { App } = createApp(createBrowserAdapters());
    // Phones draw no focus ring around a text field.
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>input, textarea { outline: none }</style>'
    );
    // Lets a browser test open a screen directly.
    Object.assign(window, { navigationRef });
    registerRootComponent(App);
}
