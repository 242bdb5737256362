import { readdir } from 'node:fs/promises'
import { describe, expect, it } from 'vitest'
import {
    readBody,
    readRows,
    readSortedStatuses,
    signInUser,
} from '../../test/client'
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
import { uploadPhoto } from '../media/test/photos'

const server = await createTestServer()

describe('POST /orgs', () => {
    it('makes the user the owner', async () => {
        const owner = await createOwner(server)

        expect(owner.member).toMatchObject({
            role: 'owner',
            email: owner.email,
            id: owner.organisation.ownerId,
        })
    })

    it("creates the first site as the owner's home site", async () => {
        const owner = await createOwner(server)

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

    it('gives a user one membership for two concurrent requests', async () => {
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
    it('changes only the given field', async () => {
        const owner = await createOwner(server)

        await owner.patch(`/orgs/${owner.organisation.id}`, {
            timeZone: 'Asia/Kolkata',
        })

        expect((await owner.get('/me')).body.organisation).toEqual({
            ...owner.organisation,
            timeZone: 'Asia/Kolkata',
        })
    })

    it('logs only the changed field', async () => {
        const owner = await createOwner(server)

        await owner.patch(`/orgs/${owner.organisation.id}`, {
            name: owner.organisation.name,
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
    async function createOwnerWithRecords() {
        const owner = await createOwner(server)
        const item = await createAssignedItem(
            owner,
            await addMember(server, owner, 'site'),
            { photoKeys: [await uploadPhoto(owner)] },
        )
        await changeItem(owner, item, 'maintenance', FAULT_REPORT)
        await createConflict(owner)
        return owner
    }

    function deleteOrganisation(owner) {
        return readBody(owner.delete(`/orgs/${owner.organisation.id}`))
    }

    it('deletes all of its rows', async () => {
        const owner = await createOwnerWithRecords()

        await deleteOrganisation(owner)

        expect(await server.dumpTables()).not.toContain(owner.organisation.id)
    })

    it('deletes its photo files', async () => {
        const owner = await createOwnerWithRecords()

        await deleteOrganisation(owner)

        expect(await readdir(server.mediaDirectory)).not.toContain(
            owner.organisation.id,
        )
    })

    it("keeps another organisation's rows", async () => {
        const otherItem = await createItem(await createOwner(server))

        await deleteOrganisation(await createOwner(server))

        expect(await server.dumpTables()).toContain(otherItem.id)
    })

    it("keeps another organisation's photo files", async () => {
        const otherOwner = await createOwner(server)
        const key = await uploadPhoto(otherOwner)

        await deleteOrganisation(await createOwner(server))

        expect((await otherOwner.get(`/media/${key}`)).status).toBe(200)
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
