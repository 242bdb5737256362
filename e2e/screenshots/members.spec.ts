import { randomUUID } from 'node:crypto'
import { captureScreen, expect, test } from '../harness'

test('the demo team', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.owner)
    await phone.openRoute('/members')
    await expect(phone.getByText('Marco Silva')).toBeVisible()
    await captureScreen(phone, 'list')

    await phone.fillField('Name, role or site', 'Zoe')
    await expect(phone.getByText('No member found')).toBeVisible()
    await captureScreen(phone, 'no-results')

    await phone.openRoute(`/members/${demo.site.id}`)
    await expect(phone.getByText('Hand over all')).toBeVisible()
    await captureScreen(phone, 'member')

    await phone.pressButton('Remove member')
    await expect(phone.getByText(/stays? assigned$/)).toBeVisible()
    await captureScreen(phone, 'remove')

    await phone.pressButton('Cancel')
    await phone.setOnline(false)
    await expect(phone.getByText(/This needs a connection/)).toBeVisible()
    await captureScreen(phone, 'member-offline')

    await phone.setOnline(true)
    await phone.openRoute(`/members/${demo.owner.id}`)
    await expect(phone.getByText('You are the only owner')).toBeVisible()
    await captureScreen(phone, 'last-owner')

    await phone.pressButton(/^Home site/)
    await expect(phone.getByText('No home site')).toBeVisible()
    await captureScreen(phone, 'home-site')
})

test('handing over all items', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.office)
    await phone.openRoute(`/members/${demo.site.id}`)
    await phone.pressButton('Hand over all')

    await expect(phone.getByRole('radio', /Lena Brandt/)).toBeVisible()
    await captureScreen(phone, 'hand-over')
})

test('a role change', async ({ organisation, startPhone }) => {
    const admin = await organisation.addMember('admin', { homeSiteId: null })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/members/${admin.id}`)
    await expect(phone.getByText(/holds no items/)).toBeVisible()
    await captureScreen(phone, 'member-empty')

    await phone.pressButton(/^Admin/)
    await expect(phone.getByText('Change role')).toBeVisible()
    await captureScreen(phone, 'role')

    await phone.getByRole('radio', /^Site worker/).click()
    await phone.pressButton('Save')
    await expect(phone.getByText(/needs a home site/)).toBeVisible()
    await captureScreen(phone, 'role-invalid')
})

test('long names and a removed holder', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite(
        'Riverside wastewater treatment plant, second building phase',
    )
    await organisation.addMember('site', {
        displayName: 'Maximiliane Featherstonehaugh-Wolfeschlegel',
        homeSiteId: site.id,
    })
    const holder = await organisation.addMember('site', {
        displayName: 'Bartholomew Oyelaran-Kowalczyk',
    })
    await organisation.assignItem(await organisation.addItem(), holder, {
        dueInDays: -3,
    })
    await organisation.owner.api.sendRequest('DELETE', `/members/${holder.id}`)
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/members')
    await expect(phone.getByText('Removed, still holding items')).toBeVisible()
    await captureScreen(phone, 'long-names')

    await phone.pressText(holder.displayName)
    await expect(phone.getByText('No longer a member')).toBeVisible()
    await captureScreen(phone, 'removed-member')

    await phone.openRoute(`/members/${randomUUID()}`)
    await expect(phone.getByText('Member not found')).toBeVisible()
    await captureScreen(phone, 'not-found')
})

test('invites', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/members')
    await phone.pressText('Invites')
    await expect(phone.getByText('No open invites')).toBeVisible()
    await captureScreen(phone, 'invites-empty')

    await organisation.addInvite('office', null)
    await phone.pressButton('Invite someone')
    await expect(phone.getByText('Create invite')).toBeVisible()
    await captureScreen(phone, 'invite-new')

    await phone.pressButton('Create invite')
    await expect(phone.getByText('Share invite')).toBeVisible()
    await captureScreen(phone, 'invite')

    await phone.pressButton('Revoke invite')
    await expect(phone.getByText('Revoke this invite?')).toBeVisible()
    await captureScreen(phone, 'invite-revoke')

    await phone.pressButton('Cancel')
    await phone.setOnline(false)
    await expect(phone.getByText(/This needs a connection/)).toBeVisible()
    await captureScreen(phone, 'invite-offline')

    await phone.setOnline(true)
    await phone.pressButton('Back')
    await expect(phone.getByText('Invites · 2')).toBeVisible()
    await captureScreen(phone, 'invites')

    await phone.openRoute(`/invites/${randomUUID()}`)
    await expect(phone.getByText(/no longer open/)).toBeVisible()
    await captureScreen(phone, 'invite-closed')
})

test('creating an invite', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.network.holdRequests('POST /invites')
    await phone.openRoute('/members')
    await phone.pressButton('Invite someone')
    await phone.pressButton('Create invite')

    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'invite-saving')
})

test('loading', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.holdRequests('GET /sync')
    await phone.startApp('/members')

    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'loading')
})

test('failures', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.failRequests(/GET \/(sync|invites)/)
    await phone.startApp('/members')
    await expect(phone.getByText('Could not load this')).toBeVisible()
    await captureScreen(phone, 'failed')

    await phone.pressText('Invites')
    await phone.setOnline(false)
    await phone.pressButton('Retry')
    await expect(phone.getByText('No connection')).toBeVisible()
    await captureScreen(phone, 'invites-offline')
})
