import { randomUUID } from 'node:crypto'
import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { captureScreen, expect, test } from '../harness'

test('the item export', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.office)
    await phone.openRoute('/export')
    await expect(phone.getByText(/^\d+ items$/)).toBeVisible()
    await captureScreen(phone, 'items')

    await phone.setOnline(false)
    await expect(phone.getByText('Offline')).toBeVisible()
    await captureScreen(phone, 'items-offline')
})

test('nothing to export', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/export')
    await expect(phone.getByText('Nothing to export yet')).toBeVisible()
    await captureScreen(phone, 'items-empty')
})

test('loading', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.holdRequests('GET /sync')
    await phone.startApp('/export')
    await expect(phone.getByText('Loading')).toBeVisible()
    await captureScreen(phone, 'items-loading')
})

test('progress and failure', async ({ organisation, startPhone }) => {
    await organisation.addItem()
    await organisation.owner.api.sendRequest('POST', '/sync', {
        actions: Array.from({ length: MAX_PAGE_SIZE }, (_, index) => ({
            id: randomUUID(),
            type: 'create_item',
            itemId: randomUUID(),
            at: new Date().toISOString(),
            deviceId: 'e2e-fixture',
            payload: { name: `Clamp ${index}`, siteId: organisation.site.id },
        })),
    })
    const phone = await startPhone(organisation.owner)
    await phone.pressTab('Reports')
    await phone.pressButton('Activity')

    const stopFailing = await phone.network.failRequests(/limit=500&rowsOnly/)
    await phone.pressButton('Export CSV')
    await expect(phone.getByText('Export failed')).toBeVisible()
    await captureScreen(phone, 'failed')

    stopFailing()
    await phone.network.holdRequests(/rowsOnly=true/)
    await phone.pressButton('Retry')
    await expect(phone.getByText('500 of 501 rows')).toBeVisible()
    await captureScreen(phone, 'progress')
})
