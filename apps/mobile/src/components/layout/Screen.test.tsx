import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

/** The library's mock renders `KeyboardAvoidingView` as a `View` with the same props. */
function isResizedByKeyboard(element) {
    const { behavior, enabled = true } = element.props
    return behavior ? enabled : isResizedByKeyboard(element.parent)
}

describe('the keyboard', () => {
    it('does not resize a form, which scrolls by itself', async () => {
        const team = createTeam()

        await renderApp(team, { member: team.admin, url: '/items/new' })

        expect(isResizedByKeyboard(screen.getByLabelText('Name'))).toBe(false)
    })

    it.each(['/search', '/inventory', '/members', '/licences'])(
        'resizes the search results of %s',
        async (url) => {
            const team = createTeam()
            team.addItem()

            await renderApp(team, { member: team.admin, url })

            expect(isResizedByKeyboard(screen.getByRole('searchbox'))).toBe(
                true,
            )
        },
    )
})
