import {
    expect,
    selectOption,
    tapItems,
    test,
    type TestOrganisation,
} from '../harness'

function addTools(organisation: TestOrganisation, toolCount: number) {
    return Promise.all(
        Array.from({ length: toolCount }, (_, index) =>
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

test('ten tools go out in four presses', async ({
    organisation,
    startPhone,
}) => {
    const tools = await addTools(organisation, 10)
    const phone = await startPhone(organisation.owner)

    const pressCount = await phone.countPresses(async () => {
        await phone.pressButton('Scan several')
        await expect(phone.getByText('0 scanned')).toBeVisible()
        await tapItems(phone, tools)
        await phone.pressButton('Assign 10')
        await selectOption(phone, 'Olivia Grant')
        await phone.pressButton('Assign to Olivia Grant')
        await expect(phone.getByText('Tap tag')).toBeVisible()
    })

    expect(pressCount).toBe(4)
    await expect
        .poll(() => fetchCounts(organisation))
        .toMatchObject({ assigned: 10 })
})

test('ten tools come back in three presses', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    const tools = await addTools(organisation, 10)
    await Promise.all(
        tools.map((tool) => organisation.assignItem(tool, siteWorker)),
    )
    const phone = await startPhone(siteWorker)

    const pressCount = await phone.countPresses(async () => {
        await phone.pressButton('Scan several')
        await expect(phone.getByText('0 scanned')).toBeVisible()
        await tapItems(phone, tools)
        await phone.pressButton('Return 10')
        await expect(phone.getByText('Return?')).toBeVisible()
        await phone.pressButton('Return 10')
        await expect(phone.getByText('Tap tag')).toBeVisible()
    })

    expect(pressCount).toBe(3)
    await expect
        .poll(() => fetchCounts(organisation))
        .toMatchObject({ available: 10 })
})

test('a selection in Inventory is moved with one confirmation', async ({
    organisation,
    startPhone,
}) => {
    const destination = await organisation.addSite('Mill Lane')
    await addTools(organisation, 3)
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
