import { existsSync } from 'node:fs'
import path from 'node:path'
import type { LaunchOptions } from '@playwright/test'
import { readEnvironment } from '@tapcrib/dev/environment'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function getLaunchOptions(): LaunchOptions {
    return {
        executablePath: readEnvironment().CHROMIUM_PATH || findChromium(),
        args: [
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-gpu',
            '--disable-quic',
            '--disable-sync',
            '--no-first-run',
            // Phones draw text without hinting or subpixel colours.
            '--disable-lcd-text',
            '--font-render-hinting=none',
        ],
    }
}

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter)
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    ).find((candidate) => existsSync(candidate))
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
        )
    }
    return executablePath
}
