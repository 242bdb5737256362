import { describe, expect, it } from 'vitest'
import { createEmail, requestCode } from '../test/client'
import { createInvite, createOwner } from '../test/fixtures'
import { createTestServer } from '../test/testServer'
import { deleteExpiredRows } from './cleanup'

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
