import {
    buildFaultReport,
    buildRename,
    createPhoneFixture,
    POLL_INTERVAL_MS,
    runTimers,
} from '../../test/startPhone'
import { disableOfflineStorage } from '../thunks/offlineStorage'
import { signOut } from '../thunks/session'

describe('an expired session', () => {
    async function createExpiredFixture() {
        const fixture = await createPhoneFixture()
        const { phone, server, item } = fixture
        server.expireSession(phone.getState().session.token)
        await phone.submitAction(buildRename(item))
        await phone.restartApp()
        return fixture
    }

    it('keeps the queue until the member signs in again', async () => {
        const { phone, admin, item, getItemDetail } =
            await createExpiredFixture()

        await phone.signIn(admin)

        expect(getItemDetail(item.id).events[0]).toMatchObject({
            type: 'edited',
            actorId: admin.id,
        })
    })

    it('does not send the queue as another member', async () => {
        const { phone, owner, listEventTypes } = await createExpiredFixture()

        await phone.signIn(owner)

        expect(listEventTypes()).toEqual(['created'])
    })

    it('does not show the queue to another member', async () => {
        const { phone, owner } = await createExpiredFixture()

        await phone.signIn(owner)

        expect(phone.getState().sync.waitingItemIds).toEqual([])
    })

    it('keeps the queue when another member signs out', async () => {
        const { phone, owner } = await createExpiredFixture()
        await phone.signIn(owner)

        await phone.dispatch(signOut())

        expect(phone.listOutbox()).toMatchObject([{ status: 'waiting' }])
    })

    it('sends the queue although another member turned storage off', async () => {
        const { phone, owner, admin, listEventTypes } =
            await createExpiredFixture()
        await phone.signIn(owner)
        await phone.dispatch(disableOfflineStorage())
        await phone.dispatch(signOut())

        await phone.signIn(admin)

        expect(listEventTypes()).toEqual(['created', 'edited'])
        expect(phone.listOutbox()).toEqual([])
    })
})

describe('the queue of a removed member', () => {
    async function createRemovedFixture() {
        const fixture = await createPhoneFixture({ isOnline: false })
        const { phone, server, item, owner, admin } = fixture
        await phone.submitAction(buildRename(item))
        server.callRoute(owner, 'DELETE', `/members/${admin.id}`)
        return fixture
    }

    it('stops and stays listed', async () => {
        const { phone } = await createRemovedFixture()

        await phone.setOnline(true)

        expect(phone.listOutbox()).toMatchObject([
            { status: 'refused', reason: 'membership_ended' },
        ])
    })

    it('does not reach an organisation that the user joined on another phone', async () => {
        const { phone, server, admin } = await createRemovedFixture()
        const { owner: newMember } = server.createOrganisation({
            email: admin.email,
        })

        await phone.setOnline(true)

        expect(server.callRoute(newMember, 'GET', '/conflicts').rows).toEqual(
            [],
        )
    })
})

describe.each([
    ['sign-out', ({ phone }) => phone.dispatch(signOut())],
    [
        'removal',
        async ({ phone, server, owner, admin }) => {
            server.callRoute(owner, 'DELETE', `/members/${admin.id}`)
            await phone.sendRequest('GET', '/events')
        },
    ],
])('%s', (_name, endAccess) => {
    it('deletes the cache', async () => {
        const fixture = await createPhoneFixture()

        await endAccess(fixture)

        expect(fixture.phone.countCacheRows()).toBe(0)
    })

    it('deletes the cached photos', async () => {
        const fixture = await createPhoneFixture()
        const { phone, item } = fixture
        await phone.submitAction(
            buildFaultReport(item, [await phone.savePhoto()]),
        )
        const { imageCacheClearCount } = phone.controls.getRecords()

        await endAccess(fixture)

        expect(phone.services.photoFiles.listKeys()).toEqual([])
        expect(phone.controls.getRecords().imageCacheClearCount).toBe(
            imageCacheClearCount + 1,
        )
    })

    it('discards the response of a running pull', async () => {
        const fixture = await createPhoneFixture()
        const { phone, server, admin } = fixture
        const page = server.callRoute(admin, 'GET', '/sync')
        server.answerRequests('GET /sync', () => page)
        const resumeRequests = server.pauseRequests('GET /sync')
        await runTimers(POLL_INTERVAL_MS)

        await endAccess(fixture)
        resumeRequests()
        await runTimers()

        expect(phone.countCacheRows()).toBe(0)
        expect(phone.getState().sync).toMatchObject({
            isSyncing: false,
            failure: null,
        })
    })
})
