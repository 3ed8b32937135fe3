import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
    read: () => SecureStore.getItemAsync(TOKEN_KEY),
    write: (token) =>
        SecureStore.setItemAsync(TOKEN_KEY, token, {
            // iOS can start the app in the background while the phone is locked.
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
    clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
