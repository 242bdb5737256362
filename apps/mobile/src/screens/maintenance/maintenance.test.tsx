import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

function addReport(team, item, payload = {}) {
    return team.server.applyAction(team.owner, {
        type: 'open_maintenance_report',
        itemId: item.id,
        payload: {
            type: 'fault',
            description: 'The chuck slips',
            outOfService: true,
            ...payload,
        },
    }).maintenanceReports[0]
}

describe('the page of a report', () => {
    async function renderReport(memberName, { reportCount = 1 } = {}) {
        const team = createTeam()
        const item = team.addItem()
        const [report] = Array.from({ length: reportCount }, () =>
            addReport(team, item),
        )
        const app = await renderApp(team, {
            member: team[memberName],
            url: `/items/${item.id}/maintenance/${report.id}`,
        })
        return { ...app, getDetail: () => team.getItemDetail(item.id) }
    }

    it('lets an admin close it with a note', async () => {
        const app = await renderReport('admin')

        await app.pressButton('Close report')
        await app.fillField('Note (optional)', 'New chuck')
        await app.pressButton('Close report')

        expect(app.getDetail().maintenanceReports).toMatchObject([
            { state: 'closed', closingNote: 'New chuck' },
        ])
    })

    it.each([
        [1, 'The item goes back in service.'],
        [2, 'Another open report keeps the item out of service.'],
    ])('with %i open reports announces "%s"', async (reportCount, expected) => {
        const app = await renderReport('admin', { reportCount })

        await app.pressButton('Close report')

        expect(screen.getByText(expected)).toBeVisible()
    })

    it('offers no closing to an office worker', async () => {
        await renderReport('officeWorker')

        expect(screen.getByText('The chuck slips')).toBeVisible()
        expect(
            screen.queryByRole('button', { name: 'Close report' }),
        ).toBeNull()
    })
})

describe('closing a repair report', () => {
    async function openCloseSheet(
        faultDescriptions: string[],
        preferences = {},
    ) {
        const team = createTeam()
        const item = team.addItem()
        for (const description of faultDescriptions) {
            addReport(team, item, { description })
        }
        const repair = addReport(team, item, {
            type: 'repair',
            description: 'New chuck',
            outOfService: false,
        })
        const app = await renderApp(team, {
            member: team.admin,
            url: `/items/${item.id}/maintenance/${repair.id}`,
            preferences,
        })
        await app.pressButton('Close report')
        return {
            ...app,
            server: team.server,
            listOpenDescriptions: () =>
                team
                    .getItemDetail(item.id)
                    .maintenanceReports.filter(({ state }) => state === 'open')
                    .map(({ description }) => description),
        }
    }

    it.each([true, false])(
        'follows an admin’s new repair report with isOfflineStorageOn %s',
        async (isOfflineStorageOn) => {
            const team = createTeam()
            const item = team.addItem()
            addReport(team, item)
            const app = await renderApp(team, {
                member: team.admin,
                url: `/items/${item.id}/maintenance`,
                preferences: { isOfflineStorageOn },
            })
            await app.pressButton('New report')
            await app.selectOption('Repair done')
            await app.fillField('Description', 'New chuck')
            await app.pressButton('Save report')

            await app.pressButton('Close report')

            expect(team.getItemDetail(item.id).item.status).toBe('available')
        },
    )

    it('also closes the only fault', async () => {
        const app = await openCloseSheet(['Chuck slips'])

        await app.pressButton('Close report')

        expect(app.listOpenDescriptions()).toEqual([])
    })

    it('closes only the chosen one of two faults', async () => {
        const app = await openCloseSheet(['Chuck slips', 'Worn cable'])

        await app.user.press(
            screen.getByRole('switch', { name: /Chuck slips/ }),
        )
        await app.pressButton('Close report')

        expect(app.listOpenDescriptions()).toEqual(['Worn cable'])
    })

    describe('on a retry after one of two requests failed', () => {
        async function closeWithRetry() {
            const app = await openCloseSheet(['Chuck slips'], {
                isOfflineStorageOn: false,
            })
            app.server.failRequests(
                'POST /items/:id/maintenance/close',
                { code: 'unavailable' },
                { count: 1 },
            )
            await app.pressButton('Close report')
            await app.pressButton('Close report')
            return app
        }

        it('closes the remaining report', async () => {
            const app = await closeWithRetry()

            expect(app.listOpenDescriptions()).toEqual([])
        })

        it('shows the confirmation', async () => {
            await closeWithRetry()

            expect(
                screen.getByText('Report for Drill A closed.'),
            ).toBeOnTheScreen()
        })
    })
})

describe('the report lists', () => {
    async function renderList(getUrl) {
        const team = createTeam()
        const item = team.addItem()
        const { id: reportId } = addReport(team, item, {
            description: 'Old fault',
        })
        team.server.applyAction(team.owner, {
            type: 'close_maintenance_report',
            itemId: item.id,
            payload: { reportId },
        })
        addReport(team, item, { description: 'New fault' })
        return renderApp(team, { member: team.siteWorker, url: getUrl(item) })
    }

    it('start with the open reports', async () => {
        await renderList(() => '/maintenance')

        expect(screen.getByText(/^(Old|New) fault$/)).toHaveTextContent(
            'New fault',
        )
    })

    it('switch to the closed reports', async () => {
        const app = await renderList(() => '/maintenance')

        await app.selectOption('Closed')

        expect(screen.getByText(/^(Old|New) fault$/)).toHaveTextContent(
            'Old fault',
        )
    })

    it('show both states for one item', async () => {
        await renderList((item) => `/items/${item.id}/maintenance`)

        expect(screen.getAllByText(/^(Old|New) fault$/)).toHaveLength(2)
    })
})
