import { RANDOM_TAG_UID } from '@tapcrib/dev/stand-ins'
import { screen } from '@testing-library/react-native'
import {
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

describe('a tap', () => {
    it('opens Item detail for a known tag', async () => {
        const team = createTeam()
        team.addItem({ name: 'Drill A', tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })

        await app.tapTag(TAG_UID)

        expect(screen.getByRole('heading', { name: 'Drill A' })).toBeVisible()
    })

    it('sends no request for a cached tag', async () => {
        const team = createTeam()
        team.addItem({ tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.admin })

        await app.tapTag(TAG_UID)

        expect(team.server.listRequests('GET /items/by-tag/:uid')).toEqual([])
    })

    it('gives haptic feedback', async () => {
        const team = createTeam()
        const app = await renderApp(team, { member: team.siteWorker })

        await app.tapTag(TAG_UID)

        expect(app.controls.getRecords().haptics).toEqual(['read'])
    })

    it('asks "Return?" for an item that the member holds', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })

        await app.tapTag(TAG_UID)

        expect(screen.getByRole('heading', { name: 'Return?' })).toBeVisible()
    })

    it('does not ask a site worker to return the item of another holder', async () => {
        const team = createTeam()
        const item = team.addAssignedItem(team.admin, { tagUid: TAG_UID })
        const app = await renderApp(team, { member: team.siteWorker })

        await app.tapTag(TAG_UID)

        expect(app.getPathname()).toBe(`/items/${item.id}`)
    })

    it('opens New item with the unknown tag for an admin', async () => {
        const team = createTeam()
        const app = await renderApp(team, { member: team.admin })

        await app.tapTag(TAG_UID)

        expect(screen.getByText('04 A2 3F 1B 6C 80 91')).toBeVisible()
        expect(app.getPathname()).toBe('/items/new')
    })

    it('shows "Tag not registered" to an office worker', async () => {
        const team = createTeam()
        const app = await renderApp(team, { member: team.officeWorker })

        await app.tapTag(TAG_UID)

        expect(screen.getByText('Tag not registered')).toBeVisible()
    })

    it('tells a site worker that the tool may belong to another site', async () => {
        const team = createTeam()
        const otherSite = team.server.addSite(team.owner, 'Mill Lane')
        team.addItem({ tagUid: TAG_UID, siteId: otherSite.id })
        const app = await renderApp(team, { member: team.siteWorker })

        await app.tapTag(TAG_UID)

        expect(
            screen.getByText('The tool may belong to another site.'),
        ).toBeVisible()
    })

    it('explains an unreadable tag', async () => {
        const team = createTeam()
        const app = await renderApp(team, { member: team.admin })

        await app.tapTag(TAG_UID, 'unreadable')

        expect(screen.getByText('Could not read the tag')).toBeVisible()
    })

    it('explains a random UID', async () => {
        const team = createTeam()
        const app = await renderApp(team, { member: team.admin })

        await app.tapTag(RANDOM_TAG_UID)

        expect(
            screen.getByText('This tag cannot identify a tool'),
        ).toBeVisible()
    })
})

describe('with a system sheet', () => {
    async function renderScanScreen() {
        const team = createTeam()
        team.addItem({ name: 'Drill A', tagUid: TAG_UID })
        return renderApp(team, {
            member: team.admin,
            settings: { hasSystemSheet: true },
        })
    }

    it('reads no tag before "Tap tag" is pressed', async () => {
        const app = await renderScanScreen()

        await app.tapTag(TAG_UID)

        expect(app.getPathname()).toBe('/')
    })

    it('reads a tag after "Tap tag" is pressed', async () => {
        const app = await renderScanScreen()

        await app.user.press(screen.getByRole('button', { name: 'Tap tag' }))
        await app.tapTag(TAG_UID)

        expect(screen.getByRole('heading', { name: 'Drill A' })).toBeVisible()
    })

    it('does not reopen if the item opened before the session ended', async () => {
        const app = await renderScanScreen()
        const startSession = jest.spyOn(app.services.nfc, 'startReadSession')
        await app.pressButton('Tap tag')
        const [{ onRead }] = startSession.mock.lastCall
        await app.runControl(() => onRead({ status: 'read', tagUid: TAG_UID }))

        await app.pressButton('Back')

        expect(app.controls.getRecords().nfcSession).toBeNull()
    })

    it('explains a timeout', async () => {
        const app = await renderScanScreen()

        await app.user.press(screen.getByRole('button', { name: 'Tap tag' }))
        await app.runControl(() => app.controls.endNfcSession('timeout'))

        expect(screen.getByText('No tag found')).toBeVisible()
    })

    it('waits for the next press after a cancel', async () => {
        const app = await renderScanScreen()

        await app.user.press(screen.getByRole('button', { name: 'Tap tag' }))
        await app.runControl(() => app.controls.endNfcSession('cancelled'))

        expect(
            screen.getByText('Press, then hold your phone to the sticker'),
        ).toBeVisible()
    })
})

