import { randomUUID } from 'node:crypto'
import { screen } from '@testing-library/react-native'
import { createTeam, renderApp } from '../../test/renderApp'
import { POLL_INTERVAL_MS, runTimers, startPhone } from '../../test/startPhone'
import { waitMilliseconds } from '../../utils/waitMilliseconds'
import {
    disableOfflineStorage,
    enableOfflineStorage,
} from '../thunks/offlineStorage'
import { signOut } from '../thunks/session'

const MINUTE_MS = 60_000
const PHOTO_KEY = randomUUID()

function listPrefetchedKeys(phone) {
    return phone.controls
        .getRecords()
        .prefetchedImageUris.map((uri) =>
            new URL(uri).pathname.replace('/media/', ''),
        )
}

function delayPrefetch({ services: { photos } }, delayMs) {
    const { prefetchImage } = photos
    return jest
        .spyOn(photos, 'prefetchImage')
        .mockImplementation(async (image) => {
            await waitMilliseconds(delayMs)
            await prefetchImage(image)
        })
}

/** Returns a phone whose next poll delivers an item with a photo. */
async function createPrefetchFixture() {
    const team = createTeam()
    const phone = await startPhone(team, team.siteWorker)
    team.addItem({ photoKeys: [PHOTO_KEY, randomUUID()] })
    return { team, phone }
}

it('prefetches only the first photo of an item at the home site', async () => {
    const { phone } = await createPrefetchFixture()

    await runTimers(POLL_INTERVAL_MS)

    expect(listPrefetchedKeys(phone)).toEqual([PHOTO_KEY])
})

it('uses the cache key of the thumbnail in a list', async () => {
    const team = createTeam()
    team.addItem({ photoKeys: [PHOTO_KEY] })

    const app = await renderApp(team, {
        member: team.siteWorker,
        url: '/inventory',
    })

    const [{ uri, cacheKey = uri }] =
        screen.getByTestId('photo-thumbnail').props.source
    expect(app.controls.getRecords().prefetchedImageUris).toEqual([cacheKey])
})

it('prefetches only the held items of another site', async () => {
    const team = createTeam()
    const siteId = team.server.addSite(team.owner, 'Mill Lane').id
    team.addAssignedItem(team.owner, { siteId, photoKeys: [PHOTO_KEY] })
    team.addItem({ siteId, photoKeys: [randomUUID()] })

    const phone = await startPhone(team, team.owner)

    expect(listPrefetchedKeys(phone)).toEqual([PHOTO_KEY])
})

it('prefetches from every site for a member without a home site', async () => {
    const team = createTeam()
    team.server.callRoute(team.owner, 'PATCH', `/members/${team.admin.id}`, {
        homeSiteId: null,
    })
    team.addItem({ photoKeys: [PHOTO_KEY] })

    const phone = await startPhone(team, team.admin)

    expect(listPrefetchedKeys(phone)).toEqual([PHOTO_KEY])
})

it('omits a retired item', async () => {
    const team = createTeam()
    const { id: itemId } = team.addItem({ photoKeys: [PHOTO_KEY] })
    team.server.applyAction(team.owner, {
        type: 'retire_item',
        itemId,
        payload: {},
    })

    const phone = await startPhone(team, team.siteWorker)

    expect(listPrefetchedKeys(phone)).toEqual([])
})

describe('with more than 300 photos', () => {
    async function startPhoneWithManyPhotos() {
        const team = createTeam()
        for (let index = 0; index < 300; index += 1) {
            team.addItem({ name: 'Clamp', photoKeys: [randomUUID()] })
        }
        team.addAssignedItem(team.siteWorker, {
            name: 'Welder',
            photoKeys: [PHOTO_KEY],
        })
        return startPhone(team, team.siteWorker)
    }

    it('stops at the limit', async () => {
        expect(
            listPrefetchedKeys(await startPhoneWithManyPhotos()),
        ).toHaveLength(300)
    })

    it('starts with the held items', async () => {
        expect(listPrefetchedKeys(await startPhoneWithManyPhotos())[0]).toBe(
            PHOTO_KEY,
        )
    })
})

it.each([
    [4, 1],
    [6, 2],
])(
    'within %i minutes requests a thumbnail %i times',
    async (minuteCount, expectedCount) => {
        const { phone } = await createPrefetchFixture()
        const prefetchImage = jest.spyOn(phone.services.photos, 'prefetchImage')

        await runTimers(minuteCount * MINUTE_MS)

        expect(prefetchImage).toHaveBeenCalledTimes(expectedCount)
    },
)

it('stops when the app goes offline', async () => {
    const { team, phone } = await createPrefetchFixture()
    team.addItem({ photoKeys: [randomUUID()] })
    const prefetchImage = delayPrefetch(phone, 1000)
    await runTimers(POLL_INTERVAL_MS)

    await phone.setOnline(false)
    await runTimers(MINUTE_MS)

    expect(prefetchImage).toHaveBeenCalledTimes(1)
})

it('prefetches nothing with offline storage off', async () => {
    const { phone } = await createPrefetchFixture()
    const prefetchImage = jest.spyOn(phone.services.photos, 'prefetchImage')

    await phone.dispatch(disableOfflineStorage())
    await runTimers(MINUTE_MS)

    expect(prefetchImage).not.toHaveBeenCalled()
})

it('prefetches again after offline storage was off', async () => {
    const { phone } = await createPrefetchFixture()
    await runTimers(POLL_INTERVAL_MS)
    await phone.dispatch(disableOfflineStorage())

    phone.dispatch(enableOfflineStorage())
    await runTimers()

    expect(listPrefetchedKeys(phone)).toEqual([PHOTO_KEY])
})

it.each([
    ['sign-out', signOut],
    ['turning offline storage off', disableOfflineStorage],
])('deletes a download that ends after %s', async (_name, createThunk) => {
    const { phone } = await createPrefetchFixture()
    const prefetchImage = delayPrefetch(phone, 1000)
    await runTimers(POLL_INTERVAL_MS)

    await phone.dispatch(createThunk())
    await runTimers(1000)

    expect(prefetchImage).toHaveBeenCalledTimes(1)
    expect(listPrefetchedKeys(phone)).toEqual([])
})
