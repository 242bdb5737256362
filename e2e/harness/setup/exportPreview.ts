import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import { promisify } from 'node:util'
import { REPOSITORY_DIRECTORY } from '@tapcrib/dev/environment'

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview')
const EXPORTS_DIRECTORY = path.join(PREVIEW_DIRECTORY, '.cache/exports')
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

const INPUT_PATHS = [
    'package-lock.json',
    'apps/mobile/package.json',
    'apps/mobile/assets',
    'apps/mobile/src',
    'packages/domain/src',
    'dev/preview',
    'dev/stand-ins',
    'dev/test-logins',
]
const IGNORED_NAME_PATTERN =
    /^(\..*|node_modules|dist|test|.*\.test\.tsx?|.*\.tsbuildinfo)$/

/** Overlapping runs may still be serving the most recent exports. */
const RETAINED_EXPORT_COUNT = 4

/** Returns the directory of a static export of the current sources, and builds it if it is missing. */
export async function exportPreview(): Promise<string> {
    const outputDirectory = path.join(EXPORTS_DIRECTORY, hashInputs())
    if (!existsSync(outputDirectory)) {
        await runExport(outputDirectory)
        await deleteOldExports()
    }
    return outputDirectory
}

async function runExport(outputDirectory: string): Promise<void> {
    console.log('Exporting the preview')
    const temporaryDirectory = `${outputDirectory}-${process.pid}`
    await promisify(execFile)(
        process.execPath,
        [EXPO_CLI, 'export', '--no-minify', '--output-dir', temporaryDirectory],
        {
            cwd: PREVIEW_DIRECTORY,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        },
    )
    if (!existsSync(outputDirectory)) {
        await rename(temporaryDirectory, outputDirectory)
    }
}

function hashInputs(): string {
    const hash = createHash('sha256')
    const files = INPUT_PATHS.map((inputPath) =>
        path.join(REPOSITORY_DIRECTORY, inputPath),
    ).flatMap(listFiles)
    for (const file of files) {
        hash.update(file).update(readFileSync(file))
    }
    return hash.digest('hex').slice(0, 16)
}

function listFiles(inputPath: string): string[] {
    if (!statSync(inputPath).isDirectory()) {
        return [inputPath]
    }
    return readdirSync(inputPath)
        .filter((name) => !IGNORED_NAME_PATTERN.test(name))
        .flatMap((name) => listFiles(path.join(inputPath, name)))
}

async function deleteOldExports(): Promise<void> {
    const oldDirectories = readdirSync(EXPORTS_DIRECTORY)
        .map((name) => path.join(EXPORTS_DIRECTORY, name))
        .toSorted(
            (first, second) =>
                statSync(second).mtimeMs - statSync(first).mtimeMs,
        )
        .slice(RETAINED_EXPORT_COUNT)
    for (const directory of oldDirectories) {
        await rm(directory, { recursive: true, force: true })
    }
}
