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

    await phone.fillField('Organisation name', 'Grant Construction')
    await phone.fillField('First site', 'Main yard')
    await phone.fillField('Your name', 'Olivia Grant')
    await phone.network.failRequests('POST /orgs', { code: 'unavailable' })
    const releaseRequests = await phone.network.holdRequests('POST /orgs')
    await phone.pressButton('Create organisation')
    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'create-saving')

    releaseRequests()
    await expect(phone.getByRole('alert')).toBeVisible()
    await captureScreen(phone, 'create-failed')

    await phone.pressButton('Back')
    await expect(phone.getByRole('button', 'Discard')).toBeVisible()
    await captureScreen(phone, 'create-discard')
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
