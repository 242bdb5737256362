import { randomUUID } from 'node:crypto'
import { mkdir, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { readRows, readSortedStatuses, signInUser } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    addMember,
    changeItem,
    createAssignedItem,
    createConflict,
    createInvite,
    createItem,
    createOwner,
    FAULT_REPORT,
    ORGANISATION_INPUT,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

describe('POST /orgs', () => {
    it('creates the owner and the first site', async () => {
        const owner = await createOwner(server)

        expect(owner.member).toMatchObject({
            role: 'owner',
            email: owner.email,
            id: owner.organisation.ownerId,
        })
        expect(await readRows(owner, '/sites')).toMatchObject([
            { id: owner.member.homeSiteId, name: 'Yard' },
        ])
    })

    it.each([
        ['name', 'A'],
        ['name', 'x'.repeat(81)],
        ['timeZone', 'Mars/Olympus'],
        ['timeZone', '+01:00'],
    ])('rejects %s %s', async (field, value) => {
        const user = await signInUser(server)

        const response = await user.post('/orgs', {
            ...ORGANISATION_INPUT,
            [field]: value,
        })

        expect(Object.keys(response.body.fields)).toEqual([field])
    })

    it('gives a user one membership when two requests arrive together', async () => {
        const user = await signInUser(server)
        const { code } = await createInvite(await createOwner(server))

        const statuses = await readSortedStatuses([
            user.post('/orgs', ORGANISATION_INPUT),
            user.post('/invites/redeem', { code }),
        ])

        expect(statuses).toEqual([200, 409])
    })
})

describe('PATCH /orgs/:id', () => {
    it('changes and logs only the given field', async () => {
        const owner = await createOwner(server)

        await owner.patch(`/orgs/${owner.organisation.id}`, {
            timeZone: 'Asia/Kolkata',
        })

        expect((await owner.get('/me')).body.organisation).toEqual({
            ...owner.organisation,
            timeZone: 'Asia/Kolkata',
        })
        expect(
            await readRows(owner, '/events', { type: 'organisation_edited' }),
        ).toMatchObject([
            {
                changes: [
                    {
                        field: 'timeZone',
                        oldValue: 'Europe/Berlin',
                        newValue: 'Asia/Kolkata',
                    },
                ],
            },
        ])
    })
})

describe('DELETE /orgs/:id', () => {
    it("deletes all of its rows and none of another organisation's", async () => {
        const otherItem = await createItem(await createOwner(server))
        const owner = await createOwner(server)
        const item = await createAssignedItem(
            owner,
            await addMember(server, owner, 'site'),
            { photoKeys: [randomUUID()] },
        )
        await changeItem(owner, item, 'maintenance', FAULT_REPORT)
        await createConflict(owner)

        await owner.delete(`/orgs/${owner.organisation.id}`)

        const dump = await server.dumpTables()
        expect(dump).toContain(otherItem.id)
        expect(dump).not.toContain(owner.organisation.id)
    })

    it("deletes its photo files and no other organisation's", async () => {
        const owner = await createOwner(server)
        const otherOrgId = randomUUID()
        for (const orgId of [owner.organisation.id, otherOrgId]) {
            await mkdir(join(server.mediaDirectory, orgId))
            await writeFile(join(server.mediaDirectory, orgId, 'photo.jpg'), '')
        }

        await owner.delete(`/orgs/${owner.organisation.id}`)

        expect(await readdir(server.mediaDirectory)).toEqual([otherOrgId])
    })

    it('refuses a write that was waiting for the lock', async () => {
        const owner = await createOwner(server)

        const responses = await raceRequests(
            server,
            () => owner.delete(`/orgs/${owner.organisation.id}`),
            () => owner.post('/sites', { name: 'Depot' }),
        )

        expect(responses).toMatchObject([
            { status: 204 },
            { status: 403, body: { code: 'no_membership' } },
        ])
    })
})
