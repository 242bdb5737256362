import { screen } from '@testing-library/react-native'
import { renderItemForm, takePhotos } from '../test/photos'
import { advanceTime } from '../test/renderApp'
import { buildFaultReport, createPhoneFixture } from '../test/startPhone'

const FIRST_RETRY_DELAY_MS = 2000
const OFFLINE = { settings: { isOnline: false } }
const STORAGE_OFF = { preferences: { isOfflineStorageOn: false } }
const REJECTION = { code: 'invalid_input', reason: 'photo_not_jpeg' }

async function savePhotos(app, photoCount = 1) {
    await takePhotos(app, photoCount)
    await app.pressButton('Save')
}

function listSentKeys({ server }) {
    return server
        .listRequests('POST /media')
        .map(({ headers }) => headers['idempotency-key'])
}

describe('while offline', () => {
    it('shows a photo from disk with a waiting badge', async () => {
        const app = await renderItemForm(OFFLINE)

        await savePhotos(app)

        expect(screen.getByTestId('photo-full').props.source[0].uri).toMatch(
            /^data:/,
        )
        // The item's edit event has the other badge.
        expect(screen.getAllByText('Waiting')).toHaveLength(2)
    })

    it('uploads on reconnect', async () => {
        const app = await renderItemForm(OFFLINE)
        await savePhotos(app, 2)

        await app.updateSettings({ isOnline: true })

        expect(listSentKeys(app)).toHaveLength(2)
    })

    it('cancels the upload of a photo that is removed again', async () => {
        const app = await renderItemForm(OFFLINE)
        await savePhotos(app)

        await app.pressButton('Edit')
        await app.pressButton('Remove photo 1')
        await app.pressButton('Save')
        await app.updateSettings({ isOnline: true })

        expect(listSentKeys(app)).toEqual([])
        expect(app.services.photoFiles.listKeys()).toEqual([])
    })
})

describe('a photo whose action is unanswered', () => {
    it('is not uploaded', async () => {
        const app = await renderItemForm()
        app.server.failRequests('POST /sync', { code: 'unavailable' })

        await savePhotos(app)

        expect(listSentKeys(app)).toEqual([])
    })

    it('is uploaded as soon as the answer arrives', async () => {
        const app = await renderItemForm()
        const resumeRequests = app.server.pauseRequests('POST /sync')
        await savePhotos(app)

        resumeRequests()
        await advanceTime()

        expect(listSentKeys(app)).toHaveLength(1)
    })
})

describe('the photo of a queued report', () => {
    async function queueReportWithPhoto() {
        const fixture = await createPhoneFixture({ isOnline: false })
        const { phone, item } = fixture
        const photoKey = await phone.savePhoto()
        await phone.submitAction(buildFaultReport(item, [photoKey]))
        return { ...fixture, photoKey }
    }

    it('is uploaded after a restart', async () => {
        const { phone, server, photoKey } = await queueReportWithPhoto()
        await phone.restartApp()

        await phone.setOnline(true)

        expect(listSentKeys({ server })).toEqual([photoKey])
    })

    it('is uploaded for the conflict if the report is refused', async () => {
        const { phone, server, photoKey } = await queueReportWithPhoto()
        server.setConflict('retired')

        await phone.setOnline(true)

        expect(phone.listOutbox()).toMatchObject([{ status: 'refused' }])
        expect(listSentKeys({ server })).toEqual([photoKey])
    })
})

it('sends a later action while an upload is unanswered', async () => {
    const app = await renderItemForm()
    app.server.pauseRequests('POST /media')
    await savePhotos(app)

    await app.pressButton('Edit')
    await savePhotos(app)

    expect(app.getItemPhotoKeys()).toHaveLength(2)
})

describe.each([
    ['a server error', { code: 'unavailable' }],
    ['a lost response', 'lost_response'],
])('after %s', (_description, failure) => {
    async function saveWithFailure(photoCount) {
        const app = await renderItemForm()
        app.server.failRequests('POST /media', failure, { count: 1 })
        await savePhotos(app, photoCount)
        return app
    }

    it('shows a retry badge', async () => {
        await saveWithFailure(1)

        expect(
            screen.getByRole('button', { name: 'Retry upload' }),
        ).toBeVisible()
    })

    it('continues with the next photo', async () => {
        const app = await saveWithFailure(2)

        expect(new Set(listSentKeys(app)).size).toBe(2)
    })

    it('retries with the same key', async () => {
        const app = await saveWithFailure(1)

        await advanceTime(FIRST_RETRY_DELAY_MS)

        const [photoKey] = app.getItemPhotoKeys()
        expect(listSentKeys(app)).toEqual([photoKey, photoKey])
    })
})

describe('while every upload fails', () => {
    async function saveFailingPhotos() {
        const app = await renderItemForm()
        app.server.failRequests('POST /media', { code: 'unavailable' })
        await savePhotos(app, 4)
        return app
    }

    it('backs off after three photos', async () => {
        const app = await saveFailingPhotos()

        expect(listSentKeys(app)).toHaveLength(3)
    })

    it('starts the next pass with the photo that was not attempted', async () => {
        const app = await saveFailingPhotos()

        await advanceTime(FIRST_RETRY_DELAY_MS)

        expect(listSentKeys(app)[3]).toBe(app.getItemPhotoKeys()[3])
    })
})

describe('a rejected upload', () => {
    async function saveRejectedPhoto() {
        const app = await renderItemForm()
        app.server.failRequests('POST /media', REJECTION, { count: 1 })
        await savePhotos(app)
        return app
    }

    it('is not retried automatically', async () => {
        const app = await saveRejectedPhoto()

        await advanceTime(30_000)

        expect(listSentKeys(app)).toHaveLength(1)
    })

    it('is sent again by Retry', async () => {
        const app = await saveRejectedPhoto()

        await app.pressButton('Retry upload')

        expect(listSentKeys(app)).toHaveLength(2)
    })

    it('leaves the phone and its item when it is discarded', async () => {
        const app = await saveRejectedPhoto()

        await app.pressButton('Photo 1 of 1')
        await app.pressButton('Discard')
        await app.pressButton('Discard photo')

        expect(app.services.photoFiles.listKeys()).toEqual([])
        expect(app.getItemPhotoKeys()).toEqual([])
    })
})

describe('with offline storage off', () => {
    it('deletes the file after the upload', async () => {
        const app = await renderItemForm(STORAGE_OFF)

        await savePhotos(app)

        expect(listSentKeys(app)).toHaveLength(1)
        expect(app.services.photoFiles.listKeys()).toEqual([])
    })

    it('does not queue an uploaded photo again when the write is repeated', async () => {
        const app = await renderItemForm(STORAGE_OFF)
        app.server.failRequests(
            'POST /items',
            { code: 'unavailable' },
            { count: 1 },
        )
        await savePhotos(app)

        await app.pressButton('Save')

        expect(app.getItemPhotoKeys()).toHaveLength(1)
        expect(
            screen.queryByRole('button', { name: 'Retry upload' }),
        ).toBeNull()
    })
})
