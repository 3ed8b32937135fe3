import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { io } from 'socket.io-client';

import type { ChatListAdapter } from '@/platform/chatList';
import type { ClipboardAdapter } from '@/platform/clipboard';
import type { LinksAdapter } from '@/platform/links';
import type { NetworkAdapter } from '@/platform/network';
import type { NotificationsAdapter } from '@/platform/notifications';
import type { PasskeysAdapter } from '@/platform/passkeys';
import type { PhotosAdapter } from '@/platform/photos';
import type { ShareReceiverProps } from '@/platform/shareReceiver';
import type { TimePickerAdapter } from '@/platform/timePicker';
import type { TokenStore } from '@/platform/tokenStore';

/** Everything outside JavaScript that the app uses. Entry points supply it. */
export interface Adapters {
    serverUrl: string;
    sendHttpRequest: AxiosAdapter;
    createSocket: typeof io;
    getTimeZone(): string;
    tokenStore: TokenStore;
    /** Holds the tokens of signed-out sessions until they are revoked. */
    signedOutTokenStore: TokenStore;
    passkeys: PasskeysAdapter;
    photos: PhotosAdapter;
    network: NetworkAdapter;
    clipboard: ClipboardAdapter;
    links: LinksAdapter;
    notifications: NotificationsAdapter;
    timePicker: TimePickerAdapter;
    ChatList: ChatListAdapter;
    ShareReceiver: ComponentType<ShareReceiverProps>;
    getInstallReferrer: () => Promise<string | null>;
    openShareSheet: (message: string) => Promise<void>;
}
