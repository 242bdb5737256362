import { expect, it } from 'vitest'
import { buildApp } from '../../app'
import { createClient, readBody } from '../../test/client'
import { createTestServer, TEST_VARIABLES } from '../../test/testServer'

const ANDROID_PATH = '/.well-known/assetlinks.json'
const APPLE_PATH = '/.well-known/apple-app-site-association'

const server = await createTestServer()
const client = createClient(server)

it('names the Android package and its signing certificate', async () => {
    const [statement] = await readBody(client.get(ANDROID_PATH))

    expect(statement).toEqual({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
            namespace: 'android_app',
            package_name: 'com.tapcrib.app',
            sha256_cert_fingerprints: [
                TEST_VARIABLES.ANDROID_CERTIFICATE_FINGERPRINTS,
            ],
        },
    })
})

it('associates only tag links with the iOS app', async () => {
    const { applinks } = await readBody(client.get(APPLE_PATH))

    expect(applinks.details).toEqual([
        {
            appIDs: [`${TEST_VARIABLES.APPLE_TEAM_ID}.com.tapcrib.app`],
            components: [{ '/': '/t/*' }],
        },
    ])
})

it.each([ANDROID_PATH, APPLE_PATH])(
    'returns 404 for %s without its setting',
    async (path) => {
        const { dependencies } = server.app
        const app = await buildApp({
            ...dependencies,
            config: {
                ...dependencies.config,
                androidCertificateFingerprints: [],
                appleTeamId: undefined,
            },
        })

        expect((await createClient({ app }).get(path)).status).toBe(404)
    },
)
