import { expect, it } from 'vitest'
import { getFailure, listRows } from '../test/requests'
import { describeContract } from './test/describeContract'

function archiveSite(client, siteId) {
    return client.sendRequest('PATCH', `/sites/${siteId}`, { archived: true })
}

describeContract('organisation', () => {
    it('reports the offset of a new time zone', async ({ owner }) => {
        await owner.sendRequest('PATCH', `/orgs/${owner.orgId}`, {
            timeZone: 'America/New_York',
        })

        expect((await owner.sendRequest('GET', '/me')).utcOffsetMinutes).toBe(
            -300,
        )
    })

    it('refuses an unknown time zone', async ({ owner }) => {
        const request = owner.sendRequest('PATCH', `/orgs/${owner.orgId}`, {
            timeZone: 'Europe/Atlantis',
        })

        expect((await getFailure(request)).fields).toHaveProperty('timeZone')
    })

    it('ends every membership when it is deleted', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')

        await owner.sendRequest('DELETE', `/orgs/${owner.orgId}`)

        expect((await worker.sendRequest('GET', '/me')).member).toBeNull()
    })
})

describeContract('sites', () => {
    it('refuses a name that differs only in letter case', async ({
        addSite,
    }) => {
        expect(await getFailure(addSite('MAIN YARD'))).toMatchObject({
            status: 409,
            reason: 'site_name_used',
        })
    })

    it('still lists an archived site', async ({ owner, addSite }) => {
        const site = await addSite()

        await archiveSite(owner, site.id)

        expect(await listRows(owner, '/sites')).toContainEqual({
            ...site,
            archived: true,
            itemCount: 0,
        })
    })

    it('refuses to archive the last active site', async ({ owner }) => {
        const { reason } = await getFailure(
            archiveSite(owner, owner.homeSiteId),
        )

        expect(reason).toBe('last_active_site')
    })

    it('refuses to archive a home site', async ({ owner, addSite }) => {
        await addSite()

        const { reason } = await getFailure(
            archiveSite(owner, owner.homeSiteId),
        )

        expect(reason).toBe('site_is_home_site')
    })

    it('refuses to archive a site with items', async ({
        owner,
        addSite,
        addItem,
    }) => {
        const { id: siteId } = await addSite()
        await addItem({ siteId })

        const { reason } = await getFailure(archiveSite(owner, siteId))

        expect(reason).toBe('site_has_items')
    })

    it('refuses an item for an archived site', async ({
        owner,
        addSite,
        addItem,
    }) => {
        const { id: siteId } = await addSite()
        await archiveSite(owner, siteId)

        const { reason } = await getFailure(addItem({ siteId }))

        expect(reason).toBe('site_unavailable')
    })
})
