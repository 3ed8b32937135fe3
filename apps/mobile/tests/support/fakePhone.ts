import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

import type { Adapters } from '@/platform/adapters';
import { PhoneChatList } from '@/platform/chatList';
import { createFakeNotifications } from '@/tests/support/fakeNotifications';
import type { FakeServer } from '@/tests/support/fakeServer';
import { createFakeShareSheet } from '@/tests/support/fakeShareSheet';

/** The phone outside the app; it outlives a restart of the app. */
export function createFakePhone(server: FakeServer) {
    const events = new EventEmitter();
    const state = {
        token: null as string | null,
        signedOutTokens: null as string | null,
        clipboardText: '',
        initialUrl: null as string | null,
        timeZone: 'UTC',
    };

    function createSubscriber<Payload>(name: string) {
        return (listener: (payload: Payload) => void) => {
            events.on(name, listener);
            return () => void events.off(name, listener);
        };
    }

    function emit(name: string, payload?: unknown) {
        return act(async () => void events.emit(name, payload));
    }

    const { ShareReceiver, ...shareSheet } = createFakeShareSheet();
    const notifications = createFakeNotifications();

    const adapters = {
        ShareReceiver,
        notifications: notifications.adapter,
        ChatList: PhoneChatList,
        timePicker: { kind: 'dialog', open() {} } as Adapters['timePicker'],
        serverUrl: 'https://daymedal.example',
        sendHttpRequest: server.sendHttpRequest,
        createSocket: (() => server.socket) as never,
        getTimeZone: () => state.timeZone,
        tokenStore: {
            read: async () => state.token,
            write: async (token: string) => void (state.token = token),
            clear: async () => void (state.token = null),
        },
        signedOutTokenStore: {
            read: async () => state.signedOutTokens,
            write: async (tokens: string) =>
                void (state.signedOutTokens = tokens),
            clear: async () => void (state.signedOutTokens = null),
        },
        passkeys: {
            createCredential: jest.fn().mockResolvedValue({ id: 'credential' }),
            getAssertion: jest.fn().mockResolvedValue({ id: 'credential' }),
        },
        photos: {
            pickPhoto: jest.fn().mockResolvedValue({ jpegBase64: '/9j/4A==' }),
            clearCaches: jest.fn(async () => {}),
        },
        network: {
            subscribe(onChange: (isOnline: boolean) => void) {
                onChange(server.state.isReachable);
                return createSubscriber<boolean>('network')(onChange);
            },
        },
        clipboard: {
            readText: jest.fn(async () => state.clipboardText),
            hasText: async () => state.clipboardText !== '',
            copyText: async (text: string) => (state.clipboardText = text),
            SystemPasteButton:
                null as Adapters['clipboard']['SystemPasteButton'],
        },
        getInstallReferrer: jest.fn(async (): Promise<string | null> => ''),
        openShareSheet: jest.fn(async (_message: string) => {}),
        links: {
            getInitialUrl: async () => state.initialUrl,
            subscribe: createSubscriber<string>('url'),
            openUrl: jest.fn(async () => true),
            openSystemSettings: jest.fn(async () => {}),
        },
    } satisfies Adapters;

    return {
        adapters,
        state,
        notifications,
        ...shareSheet,
        openLink: (url: string) => emit('url', url),
        setOnline(isOnline: boolean) {
            server.state.isReachable = isOnline;
            server.socket.connected &&= isOnline;
            return emit('network', isOnline);
        },
    };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
