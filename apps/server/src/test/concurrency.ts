import pg from 'pg'
import { vi } from 'vitest'

async function countBlockedQueries(server) {
    const [{ count }] = await server.runSql(
        `select count(*)::int from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
    return count
}

/** Runs `work` while another connection holds a lock, by default that of every organisation. */
export async function runWhileLocked(
    server,
    work,
    lockStatement = 'select from revisions for update',
) {
    const client = new pg.Client({
        connectionString: server.database.url,
        application_name: 'lock_holder',
    })
    await client.connect()
    try {
        await client.query('begin')
        await client.query(lockStatement)
        await work()
    } finally {
        await client.end()
    }
}

export function waitUntilBlocked(server, queryCount) {
    return vi.waitUntil(
        async () => (await countBlockedQueries(server)) >= queryCount,
        { timeout: 20_000, interval: 10 },
    )
}

/** Lets every request authenticate before any of them writes. They then write in argument order. */
export async function raceRequests(server, ...requestSenders) {
    const pendingResponses = []
    await runWhileLocked(server, async () => {
        for (const sendRequest of requestSenders) {
            pendingResponses.push(sendRequest())
            await waitUntilBlocked(server, pendingResponses.length)
        }
    })
    return Promise.all(pendingResponses)
}
