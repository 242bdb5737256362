import { addCalendarDays, getDateAtOffset, type Role } from '@tapcrib/domain'
import { createMemoryServer } from '@tapcrib/dev/memory-server'
import { createStandIns } from '@tapcrib/dev/stand-ins'
import * as components from '@tapcrib/dev/stand-ins/components'
import { act, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { AppProviders } from '../context/AppProviders'
import { createAppStore } from '../store/createAppStore'
import { preferencesChanged } from '../store/slices/preferences'
import { startSession } from '../store/thunks/session'
import { syncItems } from '../store/thunks/sync'

const NOW = new Date('2027-01-08T12:00:00Z')
const SETTLE_STEP_COUNT = 4

export const TAG_UID = '04A23F1B6C8091'
export const OTHER_TAG_UID = '04B7710E2D5A80'

afterEach(() => {
    jest.useRealTimers()
})

export function getDateInDays(dayCount: number) {
    return addCalendarDays(getDateAtOffset(NOW, 0), dayCount)
}

/** Creates an in-memory server with one site and a member of each role. */
export function createTeam() {
    let serverTime = NOW
    const server = createMemoryServer({ getNow: () => serverTime })
    const { organisation, site, owner } = server.createOrganisation()
    const addMember = (role: Role) => server.addMember(owner, { role })

    /** A negative `dueInDays` makes the item overdue. */
    function addAssignedItem(holder, { dueInDays = 1, ...payload } = {}) {
        const { id: itemId } = server.addItem(owner, payload)
        const assignedAt = `${getDateInDays(Math.min(dueInDays, 0))}T08:00:00.000Z`
        return server.applyAction(
            owner,
            {
                type: 'assign_item',
                itemId,
                payload: {
                    holderId: holder.id,
                    dueAt: getDateInDays(dueInDays),
                },
            },
            assignedAt,
        ).item
    }

    return {
        server,
        organisation,
        site,
        owner,
        admin: addMember('admin'),
        officeWorker: addMember('office'),
        siteWorker: addMember('site'),
        addItem: (payload = {}) => server.addItem(owner, payload),
        addAssignedItem,
        advanceServerTime(durationMs: number) {
            serverTime = new Date(serverTime.getTime() + durationMs)
        },
        getItemDetail: (itemId: string) => server.getItemDetail(owner, itemId),
    }
}

/** Runs the due timers. Each step renders, and the render can start further queries. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs))
    for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
        await act(() => jest.advanceTimersByTimeAsync(1))
    }
}

/**
 * Renders the whole app on stand-ins. With `member`, it is signed in and,
 * unless `isSynced` is false, has completed its first sync.
 */
export async function renderApp(
    { server },
    {
        member = undefined,
        url = '/',
        settings = {},
        preferences = {},
        isSynced = true,
        launchShortcutHref = undefined,
    } = {},
) {
    const { services, controls } = await createStandIns({
        apiUrl: server.apiUrl,
        fetch: server.fetch,
        components,
    })
    const store = await createAppStore(services)
    store.dispatch(preferencesChanged(preferences))
    if (member) {
        await store.dispatch(startSession(member.email, member.token))
    }
    if (member && isSynced) {
        await store.dispatch(syncItems())
    }
    controls.updateSettings(settings)
    if (launchShortcutHref) {
        controls.openShortcut(launchShortcutHref)
    }

    jest.useFakeTimers({ now: NOW })
    const view = renderRouter('./src/app', {
        initialUrl: url,
        wrapper: ({ children }) => (
            <AppProviders services={services}>{children}</AppProviders>
        ),
    })
    await view
    await advanceTime()

    async function runControl(control: () => unknown) {
        await act(control)
        await advanceTime()
    }

    const user = userEvent.setup()

    async function pressElement(role: string, name: string | RegExp) {
        await user.press(screen.getByRole(role, { name }))
        await advanceTime()
    }

    async function fillField(label: string, text: string) {
        await user.paste(screen.getByLabelText(label), text)
        await advanceTime()
    }

    return {
        user,
        pressButton: (name) => pressElement('button', name),
        selectOption: (name) => pressElement('radio', name),
        fillField,
        services,
        controls,
        getPathname: () => view.getPathname(),
        tapTag: (tagUid: string, defect?) =>
            runControl(() => controls.tapTag(tagUid, defect)),
        updateSettings: (changes) =>
            runControl(() => controls.updateSettings(changes)),
        runControl,
    }
}
