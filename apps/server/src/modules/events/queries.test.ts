import { beforeAll, describe, expect, it } from 'vitest'
import { addElapsedDays } from '../../clock'
import { readRows } from '../../test/client'
import {
    addMember,
    buildAction,
    buildAssignment,
    buildCreateAction,
    changeItem,
    createItem,
    createOwner,
    createSite,
    FAULT_REPORT,
    pushActions,
} from '../../test/fixtures'
import { createTestServer, NOW } from '../../test/testServer'
import { MAX_LISTED_ITEM_COUNT } from '../items/readableItems'
import { RECENT_DAY_COUNT } from './queries'

const server = await createTestServer()

async function listTypes(client, query) {
    return (await readRows(client, '/events', query)).map(({ type }) => type)
}

describe('filters', async () => {
    const owner = await createOwner(server)
    const office = await addMember(server, owner, 'office', {
        displayName: 'Petra Lang',
    })
    const worker = await addMember(server, owner, 'site', {
        displayName: 'Jörg Weiß',
    })
    const [fromSiteId, toSiteId] = [
        await createSite(owner),
        await createSite(owner),
    ]
    const drill = await createItem(owner)
    await changeItem(office, drill, 'assign', buildAssignment(worker))
    await changeItem(worker, drill, 'maintenance', FAULT_REPORT)
    const saw = await createItem(owner, { name: 'Saw', siteId: fromSiteId })
    await changeItem(owner, saw, 'move', { toSiteId })
    await owner.post('/items', { id: saw.id, name: 'Jigsaw' })

    it.each([
        ['item', { itemId: saw.id }, ['edited', 'moved', 'created']],
        ['origin site', { siteId: fromSiteId }, ['moved', 'created']],
        ['destination site', { siteId: toSiteId }, ['edited', 'moved']],
        ['actor', { actorId: worker.member.id }, ['maintenance_opened']],
        ['holder', { holderId: worker.member.id }, ['assigned']],
        [
            'member',
            { memberId: worker.member.id },
            ['maintenance_opened', 'assigned'],
        ],
        ['type', { type: 'created' }, ['created', 'created']],
        ['item name', { search: 'JIG' }, ['edited', 'moved', 'created']],
        ['actor and item name', { search: 'drill petra' }, ['assigned']],
        [
            'item name and a word that also occurs in a member name',
            { search: 'jigsaw g' },
            ['edited', 'moved', 'created'],
        ],
        ['holder and actor name', { search: 'weiss lang' }, ['assigned']],
    ])('selects by %s', async (_description, query, expected) => {
        expect(await listTypes(office, query)).toEqual(expected)
    })

    it("returns the item's current name", async () => {
        expect(
            await readRows(owner, '/events', { type: 'moved' }),
        ).toMatchObject([{ itemName: 'Jigsaw', fromSiteId, toSiteId }])
    })

    it('hides organisation events from an office worker', async () => {
        expect(await listTypes(owner, { type: 'member_joined' })).toHaveLength(
            2,
        )
        expect(await listTypes(office, { type: 'member_joined' })).toEqual([])
    })

    it('shows a site worker only the events of items they may read', async () => {
        expect(await listTypes(worker)).toEqual([
            'maintenance_opened',
            'assigned',
            'created',
        ])
    })
})

describe('order', async () => {
    const owner = await createOwner(server)
    const item = await createItem(owner)
    await pushActions(owner, [
        buildAction('retire_item', item.id, {}, { at: '2027-03-09T09:00:00Z' }),
    ])

    it('is by timestamp for the organisation', async () => {
        expect(await listTypes(owner, { limit: 1 })).toEqual([
            'created',
            'site_created',
            'organisation_created',
            'retired',
        ])
    })

    it('is the applied order for one item', async () => {
        expect(await listTypes(owner, { itemId: item.id, limit: 1 })).toEqual([
            'retired',
            'created',
        ])
    })
})

