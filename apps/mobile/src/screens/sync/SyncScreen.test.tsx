import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import {
    advanceTime,
    createTeam,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

async function pressStorageSwitch(app) {
    await app.user.press(
        screen.getByRole('switch', { name: /Offline storage/ }),
    )
    await advanceTime()
}

function openRoute(app, href) {
    return app.runControl(() => router.navigate(href))
}

/** Returns an offline app whose queue holds the return of "Drill A". */
async function queueReturn({ note = '' } = {}) {
    const team = createTeam()
    team.addAssignedItem(team.admin, { tagUid: TAG_UID })
    const app = await renderApp(team, {
        member: team.admin,
        settings: { isOnline: false },
    })
    await app.tapTag(TAG_UID)
    await app.user.paste(screen.getByLabelText('Note (optional)'), note)
    await app.pressButton('Return')
    return { ...team, app }
}

describe('Sync', () => {
    async function openRefusedReturn(options = {}) {
        const { app, server } = await queueReturn(options)
        server.setConflict('not_assigned')
        await openRoute(app, '/sync')
        await app.updateSettings({ isOnline: true })
        return app
    }

    it('shows the time of the last sync', async () => {
        const team = createTeam()

        await renderApp(team, { member: team.siteWorker, url: '/sync' })

        expect(screen.getByText(/^Last synced today at/)).toBeVisible()
    })

    it('lists a waiting action', async () => {
        const { app } = await queueReturn()

        await openRoute(app, '/sync')

        expect(screen.getByText(/^Return OK/)).toBeVisible()
    })

    it('sends the queue on "Sync now"', async () => {
        const { app, server } = await queueReturn()
        await openRoute(app, '/sync')
        server.failRequests('POST /sync', { code: 'unavailable' }, { count: 1 })
        await app.updateSettings({ isOnline: true })

        await app.pressButton('Sync now')

        expect(screen.getByText('Everything is synced')).toBeVisible()
    })

    it('shows a refused action with its reason and text', async () => {
        await openRefusedReturn({ note: 'Battery is weak' })

        expect(screen.getByText('It was no longer assigned')).toBeVisible()
        expect(screen.getByText('“Battery is weak”')).toBeVisible()
    })

    it('dismisses a refused action without text at once', async () => {
        const app = await openRefusedReturn()

        await app.pressButton('Dismiss Drill A')

        expect(screen.getByText('Everything is synced')).toBeVisible()
    })

    it('asks before it dismisses typed text', async () => {
        const app = await openRefusedReturn({ note: 'Battery is weak' })

        await app.pressButton('Dismiss Drill A')

        expect(screen.getByText('Discard for good?')).toBeOnTheScreen()
    })
})

describe('the offline storage switch', () => {
    it('states what is waiting instead of turning off', async () => {
        const { app } = await queueReturn()
        await openRoute(app, '/settings')

        await pressStorageSwitch(app)

        expect(
            screen.getByText(/^1 change or photo has not been sent/),
        ).toBeOnTheScreen()
    })

    it('turns off after the confirmation', async () => {
        const team = createTeam()
        const app = await renderApp(team, {
            member: team.admin,
            url: '/settings',
        })

        await pressStorageSwitch(app)
        await app.pressButton('Turn off')

        expect(
            screen.getByRole('switch', { name: /Offline storage/ }),
        ).not.toBeChecked()
    })
})

it('a retried write reuses its action id with storage off', async () => {
    const team = createTeam()
    team.addAssignedItem(team.admin, { tagUid: TAG_UID })
    const app = await renderApp(team, {
        member: team.admin,
        preferences: { isOfflineStorageOn: false },
    })
    const route = 'POST /items/:id/return'
    team.server.failRequests(route, 'lost_response', { count: 1 })
    await app.tapTag(TAG_UID)

    await app.pressButton('Return')
    await app.pressButton('Return')

    const [firstKey, secondKey] = team.server
        .listRequests(route)
        .map(({ headers }) => headers['idempotency-key'])
    expect(secondKey).toBe(firstKey)
    expect(screen.getByText('Drill A returned.')).toBeOnTheScreen()
})

describe('a removed member', () => {
    async function removeMemberWithQueue() {
        const { app, server, owner, admin } = await queueReturn()
        server.callRoute(owner, 'DELETE', `/members/${admin.id}`)
        await app.updateSettings({ isOnline: true })
        await advanceTime()
        return app
    }

    it('sees what was not sent', async () => {
        await removeMemberWithQueue()

        expect(screen.getByText('Drill A')).toBeVisible()
    })

    it('can discard it', async () => {
        const app = await removeMemberWithQueue()

        await app.pressButton('Discard unsent work')
        await app.pressButton('Discard')

        expect(screen.queryByText('Not sent')).toBeNull()
    })
})

describe('the audit log offline', () => {
    async function reopenAuditLogOffline() {
        const team = createTeam()
        team.addItem()
        const app = await renderApp(team, { member: team.admin })
        await openRoute(app, '/audit-log')
        await app.runControl(() => router.back())
        await app.updateSettings({ isOnline: false })
        // The query leaves the memory cache, so only SQLite has the events.
        await advanceTime(61_000)
        await openRoute(app, '/audit-log')
        return app
    }

    it('shows what was last loaded, with its time', async () => {
        await reopenAuditLogOffline()

        expect(screen.getByText('Drill A created')).toBeVisible()
        expect(screen.getByText(/^Offline\. Last loaded/)).toBeVisible()
    })

    it('reloads after reconnecting', async () => {
        const app = await reopenAuditLogOffline()

        await app.updateSettings({ isOnline: true })

        expect(screen.queryByText(/Last loaded/)).toBeNull()
    })
})
