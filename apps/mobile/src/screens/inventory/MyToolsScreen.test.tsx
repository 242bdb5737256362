import { screen } from '@testing-library/react-native'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

function listShownItemNames() {
    return ['Drill', 'Ladder', 'Saw'].filter((name) => screen.queryByText(name))
}

describe('My tools', () => {
    async function openMyTools() {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { name: 'Drill', dueInDays: -2 })
        team.addAssignedItem(team.siteWorker, { name: 'Ladder', dueInDays: 0 })
        team.addAssignedItem(team.admin, { name: 'Saw' })
        return renderApp(team, { member: team.siteWorker, url: '/my-tools' })
    }

    it('lists only the member’s items', async () => {
        await openMyTools()

        expect(listShownItemNames()).toEqual(['Drill', 'Ladder'])
    })

    it('counts an item as overdue after midnight', async () => {
        const app = await openMyTools()

        await app.updateSettings({ clockOffsetMs: 24 * 60 * 60 * 1000 })
        await advanceTime(15_000)

        expect(screen.getByLabelText('Overdue: 2')).toBeVisible()
    })

    it('shows that an item is missing', async () => {
        const team = createTeam()
        const { id: itemId } = team.addAssignedItem(team.siteWorker)
        team.server.applyAction(team.owner, {
            type: 'mark_item_missing',
            itemId,
            payload: {},
        })

        await renderApp(team, { member: team.siteWorker, url: '/my-tools' })

        expect(screen.getByText('Missing')).toBeVisible()
    })

    it('removes a returned item', async () => {
        const app = await openMyTools()

        await app.pressButton('Return Drill')
        await app.pressButton('Return')

        expect(listShownItemNames()).toEqual(['Ladder'])
    })
})
