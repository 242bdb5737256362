import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import generatedData from '../src/screens/legal/licences.generated.json'
import { collectLicences } from './collectLicences'

let appDirectory

function writePackage(relativePath, manifest, licenceText?) {
    const directory = path.join(appDirectory, relativePath)
    mkdirSync(directory, { recursive: true })
    writeFileSync(
        path.join(directory, 'package.json'),
        JSON.stringify({ name: path.basename(directory), ...manifest }),
    )
    if (licenceText) {
        writeFileSync(path.join(directory, 'LICENSE'), licenceText)
    }
}

function writeApp(manifest) {
    writePackage('.', { private: true, ...manifest })
}

function listPackageNames() {
    return collectLicences(appDirectory).packages.map(({ name }) => name)
}

beforeEach(() => {
    appDirectory = mkdtempSync(path.join(tmpdir(), 'tapcrib-licences-'))
})

afterEach(() => {
    rmSync(appDirectory, { recursive: true })
})

it('lists transitive dependencies by name', () => {
    writeApp({ dependencies: { beta: '1' } })
    writePackage('node_modules/beta', { dependencies: { alpha: '1' } })
    writePackage('node_modules/beta/node_modules/alpha', {})

    expect(listPackageNames()).toEqual(['alpha', 'beta'])
})

it('omits development dependencies', () => {
    writeApp({ devDependencies: { alpha: '1' } })
    writePackage('node_modules/alpha', {})

    expect(listPackageNames()).toEqual([])
})

it('lists a package with two installed versions once', () => {
    writeApp({ dependencies: { alpha: '2', beta: '1' } })
    writePackage('node_modules/alpha', {})
    writePackage('node_modules/beta', { dependencies: { alpha: '1' } })
    writePackage('node_modules/beta/node_modules/alpha', {})

    expect(listPackageNames()).toEqual(['alpha', 'beta'])
})

it('stores a paragraph once, regardless of its line breaks', () => {
    writeApp({ dependencies: { alpha: '1', beta: '1' } })
    writePackage('node_modules/alpha', {}, 'Copyright A\n\nShared\nterms')
    writePackage('node_modules/beta', {}, 'Copyright B\r\n\r\nShared terms')

    expect(collectLicences(appDirectory)).toMatchObject({
        paragraphs: ['Copyright A', 'Shared terms', 'Copyright B'],
        packages: [{ paragraphIndexes: [0, 1] }, { paragraphIndexes: [2, 1] }],
    })
})

it('uses the standard text for a package without a licence file', () => {
    writeApp({ dependencies: { alpha: '1' } })
    writePackage('node_modules/alpha', { license: 'MIT' })

    expect(collectLicences(appDirectory).paragraphs).toContainEqual(
        expect.stringContaining('Permission is hereby granted'),
    )
})

it('names a dependency that is not installed', () => {
    writeApp({ dependencies: { 'absent-package': '1' } })

    expect(listPackageNames).toThrow('absent-package is not installed')
})

it('matches the committed output of `npm run licences`', () => {
    expect(generatedData).toEqual(collectLicences(path.dirname(__dirname)))
})
