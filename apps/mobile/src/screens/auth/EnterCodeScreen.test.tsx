import { screen } from '@testing-library/react-native'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

async function requestCode(team, email = team.admin.email) {
    const app = await renderApp(team)
    await app.fillField('Work email', email)
    await app.pressButton('Send code')
    return app
}

describe('Sign in', () => {
    it('shows an error at the field for a malformed address', async () => {
        await requestCode(createTeam(), 'sam@')

        expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen()
    })

    it('offers Retry after 10 seconds without a response', async () => {
        const team = createTeam()
        team.server.setDelay(60_000)
        await requestCode(team)

        await advanceTime(10_000)

        expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
    })

    it('names the waiting time of a rate limit', async () => {
        const team = createTeam()
        team.server.failRequests('POST /auth/request', {
            code: 'rate_limited',
            retryAfterSeconds: 600,
        })

        await requestCode(team)

        expect(
            screen.getByText('Too many attempts. Try again in 10 minutes.'),
        ).toBeVisible()
    })
})

describe('code entry', () => {
    it('signs a member in as soon as the code is complete', async () => {
        const team = createTeam()
        const app = await requestCode(team)

        await app.fillField('Sign-in code', team.server.getLatestSignInCode())

        expect(screen.getByText('Tap tag')).toBeVisible()
    })

    it('leads a new user to "Create or join"', async () => {
        const team = createTeam()
        const app = await requestCode(team, 'new@example.com')

        await app.fillField('Sign-in code', team.server.getLatestSignInCode())

        expect(screen.getByText('Create or join')).toBeVisible()
    })

    it('finds the code in a pasted email', async () => {
        const team = createTeam()
        const app = await requestCode(team)

        await app.fillField(
            'Sign-in code',
            `Your code is ${team.server.getLatestSignInCode()}, valid for 10 minutes.`,
        )

        expect(screen.getByText('Tap tag')).toBeVisible()
    })

    it('shows "Code not valid" for a refused code', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        team.server.failRequests('POST /auth/verify', { code: 'unauthorized' })

        await app.fillField('Sign-in code', '123 456')

        expect(screen.getByText('Code not valid')).toBeVisible()
    })

    it('does not offer to send a refused code again', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        team.server.failRequests('POST /auth/verify', { code: 'unauthorized' })

        await app.fillField('Sign-in code', '123456')

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled()
    })

    it('starts a new code when a digit is typed after a refused one', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        team.server.failRequests('POST /auth/verify', { code: 'unauthorized' })
        await app.fillField('Sign-in code', '123456')

        await app.fillField('Sign-in code', '1234569')

        expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('9')
    })

    it('stores no token if the connection fails', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        team.server.failRequests('GET /me', 'offline')

        await app.fillField('Sign-in code', team.server.getLatestSignInCode())

        expect(await app.services.tokenStorage.loadToken()).toBeNull()
    })

    it('completes with Retry if the connection failed after the code was used', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        team.server.failRequests('GET /me', 'offline', { count: 1 })
        await app.fillField('Sign-in code', team.server.getLatestSignInCode())

        await app.pressButton('Retry')

        expect(screen.getByText('Tap tag')).toBeVisible()
    })

    it('counts the time in the background towards a new code', async () => {
        const app = await requestCode(createTeam())

        await app.updateSettings({ clockOffsetMs: 30_000 })
        await advanceTime(1000)

        expect(
            screen.getByRole('button', { name: 'Send a new code' }),
        ).toBeEnabled()
    })

    it('sends a new code after 30 seconds', async () => {
        const team = createTeam()
        const app = await requestCode(team)
        await advanceTime(30_000)

        await app.pressButton('Send a new code')

        expect(team.server.listRequests('POST /auth/request')).toHaveLength(2)
    })
})
