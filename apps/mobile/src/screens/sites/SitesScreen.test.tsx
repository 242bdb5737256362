import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'

function renderSites(team, options = {}) {
    return renderApp(team, { member: team.admin, url: '/sites', ...options })
}

async function saveName(app, name) {
    await app.fillField('Site name', name)
    await app.pressButton('Save')
}

async function openArchiveDialog(app, namePattern) {
    await app.pressButton(namePattern)
    await app.pressButton('Archive site')
}

it('shows the member and item counts', async () => {
    const team = createTeam()
    team.addItem()
    await renderSites(team)

    expect(screen.getByText('4 members · 1 item')).toBeVisible()
})

it.each([{ isOfflineStorageOn: true }, { isOfflineStorageOn: false }])(
    'lists a new site at once with isOfflineStorageOn $isOfflineStorageOn',
    async (preferences) => {
        const app = await renderSites(createTeam(), { preferences })

        await app.pressButton('Add site')
        await saveName(app, 'Mill Lane')

        expect(screen.getByRole('button', { name: /Mill Lane/ })).toBeVisible()
    },
)

it('keeps a name that another site has, and explains the refusal', async () => {
    const app = await renderSites(createTeam(), { url: '/sites/new' })

    await saveName(app, 'harbour street')

    expect(
        screen.getByText('Another site already has this name.'),
    ).toBeVisible()
    expect(screen.getByDisplayValue('harbour street')).toBeOnTheScreen()
})

it('rejects a blank name at the field', async () => {
    const app = await renderSites(createTeam(), { url: '/sites/new' })

    await saveName(app, '  ')

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen()
})

it('renames a site', async () => {
    const team = createTeam()
    const app = await renderSites(team, { url: `/sites/${team.site.id}` })

    await app.pressButton('Rename site')
    await saveName(app, 'Harbour Road')

    expect(screen.getByRole('heading', { name: 'Harbour Road' })).toBeVisible()
})

it('disables "Add site" while offline', async () => {
    await renderSites(createTeam(), { settings: { isOnline: false } })

    expect(screen.getByText(/This needs a connection/)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Add site' })).toBeDisabled()
})

describe('moving all items', () => {
    it('moves the available items to the chosen site', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        const items = [team.addItem(), team.addItem()]
        const app = await renderSites(team, { url: `/sites/${team.site.id}` })

        await app.pressButton(/Move all items/)
        await app.pressButton('Move to Mill Lane')

        expect(
            items.map(({ id }) => team.getItemDetail(id).item.siteId),
        ).toEqual([site.id, site.id])
    })

    it('names an item that cannot be moved', async () => {
        const team = createTeam()
        team.server.addSite(team.owner, 'Mill Lane')
        team.addItem()
        team.addAssignedItem(team.siteWorker, { name: 'Jigsaw' })
        const app = await renderSites(team, { url: `/sites/${team.site.id}` })

        await app.pressButton(/Move all items/)

        expect(
            screen.getByText('Jigsaw: It is already assigned.'),
        ).toBeVisible()
    })

    it('lists more than three excluded items on a separate sheet', async () => {
        const team = createTeam()
        team.server.addSite(team.owner, 'Mill Lane')
        team.addItem()
        for (const name of ['Jigsaw', 'Ladder', 'Mixer', 'Pump']) {
            team.addAssignedItem(team.siteWorker, { name })
        }
        const app = await renderSites(team, { url: `/sites/${team.site.id}` })
        await app.pressButton(/Move all items/)

        await app.pressButton(/Will be left out · 4/)

        expect(screen.getByText('Pump')).toBeVisible()
    })
})

describe('archiving', () => {
    it('moves the site to the Archived section', async () => {
        const team = createTeam()
        team.server.addSite(team.owner, 'Mill Lane')
        const app = await renderSites(team)
        await openArchiveDialog(app, /Mill Lane/)

        await app.pressButton('Archive')

        expect(screen.getByRole('heading', { name: 'Archived' })).toBeVisible()
    })

    it('is refused for an item that was added since the last sync', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        const app = await renderSites(team)
        await openArchiveDialog(app, /Mill Lane/)
        team.addItem({ siteId: site.id })

        await app.pressButton('Archive')

        expect(screen.getByText(/still has 1 item\./)).toBeOnTheScreen()
    })

    it('ignores a retired item', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        const { id: itemId } = team.addItem({ siteId: site.id })
        team.server.applyAction(team.owner, {
            type: 'retire_item',
            itemId,
            payload: {},
        })
        const app = await renderSites(team)

        await openArchiveDialog(app, /Mill Lane/)

        expect(screen.getByText('Archive Mill Lane?')).toBeOnTheScreen()
    })

    it('leads from the last active site to a new site', async () => {
        const app = await renderSites(createTeam())
        await openArchiveDialog(app, /Harbour Street/)
        expect(screen.getByText(/last active site/)).toBeOnTheScreen()

        await app.pressButton('Add site')

        expect(app.getPathname()).toBe('/sites/new')
    })

    it('leads from a site with an available item to moving it', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        team.addItem({ siteId: site.id })
        const app = await renderSites(team)
        await openArchiveDialog(app, /Mill Lane/)
        expect(screen.getByText(/still has 1 item\./)).toBeOnTheScreen()

        await app.pressButton('Move all items')

        expect(app.getPathname()).toBe(`/sites/${site.id}/move-items`)
    })

    it('leads from a site with only assigned items to Inventory', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        team.addAssignedItem(team.siteWorker, { siteId: site.id })
        const app = await renderSites(team)
        await openArchiveDialog(app, /Mill Lane/)

        await app.pressButton('Show in Inventory')

        expect(app.getPathname()).toBe('/inventory')
    })

    it('leads from a home site to its member', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        const member = team.server.addMember(team.owner, {
            role: 'site',
            displayName: 'Nora Neu',
            homeSiteId: site.id,
        })
        const app = await renderSites(team)
        await openArchiveDialog(app, /Mill Lane/)
        expect(screen.getByText(/home site of Nora Neu/)).toBeOnTheScreen()

        await app.pressButton('Open member')

        expect(app.getPathname()).toBe(`/members/${member.id}`)
    })
})

it.each([{ isOfflineStorageOn: true }, { isOfflineStorageOn: false }])(
    'reloads the role after a 403, before the next poll, with isOfflineStorageOn $isOfflineStorageOn',
    async (preferences) => {
        const team = createTeam()
        const app = await renderSites(team, { url: '/sites/new', preferences })
        team.server.callRoute(
            team.owner,
            'PATCH',
            `/members/${team.admin.id}`,
            { role: 'office' },
        )

        await saveName(app, 'Mill Lane')

        expect(screen.getByText('Not available for your role')).toBeVisible()
    },
)
