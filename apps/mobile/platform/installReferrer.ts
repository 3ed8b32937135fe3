import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';

/**
 * Returns the query string of the Play Store link that installed the app, or
 * null on iOS, where the store passes nothing on.
 */
export async function getInstallReferrer(): Promise<string | null> {
    if (Platform.OS !== 'android') {
        return null;
    }
    // The call rejects on a phone without the Play Store.
    return getInstallReferrerAsync().catch(() => '');
}
