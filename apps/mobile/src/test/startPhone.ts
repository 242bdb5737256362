import { createSamplePhotoUri, createStandIns } from '@tapcrib/dev/stand-ins'
import { cacheInfo, itemRows, outbox, responses, snapshots } from '../db/schema'
import { createAppStore } from '../store/createAppStore'
import { preferencesChanged } from '../store/slices/preferences'
import { submitActions } from '../store/thunks/items'
import { startSession } from '../store/thunks/session'
import { startBackgroundWork } from '../store/thunks/sync'
import { createTeam, getDateInDays, TAG_UID } from './renderApp'

export const POLL_INTERVAL_MS = 15_000

/** Lets the work that is due finish. The default is far below any retry delay. */
export function runTimers(durationMs = 20) {
    return jest.advanceTimersByTimeAsync(durationMs)
}

export function buildAssignment(item, holder) {
    const payload = {
        holderId: holder.id,
        dueAt: getDateInDays(1),
        previousAssignmentId: item.assignmentId,
    }
    return { type: 'assign_item', itemId: item.id, payload }
}

export function buildReturn({ id, assignmentId }) {
    return {
        type: 'return_item',
        itemId: id,
        payload: { condition: 'ok', assignmentId },
    }
}

export function buildRename(item, name = 'Drill B') {
    return { type: 'edit_item', itemId: item.id, payload: { name } }
}

export function buildFaultReport(item, photoKeys = []) {
    const payload = { type: 'fault', description: 'The chuck slips', photoKeys }
    return { type: 'open_maintenance_report', itemId: item.id, payload }
}

/** Runs the store and its loops without screens, on fake timers. `member` is signed in and synced. */
export async function startPhone({ server }, member, preferences = {}) {
    const { services, controls } = await createStandIns({
        apiUrl: server.apiUrl,
        fetch: server.fetch,
    })
    jest.useFakeTimers({ now: new Date(`${getDateInDays(0)}T12:00:00Z`) })
    let store = await createAppStore(services)
    let stopBackgroundWork = store.dispatch(startBackgroundWork())
    const getDependencies = () =>
        store.dispatch((_dispatch, _getState, dependencies) => dependencies)
    const listRows = (table) => services.database.select().from(table).all()

    const phone = {
        services,
        controls,
        dispatch: (action) => store.dispatch(action),
        getState: () => store.getState(),
        getRepository: () => getDependencies().getRepository(),
        findItem: async ({ id }) =>
            (await phone.getRepository().findItems([id]))[0],
        async listItemNames() {
            const { rows } = await phone.getRepository().listItems({})
            return rows.map(({ name }) => name)
        },
        listOutbox: () => listRows(outbox),
        countCacheRows: () =>
            [cacheInfo, snapshots, itemRows, responses].flatMap(listRows)
                .length,
        /** Sends a request as a screen would, and ignores its failure. */
        async sendRequest(method, path) {
            await getDependencies()
                .apiClient.sendRequest(method, path)
                .catch(() => null)
            await runTimers()
        },
        async submitAction(draft) {
            const [result] = await store.dispatch(
                submitActions([{ id: services.createId(), ...draft }]),
            )
            await runTimers()
            return result
        },
        async savePhoto() {
            const photoKey = services.createId()
            await services.photoFiles.saveFile(photoKey, createSamplePhotoUri())
            return photoKey
        },
        async signIn({ email }) {
            await store.dispatch(
                startSession(email, server.createSession(email)),
            )
            await runTimers()
        },
        async setOnline(isOnline: boolean) {
            controls.updateSettings({ isOnline })
            await runTimers()
        },
        async restartApp() {
            stopBackgroundWork()
            store = await createAppStore(services)
            stopBackgroundWork = store.dispatch(startBackgroundWork())
            await runTimers()
        },
    }
    store.dispatch(preferencesChanged(preferences))
    await phone.signIn(member)
    return phone
}

/** Returns a team with one item, and the admin's phone. */
export async function createPhoneFixture({
    isOnline = true,
    isOfflineStorageOn = true,
} = {}) {
    const team = createTeam()
    const item = team.addItem({ tagUid: TAG_UID })
    const phone = await startPhone(team, team.admin, { isOfflineStorageOn })
    await phone.setOnline(isOnline)
    return {
        ...team,
        item,
        phone,
        countRequests: (pattern) => team.server.listRequests(pattern).length,
        /** Returns the types of the item's events on the server, oldest first. */
        listEventTypes: () =>
            team
                .getItemDetail(item.id)
                .events.map(({ type }) => type)
                .reverse(),
    }
}
