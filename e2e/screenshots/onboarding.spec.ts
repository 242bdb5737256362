import { captureScreen, createSession, expect, test } from '../harness'

test('creating an organisation', async ({ startPhone }) => {
    const phone = await startPhone(await createSession())
    await expect(phone.getByText('Create or join')).toBeVisible()
    await captureScreen(phone, 'create-or-join')

    await phone.pressButton(/^Create organisation/)
    await expect(phone.getField('First site')).toBeVisible()
    await captureScreen(phone, 'create')

    await phone.pressButton('Create organisation')
    await expect(phone.getByText('Use at least 2 characters')).toBeVisible()
    await captureScreen(phone, 'create-invalid')
})

test('joining', async ({ startPhone }) => {
    const phone = await startPhone(await createSession())
    await phone.pressButton(/^Join with a code/)
    await phone.fillField('Invite code', 'ZZZZ-ZZZZ')
    await phone.fillField('Your name', 'Sam Porter')
    await captureScreen(phone, 'join')

    await phone.pressButton('Join')
    await expect(phone.getByText(/^This invite code is not/)).toBeVisible()
    await captureScreen(phone, 'join-refused')
})
