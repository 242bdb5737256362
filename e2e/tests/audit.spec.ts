import { EVENT_TYPES } from '@tapcrib/domain'
import { expect, test } from '../harness'
import { addEveryEventType } from '../harness/addEveryEventType'

/** The list renders only the rows near the viewport. */
const TALL_VIEWPORT = { width: 390, height: 3200 }

const TEXT_BY_EVENT_TYPE = {
    created: 'Drill A created',
    edited: 'Serial number: 1182 → 01182',
    assigned: 'Drill A assigned to Olivia Grant',
    returned: 'Drill A returned damaged',
    extended: 'Drill A: due date changed',
    assignment_closed: 'Drill A no longer with Olivia Grant',
    moved: /Main yard → Mill Lane/,
    maintenance_opened: 'Drill A: fault reported',
    maintenance_closed: 'Drill A: report closed',
    marked_missing: 'Drill A marked as missing',
    marked_found: 'Drill A found again',
    retired: 'Drill A retired',
    organisation_created: 'Organisation set up',
    organisation_edited: 'Name: Grant Construction → Grant & Sons',
    invite_created: 'Invite issued',
    invite_revoked: 'Invite revoked',
    member_joined: 'Sam Porter joined',
    member_edited: 'Role: Office worker → Site worker',
    member_removed: 'Fiona Marsh removed',
    member_left: 'Adam Keller deleted their account',
    site_created: 'Site Depot added',
    site_renamed: 'Name: Depot → Mill Lane',
    site_archived: 'Site Mill Lane archived',
    site_restored: 'Site Mill Lane restored',
}

test('the audit log has a text for every event type', async ({
    organisation,
    startPhone,
}) => {
    await addEveryEventType(organisation)
    const phone = await startPhone(organisation.owner, {
        viewport: TALL_VIEWPORT,
    })

    await phone.pressButton('Menu')
    await phone.pressText('Audit log')

    for (const type of EVENT_TYPES) {
        await expect(
            phone.getByText(TEXT_BY_EVENT_TYPE[type]).first(),
        ).toBeVisible()
    }
})

test('the site and person filters combine', async ({
    organisation,
    startPhone,
}) => {
    const admin = await organisation.addMember('admin')
    const { id: siteId } = await organisation.addSite('Mill Lane')
    await organisation.addItem({ name: 'Drill A', siteId }, { actor: admin })
    await organisation.addItem({ name: 'Drill B', siteId })
    await organisation.addItem({ name: 'Drill C' }, { actor: admin })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/audit-log')

    await phone.pressButton('Site: All sites')
    await phone.getByRole('radio', 'Mill Lane').click()
    await phone.pressButton('Person: Everyone')
    await phone.getByRole('radio', 'Adam Keller').click()

    await expect(phone.getByText(/^Drill . created$/)).toHaveText([
        'Drill A created',
    ])
})
