import {
    assignOpenItem,
    captureScreen,
    createTagUid,
    expect,
    test,
} from '../harness'
import {
    disableOfflineStorage,
    disconnectAfterSync,
    pressStorageSwitch,
} from '../harness/syncSteps'

test('the main screens offline with storage on', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Cordless drill 18 V' })
    const ladder = await organisation.addItem({
        name: 'Extension ladder 7 m',
        category: 'Access',
    })
    await organisation.assignItem(ladder, organisation.owner)
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/audit-log')
    await expect(phone.getByText('Cordless drill 18 V created')).toBeVisible()
    await phone.pressButton('Back')
    await disconnectAfterSync(phone)

    await phone.tapTag(drill.tagUid)
    await assignOpenItem(phone, 'Olivia Grant')
    await captureScreen(phone, 'item-waiting')

    await phone.restartApp()
    await expect(phone.getByText('Offline · 1 waiting')).toBeVisible()
    await captureScreen(phone, 'scan')
    await phone.pressTab('Inventory')
    await captureScreen(phone, 'inventory')
    await phone.pressTab(/My tools/)
    await captureScreen(phone, 'my-tools')
    await phone.pressButton('Menu')
    await captureScreen(phone, 'drawer')
    await phone.pressButton('Audit log')
    await expect(phone.getByText(/Last loaded/)).toBeVisible()
    await captureScreen(phone, 'audit-log')
    await pressStorageSwitch(phone)
    await expect(phone.getByText('Sync first')).toBeVisible()
    await captureScreen(phone, 'storage-blocked')

    await phone.restartApp()
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('Tag not on this phone yet')).toBeVisible()
    await captureScreen(phone, 'tag-not-cached')
})

test('the main screens offline with storage off', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Cordless drill 18 V' })
    const phone = await startPhone(organisation.owner)
    await pressStorageSwitch(phone)
    await captureScreen(phone, 'storage-confirm')
    await phone.restartApp()
    await disableOfflineStorage(phone)
    await phone.tapTag(drill.tagUid)
    await expect(phone.getByRole('button', 'Assign')).toBeVisible()

    await phone.setOnline(false)
    await expect(phone.getByRole('button', 'Assign')).toBeDisabled()
    await captureScreen(phone, 'off-item')
    await phone.pressButton('Back')
    await captureScreen(phone, 'off-scan')
    await phone.pressTab('Inventory')
    await captureScreen(phone, 'off-inventory')
    await phone.pressTab(/My tools/)
    await captureScreen(phone, 'off-my-tools')
    await phone.pressTab('Reports')
    await expect(phone.getByText('No connection')).toBeVisible()
    await captureScreen(phone, 'off-reports')
    await phone.openRoute('/export')
    await expect(phone.getByRole('button', 'Export CSV')).toBeDisabled()
    await captureScreen(phone, 'off-export')
    await phone.openRoute('/audit-log')
    await expect(phone.getByText('No connection')).toBeVisible()
    await captureScreen(phone, 'off-audit-log')
    await phone.openRoute('/sync')
    await expect(phone.getByText('Offline storage is off')).toBeVisible()
    await captureScreen(phone, 'off-sync')
})

test('the first sync', async ({ demo, createPhone }) => {
    const phone = await createPhone(demo.admin)
    // The demo organisation would fit in one page of the usual size.
    await phone.page.route(/\/sync\?limit=/, (route, request) =>
        route.continue({ url: request.url().replace(/limit=\d+/, 'limit=30') }),
    )
    const releaseRequests =
        await phone.network.holdRequests('GET /sync?cursor=')
    await phone.startApp('/inventory')
    await expect(phone.getByText(/^Saving items/)).toBeVisible()
    await captureScreen(phone, 'first-sync-inventory')
    await phone.openRoute('/sync')
    await captureScreen(phone, 'first-sync')

    await phone.pressButton('Back')
    await phone.setOnline(false)
    releaseRequests()
    await phone.pressTab(/Scan/)
    await phone.pressButton('Offline')
    await captureScreen(phone, 'first-sync-offline')
})
