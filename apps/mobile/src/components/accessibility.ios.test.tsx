import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createTeam, renderApp } from '../test/renderApp'

function getAnnouncements() {
    return jest
        .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
        .mock.calls.map(([text]) => text)
}

function openNewItem() {
    const team = createTeam()
    return renderApp(team, { member: team.admin, url: '/items/new' })
}

describe('VoiceOver announcements', () => {
    it('reads the confirmation of a write', async () => {
        const app = await openNewItem()
        await app.fillField('Name', 'Jigsaw')

        await app.pressButton('Save')

        expect(getAnnouncements()).toContain('Jigsaw saved.')
    })

    it('reads the title of a sheet', async () => {
        const app = await openNewItem()

        await app.pressButton('Site: Harbour Street')

        expect(getAnnouncements()).toEqual(['Site'])
    })

    it('reads the error of a field', async () => {
        const app = await openNewItem()

        await app.pressButton('Save')

        expect(getAnnouncements()).toEqual(['Enter a name'])
    })
})

describe('a dialog', () => {
    async function openDiscardDialog() {
        const team = createTeam()
        const app = await renderApp(team, {
            member: team.admin,
            url: '/inventory',
        })
        await app.pressButton('New item')
        await app.fillField('Name', 'Jigsaw')
        await app.pressButton('Close')
        return app
    }

    it('hides the screen behind it from screen readers', async () => {
        await openDiscardDialog()

        expect(screen.getByText('Discard changes?')).toBeVisible()
        expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
    })

    it('labels its backdrop with a translated text', async () => {
        await openDiscardDialog()

        expect(screen.getByTestId('modal-backdrop')).toHaveAccessibleName(
            'Close',
        )
    })

    it('exposes the screen again when it closes', async () => {
        const app = await openDiscardDialog()

        await app.pressButton('Keep editing')

        expect(screen.getByRole('button', { name: 'Save' })).toBeVisible()
    })
})
