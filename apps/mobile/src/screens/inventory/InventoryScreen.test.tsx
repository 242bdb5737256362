import { DEFAULT_PAGE_SIZE } from '@tapcrib/domain'
import { fireEvent, screen, within } from '@testing-library/react-native'
import {
    advanceTime,
    createTeam,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

const ITEM_NAMES = ['Drill', 'Ladder', 'Saw']

/** The list has no role, and a scroll event does not bubble from its rows. */
function getItemList() {
    const [list] = screen.root.queryAll(
        (element) =>
            element.type === 'RCTScrollView' &&
            within(element).queryAllByText('Drill A').length > 0,
    )
    return list
}

function listShownItemNames() {
    return ITEM_NAMES.filter((name) => screen.queryByText(name))
}

describe('the site selector', () => {
    it('returns to all sites when the selected site is archived', async () => {
        const team = createTeam()
        const site = team.server.addSite(team.owner, 'Mill Lane')
        const app = await renderApp(team, {
            member: team.admin,
            url: '/inventory',
        })
        await app.pressButton(/All sites/)
        await app.selectOption('Mill Lane')

        team.server.callRoute(team.owner, 'PATCH', `/sites/${site.id}`, {
            archived: true,
        })
        await advanceTime(15_000)

        expect(screen.getByRole('button', { name: /All sites/ })).toBeVisible()
    })

    it("has a label while the home site's name cannot be loaded", async () => {
        const team = createTeam()

        await renderApp(team, {
            member: team.siteWorker,
            url: '/inventory',
            isSynced: false,
            settings: { isOnline: false },
            preferences: { isOfflineStorageOn: false },
        })

        expect(screen.getByText('Home site')).toBeVisible()
    })
})

describe('Inventory', () => {
    async function openInventory() {
        const team = createTeam()
        const otherSite = team.server.addSite(team.owner, 'Mill Lane')
        team.addAssignedItem(team.siteWorker, {
            name: 'Drill',
            dueInDays: -1,
            tagUid: TAG_UID,
        })
        team.addItem({
            name: 'Ladder',
            category: 'Access',
            siteId: otherSite.id,
        })
        team.addItem({ name: 'Saw' })
        return renderApp(team, { member: team.admin, url: '/inventory' })
    }

    it.each([
        ['Available: 2', ['Ladder', 'Saw']],
        ['Overdue 1', ['Drill']],
        ['No tag 2', ['Ladder', 'Saw']],
    ])('filters by "%s"', async (buttonName, expectedNames) => {
        const app = await openInventory()

        await app.pressButton(buttonName)

        expect(listShownItemNames()).toEqual(expectedNames)
    })

    it.each([
        ['Site: All sites', 'Mill Lane'],
        ['Category: All categories', 'Access'],
    ])('filters by an option of "%s"', async (chipName, optionName) => {
        const app = await openInventory()

        await app.pressButton(chipName)
        await app.selectOption(optionName)

        expect(listShownItemNames()).toEqual(['Ladder'])
    })

    it('starts a new item at the selected site', async () => {
        const app = await openInventory()
        await app.pressButton('Site: All sites')
        await app.selectOption('Mill Lane')

        await app.pressButton(/New item/)

        expect(app.getPathname()).toBe('/items/new')
        expect(
            screen.getByRole('button', { name: 'Site: Mill Lane' }),
        ).toBeVisible()
    })

    it('closes an open filter when a tag opens its item', async () => {
        const app = await openInventory()
        await app.pressButton('Site: All sites')

        await app.tapTag(TAG_UID)

        expect(
            screen.queryByRole('radio', {
                name: 'Mill Lane',
                includeHiddenElements: true,
            }),
        ).toBeNull()
    })

    it('searches by holder', async () => {
        const app = await openInventory()

        await app.fillField('Name, serial number or holder', 'marco')

        expect(listShownItemNames()).toEqual(['Drill'])
    })

    it('clears a search without results', async () => {
        const app = await openInventory()
        await app.fillField('Name, serial number or holder', 'crane')

        await app.pressButton('Clear filters')

        expect(listShownItemNames()).toEqual(ITEM_NAMES)
    })

    it('hides the floating button if no item matches', async () => {
        const app = await openInventory()
        const floatingButton = screen.getByRole('button', { name: /New item/ })

        await app.fillField('Name, serial number or holder', 'crane')

        expect(floatingButton).not.toBeOnTheScreen()
    })

    it('does not offer tagging for a search, which tagging would ignore', async () => {
        const app = await openInventory()
        await app.pressButton('No tag 2')
        const taggingLink = screen.getByText('Tag these items one by one')

        await app.fillField('Name, serial number or holder', 'saw')

        expect(taggingLink).not.toBeOnTheScreen()
    })

    it('says when it was last loaded while offline', async () => {
        const app = await openInventory()

        await app.updateSettings({ isOnline: false })

        expect(screen.getByText(/^Offline\. Last loaded/)).toBeVisible()
    })

    it('starts a selection with a long press', async () => {
        const app = await openInventory()

        await app.user.longPress(screen.getByText('Saw'))
        await advanceTime()

        expect(screen.getByText('1 selected')).toBeVisible()
    })

    it('tells an admin how to add the first item', async () => {
        const team = createTeam()

        await renderApp(team, { member: team.admin, url: '/inventory' })

        expect(
            screen.getByText('No items yet — tap a tag to add one'),
        ).toBeVisible()
    })

    it('offers Retry if the next page fails', async () => {
        const team = createTeam()
        for (let index = 0; index <= DEFAULT_PAGE_SIZE; index += 1) {
            team.addItem()
        }
        await renderApp(team, {
            member: team.admin,
            url: '/inventory',
            preferences: { isOfflineStorageOn: false },
        })
        team.server.failRequests('GET /items', { code: 'unavailable' })

        await fireEvent.scroll(getItemList(), {
            nativeEvent: { contentOffset: { x: 0, y: 3000 } },
        })
        await advanceTime()

        expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible()
    })

    it('loads with Retry after a failure', async () => {
        const team = createTeam()
        team.addItem({ name: 'Saw' })
        const stopFailing = team.server.failRequests('GET /items', {
            code: 'unavailable',
        })
        const app = await renderApp(team, {
            member: team.admin,
            url: '/inventory',
            preferences: { isOfflineStorageOn: false },
        })
        stopFailing()

        await app.pressButton('Retry')

        expect(listShownItemNames()).toEqual(['Saw'])
    })
})

describe("a site worker's empty Inventory", () => {
    it('loads a new item with "Check again"', async () => {
        const team = createTeam()
        const app = await renderApp(team, {
            member: team.siteWorker,
            url: '/inventory',
        })
        team.addItem({ name: 'Saw' })

        await app.pressButton('Check again')

        expect(listShownItemNames()).toEqual(['Saw'])
    })

    it('needs a connection to check again', async () => {
        const team = createTeam()

        await renderApp(team, {
            member: team.siteWorker,
            url: '/inventory',
            settings: { isOnline: false },
        })

        expect(screen.getByText(/This needs a connection/)).toBeVisible()
        expect(
            screen.getByRole('button', { name: 'Check again' }),
        ).toBeDisabled()
    })
})
