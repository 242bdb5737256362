import { screen } from '@testing-library/react-native'
import { createTeam, renderApp, TAG_UID } from '../../test/renderApp'

describe('the report form', () => {
    async function renderForm(options = {}) {
        const team = createTeam()
        const item = team.addItem()
        const app = await renderApp(team, {
            member: team.siteWorker,
            url: `/items/${item.id}`,
            ...options,
        })
        await app.pressButton('Report fault')
        return {
            ...app,
            server: team.server,
            getDetail: () => team.getItemDetail(item.id),
        }
    }

    async function saveReport(app) {
        await app.fillField('Description', 'Worn cable')
        await app.pressButton('Save report')
    }

    it('opens a report of the chosen type', async () => {
        const app = await renderForm()

        await app.selectOption('Inspection')
        await saveReport(app)

        expect(app.getDetail().maintenanceReports).toMatchObject([
            {
                type: 'inspection',
                description: 'Worn cable',
                state: 'open',
                outOfService: false,
            },
        ])
    })

    it('takes the item out of service', async () => {
        const app = await renderForm()

        await app.user.press(
            screen.getByRole('switch', { name: /Take out of service/ }),
        )
        await saveReport(app)

        expect(app.getDetail().item.status).toBe('maintenance')
    })

    it('requires a description', async () => {
        const app = await renderForm()

        await app.pressButton('Save report')

        expect(screen.getByText('Enter a description')).toBeOnTheScreen()
    })

    it('keeps the input if saving fails', async () => {
        const app = await renderForm({
            preferences: { isOfflineStorageOn: false },
        })
        app.server.failRequests('POST /items/:id/maintenance', {
            code: 'unavailable',
        })

        await saveReport(app)

        expect(screen.getByText(/The server is not available/)).toBeVisible()
        expect(screen.getByDisplayValue('Worn cable')).toBeVisible()
    })
})

describe('after a damaged return that hides the item from a site worker', () => {
    it.each([
        ['online', {}],
        ['offline', { settings: { isOnline: false } }],
        ['with storage off', { preferences: { isOfflineStorageOn: false } }],
    ])(
        'the offered report takes it out of service %s',
        async (_description, options) => {
            const team = createTeam()
            const { id: siteId } = team.server.addSite(team.owner, 'Mill Lane')
            const item = team.addAssignedItem(team.siteWorker, {
                siteId,
                tagUid: TAG_UID,
            })
            const app = await renderApp(team, {
                member: team.siteWorker,
                ...options,
            })
            await app.tapTag(TAG_UID)
            await app.selectOption('Damaged')
            await app.fillField('Note (optional)', 'Cracked')
            await app.pressButton('Return')

            await app.pressButton('Create report')
            await app.pressButton('Save report')
            await app.updateSettings({ isOnline: true })

            expect(team.getItemDetail(item.id)).toMatchObject({
                item: { status: 'maintenance' },
                maintenanceReports: [{ description: 'Cracked' }],
            })
        },
    )
})
