import { describe, expect, it } from 'vitest'
import { readRows } from '../../test/client'
import {
    addMember,
    buildCreateAction,
    changeItem,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
    createTagUid,
    pushActions,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()
const owner = await createOwner(server)
const worker = await addMember(server, owner, 'site', {
    displayName: 'Jörg Weiß',
})
const otherSiteId = await createSite(owner)

await createItem(owner, {
    name: 'Bosch drill',
    category: 'Power',
    serial: 'SN_100%',
    tagUid: createTagUid(),
})
await createAssignedItem(owner, worker, {
    name: 'angle grinder',
    category: 'Power',
    siteId: otherSiteId,
    tagUid: createTagUid(),
})
await changeItem(
    owner,
    await createItem(owner, {
        name: 'Écran',
        category: 'Access',
        siteId: otherSiteId,
    }),
    'missing',
)
await changeItem(owner, await createItem(owner, { name: 'Fan' }), 'retire')

const ALL_NAMES = ['angle grinder', 'Bosch drill', 'Écran', 'Fan']
/** The first instant at which the assignment is overdue in Europe/Berlin. */
const OVERDUE_TIMESTAMP = '2027-03-11T23:00:00Z'

async function listNames(client, query) {
    return (await readRows(client, '/items', query)).map(({ name }) => name)
}

describe('GET /items', () => {
    it('sorts by name, ignoring case and accents', async () => {
        expect(await listNames(owner)).toEqual(ALL_NAMES)
    })

    it.each([
        ['siteId', otherSiteId, ['angle grinder', 'Écran']],
        ['status', 'retired', ['Fan']],
        ['holderId', worker.member.id, ['angle grinder']],
        ['category', 'Power', ['angle grinder', 'Bosch drill']],
        ['untagged', true, ['Écran']],
        ['missing', true, ['Écran']],
    ])('filters by %s', async (name, value, expected) => {
        expect(await listNames(owner, { [name]: value })).toEqual(expected)
    })

    it('does not filter by a false flag', async () => {
        expect(
            await listNames(owner, {
                overdue: false,
                untagged: false,
                missing: false,
            }),
        ).toEqual(ALL_NAMES)
    })

    it.each([
        ['2027-03-11T22:59:59Z', []],
        [OVERDUE_TIMESTAMP, ['angle grinder']],
    ])(
        "decides what is overdue at %s in the organisation's time zone",
        async (timestamp, expected) => {
            server.setTime(timestamp)

            expect(await listNames(owner, { overdue: true })).toEqual(expected)
        },
    )

    it.each([
        ['DRILL bosch', ['Bosch drill']],
        ['ecran', ['Écran']],
        ['access', ['Écran']],
        ['sn_100', ['Bosch drill']],
        ['weiss power', ['angle grinder']],
        ['jorg drill', []],
        ['%', ['Bosch drill']],
        ['_', ['Bosch drill']],
        ['\\', []],
        [' ', ALL_NAMES],
    ])('searches for %j', async (search, expected) => {
        expect(await listNames(owner, { search })).toEqual(expected)
    })

    it('shows a site worker their home site and the items they hold', async () => {
        expect(await listNames(worker)).toEqual([
            'angle grinder',
            'Bosch drill',
            'Fan',
        ])
    })

    it("does not find another site's item for a site worker", async () => {
        expect(
            await listNames(worker, { siteId: otherSiteId, search: 'ecran' }),
        ).toEqual([])
    })

    it('pages through equal names in id order', async () => {
        const client = await createOwner(server)
        const actions = Array.from({ length: 7 }, () =>
            buildCreateAction(client),
        )
        await pushActions(client, actions)

        const items = await readRows(client, '/items', { limit: 2 })

        expect(items.map(({ id }) => id)).toEqual(
            actions.map(({ itemId }) => itemId).sort(),
        )
    })

    it('returns no cursor for a full last page', async () => {
        expect(
            (await owner.get('/items', { limit: ALL_NAMES.length })).body
                .nextCursor,
        ).toBeNull()
    })
})

describe('GET /items/counts', () => {
    it('counts each status and flag', async () => {
        server.setTime(OVERDUE_TIMESTAMP)

        expect((await owner.get('/items/counts')).body).toEqual({
            available: 2,
            assigned: 1,
            maintenance: 0,
            retired: 1,
            overdue: 1,
            untagged: 1,
            missing: 1,
        })
    })

    it('counts one site', async () => {
        expect(
            (await owner.get('/items/counts', { siteId: owner.siteId })).body,
        ).toMatchObject({ available: 1, assigned: 0 })
    })

    it('counts only what a site worker may read', async () => {
        expect(
            (await worker.get('/items/counts', { siteId: otherSiteId })).body,
        ).toMatchObject({ available: 0, assigned: 1 })
    })
})

it('lists the non-empty categories, most used first', async () => {
    expect(await readRows(owner, '/items/categories')).toEqual([
        { category: 'Power', itemCount: 2 },
        { category: 'Access', itemCount: 1 },
    ])
})

it('lists the holders with their counts', async () => {
    server.setTime(OVERDUE_TIMESTAMP)

    expect(await readRows(owner, '/items/holders')).toEqual([
        { holderId: worker.member.id, itemCount: 1, overdueCount: 1 },
    ])
})
