import { expect, it, onTestFinished, vi } from 'vitest'
import { createClient, readRows } from '../test/client'
import { runWhileLocked, waitUntilBlocked } from '../test/concurrency'
import { runMaintenanceSql } from '../test/databases'
import { createOwner } from '../test/fixtures'
import { startTcpProxy } from '../test/tcpProxy'
import { createTestServer } from '../test/testServer'
import { CONNECTION_TIMEOUT_MS, createPool } from './pool'
import { DatabaseUnavailableError, runTransaction } from './transaction'

const server = await createTestServer()

function terminatePoolConnections() {
    return runMaintenanceSql(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${server.database.name}' and backend_type = 'client backend' and application_name <> 'lock_holder'`,
    )
}

async function getHealthDuringOutage() {
    await runMaintenanceSql(
        `alter database ${server.database.name} allow_connections false`,
    )
    await terminatePoolConnections()
    const response = await createClient(server).get('/health')
    await runMaintenanceSql(
        `alter database ${server.database.name} allow_connections true`,
    )
    return response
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

it('returns 503 while the database refuses connections', async () => {
    expect(await getHealthDuringOutage()).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
    })
})

it('recovers when the database accepts connections again', async () => {
    await getHealthDuringOutage()

    expect((await createClient(server).get('/health')).status).toBe(200)
})

it('discards a pooled connection that no longer responds', async () => {
    const proxy = await startTcpProxy(server.database.url)
    const pool = createPool(proxy.url)
    onTestFinished(() => pool.end())
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => vi.useRealTimers())
    await runTransaction(pool, vi.fn())
    proxy.setMode('hang')

    const pendingError = runTransaction(pool, vi.fn()).catch((error) => error)
    await proxy.waitForData()
    await vi.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS)

    expect(await pendingError).toBeInstanceOf(DatabaseUnavailableError)
    expect(pool.totalCount).toBe(0)
})
