import { getDateInDays } from '../test/renderApp'
import {
    buildAssignment,
    buildFaultReport,
    buildRename,
    buildReturn,
    createPhoneFixture,
    runTimers,
} from '../test/startPhone'
import { submitActions } from '../store/thunks/items'

const DAY_MS = 24 * 60 * 60 * 1000

function createOfflineFixture() {
    return createPhoneFixture({ isOnline: false })
}

describe('the outbox', () => {
    it('shows a waiting action after a restart', async () => {
        const { phone, item } = await createOfflineFixture()
        await phone.submitAction(buildRename(item, 'Drill B'))

        await phone.restartApp()

        const detail = await phone.findItem(item)
        expect(detail.item.name).toBe('Drill B')
        expect(detail.events[0].pendingSync).toBe(true)
    })

    it('applies an action once if its response is lost', async () => {
        const { phone, server, item, listEventTypes } =
            await createPhoneFixture()
        server.failRequests('POST /sync', 'lost_response', { count: 1 })
        await phone.submitAction(buildFaultReport(item))

        await phone.restartApp()

        expect(listEventTypes()).toEqual(['created', 'maintenance_opened'])
        expect(phone.listOutbox()).toEqual([])
    })

    it('sends more actions than one request holds', async () => {
        const { phone, server, site, owner } = await createOfflineFixture()
        const drafts = Array.from({ length: 501 }, phone.services.createId).map(
            (id) => ({
                id,
                type: 'create_item',
                itemId: id,
                payload: { name: 'Clamp', siteId: site.id },
            }),
        )
        await phone.dispatch(submitActions(drafts))

        await phone.setOnline(true)
        await runTimers()

        expect(server.callRoute(owner, 'GET', '/items/counts').untagged).toBe(
            501,
        )
    })

    it('does not queue an action that the cached state refuses', async () => {
        const { phone, item, admin } = await createOfflineFixture()
        await phone.submitAction(buildAssignment(item, admin))

        const result = await phone.submitAction(buildAssignment(item, admin))

        expect(result.failure.reason).toBe('already_assigned')
        expect(phone.listOutbox()).toHaveLength(1)
    })
})

describe('timestamps', () => {
    it('keep the order of the queue when the clock is set back', async () => {
        const { phone, item, getItemDetail } = await createOfflineFixture()
        await phone.submitAction(buildRename(item, 'First name'))
        phone.controls.updateSettings({ clockOffsetMs: -DAY_MS })
        await phone.submitAction(buildRename(item, 'Second name'))

        await phone.setOnline(true)

        expect(getItemDetail(item.id).item.name).toBe('Second name')
    })

    it.each([
        ['keep the time of an earlier action', -DAY_MS, DAY_MS],
        ['are never later than receivedAt', DAY_MS, 0],
    ])('%s', async (_name, clockOffsetMs, expectedDelayMs) => {
        const { phone, item } = await createPhoneFixture()
        jest.setSystemTime(Date.parse(item.updatedAt) + clockOffsetMs)

        await phone.submitAction(buildRename(item))

        const [{ at, receivedAt }] = (await phone.findItem(item)).events
        expect(Date.parse(receivedAt) - Date.parse(at)).toBe(expectedDelayMs)
    })

    async function returnWithSlowClock() {
        const { phone, item, admin } = await createPhoneFixture()
        const { detail } = await phone.submitAction(
            buildAssignment(item, admin),
        )
        phone.controls.updateSettings({ clockOffsetMs: -DAY_MS })
        await phone.submitAction(buildReturn(detail.item))
        return phone.findItem(item)
    }

    it('never put returnedAt before assignedAt', async () => {
        const { assignment } = await returnWithSlowClock()

        expect(assignment.returnedAt).toBe(assignment.assignedAt)
    })

    it('do not reorder the history', async () => {
        const { events } = await returnWithSlowClock()

        expect(events.map(({ type }) => type)).toEqual([
            'returned',
            'assigned',
            'created',
        ])
    })

    it('validate a due date against the day of the action', async () => {
        const { phone, item, admin, getItemDetail } = await createPhoneFixture()
        const dueAt = getDateInDays(-2)
        phone.controls.updateSettings({ clockOffsetMs: -3 * DAY_MS })

        await phone.submitAction({
            type: 'assign_item',
            itemId: item.id,
            payload: { holderId: admin.id, dueAt },
        })

        expect(getItemDetail(item.id).item.dueAt).toBe(dueAt)
    })
})

describe('an earlier assignment that arrives second', () => {
    async function createConflictFixture() {
        const fixture = await createOfflineFixture()
        const { phone, server, item, owner, admin } = fixture
        phone.controls.updateSettings({ clockOffsetMs: -DAY_MS })
        await phone.submitAction(buildAssignment(item, admin))
        server.applyAction(owner, buildAssignment(item, owner))
        return fixture
    }

    it('is replaced by the state of the server', async () => {
        const { phone, item, owner } = await createConflictFixture()

        await phone.setOnline(true)

        expect((await phone.findItem(item)).item.holderId).toBe(owner.id)
    })

    it('stays in the outbox with its reason', async () => {
        const { phone } = await createConflictFixture()

        await phone.setOnline(true)
        await phone.restartApp()

        expect(phone.listOutbox()).toMatchObject([
            { status: 'refused', reason: 'already_assigned' },
        ])
    })

    it('does not block the next action', async () => {
        const { phone, item, listEventTypes } = await createConflictFixture()
        await phone.submitAction(buildRename(item))

        await phone.setOnline(true)

        expect(listEventTypes()).toEqual(['created', 'assigned', 'edited'])
    })
})

describe('a stale action', () => {
    it('does not assign an item that was assigned and returned since', async () => {
        const { phone, server, item, owner, admin } =
            await createOfflineFixture()
        await phone.submitAction(buildAssignment(item, admin))
        const detail = server.applyAction(owner, buildAssignment(item, owner))
        server.applyAction(owner, buildReturn(detail.item))

        await phone.setOnline(true)

        expect(phone.listOutbox()).toMatchObject([
            { reason: 'assignment_changed' },
        ])
    })

    it('does not return a newer assignment', async () => {
        const { phone, server, item, owner, admin } = await createPhoneFixture()
        const { detail } = await phone.submitAction(
            buildAssignment(item, admin),
        )
        const returned = server.applyAction(owner, buildReturn(detail.item))
        server.applyAction(owner, buildAssignment(returned.item, owner))

        await phone.submitAction(buildReturn(detail.item))

        expect(phone.listOutbox()).toMatchObject([
            { reason: 'assignment_changed' },
        ])
    })

    it('does not move an item that has left its origin', async () => {
        const { phone, server, item, owner } = await createPhoneFixture()
        const buildMove = (siteName) => ({
            type: 'move_item',
            itemId: item.id,
            payload: {
                fromSiteId: item.siteId,
                toSiteId: server.addSite(owner, siteName).id,
            },
        })
        server.applyAction(owner, buildMove('Mill Lane'))

        await phone.submitAction(buildMove('Station Road'))

        expect(phone.listOutbox()).toMatchObject([{ reason: 'site_changed' }])
    })

    it('does not overwrite a field that it did not edit', async () => {
        const { phone, server, item, owner } = await createPhoneFixture()
        server.applyAction(owner, {
            type: 'edit_item',
            itemId: item.id,
            payload: { serial: '7731' },
        })

        await phone.submitAction(buildRename(item, 'Drill B'))

        expect((await phone.findItem(item)).item).toMatchObject({
            name: 'Drill B',
            serial: '7731',
        })
    })
})
