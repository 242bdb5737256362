import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { checkSourceMaps } from './checkSourceMaps'

const ENTRY_SOURCE = '/apps/mobile/index.tsx'

let bundleDirectory

function writeSourceMap(sources) {
    writeFileSync(
        path.join(bundleDirectory, 'index.hbc.map'),
        JSON.stringify({ sources }),
    )
}

beforeEach(() => {
    bundleDirectory = mkdtempSync(path.join(tmpdir(), 'tapcrib-bundle-'))
})

afterEach(() => {
    rmSync(bundleDirectory, { recursive: true })
})

it.each([
    '/dev/stand-ins/index.ts',
    '/node_modules/sql.js/dist/sql-wasm.js',
    '/apps/mobile/node_modules/react-native-web/dist/index.js',
])('rejects a bundle with %s', (source) => {
    writeSourceMap([ENTRY_SOURCE, source])

    expect(() => checkSourceMaps(bundleDirectory)).toThrow(source)
})

it('accepts similar names in other packages', () => {
    writeSourceMap([
        ENTRY_SOURCE,
        '/node_modules/expo/src/dev/index.ts',
        '/node_modules/react-native-webview/index.js',
    ])

    expect(() => checkSourceMaps(bundleDirectory)).not.toThrow()
})

it('rejects a directory without a source map', () => {
    expect(() => checkSourceMaps(bundleDirectory)).toThrow('No source map')
})

it('rejects a source map with another path format', () => {
    writeSourceMap(['index.tsx', '../../dev/stand-ins/index.ts'])

    expect(() => checkSourceMaps(bundleDirectory)).toThrow(ENTRY_SOURCE)
})
