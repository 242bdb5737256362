import { expect, pressMenuItem, selectOption, test } from '../harness'

test('acceptance 6: a move raises the count of the destination', async ({
    organisation,
    startPhone,
}) => {
    const destination = await organisation.addSite('Site 2')
    await organisation.addItem({ name: 'Ladder', siteId: destination.id })
    await organisation.addItem({ name: 'Saw' })
    const drill = await organisation.addItem()
    const phone = await startPhone(await organisation.addMember('admin'))
    await phone.pressTab('Inventory')
    await phone.pressButton('Site: All sites')
    await selectOption(phone, 'Site 2')
    await expect(phone.getByRole('button', 'Available: 1')).toBeVisible()
    await phone.pressTab('Scan')

    await phone.tapTag(drill.tagUid)
    await pressMenuItem(phone, 'Move')
    await selectOption(phone, 'Site 2')
    await phone.pressButton('Move to Site 2')

    await phone.pressButton('Back')
    await phone.pressTab('Inventory')
    await expect(phone.getByRole('button', 'Available: 2')).toBeVisible()
    await expect
        .poll(async () => (await organisation.fetchItemDetail(drill)).events[0])
        .toMatchObject({
            type: 'moved',
            fromSiteId: organisation.site.id,
            toSiteId: destination.id,
        })
})

test('acceptance 7: a site worker cannot select another site', async ({
    organisation,
    startPhone,
}) => {
    const otherSite = await organisation.addSite('Site 2')
    await organisation.addItem({ name: 'Drill A' })
    await organisation.addItem({ name: 'Ladder', siteId: otherSite.id })
    const phone = await startPhone(await organisation.addMember('site'))

    await phone.pressTab('Inventory')

    await expect(phone.getByText('Drill A')).toBeVisible()
    await expect(phone.getByRole('button', /^Site:/)).toHaveCount(0)
    await expect(phone.getByText('Ladder')).toHaveCount(0)
})

test('acceptance 11: a tag that is in use is refused with its item’s name', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Drill A' })
    const saw = await organisation.addItem({ name: 'Saw B', tagUid: null })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/items/${saw.id}`)

    await pressMenuItem(phone, 'Manage tag')
    await expect(phone.getByText('Tap the new sticker')).toBeVisible()
    await phone.tapTag(drill.tagUid)

    await expect(phone.getByText('Tag already used by Drill A')).toBeVisible()
})

test('an office worker transfers an item', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    const phone = await startPhone(await organisation.addMember('office'))
    await phone.openRoute(`/items/${drill.id}`)

    await pressMenuItem(phone, 'Hand over')
    await selectOption(phone, 'Sam Porter')
    await phone.pressButton('Hand over to Sam Porter')

    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({ item: { holderId: siteWorker.id } })
})

test('an office worker extends an assignment', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    const phone = await startPhone(await organisation.addMember('office'))
    await phone.openRoute(`/items/${drill.id}`)

    await pressMenuItem(phone, 'Change due date')
    await phone.pressButton('Pick')
    await phone.pickDate(organisation.getDate(20))
    await phone.pressButton('Save')

    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({ item: { dueAt: organisation.getDate(20) } })
})

test('a holder marks an item as missing', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        siteWorker,
    )
    const phone = await startPhone(siteWorker)
    await phone.openRoute(`/items/${drill.id}`)

    await pressMenuItem(phone, 'Mark as missing')
    await phone.pressButton('Mark as missing')

    await expect
        .poll(() => organisation.fetchEventTypes(drill))
        .toEqual(['created', 'assigned', 'marked_missing'])
})

test('a holder marks a scanned missing item as found', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        siteWorker,
    )
    await organisation.applyAction('mark_item_missing', drill, {})
    const phone = await startPhone(siteWorker)

    await phone.tapTag(drill.tagUid)
    await phone.pressButton('Mark as found')

    await expect
        .poll(() => organisation.fetchEventTypes(drill))
        .toEqual(['created', 'assigned', 'marked_missing', 'marked_found'])
})

test('an admin writes off a missing item', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    await organisation.applyAction('mark_item_missing', drill, {})
    const phone = await startPhone(await organisation.addMember('admin'))
    await phone.pressTab('Inventory')

    await phone.pressButton('Missing 1')
    await phone.pressText('Drill A')
    await pressMenuItem(phone, 'Write off')
    await phone.pressButton('Write off')

    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({ item: { status: 'retired', holderId: null } })
})
