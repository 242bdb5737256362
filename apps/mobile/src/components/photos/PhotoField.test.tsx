import { createSamplePhotoUri } from '@tapcrib/dev/stand-ins'
import { fireEvent, screen } from '@testing-library/react-native'
import { renderItemForm, takePhotos } from '../../test/photos'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

async function pickPhotos(app, photoCount) {
    app.controls.setNextPhotos(
        Array.from({ length: photoCount }, createSamplePhotoUri),
    )
    await app.pressButton('Add photos')
    await app.pressButton('Choose from library')
}

describe('the photo field', () => {
    it('saves several camera shots with the item', async () => {
        const app = await renderItemForm()

        await takePhotos(app, 2)
        await app.pressButton('Save')

        expect(app.getItemPhotoKeys()).toHaveLength(2)
    })

    it('turns the torch on', async () => {
        const app = await renderItemForm()
        await app.pressButton('Add photos')

        await app.pressButton('Turn torch on')

        expect(screen.getByTestId('camera-torch-on')).toBeVisible()
    })

    it('takes only the remaining number of photos from the library', async () => {
        const app = await renderItemForm()
        await pickPhotos(app, 4)

        await pickPhotos(app, 4)

        expect(screen.getByText('Photos · 6 of 6')).toBeVisible()
    })

    it('offers no further photo after the sixth shot', async () => {
        const app = await renderItemForm()
        await pickPhotos(app, 5)
        await app.pressButton('Add photos')

        await app.pressButton('Take photo')

        expect(
            screen.queryByRole('button', { name: /Take photo|Add photos/ }),
        ).toBeNull()
    })

    it('keeps the other photos if one cannot be read', async () => {
        const app = await renderItemForm()
        jest.spyOn(app.services.photos, 'resizePhoto').mockRejectedValueOnce(
            new Error('Corrupt image'),
        )

        await pickPhotos(app, 3)

        expect(screen.getByText(/A photo could not be added/)).toBeVisible()
        expect(app.services.photoFiles.listKeys()).toHaveLength(2)
    })

    it('deletes the file of a photo that was removed before saving', async () => {
        const app = await renderItemForm()
        await pickPhotos(app, 2)

        await app.pressButton('Remove photo 1')
        await app.pressButton('Save')

        expect(app.services.photoFiles.listKeys()).toHaveLength(1)
    })
})

describe('without the camera', () => {
    it.each([
        ['is denied', { cameraPermission: 'denied' }],
        ['does not start', { isCameraBroken: true }],
    ])(
        'offers the library if the camera %s',
        async (_description, settings) => {
            const app = await renderItemForm({ settings })

            await pickPhotos(app, 1)

            expect(screen.getByText('Photos · 1 of 6')).toBeVisible()
        },
    )

    it('links to the system settings if the library is denied too', async () => {
        const app = await renderItemForm({
            settings: {
                cameraPermission: 'denied',
                libraryPermission: 'denied',
            },
        })
        await pickPhotos(app, 1)

        await app.pressButton('Open settings')

        expect(screen.getByText('No access to camera or photos')).toBeVisible()
        expect(app.controls.getRecords().openedSettings).toEqual(['app'])
    })

    it('starts the camera when the user returns with the permission', async () => {
        const app = await renderItemForm({
            settings: { cameraPermission: 'denied' },
        })
        await app.pressButton('Add photos')
        await app.pressButton('Open settings')

        await app.runControl(() => app.controls.setForeground(false))
        await app.updateSettings({ cameraPermission: 'granted' })
        await app.runControl(() => app.controls.setForeground(true))

        expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
    })
})

describe('a photo from the server', () => {
    const PHOTO_KEY = '7c9e6679-7425-40de-944b-e07fc1f90ae7'

    async function renderItemWithPhoto(preferences = {}) {
        const team = createTeam()
        const item = team.addItem({ photoKeys: [PHOTO_KEY] })
        await renderApp(team, {
            member: team.siteWorker,
            url: `/items/${item.id}`,
            preferences,
        })
        return team
    }

    function failImage(image) {
        return fireEvent(image, 'error', {
            nativeEvent: { error: 'Status 404' },
        })
    }

    it('is requested with the bearer token', async () => {
        const team = await renderItemWithPhoto()

        expect(screen.getByTestId('photo-full').props.source).toMatchObject([
            {
                uri: `${team.server.apiUrl}/media/${PHOTO_KEY}`,
                headers: { Authorization: `Bearer ${team.siteWorker.token}` },
            },
        ])
    })

    it.each([
        [true, 'memory-disk'],
        [false, 'memory'],
    ])(
        'with isOfflineStorageOn %s is cached in %s',
        async (isOfflineStorageOn, expected) => {
            await renderItemWithPhoto({ isOfflineStorageOn })

            expect(screen.getByTestId('photo-full')).toHaveProp(
                'cachePolicy',
                expected,
            )
        },
    )

    it('shows a placeholder until its upload arrives', async () => {
        await renderItemWithPhoto()

        await failImage(screen.getByTestId('photo-thumbnail'))

        expect(
            screen.getByText('This photo has not arrived yet.'),
        ).toBeVisible()
    })

    it('is requested again after a failure', async () => {
        await renderItemWithPhoto()
        const failedImage = screen.getByTestId('photo-full')
        await failImage(failedImage)

        await advanceTime(2000)

        expect(failedImage).not.toBeOnTheScreen()
        expect(screen.getByTestId('photo-full')).toBeOnTheScreen()
    })
})
