import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import * as yup from 'yup'

/** Metro writes each path relative to the repository root. */
const ENTRY_SOURCE = '/apps/mobile/index.tsx'
const DEVELOPMENT_SOURCE_PATTERNS = [
    /^\/dev\//,
    /\/node_modules\/(sql\.js|react-native-web)\//,
]

const sourceMapSchema = yup.object({
    sources: yup.array(yup.string().required()).required(),
})

/** Throws unless `bundleDirectory` has the app's source maps and they list no development code. */
export function checkSourceMaps(bundleDirectory: string): void {
    const sources = readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) =>
            readSources(path.join(bundleDirectory, fileName)),
        )

    // Without this, a change of the path format would make the patterns match nothing.
    if (!sources.includes(ENTRY_SOURCE)) {
        throw new Error(
            `No source map in ${bundleDirectory} lists ${ENTRY_SOURCE}`,
        )
    }
    const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
    )
    if (developmentSources.length > 0) {
        throw new Error(
            `The bundle in ${bundleDirectory} contains development code:\n${developmentSources.join('\n')}`,
        )
    }
}

function readSources(filePath: string): string[] {
    return sourceMapSchema.validateSync(
        JSON.parse(readFileSync(filePath, 'utf8')),
    ).sources
}
