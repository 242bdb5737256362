import { captureScreen, createTagUid, expect, test } from '../harness'
import { importCsv } from '../harness/imports'
import { disableOfflineStorage } from '../harness/syncSteps'

const TOOL_LIST = `Name,Category,Serial number,Site
Angle grinder 125 mm,Power tools,0048-2217,Harbour Street
Cut-off saw with water kit and 350 mm diamond blade,Plant,TS-420-00918,Riverside primary school extension
Generator 3 kW,Plant,G-5521,Main yard
Step ladder,Access,,Main yard`

test('the steps of tagging', async ({ organisation, startPhone }) => {
    const tagUid = createTagUid()
    await importCsv(organisation, TOOL_LIST)
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')
    await expect(phone.getByText('0 of 4 tagged')).toBeVisible()
    await captureScreen(phone, 'first-item')

    await phone.tapTag(tagUid)
    await expect(phone.getByText('1 of 4 tagged')).toBeVisible()
    await phone.tapTag(tagUid)
    await expect(phone.getByText(/Tag already used/)).toBeVisible()
    await captureScreen(phone, 'tag-used')

    await phone.pressButton('Skip')
    await phone.setOnline(false)
    await phone.tapTag(createTagUid())
    await expect(phone.getByRole('heading', 'Step ladder')).toBeVisible()
    await captureScreen(phone, 'offline')

    await phone.setOnline(true)
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('3 items tagged')).toBeVisible()
    await captureScreen(phone, 'finished-with-skipped')

    await phone.pressButton('Tag skipped items')
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('4 items tagged')).toBeVisible()
    await captureScreen(phone, 'finished')
})

test('the states of the reader', async ({ organisation, startPhone }) => {
    await importCsv(organisation, TOOL_LIST)
    const phone = await startPhone(organisation.owner, {
        settings: { hasSystemSheet: true },
    })
    await phone.openRoute('/tagging')
    await expect(phone.getByText('0 of 4 tagged')).toBeVisible()
    await expect(phone.page.getByText(/Tap the sticker of/)).toBeVisible()
    await captureScreen(phone, 'ios-reader')

    await phone.controls.endNfcSession('timeout')
    await captureScreen(phone, 'paused')

    await phone.pressButton('Search')
    await captureScreen(phone, 'search')
    await phone.fillField('Name or serial number', 'crane')
    await captureScreen(phone, 'search-no-results')

    await phone.controls.updateSettings({ nfcAvailability: 'disabled' })
    await expect(phone.getByText('NFC is switched off')).toBeVisible()
    await captureScreen(phone, 'nfc-off')

    await phone.controls.updateSettings({ nfcAvailability: 'unsupported' })
    await captureScreen(phone, 'nfc-unsupported')
})

test('before the items have loaded', async ({ organisation, createPhone }) => {
    const phone = await createPhone(organisation.owner)
    await phone.network.failRequests('GET /sync')
    const releaseRequests = await phone.network.holdRequests('GET /sync')
    await phone.startApp('/tagging')
    await captureScreen(phone, 'loading')

    releaseRequests()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'failed')
})

test('offline with storage off', async ({ organisation, startPhone }) => {
    await importCsv(organisation, TOOL_LIST)
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    await phone.openRoute('/tagging')
    await expect(phone.getByText('0 of 4 tagged')).toBeVisible()

    await phone.setOnline(false)

    await expect(phone.getByText(/enable offline storage/)).toBeVisible()
    await captureScreen(phone, 'storage-off')
})

test('without untagged items', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')
    await expect(phone.getByText('Nothing to tag')).toBeVisible()
    await captureScreen(phone, 'empty')
})
