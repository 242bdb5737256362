import { EMPTY_EVENT_DETAILS } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { listSharedRows } from '../../test/listSharedRows'
import { createTeam, getDateInDays, renderApp } from '../../test/renderApp'
import { LIGHT_TONES } from '../../theme/palette'

const ROUTE = 'GET /reports/:type'

function buildRow(team, fields = {}) {
    const item = team.addItem()
    return {
        id: item.id,
        itemId: item.id,
        itemName: item.name,
        siteId: team.site.id,
        holderId: team.siteWorker.id,
        dueAt: getDateInDays(-2),
        ...fields,
    }
}

function buildEventRow(team, fields = {}) {
    return {
        ...EMPTY_EVENT_DETAILS,
        type: 'assigned',
        localDate: getDateInDays(0),
        localTime: '07:48',
        openDueAt: null,
        endDate: null,
        ...buildRow(team, fields),
    }
}

/** The in-memory server has no reports. This answers each with one of `rows` per page. */
function answerReports(team, rows) {
    team.server.answerRequests(ROUTE, ({ query }) => {
        const { fromDate = getDateInDays(0), toDate = fromDate } = query
        const index = Number(query.cursor ?? 0)
        return {
            rows: rows.slice(index, index + 1),
            nextCursor: index + 1 < rows.length ? String(index + 1) : null,
            totalCount: rows.length,
            range: { fromDate, toDate },
            bucketUnit: 'day',
            buckets: [{ fromDate: toDate, toDate, count: rows.length }],
        }
    })
}

function openReports(team, options = {}) {
    return renderApp(team, {
        member: team.officeWorker,
        url: '/reports',
        ...options,
    })
}

async function openReportWithRow(fields = {}) {
    const team = createTeam()
    const row = buildEventRow(team, fields)
    answerReports(team, [row])
    return { team, row, app: await openReports(team) }
}

async function openOverdueReport(holderCount) {
    const team = createTeam()
    const buckets = Array.from({ length: holderCount }, (_, index) => ({
        holderId: team.server.addMember(team.owner, {
            role: 'site',
            displayName: `Holder ${index}`,
        }).id,
        count: 2,
    }))
    const rows = [buildRow(team)]
    answerReports(team, [])
    team.server.answerRequests('GET /reports/overdue', () => ({
        rows,
        nextCursor: null,
        totalCount: 2 * holderCount,
        buckets,
    }))
    const app = await openReports(team)
    await app.pressButton('Overdue')
    return { team, app }
}

function getLastQuery(team) {
    return team.server.listRequests(ROUTE).at(-1).query
}

describe('access', () => {
    it('sends the deep link of a site worker to Scan, without a Reports tab', async () => {
        const team = createTeam()

        const app = await openReports(team, { member: team.siteWorker })

        expect(app.getPathname()).toBe('/')
        expect(screen.queryByLabelText('Reports')).toBeNull()
    })
})

describe('filters', () => {
    it('starts with the last 7 days', async () => {
        const { team } = await openReportWithRow()

        expect(getLastQuery(team)).toEqual({
            fromDate: getDateInDays(-6),
            toDate: getDateInDays(0),
        })
    })

    it('starts the overdue report without a range', async () => {
        const { team } = await openOverdueReport(1)

        expect(getLastQuery(team)).toEqual({})
    })

    it('requests the chosen site', async () => {
        const { team, app } = await openReportWithRow()

        await app.pressButton('Site: All sites')
        await app.selectOption(team.site.name)

        expect(getLastQuery(team)).toMatchObject({ siteId: team.site.id })
    })

    it('removes the range from the empty state', async () => {
        const team = createTeam()
        answerReports(team, [])
        const app = await openReports(team)

        await app.pressButton('Clear filters')

        expect(getLastQuery(team)).toEqual({})
    })
})

describe('the chart', () => {
    it('has a text alternative', async () => {
        await openReportWithRow()

        expect(
            screen.getByLabelText('Bar chart. Per day. 8 Jan: 1'),
        ).toBeVisible()
    })

    it('sums the holders that do not fit', async () => {
        await openOverdueReport(8)

        expect(screen.getByLabelText(/Holder 4: 2; 3 others: 6$/)).toBeVisible()
    })
})

describe('the table', () => {
    it('opens the item of a row', async () => {
        const { app, row } = await openReportWithRow()

        await app.pressButton(/^Drill A/)

        expect(app.getPathname()).toBe(`/items/${row.itemId}`)
    })

    it('marks an open assignment that is overdue', async () => {
        await openReportWithRow({ openDueAt: getDateInDays(-2) })

        expect(screen.getByText('2 days late')).toHaveStyle({
            color: LIGHT_TONES.danger.foreground,
        })
    })

    it('does not mark an assignment that has ended', async () => {
        await openReportWithRow({ dueAt: '2027-01-06' })

        expect(screen.getByText('6 Jan')).not.toHaveStyle({
            color: LIGHT_TONES.danger.foreground,
        })
    })

    it('loads the next page', async () => {
        const team = createTeam()
        answerReports(team, [
            buildEventRow(team),
            buildEventRow(team, { itemName: 'Saw B' }),
        ])

        await openReports(team)

        expect(await screen.findByText('Saw B')).toBeVisible()
    })
})

describe('without the server', () => {
    it('shows the stored report with its own dates on the next day', async () => {
        const { app } = await openReportWithRow()

        await app.updateSettings({
            isOnline: false,
            clockOffsetMs: 24 * 60 * 60 * 1000,
        })

        expect(screen.getByText(/Last loaded/)).toBeVisible()
        expect(
            screen.getByRole('button', { name: 'Date: 2 – 8 Jan' }),
        ).toBeVisible()
    })

    it('offers Retry for a report that was never loaded', async () => {
        const { app } = await openReportWithRow()
        await app.updateSettings({ isOnline: false })

        await app.pressButton('Returns')

        expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible()
    })
})

describe('the export', () => {
    it('has the date on which an assignment ended', async () => {
        const { app } = await openReportWithRow({ endDate: '2026-07-04' })

        await app.pressButton('Export CSV')

        expect(listSharedRows(app)).toMatchObject([
            { 'End date': '2026-07-04' },
        ])
    })

    it('has the condition and note of a return', async () => {
        const { app } = await openReportWithRow({
            type: 'returned',
            condition: 'damaged',
            note: 'Bent',
        })
        await app.pressButton('Returns')

        await app.pressButton('Export CSV')

        expect(listSharedRows(app)).toMatchObject([
            { Condition: 'Damaged', Note: 'Bent' },
        ])
    })

    it('has the days that an item is late', async () => {
        const { app } = await openOverdueReport(1)

        await app.pressButton('Export CSV')

        expect(listSharedRows(app)).toMatchObject([
            { Item: 'Drill A', 'Days late': '2' },
        ])
    })
})
