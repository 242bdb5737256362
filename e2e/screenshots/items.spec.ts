import { randomUUID } from 'node:crypto'
import {
    captureScreen,
    createTagUid,
    expect,
    fetchTaggedItems,
    test,
} from '../harness'
import { disableOfflineStorage } from '../harness/syncSteps'

const QUERY_BY_STATE = {
    overdue: 'search=Rotary hammer',
    available: 'search=Circular saw',
    maintenance: 'status=maintenance',
    missing: 'missing=true',
    retired: 'status=retired',
}

test('Item detail in each status', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    for (const [state, queryString] of Object.entries(QUERY_BY_STATE)) {
        const [item] = await fetchTaggedItems(demo.admin, queryString)
        await phone.openRoute(`/items/${item.id}`)
        await expect(phone.getByRole('heading', item.name)).toBeVisible()
        await captureScreen(phone, state)
        await phone.pressButton('Back')
    }
})

test('an item that cannot be shown', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.site)
    const stopFailing = await phone.network.failRequests('GET /items/')
    const releaseRequests = await phone.network.holdRequests('GET /items/')
    await phone.openRoute(`/items/${randomUUID()}`)
    await captureScreen(phone, 'loading')

    releaseRequests()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'failed')

    stopFailing()
    await phone.startApp(`/items/${randomUUID()}`)
    await expect(
        phone.getByText('This item is not visible to you'),
    ).toBeVisible()
    await captureScreen(phone, 'not-visible')
    await phone.openRoute('/items/new')
    await captureScreen(phone, 'not-permitted')
})

test('a new tag for an untagged item', async ({ organisation, startPhone }) => {
    await organisation.addItem({ name: 'Step ladder 2 m', tagUid: null })
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('Link to an existing item')).toBeVisible()
    await captureScreen(phone, 'new-link-existing')

    await phone.pressText('Link to an existing item')
    await expect(phone.getByText('Step ladder 2 m')).toBeVisible()
    await captureScreen(phone, 'new-link-existing-sheet')
})

test('creating and editing', async ({ organisation, startPhone }) => {
    const tagUid = createTagUid()
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(tagUid)
    await phone.pressButton('Save')
    await captureScreen(phone, 'new-invalid')

    await phone.fillField('Name', 'Cordless drill 18 V')
    await phone.pressButton('Power tools')
    await captureScreen(phone, 'new')
    await phone.pressButton('Close')
    await captureScreen(phone, 'new-discard')

    await phone.pressButton('Keep editing')
    await phone.pressButton('Save, scan next')
    await expect(phone.getByText('Ready for a tag')).toBeVisible()
    await captureScreen(phone, 'new-scan-next')
    await phone.tapTag(tagUid)
    await captureScreen(phone, 'new-tag-used')

    await phone.tapTag(createTagUid())
    await phone.fillField(
        'Name',
        'Diamond core drilling rig with vacuum base plate and water recycling unit, 350 mm',
    )
    await phone.fillField(
        'Serial number (optional)',
        'DD350-CA-2026-000482217-REV-B',
    )
    await phone.pressButton('Save')
    await expect(phone.getByText('History')).toBeVisible()
    await captureScreen(phone, 'long-name')
    await phone.pressButton('Edit')
    await captureScreen(phone, 'edit')
})

test('as an office worker', async ({ demo, startPhone }) => {
    const [saw] = await fetchTaggedItems(demo.office, 'search=Circular saw')
    const phone = await startPhone(demo.office)
    await phone.tapTag(saw.tagUid)
    await expect(phone.getByRole('heading', saw.name)).toBeVisible()
    await phone.tapTag(createTagUid(), 'unreadable')
    await captureScreen(phone, 'read-problem')

    await phone.pressButton('Edit')
    await captureScreen(phone, 'edit-site-locked')
})

test('creating with storage and NFC off', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(organisation.owner, {
        settings: { nfcAvailability: 'disabled' },
    })
    await disableOfflineStorage(phone)
    await phone.openRoute('/items/new')
    await phone.fillField('Name', 'Cordless drill 18 V')
    await phone.network.failRequests('POST /items', { code: 'unavailable' })
    const releaseRequest = await phone.network.holdRequests('POST /items')
    await phone.pressButton('Save')
    await captureScreen(phone, 'new-saving')

    releaseRequest()
    await expect(phone.getByRole('progressbar')).toHaveCount(0)
    await captureScreen(phone, 'new-failed')

    await phone.setOnline(false)
    await expect(phone.getByText(/enable offline storage/)).toBeVisible()
    await captureScreen(phone, 'new-blocked')
})
