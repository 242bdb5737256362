import { screen } from '@testing-library/react-native'
import {
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

async function startBatch(team, settings = {}) {
    const app = await renderApp(team, { member: team.admin, settings })
    await app.pressButton('Scan several')
    await app.tapTag(TAG_UID)
    return app
}

describe('a repeated tag', () => {
    async function tapTwice() {
        const team = createTeam()
        team.addItem({ tagUid: TAG_UID })
        const app = await startBatch(team)
        await app.tapTag(TAG_UID)
        return app
    }

    it('adds no second row', async () => {
        await tapTwice()

        expect(screen.getAllByText('Drill A')).toHaveLength(1)
    })

    it('has its own haptic pattern', async () => {
        const app = await tapTwice()

        expect(app.controls.getRecords().haptics).toEqual(['read', 'repeat'])
    })
})

it('asks before it discards the list', async () => {
    const team = createTeam()
    team.addItem({ tagUid: TAG_UID })
    const app = await startBatch(team)

    await app.pressButton('Close')

    expect(screen.getByText('Discard this list?')).toBeOnTheScreen()
})

it('continues the list after an iOS reader timeout', async () => {
    const team = createTeam()
    team.addItem({ tagUid: TAG_UID })
    team.addItem({ tagUid: OTHER_TAG_UID })
    const app = await startBatch(team, { hasSystemSheet: true })

    await app.runControl(() => app.controls.endNfcSession('timeout'))
    await app.pressButton(/Paused/)
    await app.tapTag(OTHER_TAG_UID)

    expect(screen.getByRole('button', { name: 'Assign 2' })).toBeVisible()
})

it('gives the reason why an item is left out', async () => {
    const team = createTeam()
    const item = team.addItem({ tagUid: TAG_UID })
    team.server.applyAction(team.owner, {
        type: 'retire_item',
        itemId: item.id,
        payload: {},
    })

    await startBatch(team)

    expect(screen.getByText('It has been retired.')).toBeVisible()
})

it('lists an unregistered tag', async () => {
    await startBatch(createTeam())

    expect(screen.getByText('Tag not registered')).toBeVisible()
})

it('removes an item', async () => {
    const team = createTeam()
    team.addItem({ tagUid: TAG_UID })
    const app = await startBatch(team)

    await app.pressButton('Remove Drill A')

    expect(screen.getByText('0 scanned')).toBeVisible()
})

it('keeps the items that can take another action', async () => {
    const team = createTeam()
    team.addAssignedItem(team.siteWorker, { name: 'Saw', tagUid: TAG_UID })
    team.addItem({ tagUid: OTHER_TAG_UID })
    const app = await startBatch(team)
    await app.tapTag(OTHER_TAG_UID)

    await app.pressButton('Return 1')
    await app.pressButton('Return 1')

    expect(screen.getByText('1 scanned')).toBeVisible()
})

it('returns a marked item as damaged', async () => {
    const team = createTeam()
    const item = team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })
    const app = await startBatch(team)
    await app.pressButton('Return 1')

    await app.pressButton('Drill A is damaged')
    await app.pressButton('Return 1')

    expect(team.getItemDetail(item.id).assignment.returnCondition).toBe(
        'damaged',
    )
})
