import { ITEM_EVENT_TYPES } from '@tapcrib/domain'
import { beforeAll, describe, expect, it } from 'vitest'
import { createMemoryServer } from '../memory-server'
import { TEST_LOGINS } from '../test-logins'
import { createDemoOrganisation } from './createDemoOrganisation'

/** Returns a function that reads a path of the demo as its owner. */
async function createDemoReader(timestamp, timeZone) {
    const now = new Date(timestamp)
    let serverTime
    const server = createMemoryServer({ getNow: () => serverTime })
    await createDemoOrganisation(server, {
        now,
        timeZone,
        setServerTime: (time) => {
            serverTime = time
        },
    })
    serverTime = now
    const token = server.createSession(TEST_LOGINS.owner.email)
    return (path) => server.callRoute({ token }, 'GET', path)
}

describe.each([
    ['a Friday evening', '2027-01-08T23:30:00-08:00', 'America/Los_Angeles'],
    ['an early Monday', '2027-01-11T00:05:00+13:00', 'Pacific/Auckland'],
    [
        'a Sunday with a clock change',
        '2027-03-28T12:00:00+02:00',
        'Europe/Berlin',
    ],
])('the demo on %s', (_description, timestamp, timeZone) => {
    let readPath

    beforeAll(async () => {
        readPath = await createDemoReader(timestamp, timeZone)
    })

    it('has items in maintenance, retired, untagged and missing', () => {
        expect(readPath('/items/counts')).toMatchObject({
            maintenance: 3,
            retired: 3,
            untagged: 5,
            missing: 1,
        })
    })

    it('has overdue items', () => {
        expect(readPath('/items/counts').overdue).toBeGreaterThanOrEqual(3)
    })

    it('has an item that is due today', () => {
        const { rows } = readPath('/items?search=laser+distance')

        expect(rows).toMatchObject([{ dueAt: timestamp.slice(0, 10) }])
    })

    it.each(Object.values(TEST_LOGINS))(
        'gives the $role login several items',
        (login) => {
            const member = readPath('/members').rows.find(
                ({ email, role }) =>
                    email === login.email && role === login.role,
            )

            expect(
                readPath(`/items?holderId=${member.id}`).rows.length,
            ).toBeGreaterThan(1)
        },
    )

    it('has two photos on each open report', () => {
        const { rows } = readPath('/maintenance-reports?state=open')

        expect(rows.map(({ photoKeys }) => photoKeys.length)).toEqual([
            2, 2, 2, 2,
        ])
    })

    it('has one open conflict', () => {
        expect(readPath('/conflicts').rows).toMatchObject([
            { state: 'open', reason: 'already_assigned' },
        ])
    })

    it('has every type of item event', () => {
        const types = ITEM_EVENT_TYPES.filter(
            (type) => readPath(`/events?type=${type}`).rows.length > 0,
        )

        expect(types).toEqual(ITEM_EVENT_TYPES)
    })

    it('has no event in the future', () => {
        const [latestEvent] = readPath('/events').rows

        expect(Date.parse(latestEvent.receivedAt)).toBeLessThanOrEqual(
            Date.parse(timestamp),
        )
    })
})

it('creates the same data for the same time', async () => {
    const readFirst = await createDemoReader('2027-01-08T12:00:00Z', 'UTC')
    const readSecond = await createDemoReader('2027-01-08T12:00:00Z', 'UTC')

    expect(readFirst('/sync')).toEqual(readSecond('/sync'))
})
