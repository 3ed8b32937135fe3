import { getAdapter } from 'axios';
import { getCalendars } from 'expo-localization';
import { io } from 'socket.io-client';

import type { Adapters } from '@/platform/adapters';
import { PhoneChatList } from '@/platform/chatList';
import { phoneClipboard } from '@/platform/clipboard';
import { getInstallReferrer } from '@/platform/installReferrer';
import { phoneLinks } from '@/platform/links';
import { createPhoneNetwork } from '@/platform/network';
import { createPhoneNotifications } from '@/platform/notifications';
import { phonePasskeys } from '@/platform/passkeys';
import { phonePhotos } from '@/platform/photos';
import { PhoneShareReceiver } from '@/platform/shareReceiver';
import { openShareSheet } from '@/platform/shareSheet';
import { phoneTimePicker } from '@/platform/timePicker';
import { createSecureTokenStore } from '@/platform/tokenStore';

export function createPhoneAdapters(configuredUrl: string): Adapters {
    // Paths are appended to it.
    const serverUrl = configuredUrl.trim().replace(/\/+$/, '');
    return {
        serverUrl,
        sendHttpRequest: getAdapter('xhr'),
        createSocket: io,
        getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
        tokenStore: createSecureTokenStore('sessionToken'),
        signedOutTokenStore: createSecureTokenStore('signedOutTokens'),
        passkeys: phonePasskeys,
        photos: phonePhotos,
        network: createPhoneNetwork(serverUrl),
        clipboard: phoneClipboard,
        links: phoneLinks,
        notifications: createPhoneNotifications(),
        timePicker: phoneTimePicker,
        ChatList: PhoneChatList,
        ShareReceiver: PhoneShareReceiver,
        getInstallReferrer,
        openShareSheet,
    };
}
