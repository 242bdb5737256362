import { DEFAULT_PAGE_SIZE } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import {
    createTeam,
    OTHER_TAG_UID,
    renderApp,
    TAG_UID,
} from '../../test/renderApp'

function createUntaggedTeam() {
    const team = createTeam()
    const drill = team.addItem({ name: 'Drill', tagUid: null })
    team.addItem({ name: 'Ladder', category: 'Access', tagUid: null })
    return {
        ...team,
        getDrillTag: () => team.getItemDetail(drill.id).item.tagUid,
    }
}

function openTagging(team, options = {}) {
    return renderApp(team, { member: team.admin, url: '/tagging', ...options })
}

function getHeading(name) {
    return screen.getByRole('heading', { name })
}

describe.each([true, false])(
    'with offline storage %s',
    (isOfflineStorageOn) => {
        const options = { preferences: { isOfflineStorageOn } }

        it('links a tag and shows the next item', async () => {
            const team = createUntaggedTeam()
            const app = await openTagging(team, options)

            await app.tapTag(TAG_UID)

            expect(team.getDrillTag()).toBe(TAG_UID)
            expect(getHeading('Ladder')).toBeVisible()
        })

        it('stays on the item if the tag is in use', async () => {
            const team = createUntaggedTeam()
            team.addItem({ name: 'Saw', tagUid: TAG_UID })
            const app = await openTagging(team, options)

            await app.tapTag(TAG_UID)

            expect(screen.getByText('Tag already used by Saw')).toBeVisible()
            expect(getHeading('Drill')).toBeVisible()
        })

        it('unlinks the tag on Undo and returns to its item', async () => {
            const team = createUntaggedTeam()
            const app = await openTagging(team, options)
            await app.tapTag(TAG_UID)

            await app.pressButton('Undo')

            expect(team.getDrillTag()).toBeNull()
            expect(getHeading('Drill')).toBeVisible()
        })
    },
)

describe('tagging', () => {
    it('works offline', async () => {
        const team = createUntaggedTeam()
        const app = await openTagging(team, { settings: { isOnline: false } })

        await app.tapTag(TAG_UID)
        await app.tapTag(OTHER_TAG_UID)

        expect(getHeading('2 items tagged')).toBeVisible()
    })

    it('does not ask the server about a new sticker', async () => {
        const team = createUntaggedTeam()
        const app = await openTagging(team)

        await app.tapTag(TAG_UID)

        expect(team.server.listRequests('GET /items/by-tag/:uid')).toEqual([])
    })

    it('returns to a skipped item on Undo', async () => {
        const app = await openTagging(createUntaggedTeam())
        await app.pressButton('Skip')

        await app.pressButton('Undo')

        expect(getHeading('Drill')).toBeVisible()
    })

    it('offers the skipped items again at the end', async () => {
        const app = await openTagging(createUntaggedTeam())
        await app.pressButton('Skip')
        await app.tapTag(TAG_UID)

        await app.pressButton('Tag skipped items')

        expect(getHeading('Drill')).toBeVisible()
    })

    it('continues with the first item after one is tagged out of order', async () => {
        const app = await openTagging(createUntaggedTeam())
        await app.pressButton(/Ladder/)

        await app.tapTag(TAG_UID)

        expect(screen.getByText('Tag linked to Ladder.')).toBeOnTheScreen()
        expect(getHeading('Drill')).toBeVisible()
    })

    it('counts the items of a category beyond the first page', async () => {
        const team = createUntaggedTeam()
        for (let index = 0; index < DEFAULT_PAGE_SIZE + 9; index += 1) {
            team.addItem({ name: 'Trestle', category: 'Access', tagUid: null })
        }
        const app = await openTagging(team, { url: '/tagging?category=Access' })

        await app.tapTag(TAG_UID)

        expect(screen.getByText('1 of 60 tagged')).toBeVisible()
    })

    it('says so if every item has a tag', async () => {
        await openTagging(createTeam())

        expect(getHeading('Nothing to tag')).toBeVisible()
    })

    it.each([
        ['disabled', 'NFC is switched off'],
        ['unsupported', 'This phone cannot read NFC tags'],
    ])('explains that NFC is %s', async (nfcAvailability, expectedTitle) => {
        await openTagging(createUntaggedTeam(), {
            settings: { nfcAvailability },
        })

        expect(getHeading(expectedTitle)).toBeVisible()
    })
})

describe('the iOS reader', () => {
    function startReader() {
        return openTagging(createUntaggedTeam(), {
            settings: { hasSystemSheet: true },
        })
    }

    it('names the next item after a tag is linked', async () => {
        const app = await startReader()

        await app.tapTag(TAG_UID)

        expect(app.controls.getRecords().nfcSession.prompt).toContain('Ladder')
    })

    it('resumes with the same item after a timeout', async () => {
        const app = await startReader()
        await app.runControl(() => app.controls.endNfcSession('timeout'))

        await app.pressButton(/Tap its sticker/)

        expect(app.controls.getRecords().nfcSession.prompt).toContain('Drill')
    })
})
