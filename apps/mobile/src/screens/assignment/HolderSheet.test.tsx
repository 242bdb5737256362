import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

jest.mock('../../hooks/useIsKeyboardVisible', () => ({
    useIsKeyboardVisible: () => true,
}))

describe('Assign with the keyboard open', () => {
    it('gives the members the space of the due date and the button', async () => {
        const team = createTeam()

        await renderApp(team, {
            member: team.officeWorker,
            url: `/items/${team.addItem().id}/assign`,
        })

        expect(screen.getAllByRole('radio')).toHaveLength(4)
        expect(screen.queryByRole('button', { name: 'Tomorrow' })).toBeNull()
        expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull()
    })
})
