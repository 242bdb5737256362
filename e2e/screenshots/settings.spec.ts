import { captureScreen, expect, test } from '../harness'

test('an owner', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.owner)
    await phone.openRoute('/settings')
    await expect(phone.getByText('Owner · Main yard')).toBeVisible()
    await captureScreen(phone, 'owner')

    await phone.pressText(demo.owner.displayName)
    await expect(phone.getField('Your name')).toBeVisible()
    await captureScreen(phone, 'profile')

    await phone.pressButton('Back')
    await phone.pressButton(/^Language/)
    await expect(phone.getByText('Deutsch')).toBeVisible()
    await captureScreen(phone, 'language')

    await phone.pressButton('Back')
    await phone.pressButton(/^Time zone/)
    await expect(phone.getField('City or country')).toBeVisible()
    await captureScreen(phone, 'time-zone')

    await phone.fillField('City or country', 'Atlantis')
    await expect(phone.getByText('No time zone found')).toBeVisible()
    await captureScreen(phone, 'time-zone-no-results')

    await phone.pressButton('Back')
    await phone.pressButton('Delete account')
    await expect(phone.getByText('You are the only owner')).toBeVisible()
    await captureScreen(phone, 'last-owner')
})

test('the organisation', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/settings/delete-organisation')
    await phone.fillField('Organisation name', 'Grant')
    await phone.pressButton('Delete everything')
    await expect(phone.getByText(/^This is not the/)).toBeVisible()
    await captureScreen(phone, 'delete-organisation')

    await phone.startApp('/settings/organisation')
    await phone.fillField('Organisation name', 'G')
    await phone.pressButton('Save')
    await phone.setOnline(false)
    await expect(phone.getByText(/This needs a connection/)).toBeVisible()
    await captureScreen(phone, 'name-invalid-offline')
})

test('a site worker with unsent work', async ({ organisation, startPhone }) => {
    const worker = await organisation.addMember('site')
    await organisation.assignItem(await organisation.addItem(), worker)
    const phone = await startPhone(worker)
    await phone.pressTab('My tools')
    await phone.pressButton('Return Drill A')
    await phone.setOnline(false)
    await phone.pressButton('Return')
    await expect(phone.getByText('You hold no tools')).toBeVisible()
    await phone.openRoute('/settings')
    await expect(phone.getByText(/^Drill A returned/)).toBeHidden()
    await captureScreen(phone, 'site-worker')

    await phone.pressButton('Sign out')
    await expect(phone.getByText('Sign out?')).toBeVisible()
    await captureScreen(phone, 'sign-out')

    await phone.pressButton('Cancel')
    await phone.pressButton('Delete account')
    await expect(phone.getByText('Delete your account?')).toBeVisible()
    await captureScreen(phone, 'delete-account')

    await phone.pressButton('Cancel')
    await organisation.owner.api.sendRequest('DELETE', `/members/${worker.id}`)
    await phone.setOnline(true)
    await expect(phone.getByText('You are no longer a member')).toBeVisible()
    await captureScreen(phone, 'removed')
})

test('blocked reminders', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.site, {
        settings: { notificationPermission: 'denied' },
    })
    await phone.openRoute('/settings')
    await expect(phone.getByText('Notifications are blocked')).toBeVisible()
    await captureScreen(phone, 'reminders-blocked')
})
