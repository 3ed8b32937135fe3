import { configure, refresh } from '@react-native-community/netinfo';

import { createPhoneAdapters } from '@/platform/phoneAdapters';
import { setAppState } from '@/tests/support/appState';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@/platform/notifications', () => ({
    createPhoneNotifications: jest.fn(),
}));
jest.mock('axios');
jest.mock('@/platform/passkeys', () => ({}));
jest.mock('@/platform/photos', () => ({}));
jest.mock('@/platform/shareReceiver', () => ({}));
jest.mock('@/platform/timePicker', () => ({}));

it.each([
    'https://daymedal.example',
    'https://daymedal.example/',
    ' https://daymedal.example// ',
])('reads the server address "%s" as its origin', (configuredUrl) => {
    expect(createPhoneAdapters(configuredUrl).serverUrl).toBe(
        'https://daymedal.example'
    );
});

it('probes the app’s own server for connectivity', () => {
    createPhoneAdapters('https://daymedal.example/').network.subscribe(
        jest.fn()
    );

    expect(configure).toHaveBeenCalledWith(
        expect.objectContaining({
            reachabilityUrl: 'https://daymedal.example/health',
        })
    );
});

it('probes again on returning to the foreground', async () => {
    createPhoneAdapters('https://daymedal.example').network.subscribe(
        jest.fn()
    );

    await setAppState('active');

    expect(refresh).toHaveBeenCalled();
});
