import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import pg from 'pg'

const ENV_FILE = new URL('../../../../.env', import.meta.url)
if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE)
}

const SERVER_URL =
    process.env.DATABASE_URL ??
    'postgres://postgres:postgres@localhost:5432/tapcrib_dev'

function buildDatabaseUrl(name) {
    const url = new URL(SERVER_URL)
    url.pathname = name
    return url.href
}

export function createUniqueName() {
    return `tapcrib_test_${randomBytes(8).toString('hex')}`
}

/** Runs one statement as the login user, on a connection of its own, and returns its rows. */
export async function runSql(databaseUrl, text, values = []) {
    const client = new pg.Client(databaseUrl)
    await client.connect()
    try {
        return (await client.query(text, values)).rows
    } finally {
        await client.end()
    }
}

export function runMaintenanceSql(text) {
    return runSql(buildDatabaseUrl('postgres'), text)
}

export async function createDatabase(options = '') {
    const name = createUniqueName()
    await runMaintenanceSql(`create database ${name} ${options}`)
    return {
        name,
        url: buildDatabaseUrl(name),
        dropDatabase: () =>
            runMaintenanceSql(`drop database ${name} with (force)`),
    }
}
