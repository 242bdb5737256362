import { fileURLToPath } from 'node:url'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { CONNECTION_TIMEOUT_MS } from './pool'
import { DatabaseUnavailableError } from './transaction'

const MIGRATIONS_DIRECTORY = fileURLToPath(
    new URL('migrations', import.meta.url),
)

/** Applies pending migrations as the login user, who then owns the tables. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    })
    await client.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error)
    })
    try {
        // Serialises processes that start together. Disconnecting releases the lock.
        await client.query(
            `select pg_advisory_lock(hashtext('tapcrib.migrations'))`,
        )
        await migrate(drizzle(client), {
            migrationsFolder: MIGRATIONS_DIRECTORY,
        })
    } finally {
        await client.end()
    }
}
