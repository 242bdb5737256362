import { randomBytes } from 'node:crypto'
import pg from 'pg'
import { readEnvironment } from '../environment'
import { SetupError } from '../environment/SetupError'

// These are the conventional credentials of a local development server.
const DEFAULT_ROLE = 'postgres'
const DEFAULT_DATABASE_URL = `postgres://${DEFAULT_ROLE}:${DEFAULT_ROLE}@localhost:5432/tapcrib_dev`
const MAINTENANCE_DATABASE_NAME = 'postgres'
const CONNECTION_TIMEOUT_MS = 10_000

export interface TemporaryDatabase {
    url: string
    /** Also closes the connections that are still open. */
    drop: () => Promise<void>
}

/** Returns `DATABASE_URL` from the environment or the root `.env`, or the default. */
export function getDatabaseUrl(): string {
    const databaseUrl = readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL
    if (!URL.canParse(databaseUrl) || !getDatabaseName(databaseUrl)) {
        throw new SetupError(
            'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
        )
    }
    return databaseUrl
}

export async function createDatabaseIfMissing(
    databaseUrl: string,
): Promise<void> {
    const name = getDatabaseName(databaseUrl)
    const { rowCount } = await queryServer(
        databaseUrl,
        'select from pg_database where datname = $1',
        [name],
    )
    if (rowCount === 0) {
        await queryServer(
            databaseUrl,
            `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
        )
    }
}

/** Creates an empty, uniquely named database on the server of `getDatabaseUrl()`. */
export async function createTemporaryDatabase(
    label = 'test',
): Promise<TemporaryDatabase> {
    const name = `tapcrib_${label}_${randomBytes(8).toString('hex')}`
    const url = replaceDatabaseName(getDatabaseUrl(), name)
    await createDatabaseIfMissing(url)
    return {
        url,
        drop: async () => {
            await queryServer(
                url,
                `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
            )
        },
    }
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
    databaseUrl: string,
    statement: string,
    values: unknown[] = [],
): Promise<pg.QueryResult<Row>> {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    })
    await client.connect().catch((error: unknown) => {
        throw buildConnectionError(databaseUrl, error)
    })
    try {
        return await client.query<Row>(statement, values)
    } finally {
        await client.end()
    }
}

function buildConnectionError(databaseUrl: string, cause: unknown): SetupError {
    const { host, username } = new URL(databaseUrl)
    // The AggregateError for a host with several addresses has an empty message.
    const reason = (cause instanceof Error && cause.message) || 'no response'
    return new SetupError(
        `Cannot connect to PostgreSQL at ${host} as "${username}": ${reason}.\n` +
            'Start PostgreSQL, or set DATABASE_URL in the environment or in .env (see .env.example).',
        { cause },
    )
}

function queryServer(
    databaseUrl: string,
    statement: string,
    values?: unknown[],
): Promise<pg.QueryResult> {
    const url = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME)
    return queryDatabase(url, statement, values)
}

function getDatabaseName(databaseUrl: string): string {
    return decodeURI(new URL(databaseUrl).pathname.slice(1))
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl)
    url.pathname = name
    return url.href
}
