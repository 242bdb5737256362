import {
    AndroidConfig,
    withAndroidManifest,
    type ConfigPlugin,
} from 'expo/config-plugins'

interface TagLinkOptions {
    /** The API's HTTPS host. Without it, no link can be verified and none is declared. */
    host?: string
}

const ALIAS_NAME = '.TagDispatchActivity'

/** Opens the app for a tag that holds `https://<host>/t/<UID>`. */
const withTagLinks: ConfigPlugin<TagLinkOptions> = (config, { host }) => {
    if (!host) {
        return config
    }
    const linkPattern = { scheme: 'https', host, pathPrefix: '/t/' }
    config.ios = { ...config.ios, associatedDomains: [`applinks:${host}`] }
    // From Android 16, a web address on a tag arrives as a verified App Link.
    config.android = {
        ...config.android,
        intentFilters: [
            {
                action: 'VIEW',
                autoVerify: true,
                category: ['BROWSABLE', 'DEFAULT'],
                data: linkPattern,
            },
        ],
    }
    return withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            modConfig.modResults,
        )
        const otherAliases = (application['activity-alias'] ?? []).filter(
            (alias) => alias.$?.['android:name'] !== ALIAS_NAME,
        )
        application['activity-alias'] = [
            ...otherAliases,
            buildDispatchAlias(linkPattern),
        ]
        return modConfig
    })
}

/**
 * Receives the tag on Android 15 and earlier. Android 17 requires the permission
 * on a component with an NFC filter; on the main activity it would block the launcher.
 */
function buildDispatchAlias(
    linkPattern: Record<string, string>,
): AndroidConfig.Manifest.ManifestActivityAlias {
    const { prefixAndroidKeys } = AndroidConfig.Manifest
    const intentFilter = {
        action: [buildNamedElement('android.nfc.action.NDEF_DISCOVERED')],
        category: [buildNamedElement('android.intent.category.DEFAULT')],
        data: [{ $: prefixAndroidKeys(linkPattern) }],
    }
    return {
        $: {
            'android:name': ALIAS_NAME,
            'android:targetActivity': '.MainActivity',
            'android:exported': 'true',
            'android:permission': 'android.permission.DISPATCH_NFC_MESSAGE',
        },
        'intent-filter': [intentFilter],
    }
}

function buildNamedElement(name: string): { $: { 'android:name': string } } {
    return { $: { 'android:name': name } }
}

export default withTagLinks
