import { randomBytes } from 'node:crypto'
import { getDatabaseUrl, queryDatabase } from '@tapcrib/dev/database'

function buildDatabaseUrl(name) {
    const url = new URL(getDatabaseUrl())
    url.pathname = name
    return url.href
}

export function createUniqueName() {
    return `tapcrib_test_${randomBytes(8).toString('hex')}`
}

/** Runs one statement as the login user, on a connection of its own, and returns its rows. */
export async function runSql(databaseUrl, text, values = []) {
    return (await queryDatabase(databaseUrl, text, values)).rows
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
