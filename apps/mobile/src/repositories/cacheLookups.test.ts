import { itemApi } from '../store/endpoints/itemApi'
import { itemDetailApi } from '../store/endpoints/itemDetailApi'
import { lookUpTag } from '../store/thunks/items'
import { OTHER_TAG_UID, TAG_UID } from '../test/renderApp'
import {
    buildRename,
    createPhoneFixture,
    POLL_INTERVAL_MS,
    runTimers,
} from '../test/startPhone'

describe('a tag that is not in the cache', () => {
    it('is not_cached while offline', async () => {
        const { phone } = await createPhoneFixture({ isOnline: false })

        expect(await phone.dispatch(lookUpTag(OTHER_TAG_UID))).toEqual({
            status: 'not_cached',
        })
    })

    it('is not_cached if the server does not answer', async () => {
        const { phone, server } = await createPhoneFixture()
        server.pauseRequests('GET /items/by-tag/:uid')

        const lookup = phone.dispatch(lookUpTag(OTHER_TAG_UID))
        await runTimers(4000)

        expect(await lookup).toEqual({ status: 'not_cached' })
    })

    it('is not_registered if the server does not have it', async () => {
        const { phone } = await createPhoneFixture()

        expect(await phone.dispatch(lookUpTag(OTHER_TAG_UID))).toEqual({
            status: 'not_registered',
        })
    })

    it('is not_registered if a waiting action unlinked it', async () => {
        const { phone, server, item } = await createPhoneFixture()
        server.pauseRequests('POST /sync')
        await phone.submitAction({
            type: 'edit_item',
            itemId: item.id,
            payload: { tagUid: null },
        })

        expect(await phone.dispatch(lookUpTag(TAG_UID))).toEqual({
            status: 'not_registered',
        })
    })

    it('is fetched, and its item then takes actions offline', async () => {
        const { phone, addItem } = await createPhoneFixture()
        const newItem = addItem({ tagUid: OTHER_TAG_UID })
        await phone.dispatch(lookUpTag(OTHER_TAG_UID))
        await phone.setOnline(false)

        expect(await phone.submitAction(buildRename(newItem))).toMatchObject({
            isAccepted: true,
        })
    })

    it('is dropped again if the next pull does not deliver its item', async () => {
        const { phone, server, admin, addItem } = await createPhoneFixture()
        const page = server.callRoute(admin, 'GET', '/sync')
        server.answerRequests('GET /sync', () => page)
        addItem({ name: 'Ladder', tagUid: OTHER_TAG_UID })
        await phone.dispatch(lookUpTag(OTHER_TAG_UID))

        await runTimers(POLL_INTERVAL_MS)

        expect(await phone.listItemNames()).toEqual(['Drill A'])
    })
})

it('refreshes a list while the lookup of an uncached item is unanswered', async () => {
    const { phone, server, item, addItem } = await createPhoneFixture()
    const { listAllItems } = itemApi.endpoints
    await phone.dispatch(listAllItems.initiate({}))
    server.pauseRequests('GET /items/:id')
    server.pauseRequests('POST /sync')
    phone.dispatch(itemDetailApi.endpoints.findItem.initiate(addItem().id))

    await phone.submitAction(buildRename(item, 'Drill B'))

    expect(listAllItems.select({})(phone.getState()).data).toMatchObject([
        { name: 'Drill B' },
    ])
})
