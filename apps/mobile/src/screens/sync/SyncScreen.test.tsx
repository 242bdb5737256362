import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import {
    advanceTime,
    createTeam,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'
import { buildAssignment } from '../../test/startPhone'

async function pressControl(app, name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }))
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
    await pressControl(app, 'Return')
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

        await pressControl(app, 'Sync now')

        expect(screen.getByText('Everything is synced')).toBeVisible()
    })

    it('shows a refused action with its reason and text', async () => {
        await openRefusedReturn({ note: 'Battery is weak' })

        expect(screen.getByText('It was no longer assigned')).toBeVisible()
        expect(screen.getByText('“Battery is weak”')).toBeVisible()
    })

    it('dismisses a refused action without text at once', async () => {
        const app = await openRefusedReturn()

        await pressControl(app, 'Dismiss Drill A')

        expect(screen.getByText('Everything is synced')).toBeVisible()
    })

    it('asks before it dismisses typed text', async () => {
        const app = await openRefusedReturn({ note: 'Battery is weak' })

        await pressControl(app, 'Dismiss Drill A')

        expect(screen.getByText('Discard for good?')).toBeOnTheScreen()
    })
})

describe('the offline storage switch', () => {
    it('states what is waiting instead of turning off', async () => {
        const { app } = await queueReturn()
        await openRoute(app, '/settings')

        await pressControl(app, /Offline storage/, 'switch')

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

        await pressControl(app, /Offline storage/, 'switch')
        await pressControl(app, 'Turn off')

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

    await pressControl(app, 'Return')
    await pressControl(app, 'Return')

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

        await pressControl(app, 'Discard unsent work')
        await pressControl(app, 'Discard')

        expect(screen.queryByText('Not sent')).toBeNull()
    })
})

describe('Conflicts', () => {
    async function openConflicts(role = 'admin') {
        const team = createTeam()
        const item = team.addAssignedItem(team.siteWorker)
        const action = {
            ...buildAssignment(item, team.officeWorker),
            id: crypto.randomUUID(),
            at: item.updatedAt,
            deviceId: 'office-phone',
        }
        team.server.callRoute(team.officeWorker, 'POST', '/sync', {
            actions: [action],
        })
        return {
            ...team,
            app: await renderApp(team, {
                member: team[role],
                url: '/conflicts',
            }),
        }
    }

    it('shows the recorded and the refused change', async () => {
        const { siteWorker, officeWorker } = await openConflicts()

        expect(
            screen.getByText(`Assigned to ${siteWorker.displayName}`),
        ).toBeVisible()
        expect(
            screen.getByText(`Assign to ${officeWorker.displayName}`),
        ).toBeVisible()
    })

    it('moves a reviewed conflict to Reviewed', async () => {
        const { app, admin } = await openConflicts()

        await pressControl(app, 'Mark reviewed: Drill A')
        await pressControl(app, 'Reviewed', 'radio')

        expect(
            screen.getByText(`Reviewed by ${admin.displayName}`),
        ).toBeVisible()
    })

    it('shows a failed review on its card', async () => {
        const { app, server } = await openConflicts()
        server.failRequests('POST /conflicts/:id/review', {
            code: 'unavailable',
        })

        await pressControl(app, 'Mark reviewed: Drill A')

        expect(screen.getByText(/^The server is not available/)).toBeVisible()
    })

    it('needs a connection and says so', async () => {
        const { app } = await openConflicts()

        await app.updateSettings({ isOnline: false })

        expect(
            screen.getByText('You are offline. This needs a connection.'),
        ).toBeVisible()
        expect(
            screen.getByRole('button', { name: 'Mark reviewed: Drill A' }),
        ).toBeDisabled()
    })

    it('is not available to an office worker', async () => {
        await openConflicts('officeWorker')

        expect(screen.getByText('Not available for your role')).toBeVisible()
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
