import {
    buildFaultReport,
    buildRename,
    createPhoneFixture,
    POLL_INTERVAL_MS,
    runTimers,
} from '../../test/startPhone'
import { itemApi } from '../endpoints/itemApi'
import { syncRequested } from '../slices/sync'
import { signOut } from '../thunks/session'
import { requestSyncAndWait } from '../thunks/sync'

const MINUTE_MS = 60_000
/** The shortest delays are 1, 2, 4, 8, 16 and 30 seconds. */
const MAX_RETRIES_IN_FIRST_MINUTE = 5

describe('a sync starts', () => {
    it.each([
        [
            'after a write',
            ({ phone, item }) => phone.submitAction(buildRename(item)),
        ],
        ['on foreground', ({ phone }) => phone.controls.setForeground(true)],
        ['on request', ({ phone }) => phone.dispatch(syncRequested())],
        ['after the poll interval', () => runTimers(POLL_INTERVAL_MS)],
    ])('%s', async (_name, triggerSync) => {
        const fixture = await createPhoneFixture()

        await triggerSync(fixture)
        await runTimers()

        expect(fixture.countRequests('GET /sync')).toBe(2)
    })

    it('when the system reports a connection', async () => {
        const { phone, countRequests } = await createPhoneFixture({
            isOnline: false,
        })

        await phone.setOnline(true)

        expect(countRequests('GET /sync')).toBe(2)
    })

    it('when the request of a screen succeeds after an outage', async () => {
        const { phone, server, item } = await createPhoneFixture()
        server.setOffline(true)
        await phone.submitAction(buildRename(item))
        server.setOffline(false)

        await phone.sendRequest('GET', '/events')

        expect(phone.listOutbox()).toEqual([])
    })
})

describe('no sync starts', () => {
    it('on a timer in the background', async () => {
        const { phone, countRequests } = await createPhoneFixture()
        phone.controls.setForeground(false)
        await runTimers(POLL_INTERVAL_MS)
        const requestCount = countRequests()

        await runTimers(10 * MINUTE_MS)

        expect(countRequests()).toBe(requestCount)
    })

    it('after a 401', async () => {
        const { phone, server, countRequests } = await createPhoneFixture()
        server.expireSession(phone.getState().session.token)

        await runTimers(10 * MINUTE_MS)

        expect(countRequests('GET /sync')).toBe(2)
    })

    it('while another is running', async () => {
        const { phone, server, item, countRequests } =
            await createPhoneFixture()
        server.pauseRequests('POST /sync')

        await phone.submitAction(buildRename(item, 'Drill B'))
        await phone.submitAction(buildRename(item, 'Drill C'))

        expect(countRequests('POST /sync')).toBe(1)
    })
})

it('clears the offline state and the failure after a successful sync', async () => {
    const { phone } = await createPhoneFixture({ isOnline: false })
    await runTimers(POLL_INTERVAL_MS)

    await phone.setOnline(true)

    expect(phone.getState().sync).toMatchObject({
        isOnline: true,
        failure: null,
    })
})

it('sends an action that was queued during a sync as soon as that sync ends', async () => {
    const { phone, server, item, getItemDetail } = await createPhoneFixture()
    const resumeRequests = server.pauseRequests('GET /sync')
    await phone.submitAction(buildRename(item, 'Drill B'))
    await phone.submitAction(buildRename(item, 'Drill C'))

    resumeRequests()
    await runTimers()

    expect(getItemDetail(item.id).item.name).toBe('Drill C')
})

describe('backoff', () => {
    it.each(['offline', { code: 'forbidden' }, { code: 'internal_error' }])(
        'applies to a push that fails with %j',
        async (failure) => {
            const { phone, server, item, countRequests } =
                await createPhoneFixture()
            server.failRequests('POST /sync', failure)
            await phone.submitAction(buildRename(item))

            await runTimers(MINUTE_MS)

            expect(countRequests('POST /sync')).toBeLessThanOrEqual(
                1 + MAX_RETRIES_IN_FIRST_MINUTE,
            )
        },
    )

    it('has no retry limit', async () => {
        const { phone, server, item, listEventTypes } =
            await createPhoneFixture()
        server.failRequests('POST /sync', 'offline', { count: 30 })
        await phone.submitAction(buildRename(item))

        await runTimers(30 * MINUTE_MS)

        expect(listEventTypes()).toEqual(['created', 'edited'])
    })

    it('applies to uploads that fail while syncs succeed', async () => {
        const { phone, server, item, countRequests } =
            await createPhoneFixture()
        server.failRequests('POST /media', 'offline')
        await phone.submitAction(
            buildFaultReport(item, [await phone.savePhoto()]),
        )

        await runTimers(MINUTE_MS)

        expect(countRequests('POST /media')).toBeGreaterThan(1)
        expect(countRequests('POST /media')).toBeLessThanOrEqual(
            1 + MAX_RETRIES_IN_FIRST_MINUTE,
        )
    })

    it('ends for uploads on reconnect', async () => {
        const { phone, item } = await createPhoneFixture({ isOnline: false })
        await phone.submitAction(
            buildFaultReport(item, [await phone.savePhoto()]),
        )

        await phone.setOnline(true)

        expect(phone.getState().sync.unsentUploads).toEqual([])
    })
})

it.each(['offline', { code: 'forbidden' }])(
    'repeats a query that fails with %j once per poll',
    async (failure) => {
        const { phone, server, countRequests } = await createPhoneFixture({
            isOfflineStorageOn: false,
        })
        server.failRequests('GET /items/counts', failure)
        phone.dispatch(itemApi.endpoints.countItems.initiate({}))
        phone.dispatch(itemApi.endpoints.listHolders.initiate(undefined))

        await runTimers(2 * POLL_INTERVAL_MS)

        expect(countRequests('GET /items/counts')).toBe(3)
    },
)

it.each([true, false])(
    'loads the new role after a 403 with isOfflineStorageOn %s',
    async (isOfflineStorageOn) => {
        const { phone, server, owner, admin } = await createPhoneFixture({
            isOfflineStorageOn,
        })
        server.callRoute(owner, 'PATCH', `/members/${admin.id}`, {
            role: 'office',
        })

        await phone.sendRequest('GET', '/conflicts')

        expect(phone.getState().session.account.membership.member.role).toBe(
            'office',
        )
    },
)

describe('requestSyncAndWait', () => {
    async function spyOnSyncRequest(phone) {
        const onResolved = jest.fn()
        phone.dispatch(requestSyncAndWait()).then(onResolved)
        await runTimers()
        return onResolved
    }

    it('resolves after a failed sync', async () => {
        const { phone } = await createPhoneFixture({ isOnline: false })

        expect(await spyOnSyncRequest(phone)).toHaveBeenCalled()
    })

    it('is not resolved by a sync that started earlier', async () => {
        const { phone, server } = await createPhoneFixture()
        server.setDelay(1000)
        await runTimers(POLL_INTERVAL_MS)
        const onResolved = await spyOnSyncRequest(phone)

        await runTimers(1000)

        expect(onResolved).not.toHaveBeenCalled()
    })

    it('resolves when a sign-out stops the loop', async () => {
        const { phone, server } = await createPhoneFixture()
        server.pauseRequests('GET /sync')
        const onResolved = await spyOnSyncRequest(phone)

        await phone.dispatch(signOut())
        await runTimers()

        expect(onResolved).toHaveBeenCalled()
    })

    it('resolves while no loop runs', async () => {
        const { phone } = await createPhoneFixture()
        await phone.dispatch(signOut())

        expect(await spyOnSyncRequest(phone)).toHaveBeenCalled()
    })
})
