import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createTeam, renderApp } from '../../test/renderApp'

function renderSettings(team, options = {}) {
    return renderApp(team, { member: team.owner, url: '/settings', ...options })
}

/** Leaves a site worker on Settings, offline and with one queued return. */
async function renderWithUnsentReturn(team) {
    const item = team.addAssignedItem(team.siteWorker, { name: 'Drill A' })
    const app = await renderApp(team, {
        member: team.siteWorker,
        url: `/items/${item.id}/return`,
        settings: { isOnline: false },
    })
    await app.pressButton('Return')
    await app.runControl(() => router.navigate('/settings'))
    return app
}

describe('the rows', () => {
    it.each([
        ['owner', ['Members', 'Sites', 'Delete organisation']],
        ['admin', ['Members', 'Sites']],
        ['officeWorker', []],
        ['siteWorker', []],
    ])(
        'of the %s include the management rows %j',
        async (memberKey, expected) => {
            const team = createTeam()
            await renderSettings(team, { member: team[memberKey] })

            const titles = [
                'Members',
                'Sites',
                'Delete organisation',
                'Sign out',
            ].filter((title) => screen.queryByText(title))

            expect(titles).toEqual([...expected, 'Sign out'])
        },
    )

    it('include the app version', async () => {
        const app = await renderSettings(createTeam())

        expect(screen.getByText(app.services.appVersion)).toBeVisible()
    })
})

describe.each([{ isOfflineStorageOn: true }, { isOfflineStorageOn: false }])(
    'with isOfflineStorageOn $isOfflineStorageOn',
    (preferences) => {
        it('shows a changed display name at once', async () => {
            const team = createTeam()
            const app = await renderSettings(team, {
                member: team.siteWorker,
                preferences,
            })

            await app.pressButton(/Marco Silva/)
            await app.fillField('Your name', 'Marco Rossi')
            await app.pressButton('Save')

            expect(
                screen.getByRole('button', { name: /Marco Rossi/ }),
            ).toBeVisible()
        })

        it('shows a changed organisation name at once', async () => {
            const app = await renderSettings(createTeam(), { preferences })

            await app.pressButton(/Organisation name/)
            await app.fillField('Organisation name', 'Southside')
            await app.pressButton('Save')

            expect(
                screen.getByRole('button', { name: /Southside/ }),
            ).toBeVisible()
        })
    },
)

it('saves a time zone that was found by its country', async () => {
    const team = createTeam()
    const app = await renderSettings(team, { url: '/settings/time-zone' })

    await app.fillField('City or country', 'japan')
    await app.selectOption(/Tokyo/)
    await app.pressButton('Use Tokyo')

    const { organisation } = team.server.callRoute(team.owner, 'GET', '/me')
    expect(organisation.timeZone).toBe('Asia/Tokyo')
})

describe('the language', () => {
    it('changes at once', async () => {
        const app = await renderSettings(createTeam(), {
            url: '/settings/language',
        })

        await app.selectOption('Deutsch')

        expect(screen.getByRole('heading', { name: 'Sprache' })).toBeVisible()
    })

    it("names the phone's language after it changed in the background", async () => {
        const app = await renderSettings(createTeam(), {
            url: '/settings/language',
            preferences: { language: 'en' },
        })

        await app.runControl(() => app.controls.setForeground(false))
        await app.updateSettings({ languageCodes: ['de'] })
        await app.runControl(() => app.controls.setForeground(true))

        expect(
            screen.getByRole('radio', { name: /Phone’s language/ }),
        ).toHaveTextContent(/Deutsch/)
    })

    it('can follow the phone again', async () => {
        const app = await renderSettings(createTeam(), {
            url: '/settings/language',
            preferences: { language: 'de' },
        })

        await app.selectOption(/Sprache des Handys/)

        expect(screen.getByRole('heading', { name: 'Language' })).toBeVisible()
    })
})

