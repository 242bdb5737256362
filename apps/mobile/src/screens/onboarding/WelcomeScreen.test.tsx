import { formatInviteCode } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

const EMAIL = 'new@example.com'

/** Signs in a user who has an invite but no membership. */
async function renderInvitedUser() {
    const team = createTeam()
    const { server, owner } = team
    const { code } = server.callRoute(owner, 'POST', '/invites', {
        role: 'office',
    })
    const session = { email: EMAIL, token: server.createSession(EMAIL) }
    const app = await renderApp(team, { member: session })
    return { app, server, session, code }
}

async function submitCode(app, code) {
    await app.pressButton(/Join with a code/)
    await app.fillField('Invite code', code)
    await app.fillField('Your name', 'Sam Porter')
    await app.pressButton('Join')
}

it('accepts a code in lower case with a hyphen', async () => {
    const { app, code } = await renderInvitedUser()

    await submitCode(app, formatInviteCode(code).toLowerCase())

    expect(app.getPathname()).toBe('/')
})

it('rejects a short code at the field', async () => {
    const { app } = await renderInvitedUser()

    await submitCode(app, 'ABCD')

    expect(
        screen.getByText('The code has 8 letters and digits'),
    ).toBeOnTheScreen()
})

it('explains an unknown code', async () => {
    const { app } = await renderInvitedUser()

    await submitCode(app, 'ZZZZ-ZZZZ')

    expect(screen.getByText(/This invite code is not valid/)).toBeVisible()
})

it('removes the refusal when the code is edited', async () => {
    const { app, code } = await renderInvitedUser()
    await submitCode(app, 'ZZZZ-ZZZZ')

    await app.fillField('Invite code', code)

    expect(screen.queryByText(/This invite code is not valid/)).toBeNull()
})

it('joins on the retry after a lost response', async () => {
    const { app, server, code } = await renderInvitedUser()
    server.failRequests('POST /invites/redeem', 'lost_response', { count: 1 })
    await submitCode(app, code)

    await app.pressButton('Join')

    expect(app.getPathname()).toBe('/')
})

it('notices on foreground that the user joined on another phone', async () => {
    const { app, server, session, code } = await renderInvitedUser()
    server.callRoute(session, 'POST', '/invites/redeem', {
        code,
        displayName: 'Sam Porter',
    })

    await app.runControl(() => app.controls.setForeground(false))
    await app.runControl(() => app.controls.setForeground(true))

    expect(app.getPathname()).toBe('/')
})
