import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { createClient } from '../api-client'
import { queryDatabase } from '../database'
import { startInProcessServer } from '../in-process-server'
import { createTemporaryStorage } from '../temporary-storage'
import { TEST_LOGINS } from '../test-logins'
import { createDemoOrganisation } from './createDemoOrganisation'
import { seedDemo } from './index'

const OPTIONS = { now: new Date('2027-01-08T09:00:00.000Z'), timeZone: 'UTC' }
const CODE_LIMIT = 5

let storage
let server
let serverTime

/** Runs the seed until it has created the members and the items. */
async function runInterruptedSeed() {
    let stepCount = 0
    function setServerTime(time) {
        serverTime = time
        stepCount += 1
        if (stepCount > 2) {
            throw new Error('Interrupted')
        }
    }
    await expect(
        createDemoOrganisation(server, { ...OPTIONS, setServerTime }),
    ).rejects.toThrow('Interrupted')
}

async function listOrganisations() {
    return (
        await queryDatabase(
            storage.databaseUrl,
            'select id, name from organisations',
        )
    ).rows
}

describe('seedDemo after several interrupted seeds', () => {
    beforeAll(async () => {
        storage = await createTemporaryStorage()
        server = await startInProcessServer(storage, () => serverTime)
        for (let index = 0; index < CODE_LIMIT; index++) {
            await runInterruptedSeed()
        }
        await seedDemo({ ...storage, ...OPTIONS })
        serverTime = OPTIONS.now
    })

    afterAll(async () => {
        await server.close()
        await storage.remove()
    })

    it('leaves one organisation', async () => {
        expect(await listOrganisations()).toMatchObject([
            { name: 'Northside Builders' },
        ])
    })

    it('uploads every photo that a record lists', async () => {
        const { rows } = await queryDatabase(
            storage.databaseUrl,
            'select bool_and(uploaded_at is not null and record_id is not null) as is_complete from media',
        )

        expect(rows).toEqual([{ is_complete: true }])
    })

    it('keeps that organisation when it runs again', async () => {
        const organisations = await listOrganisations()

        await seedDemo({ ...storage, ...OPTIONS })

        expect(await listOrganisations()).toEqual(organisations)
    })

    it.each(Object.values(TEST_LOGINS))(
        'leaves the sign-in limit of $email unused',
        async ({ email }) => {
            const requests = Array.from({ length: CODE_LIMIT }, () =>
                createClient(server).sendRequest('POST', '/auth/request', {
                    email,
                }),
            )

            await expect(Promise.all(requests)).resolves.toHaveLength(
                CODE_LIMIT,
            )
        },
    )
})
