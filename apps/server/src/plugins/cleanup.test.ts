import { existsSync } from 'node:fs'
import { mkdtemp, utimes } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { createEmail, requestCode } from '../test/client'
import { createInvite, createOwner } from '../test/fixtures'
import { createTestServer, NOW } from '../test/testServer'
import { deleteAbandonedUploads, deleteExpiredRows } from './cleanup'

const server = await createTestServer()

describe.each(['sessions', 'sign_in_codes', 'rate_limit_hits', 'invites'])(
    '%s',
    (table) => {
        async function countRowsAfterCleanup(duration) {
            await createInvite(await createOwner(server))
            await requestCode(server, createEmail())
            server.advanceTime(duration)
            await deleteExpiredRows(server.app.dependencies)
            return (await server.runSql(`select from ${table}`)).length
        }

        it('keeps unexpired rows', async () => {
            expect(await countRowsAfterCleanup({ minutes: 9 })).toBeGreaterThan(
                0,
            )
        })

        it('deletes expired rows', async () => {
            expect(await countRowsAfterCleanup({ days: 90 })).toBe(0)
        })
    },
)

it.each([
    ['deletes an old staging directory', 'upload-', 61, false],
    ['keeps a recent staging directory', 'upload-', 59, true],
    ['keeps any other directory', 'organisation-', 61, true],
])('%s', async (_description, prefix, minutes, isKept) => {
    const directory = await mkdtemp(join(server.mediaDirectory, prefix))
    await utimes(directory, new Date(NOW), new Date(NOW))
    server.advanceTime({ minutes })

    await deleteAbandonedUploads(server.app.dependencies)

    expect(existsSync(directory)).toBe(isKept)
})
