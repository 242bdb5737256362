import { formatInviteCode } from '@tapcrib/domain'
import {
    createApiClient,
    createEmail,
    createSession,
    expect,
    test,
    type Phone,
} from '../harness'

async function openSettingsRow(phone: Phone, name: string | RegExp) {
    await phone.pressButton('Menu')
    await phone.pressButton('Settings')
    await phone.pressButton(name)
}

async function joinWithCode(phone: Phone, code: string) {
    await phone.pressButton(/^Join with a code/)
    await phone.fillField('Invite code', code)
    await phone.fillField('Your name', 'Sam Porter')
    await phone.pressButton('Join')
}

test('a new owner invites a site worker, who joins and sees only their site', async ({
    startPhone,
}) => {
    const session = await createSession()
    const api = createApiClient(session.token)
    const ownerPhone = await startPhone(session)
    await ownerPhone.pressButton(/^Create organisation/)
    await ownerPhone.fillField('Organisation name', 'Grant Construction')
    await ownerPhone.fillField('First site', 'Main yard')
    await ownerPhone.fillField('Your name', 'Olivia Grant')
    await ownerPhone.pressButton('Create organisation')
    await openSettingsRow(ownerPhone, /^Sites/)
    await ownerPhone.pressButton('Add site')
    await ownerPhone.fillField('Site name', 'Mill Lane')
    await ownerPhone.pressButton('Save')
    await expect(ownerPhone.getByRole('button', /^Mill Lane/)).toBeVisible()
    const { rows: sites } = await api.sendRequest('GET', '/sites')
    for (const site of sites) {
        await api.sendRequest('POST', '/items', {
            name: `Drill at ${site.name}`,
            category: '',
            siteId: site.id,
        })
    }

    await ownerPhone.pressButton('Back')
    await ownerPhone.pressButton(/^Members/)
    await ownerPhone.pressButton('Invite someone')
    await ownerPhone.pressButton('Home site: Main yard')
    await ownerPhone.getByRole('radio', 'Mill Lane').click()
    await ownerPhone.pressButton('Create invite')
    await ownerPhone.pressButton('Share invite')
    const { sharedTexts } = await ownerPhone.controls.getRecords()
    const [code] = /\w{4}-\w{4}/.exec(sharedTexts[0])

    const workerPhone = await startPhone()
    await workerPhone.signIn(createEmail('sam'))
    await joinWithCode(workerPhone, code)
    await workerPhone.pressTab('Inventory')

    await expect(workerPhone.getByText('Drill at Mill Lane')).toBeVisible()
    await expect(workerPhone.getByText(/Main yard/)).toBeHidden()
})

test('a revoked invite cannot be redeemed', async ({
    organisation,
    startPhone,
}) => {
    const code = formatInviteCode((await organisation.addInvite('site')).code)
    const ownerPhone = await startPhone(organisation.owner)
    await openSettingsRow(ownerPhone, /^Members/)
    await ownerPhone.pressText('Invites · 1')
    await ownerPhone.pressText(code)
    await ownerPhone.pressButton('Revoke invite')
    await ownerPhone.pressButton('Revoke')
    await expect(ownerPhone.getByText('No open invites')).toBeVisible()

    const workerPhone = await startPhone(await createSession())
    await joinWithCode(workerPhone, code)

    await expect(
        workerPhone.getByText(/^This invite code is not valid/),
    ).toBeVisible()
})

test("a removed member's app says so", async ({ organisation, startPhone }) => {
    const workerPhone = await startPhone(await organisation.addMember('site'))
    const ownerPhone = await startPhone(organisation.owner)

    await openSettingsRow(ownerPhone, /^Members/)
    await ownerPhone.pressText('Sam Porter')
    await ownerPhone.pressButton('Remove member')
    await ownerPhone.pressButton('Remove')
    await expect(ownerPhone.getByText('Team · 1')).toBeVisible()
    await workerPhone.reopenApp()

    await expect(
        workerPhone.getByText('You are no longer a member'),
    ).toBeVisible()
    await expect(workerPhone.getByText('Create or join')).toBeVisible()
})

test('a site is renamed, archived and restored', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    const phone = await startPhone(await organisation.addMember('admin'))
    await openSettingsRow(phone, /^Sites/)

    await phone.pressText('Mill Lane')
    await phone.pressButton('Rename site')
    await phone.fillField('Site name', 'Mill Road')
    await phone.pressButton('Save')
    await phone.pressButton('Archive site')
    await phone.pressButton('Archive')
    await expect(phone.getByRole('heading', 'Archived')).toBeVisible()
    await phone.pressText('Mill Road')
    await phone.pressButton('Restore site')

    await expect(phone.getByRole('button', 'Archive site')).toBeVisible()
    const { rows } = await organisation.owner.api.sendRequest('GET', '/sites')
    expect(rows).toContainEqual(
        expect.objectContaining({
            id: site.id,
            name: 'Mill Road',
            archived: false,
        }),
    )
})

test('a site with an item cannot be archived', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ siteId: site.id })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/sites/${site.id}`)

    await phone.pressButton('Archive site')
    await phone.pressButton('Archive')

    await expect(phone.getByText(/^The site still has items/)).toBeVisible()
})

test("a site's page opens its inventory", async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ name: 'Drill A' })
    await organisation.addItem({ name: 'Ladder', siteId: site.id })
    const phone = await startPhone(organisation.owner)
    await openSettingsRow(phone, /^Sites/)

    await phone.pressText('Mill Lane')
    await phone.pressButton('Show in Inventory')

    await expect(phone.getByText('Ladder')).toBeVisible()
    await expect(phone.getByText('Drill A')).toBeHidden()
})

test('deleting an account erases the email address and keeps the name', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const phone = await startPhone(worker)

    await openSettingsRow(phone, 'Delete account')
    await phone.pressButton('Delete')

    await expect(phone.getField('Work email')).toBeVisible()
    const { rows } = await organisation.owner.api.sendRequest('GET', '/members')
    expect(rows).toContainEqual(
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
