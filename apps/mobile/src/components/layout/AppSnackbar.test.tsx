import { screen } from '@testing-library/react-native'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

describe('the snackbar', () => {
    const MESSAGE = /^Ready\./

    async function navigateAfterThreeSeconds() {
        const team = createTeam()
        const app = await renderApp(team, { member: team.admin })
        await app.pressButton('Tap tag')
        await advanceTime(3000)
        await app.pressButton('Search')
    }

    it('stays visible on the next screen', async () => {
        await navigateAfterThreeSeconds()

        expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
    })

    it('does not restart its timeout on the next screen', async () => {
        await navigateAfterThreeSeconds()

        await advanceTime(1500)

        expect(screen.queryByText(MESSAGE)).toBeNull()
    })
})
