import { expect, it } from 'vitest'
import { signInUser } from '../api-client'
import { createEmail } from '../test/organisationFixture'
import { getFailure, listRows } from '../test/requests'
import { describeContract } from './test/describeContract'

function createInvite(inviter, role = 'office') {
    return inviter.sendRequest('POST', '/invites', { role })
}

async function redeemAsNewUser(server, { code }) {
    const user = await signInUser(server, createEmail())
    return user.sendRequest('POST', '/invites/redeem', { code })
}

describeContract('invites', () => {
    const expectedFailure = { status: 404, reason: 'invite_not_valid' }

    it('accepts a code only once', async ({ server, owner }) => {
        const invite = await createInvite(owner)
        await redeemAsNewUser(server, invite)

        expect(await getFailure(redeemAsNewUser(server, invite))).toMatchObject(
            expectedFailure,
        )
    })

    it('refuses a code after seven days', async ({
        server,
        owner,
        setTime,
    }) => {
        const invite = await createInvite(owner)
        setTime('2027-01-15T09:00:01.000Z')

        expect(await getFailure(redeemAsNewUser(server, invite))).toMatchObject(
            expectedFailure,
        )
    })

    it('gives a user without a display name the default one', async ({
        server,
        owner,
    }) => {
        const { member } = await redeemAsNewUser(
            server,
            await createInvite(owner),
        )

        expect(member.displayName).toBe('New member')
    })

    it('keeps the display name of a member who rejoins without one', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        await owner.sendRequest('DELETE', `/members/${worker.id}`)
        const { code } = await createInvite(owner)

        const { member } = await worker.sendRequest('POST', '/invites/redeem', {
            code,
        })

        expect(member.displayName).toBe(worker.displayName)
    })

    it('refuses a revoked code', async ({ server, owner }) => {
        const invite = await createInvite(owner)
        await owner.sendRequest('DELETE', `/invites/${invite.id}`)

        expect(await getFailure(redeemAsNewUser(server, invite))).toMatchObject(
            expectedFailure,
        )
    })

    it('refuses a user who is already a member', async ({ owner }) => {
        const { code } = await createInvite(owner)

        const request = owner.sendRequest('POST', '/invites/redeem', { code })

        expect(await getFailure(request)).toMatchObject({
            status: 409,
            reason: 'already_member',
        })
    })

    it('hides owner invites from admins', async ({ owner, inviteMember }) => {
        await createInvite(owner, 'owner')
        const officeInvite = await createInvite(owner)

        expect(await listRows(await inviteMember('admin'), '/invites')).toEqual(
            [officeInvite],
        )
    })

    it('does not let an admin invite an owner', async ({ inviteMember }) => {
        const request = createInvite(await inviteMember('admin'), 'owner')

        expect(await getFailure(request)).toMatchObject({ status: 403 })
    })

    it('revokes the invites of a demoted member', async ({
        owner,
        inviteMember,
    }) => {
        const admin = await inviteMember('admin')
        await createInvite(admin)

        await owner.sendRequest('PATCH', `/members/${admin.id}`, {
            role: 'office',
        })

        expect(await listRows(owner, '/invites')).toEqual([])
    })
})

describeContract('members', () => {
    it('logs a role change with both values', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')

        await owner.sendRequest('PATCH', `/members/${worker.id}`, {
            role: 'office',
        })

        expect((await listRows(owner, '/events'))[0]).toMatchObject({
            type: 'member_edited',
            holderId: worker.id,
            changes: [{ field: 'role', oldValue: 'site', newValue: 'office' }],
        })
    })

    it('does not let an admin change a role', async ({ inviteMember }) => {
        const admin = await inviteMember('admin')

        const request = admin.sendRequest('PATCH', `/members/${admin.id}`, {
            role: 'owner',
        })

        expect(await getFailure(request)).toMatchObject({ status: 403 })
    })

    it('refuses to demote the last owner', async ({ owner }) => {
        const request = owner.sendRequest('PATCH', `/members/${owner.id}`, {
            role: 'admin',
        })

        expect(await getFailure(request)).toMatchObject({
            status: 409,
            reason: 'last_owner',
        })
    })

    it('moves ownerId to a remaining owner', async ({
        owner,
        inviteMember,
    }) => {
        const secondOwner = await inviteMember('owner')

        await secondOwner.sendRequest('DELETE', `/members/${owner.id}`)

        const { organisation } = await secondOwner.sendRequest('GET', '/me')
        expect(organisation.ownerId).toBe(secondOwner.id)
    })

    it('ends the access of a removed member', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')

        await owner.sendRequest('DELETE', `/members/${worker.id}`)

        expect(await getFailure(listRows(worker, '/items'))).toMatchObject({
            status: 403,
            code: 'no_membership',
        })
    })

    it('gives a returning member their former id', async ({
        owner,
        inviteMember,
    }) => {
        const { id, email } = await inviteMember('site')
        await owner.sendRequest('DELETE', `/members/${id}`)

        expect(await inviteMember('office', { email })).toMatchObject({
            id,
            role: 'office',
            active: true,
        })
    })
})