describe('signing out', () => {
    it('needs no confirmation without unsent work', async () => {
        const app = await renderSettings(createTeam())

        await app.pressButton('Sign out')

        expect(app.getPathname()).toBe('/sign-in')
    })

    it('states the count of unsent changes first', async () => {
        const app = await renderWithUnsentReturn(createTeam())

        await app.pressButton('Sign out')

        expect(screen.getByText(/^1 change on this phone/)).toBeOnTheScreen()
    })

    it('deletes the token after the confirmation, also offline', async () => {
        const app = await renderWithUnsentReturn(createTeam())

        await app.pressButton('Sign out')
        await app.pressButton('Delete and sign out')

        expect(await app.services.tokenStorage.loadToken()).toBeNull()
    })

    it('asks a removed member about their unsent work', async () => {
        const team = createTeam()
        const app = await renderWithUnsentReturn(team)
        team.server.callRoute(
            team.owner,
            'DELETE',
            `/members/${team.siteWorker.id}`,
        )
        await app.updateSettings({ isOnline: true })

        await app.pressButton('Sign out')

        expect(app.getPathname()).toBe('/welcome')
        expect(screen.getByText(/^1 change on this phone/)).toBeOnTheScreen()
    })
})

describe('deleting the account', () => {
    it('works without a membership', async () => {
        const team = createTeam()
        const email = 'new@example.com'
        const app = await renderApp(team, {
            member: { email, token: team.server.createSession(email) },
        })

        await app.pressButton('Delete account')
        await app.pressButton('Delete')

        expect(team.server.listRequests('DELETE /me')).toHaveLength(1)
        expect(app.getPathname()).toBe('/sign-in')
    })

    it('keeps the session if the request fails', async () => {
        const team = createTeam()
        const app = await renderSettings(team, {
            member: team.admin,
            settings: { isOnline: false },
        })

        await app.pressButton('Delete account')
        await app.pressButton('Delete')

        expect(screen.getByText(/Cannot reach the server/)).toBeOnTheScreen()
        expect(await app.services.tokenStorage.loadToken()).toBe(
            team.admin.token,
        )
    })

    it('leads the last owner to the member list', async () => {
        const app = await renderSettings(createTeam())

        await app.pressButton('Delete account')
        await app.pressButton('Choose another owner')

        expect(app.getPathname()).toBe('/members')
    })
})

describe('deleting the organisation', () => {
    const url = '/settings/delete-organisation'

    async function submitName(app, name) {
        await app.fillField('Organisation name', name)
        await app.pressButton('Delete everything')
    }

    it('sends no request for a wrong name', async () => {
        const team = createTeam()
        const app = await renderSettings(team, { url })

        await submitName(app, 'Northside')

        expect(
            screen.getByText('This is not the organisation’s name'),
        ).toBeOnTheScreen()
        expect(team.server.listRequests('DELETE /orgs/:id')).toEqual([])
    })

    it('leads to Create or join without the removal notice', async () => {
        const app = await renderSettings(createTeam(), { url })

        await submitName(app, 'Northside Builders')

        expect(screen.getByText('Create or join')).toBeVisible()
        expect(screen.queryByText('You are no longer a member')).toBeNull()
    })
})

describe('without a session', () => {
    it('the privacy policy names the server', async () => {
        const team = createTeam()
        await renderApp(team, { url: '/privacy' })

        expect(screen.getByText(/sends data only to/)).toHaveTextContent(
            new URL(team.server.apiUrl).host,
            { exact: false },
        )
    })

    it('the privacy policy follows the language', async () => {
        await renderApp(createTeam(), {
            url: '/privacy',
            preferences: { language: 'de' },
        })

        expect(
            screen.getByText(/Das Protokoll behält deinen Anzeigenamen/),
        ).toBeVisible()
    })

    it('a package opens its licence text', async () => {
        const app = await renderApp(createTeam(), { url: '/licences' })

        await app.fillField('Package or licence', 'react-native-paper')
        await app.pressButton(/react-native-paper/)

        expect(
            screen.getByText(/Callstack.*Permission is hereby granted/),
        ).toBeOnTheScreen()
    })
})

it('opens Members with a person who has just joined, before the next poll', async () => {
    const team = createTeam()
    const app = await renderApp(team, { member: team.owner, url: '/settings' })
    team.server.addMember(team.owner, { role: 'site', displayName: 'Ali Öz' })

    await app.pressButton(/^Members/)

    expect(screen.getByText('Ali Öz')).toBeVisible()
})
