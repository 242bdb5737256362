import { expect, it } from 'vitest'
import { readRows } from '../../test/client'
import { addMember, createOwner, createSite } from '../../test/fixtures'
import { createTestServer, NOW, TODAY } from '../../test/testServer'
import { addAssignment, readReport } from './test/history'

const server = await createTestServer()

const YESTERDAY = '2027-03-09'

function addDueItem(owner, dueAt, fields = {}) {
    return addAssignment(owner, {
        assignedAt: '2026-04-01T08:00:00Z',
        dueAt,
        ...fields,
    })
}

it('lists the longest overdue item first', async () => {
    const owner = await createOwner(server)
    await addDueItem(owner, YESTERDAY)
    const oldest = await addDueItem(owner, '2026-04-02')

    const { rows } = await readReport(owner, 'overdue')

    expect(rows).toMatchObject([
        { itemId: oldest.id, holderId: owner.member.id, dueAt: '2026-04-02' },
        { dueAt: YESTERDAY },
    ])
})

it('omits an item that was returned late', async () => {
    const owner = await createOwner(server)
    await addDueItem(owner, YESTERDAY, { returnedAt: NOW })

    const report = await readReport(owner, 'overdue')

    expect(report).toMatchObject({ totalCount: 0, rows: [], buckets: [] })
})

it.each([
    ['2027-03-10T22:59:59.999Z', 0],
    ['2027-03-10T23:00:00.000Z', 1],
])(
    'counts from local midnight: at %s the total is %i',
    async (now, expected) => {
        const owner = await createOwner(server)
        await addDueItem(owner, TODAY)
        server.setTime(now)

        const { totalCount } = await readReport(owner, 'overdue')

        expect(totalCount).toBe(expected)
    },
)

it('has a bucket for each holder, largest first', async () => {
    const owner = await createOwner(server)
    const worker = await addMember(server, owner, 'site')
    for (const holder of [owner, worker, worker]) {
        await addDueItem(owner, YESTERDAY, { holder })
    }

    const report = await readReport(owner, 'overdue', { limit: 1 })

    expect(report).toMatchObject({
        totalCount: 3,
        buckets: [
            { holderId: worker.member.id, count: 2 },
            { holderId: owner.member.id, count: 1 },
        ],
    })
})

it('filters by due date, including both ends', async () => {
    const owner = await createOwner(server)
    for (const day of ['01', '02', '03', '04']) {
        await addDueItem(owner, `2027-03-${day}`)
    }

    const { rows } = await readReport(owner, 'overdue', {
        fromDate: '2027-03-02',
        toDate: '2027-03-03',
    })

    expect(rows.map(({ dueAt }) => dueAt)).toEqual(['2027-03-02', '2027-03-03'])
})

it('filters by site', async () => {
    const owner = await createOwner(server)
    const siteId = await createSite(owner)
    await addDueItem(owner, YESTERDAY)
    await addDueItem(owner, YESTERDAY, { siteId })

    const report = await readReport(owner, 'overdue', { siteId })

    expect(report).toMatchObject({ totalCount: 1, rows: [{ siteId }] })
})

it('pages through items that share a due date', async () => {
    const owner = await createOwner(server)
    for (const name of ['A', 'B', 'C']) {
        await addDueItem(owner, YESTERDAY, { name })
    }

    const rows = await readRows(owner, '/reports/overdue', { limit: 2 })

    expect(rows.map(({ itemName }) => itemName).toSorted()).toEqual([
        'A',
        'B',
        'C',
    ])
})
