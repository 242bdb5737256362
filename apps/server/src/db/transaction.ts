import type { Pool, PoolClient } from 'pg'
import { getDatabase, type Database } from './database'
import { CONNECTION_TIMEOUT_MS } from './pool'

export class DatabaseUnavailableError extends Error {
    constructor(cause: unknown) {
        super('The connection to PostgreSQL failed', { cause })
    }
}

/** Commits if `work` resolves and rolls back if it rejects. */
export async function runTransaction<Result>(
    pool: Pool,
    work: (db: Database) => Promise<Result>,
    beginCommand = 'begin',
): Promise<Result> {
    const client = await beginTransaction(pool, beginCommand).catch(
        (error: unknown) => {
            throw new DatabaseUnavailableError(error)
        },
    )
    let isConnectionLost = false
    try {
        const result = await work(getDatabase(client))
        await client.query('commit')
        return result
    } catch (error) {
        isConnectionLost = await client.query('rollback').then(
            () => false,
            () => true,
        )
        throw isConnectionLost ? new DatabaseUnavailableError(error) : error
    } finally {
        client.release(isConnectionLost)
    }
}

async function beginTransaction(
    pool: Pool,
    beginCommand: string,
): Promise<PoolClient> {
    // Without a timeout, connections that the network lost silently would fill the pool.
    const query = { text: beginCommand, query_timeout: CONNECTION_TIMEOUT_MS }
    const client = await pool.connect()
    try {
        await client.query(query)
        return client
    } catch (error) {
        client.release(true)
        throw error
    }
}
