import pg from 'pg'
import { RESTRICTED_ROLE } from './schema/policies'

export const CONNECTION_TIMEOUT_MS = 8000
/** The system default would detect a lost connection only after two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000

const CONNECTION_SETTINGS = [
    // A query without a member's context then returns no rows.
    `role=${RESTRICTED_ROLE}`,
    // The policies inflate cost estimates, and compiling would take longer than executing.
    'jit=off',
    'timezone=UTC',
    'datestyle=ISO',
    // Releases the organisation lock of a process that stopped responding.
    'idle_in_transaction_session_timeout=60s',
]

export function createPool(databaseUrl: string): pg.Pool {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        options: CONNECTION_SETTINGS.map((setting) => `-c ${setting}`).join(
            ' ',
        ),
    })
    pool.on('error', ignoreConnectionError)
    pool.on('connect', (client) => client.on('error', ignoreConnectionError))
    return pool
}

function ignoreConnectionError(): void {
    // An error event without a listener ends the process. The pool replaces the
    // connection, and a transaction that was using it fails through its query.
}

export async function assertRowSecurityActive(pool: pg.Pool): Promise<void> {
    const { rows } = await pool.query<{ isActive: boolean }>(
        `select row_security_active('items') as "isActive"`,
    )
    if (!rows[0]?.isActive) {
        throw new Error(
            `Row-level security is inactive. DATABASE_URL must not set the "options" parameter, and ${RESTRICTED_ROLE} must not own the tables.`,
        )
    }
}
