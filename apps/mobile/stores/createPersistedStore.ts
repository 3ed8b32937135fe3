import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    create,
    type Mutate,
    type StoreApi,
    type UseBoundStore,
} from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type PersistedStore<State> = UseBoundStore<
    Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

/**
 * Creates a store that is saved to AsyncStorage under `name`. List it in
 * registry.ts, which hydrates it before anything can write to it.
 */
export function createPersistedStore<State extends object>(
    name: string,
    initialState: State
): PersistedStore<State> {
    return create<State>()(
        persist(() => initialState, {
            name,
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        })
    );
}
