import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that the preset's AppState mock has not seen removed. */
export function setAppState(state: AppStateStatus) {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const listeners = calls
        .filter(
            (_call, index) =>
                results[index]!.value.remove.mock.calls.length === 0
        )
        .map(([, listener]) => listener);
    return act(async () => listeners.forEach((listener) => listener(state)));
}
