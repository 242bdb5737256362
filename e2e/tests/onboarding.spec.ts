import {
    assignOpenItem,
    confirmReturn,
    createEmail,
    createTagUid,
    expect,
    test,
} from '../harness'

test('a new user signs up, registers an item, assigns it and returns it', async ({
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
    await assignOpenItem(phone, 'Ida Berg')
    await phone.pressButton('Back')
    await expect(phone.getByText('Recently scanned')).toBeVisible()
    await phone.tapTag(tagUid)
    await confirmReturn(phone)

    await expect(phone.getByText('Returned OK')).toBeVisible()
    await expect(phone.getByText('Waiting')).toHaveCount(0)
})

test('a tap on the first digit of a refused code starts a new code', async ({
    startPhone,
}) => {
    const phone = await startPhone()
    await phone.network.failRequests('POST /auth/verify', {
        code: 'unauthorized',
    })
    await phone.signIn(createEmail())
    await phone.getByText('Code not valid').waitFor()
    const codeField = phone.getField('Sign-in code')

    await codeField.click({ position: { x: 24, y: 32 } })
    await phone.page.keyboard.type('98')

    await expect(codeField).toHaveValue('98')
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
