import { describe, expect, it } from 'vitest'
import { buildImportForm } from '../modules/imports/test/files'
import { readSortedStatuses } from '../test/client'
import { runWhileLocked, waitUntilBlocked } from '../test/concurrency'
import { createOwner } from '../test/fixtures'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()

describe('an import with as many waiting writes as the pool has connections', () => {
    const writeCount = server.pool.options.max

    /** Returns the statuses of the waiting writes. */
    async function runDuringImport(work) {
        const owner = await createOwner(server)
        let pendingImport
        let pendingWrites
        await runWhileLocked(
            server,
            async () => {
                pendingImport = owner.post(
                    '/imports',
                    buildImportForm('Name,Site\nDrill,Yard'),
                )
                await waitUntilBlocked(server, 1)
                pendingWrites = Array.from(
                    { length: writeCount },
                    (_value, index) =>
                        owner.post('/sites', { name: `Site ${index}` }),
                )
                await work(owner)
            },
            'lock items in share mode',
        )
        await pendingImport
        return readSortedStatuses(pendingWrites)
    }

    it('does not block another organisation', async () => {
        const otherOwner = await createOwner(server)
        let response

        await runDuringImport(async () => {
            response = await otherOwner.post('/sites', { name: 'Depot' })
        })

        expect(response.status).toBe(200)
    })

    it('is followed by those writes', async () => {
        // The read queues for a connection behind the writes.
        const statuses = await runDuringImport((owner) => owner.get('/me'))

        expect(statuses).toEqual(Array(writeCount).fill(200))
    })
})
