import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { failOnConsole } from '@/tests/support/failOnConsole';
import { resetMemory } from '@/tests/support/resetMemory';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest')
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-drawer-layout', () =>
    require('@/tests/support/fakeDrawerLayout')
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
    require('@/tests/support/fakeModal')
);
// A rendered scroll view has no native tag whose offset could be observed.
jest.mock('react-native-reanimated', () => {
    const reanimated = jest.requireActual('react-native-reanimated');
    return {
        __esModule: true,
        ...reanimated,
        useScrollViewOffset: () => reanimated.useSharedValue(0),
    };
});
jest.mock('expo-crypto', () => ({
    randomUUID: require('node:crypto').randomUUID,
}));

// React captures a stack per element, and Jest's default depth is 100.
Error.stackTraceLimit = 10;

setUpTests();
failOnConsole();
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
    await resetMemory();
    await AsyncStorage.clear();
});

afterEach(() => {
    jest.clearAllTimers();
});
