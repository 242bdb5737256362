import { describe, expect, it } from 'vitest'
import { readBody, readRows } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    addMember,
    changeItem,
    createInvite,
    createItem,
    createOwner,
    createSite,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

async function createSecondSite() {
    const owner = await createOwner(server)
    return { owner, siteId: await createSite(owner, 'Süd') }
}

function archiveSite(client, siteId) {
    return client.patch(`/sites/${siteId}`, { archived: true })
}

describe('GET /sites', () => {
    it('includes archived sites', async () => {
        const { owner, siteId } = await createSecondSite()
        await archiveSite(owner, siteId)

        const sharedFields = { orgId: owner.organisation.id, itemCount: 0 }
        expect(await readRows(owner, '/sites')).toEqual([
            { ...sharedFields, id: siteId, name: 'Süd', archived: true },
            {
                ...sharedFields,
                id: owner.siteId,
                name: 'Yard',
                archived: false,
            },
        ])
    })

    it('counts only unretired items', async () => {
        const { owner, siteId } = await createSecondSite()
        await createItem(owner)
        await changeItem(owner, await createItem(owner, { siteId }), 'retire')

        expect(await readRows(owner, '/sites')).toMatchObject([
            { id: siteId, itemCount: 0 },
            { id: owner.siteId, itemCount: 1 },
        ])
    })

    it('counts only the items that a site worker may read', async () => {
        const { owner, siteId } = await createSecondSite()
        await createItem(owner, { siteId })

        const sites = await readRows(
            await addMember(server, owner, 'site'),
            '/sites',
        )

        expect(sites).toMatchObject([{ itemCount: 0 }, { itemCount: 0 }])
    })
})

describe('site names', () => {
    it('refuses a new name that differs only in case', async () => {
        const { owner } = await createSecondSite()

        expect(await owner.post('/sites', { name: 'SÜD' })).toMatchObject({
            status: 409,
            body: { reason: 'site_name_used' },
        })
    })

    it("refuses a rename to another site's name", async () => {
        const { owner, siteId } = await createSecondSite()

        expect(
            (await owner.patch(`/sites/${siteId}`, { name: 'yard' })).body
                .reason,
        ).toBe('site_name_used')
    })

    it('allows a site to change the case of its own name', async () => {
        const { owner, siteId } = await createSecondSite()

        expect(
            (await owner.patch(`/sites/${siteId}`, { name: 'SÜD' })).body.name,
        ).toBe('SÜD')
    })
})

describe('archiving', () => {
    it('refuses the last active site', async () => {
        const owner = await createOwner(server)

        expect((await archiveSite(owner, owner.siteId)).body.reason).toBe(
            'last_active_site',
        )
    })

    it('refuses a site with an unretired item', async () => {
        const { owner, siteId } = await createSecondSite()
        await createItem(owner, { siteId })

        expect((await archiveSite(owner, siteId)).body.reason).toBe(
            'site_has_items',
        )
    })

    it("refuses an active member's home site", async () => {
        const { owner, siteId } = await createSecondSite()
        await addMember(server, owner, 'site', { homeSiteId: siteId })

        expect((await archiveSite(owner, siteId)).body.reason).toBe(
            'site_is_home_site',
        )
    })

    it("allows a removed member's home site", async () => {
        const { owner, siteId } = await createSecondSite()
        const { member } = await addMember(server, owner, 'site', {
            homeSiteId: siteId,
        })
        await owner.delete(`/members/${member.id}`)

        expect((await archiveSite(owner, siteId)).body.archived).toBe(true)
    })

    it("revokes the site's invites, including those that the admin cannot see", async () => {
        const { owner, siteId } = await createSecondSite()
        await createInvite(owner, 'site', siteId)
        await createInvite(owner, 'owner', siteId)
        const otherInvite = await createInvite(owner)

        await archiveSite(await addMember(server, owner, 'admin'), siteId)

        expect(await readRows(owner, '/invites')).toEqual([otherInvite])
    })

    it('makes the site unavailable for new items', async () => {
        const { owner, siteId } = await createSecondSite()
        await archiveSite(owner, siteId)

        const response = await owner.post('/items', { name: 'Saw', siteId })

        expect(response.body.reason).toBe('site_unavailable')
    })

    it('can be reverted', async () => {
        const { owner, siteId } = await createSecondSite()
        await readBody(archiveSite(owner, siteId))

        await owner.patch(`/sites/${siteId}`, { archived: false })

        expect(
            (await owner.post('/items', { name: 'Saw', siteId })).status,
        ).toBe(200)
    })

    it.each([
        ['archive', 'move', 'site_unavailable'],
        ['move', 'archive', 'site_has_items'],
    ])(
        'after the %s commits, refuses the concurrent %s',
        async (first, second, reason) => {
            const { owner, siteId } = await createSecondSite()
            const item = await createItem(owner)
            const senders = {
                archive: () => archiveSite(owner, siteId),
                move: () =>
                    owner.post(`/items/${item.id}/move`, { toSiteId: siteId }),
            }

            const responses = await raceRequests(
                server,
                senders[first],
                senders[second],
            )

            expect(responses).toMatchObject([
                { status: 200 },
                { status: 409, body: { reason } },
            ])
        },
    )
})

it('logs every change of a site', async () => {
    const { owner, siteId } = await createSecondSite()
    await owner.patch(`/sites/${siteId}`, { name: 'Nord', archived: true })
    await owner.patch(`/sites/${siteId}`, { archived: false })

    expect(await readRows(owner, '/events', { siteId })).toMatchObject([
        { type: 'site_restored' },
        { type: 'site_archived' },
        {
            type: 'site_renamed',
            changes: [{ oldValue: 'Süd', newValue: 'Nord' }],
        },
        {
            type: 'site_created',
            changes: [{ oldValue: null, newValue: 'Süd' }],
        },
    ])
})
