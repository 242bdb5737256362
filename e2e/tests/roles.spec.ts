import type { Role } from '@tapcrib/domain'
import {
    expect,
    test,
    type TestMember,
    type TestOrganisation,
} from '../harness'

const NOT_PERMITTED = 'Not available for your role'

function setRole({ owner }: TestOrganisation, member: TestMember, role: Role) {
    return owner.api.sendRequest('PATCH', `/members/${member.id}`, { role })
}

test('a demotion hides tabs and actions', async ({
    organisation,
    startPhone,
}) => {
    const admin = await organisation.addMember('admin')
    await organisation.addItem({ name: 'Drill A' })
    const adminPhone = await startPhone(admin)
    await adminPhone.pressTab('Inventory')
    await expect(adminPhone.getByRole('tab', 'Reports')).toBeVisible()
    await expect(adminPhone.getByRole('button', 'New item')).toBeVisible()

    const ownerPhone = await startPhone(organisation.owner)
    await ownerPhone.openRoute(`/members/${admin.id}`)
    await ownerPhone.pressButton(/^Admin/)
    await ownerPhone.getByRole('radio', /^Site worker/).click()
    await ownerPhone.pressButton('Save')
    await expect(ownerPhone.getByRole('button', /^Site worker/)).toBeVisible()
    await adminPhone.reopenApp()

    await expect(adminPhone.getByRole('tab', 'Reports')).toBeHidden()
    await expect(adminPhone.getByRole('button', 'New item')).toBeHidden()
    await expect(adminPhone.getByText('Drill A')).toBeVisible()
})

test('a promotion shows the items of other sites', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const site = await organisation.addSite('Mill Lane')
    await organisation.addItem({ name: 'Ladder', siteId: site.id })
    const phone = await startPhone(worker)
    await phone.pressTab('Inventory')
    await expect(phone.getByText('No items yet')).toBeVisible()

    await setRole(organisation, worker, 'office')
    await phone.reopenApp()

    await expect(phone.getByText('Ladder')).toBeVisible()
})

const RESTRICTED_LINKS: [Role, string][] = [
    ['site', '/members/:ownerId'],
    ['office', '/members'],
    ['office', '/invites/new'],
    ['office', '/sites'],
    ['office', '/items/new'],
    ['admin', '/members/:ownerId/role'],
    ['admin', '/settings/time-zone'],
    ['admin', '/settings/delete-organisation'],
]

for (const [role, href] of RESTRICTED_LINKS) {
    test(`a deep link to ${href} is refused for role ${role}`, async ({
        demo,
        createPhone,
    }) => {
        const phone = await createPhone(demo[role])

        await phone.startApp(href.replace(':ownerId', demo.owner.id))

        await expect(phone.getByText(NOT_PERMITTED)).toBeVisible()
    })
}

test('a 403 refreshes the membership and hides the action', async ({
    organisation,
    startPhone,
}) => {
    const admin = await organisation.addMember('admin')
    const phone = await startPhone(admin)
    await phone.openRoute('/sites')
    await expect(phone.getByRole('button', /^Main yard/)).toBeVisible()
    await phone.pressButton('Add site')
    await phone.fillField('Site name', 'Mill Lane')
    // Otherwise a periodic pull could load the new role before the press.
    const releasePulls = await phone.network.holdRequests('GET /sync')
    await phone.network.waitUntilIdle()
    await setRole(organisation, admin, 'office')

    await phone.pressButton('Save')
    await expect(
        phone.getByText('Your role does not allow this.'),
    ).toBeVisible()
    releasePulls()

    await expect(phone.getByText(NOT_PERMITTED)).toBeVisible()
})
