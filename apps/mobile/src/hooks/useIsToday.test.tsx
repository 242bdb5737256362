import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../test/renderApp'

const DAY_MS = 24 * 60 * 60 * 1000

it('shows the date of the last sync when the app resumes on the next day', async () => {
    const team = createTeam()
    const app = await renderApp(team, { member: team.siteWorker, url: '/sync' })
    await app.updateSettings({ isOnline: false })
    await app.runControl(() => app.controls.setForeground(false))
    await app.updateSettings({ clockOffsetMs: DAY_MS })

    await app.runControl(() => app.controls.setForeground(true))

    expect(screen.getByText(/^Last sync/)).toHaveTextContent(/ Jan, /)
})
