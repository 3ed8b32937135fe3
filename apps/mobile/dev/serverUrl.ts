import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the machine that serves the bundle. */
export function getDevServerUrl(
    hostname = Constants.expoConfig?.hostUri?.split(':')[0]
): string {
    return (
        process.env.EXPO_PUBLIC_SERVER_URL ||
        `http://${hostname}:${DEV_SERVER_PORT}`
    );
}
