import { describe, expect, it } from 'vitest'
import { readRows } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    addMember,
    changeItem,
    createAssignedItem,
    createInvite,
    createOwner,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const LAST_OWNER_RESPONSE = {
    status: 409,
    body: { code: 'conflict', reason: 'last_owner' },
}

const server = await createTestServer()

async function createTeam(role) {
    const owner = await createOwner(server)
    return { owner, target: await addMember(server, owner, role) }
}

function patchMember(client, target, body) {
    return client.patch(`/members/${target.member.id}`, body)
}

function deleteMember(client, target) {
    return client.delete(`/members/${target.member.id}`)
}

describe('GET /members', () => {
    it("hides other members' email addresses from a site worker", async () => {
        const { owner, target } = await createTeam('site')

        expect(await readRows(target, '/members')).toEqual([
            { ...owner.member, email: null },
            target.member,
        ])
    })

    it('shows email addresses to an office worker', async () => {
        const { owner, target } = await createTeam('office')

        expect(await readRows(target, '/members')).toEqual([
            owner.member,
            target.member,
        ])
    })
})

describe('PATCH /members/:id', () => {
    it('applies a new role to the next request', async () => {
        const { owner, target } = await createTeam('site')

        await patchMember(owner, target, { role: 'admin' })

        expect((await target.get('/invites')).status).toBe(200)
    })

    it('logs the old and new values', async () => {
        const { owner, target } = await createTeam('site')

        await patchMember(owner, target, { role: 'office', homeSiteId: null })

        expect(
            await readRows(owner, '/events', { type: 'member_edited' }),
        ).toMatchObject([
            {
                actorId: owner.member.id,
                holderId: target.member.id,
                changes: [
                    { field: 'role', oldValue: 'site', newValue: 'office' },
                    {
                        field: 'homeSiteId',
                        oldValue: owner.siteId,
                        newValue: null,
                    },
                ],
            },
        ])
    })

    it('requires a home site for a site worker', async () => {
        const { owner, target } = await createTeam('site')

        expect(
            (await patchMember(owner, target, { homeSiteId: null })).body
                .fields,
        ).toHaveProperty('homeSiteId')
    })

    it("does not let an admin change an owner's home site", async () => {
        const { owner, target: admin } = await createTeam('admin')

        expect(
            (await patchMember(admin, owner, { homeSiteId: null })).status,
        ).toBe(403)
    })

    it.each([
        ['office', 0],
        ['owner', 1],
    ])(
        'leaves an admin who becomes %s with %i invites',
        async (role, inviteCount) => {
            const { owner, target } = await createTeam('admin')
            await createInvite(target)

            await patchMember(owner, target, { role })

            expect(await readRows(owner, '/invites')).toHaveLength(inviteCount)
        },
    )

    it('refuses to demote the last owner', async () => {
        const owner = await createOwner(server)

        expect(
            await patchMember(owner, owner, { role: 'admin' }),
        ).toMatchObject(LAST_OWNER_RESPONSE)
    })

    it('transfers ownerId when that owner demotes themselves', async () => {
        const { owner, target } = await createTeam('owner')

        await patchMember(owner, owner, { role: 'site' })

        expect((await owner.get('/me')).body.organisation.ownerId).toBe(
            target.member.id,
        )
    })

    it('keeps one of two owners who demote each other', async () => {
        const { owner, target } = await createTeam('owner')

        const responses = await raceRequests(
            server,
            () => patchMember(target, owner, { role: 'admin' }),
            () => patchMember(owner, target, { role: 'admin' }),
        )

        expect(responses).toMatchObject([{ status: 200 }, { status: 403 }])
    })

    it('keeps one of two owners who demote themselves', async () => {
        const { owner, target } = await createTeam('owner')

        const responses = await raceRequests(
            server,
            () => patchMember(owner, owner, { role: 'admin' }),
            () => patchMember(target, target, { role: 'admin' }),
        )

        expect(responses).toMatchObject([{ status: 200 }, LAST_OWNER_RESPONSE])
    })
})

describe('DELETE /members/:id', () => {
    it('ends access at once', async () => {
        const { owner, target } = await createTeam('office')

        await deleteMember(owner, target)

        expect(await target.get('/items')).toMatchObject({
            status: 403,
            body: { code: 'no_membership' },
        })
    })

    it('keeps the member in the list', async () => {
        const { owner, target } = await createTeam('office')

        await deleteMember(owner, target)

        expect(await readRows(owner, '/members')).toContainEqual({
            ...target.member,
            active: false,
        })
    })

    it('logs the removal', async () => {
        const { owner, target } = await createTeam('office')

        await deleteMember(owner, target)

        expect(
            await readRows(owner, '/events', { type: 'member_removed' }),
        ).toMatchObject([{ holderId: target.member.id }])
    })

    it('leaves their items assigned', async () => {
        const { owner, target } = await createTeam('site')
        const item = await createAssignedItem(owner, target)

        await deleteMember(owner, target)

        expect(await readRows(owner, '/items')).toEqual([item])
    })

    it('leaves their items returnable', async () => {
        const { owner, target } = await createTeam('site')
        const item = await createAssignedItem(owner, target)
        await deleteMember(owner, target)

        const detail = await changeItem(owner, item, 'return', {
            condition: 'ok',
        })

        expect(detail.item.status).toBe('available')
    })

    it('revokes only their invites', async () => {
        const { owner, target } = await createTeam('admin')
        await createInvite(target)
        const ownerInvite = await createInvite(owner)

        await deleteMember(owner, target)

        expect(await readRows(owner, '/invites')).toEqual([ownerInvite])
    })

    it('refuses to remove the last owner', async () => {
        const owner = await createOwner(server)

        expect(await deleteMember(owner, owner)).toMatchObject(
            LAST_OWNER_RESPONSE,
        )
    })
})
