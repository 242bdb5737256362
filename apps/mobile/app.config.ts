import type { ExpoConfig } from 'expo/config'
import colors from './assets/colors.json'
import { version } from './package.json'
import { unusedAndroidPermissions, usageDescriptions } from './permissions.json'

const APP_ID = 'com.tapcrib.app'
/** Each upload to a store needs a higher value. */
const BUILD_NUMBER = 1

/** Returns null if `value` is empty, which only a development build accepts. */
function parseApiUrl(value: unknown, isRelease: boolean): URL | null {
    if (!value && !isRelease) {
        return null
    }
    const protocols = isRelease ? ['https:'] : ['https:', 'http:']
    const url = URL.parse(String(value))
    if (
        !url ||
        !protocols.includes(url.protocol) ||
        url.href !== `${url.origin}/`
    ) {
        const requirement = isRelease
            ? 'A release build requires EXPO_PUBLIC_API_URL to be an HTTPS address'
            : 'EXPO_PUBLIC_API_URL must be an HTTP or HTTPS address'
        throw new Error(
            `${requirement} without a path, such as https://tools.example.com; received ${JSON.stringify(value)}`,
        )
    }
    return url
}

const LIBRARY_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
    'expo-router',
    '@react-native-vector-icons/material-design-icons',
    ['expo-localization', { supportedLocales: Object.keys(usageDescriptions) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
        'react-native-nfc-manager',
        // The App Store rejects the NDEF format; TAG covers reading and writing.
        { includeNdefEntitlement: false },
    ],
    [
        'expo-camera',
        {
            microphonePermission: false,
            recordAudioAndroid: false,
            // On Android this needs buildFromSource in package.json.
            barcodeScannerEnabled: false,
        },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: colors.brand },
    ],
    [
        'expo-quick-actions',
        {
            androidIcons: {
                shortcut_scan: {
                    foregroundImage: './assets/shortcut-scan.png',
                    backgroundColor: colors.light.container,
                },
                shortcut_my_tools: {
                    foregroundImage: './assets/shortcut-my-tools.png',
                    backgroundColor: colors.light.container,
                },
            },
        },
    ],
    [
        'expo-splash-screen',
        {
            image: './assets/splash-icon.png',
            imageWidth: 160,
            backgroundColor: colors.light.background,
            dark: {
                image: './assets/splash-icon-dark.png',
                backgroundColor: colors.dark.background,
            },
        },
    ],
]

export default function buildConfig(): ExpoConfig {
    // Expo sets NODE_ENV to production when it bundles a release.
    const apiUrl = parseApiUrl(
        process.env.EXPO_PUBLIC_API_URL,
        process.env.NODE_ENV === 'production',
    )
    const linkHost = apiUrl?.protocol === 'https:' ? apiUrl.hostname : undefined

    return {
        name: 'Tapcrib',
        slug: 'tapcrib',
        scheme: 'tapcrib',
        version,
        platforms: ['android', 'ios'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        primaryColor: colors.brand,
        icon: './assets/icon.png',
        experiments: { reactCompiler: true, typedRoutes: false },
        locales: {
            en: { ios: usageDescriptions.en },
            de: { ios: usageDescriptions.de },
        },
        android: {
            package: APP_ID,
            versionCode: BUILD_NUMBER,
            // A restore would bring back an outdated cache and outbox.
            allowBackup: false,
            blockedPermissions: Object.values(unusedAndroidPermissions).flat(),
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/monochrome-icon.png',
                backgroundColor: colors.brand,
            },
        },
        ios: {
            bundleIdentifier: APP_ID,
            buildNumber: String(BUILD_NUMBER),
            config: { usesNonExemptEncryption: false },
            infoPlist: {
                ...usageDescriptions.en,
                // expo-dev-client adds the local network prompt, and removes it from a release.
                NSAppTransportSecurity: {
                    NSAllowsArbitraryLoads: false,
                    NSAllowsLocalNetworking: true,
                },
            },
        },
        plugins: [
            './src/plugins/withoutPushEntitlement',
            ['./src/plugins/withTagLinks', { host: linkHost }],
            [
                './src/plugins/withAccentColor',
                { light: colors.light.primary, dark: colors.dark.primary },
            ],
            ...LIBRARY_PLUGINS,
        ],
    }
}
