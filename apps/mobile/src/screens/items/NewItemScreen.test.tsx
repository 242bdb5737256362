import { screen } from '@testing-library/react-native'
import {
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

async function openForm(team, preferences = {}) {
    const app = await renderApp(team, { member: team.admin, preferences })
    await app.tapTag(TAG_UID)
    return app
}

function listItems({ server, owner }) {
    return server.callRoute(owner, 'GET', '/items').rows
}

it('saves the trimmed fields with the tag', async () => {
    const team = createTeam()
    const app = await openForm(team)

    await app.fillField('Name', '  Drill A ')
    await app.pressButton('Measuring')
    await app.pressButton('Save')

    expect(listItems(team)).toMatchObject([
        {
            name: 'Drill A',
            category: 'Measuring',
            serial: null,
            tagUid: TAG_UID,
        },
    ])
})

it.each([
    ['', 'Enter a name'],
    ['x'.repeat(121), 'Use at most 120 characters'],
])(
    'shows the error of an invalid name at the field (%#)',
    async (name, expectedMessage) => {
        const app = await openForm(createTeam())

        await app.fillField('Name', name)
        await app.pressButton('Save')

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    },
)

it('keeps the category for the next item after "Save, scan next"', async () => {
    const team = createTeam()
    const app = await openForm(team)
    await app.fillField('Name', 'Ladder A')
    await app.pressButton('Access')

    await app.pressButton('Save, scan next')
    await app.tapTag(OTHER_TAG_UID)
    await app.fillField('Name', 'Ladder B')
    await app.pressButton('Save')

    expect(listItems(team)[1]).toMatchObject({
        name: 'Ladder B',
        category: 'Access',
        tagUid: OTHER_TAG_UID,
    })
})

it('refuses a tag that another item has', async () => {
    const team = createTeam()
    team.addItem({ name: 'Jigsaw', tagUid: OTHER_TAG_UID })
    const app = await openForm(team)

    await app.pressButton('Change')
    await app.tapTag(OTHER_TAG_UID)

    expect(screen.getByText('Tag already used by Jigsaw')).toBeVisible()
})

it('asks before it discards input', async () => {
    const app = await openForm(createTeam())
    await app.fillField('Name', 'Drill A')

    await app.pressButton('Close')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

describe('with offline storage off', () => {
    it('keeps the input after a failed save', async () => {
        const team = createTeam()
        const app = await openForm(team, { isOfflineStorageOn: false })
        team.server.failRequests('POST /items', { code: 'unavailable' })
        await app.fillField('Name', 'Drill A')

        await app.pressButton('Save')

        expect(screen.getByText(/^The server is not available/)).toBeVisible()
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill A')
    })

    it('sends one request for two presses', async () => {
        const team = createTeam()
        const app = await openForm(team, { isOfflineStorageOn: false })
        team.server.pauseRequests('POST /items')
        await app.fillField('Name', 'Drill A')

        await app.pressButton('Save')
        await app.pressButton('Save')

        expect(team.server.listRequests('POST /items')).toHaveLength(1)
    })
})

it('writes the link to the tag before the item is saved', async () => {
    const app = await openForm(createTeam())

    await app.pressButton(/Write tag/)
    await app.tapTag(TAG_UID)

    expect(app.controls.getRecords().writtenTags).toEqual([
        { tagUid: TAG_UID, url: `${app.services.apiUrl}/t/${TAG_UID}` },
    ])
})

describe('"Link to an existing item"', () => {
    it('gives the tag to an untagged item instead of creating one', async () => {
        const team = createTeam()
        const { id } = team.addItem({ name: 'Ladder' })
        const app = await openForm(team)

        await app.pressButton(/Link to an existing item/)
        await app.pressButton(/Ladder/)

        expect(listItems(team)).toMatchObject([{ id, tagUid: TAG_UID }])
    })

    it('opens that item without asking about typed input', async () => {
        const team = createTeam()
        const { id } = team.addItem({ name: 'Ladder' })
        const app = await openForm(team)
        await app.fillField('Name', 'Lad')

        await app.pressButton(/Link to an existing item/)
        await app.pressButton(/Ladder/)

        expect(app.getPathname()).toBe(`/items/${id}`)
    })

    it('is hidden if every item has a tag', async () => {
        const team = createTeam()
        team.addItem({ tagUid: OTHER_TAG_UID })

        await openForm(team)

        expect(screen.getByText('Tag read')).toBeVisible()
        expect(screen.queryByText('Link to an existing item')).toBeNull()
    })
})
