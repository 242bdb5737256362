import { describe, expect, it } from 'vitest'
import { readRows } from '../../test/client'
import { addMember, createInvite, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

it('creates a code without look-alike characters', async () => {
    const { code } = await createInvite(await createOwner(server))

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
})

it('creates an unused invite that expires in seven days', async () => {
    expect(await createInvite(await createOwner(server))).toMatchObject({
        expiresAt: '2027-03-17T09:00:00.000Z',
        usedBy: null,
    })
})

it('requires a home site for a site worker', async () => {
    const owner = await createOwner(server)

    expect(
        (await owner.post('/invites', { role: 'site' })).body.fields,
    ).toHaveProperty('homeSiteId')
})

it("refuses another organisation's site as the home site", async () => {
    const owner = await createOwner(server)
    const { siteId } = await createOwner(server)

    expect(
        (await owner.post('/invites', { role: 'site', homeSiteId: siteId }))
            .body.reason,
    ).toBe('site_unavailable')
})

it('lists only unused and unexpired invites', async () => {
    const owner = await createOwner(server)
    await createInvite(owner)
    server.advanceTime({ days: 7 })
    await addMember(server, owner, 'office')
    const invite = await createInvite(owner)

    expect(await readRows(owner, '/invites')).toEqual([invite])
})

it('logs creation and revocation with the role', async () => {
    const owner = await createOwner(server)
    const invite = await createInvite(owner)
    await owner.delete(`/invites/${invite.id}`)

    const events = await readRows(owner, '/events')

    const details = {
        siteId: owner.siteId,
        changes: [{ field: 'role', newValue: 'site' }],
    }
    expect(events.slice(0, 2)).toMatchObject([
        { type: 'invite_revoked', ...details },
        { type: 'invite_created', ...details },
    ])
})

it('keeps the code out of the audit log', async () => {
    const owner = await createOwner(server)
    const invite = await createInvite(owner)
    await owner.delete(`/invites/${invite.id}`)

    const events = await readRows(owner, '/events')

    expect(JSON.stringify(events)).not.toContain(invite.code)
})

describe('an admin', async () => {
    const owner = await createOwner(server)
    const admin = await addMember(server, owner, 'admin')
    const ownerInvite = await createInvite(owner, 'owner')

    it('cannot invite an owner', async () => {
        expect((await admin.post('/invites', { role: 'owner' })).status).toBe(
            403,
        )
    })

    it('cannot see an owner invite', async () => {
        expect(await readRows(admin, '/invites')).toEqual([])
    })

    it('cannot revoke an owner invite', async () => {
        expect((await admin.delete(`/invites/${ownerInvite.id}`)).status).toBe(
            404,
        )
    })
})
