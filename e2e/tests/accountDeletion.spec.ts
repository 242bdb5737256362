import { expect, test } from '../harness'
import { openSettingsRow } from '../harness/settingsSteps'

test('deleting an account erases the email address and keeps the name', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const phone = await startPhone(worker)

    await openSettingsRow(phone, 'Delete account')
    await phone.pressButton('Delete')

    await expect(phone.getField('Work email')).toBeVisible()
    expect(await organisation.fetchRows('/members')).toContainEqual(
        expect.objectContaining({
            displayName: 'Sam Porter',
            email: null,
            active: false,
        }),
    )
})

test('the last owner deletes the organisation and then the account', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(organisation.owner)

    await openSettingsRow(phone, 'Delete account')
    await phone
        .getByRole('dialog')
        .getByRole('button', { name: 'Delete organisation' })
        .click()
    await phone.fillField('Organisation name', organisation.name)
    await phone.pressButton('Delete everything')
    await expect(phone.getByText('Create or join')).toBeVisible()
    await expect(phone.getByText('You are no longer a member')).toBeHidden()
    await phone.pressButton('Delete account')
    await phone.pressButton('Delete')

    await expect(phone.getField('Work email')).toBeVisible()
    await expect(
        organisation.owner.api.sendRequest('GET', '/me'),
    ).rejects.toMatchObject({ status: 401 })
})
