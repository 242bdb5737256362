import { createTagUid, expect, test } from '../harness'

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
