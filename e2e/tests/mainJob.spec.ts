import {
    createEmail,
    createTagUid,
    expect,
    selectOption,
    test,
} from '../harness'

test('a new user signs up, registers a tool, assigns it and taps it back in', async ({
    startPhone,
}) => {
    const tagUid = createTagUid()
    const phone = await startPhone()

    await phone.signIn(createEmail())
    await phone.pressButton(/^Create organisation/)
    await phone.fillField('Organisation name', 'Berg Roofing')
    await phone.fillField('First site', 'Yard')
    await phone.fillField('Your name', 'Ida Berg')
    await phone.pressButton('Create organisation')
    await phone.tapTag(tagUid)
    await phone.fillField('Name', 'Drill A')
    await phone.pressButton('Save')
    await phone.pressButton('Assign')
    await selectOption(phone, 'Ida Berg')
    await phone.pressButton('Assign to Ida Berg')
    await phone.pressButton('Back')
    await expect(phone.getByText('Recently scanned')).toBeVisible()
    await phone.tapTag(tagUid)
    await expect(phone.getByText('Return?')).toBeVisible()
    await phone.pressButton('Return')

    await expect(phone.getByText('Returned OK')).toBeVisible()
    await expect(phone.getByText('Waiting')).toHaveCount(0)
})

test('acceptance 1: an admin registers a new tag', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(await organisation.addMember('admin'))

    await phone.tapTag(createTagUid())
    await phone.fillField('Name', 'Drill A')
    await phone.pressButton('Save')

    await phone.pressButton('Back')
    await phone.pressTab('Inventory')
    await expect(phone.getByRole('button', /Drill A.*Available/)).toBeVisible()
    await phone.pressButton('Menu')
    await phone.pressButton('Audit log')
    await expect(phone.getByText('Drill A created')).toBeVisible()
})

test('acceptance 2: a site worker cannot register a tag', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(await organisation.addMember('site'))

    await phone.tapTag(createTagUid())

    await expect(phone.getByText('Tag not registered')).toBeVisible()
    await expect(phone.getByText('New item')).toHaveCount(0)
})

test('acceptance 3: an assigned item appears in the holder’s My tools', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const siteWorker = await organisation.addMember('site')
    const officePhone = await startPhone(await organisation.addMember('office'))

    await officePhone.tapTag(drill.tagUid)
    await officePhone.pressButton('Assign')
    await selectOption(officePhone, siteWorker.displayName)
    await officePhone.pressButton('Tomorrow')
    await officePhone.pressButton(`Assign to ${siteWorker.displayName}`)

    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({
            item: {
                status: 'assigned',
                holderId: siteWorker.id,
                dueAt: organisation.getDate(1),
            },
        })
    const sitePhone = await startPhone(siteWorker)
    await sitePhone.pressTab('My tools')
    await expect(sitePhone.getByText('Drill A')).toBeVisible()
})

test('assigning takes three presses after the scan', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)

    await phone.pressButton('Assign')
    await selectOption(phone, 'Olivia Grant')
    await phone.pressButton('Assign to Olivia Grant')

    await expect(phone.getByText('Assigned to Olivia Grant')).toBeVisible()
})

test('returning takes one press after the scan', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        siteWorker,
    )
    const phone = await startPhone(siteWorker)

    await phone.tapTag(drill.tagUid)
    await expect(phone.getByText('Return?')).toBeVisible()
    await phone.pressButton('Return')

    await expect(phone.getByText('Returned OK')).toBeVisible()
})
