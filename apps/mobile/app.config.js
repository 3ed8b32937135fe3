const path = require('node:path');

const APP_ID = process.env.APP_ID ?? 'app.daymedal';

/** Absolute, because dev/ reuses this config from another project root. */
function getBrandImage(name) {
    return path.join(__dirname, 'assets/brand', `${name}.png`);
}

// Invite links and passkeys belong to the server's host.
const serverHost = new URL(
    process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost'
).hostname;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Daymedal',
    slug: 'daymedal',
    version: '1.0.0',
    scheme: 'daymedal',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getBrandImage('icon'),
    experiments: { reactCompiler: true },
    ios: {
        bundleIdentifier: APP_ID,
        associatedDomains: [
            `applinks:${serverHost}`,
            `webcredentials:${serverHost}`,
        ],
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        // Without it Android issues no device token, so no pushes arrive.
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        adaptiveIcon: {
            foregroundImage: getBrandImage('adaptive-icon'),
            monochromeImage: getBrandImage('monochrome-icon'),
            backgroundColor: '#2C5FE0',
        },
        intentFilters: [
            {
                action: 'VIEW',
                autoVerify: true,
                category: ['BROWSABLE', 'DEFAULT'],
                data: [
                    { scheme: 'https', host: serverHost, pathPrefix: '/join/' },
                ],
            },
        ],
    },
    plugins: [
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: getBrandImage('mark'),
                imageWidth: 112,
                backgroundColor: '#F3F3F5',
                dark: { backgroundColor: '#000000' },
            },
        ],
        [
            'expo-notifications',
            {
                icon: getBrandImage('notification-icon'),
                color: '#2C5FE0',
                defaultChannel: 'default',
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission:
                    'Daymedal uses the photo you choose as your icon.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        [
            'expo-share-intent',
            {
                // Also names the Xcode target, so it cannot be the app's name.
                iosShareExtensionName: 'Post to Daymedal',
                iosActivationRules: {
                    NSExtensionActivationSupportsText: true,
                    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
                },
                androidIntentFilters: ['text/*'],
            },
        ],
    ],
};
