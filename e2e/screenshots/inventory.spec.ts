import { DEFAULT_PAGE_SIZE } from '@tapcrib/domain'
import { captureScreen, expect, selectOption, test } from '../harness'
import { importCsv } from '../harness/imports'
import { disableOfflineStorage } from '../harness/syncSteps'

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

test('a site worker without items', async ({ organisation, createPhone }) => {
    const phone = await createPhone(await organisation.addMember('site'))
    const stopFailing = await phone.network.failRequests('GET /sync')
    const releaseRequests = await phone.network.holdRequests('GET /sync')
    await phone.startApp('/my-tools')
    await captureScreen(phone, 'my-tools-loading')

    releaseRequests()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'my-tools-failed')

    stopFailing()
    await phone.startApp('/inventory')
    await expect(phone.getByText('No items yet')).toBeVisible()
    await captureScreen(phone, 'site-worker-empty')

    await phone.setOnline(false)
    await expect(phone.getByRole('button', 'Check again')).toBeDisabled()
    await captureScreen(phone, 'site-worker-empty-offline')
})

test('a long list of long names', async ({ organisation, startPhone }) => {
    const siteName = 'Riverside primary school extension'
    const rows = Array.from(
        { length: DEFAULT_PAGE_SIZE + 1 },
        (_, index) =>
            `Cut-off saw with water kit and diamond blade ${index + 100},${siteName}`,
    )
    await importCsv(organisation, ['Name,Site', ...rows].join('\n'))
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    await phone.network.failRequests(/^GET \/items\?.*cursor=/)
    await phone.pressTab('Inventory')
    await phone.pressButton('Site: All sites')
    await selectOption(phone, siteName)
    await captureScreen(phone, 'long-names')

    const retryButton = phone.getByRole('button', /^(Retry|Erneut versuchen)$/)
    await captureScreen(phone, 'next-page-failed', () =>
        expect(async () => {
            await phone.page.mouse.move(100, 400)
            await phone.page.mouse.wheel(0, 10_000)
            await expect(retryButton).toBeInViewport({ ratio: 1, timeout: 500 })
        }).toPass(),
    )
})
