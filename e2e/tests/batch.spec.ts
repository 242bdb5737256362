import {
    expect,
    selectOption,
    tapItems,
    test,
    type TestOrganisation,
} from '../harness'

function addItems(organisation: TestOrganisation, itemCount: number) {
    return Promise.all(
        Array.from({ length: itemCount }, (_, index) =>
            organisation.addItem({ name: `Tool ${index + 1}` }),
        ),
    )
}

function fetchCounts(
    organisation: TestOrganisation,
    siteId = organisation.site.id,
) {
    return organisation.owner.api.sendRequest(
        'GET',
        `/items/counts?siteId=${siteId}`,
    )
}

test('assigning ten items takes four presses', async ({
    organisation,
    startPhone,
}) => {
    const items = await addItems(organisation, 10)
    const phone = await startPhone(organisation.owner)

    await phone.pressButton('Scan several')
    await expect(phone.getByText('0 scanned')).toBeVisible()
    await tapItems(phone, items)
    await phone.pressButton('Assign 10')
    await selectOption(phone, 'Olivia Grant')
    await phone.pressButton('Assign to Olivia Grant')

    await expect(phone.getByText('Tap tag')).toBeVisible()
    await expect
        .poll(() => fetchCounts(organisation))
        .toMatchObject({ assigned: 10 })
})

test('returning ten items takes three presses', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const items = await addItems(organisation, 10)
    await Promise.all(
        items.map((item) => organisation.assignItem(item, siteWorker)),
    )
    const phone = await startPhone(siteWorker)

    await phone.pressButton('Scan several')
    await expect(phone.getByText('0 scanned')).toBeVisible()
    await tapItems(phone, items)
    await phone.pressButton('Return 10')
    await expect(phone.getByText('Return?')).toBeVisible()
    await phone.pressButton('Return 10')

    await expect(phone.getByText('Tap tag')).toBeVisible()
    await expect
        .poll(() => fetchCounts(organisation))
        .toMatchObject({ available: 10 })
})

test('a selection in Inventory is moved with one confirmation', async ({
    organisation,
    startPhone,
}) => {
    const destination = await organisation.addSite('Mill Lane')
    await addItems(organisation, 3)
    const phone = await startPhone(organisation.owner)
    await phone.pressTab('Inventory')

    await phone.pressButton('Select')
    await phone.pressText('Tool 1')
    await phone.pressText('Tool 3')
    await phone.pressButton('Move 2')
    await phone.pressButton('Move to Mill Lane')

    await expect(phone.getByRole('heading', 'Inventory')).toBeVisible()
    await expect
        .poll(() => fetchCounts(organisation, destination.id))
        .toMatchObject({ available: 2 })
})
