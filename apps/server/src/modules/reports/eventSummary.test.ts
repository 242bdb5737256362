import { describe, expect, it } from 'vitest'
import { readBody } from '../../test/client'
import { createOwner } from '../../test/fixtures'
import { createTestServer, NOW, TODAY } from '../../test/testServer'
import { addAssignment, readReport } from './test/history'

const server = await createTestServer()

const HOUR_MS = 60 * 60 * 1000

describe.each([
    ['Europe/Berlin', ['2026-03-28', '2026-03-29', '2026-03-30']],
    ['Europe/Berlin', ['2026-10-24', '2026-10-25', '2026-10-26']],
    // This change skips midnight.
    ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
])('across the daylight-saving change in %s on %j', async (timeZone, dates) => {
    const owner = await createOwner(server)
    await readBody(owner.patch(`/orgs/${owner.organisation.id}`, { timeZone }))
    const startMs = Date.parse(dates[0]) - 6 * HOUR_MS
    // Each assignment starts on the hour, and ends 1 ms before a later hour.
    const history = Array.from({ length: 90 }, (_, index) => {
        const assignedMs = startMs + index * HOUR_MS
        const returnedMs = assignedMs + (1 + (index % 5)) * HOUR_MS - 1
        return {
            assignedAt: new Date(assignedMs).toISOString(),
            returnedAt: new Date(returnedMs).toISOString(),
        }
    })
    for (const assignment of history) {
        await addAssignment(owner, assignment)
    }
    const assignedTimes = history.map(({ assignedAt }) => assignedAt)
    const returnedTimes = history.map(({ returnedAt }) => returnedAt)

    it.each([
        ['assignments', assignedTimes],
        ['returns', returnedTimes],
        ['activity', [...assignedTimes, ...assignedTimes, ...returnedTimes]],
    ])('%s equals an independent count', async (type, timestamps) => {
        const expectedDates = timestamps
            .map((at) => new Date(at).toLocaleDateString('sv', { timeZone }))
            .filter((date) => dates.includes(date))

        const report = await readReport(owner, type, {
            fromDate: dates[0],
            toDate: dates.at(-1),
        })

        expect(report).toMatchObject({
            totalCount: expectedDates.length,
            buckets: dates.map((date) => ({
                fromDate: date,
                count: expectedDates.filter((other) => other === date).length,
            })),
        })
    })
})

describe('the buckets', () => {
    it('include empty days', async () => {
        const owner = await createOwner(server)
        await addAssignment(owner, { assignedAt: '2027-03-08T10:00:00Z' })

        const { buckets } = await readReport(owner, 'assignments', {
            fromDate: '2027-03-07',
            toDate: '2027-03-11',
        })

        expect(buckets.map(({ count }) => count)).toEqual([0, 1, 0, 0, 0])
    })

    it.each([
        ['2026-01-01', 'day', 1],
        ['2026-01-31', 'day', 31],
        ['2026-02-01', 'week', 5],
        ['2026-07-01', 'week', 27],
        ['2026-07-02', 'month', 7],
        ['2026-12-31', 'month', 12],
    ])(
        'from 2026-01-01 to %s have the unit %s',
        async (toDate, unit, length) => {
            const report = await readReport(
                await createOwner(server),
                'returns',
                {
                    fromDate: '2026-01-01',
                    toDate,
                },
            )

            expect([report.bucketUnit, report.buckets.length]).toEqual([
                unit,
                length,
            ])
        },
    )

    it('start a week on Monday in the time zone of the organisation', async () => {
        const owner = await createOwner(server)
        await addAssignment(owner, { assignedAt: '2027-01-03T23:00:00Z' })

        const { buckets } = await readReport(owner, 'assignments', {
            fromDate: '2027-01-01',
            toDate: '2027-02-28',
        })

        expect(buckets.slice(0, 2)).toEqual([
            { fromDate: '2027-01-01', toDate: '2027-01-03', count: 0 },
            { fromDate: '2027-01-04', toDate: '2027-01-10', count: 1 },
        ])
    })

    it.each([
        {},
        { fromDate: '2027-03-08' },
        { toDate: '9999-12-31' },
        { fromDate: '1000-01-01', toDate: '9999-12-31' },
    ])('span the first event to today for the range %j', async (range) => {
        const owner = await createOwner(server)
        await addAssignment(owner, { assignedAt: '2027-03-08T10:00:00Z' })

        const { buckets } = await readReport(owner, 'assignments', range)

        expect(buckets).toMatchObject([
            { fromDate: '2027-03-08', count: 1 },
            { fromDate: '2027-03-09', count: 0 },
            { fromDate: TODAY, count: 0 },
        ])
    })

    it.each([
        [{}, TODAY],
        [{ fromDate: '9999-12-31' }, '9999-12-31'],
        [{ toDate: '1000-01-01' }, '1000-01-01'],
    ])('are one day for the range %j without events', async (range, date) => {
        const owner = await createOwner(server)

        const { buckets } = await readReport(owner, 'activity', range)

        expect(buckets).toEqual([{ fromDate: date, toDate: date, count: 0 }])
    })

    it('stop at 120, and the first one takes all earlier events', async () => {
        const owner = await createOwner(server)
        await addAssignment(owner, { assignedAt: '1970-01-01T10:00:00Z' })
        await addAssignment(owner, { assignedAt: NOW })

        const { buckets } = await readReport(owner, 'assignments')

        expect(buckets).toHaveLength(120)
        expect(buckets[0]).toEqual({
            fromDate: '1970-01-01',
            toDate: '2017-04-30',
            count: 1,
        })
    })
})
