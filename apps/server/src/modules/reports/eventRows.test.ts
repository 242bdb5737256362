import { describe, expect, it } from 'vitest'
import { readRows } from '../../test/client'
import {
    addMember,
    buildAssignment,
    changeItem,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
} from '../../test/fixtures'
import { createTestServer, NOW, TODAY } from '../../test/testServer'
import { addAssignment, readReport } from './test/history'

const server = await createTestServer()

async function createHandoverFixture() {
    const owner = await createOwner(server)
    const item = await createAssignedItem(owner, owner)
    await changeItem(owner, item, 'transfer', {
        ...buildAssignment(await addMember(server, owner, 'site')),
        assignmentId: item.assignmentId,
    })
    return { owner, item }
}

/** The item is assigned and returned at the owner's site, then moved to `toSiteId`. */
async function createMoveFixture() {
    const owner = await createOwner(server)
    const toSiteId = await createSite(owner)
    const item = await addAssignment(owner, {
        assignedAt: NOW,
        returnedAt: NOW,
    })
    await changeItem(owner, item, 'move', { toSiteId })
    return { owner, toSiteId }
}

describe('the assignments report', () => {
    it('has the item, the holder and the local time in each row', async () => {
        const owner = await createOwner(server)
        const item = await addAssignment(owner, {
            assignedAt: '2026-07-01T22:30:00Z',
            serial: '000420',
        })

        const { rows } = await readReport(owner, 'assignments')

        expect(rows).toMatchObject([
            {
                itemId: item.id,
                itemName: 'Drill A',
                serial: '000420',
                holderId: owner.member.id,
                localDate: '2026-07-02',
                localTime: '00:30',
            },
        ])
    })

    it('lists a handover as the only open assignment', async () => {
        const { owner, item } = await createHandoverFixture()

        const { rows } = await readReport(owner, 'assignments')

        expect(rows).toMatchObject([
            { cause: 'handover', openDueAt: item.dueAt },
            { cause: null, openDueAt: null },
        ])
    })

    it('has the extended due date of an open assignment', async () => {
        const owner = await createOwner(server)
        const item = await createAssignedItem(owner, owner)
        await changeItem(owner, item, 'extend', {
            assignmentId: item.assignmentId,
            dueAt: '2027-04-01',
        })

        const { rows } = await readReport(owner, 'assignments')

        expect(rows).toMatchObject([{ openDueAt: '2027-04-01' }])
    })

    it('has the local date on which each assignment ended', async () => {
        const owner = await createOwner(server)
        const item = await addAssignment(owner, {
            assignedAt: '2026-07-01T08:00:00Z',
            returnedAt: '2026-07-03T22:30:00Z',
        })
        await changeItem(owner, item, 'assign', buildAssignment(owner))
        await changeItem(owner, item, 'return', { condition: 'ok' })
        await changeItem(owner, item, 'assign', buildAssignment(owner))

        const { rows } = await readReport(owner, 'assignments')

        expect(rows.map(({ endDate }) => endDate)).toEqual([
            null,
            TODAY,
            '2026-07-04',
        ])
    })

    it('keeps a row at its site after the item moves', async () => {
        const { owner, toSiteId } = await createMoveFixture()

        const reports = await Promise.all(
            [owner.siteId, toSiteId].map((siteId) =>
                readReport(owner, 'assignments', { siteId }),
            ),
        )

        expect(reports).toMatchObject([{ totalCount: 1 }, { totalCount: 0 }])
    })
})

describe('the returns report', () => {
    it('does not count a handover', async () => {
        const { owner } = await createHandoverFixture()

        const report = await readReport(owner, 'returns')

        expect(report).toMatchObject({ totalCount: 0, rows: [] })
    })

    it('does not count a write-off', async () => {
        const owner = await createOwner(server)
        const item = await createAssignedItem(owner, owner)
        await changeItem(owner, item, 'missing')
        await changeItem(owner, item, 'write-off')

        const report = await readReport(owner, 'returns')

        expect(report).toMatchObject({ totalCount: 0, rows: [] })
    })
})

describe('the activity report', () => {
    it('has only the item events of its organisation', async () => {
        const owner = await createOwner(server)
        await createItem(owner)
        await createItem(await createOwner(server))

        const report = await readReport(owner, 'activity')

        expect(report).toMatchObject({
            totalCount: 1,
            rows: [{ type: 'created' }],
        })
    })

    it('lists a move at both of its sites', async () => {
        const { owner, toSiteId } = await createMoveFixture()

        const reports = await Promise.all(
            [owner.siteId, toSiteId].map((siteId) =>
                readReport(owner, 'activity', { siteId }),
            ),
        )

        expect(reports.map(({ rows }) => rows[0].type)).toEqual([
            'moved',
            'moved',
        ])
    })
})

describe('paging', () => {
    it('returns events that share a timestamp once, newest first', async () => {
        const { owner } = await createMoveFixture()

        const rows = await readRows(owner, '/reports/activity', { limit: 1 })

        expect(rows.map(({ type }) => type)).toEqual([
            'moved',
            'returned',
            'assigned',
            'created',
        ])
    })

    it('does not change the summary', async () => {
        const { owner } = await createMoveFixture()
        const { nextCursor, buckets } = await readReport(owner, 'activity', {
            limit: 3,
        })

        const secondPage = await readReport(owner, 'activity', {
            cursor: nextCursor,
        })

        expect(secondPage).toMatchObject({ totalCount: 4, buckets })
    })

    it.each(['activity', 'overdue'])(
        'omits the summary of %s with rowsOnly',
        async (type) => {
            const owner = await createOwner(server)

            const page = await readReport(owner, type, { rowsOnly: true })

            expect(page).toEqual({ rows: [], nextCursor: null })
        },
    )
})

describe('the audit log report', () => {
    it('applies the filters of GET /events to the rows and the total', async () => {
        const { owner } = await createMoveFixture()

        const page = await readReport(owner, 'audit-log', {
            type: 'site_created',
            limit: 1,
        })

        expect(page).toMatchObject({
            totalCount: 2,
            rows: [{ type: 'site_created', localTime: '10:00' }],
        })
    })
})

describe('invalid input', async () => {
    const owner = await createOwner(server)

    it.each([
        { fromDate: '2027-02-30' },
        { fromDate: '2027-03-02', toDate: '2027-03-01' },
        { siteId: 'yard' },
        { limit: 501 },
        { cursor: 'unknown' },
    ])('returns 400 for %j', async (query) => {
        const response = await owner.get('/reports/activity', query)

        expect(response.status).toBe(400)
    })

    it('returns 404 for an unknown report type', async () => {
        const response = await owner.get('/reports/costs')

        expect(response.status).toBe(404)
    })
})
