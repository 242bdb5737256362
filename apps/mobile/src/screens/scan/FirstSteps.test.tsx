import { createMemoryServer } from '@tapcrib/dev/memory-server'
import { screen } from '@testing-library/react-native'
import { createTeam, renderApp, TAG_UID } from '../../test/renderApp'

it('still offers to invite the crew after the first scan', async () => {
    const server = createMemoryServer()
    const { owner } = server.createOrganisation()
    server.addItem(owner, { tagUid: TAG_UID })
    const app = await renderApp({ server }, { member: owner })

    await app.tapTag(TAG_UID)
    await app.pressButton('Back')

    expect(screen.getByText('Invite your crew')).toBeVisible()
})

it('is hidden in an organisation with items and members', async () => {
    const team = createTeam()
    team.addItem()

    await renderApp(team, { member: team.owner })

    expect(screen.getByText('Tap tag')).toBeVisible()
    expect(screen.queryByText('First steps')).toBeNull()
})
