import {
    captureScreen,
    createTagUid,
    expect,
    fetchTaggedItems,
    RANDOM_TAG_UID,
    test,
} from '../harness'
import { disableOfflineStorage } from '../harness/syncSteps'

test('scanning and searching', async ({ demo, startPhone }) => {
    const [saw] = await fetchTaggedItems(demo.admin, 'search=Circular saw')
    const [level] = await fetchTaggedItems(
        demo.admin,
        'search=Rotary laser level',
    )
    const phone = await startPhone(demo.admin)
    await expect(phone.getByText(/items are overdue/)).toBeVisible()
    await captureScreen(phone, 'first-use')

    await phone.tapTag(level.tagUid)
    await phone.pressButton('Not now')
    await phone.tapTag(saw.tagUid)
    await expect(phone.getByRole('heading', saw.name)).toBeVisible()
    await phone.pressButton('Back')
    await captureScreen(phone, 'recently-scanned')

    await phone.pressButton('Menu')
    await captureScreen(phone, 'drawer')

    await phone.restartApp()
    await phone.pressButton(/items are overdue/)
    await captureScreen(phone, 'overdue')

    await phone.pressButton('Back')
    await phone.pressButton('Search')
    await captureScreen(phone, 'search')
    await phone.fillField(/^Name, serial/, 'saw')
    await captureScreen(phone, 'search-results')
    await phone.fillField(/^Name, serial/, 'crane')
    await captureScreen(phone, 'search-no-results')
})

test('reader problems', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.site)
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('Tag not registered')).toBeVisible()
    await captureScreen(phone, 'not-registered')

    await phone.pressButton('OK')
    await phone.tapTag(createTagUid(), 'unreadable')
    await captureScreen(phone, 'unreadable')
    await phone.tapTag(RANDOM_TAG_UID)
    await captureScreen(phone, 'random-uid')
    await phone.controls.endNfcSession('timeout')
    await captureScreen(phone, 'timeout')

    await phone.controls.updateSettings({ nfcAvailability: 'disabled' })
    await captureScreen(phone, 'nfc-off')
    await phone.controls.updateSettings({ nfcAvailability: 'unsupported' })
    await captureScreen(phone, 'nfc-unsupported')
})

test('a tag link', async ({ demo, createPhone }) => {
    const [saw] = await fetchTaggedItems(demo.office, 'search=Circular saw')
    const phone = await createPhone(demo.office)
    await phone.startApp(`/t/${saw.tagUid}`)
    await expect(phone.getByRole('heading', saw.name)).toBeVisible()
    await captureScreen(phone, 'tag-link')

    await phone.startApp(`/t/${createTagUid()}`)
    await expect(phone.getByText('Tag not registered')).toBeVisible()
    await captureScreen(phone, 'tag-link-not-registered')
})

test('nothing overdue', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/overdue')
    await expect(phone.getByText('Nothing is overdue')).toBeVisible()
    await captureScreen(phone, 'overdue-empty')
})

test('a new organisation', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await expect(phone.getByText('First steps')).toBeVisible()
    await captureScreen(phone, 'first-steps')
})

test('asking the server', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    await phone.network.failRequests(/by-tag|search=/, { code: 'unavailable' })
    const releaseLookup = await phone.network.holdRequests(/by-tag/)
    await phone.tapTag(createTagUid())
    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'looking-up')
    releaseLookup()
    await expect(phone.getByRole('alert')).toBeVisible()
    await captureScreen(phone, 'lookup-failed')

    const releaseSearch = await phone.network.holdRequests(/search=/)
    await phone.pressButton('Search')
    await phone.fillField(/^Name, serial/, 'saw')
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible()
    await captureScreen(phone, 'search-loading')
    releaseSearch()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'search-failed')
})
