import {
    captureScreen,
    createTagUid,
    expect,
    fetchTaggedItems,
    selectOption,
    tapItems,
    test,
} from '../harness'
import { disableOfflineStorage } from '../harness/syncSteps'

test('handing out', async ({ demo, startPhone }) => {
    const availableItems = await fetchTaggedItems(
        demo.admin,
        `status=available&siteId=${demo.site.homeSiteId}`,
    )
    const [brokenItem] = await fetchTaggedItems(
        demo.admin,
        'status=maintenance',
    )
    const phone = await startPhone(demo.admin)
    await phone.pressButton('Scan several')
    await captureScreen(phone, 'empty')

    await tapItems(phone, [...availableItems.slice(0, 4), brokenItem])
    await expect(phone.getByText('5 scanned')).toBeVisible()
    await captureScreen(phone, 'scanned')
    await phone.tapTag(createTagUid())
    await phone.controls.endNfcSession('timeout')
    await captureScreen(phone, 'paused')

    await phone.pressButton(/^Assign \d/)
    await selectOption(phone, 'Lena Brandt')
    await captureScreen(phone, 'assign')

    await phone.pressButton('Close')
    await phone.pressButton(/^Move \d/)
    await selectOption(phone, 'Mill Lane')
    await captureScreen(phone, 'move')
})

test('taking back a selection', async ({ demo, startPhone }) => {
    const items = await fetchTaggedItems(demo.admin, 'status=assigned')
    const phone = await startPhone(demo.admin)
    await phone.pressTab('Inventory')
    await phone.pressButton(/^Assigned: /)
    await phone.pressButton('Select')
    for (const { name } of items.slice(0, 3)) {
        await phone.pressText(name)
    }
    await captureScreen(phone, 'selection')

    await phone.pressButton('Return 3')
    await phone.pressButton(`${items[0].name} is damaged`)
    await expect(phone.getByText('Return?')).toBeVisible()
    await captureScreen(phone, 'return')
})

test('handing over all of a member’s tools', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute(`/members/${demo.site.id}/hand-over`)
    await expect(phone.getByText(/now with/)).toBeVisible()
    await captureScreen(phone, 'hand-over-all')
})

test('a mixed batch with storage off', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    const saw = await organisation.assignItem(
        await organisation.addItem({
            name: 'Cut-off saw with water kit and 350 mm diamond blade',
        }),
        organisation.owner,
    )
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    await phone.pressButton('Scan several')
    await tapItems(phone, [drill, saw])
    await expect(phone.getByText('2 scanned')).toBeVisible()
    await captureScreen(phone, 'mixed')

    await phone.controls.updateSettings({ nfcAvailability: 'disabled' })
    await phone.setOnline(false)
    await expect(phone.getByText(/enable offline storage/)).toBeVisible()
    await captureScreen(phone, 'blocked-nfc-off')
})
