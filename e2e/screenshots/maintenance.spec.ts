import { captureScreen, expect, test } from '../harness'
import { takePhotos } from '../harness/photos'

const LONG_NAME =
    'Cordless rotary hammer with dust extraction, two batteries and a case'

test('the reports of the demo organisation', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute('/maintenance')
    await expect(phone.getByText('Generator 3 kW')).toBeVisible()
    await captureScreen(phone, 'open-list')

    await phone.pressText('Generator 3 kW')
    await captureScreen(phone, 'open-report')

    await phone.pressButton('Close report')
    await expect(
        phone.getByText('The item goes back in service.'),
    ).toBeVisible()
    await captureScreen(phone, 'close-sheet')

    await phone.pressButton('Close')
    await phone.pressButton('Back')
    await phone.getByRole('radio', 'Closed').click()
    await expect(phone.getByText('Core drill')).toBeVisible()
    await captureScreen(phone, 'closed-list')

    await phone.pressText('Core drill')
    await captureScreen(phone, 'closed-report')
})

test('making a report without a connection', async ({
    organisation,
    startPhone,
}) => {
    const item = await organisation.addItem({ name: LONG_NAME })
    const phone = await startPhone(await organisation.addMember('site'))
    await phone.openRoute('/maintenance')
    await expect(phone.getByText('No open reports')).toBeVisible()
    await captureScreen(phone, 'empty-list')

    await phone.openRoute(`/items/${item.id}/maintenance`)
    await expect(phone.getByText('No reports yet')).toBeVisible()
    await captureScreen(phone, 'item-empty')

    await phone.setOnline(false)
    await phone.pressButton('New report')
    await phone.pressButton('Save report')
    await expect(phone.getByText('Enter a description')).toBeVisible()
    await captureScreen(phone, 'form-invalid')

    await phone.fillField('Description', 'The chuck slips under load.')
    await takePhotos(phone, 2)
    await phone.pressText('Take out of service')
    await captureScreen(phone, 'form-filled')

    await phone.pressButton('Save report')
    await expect(phone.getByText('Open · 1')).toBeVisible()
    await captureScreen(phone, 'item-list-waiting')

    await phone.pressText('The chuck slips under load.')
    await captureScreen(phone, 'report-waiting')

    await phone.network.failRequests('POST /media', { code: 'unavailable' })
    await phone.setOnline(true)
    await expect(phone.getByRole('button', 'Retry upload')).toHaveCount(2)
    await captureScreen(phone, 'report-upload-failed')
})

test('recording a repair', async ({ organisation, startPhone }) => {
    const item = await organisation.addItem()
    await organisation.applyAction('open_maintenance_report', item, {
        type: 'fault',
        description: 'The chuck slips under load.',
        outOfService: true,
    })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/items/${item.id}/maintenance`)
    await phone.pressButton('New report')
    await phone.pressText('Repair done')
    await phone.fillField('Description', 'Fitted a new chuck.')
    await phone.pressButton('Save report')
    await expect(phone.getByText('Also close')).toBeVisible()
    await captureScreen(phone, 'close-sheet-repair')
})

test('a damaged return away from the home site', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const { id: siteId } = await organisation.addSite('Mill Lane')
    const item = await organisation.assignItem(
        await organisation.addItem({ siteId }),
        worker,
    )
    const phone = await startPhone(worker)
    await phone.tapTag(item.tagUid)
    await phone.getByRole('radio', 'Damaged').click()
    await phone.fillField('Note (optional)', 'The housing is cracked')
    await phone.pressButton('Return')
    await expect(phone.getByText('Create a maintenance report?')).toBeVisible()
    await captureScreen(phone, 'damage-offer')

    await phone.pressButton('Create report')
    await expect(phone.getField('Description')).toBeVisible()
    await captureScreen(phone, 'form-after-return')

    await phone.openRoute(`/items/${item.id}/maintenance`)
    await expect(
        phone.getByText('This item is not visible to you'),
    ).toBeVisible()
    await captureScreen(phone, 'not-visible')
})

test('the list before the first sync', async ({ demo, createPhone }) => {
    const phone = await createPhone(demo.admin)
    await phone.network.failRequests('GET /sync')
    const releaseSync = await phone.network.holdRequests('GET /sync')
    await phone.startApp('/maintenance')
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible()
    await captureScreen(phone, 'list-loading')

    releaseSync()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'list-failed')
})

test('the form with offline storage off', async ({
    organisation,
    startPhone,
}) => {
    const item = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/settings')
    await phone.getByRole('switch', /^Offline storage/).click()
    await phone.pressButton('Turn off')
    await phone.openRoute(`/items/${item.id}/maintenance/new`)
    await phone.fillField('Description', 'The chuck slips under load.')
    await phone.network.failRequests('POST /items', { code: 'unavailable' })
    const releaseRequest = await phone.network.holdRequests('POST /items')
    await phone.pressButton('Save report')
    await expect(phone.getByRole('progressbar').first()).toBeVisible()
    await captureScreen(phone, 'form-saving')

    releaseRequest()
    await expect(phone.getByRole('progressbar')).toHaveCount(0)
    await captureScreen(phone, 'form-failed')

    await phone.setOnline(false)
    await expect(phone.getByText(/enable offline storage/)).toBeVisible()
    await captureScreen(phone, 'form-blocked')
})
