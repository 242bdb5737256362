import { screen } from '@testing-library/react-native'
import {
    createTeam,
    getDateInDays,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

describe('Assign', () => {
    async function openAssignSheet(team, item = team.addItem()) {
        return renderApp(team, {
            member: team.officeWorker,
            url: `/items/${item.id}/assign`,
        })
    }

    it('lists the members of the item’s site first', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        team.server.addMember(team.owner, {
            role: 'site',
            displayName: 'Zoe Young',
            homeSiteId: site.id,
        })

        await openAssignSheet(team, team.addItem({ siteId: site.id }))

        expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Zoe Young/)
    })

    it('does not offer a removed member', async () => {
        const team = createTeam()
        team.server.callRoute(
            team.owner,
            'DELETE',
            `/members/${team.siteWorker.id}`,
        )

        await openAssignSheet(team)

        expect(screen.getAllByRole('radio')).toHaveLength(3)
    })

    it('selects no member if there are several', async () => {
        await openAssignSheet(createTeam())

        expect(screen.queryByRole('radio', { checked: true })).toBeNull()
    })

    it('selects the only member', async () => {
        const { server } = createTeam()
        const { owner } = server.createOrganisation()

        await renderApp(
            { server },
            { member: owner, url: `/items/${server.addItem(owner).id}/assign` },
        )

        expect(
            screen.getByRole('button', {
                name: `Assign to ${owner.displayName}`,
            }),
        ).toBeEnabled()
    })

    it('filters the members by name', async () => {
        const team = createTeam()
        const app = await openAssignSheet(team)

        await app.fillField('Search members', 'silva')

        expect(screen.getByRole('radio')).toHaveTextContent(/Marco Silva/)
    })

    it('warns about an open fault', async () => {
        const team = createTeam()
        const item = team.addItem()
        team.server.applyAction(team.owner, {
            type: 'open_maintenance_report',
            itemId: item.id,
            payload: { type: 'fault', description: 'Chuck slips' },
        })

        await openAssignSheet(team, item)

        expect(
            screen.getByText('Drill A has an open fault report'),
        ).toBeVisible()
    })

    it('starts with the due period that was used last', async () => {
        const team = createTeam()
        team.addItem({ tagUid: OTHER_TAG_UID })
        const app = await openAssignSheet(team)
        await app.selectOption(/Marco Silva/)
        await app.pressButton('1 week')
        await app.pressButton('Assign to Marco Silva')

        await app.tapTag(OTHER_TAG_UID)
        await app.pressButton('Assign')

        expect(screen.getByText('Due Friday, 15 January')).toBeVisible()
    })

    it('shows the server’s refusal with offline storage off', async () => {
        const team = createTeam()
        const item = team.addItem()
        const app = await renderApp(team, {
            member: team.admin,
            url: `/items/${item.id}/assign`,
            preferences: { isOfflineStorageOn: false },
        })
        team.server.applyAction(team.owner, {
            type: 'assign_item',
            itemId: item.id,
            payload: { holderId: team.owner.id, dueAt: getDateInDays(1) },
        })

        await app.selectOption(/Marco Silva/)
        await app.pressButton('Assign to Marco Silva')

        expect(screen.getByText('It is already assigned.')).toBeVisible()
    })
})

describe('Return', () => {
    async function tapHeldItem() {
        const team = createTeam()
        const item = team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })
        await app.tapTag(TAG_UID)
        return { app, getDetail: () => team.getItemDetail(item.id) }
    }

    it('leaves the item assigned after "Not now"', async () => {
        const { app, getDetail } = await tapHeldItem()

        await app.pressButton('Not now')

        expect(getDetail().item.status).toBe('assigned')
    })

    it('confirms with the item’s name', async () => {
        const { app } = await tapHeldItem()

        await app.pressButton('Return')

        expect(screen.getByText('Drill A returned.')).toBeOnTheScreen()
    })

    it('records the condition and the note', async () => {
        const { app, getDetail } = await tapHeldItem()

        await app.selectOption('Damaged')
        await app.fillField('Note (optional)', 'Cable cut')
        await app.pressButton('Return')

        expect(getDetail().events[0]).toMatchObject({
            type: 'returned',
            condition: 'damaged',
            note: 'Cable cut',
        })
    })

    it('offers a maintenance report after a damaged return', async () => {
        const { app } = await tapHeldItem()

        await app.selectOption('Damaged')
        await app.pressButton('Return')

        expect(
            screen.getByRole('button', { name: 'Create report' }),
        ).toBeVisible()
    })
})

describe('handing over all of a member’s items', () => {
    async function openHandOverSheet() {
        const team = createTeam()
        const items = ['Drill', 'Saw', 'Ladder'].map((name) =>
            team.addAssignedItem(team.siteWorker, { name }),
        )
        team.server.applyAction(team.owner, {
            type: 'mark_item_missing',
            itemId: items[2].id,
            payload: {},
        })
        const app = await renderApp(team, {
            member: team.officeWorker,
            url: `/members/${team.siteWorker.id}/hand-over`,
        })
        return { app, team, items }
    }

    it('names an item that is left out, with the reason', async () => {
        await openHandOverSheet()

        expect(
            screen.getByText('Ladder: It is marked as missing.'),
        ).toBeVisible()
    })

    it('hands over the other items', async () => {
        const { app, team, items } = await openHandOverSheet()

        await app.selectOption(/Jonas Weber/)
        await app.pressButton('Hand over to Jonas Weber')

        expect(
            items.map(({ id }) => team.getItemDetail(id).item.holderId),
        ).toEqual([team.admin.id, team.admin.id, team.siteWorker.id])
    })
})

describe('handing over one item', () => {
    async function handOverItem(dueInDays: number) {
        const team = createTeam()
        const { id } = team.addAssignedItem(team.siteWorker, { dueInDays })
        const app = await renderApp(team, {
            member: team.owner,
            url: `/items/${id}/transfer`,
        })
        await app.selectOption(/Jonas Weber/)
        await app.pressButton('Hand over to Jonas Weber')
        return team.getItemDetail(id).item
    }

    it('keeps its due date', async () => {
        expect(await handOverItem(20)).toMatchObject({
            dueAt: getDateInDays(20),
        })
    })

    it('gives an overdue item the period that was used last', async () => {
        expect(await handOverItem(-2)).toMatchObject({
            dueAt: getDateInDays(1),
        })
    })
})

it('leads from Hand over to an invite if there is no other member', async () => {
    const { server } = createTeam()
    const { owner } = server.createOrganisation()
    const { id: itemId } = server.addItem(owner)
    server.applyAction(owner, {
        type: 'assign_item',
        itemId,
        payload: { holderId: owner.id, dueAt: getDateInDays(1) },
    })
    const app = await renderApp(
        { server },
        { member: owner, url: `/items/${itemId}/transfer` },
    )

    await app.pressButton(/Invite your crew/)

    expect(app.getPathname()).toBe('/invites/new')
})
