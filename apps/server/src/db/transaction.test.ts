import { expect, it } from 'vitest'
import { createClient, readRows } from '../test/client'
import { runWhileLocked, waitUntilBlocked } from '../test/concurrency'
import { runMaintenanceSql } from '../test/databases'
import { createOwner } from '../test/fixtures'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()

function terminatePoolConnections() {
    return runMaintenanceSql(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${server.database.name}' and backend_type = 'client backend' and application_name <> 'lock_holder'`,
    )
}

it('returns 503 for a write whose connection is dropped', async () => {
    const owner = await createOwner(server)
    let pendingResponse

    await runWhileLocked(server, async () => {
        pendingResponse = owner.post('/sites', { name: 'Depot' })
        await waitUntilBlocked(server, 1)
        await terminatePoolConnections()
    })

    expect(await pendingResponse).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
    })
    expect(await readRows(owner, '/sites')).toHaveLength(1)
})

it('returns 503 while the database refuses connections, and recovers', async () => {
    const client = createClient(server)
    await runMaintenanceSql(
        `alter database ${server.database.name} allow_connections false`,
    )
    await terminatePoolConnections()

    const response = await client.get('/health')
    await runMaintenanceSql(
        `alter database ${server.database.name} allow_connections true`,
    )

    expect(response).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
    })
    expect((await client.get('/health')).status).toBe(200)
})
