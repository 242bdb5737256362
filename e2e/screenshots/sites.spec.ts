import { randomUUID } from 'node:crypto'
import { captureScreen, expect, test } from '../harness'

test('the demo sites', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute('/sites')
    await expect(phone.getByRole('button', /^Mill Lane.*items/)).toBeVisible()
    await captureScreen(phone, 'list')

    await phone.pressText('Harbour Street')
    await expect(phone.getByText('Marco Silva')).toBeVisible()
    await captureScreen(phone, 'site')

    await phone.pressButton('Archive site')
    await expect(phone.getByText(/still has \d+ items/)).toBeVisible()
    await captureScreen(phone, 'archive-has-items')

    await phone.pressButton('Cancel')
    await phone.setOnline(false)
    await expect(phone.getByText(/This needs a connection/)).toBeVisible()
    await captureScreen(phone, 'site-offline')

    await phone.pressButton('Back')
    await expect(phone.getByRole('button', 'Add site')).toBeDisabled()
    await captureScreen(phone, 'list-offline')
})

test('archiving the first site', async ({ organisation, startPhone }) => {
    await organisation.addMember('site')
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/sites/${organisation.site.id}`)
    await phone.pressButton('Archive site')
    await expect(phone.getByText(/last active site/)).toBeVisible()
    await captureScreen(phone, 'archive-last-site')

    await organisation.addSite('Mill Lane')
    await phone.reopenApp()
    await expect(phone.getByText(/home site of 2 members/)).toBeVisible()
    await captureScreen(phone, 'archive-home-site')
})

test('archiving a site with a long name', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite(
        'Riverside wastewater treatment plant, second building phase',
    )
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/sites')
    await phone.pressText(site.name)
    await expect(phone.getByText('This is nobody’s home site.')).toBeVisible()
    await captureScreen(phone, 'site-empty')

    await phone.pressButton('Archive site')
    await phone.pressButton('Archive')
    await expect(phone.getByText('Archived')).toBeVisible()
    await captureScreen(phone, 'list-archived')

    await phone.pressText(site.name)
    await expect(phone.getByText('Restore site')).toBeVisible()
    await captureScreen(phone, 'site-archived')

    await phone.openRoute(`/sites/${randomUUID()}`)
    await expect(phone.getByText('Site not found')).toBeVisible()
    await captureScreen(phone, 'not-found')
})

test('naming a site', async ({ organisation, startPhone }) => {
    const site = await organisation.addSite('Mill Lane')
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/sites/new')
    await expect(phone.getField('Site name')).toBeVisible()
    await captureScreen(phone, 'new')

    await phone.openRoute(`/sites/${site.id}/rename`)
    await expect(phone.getByText('Rename site')).toBeVisible()
    await phone.fillField('Site name', 'Main yard')
    await phone.pressButton('Save')
    await expect(phone.getByText(/already has this name/)).toBeVisible()
    await captureScreen(phone, 'rename-refused')
})

test('loading', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.holdRequests('GET /sync')
    await phone.startApp('/sites')

    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'loading')
})

test('a failed first sync', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.failRequests('GET /sync')
    await phone.startApp('/sites')

    await expect(phone.getByText('Could not load this')).toBeVisible()
    await captureScreen(phone, 'failed')
})

test('moving all items', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute('/sites')
    await phone.pressText('Harbour Street')
    await phone.pressButton('Move all items')

    await expect(phone.getByRole('radio', /Mill Lane/)).toBeVisible()
    await captureScreen(phone, 'move-items')

    await phone.pressButton(/Will be left out/)
    await expect(phone.getByText('Generator 3 kW')).toBeVisible()
    await captureScreen(phone, 'move-items-excluded')
})
