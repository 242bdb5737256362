import { screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import {
    advanceTime,
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'
import { LIGHT_TONES } from '../../theme/palette'

describe('Item detail', () => {
    it('shows an overdue date in red', async () => {
        const team = createTeam()
        const item = team.addAssignedItem(team.siteWorker, { dueInDays: -2 })

        await renderApp(team, { member: team.admin, url: `/items/${item.id}` })

        expect(screen.getByText('6 Jan · 2 days late')).toHaveStyle({
            color: LIGHT_TONES.danger.foreground,
        })
    })

    it.each(['Assign', 'Edit', 'More actions'])(
        'does not offer "%s" to a site worker',
        async (name) => {
            const team = createTeam()
            const item = team.addItem()

            await renderApp(team, {
                member: team.siteWorker,
                url: `/items/${item.id}`,
            })

            expect(
                screen.getByRole('button', { name: 'Report fault' }),
            ).toBeVisible()
            expect(screen.queryByRole('button', { name })).toBeNull()
        },
    )

    it('hides the item of another site from a site worker', async () => {
        const team = createTeam()
        const item = team.addItem({
            siteId: team.server.addSite(team.owner, 'Mill Lane').id,
        })

        await renderApp(team, {
            member: team.siteWorker,
            url: `/items/${item.id}`,
        })

        expect(
            screen.getByText('This item is not visible to you'),
        ).toBeVisible()
    })

    it.each(['not-an-id', 'counts'])(
        'shows the id %j as an item that does not exist',
        async (itemId) => {
            const team = createTeam()

            await renderApp(team, {
                member: team.admin,
                url: `/items/${itemId}`,
            })

            expect(
                screen.getByText('This item is not visible to you'),
            ).toBeVisible()
        },
    )

    it('stays open when Android back closes its menu', async () => {
        const team = createTeam()
        const url = `/items/${team.addItem().id}`
        const app = await renderApp(team, { member: team.admin, url })
        await app.pressButton('More actions')

        await app.runControl(() => DeviceEventEmitter.emit('hardwareBackPress'))

        expect(screen.queryByText('Retire')).toBeNull()
        expect(app.getPathname()).toBe(url)
    })

    it('opens the next tapped item', async () => {
        const team = createTeam()
        team.addItem({ tagUid: TAG_UID })
        const nextItem = team.addItem({ tagUid: OTHER_TAG_UID })
        const app = await renderApp(team, { member: team.admin })
        await app.tapTag(TAG_UID)

        await app.tapTag(OTHER_TAG_UID)

        expect(app.getPathname()).toBe(`/items/${nextItem.id}`)
    })
})

describe('a deep link to an action', () => {
    it.each([
        'assign',
        'edit',
        'move',
        'retire',
        'write-off',
        'transfer',
        'extend',
        'missing',
    ])('does not let a site worker %s an available item', async (path) => {
        const team = createTeam()
        const item = team.addItem()

        await renderApp(team, {
            member: team.siteWorker,
            url: `/items/${item.id}/${path}`,
        })

        expect(screen.getByText('Your role does not allow this.')).toBeVisible()
    })
})

describe('Edit item', () => {
    it('logs the old and new value', async () => {
        const team = createTeam()
        const item = team.addItem({ serial: '1182' })
        const app = await renderApp(team, {
            member: team.officeWorker,
            url: `/items/${item.id}`,
        })

        await app.pressButton('Edit')
        await app.fillField('Serial number (optional)', '01182')
        await app.pressButton('Save')

        expect(screen.getByText('Serial number: 1182 → 01182')).toBeVisible()
    })

    it('does not let an office worker change the site', async () => {
        const team = createTeam()
        const item = team.addItem()

        await renderApp(team, {
            member: team.officeWorker,
            url: `/items/${item.id}/edit`,
        })

        expect(
            screen.getByRole('button', { name: 'Site: Harbour Street' }),
        ).toBeDisabled()
    })
})

it('retires an item with a note', async () => {
    const team = createTeam()
    const item = team.addItem()
    const app = await renderApp(team, {
        member: team.admin,
        url: `/items/${item.id}/retire`,
    })

    await app.fillField('Note (optional)', 'Motor burnt out')
    await app.pressButton('Retire')

    expect(team.getItemDetail(item.id).events[0]).toMatchObject({
        type: 'retired',
        note: 'Motor burnt out',
    })
})

describe('Manage tag', () => {
    async function openTagSheet() {
        const team = createTeam()
        const item = team.addItem({ tagUid: TAG_UID })
        const app = await renderApp(team, {
            member: team.admin,
            url: `/items/${item.id}/tag`,
        })
        return { app, getTagUid: () => team.getItemDetail(item.id).item.tagUid }
    }

    it('replaces the tag', async () => {
        const { app, getTagUid } = await openTagSheet()

        await app.pressButton(/Replace tag/)
        await app.tapTag(OTHER_TAG_UID)
        await advanceTime()

        expect(getTagUid()).toBe(OTHER_TAG_UID)
    })

    it('unlinks the tag after a confirmation', async () => {
        const { app, getTagUid } = await openTagSheet()

        await app.pressButton(/Unlink tag/)
        await app.pressButton('Unlink')

        expect(getTagUid()).toBeNull()
    })

    it('writes the link to the tag', async () => {
        const { app } = await openTagSheet()

        await app.pressButton(/Write tag/)
        await app.tapTag(TAG_UID)

        expect(app.controls.getRecords().writtenTags).toEqual([
            { tagUid: TAG_UID, url: `${app.services.apiUrl}/t/${TAG_UID}` },
        ])
    })

    it('says that a locked tag still works', async () => {
        const { app } = await openTagSheet()

        await app.pressButton(/Write tag/)
        await app.tapTag(TAG_UID, 'locked')

        expect(
            screen.getByText(/It still works when you scan it/),
        ).toBeVisible()
    })
})
