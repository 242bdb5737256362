import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'
import { buildAssignment } from '../../test/startPhone'

function addConflict(team) {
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
}

async function openConflicts(role = 'admin') {
    const team = createTeam()
    addConflict(team)
    return {
        ...team,
        app: await renderApp(team, { member: team[role], url: '/conflicts' }),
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

    await app.pressButton('Mark reviewed: Drill A')
    await app.selectOption('Reviewed')

    expect(screen.getByText(`Reviewed by ${admin.displayName}`)).toBeVisible()
})

it('shows a failed review on its card', async () => {
    const { app, server } = await openConflicts()
    server.failRequests('POST /conflicts/:id/review', {
        code: 'unavailable',
    })

    await app.pressButton('Mark reviewed: Drill A')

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

it('offers Retry below the cards if the next page fails', async () => {
    const team = createTeam()
    addConflict(team)
    const page = team.server.callRoute(team.admin, 'GET', '/conflicts')
    team.server.answerRequests('GET /conflicts', () => {
        team.server.failRequests('GET /conflicts', { code: 'internal_error' })
        return { ...page, nextCursor: '1' }
    })

    await renderApp(team, { member: team.admin, url: '/conflicts' })

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible()
    expect(screen.getByText('Drill A')).toBeVisible()
})
