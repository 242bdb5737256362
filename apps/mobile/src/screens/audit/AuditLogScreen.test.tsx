import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter } from 'react-native'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

const SEARCH_DELAY_MS = 250
const MINUTE_MS = 60_000

function openLog(team, options = {}) {
    return renderApp(team, {
        member: team.officeWorker,
        url: '/audit-log',
        ...options,
    })
}

async function chooseFilter(app, chipName, optionName) {
    await app.pressButton(chipName)
    await app.selectOption(optionName)
}

async function returnItemAndOpenLog(team, options = {}) {
    const item = team.addAssignedItem(team.officeWorker)
    const app = await openLog(team, {
        url: `/items/${item.id}/return`,
        ...options,
    })
    team.advanceServerTime(1000)
    await app.pressButton('Return')
    await app.runControl(() => router.navigate('/audit-log'))
    return app
}

async function renameItem(app, name) {
    await app.pressButton('Edit')
    await app.fillField('Name', name)
    await app.pressButton('Save')
}

describe('filters', () => {
    it('shows only the chosen type', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker)
        const app = await openLog(team)

        await chooseFilter(app, 'Type: All types', 'Created')

        expect(screen.getByText(/^Drill A/)).toHaveTextContent(
            'Drill A created',
        )
    })

    it('shows only the chosen dates', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { dueInDays: -3 })
        const app = await openLog(team)

        await chooseFilter(app, 'Date: Any date', 'Today')

        expect(screen.getByText(/^Drill A/)).toHaveTextContent(
            'Drill A created',
        )
    })

    it('starts with the item of the link', async () => {
        const team = createTeam()
        team.addItem({ name: 'Drill A' })
        const saw = team.addItem({ name: 'Saw B' })

        await openLog(team, { url: `/audit-log?itemId=${saw.id}` })

        expect(screen.getByText(/ created$/)).toHaveTextContent('Saw B created')
    })

    it('ignores a malformed item id in the link', async () => {
        const team = createTeam()
        team.addItem()

        await openLog(team, { url: '/audit-log?itemId=abc' })

        expect(screen.getByText('Drill A created')).toBeVisible()
    })

    it('clears a search without results', async () => {
        const team = createTeam()
        team.addItem()
        const app = await openLog(team)
        await app.pressButton('Search')
        await app.user.paste(
            screen.getByPlaceholderText('Item or person'),
            'crane',
        )
        await advanceTime(SEARCH_DELAY_MS)

        await app.pressButton('Clear filters')
        await advanceTime(SEARCH_DELAY_MS)

        expect(screen.getByText('Drill A created')).toBeVisible()
    })
})

describe('a waiting event', () => {
    const OFFLINE = { settings: { isOnline: false } }

    it('is shown although the log was never loaded', async () => {
        await returnItemAndOpenLog(createTeam(), OFFLINE)

        expect(
            screen.getByRole('button', {
                name: /Drill A returned OK.*Waiting/,
            }),
        ).toBeVisible()
    })

    it.each([
        ['Returned', 1],
        ['Moved', 0],
    ])('under the type filter %s has %i rows', async (type, rowCount) => {
        const app = await returnItemAndOpenLog(createTeam(), OFFLINE)

        await chooseFilter(app, 'Type: All types', type)

        expect(screen.queryAllByText('Drill A returned OK')).toHaveLength(
            rowCount,
        )
    })

    it.each([-MINUTE_MS, MINUTE_MS])(
        'is listed once after a lost response, with a clock offset of %i ms',
        async (clockOffsetMs) => {
            const team = createTeam()
            team.server.failRequests('POST /sync', 'lost_response')

            await returnItemAndOpenLog(team, { settings: { clockOffsetMs } })

            expect(screen.getByText('Drill A created')).toBeVisible()
            expect(screen.getAllByText('Drill A returned OK')).toHaveLength(1)
        },
    )

    it('is listed beside an earlier event of its type from a clock that is ahead', async () => {
        const team = createTeam()
        const app = await openLog(team, {
            url: `/items/${team.addItem().id}`,
            settings: { clockOffsetMs: MINUTE_MS },
        })
        await renameItem(app, 'Drill B')
        team.server.pauseRequests('POST /sync')
        await renameItem(app, 'Drill C')

        await app.runControl(() => router.navigate('/audit-log'))

        expect(screen.getAllByText(/^Drill . edited$/)).toHaveLength(2)
    })
})

it('has one heading for each day', async () => {
    const team = createTeam()
    team.addItem()
    team.addAssignedItem(team.siteWorker, { dueInDays: -3 })

    await openLog(team)

    expect(
        screen.getAllByRole('heading', { name: /Today|January/ }),
    ).toHaveLength(2)
})

it('closes the search on Android back', async () => {
    const app = await openLog(createTeam())
    await app.pressButton('Search')

    await app.runControl(() => DeviceEventEmitter.emit('hardwareBackPress'))

    expect(app.getPathname()).toBe('/audit-log')
    expect(screen.queryByPlaceholderText('Item or person')).toBeNull()
})

describe('at 02:00 on 9 January in an organisation at UTC+14', () => {
    function createDistantTeam() {
        const team = createTeam()
        team.server.callRoute(
            team.owner,
            'PATCH',
            `/orgs/${team.organisation.id}`,
            { timeZone: 'Pacific/Kiritimati' },
        )
        return team
    }

    it('groups an event of 22:00 under Yesterday', async () => {
        const team = createDistantTeam()
        team.addAssignedItem(team.siteWorker)

        await openLog(team)

        expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible()
    })

    it("shows a loaded event at the organisation's time", async () => {
        const team = createDistantTeam()
        team.addItem()

        await openLog(team)

        expect(
            screen.getByRole('button', { name: /Drill A created.*02:00/ }),
        ).toBeVisible()
    })

    it('groups a waiting event under Today', async () => {
        await returnItemAndOpenLog(createDistantTeam(), {
            settings: { isOnline: false },
        })

        expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible()
    })

    it('names the time zone', async () => {
        const team = createDistantTeam()
        team.addItem()

        await openLog(team)

        expect(screen.getByText('Time zone: Kiritimati')).toBeVisible()
    })
})

it('shows the stored events with their time while offline', async () => {
    const team = createTeam()
    team.addItem()
    const app = await openLog(team)

    await app.updateSettings({ isOnline: false })

    expect(screen.getByText(/Last loaded/)).toBeVisible()
    expect(screen.getByText('Drill A created')).toBeVisible()
})

it('offers Retry below the rows if the next page fails', async () => {
    const team = createTeam()
    const { events } = team.getItemDetail(team.addItem().id)
    team.server.answerRequests('GET /events', () => {
        team.server.failRequests('GET /events', { code: 'internal_error' })
        return { rows: events, nextCursor: '1' }
    })

    await openLog(team)

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible()
    expect(screen.getByText('Drill A created')).toBeVisible()
})

it('loads the log when Retry follows a failure', async () => {
    const team = createTeam()
    team.addItem()
    const stopFailing = team.server.failRequests('GET /events', {
        code: 'internal_error',
    })
    const app = await openLog(team)
    stopFailing()

    await app.pressButton('Retry')

    expect(screen.getByText('Drill A created')).toBeVisible()
})

it.each([
    ['officeWorker', 1],
    ['siteWorker', 0],
])('gives the %s %i export buttons', async (memberName, buttonCount) => {
    const team = createTeam()

    await openLog(team, { member: team[memberName] })

    expect(
        screen.queryAllByRole('button', { name: 'Export CSV' }),
    ).toHaveLength(buttonCount)
})
