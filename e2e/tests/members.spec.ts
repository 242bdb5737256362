import { formatInviteCode } from '@tapcrib/domain'
import {
    createEmail,
    createSession,
    expect,
    test,
    type Phone,
} from '../harness'
import { openSettingsRow } from '../harness/settingsSteps'

async function joinWithCode(phone: Phone, code: string) {
    await phone.pressButton(/^Join with a code/)
    await phone.fillField('Invite code', code)
    await phone.fillField('Your name', 'Sam Porter')
    await phone.pressButton('Join')
}

test('an invited site worker joins at the home site of the invite', async ({
    organisation,
    startPhone,
}) => {
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ name: 'Drill at Main yard' })
    await organisation.addItem({ name: 'Drill at Mill Lane', siteId: site.id })
    const ownerPhone = await startPhone(organisation.owner)
    await openSettingsRow(ownerPhone, /^Members/)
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

test("a removed member's app reports the removal", async ({
    organisation,
    startPhone,
}) => {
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
