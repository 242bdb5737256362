import { execFileSync } from 'node:child_process'
import buildConfig from './app.config'

const API_HOST = 'tools.example.com'
const TAG_LINK_DATA = [
    {
        $: {
            'android:scheme': 'https',
            'android:host': API_HOST,
            'android:pathPrefix': '/t/',
        },
    },
]

function getNames(elements) {
    return elements.map((element) => element.$['android:name']).sort()
}

describe('API address', () => {
    function buildConfigFor(nodeEnv, apiUrl) {
        Object.assign(process.env, {
            NODE_ENV: nodeEnv,
            EXPO_PUBLIC_API_URL: apiUrl,
        })
        return buildConfig()
    }

    afterEach(() => {
        Object.assign(process.env, {
            NODE_ENV: 'test',
            EXPO_PUBLIC_API_URL: '',
        })
    })

    it.each(['', 'http://localhost:3000', API_HOST, `https://${API_HOST}/api`])(
        'rejects %j in a release build',
        (apiUrl) => {
            expect(() => buildConfigFor('production', apiUrl)).toThrow(
                'A release build requires EXPO_PUBLIC_API_URL to be an HTTPS address',
            )
        },
    )

    it.each([
        ['production', `https://${API_HOST}/`],
        ['development', 'http://localhost:3000'],
        ['development', ''],
    ])('in %s accepts %j', (nodeEnv, apiUrl) => {
        expect(() => buildConfigFor(nodeEnv, apiUrl)).not.toThrow()
    })
})

describe('generated native files', () => {
    let android, manifest, application, infoPlist, entitlements, locales

    beforeAll(() => {
        const output = execFileSync(
            process.execPath,
            [
                require.resolve('expo/bin/cli'),
                'config',
                '--type',
                'introspect',
                '--json',
            ],
            {
                cwd: __dirname,
                env: {
                    ...process.env,
                    EXPO_OFFLINE: '1',
                    EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
                },
            },
        )
        const config = JSON.parse(output)
        const { ios } = config._internal.modResults
        android = config._internal.modResults.android
        manifest = android.manifest.manifest
        application = manifest.application[0]
        infoPlist = ios.infoPlist
        entitlements = ios.entitlements
        locales = config.locales
    })

    it('requests only the Android permissions that the app uses', () => {
        const permissions = manifest['uses-permission'].filter(
            (permission) => permission.$['tools:node'] !== 'remove',
        )

        expect(getNames(permissions)).toEqual([
            'android.permission.CAMERA',
            'android.permission.INTERNET',
            'android.permission.NFC',
            'android.permission.VIBRATE',
        ])
    })

    it.each([
        ['colors', '#1058C8'],
        ['colorsNight', '#B0C6FF'],
    ])(
        'takes the Android accent colour from %s',
        (resourceName, expectedColor) => {
            const appTheme = android.styles.resources.style.find(
                ({ $ }) => $.name === 'AppTheme',
            )

            expect(appTheme.item).toContainEqual({
                $: { name: 'colorAccent' },
                _: '@color/colorAccent',
            })
            expect(android[resourceName].resources.color).toContainEqual({
                $: { name: 'colorAccent' },
                _: expectedColor,
            })
        },
    )

    it('disables Android backup', () => {
        expect(application.$['android:allowBackup']).toBe('false')
    })

    it('declares a verified App Link for tag URLs', () => {
        const filter = application.activity[0]['intent-filter'].find(
            ({ $ }) => $?.['android:autoVerify'] === 'true',
        )

        expect(getNames(filter.action)).toEqual(['android.intent.action.VIEW'])
        expect(getNames(filter.category)).toEqual([
            'android.intent.category.BROWSABLE',
            'android.intent.category.DEFAULT',
        ])
        expect(filter.data).toEqual(TAG_LINK_DATA)
    })

    it('dispatches tag URLs to an alias of the main activity', () => {
        const [alias] = application['activity-alias']
        const [filter] = alias['intent-filter']

        expect(alias.$['android:targetActivity']).toBe(
            application.activity[0].$['android:name'],
        )
        expect(getNames(filter.action)).toEqual([
            'android.nfc.action.NDEF_DISCOVERED',
        ])
        expect(filter.data).toEqual(TAG_LINK_DATA)
    })

    it('requires the dispatch permission only for the alias', () => {
        expect(application['activity-alias'][0].$['android:permission']).toBe(
            'android.permission.DISPATCH_NFC_MESSAGE',
        )
        expect(application.activity[0].$['android:permission']).toBeUndefined()
    })

    it('has only the iOS entitlements for tag links and tag reading', () => {
        expect(entitlements).toEqual({
            'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
            'com.apple.developer.nfc.readersession.formats': ['TAG'],
        })
    })

    it('describes only the iOS permissions that the app uses', () => {
        const keys = Object.keys(infoPlist).filter((key) =>
            key.endsWith('UsageDescription'),
        )

        expect(keys.sort()).toEqual([
            'NFCReaderUsageDescription',
            'NSCameraUsageDescription',
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ])
    })

    it('replaces the default permission texts of the libraries', () => {
        expect(infoPlist).toMatchObject(locales.en.ios)
    })

    it('has each permission text in German', () => {
        expect(Object.keys(locales.de.ios)).toEqual(Object.keys(locales.en.ios))
    })

    it('allows HTTP on iOS only in the local network', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
        })
    })
})
