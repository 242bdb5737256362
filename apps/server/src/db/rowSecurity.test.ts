import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { resumeSession } from '../modules/auth/sessions'
import { signInUser } from '../test/client'
import {
    addMember,
    changeItem,
    createAssignedItem,
    createInvite,
    createOwner,
    createSite,
    FAULT_REPORT,
} from '../test/fixtures'
import { createTestServer, NOW } from '../test/testServer'
import {
    runUnrestrictedTransaction,
    runWithOrganisationVisibility,
} from './rowSecurity'

const server = await createTestServer()

/** Creates an item with an assignment, a report and a photo key. */
async function createItemWithRecords(client, siteId) {
    const item = await createAssignedItem(client, client, {
        siteId,
        photoKeys: [randomUUID()],
    })
    await changeItem(client, item, 'maintenance', FAULT_REPORT)
    return item
}

const otherOwner = await createOwner(server)
await createItemWithRecords(otherOwner, otherOwner.siteId)
await createInvite(otherOwner)

const owner = await createOwner(server)
const clients = {
    owner,
    admin: await addMember(server, owner, 'admin'),
    office: await addMember(server, owner, 'office'),
    site: await addMember(server, owner, 'site'),
}
await createInvite(owner, 'owner')
const homeItem = await createItemWithRecords(owner, owner.siteId)
await createItemWithRecords(owner, await createSite(owner))

const scopedTables = await server.runSql(
    `select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'org_id'`,
)

function runInMemberContext(client, work) {
    return runUnrestrictedTransaction(server.pool, async (db) => {
        await resumeSession({ db, now: NOW }, client.token)
        return work(db)
    })
}

async function runMemberSql(client, text) {
    try {
        return (await runInMemberContext(client, (db) => db.execute(text))).rows
    } catch (error) {
        throw error.cause
    }
}

it('enables row-level security on every table', async () => {
    expect(
        await server.runSql(
            `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
        ),
    ).toEqual([])
})

describe.each(scopedTables)('a query on $name without a filter', ({ name }) => {
    const query = `select distinct org_id from ${name}`

    it("returns only the member's organisation", async () => {
        expect(await server.runSql(query)).toHaveLength(2)
        expect(await runMemberSql(owner, query)).toEqual([
            { org_id: owner.organisation.id },
        ])
    })

    it('returns no other organisation with organisation visibility', async () => {
        const { rows } = await runInMemberContext(owner, (db) =>
            runWithOrganisationVisibility(db, () => db.execute(query)),
        )

        expect(rows).toEqual([{ org_id: owner.organisation.id }])
    })

    it('returns nothing on a reused connection without a context', async () => {
        expect((await server.pool.query(query)).rows).toEqual([])
    })
})

it('shows a member only their own organisation row', async () => {
    expect(await runMemberSql(owner, 'select id from organisations')).toEqual([
        { id: owner.organisation.id },
    ])
})

it('shows a user without a membership no items', async () => {
    expect(
        await runMemberSql(await signInUser(server), 'select id from items'),
    ).toEqual([])
})

it.each([
    ['items', 'id'],
    ['assignments', 'item_id'],
    ['events', 'item_id'],
    ['maintenance_reports', 'item_id'],
    ['media', 'item_id'],
])(
    'shows a site worker only the %s of their home site',
    async (table, column) => {
        expect(
            await runMemberSql(
                clients.site,
                `select distinct ${column} as id from ${table}`,
            ),
        ).toEqual([{ id: homeItem.id }])
    },
)

it.each(['users', 'sessions', 'sign_in_codes', 'rate_limit_hits'])(
    'denies a member access to %s',
    async (table) => {
        await expect(
            runMemberSql(owner, `select from ${table}`),
        ).rejects.toThrow('permission denied')
    },
)

it.each([
    ['site', `update items set name = 'x' returning id`],
    ['site', 'select id from actions'],
    ['office', `update sites set name = 'x' returning id`],
    ['office', 'select code from invites'],
    [
        'office',
        `update members set display_name = 'x' where role = 'site' returning id`,
    ],
    ['office', 'update actions set reviewed_at = received_at returning id'],
    ['admin', `select code from invites where role = 'owner'`],
    [
        'admin',
        `update members set active = false where role = 'owner' returning id`,
    ],
    ['admin', `update organisations set name = 'x' returning id`],
])('matches no rows for role %s: %s', async (role, statement) => {
    expect(await runMemberSql(clients[role], statement)).toEqual([])
})

it.each([
    ['site', `update members set role = 'owner'`],
    ['office', 'update members set home_site_id = null'],
    ['office', 'insert into items select * from items'],
    ['office', 'insert into sites select * from sites'],
    ['admin', `update members set role = 'owner'`],
    ['admin', `insert into events select * from events where type = 'created'`],
    [
        'owner',
        `insert into sites values ('${otherOwner.organisation.id}', gen_random_uuid(), 'x', 'x', false)`,
    ],
])('rejects the new row for role %s: %s', async (role, statement) => {
    await expect(runMemberSql(clients[role], statement)).rejects.toThrow(
        'violates row-level security policy',
    )
})

describe.each([
    `update events set note = 'x'`,
    'delete from events',
    'truncate events',
])('%s', (statement) => {
    it('is denied to an owner', async () => {
        await expect(runMemberSql(owner, statement)).rejects.toThrow(
            'permission denied',
        )
    })

    it('is denied to the login user', async () => {
        await expect(server.runSql(statement)).rejects.toThrow(
            'events is insert-only',
        )
    })
})
