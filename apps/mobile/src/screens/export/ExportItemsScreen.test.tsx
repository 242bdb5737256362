import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createTeam, renderApp } from '../../test/renderApp'
import { listSharedRows } from '../../test/listSharedRows'

const STORAGE_OFF = { preferences: { isOfflineStorageOn: false } }

function openExport(team, options = {}) {
    return renderApp(team, {
        member: team.officeWorker,
        url: '/export',
        ...options,
    })
}

it('exports more items than one page holds', async () => {
    const team = createTeam()
    for (let index = 0; index <= MAX_PAGE_SIZE; index += 1) {
        team.addItem()
    }
    const app = await openExport(team)

    await app.pressButton('Export CSV')

    expect(listSharedRows(app)).toHaveLength(MAX_PAGE_SIZE + 1)
})

it('exports only the chosen site', async () => {
    const team = createTeam()
    const site = team.server.addSite(team.owner, 'Mill Lane')
    team.addItem({ name: 'Drill A' })
    team.addItem({ name: 'Saw B', siteId: site.id })
    const app = await openExport(team)
    await app.pressButton('Site: All sites')
    await app.selectOption('Mill Lane')

    await app.pressButton('Export CSV')

    expect(listSharedRows(app)).toMatchObject([
        { Name: 'Saw B', Site: 'Mill Lane' },
    ])
})

it('includes an item and a holder that were added since the last sync', async () => {
    const team = createTeam()
    team.addItem()
    const app = await openExport(team)
    const holder = team.server.addMember(team.owner, {
        role: 'site',
        displayName: 'Nora Neu',
    })
    team.addAssignedItem(holder, { name: 'Saw B' })

    await app.pressButton('Export CSV')

    expect(listSharedRows(app)[1]).toMatchObject({
        Name: 'Saw B',
        Holder: 'Nora Neu',
    })
})

it('exports the cached items while offline', async () => {
    const team = createTeam()
    team.addItem({ name: 'Drill A' })
    const app = await openExport(team, { settings: { isOnline: false } })

    await app.pressButton('Export CSV')

    expect(listSharedRows(app)).toMatchObject([{ Name: 'Drill A' }])
})

it('needs a connection with offline storage off', async () => {
    const team = createTeam()
    team.addItem()
    const app = await openExport(team, STORAGE_OFF)

    await app.updateSettings({ isOnline: false })

    expect(screen.getByText(/This needs a connection/)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled()
})

it('starts a German file with the headers that the import recognises', async () => {
    const team = createTeam()
    team.addItem()
    const app = await openExport(team, { preferences: { language: 'de' } })

    await app.pressButton('CSV-Export')

    expect(app.controls.getRecords().sharedFiles[0].text).toMatch(
        /^\uFEFFName;Kategorie;Seriennummer;Standort;Tag-UID;/,
    )
})

it('shares nothing and leaves no file after Cancel', async () => {
    const team = createTeam()
    team.addItem()
    const app = await openExport(team, STORAGE_OFF)
    const resumeRequests = team.server.pauseRequests('GET /items')
    await app.pressButton('Export CSV')

    await app.pressButton('Cancel')
    await app.runControl(resumeRequests)

    expect(app.controls.getRecords()).toMatchObject({
        sharedFiles: [],
        deletedFileNames: ['Tapcrib-Inventory-2027-01-08.csv'],
    })
})

it('shares the file when Retry follows a failure', async () => {
    const team = createTeam()
    team.addItem({ name: 'Drill A' })
    const app = await openExport(team, STORAGE_OFF)
    const stopFailing = team.server.failRequests('GET /items', {
        code: 'internal_error',
    })
    await app.pressButton('Export CSV')
    stopFailing()

    await app.pressButton('Retry')

    expect(listSharedRows(app)).toMatchObject([{ Name: 'Drill A' }])
})

it('leads to Inventory if the organisation has no items', async () => {
    const team = createTeam()
    const app = await renderApp(team, { member: team.officeWorker })
    await app.runControl(() => router.navigate('/export'))

    await app.pressButton('Open Inventory')

    expect(app.getPathname()).toBe('/inventory')
    expect(router.canDismiss()).toBe(false)
})

it('closes for Inventory if its deep link started the app', async () => {
    const app = await openExport(createTeam())

    await app.pressButton('Open Inventory')

    expect(app.getPathname()).toBe('/inventory')
    expect(router.canDismiss()).toBe(false)
})

it('disables the export of a site without items', async () => {
    const team = createTeam()
    team.addItem()
    team.server.addSite(team.owner, 'Mill Lane')
    const app = await openExport(team)

    await app.pressButton('Site: All sites')
    await app.selectOption('Mill Lane')

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled()
})

it('refuses the deep link for a site worker', async () => {
    const team = createTeam()

    await openExport(team, { member: team.siteWorker })

    expect(screen.getByText('Not available for your role')).toBeVisible()
})
