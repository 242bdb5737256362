import { expect, selectOption, test } from '../harness'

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

test('an assignment is due on the picked date', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const dueAt = organisation.getDate(45)
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)

    await phone.pressButton('Assign')
    await selectOption(phone, 'Olivia Grant')
    await phone.pressButton('Pick')
    await phone.pickDate(dueAt)
    await phone.pressButton('Assign to Olivia Grant')

    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({ item: { dueAt } })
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

test('a double press on Return does not confirm the return', async ({
    organisation,
    createPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Drill A' })
    await organisation.assignItem(drill, organisation.owner)
    const phone = await createPhone(organisation.owner)
    const { clock, mouse } = phone.page
    await clock.install()
    await phone.startApp(`/items/${drill.id}`)
    await phone.getByRole('button', 'Return').hover()
    await clock.pauseAt(Date.now() + 10_000)

    for (const pauseMs of [200, 1000]) {
        await mouse.down()
        await mouse.up()
        await phone
            .getByText(/^(Return\?|Drill A returned\.)$/)
            .first()
            .waitFor()
        await clock.runFor(pauseMs)
    }
    await clock.resume()

    await phone.pressButton('Not now')
    await expect(phone.getByText('Assigned')).toBeVisible()
})
