import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { useClockStore } from '@/stores/clockStore';
import { PERSISTED_STORES } from '@/stores/registry';
import { useTokenStore } from '@/stores/sessionStore';

/** Forgets what a killed process would forget, and keeps AsyncStorage. */
export async function resetMemory() {
    const entries = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys()
    );
    for (const store of PERSISTED_STORES) {
        await store.setState(store.getInitialState());
    }
    useTokenStore.setState({ token: null });
    useClockStore.setState({ offsetMs: 0 });
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    toast.dismiss();
    await AsyncStorage.clear();
    for (const [key, value] of entries) {
        await AsyncStorage.setItem(key, value!);
    }
}
