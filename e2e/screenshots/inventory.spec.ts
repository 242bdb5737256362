import { captureScreen, expect, selectOption, test } from '../harness'

test('with items', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.pressTab('Inventory')
    await phone.pressButton('Site: All sites')
    await captureScreen(phone, 'site-choice')

    await selectOption(phone, 'Harbour Street')
    await captureScreen(phone, 'one-site')
    await phone.pressButton(/^Assigned: /)
    await captureScreen(phone, 'status-filter')
    await phone.pressButton(/^No tag/)
    await captureScreen(phone, 'untagged')

    await phone.fillField(/^Name, serial/, 'crane')
    await expect(phone.getByText('No items found')).toBeVisible()
    await captureScreen(phone, 'no-results')
})

test('as a site worker', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.site)
    await phone.pressTab('My tools')
    await expect(phone.getByText('With me')).toBeVisible()
    await captureScreen(phone, 'my-tools')

    await phone.pressTab('Inventory')
    await captureScreen(phone, 'site-worker')
})

test('without items', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    const stopFailing = await phone.network.failRequests('GET /sync', {
        code: 'unavailable',
    })
    const releaseRequests = await phone.network.holdRequests('GET /sync')
    await phone.startApp('/inventory')
    await captureScreen(phone, 'loading')

    releaseRequests()
    await expect(phone.getByText('Could not load this')).toBeVisible()
    await captureScreen(phone, 'failed')

    stopFailing()
    await phone.startApp('/inventory')
    await expect(phone.getByText(/^No items yet/)).toBeVisible()
    await captureScreen(phone, 'empty')
    await phone.pressTab('My tools')
    await captureScreen(phone, 'my-tools-empty')
})
