import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createApp } from '@/App';
import { getDevServerUrl } from '@/dev/serverUrl';
import { listTestLogins, signInAs } from '@/dev/testLogins';
import { createPhoneAdapters } from '@/platform/phoneAdapters';

/** Runs the real adapters, with the test logins in the developer menu. */
export function startOnPhone(): void {
    const { App, services } = createApp(createPhoneAdapters(getDevServerUrl()));
    registerRootComponent(App);

    void listTestLogins(services.adapters.serverUrl).then((logins) =>
        registerDevMenuItems(
            logins.map(({ name, email }) => ({
                name: `Sign in as ${name} (demo)`,
                callback: () => void signInAs(services, email),
            }))
        )
    );
}
