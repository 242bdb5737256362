import { screen } from '@testing-library/react-native'
import { createTeam, renderApp, TAG_UID } from '../../test/renderApp'

async function startStocktake(team, member = team.admin) {
    const app = await renderApp(team, { member, url: '/stocktake' })
    await app.selectOption('Harbour Street')
    await app.pressButton('Start stocktake')
    return app
}

it('is not available to a site worker', async () => {
    const team = createTeam()

    await renderApp(team, { member: team.siteWorker, url: '/stocktake' })

    expect(screen.getByText('Not available for your role')).toBeVisible()
})

it('counts an item without a tag by a press', async () => {
    const team = createTeam()
    team.addItem()
    const app = await startStocktake(team)

    await app.pressButton('Count Drill A as found')

    expect(screen.getByText('1 of 1 found')).toBeVisible()
})

it('does not offer an office worker to move items', async () => {
    const team = createTeam()
    team.addItem({
        tagUid: TAG_UID,
        siteId: team.server.addSite(team.owner, 'Mill Lane').id,
    })
    const app = await startStocktake(team, team.officeWorker)
    await app.tapTag(TAG_UID)

    await app.pressButton('Finish counting')

    expect(screen.getByLabelText('Elsewhere: 1')).toBeVisible()
    expect(screen.queryByText('Move 1 here')).toBeNull()
})

it('offers to mark a missing item that was tapped as found', async () => {
    const team = createTeam()
    const item = team.addItem({ tagUid: TAG_UID })
    team.server.applyAction(team.owner, {
        type: 'mark_item_missing',
        itemId: item.id,
        payload: {},
    })
    const app = await startStocktake(team)
    await app.tapTag(TAG_UID)

    await app.pressButton('Finish counting')
    await app.pressButton('Mark 1 as found')

    expect(team.getItemDetail(item.id).item.missingSince).toBeNull()
})
