import { spawnSync } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { checkSourceMaps } from './checkSourceMaps'

const EXAMPLE_API_URL = 'https://tapcrib.example.com'
const PLATFORMS = ['android', 'ios']
const APP_DIRECTORY = path.dirname(import.meta.dirname)
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

if (!process.env.EXPO_PUBLIC_API_URL) {
    process.env.EXPO_PUBLIC_API_URL = EXAMPLE_API_URL
    console.log(
        `EXPO_PUBLIC_API_URL is not set. These bundles use the example address ${EXAMPLE_API_URL} and must not be released.`,
    )
}

const { status } = spawnSync(
    process.execPath,
    [
        EXPO_CLI_PATH,
        'export',
        '--source-maps',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ],
    {
        cwd: APP_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1' },
        stdio: 'inherit',
    },
)
if (status !== 0) {
    process.exit(status ?? 1)
}

for (const platform of PLATFORMS) {
    checkSourceMaps(path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform))
    console.log(`The ${platform} bundle contains no development code.`)
}
