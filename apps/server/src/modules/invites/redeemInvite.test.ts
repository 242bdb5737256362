import { expect, it } from 'vitest'
import { readBody, readRows, signInUser } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    addMember,
    createAssignedItem,
    createInvite,
    createOwner,
    createSite,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const INVALID_INVITE_RESPONSE = {
    status: 404,
    body: { code: 'not_found', reason: 'invite_not_valid' },
}

const server = await createTestServer()
const owner = await createOwner(server)

function redeemCode(user, code) {
    return user.post('/invites/redeem', { code })
}

it("gives the user the invite's role and home site", async () => {
    const homeSiteId = await createSite(owner)

    const { member } = await addMember(server, owner, 'site', { homeSiteId })

    expect(member).toMatchObject({
        role: 'site',
        homeSiteId,
        orgId: owner.organisation.id,
        displayName: 'Sam Weber',
    })
})

it("logs the new member's role and home site", async () => {
    const homeSiteId = await createSite(owner)

    const { member } = await addMember(server, owner, 'site', { homeSiteId })

    expect(
        await readRows(owner, '/events', { holderId: member.id }),
    ).toMatchObject([
        {
            type: 'member_joined',
            siteId: homeSiteId,
            changes: [{ field: 'role', oldValue: null, newValue: 'site' }],
        },
    ])
})

it('accepts lower case, spaces and hyphens', async () => {
    const { code } = await createInvite(owner)

    const response = await redeemCode(
        await signInUser(server),
        ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    )

    expect(response.status).toBe(200)
})

it('does not derive a default display name from the email address', async () => {
    const { code } = await createInvite(owner)

    const response = await redeemCode(
        await signInUser(server, 'kim.vogel@example.com'),
        code,
    )

    expect(response.body.member.displayName).toBe('New member')
})

it('refuses an expired invite', async () => {
    const { code } = await createInvite(owner)

    server.advanceTime({ days: 7 })

    expect(await redeemCode(await signInUser(server), code)).toMatchObject(
        INVALID_INVITE_RESPONSE,
    )
})

it('refuses a revoked invite', async () => {
    const { id, code } = await createInvite(owner)

    await owner.delete(`/invites/${id}`)

    expect(await redeemCode(await signInUser(server), code)).toMatchObject(
        INVALID_INVITE_RESPONSE,
    )
})

it('refuses a user who has a membership', async () => {
    const { code } = await createInvite(owner)

    expect(await redeemCode(await createOwner(server), code)).toMatchObject({
        status: 409,
        body: { reason: 'already_member' },
    })
})

it('leaves the invite unused after it refuses a user', async () => {
    const invite = await createInvite(owner)

    await redeemCode(await createOwner(server), invite.code)

    expect(await readRows(owner, '/invites')).toContainEqual(invite)
})

it('accepts one of two concurrent redemptions', async () => {
    const { code } = await createInvite(owner)
    const firstUser = await signInUser(server)
    const secondUser = await signInUser(server)

    const responses = await raceRequests(
        server,
        () => redeemCode(firstUser, code),
        () => redeemCode(secondUser, code),
    )

    expect(responses).toMatchObject([{ status: 200 }, INVALID_INVITE_RESPONSE])
})

it.each([
    { failureCount: 9, minutes: 0, status: 200 },
    { failureCount: 10, minutes: 59, status: 429 },
    { failureCount: 10, minutes: 60, status: 200 },
])(
    'returns $status $minutes minutes after $failureCount failures',
    async ({ failureCount, minutes, status }) => {
        const { code } = await createInvite(owner)
        const user = await signInUser(server)
        await Promise.all(
            Array.from({ length: failureCount }, () =>
                redeemCode(user, '00000000'),
            ),
        )

        server.advanceTime({ minutes })

        expect((await redeemCode(user, code)).status).toBe(status)
    },
)

it('reactivates a removed member with their id and held items', async () => {
    const worker = await addMember(server, owner, 'site')
    const item = await createAssignedItem(owner, worker)
    await owner.delete(`/members/${worker.member.id}`)
    const { code } = await createInvite(owner, 'office')

    const { member } = await readBody(redeemCode(worker, code))

    expect(member).toEqual({ ...worker.member, role: 'office' })
    expect(await readRows(worker, '/items', { holderId: member.id })).toEqual([
        item,
    ])
})
