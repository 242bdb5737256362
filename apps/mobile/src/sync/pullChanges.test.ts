import { itemApi } from '../store/endpoints/itemApi'
import { lookUpTag } from '../store/thunks/items'
import { createTeam, TAG_UID } from '../test/renderApp'
import {
    buildFaultReport,
    buildRename,
    buildReturn,
    createPhoneFixture,
    POLL_INTERVAL_MS,
    runTimers,
    startPhone,
} from '../test/startPhone'

/** Answers `pageCount` pull requests and fails the later ones. Returns a function that ends the failures. */
function failLaterPulls(server, member, pageCount = 1) {
    let answerCount = 0
    const restoreRequests = server.failRequests('GET /sync', 'offline')
    const removeAnswer = server.answerRequests('GET /sync', ({ query }) => {
        answerCount++
        if (answerCount === pageCount) {
            removeAnswer()
        }
        return server.callRoute(
            member,
            'GET',
            `/sync?${new URLSearchParams(query)}`,
        )
    })
    return restoreRequests
}

it('keeps showing an applied action until the pull delivers it', async () => {
    const { phone, server, item } = await createPhoneFixture()
    server.pauseRequests('GET /sync')

    await phone.submitAction(buildRename(item, 'Drill B'))

    expect(await phone.listItemNames()).toEqual(['Drill B'])
    expect(phone.getState().sync.waitingItemIds).toEqual([])
})

it('replays a waiting action over a pulled change', async () => {
    const { phone, server, item, owner } = await createPhoneFixture()
    server.applyAction(owner, buildFaultReport(item))
    server.pauseRequests('POST /sync')
    const resumePull = server.pauseRequests('GET /sync')
    await runTimers(POLL_INTERVAL_MS)
    await phone.submitAction(buildRename(item))

    resumePull()
    await runTimers()

    const { events } = await phone.findItem(item)
    expect(events.map(({ type }) => type)).toEqual([
        'edited',
        'maintenance_opened',
        'created',
    ])
})

it('shows every stored page after a long pull fails', async () => {
    const team = await createPhoneFixture()
    const { countItems } = itemApi.endpoints
    await team.phone.dispatch(countItems.initiate({}))
    Array.from({ length: 700 }).forEach(() => team.addItem())
    failLaterPulls(team.server, team.admin, 3)

    await runTimers(POLL_INTERVAL_MS)

    expect(countItems.select({})(team.phone.getState()).data).toMatchObject({
        available: 1 + 3 * 200,
    })
})

describe('an interrupted first sync', () => {
    async function createInterruptedFixture() {
        const team = createTeam()
        Array.from({ length: 200 }).forEach(() => team.addItem())
        team.addItem({ tagUid: TAG_UID })
        const restoreRequests = failLaterPulls(team.server, team.admin)
        return {
            ...team,
            restoreRequests,
            phone: await startPhone(team, team.admin),
        }
    }

    it('reports its progress', async () => {
        const { phone } = await createInterruptedFixture()

        expect(phone.getState().sync.progress).toEqual({
            loadedCount: 200,
            totalCount: 201,
        })
    })

    it('resumes at its cursor after a restart', async () => {
        const { phone, server, restoreRequests } =
            await createInterruptedFixture()
        restoreRequests()

        await phone.restartApp()

        expect(await phone.getRepository().countItems({})).toMatchObject({
            available: 201,
        })
        expect(
            server
                .listRequests('GET /sync')
                .filter(({ query }) => !query.cursor),
        ).toHaveLength(1)
    })

    it('reports a missing tag as not_cached', async () => {
        const { phone } = await createInterruptedFixture()

        expect(await phone.dispatch(lookUpTag(TAG_UID))).toEqual({
            status: 'not_cached',
        })
    })
})

describe('a cache reset', () => {
    it('removes the items that the new role may not read', async () => {
        const { phone, server, owner, admin } = await createPhoneFixture()
        const homeSiteId = server.addSite(owner, 'Mill Lane').id
        server.callRoute(owner, 'PATCH', `/members/${admin.id}`, {
            role: 'site',
            homeSiteId,
        })

        await runTimers(POLL_INTERVAL_MS)

        expect(await phone.listItemNames()).toEqual([])
    })

    it('keeps an action that was queued meanwhile', async () => {
        const { phone, server, item, owner, admin, listEventTypes } =
            await createPhoneFixture()
        server.callRoute(owner, 'PATCH', `/members/${admin.id}`, {
            role: 'office',
        })
        const resumePull = server.pauseRequests('GET /sync')
        await runTimers(POLL_INTERVAL_MS)
        await phone.submitAction(buildFaultReport(item))

        resumePull()
        await runTimers()

        expect(listEventTypes()).toEqual(['created', 'maintenance_opened'])
    })

    it('sends an applied action again, for a server that was restored from a backup', async () => {
        const { phone, server, item, owner, admin } = await createPhoneFixture()
        server.callRoute(owner, 'PATCH', `/members/${admin.id}`, {
            role: 'office',
        })

        await phone.submitAction(buildFaultReport(item))

        const [firstPush, secondPush] = server.listRequests('POST /sync')
        expect(secondPush.body).toEqual(firstPush.body)
    })

    it('leaves a usable cache if the connection drops before the first page', async () => {
        const { phone, server, owner, admin } = await createPhoneFixture()
        server.callRoute(owner, 'PATCH', `/members/${admin.id}`, {
            role: 'office',
        })
        failLaterPulls(server, admin)

        await runTimers(POLL_INTERVAL_MS)

        expect(await phone.listItemNames()).toEqual(['Drill A'])
    })
})

describe('a return by a site worker away from the home site', () => {
    async function createReturnFixture() {
        const team = createTeam()
        const siteId = team.server.addSite(team.owner, 'Mill Lane').id
        const item = team.addAssignedItem(team.siteWorker, { siteId })
        const phone = await startPhone(team, team.siteWorker)
        await phone.submitAction(buildReturn(item))
        return { ...team, item, phone }
    }

    it('removes the item from the phone', async () => {
        const { phone } = await createReturnFixture()

        expect(await phone.listItemNames()).toEqual([])
    })

    it('still allows the damage report', async () => {
        const { phone, item, getItemDetail } = await createReturnFixture()

        await phone.submitAction(buildFaultReport(item))

        expect(getItemDetail(item.id).maintenanceReports).toHaveLength(1)
    })
})
