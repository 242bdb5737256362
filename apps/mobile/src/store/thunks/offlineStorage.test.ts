import { OTHER_TAG_UID, TAG_UID } from '../../test/renderApp'
import {
    buildAssignment,
    buildFaultReport,
    buildRename,
    createPhoneFixture,
    runTimers,
} from '../../test/startPhone'
import { itemDetailApi } from '../endpoints/itemDetailApi'
import { preferencesSlice } from '../slices/preferences'
import { lookUpTag } from './items'
import { disableOfflineStorage, enableOfflineStorage } from './offlineStorage'

it('offline storage is on by default', () => {
    expect(preferencesSlice.getInitialState().isOfflineStorageOn).toBe(true)
})

describe('disableOfflineStorage', () => {
    it('deletes the cache', async () => {
        const { phone } = await createPhoneFixture()

        await phone.dispatch(disableOfflineStorage())

        expect(phone.countCacheRows()).toBe(0)
    })

    it('is refused while an action is waiting', async () => {
        const { phone, item } = await createPhoneFixture({ isOnline: false })
        await phone.submitAction(buildRename(item))

        await phone.dispatch(disableOfflineStorage())

        expect(phone.getState().preferences.isOfflineStorageOn).toBe(true)
    })

    it('is refused while a photo is waiting', async () => {
        const { phone, server, item } = await createPhoneFixture()
        server.pauseRequests('POST /media')
        await phone.submitAction(
            buildFaultReport(item, [await phone.savePhoto()]),
        )

        await phone.dispatch(disableOfflineStorage())

        expect(phone.getState().preferences.isOfflineStorageOn).toBe(true)
    })

    it('stores nothing from a running sync', async () => {
        const { phone, server, item } = await createPhoneFixture()
        const resumeRequests = server.pauseRequests('GET /sync')
        await phone.submitAction(buildRename(item))

        await phone.dispatch(disableOfflineStorage())
        resumeRequests()
        await runTimers()

        expect(phone.countCacheRows()).toBe(0)
        expect(phone.listOutbox()).toEqual([])
    })

    it('stores nothing from a running tag lookup', async () => {
        const { phone, server, addItem } = await createPhoneFixture()
        addItem({ tagUid: OTHER_TAG_UID })
        const resumeRequests = server.pauseRequests('GET /items/by-tag/:uid')
        const lookup = phone.dispatch(lookUpTag(OTHER_TAG_UID))

        await phone.dispatch(disableOfflineStorage())
        resumeRequests()
        await lookup

        expect(phone.countCacheRows()).toBe(0)
    })
})

describe('with storage off', () => {
    const createFixture = () =>
        createPhoneFixture({ isOfflineStorageOn: false })

    it('keeps items in memory only', async () => {
        const { phone, item } = await createFixture()

        await phone.dispatch(lookUpTag(TAG_UID))
        await phone.submitAction(buildRename(item))

        expect(phone.countCacheRows()).toBe(0)
        expect(phone.listOutbox()).toEqual([])
    })

    it('returns the reason of a 409', async () => {
        const { phone, server, item, owner, admin } = await createFixture()
        server.applyAction(owner, buildAssignment(item, owner))

        const result = await phone.submitAction(buildAssignment(item, admin))

        expect(result.failure.reason).toBe('already_assigned')
    })

    it('stores no conflict for a 409', async () => {
        const { phone, server, item, owner, admin } = await createFixture()
        server.applyAction(owner, buildAssignment(item, owner))

        await phone.submitAction(buildAssignment(item, admin))

        expect(server.callRoute(owner, 'GET', '/conflicts').rows).toEqual([])
    })

    it('reloads the item after a 409 without waiting for a sync', async () => {
        const { phone, server, item, owner, admin } = await createFixture()
        const { findItem } = itemDetailApi.endpoints
        await phone.dispatch(findItem.initiate(item.id))
        server.applyAction(owner, buildAssignment(item, owner))
        server.pauseRequests('GET /me')

        await phone.submitAction(buildAssignment(item, admin))

        expect(
            findItem.select(item.id)(phone.getState()).data.item.holderId,
        ).toBe(owner.id)
    })
})

describe('enableOfflineStorage', () => {
    it('fills the cache', async () => {
        const { phone, item } = await createPhoneFixture({
            isOfflineStorageOn: false,
        })

        phone.dispatch(enableOfflineStorage())
        await runTimers()

        expect(await phone.findItem(item)).toMatchObject({ item })
    })

    it('while offline fails a write as offline, not as an unknown item', async () => {
        const { phone, item } = await createPhoneFixture({
            isOfflineStorageOn: false,
            isOnline: false,
        })
        phone.dispatch(enableOfflineStorage())

        const result = await phone.submitAction(buildRename(item))

        expect(result.failure.code).toBe('offline')
    })
})
