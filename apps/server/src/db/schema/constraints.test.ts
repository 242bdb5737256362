import { expect, it } from 'vitest'
import { createAssignedItem, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()
const owner = await createOwner(server)
const otherOwner = await createOwner(server)
const item = await createAssignedItem(owner, owner)
await createAssignedItem(owner, owner)

it.each([
    ['assignments_open_idx', `update assignments set item_id = '${item.id}'`],
    [
        'assignments_returned_at_check',
        `update assignments set returned_at = assigned_at - interval '1 second'`,
    ],
    ['items_tag_unique', `update items set tag_uid = '04A1B2C3'`],
    ['items_holder_check', 'update items set holder_id = null'],
    ['items_due_at_check', 'update items set due_at = null'],
    ['items_site_fk', `update items set site_id = '${otherOwner.siteId}'`],
    [
        'items_holder_fk',
        `update items set holder_id = '${otherOwner.member.id}'`,
    ],
    [
        'members_home_site_check',
        `update members set role = 'site', home_site_id = null`,
    ],
    [
        'members_active_user_idx',
        `update members set user_id = '${owner.member.userId}'`,
    ],
    [
        'organisations_owner_fk',
        `update organisations set owner_id = '${owner.member.id}'`,
    ],
])('enforces %s', async (constraint, statement) => {
    await expect(server.runSql(statement)).rejects.toMatchObject({ constraint })
})
