import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

const DATA_SOURCES = [
    ['the cache while offline', { settings: { isOnline: false } }],
    ['the server', { preferences: { isOfflineStorageOn: false } }],
]

function listShownItemNames() {
    return screen
        .getAllByText(/^(Drill|Ladder|Saw)$/)
        .map(({ props }) => props.children)
}

describe.each(DATA_SOURCES)('reading from %s', (_source, options) => {
    function openOverdueList(team) {
        return renderApp(team, {
            member: team.admin,
            url: '/overdue',
            ...options,
        })
    }

    it('sorts by due date, then by name', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { name: 'Ladder', dueInDays: -1 })
        team.addAssignedItem(team.siteWorker, { name: 'Drill', dueInDays: -1 })
        team.addAssignedItem(team.siteWorker, { name: 'Saw', dueInDays: -5 })

        await openOverdueList(team)

        expect(listShownItemNames()).toEqual(['Saw', 'Drill', 'Ladder'])
    })

    it('sorts across pages', async () => {
        const team = createTeam()
        for (let index = 0; index < MAX_PAGE_SIZE; index += 1) {
            team.addAssignedItem(team.siteWorker, {
                name: 'Drill',
                dueInDays: -1,
            })
        }
        team.addAssignedItem(team.siteWorker, { name: 'Saw', dueInDays: -5 })

        await openOverdueList(team)

        expect(listShownItemNames()[0]).toBe('Saw')
    })
})
