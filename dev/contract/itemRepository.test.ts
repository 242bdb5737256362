import { randomUUID } from 'node:crypto'
import { disableOfflineStorage } from '@tapcrib/mobile/store/thunks/offlineStorage'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import {
    buildAction,
    createOrganisationFixture,
    NOW,
    TODAY,
} from '../test/organisationFixture'
import { SimulatedPhone } from '../test/SimulatedPhone'
import { startRealServer } from '../test/startRealServer'

const TAG_UID = '04A23F1B6C8091'
const NEXT_DAY = '2027-01-09T09:00:00.000Z'
const SORTED_NAMES = [
    '100% rope',
    'Ángle grinder',
    'drill 10',
    'Drill 2',
    'Drill 2',
    'Straßenbesen',
    'Ω meter',
]

let server
let now

beforeAll(async () => {
    server = await startRealServer(() => now)
})

afterAll(() => server.close())

async function createInventory() {
    now = new Date(NOW)
    const { owner, addSite, addItem, assignItem, inviteMember } =
        await createOrganisationFixture(server)
    const worker = await inviteMember('site', { displayName: 'Zoë Müller' })
    const siteId = (await addSite()).id
    const meter = await addItem({ name: 'Ω meter', siteId })
    const broom = await addItem({
        name: 'Straßenbesen',
        category: 'Cleaning',
        siteId,
    })
    const drill = await addItem({
        name: 'Drill 2',
        category: 'Power tools',
        serial: 'GX_1',
        tagUid: TAG_UID,
    })
    const rope = await addItem({ name: '100% rope' })
    const grinder = await addItem({
        name: 'Ángle grinder',
        category: 'Power tools',
    })
    await addItem({ name: 'Drill 2', serial: 'GX-1' })
    await addItem({ name: 'drill 10' })
    await assignItem(broom, worker)
    await owner.sendRequest('POST', `/items/${rope.id}/retire`, {})
    const report = { type: 'fault', description: 'Broken', outOfService: true }
    await owner.sendRequest('POST', `/items/${grinder.id}/maintenance`, report)
    now = new Date(NEXT_DAY)
    await owner.sendRequest('POST', `/items/${meter.id}/maintenance`, report)
    return { owner, worker, siteId, meter, broom, drill }
}

async function createRepository({ email }, kind) {
    const phone = new SimulatedPhone(server, email)
    await phone.installApp(() => now)
    await (kind === 'cached'
        ? phone.finishSync(3)
        : phone.store.dispatch(disableOfflineStorage()))
    return phone.repository
}

async function listNames(repository, query) {
    const { rows } = await repository.listItems(query)
    return rows.map(({ name }) => name)
}