describe('without NFC', () => {
    it.each([
        ['disabled', 'NFC is switched off'],
        ['unsupported', 'This phone cannot read NFC tags'],
    ])('explains that it is %s', async (nfcAvailability, expectedTitle) => {
        const team = createTeam()

        await renderApp(team, {
            member: team.admin,
            settings: { nfcAvailability },
        })

        expect(screen.getByText(expectedTitle)).toBeVisible()
    })

    it('finds an item with the search field', async () => {
        const team = createTeam()
        team.addItem({ name: 'Säge', serial: '7731-A' })
        const app = await renderApp(team, {
            member: team.admin,
            settings: { nfcAvailability: 'disabled' },
        })

        await app.user.paste(screen.getByRole('searchbox'), '7731 sage')

        expect(await screen.findByText('Säge')).toBeVisible()
    })

    it('starts reading when NFC is switched on', async () => {
        const team = createTeam()
        const app = await renderApp(team, {
            member: team.admin,
            settings: { nfcAvailability: 'disabled' },
        })

        await app.updateSettings({ nfcAvailability: 'ready' })
        await app.tapTag(TAG_UID)

        expect(app.getPathname()).toBe('/items/new')
    })
})

it('lists the overdue items behind the banner', async () => {
    const team = createTeam()
    team.addAssignedItem(team.siteWorker, { name: 'Jigsaw', dueInDays: -2 })
    const app = await renderApp(team, { member: team.admin })

    await app.user.press(
        screen.getByRole('button', { name: '1 item is overdue' }),
    )

    expect(
        await screen.findByRole('button', { name: /Jigsaw.*2 days late/ }),
    ).toBeVisible()
})

it('lists a scanned item under "Recently scanned"', async () => {
    const team = createTeam()
    team.addItem({ name: 'Drill A', tagUid: TAG_UID })
    const app = await renderApp(team, { member: team.admin })

    await app.tapTag(TAG_UID)
    await app.user.press(screen.getByRole('button', { name: 'Back' }))

    expect(await screen.findByRole('button', { name: /Drill A/ })).toBeVisible()
})

describe('another tag while "Return?" is open', () => {
    async function openReturnSheet() {
        const team = createTeam()
        const heldItem = team.addAssignedItem(team.siteWorker, {
            tagUid: TAG_UID,
        })
        const otherItem = team.addItem({ tagUid: OTHER_TAG_UID })
        const app = await renderApp(team, { member: team.admin })
        await app.tapTag(TAG_UID)
        return { app, heldItem, otherItem }
    }

    it('opens its item', async () => {
        const { app, otherItem } = await openReturnSheet()

        await app.tapTag(OTHER_TAG_UID)

        expect(app.getPathname()).toBe(`/items/${otherItem.id}`)
    })

    it('replaces the first item in the navigation stack', async () => {
        const { app } = await openReturnSheet()
        await app.tapTag(OTHER_TAG_UID)

        await app.pressButton('Back')

        expect(app.getPathname()).toBe('/')
    })

    it('is ignored after "Damaged" was chosen', async () => {
        const { app, heldItem } = await openReturnSheet()
        await app.selectOption('Damaged')

        await app.tapTag(OTHER_TAG_UID)

        expect(app.getPathname()).toBe(`/items/${heldItem.id}/return`)
    })
})
