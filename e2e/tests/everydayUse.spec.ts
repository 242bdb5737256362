import { createTagUid, expect, test } from '../harness'

test.describe('a tag tapped on a list screen', () => {
    test('starts a new item from the empty Inventory', async ({
        organisation,
        startPhone,
    }) => {
        const phone = await startPhone(organisation.owner)
        await phone.pressTab('Inventory')
        await phone.getByText(/^No items yet/).waitFor()

        await phone.tapTag(createTagUid())

        await expect(phone.getByText('Tag read')).toBeVisible()
    })

    test('opens its item', async ({ organisation, createPhone }) => {
        const drill = await organisation.addItem({ name: 'Drill A' })
        const phone = await createPhone(organisation.owner)
        await phone.startApp('/my-tools')

        await phone.tapTag(drill.tagUid)

        await expect(phone.page).toHaveURL(new RegExp(`/items/${drill.id}`))
    })

    test('is reported if it is unreadable', async ({
        organisation,
        createPhone,
    }) => {
        const phone = await createPhone(organisation.owner)
        await phone.startApp('/inventory')

        await phone.tapTag(createTagUid(), 'unreadable')

        await expect(phone.getByText('Could not read the tag')).toBeVisible()
    })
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

test.describe('the first steps of a new organisation', () => {
    test('lead to the import', async ({ organisation, startPhone }) => {
        const phone = await startPhone(organisation.owner)

        await phone.pressButton(/^Import your tool list/)

        await expect(phone.getByRole('button', 'Choose file')).toBeVisible()
    })

    test('omit the import once there is an item', async ({
        organisation,
        startPhone,
    }) => {
        await organisation.addItem({ name: 'Drill A' })

        const phone = await startPhone(organisation.owner)

        await expect(phone.getByText('Invite your crew')).toBeVisible()
        await expect(phone.getByText('Import your tool list')).toHaveCount(0)
    })
})