describe.each(['remote', 'cached'])('the %s ItemRepository', (kind) => {
    let inventory
    let repository

    beforeAll(async () => {
        inventory = await createInventory()
        repository = await createRepository(inventory.owner, kind)
    })

    it('sorts by name, ignoring case and accents', async () => {
        expect(await listNames(repository, {})).toEqual(SORTED_NAMES)
    })

    it.each([1, 4, 7])(
        'pages in the order of the server with limit %i',
        async (limit) => {
            const pages = [await repository.listItems({ limit })]
            while (pages.at(-1).nextCursor) {
                pages.push(
                    await repository.listItems({
                        limit,
                        cursor: pages.at(-1).nextCursor,
                    }),
                )
            }

            const expectedPage = await inventory.owner.sendRequest(
                'GET',
                '/items',
            )
            expect(pages.flatMap(({ rows }) => rows)).toEqual(expectedPage.rows)
            expect(pages).toHaveLength(Math.ceil(SORTED_NAMES.length / limit))
        },
    )

    it.each([
        [{ search: 'ANGLE' }, ['Ángle grinder']],
        [{ search: 'strassen' }, ['Straßenbesen']],
        [{ search: 'power drill' }, ['Drill 2']],
        [{ search: 'muller besen zoe' }, ['Straßenbesen']],
        [{ search: '%' }, ['100% rope']],
        [{ search: 'gx_' }, ['Drill 2']],
        [{ search: 'drill zoe' }, []],
        [{ status: 'retired' }, ['100% rope']],
        [{ category: 'Power tools' }, ['Ángle grinder', 'Drill 2']],
        [{ overdue: true }, ['Straßenbesen']],
        [{ untagged: true, category: 'Power tools' }, ['Ángle grinder']],
    ])('filters by %j', async (query, expectedNames) => {
        expect(await listNames(repository, query)).toEqual(expectedNames)
    })

    it('filters by site', async () => {
        expect(
            await listNames(repository, { siteId: inventory.siteId }),
        ).toEqual(['Straßenbesen', 'Ω meter'])
    })

    it('filters by holder', async () => {
        expect(
            await listNames(repository, { holderId: inventory.worker.id }),
        ).toEqual(['Straßenbesen'])
    })

    it('counts all items', async () => {
        expect(await repository.countItems({})).toEqual({
            available: 3,
            assigned: 1,
            maintenance: 2,
            retired: 1,
            overdue: 1,
            untagged: 5,
            missing: 0,
        })
    })

    it('counts the items of a site', async () => {
        expect(
            await repository.countItems({ siteId: inventory.siteId }),
        ).toMatchObject({ available: 0, assigned: 1, maintenance: 1 })
    })

    it('lists categories by use', async () => {
        expect(await repository.listCategories()).toEqual([
            { category: 'Power tools', itemCount: 2 },
            { category: 'Cleaning', itemCount: 1 },
        ])
    })

    it('lists holders with their counts', async () => {
        expect(await repository.listHolders()).toEqual([
            { holderId: inventory.worker.id, itemCount: 1, overdueCount: 1 },
        ])
    })

    it('pages maintenance reports, newest first', async () => {
        const firstPage = await repository.listMaintenanceReports({
            state: 'open',
            limit: 1,
        })
        const secondPage = await repository.listMaintenanceReports({
            state: 'open',
            cursor: firstPage.nextCursor,
        })

        expect(
            [...firstPage.rows, ...secondPage.rows].map(
                ({ itemName }) => itemName,
            ),
        ).toEqual(['Ω meter', 'Ángle grinder'])
    })

    it('sorts maintenance reports with equal createdAt like the server', async () => {
        const { owner, drill } = await createInventory()
        for (let index = 0; index < 8; index += 1) {
            await owner.sendRequest('POST', `/items/${drill.id}/maintenance`, {
                type: 'inspection',
                description: `Inspection ${index}`,
            })
        }
        const ownerRepository = await createRepository(owner, kind)

        expect(await ownerRepository.listMaintenanceReports({})).toEqual(
            await owner.sendRequest('GET', '/maintenance-reports'),
        )
    })

    it('finds an item by its tag', async () => {
        expect(await repository.findItemByTag(TAG_UID)).toMatchObject({
            status: 'found',
            detail: { item: inventory.drill },
        })
    })

    it('omits unknown ids from findItems', async () => {
        expect(
            await repository.findItems([randomUUID(), inventory.drill.id]),
        ).toMatchObject([{ item: inventory.drill }])
    })

    it('hides the items that a site worker may not read', async () => {
        const workerRepository = await createRepository(inventory.worker, kind)

        expect(await workerRepository.findItem(inventory.meter.id)).toBeNull()
        expect(await listNames(workerRepository, {})).toEqual(
            SORTED_NAMES.slice(0, -1),
        )
    })

    it('returns one result for each submitted action', async () => {
        const { owner, worker, drill, broom } = await createInventory()
        const workerRepository = await createRepository(worker, kind)

        const results = await workerRepository.submitActions([
            buildAction('assign_item', drill, {
                holderId: owner.id,
                dueAt: TODAY,
            }),
            buildAction('open_maintenance_report', drill, {
                type: 'fault',
                description: 'Broken',
                outOfService: true,
            }),
            buildAction('return_item', broom, { condition: 'ok' }),
        ])

        expect(results).toMatchObject([
            { isAccepted: false, failure: { code: 'forbidden' } },
            { isAccepted: true, detail: { item: { status: 'maintenance' } } },
            { isAccepted: true, detail: null },
        ])
    })
})
