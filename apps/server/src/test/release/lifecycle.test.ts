import { expect, it, vi } from 'vitest'
import { createClient } from '../client'
import { runWhileLocked, waitUntilBlocked } from '../concurrency'
import { createOwner } from '../fixtures'
import { startSingleServer } from './deployment'

function waitUntilPortClosed(server) {
    const isPortClosed = () =>
        createClient(server)
            .get('/health')
            .then(
                () => false,
                (error) => error.cause.code === 'ECONNREFUSED',
            )
    return vi.waitUntil(isPortClosed, 20_000)
}

it.each(['SIGTERM', 'SIGINT'])(
    'finishes a request in progress after %s, and then exits',
    async (signal) => {
        const server = await startSingleServer()
        const owner = await createOwner(server)
        let pendingResponse

        await runWhileLocked(server, async () => {
            pendingResponse = owner.delete(`/orgs/${owner.organisation.id}`)
            await waitUntilBlocked(server, 1)
            server.stopProcess(signal)
            await waitUntilPortClosed(server)
        })

        expect((await pendingResponse).status).toBe(204)
        expect(await server.pendingExitCode).toBe(0)
    },
)

it('starts while its cleanup is blocked, and then deletes expired sessions', async () => {
    const server = await startSingleServer()
    await createOwner(server)
    await server.stopProcess('SIGTERM')
    await server.runSql(`update sessions set expires_at = '2000-01-01'`)
    let nextServer

    await runWhileLocked(
        server,
        async () => {
            nextServer = await server.startServer()
        },
        'select from sessions for update',
    )
    await nextServer.stopProcess('SIGTERM')

    expect(await server.runSql('select from sessions')).toEqual([])
})
