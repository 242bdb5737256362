import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { TEST_LOGINS } from '@tapcrib/dev/test-logins'
import { expect, inject, it } from 'vitest'
import repositoryLockfile from '../../../../../package-lock.json'
import {
    buildImportForm,
    buildWorkbook,
} from '../../modules/imports/test/files'
import { uploadPhoto } from '../../modules/media/test/photos'
import { createClient } from '../client'
import { createOwner } from '../fixtures'
import { createDeployment, startSingleServer } from './deployment'

const PRODUCT_SOURCE_PREFIXES = ['../src/', '../../../packages/domain/src/']

const releaseDirectory = inject('releaseDirectory')

function readBundleFile(name) {
    return readFile(join(releaseDirectory, name), 'utf8')
}

function listVersions({ packages }) {
    return Object.entries(packages)
        .filter(([path]) => path.includes('node_modules/'))
        .map(
            ([path, { version }]) =>
                `${path.split('node_modules/').at(-1)}@${version}`,
        )
}

function isProductSource(path) {
    return (
        PRODUCT_SOURCE_PREFIXES.some((prefix) => path.startsWith(prefix)) &&
        !/\btest\b/.test(path)
    )
}

it('is built only from the sources of the server and the domain package', async () => {
    const { sources } = JSON.parse(await readBundleFile('main.js.map'))

    expect(sources).toContain('../src/main.ts')
    expect(sources.filter((path) => !isProductSource(path))).toEqual([])
})

it.each(Object.values(TEST_LOGINS))(
    'does not contain the test login $email',
    async ({ email }) => {
        expect(await readBundleFile('main.js')).not.toContain(email)
    },
)

it.each([
    '@tapcrib/dev',
    'drizzle-kit',
    'esbuild',
    'expo',
    'react-native',
    'smtp-server',
    'sql.js',
    'typescript',
    'vitest',
])('is installed without %s', (name) => {
    expect(existsSync(join(releaseDirectory, 'node_modules', name))).toBe(false)
})

it("installs only versions that the repository's lockfile has", async () => {
    const installedLockfile = JSON.parse(
        await readBundleFile('node_modules/.package-lock.json'),
    )

    expect(listVersions(repositoryLockfile)).toEqual(
        expect.arrayContaining(listVersions(installedLockfile)),
    )
})

it('creates no user in an empty database', async () => {
    const server = await startSingleServer()

    expect(await server.runSql('select from users')).toEqual([])
})

it('signs up a user and serves their photo', async () => {
    const owner = await createOwner(await startSingleServer())

    const response = await owner.get(`/media/${await uploadPhoto(owner)}`)

    expect(response.headers['content-type']).toBe('image/jpeg')
})

it('imports an .xlsx file', async () => {
    const owner = await createOwner(await startSingleServer())
    const workbook = buildWorkbook({ Tools: [['Name'], ['Drill']] })

    const response = await owner.post(
        '/imports',
        buildImportForm(workbook, { siteId: owner.siteId }),
    )

    expect(response.body).toMatchObject({ createdCount: 1 })
})

it('serves the privacy policy with the operator', async () => {
    const server = await startSingleServer({ OPERATOR_NAME: 'Brandt Bau GmbH' })

    const { body } = await createClient(server).get('/privacy')

    expect(String(body)).toContain('Brandt Bau GmbH')
})

it('exits with the name of an invalid variable', async () => {
    const serverProcess = (await createDeployment()).spawnServer({
        PORT: 'http',
    })

    expect(await serverProcess.pendingExitCode).toBe(1)
    expect(serverProcess.getOutput()).toContain('PORT must be a number')
})
