import { captureScreen, expect, test } from '../harness'
import { addEveryEventType } from '../harness/addEveryEventType'

test('the log and its filter sheets', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute('/audit-log')
    await expect(phone.getByRole('button', 'Export CSV')).toBeEnabled()
    await captureScreen(phone, 'log')

    for (const label of ['Item', 'Type', 'Site', 'Person', 'Date']) {
        await phone.pressButton(new RegExp(`^${label}:`))
        await expect(phone.getByRole('heading', label)).toBeVisible()
        await captureScreen(phone, `${label.toLowerCase()}-sheet`)
        await phone.getByRole('radio').first().click()
    }
})

test('every event type', async ({ organisation, startPhone }) => {
    await addEveryEventType(organisation)
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/audit-log')
    await expect(phone.getByText('Drill A retired')).toBeVisible()
    await captureScreen(phone, 'item-events')

    await phone.getByText('Drill A retired').hover()
    await phone.page.mouse.wheel(0, 1400)
    await expect(phone.getByText('Site renamed')).toBeVisible()
    await captureScreen(phone, 'organisation-events')

    await phone.pressButton('Search')
    await phone.fillField('Item or person', 'excavator')
    await expect(phone.getByText('No events found')).toBeVisible()
    await captureScreen(phone, 'no-results')
})

test('loading, empty and failed', async ({ organisation, startPhone }) => {
    const phone = await startPhone(await organisation.addMember('site'))
    await phone.openRoute('/audit-log')
    await expect(phone.getByText('Nothing has happened yet')).toBeVisible()
    await captureScreen(phone, 'empty')

    await phone.network.failRequests('GET /events')
    await phone.pressButton(/^Type:/)
    await phone.pressText('Moved')
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'failed')

    await phone.network.holdRequests('GET /events')
    await phone.pressButton(/^Type:/)
    await phone.pressText('Edited')
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible()
    await captureScreen(phone, 'loading')
})

test('offline', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    await organisation.assignItem(drill, organisation.owner, { dueInDays: -1 })
    const phone = await startPhone(organisation.owner)
    await expect(phone.getByText(/is overdue/)).toBeVisible()
    await phone.setOnline(false)
    await phone.tapTag(drill.tagUid)
    await phone.pressButton('Return')
    await expect(phone.getByText(/It will sync/)).toBeVisible()
    await phone.openRoute('/audit-log')
    await expect(phone.getByText('Drill A returned OK')).toBeVisible()
    await captureScreen(phone, 'waiting')

    await phone.setOnline(true)
    await expect(phone.getByText('Drill A created')).toBeVisible()
    await phone.setOnline(false)
    await expect(phone.getByText(/Last loaded/)).toBeVisible()
    await captureScreen(phone, 'offline')
})

test('one item in another time zone', async ({ organisation, startPhone }) => {
    const item = await organisation.addItem({
        name: 'Diamond core drilling rig with vacuum base plate and water collector 350 mm',
    })
    const holder = await organisation.addMember('site', {
        displayName: 'Maximiliane Featherstonehaugh-Wolfeschlegel',
    })
    await organisation.assignItem(item, holder)
    await organisation.owner.api.sendRequest(
        'PATCH',
        `/orgs/${organisation.id}`,
        { timeZone: 'America/Los_Angeles' },
    )
    const phone = await startPhone(holder)
    await phone.openRoute(`/audit-log?itemId=${item.id}`)
    await expect(phone.getByText('Time zone: Los Angeles')).toBeVisible()
    await captureScreen(phone, 'long-names-time-zone')

    await phone.pressButton('Search')
    await expect(phone.getField('Item or person')).toBeFocused()
    await captureScreen(phone, 'search')
})
