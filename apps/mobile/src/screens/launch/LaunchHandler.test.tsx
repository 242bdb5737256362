import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import {
    advanceTime,
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

describe('a tag link', () => {
    it('opens the item while the app is running', async () => {
        const team = createTeam()
        const item = team.addItem({ tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })

        await app.runControl(() =>
            router.navigate(`/t/${TAG_UID.toLowerCase()}`),
        )

        expect(app.getPathname()).toBe(`/items/${item.id}`)
    })

    it('asks before it returns an assigned item', async () => {
        const team = createTeam()
        const item = team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })

        await renderApp(team, { member: team.siteWorker, url: `/t/${TAG_UID}` })

        expect(await screen.findByText('Return?')).toBeVisible()
        expect(team.getItemDetail(item.id).item.status).toBe('assigned')
    })

    it('closes an open sheet', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })
        team.addItem({ tagUid: OTHER_TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })
        await app.tapTag(TAG_UID)

        await app.runControl(() => router.navigate(`/t/${OTHER_TAG_UID}`))
        await app.pressButton('Back')

        expect(app.getPathname()).toBe('/')
    })

    it('leads to Scan if its UID is malformed', async () => {
        const team = createTeam()

        const app = await renderApp(team, {
            member: team.admin,
            url: '/t/hello',
        })

        expect(app.getPathname()).toBe('/')
    })
})

it('opens the tab of the shortcut that started the app', async () => {
    const team = createTeam()

    const app = await renderApp(team, {
        member: team.siteWorker,
        launchShortcutHref: '/my-tools',
    })

    expect(app.getPathname()).toBe('/my-tools')
})

it('closes the deep link that started the app when a shortcut opens a tab', async () => {
    const team = createTeam()
    const app = await renderApp(team, { member: team.admin, url: '/export' })

    await app.runControl(() => app.controls.openShortcut('/my-tools'))

    expect(app.getPathname()).toBe('/my-tools')
    expect(router.canDismiss()).toBe(false)
})

describe('reminders', () => {
    async function renderHolderApp(preferences = {}) {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })
        const app = await renderApp(team, {
            member: team.siteWorker,
            preferences,
        })
        return {
            team,
            app,
            countReminders: () =>
                app.controls.getRecords().scheduledNotifications.length,
        }
    }

    it('need no permission while the member holds nothing', async () => {
        const team = createTeam()

        const app = await renderApp(team, { member: team.siteWorker })

        expect(app.controls.getSettings().notificationPermission).toBe(
            'undetermined',
        )
    })

    it('are scheduled when the member holds an item', async () => {
        const { countReminders } = await renderHolderApp()

        expect(countReminders()).toBeGreaterThan(0)
    })

    it('are not scheduled while the preference is off', async () => {
        const { countReminders } = await renderHolderApp({
            areRemindersOn: false,
        })

        expect(countReminders()).toBe(0)
    })

    it('end with the return of the last item', async () => {
        const { app, countReminders } = await renderHolderApp()

        await app.tapTag(TAG_UID)
        await app.pressButton('Return')

        expect(countReminders()).toBe(0)
    })

    it('end with the membership', async () => {
        const { team, countReminders } = await renderHolderApp()

        team.server.callRoute(
            team.owner,
            'DELETE',
            `/members/${team.siteWorker.id}`,
        )
        await advanceTime(15_000)

        expect(countReminders()).toBe(0)
    })
})
