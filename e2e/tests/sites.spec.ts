import { expect, test } from '../harness'
import { openSettingsRow } from '../harness/settingsSteps'

test('an admin adds a site', async ({ organisation, startPhone }) => {
    const phone = await startPhone(await organisation.addMember('admin'))
    await openSettingsRow(phone, /^Sites/)

    await phone.pressButton('Add site')
    await phone.fillField('Site name', 'Mill Lane')
    await phone.pressButton('Save')

    await expect(phone.getByRole('button', /^Mill Lane/)).toBeVisible()
})

test('an admin renames a site', async ({ organisation, startPhone }) => {
    const phone = await startPhone(await organisation.addMember('admin'))
    await phone.openRoute(`/sites/${organisation.site.id}`)

    await phone.pressButton('Rename site')
    await phone.fillField('Site name', 'Mill Road')
    await phone.pressButton('Save')

    await expect
        .poll(() => organisation.fetchRows('/sites'))
        .toMatchObject([{ id: organisation.site.id, name: 'Mill Road' }])
})

test('an admin archives a site', async ({ organisation, startPhone }) => {
    await organisation.addSite('Mill Lane')
    const phone = await startPhone(await organisation.addMember('admin'))
    await openSettingsRow(phone, /^Sites/)

    await phone.pressText('Mill Lane')
    await phone.pressButton('Archive site')
    await phone.pressButton('Archive')

    await expect(phone.getByRole('heading', 'Archived')).toBeVisible()
})

test('an admin restores an archived site', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.owner.api.sendRequest('PATCH', `/sites/${site.id}`, {
        archived: true,
    })
    const phone = await startPhone(await organisation.addMember('admin'))
    await openSettingsRow(phone, /^Sites/)

    await phone.pressText('Mill Lane')
    await phone.pressButton('Restore site')

    await expect(phone.getByRole('button', 'Archive site')).toBeVisible()
    expect(await organisation.fetchRows('/sites')).toContainEqual(
        expect.objectContaining({ id: site.id, archived: false }),
    )
})

test('a site with an item cannot be archived', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ siteId: site.id })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/sites/${site.id}`)

    await phone.pressButton('Archive site')

    await expect(phone.getByText(/^It still has 1 item/)).toBeVisible()
    await expect(phone.getByRole('button', 'Archive')).toBeHidden()
})

test("a site's page opens its inventory", async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ name: 'Drill A' })
    await organisation.addItem({ name: 'Ladder', siteId: site.id })
    const phone = await startPhone(organisation.owner)
    await openSettingsRow(phone, /^Sites/)

    await phone.pressText('Mill Lane')
    await phone.pressButton('Show in Inventory')

    await expect(phone.getByText('Ladder')).toBeVisible()
    await expect(phone.getByText('Drill A')).toBeHidden()
})
