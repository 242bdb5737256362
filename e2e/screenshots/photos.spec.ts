import { randomUUID } from 'node:crypto'
import { captureScreen, expect, test } from '../harness'
import { takePhotos } from '../harness/photos'

test('the photos of the demo organisation', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.pressTab('Inventory')
    await expect(phone.getByText('Angle grinder 125 mm')).toBeVisible()
    await captureScreen(phone, 'thumbnails')

    await phone.pressText('Angle grinder 125 mm')
    await captureScreen(phone, 'carousel')

    await phone.pressButton('Photo 1 of 2')
    await captureScreen(phone, 'viewer')
})

test('a photo whose upload has not arrived', async ({
    organisation,
    startPhone,
}) => {
    const item = await organisation.addItem({ photoKeys: [randomUUID()] })
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(item.tagUid)

    await expect(
        phone.getByText('This photo has not arrived yet.'),
    ).toBeVisible()
    await captureScreen(phone, 'not-arrived')

    await phone.setOnline(false)
    await captureScreen(phone, 'not-stored')
})

test('taking and uploading photos', async ({ organisation, startPhone }) => {
    const item = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(item.tagUid)
    await phone.pressButton('Edit')
    await takePhotos(phone, 2)
    await captureScreen(phone, 'field')

    await phone.pressButton('Add photos')
    await phone.pressButton('Turn torch on')
    await captureScreen(phone, 'camera')

    await phone.controls.setNextPhotos(['data:image/jpeg;base64,'])
    await phone.pressButton('Choose from library')
    await expect(phone.getByText(/A photo could not be added/)).toBeVisible()
    await captureScreen(phone, 'camera-add-failed')

    await phone.pressButton('Done')
    await phone.network.failRequests('POST /media', { code: 'too_large' })
    const releaseUploads = await phone.network.holdRequests('POST /media')
    await phone.pressButton('Save')
    await expect(phone.getByRole('heading', 'Drill A')).toBeVisible()
    await phone.pressButton('Photo 1 of 2')
    await expect(phone.getByText('Waiting to upload')).toBeVisible()
    await captureScreen(phone, 'viewer-waiting')

    releaseUploads()
    await expect(phone.getByText('Upload not accepted')).toBeVisible()
    await captureScreen(phone, 'viewer-rejected')

    await phone.pressButton('Discard')
    await captureScreen(phone, 'viewer-discard')
})

test('the camera is unavailable', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner, {
        settings: { isCameraBroken: true },
    })
    await phone.openRoute('/items/new')
    await phone.pressButton('Add photos')
    await expect(phone.getByText('The camera did not start')).toBeVisible()
    await captureScreen(phone, 'camera-broken')

    await phone.page.getByRole('dialog').getByLabel('Close').click()
    await phone.controls.updateSettings({
        cameraPermission: 'denied',
        libraryPermission: 'denied',
    })
    await phone.pressButton('Add photos')
    await expect(phone.getByText('No access to the camera')).toBeVisible()
    await captureScreen(phone, 'camera-denied')

    await phone.pressButton('Choose from library')
    await expect(phone.getByText('No access to camera or photos')).toBeVisible()
    await captureScreen(phone, 'both-denied')
})
