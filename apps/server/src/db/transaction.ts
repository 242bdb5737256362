import type { Pool } from 'pg'
import { getDatabase, type Database } from './database'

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
    const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error)
    })
    let isConnectionLost = false
    try {
        await client.query(beginCommand)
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
