import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}

export function createSecureTokenStore(key: string): TokenStore {
    return {
        read: () => SecureStore.getItemAsync(key),
        write: (token) =>
            SecureStore.setItemAsync(key, token, {
                // iOS can start the app in the background while the phone is locked.
                keychainAccessible:
                    SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            }),
        clear: () => SecureStore.deleteItemAsync(key),
    };
}