it.each([
    ['2027-01-01T22:30:00Z', '2027-01-01', '23:30'],
    ['2026-07-01T22:30:00Z', '2026-07-02', '00:30'],
])(
    'dates an event of %s as %s %s in Europe/Berlin',
    async (at, localDate, localTime) => {
        const owner = await createOwner(server)
        await pushActions(owner, [{ ...buildCreateAction(owner), at }])

        const events = await readRows(owner, '/events', {
            fromDate: localDate,
            toDate: localDate,
        })

        expect(events).toMatchObject([{ localDate, localTime }])
    },
)

it('returns each of many events with one timestamp exactly once', async () => {
    const owner = await createOwner(server)
    const actions = Array.from({ length: 25 }, () => buildCreateAction(owner))
    await pushActions(owner, actions.slice(0, 10))
    await pushActions(owner, actions.slice(10))

    const events = await readRows(owner, '/events', {
        type: 'created',
        limit: 4,
    })

    expect(events.map(({ itemId }) => itemId)).toEqual(
        actions.map(({ itemId }) => itemId).reverse(),
    )
})

it.each([1, 2, 3, 4])(
    'pages through recent and earlier search results with limit %i',
    async (limit) => {
        const owner = await createOwner(server)
        const timestamps = [
            0,
            1,
            RECENT_DAY_COUNT,
            RECENT_DAY_COUNT + 1,
            365,
        ].map((dayCount) => addElapsedDays(NOW, -dayCount))
        await pushActions(
            owner,
            timestamps.map((at) => ({ ...buildCreateAction(owner), at })),
        )

        const events = await readRows(owner, '/events', {
            search: 'drill',
            limit,
        })

        expect(events.map(({ at }) => at)).toEqual(timestamps)
    },
)

it("gives a site worker their item's events at its former site", async () => {
    const owner = await createOwner(server)
    const siteWorker = await addMember(server, owner, 'site')
    const siteId = await createSite(owner)
    await createItem(owner, { siteId })
    const movedItem = await createItem(owner, { siteId })
    await changeItem(owner, movedItem, 'move', { toSiteId: owner.siteId })

    expect(await listTypes(siteWorker, { siteId })).toEqual([
        'moved',
        'created',
    ])
})

describe('with more items than a filter lists by id', () => {
    const drillCount = MAX_LISTED_ITEM_COUNT + 2
    let owner

    beforeAll(async () => {
        owner = await createOwner(server)
        const actions = Array.from({ length: drillCount }, () =>
            buildCreateAction(owner),
        )
        while (actions.length > 0) {
            await pushActions(owner, actions.splice(0, 500))
        }
        const siteId = await createSite(owner)
        await createItem(owner, { name: 'Saw', siteId })
    })

    it('finds the events of every matching item', async () => {
        expect(
            await listTypes(owner, { search: 'drill', limit: 500 }),
        ).toHaveLength(drillCount)
    })

    it('gives a site worker the events of every readable item', async () => {
        const siteWorker = await addMember(server, owner, 'site')

        expect(await listTypes(siteWorker, { limit: 500 })).toHaveLength(
            drillCount,
        )
    })
})

it('includes the whole local day of a daylight-saving change', async () => {
    const owner = await createOwner(server)
    const timestamps = [
        '2027-03-28T22:00:00.000Z',
        '2027-03-28T21:59:59.999Z',
        '2027-03-27T23:00:00.000Z',
        '2027-03-27T22:59:59.999Z',
    ]
    server.setTime('2027-04-01T00:00:00Z')
    await pushActions(
        owner,
        timestamps.map((at) => ({ ...buildCreateAction(owner), at })),
    )

    const events = await readRows(owner, '/events', {
        fromDate: '2027-03-28',
        toDate: '2027-03-28',
    })

    expect(events.map(({ at }) => at)).toEqual(timestamps.slice(1, 3))
})

it('accepts the widest date range west of UTC', async () => {
    const owner = await createOwner(server)
    await owner.patch(`/orgs/${owner.organisation.id}`, {
        timeZone: 'America/Los_Angeles',
    })

    expect(
        await listTypes(owner, {
            fromDate: '1000-01-01',
            toDate: '9999-12-31',
        }),
    ).toHaveLength(3)
})
