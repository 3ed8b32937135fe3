import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createPhoneAdapters } from '@/platform/phoneAdapters';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when bundling the app');
}

registerRootComponent(createApp(createPhoneAdapters(serverUrl)).App);
