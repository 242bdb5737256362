import {
    captureScreen,
    createTagUid,
    expect,
    fetchTaggedItems,
    pressMenuItem,
    selectOption,
    tapItems,
    test,
} from '../harness'
import { disableOfflineStorage } from '../harness/syncSteps'

test('counting a site', async ({ demo, startPhone }) => {
    const items = await fetchTaggedItems(demo.admin, 'status=available')
    const siteItems = items.filter(
        ({ siteId }) => siteId === demo.site.homeSiteId,
    )
    const otherItems = items.filter((item) => !siteItems.includes(item))
    const phone = await startPhone(demo.admin)
    await phone.pressButton('Stocktake')
    await selectOption(phone, 'Harbour Street')
    await captureScreen(phone, 'set-up')

    await phone.pressButton('Start stocktake')
    await phone.pressButton('Found 0')
    await captureScreen(phone, 'nothing-found')
    await tapItems(phone, [...siteItems.slice(3), ...otherItems.slice(0, 2)])
    await phone.tapTag(createTagUid())
    await captureScreen(phone, 'found')
    await phone.pressButton(/^Not yet found/)
    await captureScreen(phone, 'not-yet-found')
    await phone.pressButton(/^Belongs elsewhere/)
    await captureScreen(phone, 'elsewhere')
    await phone.pressButton(/^Unregistered/)
    await captureScreen(phone, 'unregistered')
    await phone.pressButton(/^Assigned/)
    await captureScreen(phone, 'assigned')

    await pressMenuItem(phone, 'Discard stocktake')
    await captureScreen(phone, 'discard')
    await phone.pressButton('Cancel')
    await phone.pressButton('Finish counting')
    await expect(phone.getByText('Move 2 here')).toBeVisible()
    await captureScreen(phone, 'summary')
    await phone.pressButton(/as missing$/)
    await captureScreen(phone, 'mark-missing')
})

test('counting with storage off', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    await organisation.addItem({
        name: 'Cut-off saw with water kit and 350 mm diamond blade',
    })
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    const stopFailing = await phone.network.failRequests('GET /items?')
    const releaseRequests = await phone.network.holdRequests('GET /items?')
    await phone.pressButton('Stocktake')
    await phone.pressButton('Start stocktake')
    await captureScreen(phone, 'loading')
    releaseRequests()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'failed')

    stopFailing()
    await phone.startApp('/stocktake')
    await expect(phone.getByText('0 of 2 found')).toBeVisible()
    await phone.tapTag(drill.tagUid)
    await expect(phone.getByText('1 of 2 found')).toBeVisible()
    await phone.setOnline(false)
    await captureScreen(phone, 'offline')
    await phone.pressButton('Finish counting')
    await captureScreen(phone, 'summary-blocked')
})

test('finding everything', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.pressButton('Stocktake')
    await phone.pressButton('Start stocktake')
    await phone.tapTag(drill.tagUid)
    await expect(phone.getByText('1 of 1 found')).toBeVisible()
    await captureScreen(phone, 'all-found')
    await phone.pressButton('Finish counting')
    await captureScreen(phone, 'summary-complete')
})
