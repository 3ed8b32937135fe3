const path = require('node:path');

const APP_ID = process.env.APP_ID || 'app.daymedal';

/** The template and the libraries' manifests would merge these in. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.SYSTEM_ALERT_WINDOW',
    // NetInfo, for Wi-Fi details.
    'android.permission.ACCESS_WIFI_STATE',
    // expo-secure-store, for values that require authentication.
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    // expo-notifications, for badge counts on the launcher icon.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Absolute, because dev/ reuses this config from another project root. */
function getBrandImage(name) {
    return path.join(__dirname, 'assets/brand', `${name}.png`);
}

// Invite links and passkeys belong to the server's host.
const serverHost = new URL(
    process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost'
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
        // Signs the share extension too.
        appleTeamId: process.env.APPLE_TEAM_ID,
        associatedDomains: [
            `applinks:${serverHost}`,
            `webcredentials:${serverHost}`,
        ],
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
        require.resolve('./plugins/withFreshLaunchIntent'),
        // The app is in English, so its layout is never mirrored.
        ['expo-localization', { supportsRTL: false }],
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
