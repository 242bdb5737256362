import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'
import { ScanButton } from '../scan/ScanButton'

jest.mock('../scan/ScanButton', () => ({ ScanButton: jest.fn() }))

function renderCrashingApp(preferences = {}) {
    // React logs the error that these tests provoke.
    jest.spyOn(console, 'error').mockImplementation()
    jest.mocked(ScanButton).mockImplementation(() => {
        throw new Error('Render failure')
    })
    const team = createTeam()
    return renderApp(team, { member: team.admin, preferences })
}

it('uses the chosen language if the first render fails', async () => {
    await renderCrashingApp({ language: 'de' })

    expect(
        screen.getByRole('heading', { name: 'Etwas ist schiefgelaufen' }),
    ).toBeVisible()
})

it('renders the app again after Retry', async () => {
    const app = await renderCrashingApp()
    jest.mocked(ScanButton).mockReturnValue(null)

    await app.pressButton('Retry')

    expect(screen.getByRole('heading', { name: 'Scan' })).toBeVisible()
})
