import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..')

const ENV_FILE = path.join(REPOSITORY_DIRECTORY, '.env')

/** Returns the variables of the root `.env`, overridden by those of the process. */
export function readEnvironment(): Partial<Record<string, string>> {
    const text = existsSync(ENV_FILE) ? readFileSync(ENV_FILE, 'utf8') : ''
    return { ...parseEnv(text), ...process.env }
}
